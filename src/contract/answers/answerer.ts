import { memoize, partition } from 'es-toolkit';
import type { Answer, PlaceItem } from '../answers.ts';
import type { ChatCategory } from '../chat.ts';
import { toTimestamp } from '../endpoint.ts';
import { openStateAt } from '../explore/hours.ts';
import type { Revisable } from '../explore/search.ts';
import { listingTitle, typeLabel } from '../explore/types.ts';
import type { Business } from '../explore.ts';
import { distanceM, type Position } from '../geo.ts';
import { centreOf, isWithinReach, type Region } from '../regions.ts';
import { hasDanger } from './danger.ts';
import { createPlaceIndex } from './place-index.ts';
import { findPlaces, locate, takeTurns } from './places.ts';
import { readQuestion } from './question.ts';
import { ofKind, type Preferences, standsIn } from './ranking.ts';
import type { ReadingIndex } from './readings.ts';

// The opening-hours library is large, so both the app and the server load this file on demand.

const MAX_READINGS = 2;
const CARE = ['pharmacy', 'hospital'];
const HELP_IN_DANGER = [...CARE, 'police', 'defibrillator'];
/** The first runs of the patterns and of the ranking are many times slower than later ones. */
const REHEARSALS = [
  'where is the resturant near central square',
  'vegan lunch on sunday',
  'what to see',
  'chemist open now',
];
const DETOURS = {
  open: { unknownM: 5000, closedM: 50_000 },
  later: { unknownM: 500, closedM: 5000 },
  unsaid: { unknownM: 150, closedM: 1500 },
};

export interface Asking {
  q: string;
  near?: Position;
  at: number;
  category?: ChatCategory;
}

export interface Answerer extends Revisable {
  /**
   * Does a few milliseconds of the work that the first question would otherwise do, which given the time includes
   * reading that day's opening hours. False once none is left.
   */
  prepare(now?: number): boolean;
  answer(asking: Asking, readings: ReadingIndex): Answer;
}

/** The one implementation, which runs on the device and behind the API. */
export function createAnswerer(region: Region, listings: readonly Business[]): Answerer {
  const index = createPlaceIndex(listings);
  const unreadHours = [...new Set(listings.map(({ hours }) => hours))];
  const rehearsals = [...REHEARSALS];

  function prepare(now?: number): boolean {
    if (index.prepare()) return true;
    if (now === undefined) return false;
    // The hours come first, or a rehearsal would read hundreds of them in one step.
    if (unreadHours.length > 0) openStateAt(unreadHours.pop() ?? '', region, now);
    else answer({ q: rehearsals.pop() ?? '', at: now }, { prepare: () => false, find: () => [] });
    return rehearsals.length + unreadHours.length > 0;
  }

  function answer({ q, near, at: now, category }: Asking, readings: ReadingIndex): Answer {
    const urgent = hasDanger(q);
    const here =
      near && isWithinReach(region, near) ? { ...near, name: 'you' } : { ...centreOf(region), name: 'the centre' };
    const question = readQuestion(q, region, now, (mention) => locate(index, mention, here));
    const from = question.place ?? here;
    const isForCare = urgent || category === 'medical';
    // A time in such a message is usually when the trouble began.
    const at = isForCare ? now : question.at;
    const stateBy = memoize((hours: string) => openStateAt(hours, region, at, now));
    const stateOf: Preferences['stateOf'] = ({ hours }) => stateBy(hours);
    const preferences = { from, stateOf, ...DETOURS[question.mustBeOpen ? 'open' : at === now ? 'unsaid' : 'later'] };
    const nearest = (types: string[]): Business[] =>
      takeTurns(
        types.map((type) => ofKind(index, { sort: 'kind', values: [type] })),
        preferences,
      );
    const toItem = (listing: Business): PlaceItem => ({
      ...listing,
      kind: 'listing',
      name: listingTitle(listing),
      distanceM: Math.round(distanceM(from, listing)),
      openNow: openStateAt(listing.hours, region, now)?.isOpen ?? null,
      openThen: stateOf(listing)?.isOpen ?? null,
      hoursNote: stateOf(listing)?.summary ?? 'Hours not known',
    });
    const reply = { urgent, measuredFrom: from.name, askedFor: at === now ? null : toTimestamp(at) };

    if (isForCare) {
      const types = question.wants.map(({ values }) => values[0] ?? '');
      const asked = (category === 'medical' ? CARE : HELP_IN_DANGER).filter((type) => types.includes(type));
      // Offered unasked in danger, a pharmacy would read as advice to go there instead of calling.
      return { ...reply, items: nearest(asked.length > 0 || urgent ? asked : CARE).map(toItem), notes: [] };
    }

    const { places, isByName } = findPlaces(index, question, preferences);
    const found = places.map(toItem);
    const notClosed = found.filter(({ openThen }) => openThen !== false);
    const wantsOpen = !isByName && (question.mustBeOpen || at !== now);
    const shown = wantsOpen && notClosed.length > 0 ? notClosed : found;
    const [best] = shown;
    const [only, ...others] = question.wants;
    const notes = [
      best &&
        only &&
        others.length === 0 &&
        !isByName &&
        standsIn(best, only) &&
        `No close match for “${typeLabel({ ...best, type: only.values[0] ?? '' })}”, so these are the next best.`,
      question.unknownPlace && `“${question.unknownPlace}” is not in the listings.`,
      wantsOpen &&
        !shown.some(({ openThen }) => openThen) &&
        `None nearby is known to be open ${at === now ? 'now' : 'then'}.`,
    ].flatMap((note) => (note && shown.length > 0 ? note : []));
    const read = readings.find(question).slice(0, shown.length > 0 ? MAX_READINGS : MAX_READINGS + 1);
    const wantsOuting = question.wants.some(({ sort }) => sort === 'sights' || sort === 'walk');
    // Someone who needs a place that is open wants that first.
    const [lead, rest] = partition(
      read,
      (item) => item === read[0] && !question.mustBeOpen && (item.kind === 'tip' || wantsOuting),
    );
    return { ...reply, items: [...lead, ...shown, ...rest], notes };
  }

  return { prepare, answer, revise: index.revise };
}
