import { minBy, sum } from 'es-toolkit';
import * as z from 'zod';
import { ById, endpoint } from './endpoint.ts';
import type { OpenState } from './explore/hours.ts';
import { distanceM, Position } from './geo.ts';
import { MINUTE_MS } from './values/time.ts';
import { walkMinutes } from './walkabouts/drafts.ts';
import { type Stop, Walkabout } from './walkabouts.ts';

export const MIN_WALK_STOPS = 2;
export const MINUTES_AT_A_STOP = 15;

function legsOf(places: readonly Position[]): number[] {
  return places.map((place, index) => distanceM(places[index - 1] ?? place, place));
}

function nearestNext<Place extends Position>(first: Place, places: readonly Place[]): Place[] {
  const rest = places.filter((place) => place !== first);
  const next = minBy(rest, (place) => distanceM(first, place));
  return next ? [first, ...nearestNext(next, rest)] : [first];
}

/** Turns round any stretch that makes the way shorter (2-opt). */
function untangle<Place extends Position>(order: Place[], start: Position | undefined): Place[] {
  const gap = (one?: Position, other?: Position): number => (one && other ? distanceM(one, other) : 0);
  for (let from = 0; from < order.length; from++) {
    for (let to = from + 1; to < order.length; to++) {
      const [before, first, last, after] = [order[from - 1] ?? start, order[from], order[to], order[to + 1]];
      if (gap(before, last) + gap(first, after) < gap(before, first) + gap(last, after) - 1)
        return untangle(order.toSpliced(from, to - from + 1, ...order.slice(from, to + 1).reverse()), start);
    }
  }
  return order;
}

/** A short way through all the places, as the crow flies, beginning near `start` if there is one. */
export function walkingOrder<Place extends Position>(places: readonly Place[], start?: Position): Place[] {
  const tries = places.map((first) => nearestNext(first, places));
  return untangle(minBy(tries, (order) => sum(legsOf(start ? [start, ...order] : order))) ?? [], start);
}

/** The stops that are known to be closed on arrival, for someone who is at the given stop at the given time. */
export function closedStops(
  { stops, distanceM: routeM }: Pick<Walkabout, 'stops' | 'distanceM'>,
  from: { order: number; at: number },
  stateAt: (hours: string, at: number) => OpenState | undefined,
): { stop: Stop; at: number; state: OpenState }[] {
  const legs = legsOf(stops);
  return stops.slice(from.order - 1).flatMap((stop, index) => {
    const walkedM = (routeM * sum(legs.slice(from.order, stop.order))) / (sum(legs) || 1);
    const at = from.at + ((index && walkMinutes(walkedM, [])) + index * MINUTES_AT_A_STOP) * MINUTE_MS;
    const state = stateAt(stop.hours ?? '', at);
    return state?.isOpen === false ? { stop, at, state } : [];
  });
}

const Start = z.object({ start: Position.optional() });

export const privateWalksApi = {
  fromChat: endpoint({
    method: 'POST',
    path: '/conversations/:id/walk',
    summary: 'Make a private walk through the places of your local-advice chat, replacing the last one made from it',
    access: 'user',
    params: ById,
    body: Start,
    reply: Walkabout,
  }),
  fromFavourites: endpoint({
    method: 'POST',
    path: '/regions/:id/favourites-walk',
    summary: 'Make a private walk through your favourites in a region, replacing the last one made from them',
    access: 'user',
    params: ById,
    body: Start,
    reply: Walkabout,
  }),
};
