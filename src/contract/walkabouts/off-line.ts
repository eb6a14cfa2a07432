import { clamp } from 'es-toolkit';
import { distanceM, formatDistance, type Position } from '../geo.ts';
import { t } from '../language/words.ts';
import { nameOfStop } from './drafts.ts';

/** A pin in the middle of a palace or a park may lie this far from the street that passes it. */
const NEAR_LINE_M = 200;

/** On a flat map, which is exact enough over the length of a walk. */
function nearestBetween(from: Position, to: Position, place: Position): Position {
  const squeeze = Math.cos((place.lat * Math.PI) / 180) ** 2;
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const along = (place.lat - from.lat) * north + (place.lon - from.lon) * east * squeeze;
  const share = clamp(along / (north ** 2 + east ** 2 * squeeze) || 0, 0, 1);
  return { lat: from.lat + north * share, lon: from.lon + east * share };
}

/** A sentence for each stop that someone who follows an imported line would never pass. */
export function stopsOffLine(stops: (Position & { title: string })[], line: Position[]): string[] {
  if (line.length < 2) return [];
  return stops.flatMap((stop, index) => {
    const gaps = line.map((point, at) => distanceM(stop, nearestBetween(point, line[at + 1] ?? point, stop)));
    const gapM = Math.min(...gaps);
    return gapM > NEAR_LINE_M
      ? t('{stop} is {distance} from the line. [the route drawn on the map]', {
          stop: nameOfStop(stop, index),
          distance: formatDistance(gapM),
        })
      : [];
  });
}
