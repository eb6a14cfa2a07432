import { uniq } from 'es-toolkit';
import type { HoursRegion } from '../explore/hours.ts';
import { wordsOf } from '../explore/words.ts';
import { FILLERS, NOT_FOR_A_PLACE, SEEKING, WISHING } from './everyday.ts';
import { corrected, readTerms, type Term, type Want } from './vocabulary.ts';
import { readWhen } from './when.ts';

/** Only the search for words of danger reads further. */
const MAX_WORDS = 60;
const MAX_PLACE_WORDS = 6;
const MAX_MENTIONS = 4;
const NEAR =
  /\b(?:near(?:by)?(?: to)?|(?:close|closest|nearest|next) to|around|beside|opposite|behind|outside|by|(?:far|distance|walk|minutes) (?:from|of)|(in|at|on))\b/g;
/** Ends the name of a place. */
const AFTER_PLACE =
  /^(?:open|for|that|which|with|where|wheres|what|whats|to|any|please|and|is|i|im|we|but|near|now|this|in|at|on)$/;
const HERE = /^(?:me|us|here|my|our|where|by|foot|car)$/;
/** "My hotel" and "after the museum" are not what is being looked for. */
const IN_PASSING = /\b(?:my|our|(?:from|after|before|at|in|left|leaving) (?:the|a|an)|with(?: an?| the)?)$/;
const REFUSED = /\b(?:not|no|except|without|anything but|(?:sick|tired) of|dont (?:want|like)|hate)(?: an?)?$/;

/** What is meant when no kind of place is named. */
const IMPLIED: [words: RegExp, meant: string[]][] = [
  [/\b(?:shops?|stores?)\b/, ['supermarket', 'or', 'mall']],
  [/\b(?:whats|what is|anything|anywhere|places) (?:still )?open\b/, ['restaurant', 'or', 'supermarket']],
  [/\b(?:whats|what is|what to see) (?:near|around|there)/, ['sights']],
];

/** Words that may name the place to search around. */
export interface Mention {
  words: string[];
  /** After "near" it must be a place. After "in" it may be anything. */
  isSure: boolean;
}

export interface Question {
  terms: Term[];
  /** What is asked for. None if the question is not after a kind of place. */
  wants: Want[];
  refused: Want[];
  /** It could be asking for a place by name. */
  mayBeName: boolean;
  isOffTopic: boolean;
  at: number;
  minutes: number | undefined;
  mustBeOpen: boolean;
}

function wantsOf(terms: Term[], text: string): Want[] {
  const known = terms.filter(({ want, after }) => want && !REFUSED.test(after));
  const strangers = terms.filter(({ want }) => !want).length;
  const allowed = SEEKING.test(text) ? 4 : WISHING.test(text) ? 1 : 0;
  // "French" is no cuisine in "French revolution".
  const isAdjective = ({ want, words }: Term): boolean =>
    want?.sort === 'cuisine' && terms.some((next) => !next.want && next.after.endsWith(words.join(' ')));
  const sure = known.filter((term) => strangers <= (term.isWeak || isAdjective(term) ? allowed : 1 + allowed * 3));
  const weigh = ({ isWeak, after, want }: Term): number =>
    (IN_PASSING.test(after) ? 0 : 4) + (isWeak ? 0 : 2) + (want?.sort === 'sights' ? -1 : 0);
  const best = Math.max(...sure.map(weigh));
  const isFood = ({ want }: Term): boolean => want?.sort === 'cuisine' || want?.sort === 'diet';
  // In "museum café", the last word is what is wanted.
  const qualifies = (term: Term, next: Term | undefined): boolean =>
    next !== undefined && weigh(next) === best && !isFood(next) && next.after.endsWith(term.words.at(-1) ?? '');
  const kept = sure.filter(
    (term, index) => isFood(term) || (weigh(term) === best && !qualifies(term, sure[index + 1])),
  );
  return uniq(kept.flatMap(({ want }) => want ?? []));
}

/** Takes out the first mention that `locate` knows, or else one that is surely a place. */
function takePlace<Place>(
  text: string,
  locate: (mention: Mention) => Place | undefined,
): { rest: string; place?: Place; unknownPlace?: string } {
  let unknown: { rest: string; unknownPlace: string } | undefined;
  for (const found of [...text.matchAll(NEAR)].slice(0, MAX_MENTIONS)) {
    const following = text
      .slice(found.index + found[0].length)
      .split(' ')
      .filter(Boolean);
    const end = following.findIndex((word) => AFTER_PLACE.test(word));
    const words = following.slice(0, Math.min(end < 0 ? following.length : end, MAX_PLACE_WORDS));
    if (HERE.test(words[0] ?? '') || words.every((word) => FILLERS.has(word))) continue;
    const before = text.slice(0, found.index);
    const without = (count: number): string => [before, ...following.slice(count)].join(' ');
    const isSure = found[1] === undefined;
    for (let count = words.length; count > 0; count--) {
      const asksMore = readTerms(wordsOf(without(count))).length > 0;
      const place = asksMore ? locate({ words: words.slice(0, count), isSure }) : undefined;
      if (place) return { rest: without(count), place };
    }
    if (isSure && readTerms(wordsOf(before)).some(({ want }) => want))
      unknown ??= { rest: without(words.length), unknownPlace: words.join(' ') };
  }
  return unknown ?? { rest: text };
}

export function readQuestion<Place>(
  typed: string,
  region: HoursRegion & { name: string },
  now: number,
  locate: (mention: Mention) => Place | undefined,
): Question & { place?: Place; unknownPlace?: string } {
  const words = wordsOf(typed).slice(0, MAX_WORDS);
  const text = words.map(corrected).join(' ');
  const city = wordsOf(region.name).join(' ');
  const nearFixed = words.map((word) => (corrected(word) === 'near' ? 'near' : word)).join(' ');
  const { rest: untimed, ...when } = readWhen(`${nearFixed} `.replace(` in ${city} `, ' '), region, now);
  const { rest, ...where } = takePlace(untimed, locate);
  const said = readTerms(wordsOf(rest.replace('phone number', '')));
  const terms = said.length > 0 ? said : readTerms(IMPLIED.find(([words]) => words.test(rest))?.[1] ?? []);
  const isSeeking = SEEKING.test(text);
  const isOffTopic = NOT_FOR_A_PLACE.test(words.join(' ')) && !/\b(?:near\w*|closest|where can)\b/.test(text);
  const isBare = !/\b(?:i|im|you|we|my|is|are|was|what|whats|how|can|it|that)\b|^do /.test(text);
  return {
    ...when,
    ...where,
    terms,
    wants: isOffTopic ? [] : wantsOf(terms, where.place ? `near ${text}` : text),
    refused: terms.flatMap(({ want, after }) => (want && REFUSED.test(after) ? want : [])),
    mayBeName: !isOffTopic && (isSeeking || isBare || /\b(?:visit|see|go to|about)\b/.test(text)),
    isOffTopic,
    mustBeOpen: /\b(?:open|24 7|24 ?h\w*)\b/.test(text),
  };
}
