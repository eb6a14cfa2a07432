import { displayName } from '../../../contract/language/formats.ts';
import { currentVoice } from '../../../contract/language/words.ts';

export const nameOfLanguage = (code: string): string => displayName('language', code);

/** By name, with the reader's own first. */
export function inReadingOrder(codes: string[]): string[] {
  const { language, locale } = currentVoice();
  const byName = codes.toSorted((a, b) => nameOfLanguage(a).localeCompare(nameOfLanguage(b), locale));
  return byName.toSorted((a, b) => Number(b === language) - Number(a === language));
}
