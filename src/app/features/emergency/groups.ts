import { isEqual } from 'es-toolkit';
import type { EmergencyNumber } from '../../../contract/emergency.ts';
import { t } from '../../../contract/language/words.ts';
import { countryName } from '../../../contract/regions.ts';
import type { CountryNumbers } from './numbers.ts';

export interface CallGroup {
  heading: string;
  lines: EmergencyNumber[];
  isUnconfirmed: boolean;
}

export const callText = (number: string): string => t('Call {number}', { number });

function groupOf({ countryCode, numbers }: CountryNumbers): CallGroup {
  const country = countryName(countryCode);
  return {
    heading: numbers
      ? t('Emergency services in {country}', { country })
      : t('No emergency number is known for {country}', { country }),
    lines: numbers?.first ?? [],
    isUnconfirmed: numbers?.standing === 'unconfirmed',
  };
}

/** A heading and call buttons for each country. Two with the same main numbers share them, so nobody has to choose. */
export function groupsOf(countries: CountryNumbers[]): CallGroup[] {
  const [first, second] = countries;
  if (!first?.numbers || !second || !isEqual(first.numbers.first, second.numbers?.first)) return countries.map(groupOf);
  const [country = '', otherCountry = ''] = [first, second].map(({ countryCode }) => countryName(countryCode)).sort();
  const isUnconfirmed = countries.some((each) => groupOf(each).isUnconfirmed);
  return [
    {
      heading: t('Emergency services in {country} and {otherCountry}', { country, otherCountry }),
      lines: first.numbers.first,
      isUnconfirmed,
    },
  ];
}
