import { iso1A2Code } from '@rapideditor/country-coder';
import { COUNTRIES_WITH_NUMBERS } from '../../../contract/emergency.ts';
import type { Position } from '../../../contract/geo.ts';
import { boundsAround } from '../../../contract/map.ts';
import type { Fix } from '../../ports/device/port.ts';
import type { Sighting } from './evidence.ts';

/** Null at sea, and where a territory has no country code. */
export function countryAt({ lat, lon }: Position): string | null {
  // Hong Kong has numbers of its own. The Canary Islands have a code of their own, and Spain's numbers.
  const territory = iso1A2Code([lon, lat], { level: 'territory' }) ?? '';
  return COUNTRIES_WITH_NUMBERS.includes(territory) ? territory : iso1A2Code([lon, lat]);
}

export function sightingOf(fix: Fix): Sighting {
  const { lat, lon, accuracyM, takenAt } = fix;
  const [west, south, east, north] = boundsAround(fix, accuracyM);
  const edges = [
    { lat, lon: west },
    { lat, lon: east },
    { lat: south, lon },
    { lat: north, lon },
  ];
  return { countryCode: countryAt(fix), couldBe: edges.map(countryAt), takenAt };
}
