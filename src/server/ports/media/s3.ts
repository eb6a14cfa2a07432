import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { delay } from 'es-toolkit';
import { msg } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { SECOND_MS } from '../../clock.ts';
import { withDeadline, withoutStalls } from '../../deadline.ts';
import type { MediaStore } from './port.ts';

/** With the encoding before it, a photo is stored or refused within ten seconds. */
const ANSWER_WAIT_MS = 7 * SECOND_MS;
/** An upload gets longer by its size, at this pace. */
const SLOWEST_BYTES_PER_MS = 1000;
const RETRY_AFTER_MS = [50, 100];

export interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface Call {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  key: string;
  range?: string;
  body?: Uint8Array;
}

/** Callers are told only to try again. The cause is for `doctor` and the commands. */
function unavailable(error: unknown): Problem {
  const problem = new Problem(503, 'store_unavailable', msg('Files cannot be reached just now. Please try again.'));
  return Object.assign(problem, { cause: (error as Error).cause ?? error });
}

async function* contentOf({ body }: Response): AsyncGenerator<Uint8Array> {
  try {
    if (body) yield* withoutStalls(body, ANSWER_WAIT_MS);
  } catch (error) {
    throw unavailable(error);
  }
}

export function createS3Store({ url, ...credentials }: Bucket): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3' });

  async function send({ method, key, range, body }: Call, signal: AbortSignal): Promise<Response> {
    const address = `${url.replace(/\/$/, '')}/${key}`;
    const headers = new Headers((await client.sign(address, { method })).headers);
    // A compressed reply would hide the size. This is not signed, since Google's store and Cloudflare rewrite it.
    if (range) headers.set('range', range);
    else headers.set('accept-encoding', 'identity');
    return fetch(address, { method, headers, body: body as Uint8Array<ArrayBuffer>, redirect: 'manual', signal });
  }

  async function sendWithRetries(call: Call, signal: AbortSignal): Promise<Response> {
    for (const ms of RETRY_AFTER_MS) {
      const response = await send(call, signal);
      if (response.status < 500 && response.status !== 429) return response;
      await response.body?.cancel();
      await delay(ms);
    }
    return send(call, signal);
  }

  /** The deadline covers the whole reply, but for a file's content, which goes at its reader's pace. */
  function perform(call: Call): Promise<Response> {
    const { method, body } = call;
    return withDeadline(ANSWER_WAIT_MS + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS, async (signal) => {
      const response = await sendWithRetries(call, signal);
      if (response.ok && method === 'GET') return response;
      const text = await response.text();
      if (response.ok || (response.status === 404 && (method === 'HEAD' || method === 'DELETE'))) return response;
      throw new Error(`it answered ${response.status} ${text.match(/<Code>(\w+)</)?.[1] ?? response.statusText}`);
    }).catch((error: unknown) => Promise.reject(unavailable(error)));
  }

  return {
    put: async (key, body) => void (await perform({ method: 'PUT', key, body })),
    async sizeOf(key) {
      const { ok, headers } = await perform({ method: 'HEAD', key });
      return ok ? Number(headers.get('content-length')) : undefined;
    },
    async read(key, range) {
      const response = await perform({ method: 'GET', key, range: range && `bytes=${range.start}-${range.end}` });
      return Readable.from(contentOf(response), { objectMode: false });
    },
    remove: async (key) => void (await perform({ method: 'DELETE', key })),
  };
}
