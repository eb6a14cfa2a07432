import { fold } from '../text.ts';
import { DANGER_PHRASES, HARMLESS_PHRASES, LOOKALIKES, OFTEN_MISSPELT } from './danger-phrases.ts';
import { createSpeller } from './slips.ts';

function anyOf(phrases: string, flags = ''): RegExp {
  const choices = phrases.trim().split(/\s*\n\s*/);
  return new RegExp(`\\b(?:${choices.join('|').replaceAll(' ~ ', ' (?:\\S+ ){0,4}')})\\b`, flags);
}

const DANGER = anyOf(DANGER_PHRASES);
const HARMLESS = anyOf(HARMLESS_PHRASES, 'g');
const speller = createSpeller(OFTEN_MISSPELT.split(/\s+/));
const lookalikes = new Set(LOOKALIKES.split(/\s+/));

/** Whether life may be at risk. "No chest pain" counts too, since a needless call button costs nothing. */
export function hasDanger(question: string): boolean {
  const typed = fold(question).replace(HARMLESS, '_');
  const corrected = typed.replace(/\S+/g, (word) => (lookalikes.has(word) ? word : (speller.correct(word) ?? word)));
  return DANGER.test(typed) || DANGER.test(corrected.replace(HARMLESS, '_'));
}
