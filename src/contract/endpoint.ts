import * as z from 'zod';
import { msg } from './language/words.ts';

export const ROLES = ['traveller', 'local_expert', 'medical_expert', 'operator', 'editor'] as const;
export const Role = z.enum(ROLES);
export type Role = z.infer<typeof Role>;

/** Who may call at all. Whether they may touch a given record is the handler's first question. */
export type Access = 'public' | 'user' | 'admin' | readonly (Role | 'admin')[];

/** Marks a reply that is not JSON. The client receives it as a Blob. */
export const FileReply = z.custom<Blob>();
export const NoReply = z.void();

export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  readonly path: string;
  /** A second address, outside `/api`, for a page that people link to. */
  readonly alsoAt?: string;
  readonly summary: string;
  /** `optional` serves everyone, and tells the handler who is asking when a token is sent. */
  readonly access: Access | 'optional';
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** For a body that may pass the usual limit. */
  readonly maxBodyBytes?: number;
  /** Takes one file, in the multipart field `file`. */
  readonly upload?: { readonly maxBytes: number };
  readonly reply: z.ZodType;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export const Id = z.string().min(1).max(128);
/** Clients make the ids of what they create, so that a retry is harmless. */
export const ClientId = z.uuid({ error: msg('Use a UUID.') }).toLowerCase();
export const ById = z.object({ id: Id });
export const Timestamp = z.string().meta({ format: 'date-time' });
export const Cursor = z.string().max(400).optional();
export const Paged = z.object({ cursor: Cursor });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** A number in a query string. An empty value is refused rather than read as zero. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([
      z.number(),
      z
        .string()
        .trim()
        .min(1, { error: msg('Give a number.') })
        .transform(Number),
    ])
    .pipe(schema);
}

/** For a switch that is set by one call and cleared by another, so that a delayed call cannot undo a later one. */
export const CallOrder = z
  .object({
    sender: Id.optional().meta({ description: 'A random name that the client keeps while it runs' }),
    seq: queryNumber(z.int32().min(0)).optional().meta({ description: 'Rises with each call of that sender' }),
  })
  .refine(({ sender, seq }) => (sender === undefined) === (seq === undefined), {
    path: ['seq'],
    error: msg('Give both sender and seq.'),
  });
export type CallOrder = z.infer<typeof CallOrder>;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
