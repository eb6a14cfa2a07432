import type * as z from 'zod';
import { type Endpoint, FileReply } from './endpoint.ts';
import { currentVoice, t } from './language/words.ts';
import { Problem, ProblemBody } from './problem.ts';

export const SERVER_TIME_HEADER = 'x-server-time';
const TIMEOUT_MS = 12_000;
const TRANSFER_TIMEOUT_MS = 300_000;

type Part<E, Name extends 'params' | 'query' | 'body'> =
  E extends Record<Name, infer Schema extends z.ZodType>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown;

export type Input<E extends Endpoint> = Part<E, 'params'> &
  Part<E, 'query'> &
  Part<E, 'body'> &
  (E extends { upload: object } ? { file: Blob } : unknown) &
  Pick<AnyInput, 'signal' | 'timeoutMs' | 'fresh'>;
export type Reply<E extends Endpoint> = z.output<E['reply']>;
export type InputArgument<E extends Endpoint> =
  Record<never, never> extends Input<E> ? [input?: Input<E>] : [input: Input<E>];
export type Api = <E extends Endpoint>(endpoint: E, ...input: InputArgument<E>) => Promise<Reply<E>>;

export interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Neither reads nor fills the browser's cache. */
  fresh?: boolean;
}

/** No answer came from our server. What was sent may or may not have been stored. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super(t('Can’t reach the server. Check your connection and try again.'), { cause });
  }
}

/** Whether the same request might succeed later. */
export function isTemporary(error: unknown): boolean {
  if (error instanceof Problem) return error.status >= 500 || error.status === 429 || error.status === 401;
  return error instanceof Unreachable;
}

export interface ClientOptions {
  serverUrl: string;
  /** Given the token that was just refused, it returns a fresh one. */
  getToken?: (refused?: string) => Promise<string | undefined>;
  onAnswer?: (serverTimeMs: number) => void;
  onUnreachable?: () => void;
  /** A fresh token was refused too. */
  onRefused?: () => void;
}

export function addressOf(endpoint: Endpoint, { params = {}, query = {} }: AnyInput = {}): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query).flatMap(([key, value]) => (value === undefined ? [] : [[key, String(value)]]));
  return `/api${path}${pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''}`;
}

function requestFor(endpoint: Endpoint, input: AnyInput, token: string | undefined): RequestInit {
  const headers: Record<string, string> = { 'accept-language': currentVoice().language };
  // untranslated: a header
  if (token) headers.authorization = `Bearer ${token}`;
  let body: string | FormData | undefined;
  if (input.file) {
    body = new FormData();
    body.set('file', input.file);
  } else if (endpoint.body) {
    headers['content-type'] = 'application/json';
    body = JSON.stringify(input.body ?? {});
  }
  const isTransfer = input.file !== undefined || endpoint.reply === FileReply;
  const timeout = AbortSignal.timeout(input.timeoutMs ?? (isTransfer ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS));
  const signal = input.signal ? AbortSignal.any([input.signal, timeout]) : timeout;
  return { method: endpoint.method, headers, body, signal, ...(input.fresh && { cache: 'no-store' }) };
}

export function createClient(options: ClientOptions): Api {
  async function exchange(endpoint: Endpoint, input: AnyInput, token: string | undefined): Promise<unknown> {
    let response: Response;
    let content: unknown;
    try {
      response = await fetch(options.serverUrl + addressOf(endpoint, input), requestFor(endpoint, input, token));
      // A Wi-Fi login page or a proxy's error page answers too, but without our header.
      if (!response.headers.has(SERVER_TIME_HEADER)) throw new Error(`Foreign reply ${response.status}`);
      if (response.ok && endpoint.reply === FileReply) content = await response.blob();
      else if (response.status !== 204) content = await response.json();
    } catch (error) {
      if (input.signal?.aborted) throw error;
      options.onUnreachable?.();
      throw new Unreachable(error);
    }
    // A file may come from the browser's cache, which proves nothing about the server or its clock.
    if (endpoint.reply !== FileReply) options.onAnswer?.(Number(response.headers.get(SERVER_TIME_HEADER)));
    if (response.ok) return endpoint.reply.parse(content);
    const { status, code, detail, errors } = ProblemBody.parse(content);
    throw new Problem(status, code, detail, errors);
  }

  const isRefusal = (error: unknown): boolean => error instanceof Problem && error.code === 'unauthorised';

  async function call(endpoint: Endpoint, input: AnyInput = {}): Promise<unknown> {
    const token = endpoint.access === 'public' ? undefined : await options.getToken?.();
    try {
      return await exchange(endpoint, input, token);
    } catch (error) {
      if (!token || !isRefusal(error)) throw error;
    }
    try {
      return await exchange(endpoint, input, await options.getToken?.(token));
    } catch (error) {
      if (isRefusal(error)) options.onRefused?.();
      throw error;
    }
  }

  return call as Api;
}
