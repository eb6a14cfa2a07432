import type { Language } from '../language/languages.ts';

/** Where signs, menus and hospitals use one of ours, though more people may speak another language at home. */
const IN_PUBLIC: Partial<Record<Language, string[]>> = {
  es: ['AD', 'PY'],
  fr: ['BF', 'BI', 'CD', 'CF', 'DJ', 'HT', 'LU', 'MG', 'ML', 'NE', 'SN'],
  it: ['VA'],
  pt: ['CV', 'GW', 'TL'],
};

/** The code of a country's main language, which need not be one of ours. */
export function languageSpokenIn(countryCode: string): string {
  const [ours] = Object.entries(IN_PUBLIC).find(([, countries]) => countries.includes(countryCode)) ?? [];
  return ours ?? new Intl.Locale('und', { region: countryCode }).maximize().language;
}
