import type { PlaceItem } from '../answers.ts';
import { typeLabel } from '../explore/types.ts';
import { formatList } from '../language/formats.ts';
import { t } from '../language/words.ts';
import type { Question } from './question.ts';
import { standsIn } from './ranking.ts';
import type { Needs } from './suitability.ts';

const quoted = (words: string[]): string =>
  formatList(
    words.map((word) => t('“{word}”', { word })),
    'conjunction',
    'narrow',
  );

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
      t('The listings cannot tell whether any place is safe for an allergy. Tell the staff before you order.'),
    needs.isEmergency &&
      hospitals.length > 0 &&
      !hospitals.some(({ emergency }) => emergency === 'yes') &&
      t('No hospital here is known to have an emergency department.'),
    needs.needsWheelchair &&
      !places.some(({ wheelchair }) => wheelchair === 'yes') &&
      t('None of these is known to have full wheelchair access.'),
    question.unchecked.length > 0 &&
      t('The listings do not say which places fit {wishes}.', { wishes: quoted(question.unchecked) }),
    question.unwanted.length > 0 &&
      !(question.hasAllergy && isForFood) &&
      t('The listings cannot rule out {unwanted}.', { unwanted: quoted(question.unwanted) }),
    only &&
      others.length === 0 &&
      standsIn(best, only) &&
      t('No close match for “{kind}”, so these are the next best.', {
        kind: typeLabel({ ...best, type: only.values[0] ?? '' }),
      }),
    question.unknownPlace && t('“{place}” is not in the listings.', { place: question.unknownPlace }),
    openWhen &&
      !places.some(({ openThen }) => openThen) &&
      (openWhen === 'now' ? t('None nearby is known to be open now.') : t('None nearby is known to be open then.')),
  ];
  return notes.filter((note) => typeof note === 'string');
}
