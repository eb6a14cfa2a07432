import { isEqual } from 'es-toolkit';
import type { EmergencyNumber } from '../../../contract/emergency.ts';
import { countryName } from '../../../contract/regions.ts';
import type { CountryNumbers } from './numbers.ts';

export interface CallGroup {
  heading: string;
  lines: EmergencyNumber[];
  isUnconfirmed: boolean;
}

function groupOf({ countryCode, numbers }: CountryNumbers): CallGroup {
  const country = countryName(countryCode);
  return {
    heading: numbers ? `Emergency services in ${country}` : `No emergency number is known for ${country}`,
    lines: numbers?.first ?? [],
    isUnconfirmed: numbers?.standing === 'unconfirmed',
  };
}

/** A heading and call buttons for each country. Two with the same main numbers share them, so nobody has to choose. */
export function groupsOf(countries: CountryNumbers[]): CallGroup[] {
  const [first, second] = countries;
  if (!first?.numbers || !second || !isEqual(first.numbers.first, second.numbers?.first)) return countries.map(groupOf);
  const [one, other] = [first, second].map(({ countryCode }) => countryName(countryCode)).sort();
  const isUnconfirmed = countries.some((each) => groupOf(each).isUnconfirmed);
  return [{ heading: `Emergency services in ${one} and ${other}`, lines: first.numbers.first, isUnconfirmed }];
}
