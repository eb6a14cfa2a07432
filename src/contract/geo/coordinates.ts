import type { Position } from '../geo.ts';
import { msg, type Values, type Words } from '../language/words.ts';
import { quote } from '../values/text.ts';
import { type Angle, type Axis, parseAngle, tidyAngles } from './angles.ts';
import { linkIn, positionsInLink } from './links.ts';

// The one reader of coordinates, for forms and files alike. What could be read two ways is refused.

export type Reading<Value> = { value: Value; fault?: undefined } | { value?: undefined; fault: Words };

export const NO_POSITION_IN_LINK = msg('The link holds no coordinates. Open it, and copy them from the map.');

const MAX_LENGTH = 100;
const MAX_LINK_LENGTH = 4000;
const MOST_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };
/** The surest first: a space may stand inside an angle, and a bare comma may be a decimal one. */
const SEPARATORS = [/[;/|]/g, /, /g, / /g, /,/g, /(?<=[NSEW])(?=\d)|(?<=[\d'"°])(?=[NSEW]\d)/g];
const EAST_OR_WEST = /[NS].*(?<!\p{L})O(?!\p{L})/iu;
const LABEL = /"?\b(LAT|LO?NG?)(?:ITUDE)?\b"?[.:= ]*/g;

type Faults = Record<'missing' | 'unreadable' | 'outOfRange', Words>;

function faultsOf(axis: Axis, typed: string): Faults {
  const values = (): Values => ({ text: quote(typed) });
  return axis === 'latitude'
    ? {
        missing: msg('It has no latitude.'),
        unreadable: msg('{text} is not a latitude. Write it in degrees, such as 41.1457.', values),
        outOfRange: msg('The latitude {text} is not between -90 and 90.', values),
      }
    : {
        missing: msg('It has no longitude.'),
        unreadable: msg('{text} is not a longitude. Write it in degrees, such as 41.1457.', values),
        outOfRange: msg('The longitude {text} is not between -180 and 180.', values),
      };
}

function inRange(degrees: number, axis: Axis, text: string): Reading<number> {
  if (Math.abs(degrees) <= MOST_DEGREES[axis]) return { value: degrees };
  return { fault: faultsOf(axis, text).outOfRange };
}

function toPosition(lat: Reading<number>, lon: Reading<number>): Reading<Position> {
  if (lat.fault !== undefined) return lat;
  return lon.fault !== undefined ? lon : { value: { lat: lat.value, lon: lon.value } };
}

function readCell(cell: string, axis: Axis): Reading<number> {
  if (cell.trim() === '') return { fault: faultsOf(axis, cell).missing };
  // A spreadsheet's ways to mark text, and to write a negative number.
  const text = tidyAngles(cell.slice(0, MAX_LENGTH))
    .replace(/^'/, '')
    .replace(/^\((.*)\)$|^(.*\d)-$|^- (.*)/, '-$1$2$3');
  const angle = parseAngle(text);
  if (angle && (angle.axis ?? axis) === axis) return inRange(angle.degrees, axis, cell);
  return { fault: faultsOf(axis, cell).unreadable };
}

/** For a latitude and a longitude that are given apart: `-8.6109`, `-8,6109`, `8.6109° W` or `8°36'39"W`. */
export function readLatAndLon(lat: string, lon: string): Reading<Position> {
  return toPosition(readCell(lat, 'latitude'), readCell(lon, 'longitude'));
}

function splitInTwo(text: string): [Angle, Angle] | undefined {
  // This is as likely to be one number as two.
  if (/^[+-]?\d+,\d+$/.test(text)) return undefined;
  for (const separator of SEPARATORS) {
    const ways = Array.from(text.matchAll(separator)).flatMap(({ index, 0: mark }): [Angle, Angle][] => {
      const [first, second] = [text.slice(0, index), text.slice(index + mark.length)].map(parseAngle);
      return first && second ? [[first, second]] : [];
    });
    if (ways.length > 0) return ways.length === 1 ? ways[0] : undefined;
  }
  return undefined;
}

function readPair(typed: string): Reading<Position> | undefined {
  const text = tidyAngles(typed);
  if (text.length > MAX_LENGTH) return undefined;
  const [, x, y] = /^(?:SRID=4326;)?POINT ?Z? ?\( ?(\S+) ([^\s)]+)/.exec(text) ?? [];
  if (x && y) return readLatAndLon(y, x);
  const labels = Array.from(text.matchAll(LABEL), ([, label]) => label);
  const pair = splitInTwo(text.replace(LABEL, '').replace(/^[([{@] ?| ?[)\]}.]$/g, ''));
  if (!pair) return undefined;
  const isLonFirst = pair[0].axis === 'longitude' || pair[1].axis === 'latitude' || labels[1] === 'LAT';
  const [lat, lon] = isLonFirst ? [pair[1], pair[0]] : pair;
  if (lat.axis === 'longitude' || lon.axis === 'latitude') return undefined;
  return toPosition(
    inRange(lat.degrees, 'latitude', String(lat.degrees)),
    inRange(lon.degrees, 'longitude', String(lon.degrees)),
  );
}

/** The position that a map's link or a `geo:` address holds, if the text has one. Nothing is fetched. */
export function positionInLink(text: string): Position | undefined {
  const link = linkIn(text.slice(0, MAX_LINK_LENGTH));
  return link ? positionsInLink(link).flatMap((part) => readPair(part)?.value ?? [])[0] : undefined;
}

/** For both in one text: decimal degrees, degrees and minutes, a WKT point, a map's link or a `geo:` address. */
export function readCoordinates(typed: string, example = '41.1457, -8.6109'): Reading<Position> {
  const text = typed.slice(0, MAX_LINK_LENGTH).replace(/^\s*geo: ?([^\s,]+), /i, 'geo:$1,');
  if (!linkIn(text)) {
    const fault = EAST_OR_WEST.test(text)
      ? msg('{text} is not a position. In place of O, write E for east or W for west.', () => ({ text: quote(text) }))
      : msg('{text} is not a position. Write it like {example}.', () => ({ text: quote(text), example }));
    return readPair(text) ?? { fault };
  }
  const value = positionInLink(text);
  return value ? { value } : { fault: NO_POSITION_IN_LINK };
}
