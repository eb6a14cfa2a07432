import { uniq } from 'es-toolkit';
import type { Term, Want } from './vocabulary.ts';

/** "My hotel" and "after the museum" are not what is being looked for. */
const IN_PASSING =
  /\b(?:my|our|(?:from|after|before|at|in|into|on|left|leaving|finished|return|out of) (?:the|a|an)|after|with(?: an?| the| good| nice)?)$/;
/** "A hotel with a pool" asks for a quality. */
const QUALITY = /\b(?:with|has)(?: an?| the| good| nice| free)?$/;

export const isFood = ({ sort }: Want): boolean => sort === 'cuisine' || sort === 'diet';
export const isInPassing = ({ after }: Term): boolean => IN_PASSING.test(after);

/** Of the kinds that a question names, those that it is after, and those that it only wishes them to have. */
export function chooseWants(terms: Term[]): { wants: Want[]; qualities: Term[] } {
  const known = terms.filter(({ want }) => want);
  const weigh = (term: Term): number =>
    (isInPassing(term) ? 0 : 4) + (term.isWeak ? 0 : 2) + (term.want?.sort === 'sights' ? -1 : 0);
  const best = Math.max(...known.map(weigh));
  const narrows = ({ want }: Term): boolean => want !== undefined && isFood(want);
  // In "museum café", the last word is what is wanted.
  const qualifies = (term: Term, next: Term | undefined): boolean =>
    next !== undefined && weigh(next) === best && !narrows(next) && next.after.endsWith(term.words.at(-1) ?? '');
  const kept = known.filter(
    (term, index) => narrows(term) || (weigh(term) === best && !qualifies(term, known[index + 1])),
  );
  const wants = uniq(kept.flatMap(({ want }) => want ?? []));
  const isQuality = (term: Term): boolean =>
    QUALITY.test(term.after) || /^(?:wi ?fi|views?)$/.test(term.words.join(' '));
  return {
    wants,
    qualities: known.filter((term) => isQuality(term) && (!kept.includes(term) || /^wi/.test(term.words[0] ?? ''))),
  };
}
