import { memoize } from 'es-toolkit';
import { fold } from '../../../contract/values/text.ts';
import { areaName } from './area-names.ts';

const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt', 'ru', 'tr', 'ar', 'ja', 'ko', 'zh'];
/** What people type, where no language's official name is that. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  AE: ['uae', 'emirates'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: ['uk', 'britain', 'great britain'],
  KR: ['korea'],
  MM: ['burma'],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['usa', 'america', 'united states of america'],
};

const namesIn = memoize((language: string) => new Intl.DisplayNames(language, { type: 'region' }));
const namesOfCountry = memoize((code: string) => [
  ...LANGUAGES.map((language) => fold(namesIn(language).of(code) ?? code)),
  ...(EVERYDAY_NAMES[code] ?? []),
]);

/** Whether folded words such as "portugal", "pt", "tx" or "texas usa" say where the city is. A name may be unfinished. */
export function liesIn({ countryCode, areaCode }: { countryCode: string; areaCode: string }, words: string): boolean {
  const wanted = words.replace(/^(in )?(the )?(?=.)/, '').replaceAll(' ', '');
  const countries = [fold(countryCode), ...namesOfCountry(countryCode)];
  const areas = [areaCode, areaName(countryCode, areaCode) ?? ''].map(fold);
  return [...countries, ...areas, ...areas.flatMap((area) => countries.map((country) => area + country))]
    .map((name) => name.replaceAll(' ', ''))
    .some((name) => (wanted.length > 2 ? name.startsWith(wanted) : name === wanted));
}
