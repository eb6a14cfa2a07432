import { memoize, partition } from 'es-toolkit';
import type { Answer, PlaceItem, ReadingItem } from '../answers.ts';
import type { ChatCategory } from '../chat.ts';
import { toTimestamp } from '../endpoint.ts';
import { openStateAt } from '../explore/hours.ts';
import type { Revisable } from '../explore/search.ts';
import { listingTitle } from '../explore/types.ts';
import type { Business } from '../explore.ts';
import { distanceM, type Position } from '../geo.ts';
import { t } from '../language/words.ts';
import { centreOf, isWithinReach, type Region } from '../regions.ts';
import { hasDanger } from './danger.ts';
import { isPleasantry } from './everyday.ts';
import { notesOn } from './notes.ts';
import { createPlaceIndex } from './place-index.ts';
import { findKinds, findNamed, locate } from './places.ts';
import { type Question, readQuestion } from './question.ts';
import type { Preferences } from './ranking.ts';
import { isInTitle, type ReadingIndex } from './readings.ts';
import { isEveryday, plainWants, troubleOf } from './understanding.ts';
import type { Want } from './vocabulary.ts';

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
  /** The person says that it is no emergency, so words of danger no longer hold back the places. */
  isFalseAlarm?: boolean;
}

export interface Answerer extends Revisable {
  /**
   * Does a few milliseconds of the work that the first question would otherwise do, which given the time includes
   * reading that day's opening hours. False once none is left.
   */
  prepare(now?: number): boolean;
  answer(asking: Asking, readings: ReadingIndex): Answer;
}

/** In danger, a pharmacy that was not asked for would read as advice to go there instead of calling. */
function careWants({ terms }: Question, urgent: boolean): Want[] {
  const types = terms
    .filter(({ words }) => !/^(?:allerg|pill|tablet)/.test(words[0] ?? ''))
    .map(({ want }) => want?.values[0]);
  const asked = (urgent ? HELP_IN_DANGER : CARE).filter((type) => types.includes(type));
  return (asked.length > 0 || urgent ? asked : CARE).map((type) => ({ sort: 'kind', values: [type] }));
}

/** A tip, or a walk for someone who wants an outing, leads. But someone who needs a place that is open wants that first. */
function inOrder(places: PlaceItem[], readings: ReadingItem[], { wants, mustBeOpen }: Question): Answer['items'] {
  const read = readings.slice(0, places.length > 0 ? MAX_READINGS : MAX_READINGS + 1);
  const wantsOuting = wants.some(({ sort }) => sort === 'sights' || sort === 'walk');
  const [lead, rest] = partition(
    read,
    (item) => item === read[0] && !mustBeOpen && (item.kind === 'tip' || wantsOuting),
  );
  return [...lead, ...places, ...rest];
}

/** Those that are known to be right, if there are any. */
function preferring(places: PlaceItem[], isRight: (place: PlaceItem) => boolean): PlaceItem[] {
  return places.some(isRight) ? places.filter(isRight) : places;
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

  function answer({ q, near, at: now, category, isFalseAlarm }: Asking, readings: ReadingIndex): Answer {
    const isAlarming = hasDanger(q);
    const urgent = isAlarming && !isFalseAlarm;
    const here =
      near && isWithinReach(region, near) ? { ...near, name: 'you' } : { ...centreOf(region), name: 'the centre' };
    const question = readQuestion(q, region, now, (mention) => locate(index, mention, here));
    const from = question.place ?? here;
    const isForCare = urgent || category === 'medical';
    const trouble = troubleOf(question);
    // A time in such a message is usually when the trouble began.
    const at = isForCare || trouble ? now : question.at;
    const stateBy = memoize((hours: string) => openStateAt(hours, region, at, now));
    const stateOf: Preferences['stateOf'] = ({ hours }) => stateBy(hours);
    const preferences = { from, stateOf, ...DETOURS[question.mustBeOpen ? 'open' : at === now ? 'unsaid' : 'later'] };
    const toItem = (listing: Business): PlaceItem => ({
      ...listing,
      kind: 'listing',
      name: listingTitle(listing),
      distanceM: Math.round(distanceM(from, listing)),
      openNow: openStateAt(listing.hours, region, now)?.isOpen ?? null,
      openThen: stateOf(listing)?.isOpen ?? null,
      hoursNote: stateOf(listing)?.summary ?? t('Hours not known'),
    });

    const { named, isSurelyName } = findNamed(index, question, preferences);
    const read = isForCare ? [] : readings.find(question);
    const isUnderstood =
      !isAlarming && isEveryday(question, (term) => isSurelyName || read.some((item) => isInTitle(item, term)));
    const wants = isForCare
      ? careWants(question, urgent)
      : isUnderstood || isFalseAlarm
        ? question.wants
        : plainWants(question);
    const needs = {
      ...question,
      wants,
      isEmergency: isForCare || /\b(?:er|a (?:and )?e|emergency|casualty)\b/.test(question.text),
    };
    const isByName = !isForCare && named.length > 0 && question.terms.some(({ want }) => !want);
    const found = isByName ? named : findKinds(index, needs, preferences, isForCare ? [] : named);

    const wantsOpen = !isByName && !isForCare && (question.mustBeOpen || at !== now);
    let places = found.map(toItem);
    if (wantsOpen) places = preferring(places, ({ openThen }) => openThen !== false);
    if (needs.needsWheelchair && !isByName) places = preferring(places, ({ wheelchair }) => wheelchair === 'yes');
    const openWhen = wantsOpen ? (at === now ? 'now' : 'then') : undefined;
    return {
      urgent,
      offerHelp: !isUnderstood && !isPleasantry(q),
      suggestedChat: urgent ? 'medical' : (trouble ?? 'local'),
      needsWheelchair: needs.needsWheelchair,
      items: inOrder(places, read, question),
      measuredFrom: from.name,
      askedFor: at === now ? null : toTimestamp(at),
      notes: notesOn(question, needs, { places, isByName, openWhen }),
    };
  }

  return { prepare, answer, revise: index.revise };
}
