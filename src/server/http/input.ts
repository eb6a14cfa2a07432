import type * as z from 'zod';
import { msg } from '../../contract/language/words.ts';
import { invalid, parseInput } from '../../contract/problem.ts';

/** PostgreSQL refuses a NUL, and both databases would change a lone surrogate. */
function refuseUnstorable(value: unknown, field: string): void {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed())
      throw invalid(field, msg('This holds a character that is not text.'));
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, inner] of Object.entries(value)) refuseUnstorable(inner, field ? `${field}.${key}` : key);
  }
}

export function readInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const parsed = parseInput(schema, input ?? {});
  refuseUnstorable(parsed, '');
  return parsed;
}
