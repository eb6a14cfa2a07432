import { partition } from 'es-toolkit';
import { distanceM, formatDistance, type Position } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';

const ARRIVAL_RADIUS_M = 30;
const MAX_ACCURACY_M = 50;
/** How long the fixes must agree. A reflection off a wall rarely lasts as long. */
const DWELL_MS = 3000;
/** A brisk run. Anything faster is the fix jumping, not the person moving. */
const MAX_SPEED_M_PER_SEC = 7;
/** After this, a jump that has stayed put is taken to be the truth. */
const SETTLE_MS = 15_000;

export interface Sighting extends Position {
  accuracyM: number;
  takenAt: number;
}

export interface Approach {
  /** The last fix that a walker could have reached from the one before. */
  trusted?: Sighting;
  /** The stop that the fixes have been at without a break, and when that will count as arriving. */
  near?: { order: number; dueAt: number };
}

/** Too rough to tell whether the walker is at a stop. */
export function isRough({ accuracyM }: Sighting): boolean {
  return accuracyM > MAX_ACCURACY_M;
}

function isReachable(from: Sighting, to: Sighting): boolean {
  const seconds = Math.max(0, to.takenAt - from.takenAt) / 1000;
  return distanceM(from, to) <= seconds * MAX_SPEED_M_PER_SEC + from.accuracyM + to.accuracyM;
}

/** `waiting` holds the stops that may start, in the order of preference. */
export function approach(before: Approach, fix: Sighting, waiting: (Position & { order: number })[]): Approach {
  if (isRough(fix)) return { trusted: before.trusted };
  const isJump = before.trusted !== undefined && !isReachable(before.trusted, fix);
  const trusted = isJump ? before.trusted : fix;
  const stop = waiting.find((each) => distanceM(each, fix) <= ARRIVAL_RADIUS_M);
  if (!stop) return { trusted };
  if (stop.order === before.near?.order) return { trusted, near: before.near };
  return { trusted, near: { order: stop.order, dueAt: fix.takenAt + (isJump ? SETTLE_MS : DWELL_MS) } };
}

/** Over the length of a walk, the ground is flat enough. */
export function degreesTo(from: Position, to: Position): number {
  const east = (((to.lon - from.lon + 540) % 360) - 180) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** Such as "350 m north-east". */
export function wayTo(from: Position, to: Position): string {
  const distance = formatDistance(distanceM(from, to));
  const ways = [
    t('{distance} north', { distance }),
    t('{distance} north-east', { distance }),
    t('{distance} east', { distance }),
    t('{distance} south-east', { distance }),
    t('{distance} south', { distance }),
    t('{distance} south-west', { distance }),
    t('{distance} west', { distance }),
    t('{distance} north-west', { distance }),
  ];
  return ways[Math.round(degreesTo(from, to) / 45) % ways.length] ?? distance;
}

export function isAt(fix: Sighting, stop: Position): boolean {
  return !isRough(fix) && distanceM(fix, stop) <= ARRIVAL_RADIUS_M;
}

/**
 * The stops that may start by themselves: any at first, so that a walk can be joined midway, and then
 * none more than one past the next, so that a missed stop holds nothing up and a nearby later one keeps quiet.
 */
export function waitingStops<Stop extends Position & { order: number }>(stops: Stop[], started: number[]): Stop[] {
  if (started.length === 0) return stops;
  const next = Math.max(...started) + 1;
  const [done, waiting] = partition(stops, ({ order }) => started.includes(order));
  // A round walk ends where it began.
  const isApart = (stop: Stop): boolean => done.every((each) => distanceM(each, stop) > 2 * ARRIVAL_RADIUS_M);
  return waiting.filter((stop) => stop.order === next || (stop.order <= next + 1 && isApart(stop)));
}
