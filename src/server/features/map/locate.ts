import type { Position } from '../../../contract/geo.ts';
import { msg } from '../../../contract/language/words.ts';
import { middleOfBounds } from '../../../contract/map.ts';
import { invalid } from '../../../contract/problem.ts';

/** The middle of what a file says that it covers, or else its first node. */
export async function locateOsm(path: string): Promise<Position> {
  const { readOsm } = await import('./osm/read.ts');
  for await (const batch of readOsm(path)) {
    for (const item of batch) {
      if (item.type === 'node') return { lat: item.lat, lon: item.lon };
      if (item.type === 'header' && item.bounds) return middleOfBounds(item.bounds);
    }
  }
  throw invalid('osm', msg('The OpenStreetMap file is empty.'));
}
