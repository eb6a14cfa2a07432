import type { PlaceItem } from '../answers.ts';
import { typeLabel } from '../explore/types.ts';
import type { Question } from './question.ts';
import { standsIn } from './ranking.ts';
import type { Needs } from './suitability.ts';

const quoted = (words: string[]): string => words.map((each) => `“${each}”`).join(', ');

interface Outcome {
  places: PlaceItem[];
  isByName: boolean;
  /** "now" or "then", if only open places were wanted. */
  openWhen?: 'now' | 'then';
}

/** What the places that are offered do not meet, or are not known to, the gravest first. */
export function notesOn(question: Question, needs: Needs, { places, isByName, openWhen }: Outcome): string[] {
  const [best] = places;
  if (!best) return [];
  const [only, ...others] = isByName ? [] : needs.wants;
  const hospitals = places.filter(({ type }) => type === 'hospital');
  const isForFood = places.some(({ category }) => category === 'food');
  const notes = [
    question.hasAllergy &&
      isForFood &&
      'The listings cannot tell whether any place is safe for an allergy. Tell the staff before you order.',
    needs.isEmergency &&
      hospitals.length > 0 &&
      !hospitals.some(({ emergency }) => emergency === 'yes') &&
      'No hospital here is known to have an emergency department.',
    needs.needsWheelchair &&
      !places.some(({ wheelchair }) => wheelchair === 'yes') &&
      'None of these is known to have full wheelchair access.',
    question.unchecked.length > 0 && `The listings do not say which places fit ${quoted(question.unchecked)}.`,
    question.unwanted.length > 0 &&
      !(question.hasAllergy && isForFood) &&
      `The listings cannot rule out ${quoted(question.unwanted)}.`,
    only &&
      others.length === 0 &&
      standsIn(best, only) &&
      `No close match for “${typeLabel({ ...best, type: only.values[0] ?? '' })}”, so these are the next best.`,
    question.unknownPlace && `“${question.unknownPlace}” is not in the listings.`,
    openWhen && !places.some(({ openThen }) => openThen) && `None nearby is known to be open ${openWhen}.`,
  ];
  return notes.filter((note) => typeof note === 'string');
}
