import type { ChatCategory } from '../chat.ts';
import { isIngredient, PAUSE } from './avoidance.ts';
import { ASKING, HAPPENING, SEEKING, SENTENCE, SETTING } from './everyday.ts';
import { mayBeForeign } from './foreign.ts';
import { TROUBLE } from './kinds.ts';
import type { Question } from './question.ts';
import { corrected, type Term, type Want } from './vocabulary.ts';
import { chooseWants, isFood, isInPassing } from './wants.ts';

// No list of dangers is ever complete. So a message counts as harmless only when all of it is known to be.

/** To say one of these of oneself is to ask. */
const APPETITE = /\b(?:hungry|starving|famished|peckish|thirsty|bored|to kill|to spare|nature calls)\b/;
const MEDICAL_KINDS = ['doctors', 'hospital', 'defibrillator'];
const SHOP = /^(?:pharm|farm|chemist|drug|apot)/;
const SYMPTOM_KINDS = ['pharmacy', 'dentist'];

/** The chat that suits the trouble which a term tells of, if it tells of any. */
function troubleIn({ want, words, isWeak, isCorrected }: Term): ChatCategory | undefined {
  const kind = want?.values[0] ?? '';
  const isNamed = TROUBLE.test(words.join(' '));
  const isSymptom = isWeak && !isCorrected && !/^(?:medic|meds|plaster)/.test(words[0] ?? '');
  if (MEDICAL_KINDS.includes(kind) || (SYMPTOM_KINDS.includes(kind) && (isNamed || isSymptom))) return 'medical';
  if (kind === 'car_repair' && isNamed) return 'roadside';
  return isNamed || (kind === 'police' && isSymptom) ? 'local' : undefined;
}

export function troubleOf({ terms, isOffTopic, hasAllergy, isAboutTaking }: Question): ChatCategory | undefined {
  const isMedicine = ({ want, words }: Term): boolean => want?.values[0] === 'pharmacy' && !SHOP.test(words[0] ?? '');
  const isDrink = ({ want }: Term): boolean => /^(?:bar|pub|wine)$/.test(want?.values[0] ?? '');
  if (terms.some(isMedicine) ? isAboutTaking || terms.some(isDrink) : isAboutTaking && hasAllergy) return 'medical';
  const all = isOffTopic ? [] : terms.flatMap((term) => troubleIn(term) ?? []);
  return all.includes('medical') ? 'medical' : all[0];
}

const clausesOf = (text: string): string[] => text.split(PAUSE).map((clause) => clause.trim());
const holds = (clause: string, { words }: Term): boolean =>
  ` ${clause} `.includes(` ${words.map(corrected).join(' ')} `);

/** "We are far from the beach" names a kind of place, and does not ask for one. */
function isReport(clause: string, kinds: Term[]): boolean {
  const isStatement = SENTENCE.test(clause) && !ASKING.test(clause) && !APPETITE.test(clause) && !SETTING.test(clause);
  return (
    HAPPENING.test(clause) || (isStatement && kinds.some((term) => term.want?.sort !== 'diet' && holds(clause, term)))
  );
}

/** "Open now" and "what now" ask about the time. In "we need a boat now" it is haste. */
function isHasty(text: string): boolean {
  return /\bnow\b/.test(text) && !SEEKING.test(text) && !APPETITE.test(text) && !/\b(?:whats?|which)\b/.test(text);
}

function isRequest({ text, terms, isAboutEating, hasAllergy }: Question): boolean {
  const kinds = terms.filter(({ want }) => want);
  const clauses = clausesOf(text);
  if (isHasty(text) || clauses.some((clause) => isReport(clause, kinds))) return false;
  const isAsking = clauses.some((clause) => ASKING.test(clause));
  // Someone in a hurry, or with little English, leaves out the small words: "water in boat".
  if (!isAsking && kinds.some(({ after }) => /\w (?:in|into|on)$/.test(after))) return false;
  // "A place with a view" asks for one. "I am at the beach, where can I go?" does not.
  if (kinds.length > 0 && kinds.every(isInPassing))
    return (
      clauses.some((clause) => SEEKING.test(clause) && kinds.some((term) => holds(clause, term))) ||
      /\bbuy\b/.test(text)
    );
  const isNamedAlone = (term: Term): boolean =>
    !term.isWeak && !isInPassing(term) && clauses.some((clause) => holds(clause, term) && !SENTENCE.test(clause));
  if (isAsking || kinds.some(isNamedAlone)) return true;
  if (SENTENCE.test(text)) return APPETITE.test(text) || (isAboutEating && !hasAllergy);
  // "Gas in the room" is two such names and nothing else.
  return !hasAllergy && !kinds.some(isInPassing);
}

/** Whether every word is accounted for as part of an everyday request. `isKnown` vouches for a name or a subject. */
export function isEveryday(question: Question, isKnown: (term: Term) => boolean): boolean {
  const { terms, subjects, hasUnread } = question;
  if (mayBeForeign(question)) return false;
  if (hasUnread || (terms.length === 0 && !subjects.some(isKnown)) || troubleOf(question)) return false;
  return terms.every((term) => (term.want && !question.isOffTopic) || isKnown(term)) && isRequest(question);
}

/** What may still be offered, below the offer of help, for a message that was not wholly understood. */
export function plainWants({ text, terms, refusedNames, isOffTopic }: Question): Want[] {
  const clauses = clausesOf(text);
  const isLone = !SENTENCE.test(text) && terms.filter(({ want }) => !want).length <= 1;
  function isAskedFor(term: Term): boolean {
    // A slip of "Feuer" is no fever, and whoever has swallowed pills does not need more.
    if (troubleIn(term)) return !term.isCorrected && !/^(?:pill|tablet)/.test(term.words[0] ?? '');
    if (isInPassing(term)) return false;
    const clause = clauses.find((each) => holds(each, term)) ?? text;
    const hasStranger = terms.some((other) => !other.want && holds(clause, other));
    if (term.isWeak && term.want?.sort !== 'eating')
      return (ASKING.test(clause) && !hasStranger) || (isLone && terms.length === 1);
    return isLone || ASKING.test(clause) || (clauses.length > 1 && !SENTENCE.test(clause));
  }
  const asked = terms.filter((term) => term.want && isAskedFor(term));
  // Food that is named in words we cannot follow may be the very thing to avoid.
  const isInDoubt =
    refusedNames.length > 0 ||
    terms.some((term) => !asked.includes(term) && (term.want?.sort === 'cuisine' || term.words.some(isIngredient)));
  const isForEating = ({ want }: Term): boolean =>
    want !== undefined && (isFood(want) || /^(?:restaurant|fast_food)$/.test(want.values[0] ?? ''));
  return isOffTopic ? [] : chooseWants(isInDoubt ? asked.filter((term) => !isForEating(term)) : asked).wants;
}
