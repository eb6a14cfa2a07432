import { once } from 'es-toolkit';
import { spokenLanguageOf } from '../../../contract/language/spoken.ts';
import { inReadingOrder, nameOfLanguage } from './language-names.ts';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_FOUND = 12;

const fold = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();
const longer = (codes: string[]): string[] => codes.flatMap((code) => LETTERS.map((letter) => code + letter));

/** Browsers name languages but do not list them, so each possible code is tried. */
const allLanguages = once(() => {
  const english = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
  const codes = [...longer(LETTERS), ...longer(longer(LETTERS))];
  return codes
    .filter((code) => english.of(code) && spokenLanguageOf(code) === code)
    .map((code) => {
      const own = new Intl.DisplayNames(code, { type: 'language' }).of(code);
      return { code, names: fold(`${nameOfLanguage(code)}\n${own}\n${english.of(code)}`) };
    });
});

/** By its code, or by its name in the reader's language, in itself or in English. */
export function findLanguages(query: string): string[] {
  const words = fold(query);
  const all = allLanguages();
  const codesWhere = (test: (names: string) => boolean): string[] =>
    inReadingOrder(all.filter(({ names }) => test(names)).map(({ code }) => code));
  const byStart = codesWhere((names) => `\n${names}`.includes(`\n${words}`));
  const found = [spokenLanguageOf(words) ?? [], byStart, codesWhere((names) => names.includes(words))].flat();
  return [...new Set(found)].slice(0, MAX_FOUND);
}
