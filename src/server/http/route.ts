import type { Readable } from 'node:stream';
import type * as z from 'zod';
import type { Endpoint } from '../../contract/endpoint.ts';
import type { Language } from '../../contract/language/languages.ts';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/account.ts';

type Parsed<E, Name extends string> = E extends Record<Name, infer Schema> ? z.output<Schema> : undefined;

export interface Upload {
  /** The file on disk, for a subprocess to read. It is closed by `read`, or when the handler ends. */
  fd: number;
  filename: string;
  /** Moves the file into memory, once. */
  read(): Promise<Buffer>;
  /** Gives the next upload its turn, for a handler that goes on to wait for something else. */
  release(): void;
}

export interface Call<E extends Endpoint> {
  /** The caller's row as it is now. */
  user: E['access'] extends 'public' | 'optional' ? UserRow | undefined : UserRow;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  file: E extends { upload: object } ? Upload : undefined;
  /** For limits: the caller's IPv4 address, or IPv6 network. */
  ip: string;
  /** By the request's Accept-Language. */
  language: Language;
  headers: Record<string, string | string[] | undefined>;
}

/** What the handler of an endpoint with a `FileReply` returns. */
export interface FileAnswer {
  status?: number;
  headers: Record<string, string | number>;
  content: Readable | Buffer | string;
}

type Answer<E extends Endpoint> = z.input<E['reply']> extends Blob ? FileAnswer : z.input<E['reply']>;

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Context, call: Record<keyof Call<Endpoint>, unknown>): Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => Promise<Answer<E>>,
): Route {
  return { endpoint, handle: handle as Route['handle'] };
}
