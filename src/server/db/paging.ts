import type * as z from 'zod';
import type { Page } from '../../contract/endpoint.ts';
import { msg } from '../../contract/language/words.ts';
import { invalid } from '../../contract/problem.ts';

/** Reads the sort key of the last row of the page before. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    if (!text.includes('\\u')) return key.parse(JSON.parse(text));
  } catch {
    // Refused below, like a key with characters that no id of ours has.
  }
  throw invalid('cursor', msg('Use the `next` of an earlier page.'));
}

/** `rows` is the result of a query limited to `size + 1`: the extra row shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(toItem),
    next: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}
