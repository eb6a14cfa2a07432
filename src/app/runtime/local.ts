import type * as z from 'zod';

/** For the few small values that are needed before the first screen is drawn. */
export function readJson<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
