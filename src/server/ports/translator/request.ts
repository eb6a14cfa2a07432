// untranslated file: for the operator, in `doctor`
import { Readable } from 'node:stream';
import { attempt, clamp } from 'es-toolkit';
import type * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../clock.ts';
import { readUpTo } from '../../read-up-to.ts';
import { TranslatorError } from './port.ts';

const MAX_REPLY_BYTES = 256 * 1024;
const LEAST_REST_MS = 5 * SECOND_MS;
export const QUOTA_REST_MS = 10 * MINUTE_MS;

export interface Answer {
  status: number;
  /** Undefined unless it was JSON. */
  body: unknown;
  retryAfterMs: number;
}

export const parseJson = (text: string): unknown => attempt(() => JSON.parse(text))[1] ?? undefined;

/** Makes a function that posts JSON to a path, or gets the path when given no body. */
export function requester(
  url: string,
  headers: Record<string, string> = {},
): (path: string, signal: AbortSignal, body?: object) => Promise<Answer> {
  return async (path, signal, body) => {
    const response = await fetch(`${url.replace(/\/+$/, '')}/${path}`, {
      signal,
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      // The text and the key are for the address that the operator named, and no other.
      redirect: 'manual',
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });
    const bytes =
      response.body && (await readUpTo(Readable.from(response.body, { objectMode: false }), MAX_REPLY_BYTES));
    const retryAfterMs = (Number(response.headers.get('retry-after')) || 0) * SECOND_MS;
    return { status: response.status, body: parseJson(String(bytes)), retryAfterMs };
  };
}

export function expectReply<Reply>({ status, body, retryAfterMs }: Answer, schema: z.ZodType<Reply>): Reply {
  if (status === 401 || status === 403) throw new TranslatorError('it refused the key. Check TRANSLATOR_KEY');
  if (status === 429 || status === 529)
    throw new TranslatorError('it asked us to slow down', clamp(retryAfterMs, LEAST_REST_MS, QUOTA_REST_MS));
  if (status >= 500) throw new TranslatorError(`it answered with status ${status}. It may be starting or overloaded`);
  if (status !== 200) throw new TranslatorError(`it answered with status ${status}. Check TRANSLATOR_URL`);
  const reply = schema.safeParse(body);
  if (!reply.success) throw new TranslatorError('its reply was not of the expected form. Check TRANSLATOR_URL');
  return reply.data;
}
