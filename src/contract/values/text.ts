import { deburr, once } from 'es-toolkit';
import * as z from 'zod';
import { msg, t, type Words } from '../language/words.ts';

/** The longest emoji sequences are about half this; more is a pile of combining marks. */
const MAX_UNITS_PER_CHARACTER = 32;
/** Node copies the whole text for each character that it finds, so a long text is counted a piece at a time. */
const PIECE_UNITS = 256;
/** The last three are the blanks of Braille and music, and the mark left where a picture was pasted. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\u{1D159}\uFFFC]/gu;
/** Slow to make, and seldom needed. */
const segmenter = once(() => new Intl.Segmenter());

/** Counts what a reader sees as characters. Stops early once the count is past `stopAfter`. */
export function countCharacters(text: string, stopAfter = Number.POSITIVE_INFINITY): number {
  let count = 0;
  for (let start = 0, size = PIECE_UNITS; start < text.length && count <= stopAfter; ) {
    const cut = start + size;
    const end = (text.codePointAt(cut - 1) ?? 0) > 0xffff ? cut + 1 : cut;
    let next = 0;
    for (const { index } of segmenter().segment(text.slice(start, end))) {
      if (index > 0) count++;
      next = index;
      if (index >= PIECE_UNITS) break;
    }
    // The last character that was found may go on past the piece, so the next piece starts with it.
    if (next === 0 && end >= text.length) return count + 1;
    start += next;
    size = next > 0 ? PIECE_UNITS : size * 2;
  }
  return count;
}

export function fitsLength(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text, max) <= max;
}

export const tooLong = (count: number): Words =>
  msg('Use at most {count, plural, one {# character} other {# characters}}.', { count });

/** Trimmed text of at most `max` characters, which may be empty. */
export function textUpTo(max: number): z.ZodString {
  // untranslated: for the API's reference
  const description = `At most ${max} characters, counted as graphemes`;
  return z
    .string()
    .trim()
    .refine((text) => fitsLength(text, max), { error: tooLong(max) })
    .meta({ description });
}

/** Without the characters that draw nothing, not even a gap. For comparing: emoji and some scripts need them. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** False for text that would look empty: spaces, zero-width characters, fillers, and accents with no letter. */
export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cc}\p{M}]/u.test(withoutInvisibles(text));
}

export function requiredText(max: number, whenEmpty: string | Words): z.ZodString {
  return textUpTo(max)
    .min(1, { error: whenEmpty })
    .refine((text) => text === '' || hasVisibleText(text), { error: whenEmpty });
}

/** Lower case with no accents or punctuation, so that Łódź, lodz and LODZ compare equal. */
export function fold(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** At most `max` characters, the last of which is an ellipsis if any were dropped. */
export function shorten(text: string, max: number): string {
  if (fitsLength(text, max)) return text;
  const kept = Array.from(segmenter().segment(text.slice(0, max)), ({ segment }) => segment).slice(0, -1);
  return `${kept.join('')}…`;
}

/** The start of what someone wrote, for a message about it. */
export function quote(text: string): string {
  return t('“{text}” [quotation marks]', { text: shorten(text, 60) });
}
