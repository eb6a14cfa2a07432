import { wordsOf } from '../explore/words.ts';
import { saysNothing } from './everyday.ts';
import { readTerms } from './vocabulary.ts';

const MAX_PLACE_WORDS = 6;
const MAX_MENTIONS = 4;
const NEAR =
  /\b(?:near(?:by)?(?: to)?|(?:close|closest|nearest|next) to|around|beside|opposite|behind|outside|by|(?:far|distance|walk|minutes) (?:from|of)|(in|at|on|from))\b/g;
/** Ends the name of a place. */
const AFTER_PLACE =
  /^(?:\||open|for|that|which|with|where|wheres|what|whats|to|any|please|and|is|i|im|we|but|near|now|this|in|at|on)$/;
const HERE = /^(?:me|us|here|my|our|where|by|foot|car)$/;
const HOUSE_NUMBER = /^\d{1,5}[a-z]?$/;

/** Words that may name the place to search around. */
export interface Mention {
  words: string[];
  /** After "near" it must be a place. After "in" it may be anything. */
  isSure: boolean;
}

/** Takes out the first mention that `locate` knows, or else one that is surely a place. */
export function takePlace<Place>(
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
    if (HERE.test(words[0] ?? '') || words.every((word) => saysNothing(word))) continue;
    const before = text.slice(0, found.index);
    const without = (count: number): string => [before, ...following.slice(count)].join(' ');
    const isSure = found[1] === undefined;
    for (let count = words.length; count > 0; count--) {
      if (readTerms(wordsOf(without(count))).length === 0) continue;
      const named = words.slice(0, count);
      const street = named.filter((word) => !HOUSE_NUMBER.test(word));
      const place =
        locate({ words: named, isSure }) ?? (street.length < count ? locate({ words: street, isSure }) : undefined);
      if (place) return { rest: without(count), place };
    }
    if (isSure && readTerms(wordsOf(before)).some(({ want }) => want))
      unknown ??= { rest: without(words.length), unknownPlace: words.join(' ') };
  }
  return unknown ?? { rest: text };
}
