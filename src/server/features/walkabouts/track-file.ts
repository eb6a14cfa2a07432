import { maxBy, minBy, sortBy } from 'es-toolkit';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import type { Region } from '../../../contract/regions.ts';
import {
  Draft,
  type ImportedDraft,
  lineLengthM,
  MAX_LINE_POINTS,
  MAX_STOPS,
} from '../../../contract/walkabouts/drafts.ts';
import { stopsOffLine } from '../../../contract/walkabouts/off-line.ts';
import { toCoordinates } from '../../../contract/walkabouts.ts';
import { badFile } from '../../formats/bad-file.ts';
import type { GeoFile } from '../../formats/geo-features.ts';
import { readGeoFile } from '../../formats/geo-file.ts';
import type { Task } from '../../subprocess/run.ts';
import { refuseOutside } from './routes.ts';

/** Lines further apart than this are different walks, not one walk recorded in parts. */
const MAX_GAP_M = 500;
/** A stop is taken to be visited the first time that the line comes about as near as it ever does. */
const PASSING_M = 10;

type Place = Position & { name: string; description: string };

function joinLines(lines: GeoFile['lines']): { name: string; positions: Position[] }[] {
  const walks: GeoFile['lines'][] = [];
  for (const [index, line] of lines.entries()) {
    const [end, start] = [lines[index - 1]?.positions.at(-1), line.positions[0]];
    // A planned route beside its own track is the same walk twice.
    const isAlike = lines[index - 1]?.isRoute === line.isRoute;
    if (isAlike && end && start && distanceM(end, start) <= MAX_GAP_M) walks.at(-1)?.push(line);
    else walks.push([line]);
  }
  return walks.map((parts) => ({ name: parts[0]?.name ?? '', positions: parts.flatMap(({ positions }) => positions) }));
}

/** A recording may hold a point for every second, which is more than a map can show. */
function thin(line: Position[]): Position[] {
  if (line.length <= MAX_LINE_POINTS) return line;
  const spacingM = lineLengthM(line) / (MAX_LINE_POINTS - 2);
  const kept = line.slice(0, 1);
  for (const point of line.slice(1, -1)) if (distanceM(kept.at(-1) ?? point, point) > spacingM) kept.push(point);
  return [...kept, ...line.slice(-1)];
}

function inWalkingOrder(places: Place[], line: Position[]): Place[] {
  function passedAt(place: Place): number {
    const nearestM = distanceM(minBy(line, (point) => distanceM(point, place)) ?? place, place);
    return line.findIndex((point) => distanceM(point, place) <= nearestM + PASSING_M);
  }
  const passed = places.map((place) => ({ place, at: passedAt(place) }));
  return sortBy(passed, ['at']).map(({ place }) => place);
}

function placesOf({ points, lines }: GeoFile, line: Position[]): Place[] {
  const named = points.length > 0 ? points : lines.flatMap(({ stops }) => stops);
  // Route planners name every bend, and those are not stops.
  if (named.length > MAX_STOPS && points.length > 0)
    throw badFile(
      t(
        'The file has {count, plural, one {# waypoint} other {# waypoints}}. A walkabout has at most {most, plural, one {# stop} other {# stops}}.',
        { count: named.length, most: MAX_STOPS },
      ),
    );
  if (named.length > 0 && named.length <= MAX_STOPS) return inWalkingOrder(named, line);
  const ends = [...line.slice(0, 1), ...line.slice(1).slice(-1)];
  return ends.map((end, index) => ({
    ...end,
    name: index === 0 ? t('Start [name of a walk’s first stop]') : t('Finish [name of a walk’s last stop]'),
    description: '',
  }));
}

export const run: Task<{ bytes: Buffer; region: Region }, ImportedDraft> = async ({ bytes, region }) => {
  const file = await readGeoFile(bytes);
  const [fault] = file.faults;
  if (fault) {
    const { name, line, reason } = fault;
    throw badFile(
      name
        ? t('{name} at line {line}: {reason}', { name, line, reason })
        : t('The place or track at line {line}: {reason}', { line, reason }),
    );
  }
  // My Maps makes an area of a line that ends where it began.
  const loops = file.lines.length === 0 ? file.areas : [];
  const walks = [...joinLines(file.lines), ...loops];
  if (file.points.length + walks.length === 0) throw badFile(t('The file has no points: no track and no waypoints.'));
  const longest = maxBy(walks, ({ positions }) => lineLengthM(positions));
  const line = thin(longest?.positions ?? []);
  const stops = placesOf(file, line).map(({ lat, lon, name, description }) => ({
    lat,
    lon,
    title: name,
    transcript: description,
  }));
  const draft = Draft.safeParse({
    title: longest?.name ?? '',
    stops,
    line: line.length > 1 ? toCoordinates(line) : null,
  });
  if (!draft.success)
    throw badFile(
      t('A name or description in the file is too long. {reason}', { reason: draft.error.issues[0]?.message ?? '' }),
    );
  refuseOutside(region, draft.data);
  const tracksLeftOut = Math.max(0, walks.length - 1) + file.areas.length - loops.length;
  return { ...draft.data, tracksLeftOut, warnings: stopsOffLine(stops, line) };
};
