import { partition, uniq } from 'es-toolkit';
import type { HoursRegion } from '../explore/hours.ts';
import { wordsOf } from '../explore/words.ts';
import { withoutAsides } from './asides.ts';
import { type Avoidance, PAUSE, readAvoidance } from './avoidance.ts';
import { ASKING, hasUnreadEmoji, isTopic, NOT_FOR_A_PLACE, SEEKING, SENTENCE } from './everyday.ts';
import { type Mention, takePlace } from './mention.ts';
import { corrected, readPhrases, readTerms, type Term, type Want, type Wish } from './vocabulary.ts';
import { chooseWants } from './wants.ts';
import { readWhen } from './when.ts';

/** Only the search for words of danger reads further. */
const MAX_WORDS = 120;
/** Not the stop in "St. Peter" or "7.30". */
const END_OF_CLAUSE = /[,;!?\n()]| [-–—] |(?<=\p{L}{3})[.:]/u;
/** Outside a name it is not English, even if "hotel火" is one slip from a hotel, or its Latin spelling is a word of ours. */
const OTHER_SCRIPT = /(?![\p{sc=Latin}\p{sc=Common}])\p{L}/u;

/** What is meant when no kind of place is named. */
const IMPLIED: [words: RegExp, meant: string[]][] = [
  [/\b(?:shops?|stores?)\b/, ['supermarket', 'or', 'mall']],
  [/\b(?:whats|what is|anything|anywhere|places) (?:still )?open\b/, ['restaurant', 'or', 'supermarket']],
  [/\b(?:whats|what is|what to see) (?:near|around|there)|\b(?:what|things?|stuff) .*\b(?:see|do)\b/, ['sights']],
  [/\btable\b/, ['restaurant']],
];

/** A message as a request. Whether it is one is for understanding.ts to say. */
export interface Question extends Avoidance {
  /** The folded words, with slips corrected and everyday asides taken out. */
  text: string;
  /** The kinds that it names, and every word that nothing else accounts for. */
  terms: Term[];
  /** Those, and the everyday words that could be a subject or a part of a name, such as "tickets". */
  subjects: Term[];
  /** What is asked for. None if the question is not after a kind of place. */
  wants: Want[];
  needsWheelchair: boolean;
  mustBePublic: boolean;
  /** Wishes that the listings cannot check, as they were worded. */
  unchecked: string[];
  /** A part of it is in no term: it is too long, or has a picture or an unknown place that may mean anything. */
  hasUnread: boolean;
  /** A word was read as a mistyped English one. */
  hasSlip: boolean;
  /** It could be asking for a place by name. */
  mayBeName: boolean;
  isOffTopic: boolean;
  at: number;
  minutes: number | undefined;
  mustBeOpen: boolean;
  unknownPlace?: string;
}

/** Capitals are the only sign that words which no listing holds are a name. */
function isWrittenAsName(place: string, typed: string): boolean {
  const capitalised = wordsOf(typed.match(/\p{Lu}\p{Ll}[\p{L}'’]*/gu)?.join(' ') ?? '');
  return place.split(' ').every((word) => capitalised.includes(word) || /^(?:the|of|d[aeo]s?|\d+)$/.test(word));
}

function impliedBy(text: string, { refused, isAboutEating }: Avoidance, isForChildren: boolean): string[] {
  if (isAboutEating || refused.some(({ sort }) => sort === 'cuisine')) return ['eat'];
  return isForChildren ? ['family', 'outing'] : (IMPLIED.find(([words]) => words.test(text))?.[1] ?? []);
}

export function readQuestion<Place>(
  typed: string,
  region: HoursRegion & { name: string },
  now: number,
  locate: (mention: Mention) => Place | undefined,
): Question & { place?: Place } {
  const clauses = typed.split(END_OF_CLAUSE).map((clause) => wordsOf(clause).join(' '));
  const words = clauses.filter(Boolean).join(` ${PAUSE} `).split(' ');
  const city = new RegExp(
    `(?<=^| )(?:in|to|for|visiting|exploring|around) ${wordsOf(region.name).join(' ')}(?= |$)`,
    'g',
  );
  const whole = words.slice(0, MAX_WORDS).map((word) => (corrected(word) === 'near' ? 'near' : word));
  const { rest: plain, isForChildren } = withoutAsides(whole.join(' ').replace(city, ''));
  const isName = (word: string): boolean =>
    isWrittenAsName(word, typed) && Boolean(locate({ words: [word], isSure: true }));
  const { rest: wanted, ...avoidance } = readAvoidance(plain, isName);
  const { rest: untimed, ...when } = readWhen(wanted, region, now);
  const { rest, ...where } = takePlace(untimed, locate);
  const phrases = rest
    .replace('phone number', '')
    .split(PAUSE)
    .flatMap((clause) => readPhrases(wordsOf(clause)));
  const [wishes, subjects] = partition(phrases, ({ wish }) => wish !== undefined);
  const named = subjects.filter(({ want, words }) => want || !isTopic(words[0] ?? ''));
  // Beside a kind, "in Gastown" is only an area that the listings do not know.
  const isArea = ({ want, words, after }: Term): boolean =>
    !want && /\b(?:in|way to|back to)(?: the)?$/.test(after) && isWrittenAsName(words.join(' '), typed);
  const area = named.some(({ want }) => want) ? named.find(isArea) : undefined;
  const said = named.filter((term) => term !== area);
  const isOuting = isForChildren && said.every(({ want }) => want?.sort === 'sights');
  const terms = said.length > 0 && !isOuting ? said : readTerms(impliedBy(rest, avoidance, isForChildren));
  const text = wanted.split(' ').map(corrected).join(' ');
  const isOffTopic = NOT_FOR_A_PLACE.test(wanted) && !/\b(?:near\w*|closest|where (?:can|is)|wheres)\b/.test(text);
  const { wants, qualities } = chooseWants(isOffTopic ? [] : terms);
  const wishedFor = (kind: Wish): Term[] => wishes.filter(({ wish }) => wish === kind);
  const unchecked = [...wishedFor('unchecked'), ...qualities].map((term) => term.words.join(' '));
  return {
    ...when,
    ...where,
    ...avoidance,
    unknownPlace: where.unknownPlace ?? area?.words.join(' '),
    text,
    terms,
    subjects: terms === said || terms.length === 0 ? subjects.filter((term) => term !== area) : terms,
    wants,
    needsWheelchair: wishedFor('wheelchair').length > 0,
    mustBePublic: wishedFor('public').length > 0 || unchecked.includes('free'),
    unchecked: uniq(unchecked),
    hasUnread:
      words.length > MAX_WORDS ||
      hasUnreadEmoji(typed) ||
      (OTHER_SCRIPT.test(typed) && !where.place && terms.every(({ want }) => want)) ||
      // German gives every noun a capital, as in "Hotel in Flammen".
      (area !== undefined && !ASKING.test(text)) ||
      (where.unknownPlace !== undefined && !isWrittenAsName(where.unknownPlace, typed)),
    hasSlip: wordsOf(rest).some((word) => corrected(word) !== word) || whole.some((word, at) => word !== words[at]),
    mayBeName:
      !isOffTopic && (SEEKING.test(text) || !SENTENCE.test(text) || /\b(?:visit|see|go to|about)\b/.test(text)),
    isOffTopic,
    mustBeOpen: /\b(?:open|24 7|24 ?h\w*)\b/.test(text),
  };
}
