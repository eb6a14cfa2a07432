import { meanBy } from 'es-toolkit';
import type { Position } from '../../contract/geo.ts';

/** Where an area, such as a building, stands as a place. */
export function middleOf(outline: Position[]): Position {
  const [first, last] = [outline[0], outline.at(-1)];
  const isClosed = outline.length > 1 && first?.lat === last?.lat && first?.lon === last?.lon;
  const mean = (axis: keyof Position): number =>
    Number(meanBy(outline.slice(isClosed ? 1 : 0), (corner) => corner[axis]).toFixed(7));
  return { lat: mean('lat'), lon: mean('lon') };
}
