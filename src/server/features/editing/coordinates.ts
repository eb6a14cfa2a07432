import type { Position } from '../../../contract/geo.ts';
import type { Cells } from './columns.ts';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+-])? ?(\d*\.?\d+(?:E[+-]\d+)?)(?: ?[°O: ] ?(?:(${NUMBER})(?: ?[': ] ?(?:(${NUMBER}) ?(?:"|'')?)?)?)?)? ?([NSEW])?$`,
);
const AXES = {
  latitude: { most: 90, letters: 'NS' },
  longitude: { most: 180, letters: 'EW' },
};
const MAX_LENGTH = 100;

/** Says why one row cannot be imported. */
export class BadRow extends Error {}

export function quote(text: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`.toWellFormed();
}

/** Takes `-8.6109`, `-8,6109`, `8.6109° W` and `8°36'39"W`. */
function readAngle(cell: string, axis: keyof typeof AXES): number {
  if (cell.trim() === '') throw new BadRow(`It has no ${axis}.`);
  const text = cell
    .slice(0, MAX_LENGTH)
    .replace(/º/g, '°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–‐]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/[”“]/g, '"')
    .replaceAll(',', '.')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'/, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1');
  const [, before, sign, degrees, minutes = '0', seconds = '0', after] = ANGLE.exec(text) ?? [];
  const letter = before ?? after;
  const { most, letters } = AXES[axis];
  const isWhole = Number.isInteger(Number(degrees)) || minutes === '0';
  if (!degrees || !isWhole || Number(minutes) >= 60 || Number(seconds) >= 60 || (letter && !letters.includes(letter))) {
    throw new BadRow(`${quote(cell)} is not a ${axis}. Write it in degrees, such as 41.1457.`);
  }
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (angle > most) throw new BadRow(`The ${axis} ${quote(cell)} is not between -${most} and ${most}.`);
  return angle > 0 && (sign === '-' || letter === 'S' || letter === 'W') ? -angle : angle;
}

function splitPair(cell: string): string[] | undefined {
  const text = cell
    .slice(0, MAX_LENGTH)
    .trim()
    .replace(/^\(|\)$/g, '');
  const splits = [/;/, /,\s+/, /(?<=[NS])\s+/, /\s+/, /,/].map((separator) => text.split(separator));
  return splits.find((parts) => parts.length === 2);
}

export function looksLikePosition(cell: string): boolean {
  return /^[^\p{L}]*\d[^\p{L}]*[NS]?[^\p{L}]*[EW]?$/u.test(cell.slice(0, MAX_LENGTH));
}

function findPair({ lat = '', lon = '', wkt = '', latLon = '', location = '' }: Cells): string[] | undefined {
  if (lat.trim() || lon.trim()) return [lat, lon];
  if (wkt.trim()) {
    const [, x, y] = /POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i.exec(wkt.slice(0, MAX_LENGTH).replace(/\s+/g, ' ')) ?? [];
    if (!x || !y) throw new BadRow(`${quote(wkt)} is not a point.`);
    return [y, x];
  }
  const both = latLon.trim() || (looksLikePosition(location) ? location : '');
  if (!both) return undefined;
  const pair = splitPair(both);
  if (!pair) throw new BadRow(`${quote(both)} is not a position. Write it as 41.1457, -8.6109.`);
  return pair;
}

/** Undefined when the row gives none. */
export function readPosition(cells: Cells): Position | undefined {
  const [lat, lon] = findPair(cells) ?? [];
  if (lat === undefined || lon === undefined) return undefined;
  return { lat: readAngle(lat, 'latitude'), lon: readAngle(lon, 'longitude') };
}
