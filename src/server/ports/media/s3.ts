import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { Problem } from '../../../contract/problem.ts';
import { SECOND_MS } from '../../clock.ts';
import type { MediaStore } from './port.ts';

const ANSWER_WAIT_MS = 10 * SECOND_MS;
/** An upload gets longer by its size, at this pace. */
const SLOWEST_BYTES_PER_MS = 1000;
const RETRIES = 2;

export interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Callers are told only to try again. The cause is for `doctor` and the commands. */
function unavailable(cause: unknown): Problem {
  const problem = new Problem(503, 'store_unavailable', 'Files cannot be reached just now. Please try again.');
  return Object.assign(problem, { cause });
}

export function createS3Store({ url, ...credentials }: Bucket): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRIES });

  /** The time limit ends with the headers, since a download goes at its reader's pace. */
  async function call(method: string, key: string, range?: string, body?: Uint8Array): Promise<Response> {
    const late = new AbortController();
    const waitMs = ANSWER_WAIT_MS + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS;
    const timer = setTimeout(() => late.abort(new Error('it did not answer in time')), waitMs);
    try {
      const response = await client.fetch(`${url.replace(/\/$/, '')}/${key}`, {
        method,
        // A compressed reply would hide the size.
        headers: range ? { range } : { 'accept-encoding': 'identity' },
        body: body as Uint8Array<ArrayBuffer> | undefined,
        redirect: 'manual',
        signal: late.signal,
      });
      if (response.ok || (response.status === 404 && (method === 'HEAD' || method === 'DELETE'))) return response;
      const code = (await response.text()).match(/<Code>(\w+)</)?.[1] ?? response.statusText;
      throw new Error(`it answered ${response.status} ${code}`);
    } catch (error) {
      throw unavailable((error as Error).cause ?? error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    put: async (key, bytes) => void (await (await call('PUT', key, undefined, bytes)).arrayBuffer()),
    async sizeOf(key) {
      const { ok, headers } = await call('HEAD', key);
      return ok ? Number(headers.get('content-length')) : undefined;
    },
    async read(key, range) {
      const { body } = await call('GET', key, range && `bytes=${range.start}-${range.end}`);
      return Readable.from(body ?? [], { objectMode: false });
    },
    remove: async (key) => void (await (await call('DELETE', key)).arrayBuffer()),
  };
}
