import * as z from 'zod';
import { LANGUAGE_CODES, type Language } from './languages.ts';

/** What editors wrote is in English unless they say otherwise. */
export const USUAL_LANGUAGE = 'en';

export const WrittenIn = z.enum(LANGUAGE_CODES);

export type ByLanguage<Value> = Partial<Record<Language, Value>>;

export function byLanguage<Value extends z.ZodType>(
  value: Value,
): z.ZodRecord<typeof WrittenIn & z.core.$partial, Value> {
  return z.partialRecord(WrittenIn, value);
}

export function languagesOf(translations: ByLanguage<unknown> = {}): Language[] {
  return LANGUAGE_CODES.filter((language) => translations[language]);
}
