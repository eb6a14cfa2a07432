import { fold } from '../values/text.ts';
import { DANGER_PHRASES, HARMLESS_PHRASES, LOOKALIKES, OFTEN_MISSPELT } from './danger-phrases.ts';
import { createSpeller } from './slips.ts';

function linesOf(phrases: string): string[] {
  return phrases
    .trim()
    .replaceAll(' ~ ', ' (?:\\S+ ){0,4}')
    .split(/\s*\n\s*/);
}

/** One pattern for them all takes three times as long to compile, which the first question waits for. */
const DANGERS = linesOf(DANGER_PHRASES).map((line) => new RegExp(`\\b(?:${line})\\b`));
const HARMLESS = new RegExp(`\\b(?:${linesOf(HARMLESS_PHRASES).join('|')})\\b`, 'g');
const speller = createSpeller(OFTEN_MISSPELT.split(/\s+/));
const lookalikes = new Set(LOOKALIKES.split(/\s+/));

/** Whether life may be at risk. "No chest pain" counts too, since a needless call button costs nothing. */
export function hasDanger(question: string): boolean {
  const typed = fold(question).replace(HARMLESS, '_');
  const corrected = typed.replace(/\S+/g, (word) => (lookalikes.has(word) ? word : (speller.correct(word) ?? word)));
  return [typed, corrected.replace(HARMLESS, '_')].some((text) => DANGERS.some((danger) => danger.test(text)));
}
