import { uniq } from 'es-toolkit';
import { INGREDIENTS } from './kinds.ts';
import { corrected, stem, termAt, type Want } from './vocabulary.ts';

/** Stands between the clauses of a message. */
export const PAUSE = '|';

const REFUSAL =
  /\b(?:(?<allergy>(?:(?:severely|very|highly|badly) )?(?:allergic|intolerant|allerg(?:y|ies)) to)|(?<diet>(?:dont|do not|doesnt|does not|cant|cannot|can not|never) (?:eat|have))|(?:dont|do not|doesnt|does not|wouldnt|didnt) (?:want|like|fancy|drink|do|serve|need)|(?:cant|cannot) stand|not (?:an? \w+ )?(?:fan of|keen on|into|interested in|in the mood for)|not a fan of|(?:sick|tired|bored|enough) of|had enough|(?:anything|anywhere|everything|something) but|(?:other|rather) than|(?:instead|free) of|(?:apart|aside|free) from|except(?: for)?|excluding|besides|avoid(?:ing)?|skip|hates?|dislikes?|without|nothing|neither|isnt|arent|non|not|no)\b/;
/** "A severe nut allergy" and "nut-free" are said the other way round. */
const ALLERGY_AFTER =
  /\b(?:(?:severe|serious|bad|mild) )?((?:\w+ (?:and|or) )?(?!an?\b|for\b|my\b|have\b|has\b)\w+) (?:allerg(?:y|ies)|intoleran(?:t|ce))\b/g;
const HAD = /\b(?:had|ate|eaten)(?: some| an?| too much| so much| lots of)? (\w+)/g;
const FREE_AFTER = /\b(\w+) free\b/g;
const LEAD_IN =
  /^(?:an?|the|any|too|very|so|more|that|raw|red|tree|another|to|be|eat|go|have|with|in|at|like|anything|overly)$/;
const JOINING = /^(?:and|or|nor)$/;
const DIETS = new Map(Object.entries({ meat: 'vegetarian', gluten: 'gluten free' }));

const CUISINES_WITH = new Map(
  INGREDIENTS.trim()
    .split('\n')
    .flatMap((line) => {
      const [words = [], values = []] = line.split(':').map((part) => part.split(' ').filter(Boolean));
      return words.map((word) => [word, values] as const);
    }),
);

export function isIngredient(word: string): boolean {
  return CUISINES_WITH.has(stem(word));
}

export interface Avoidance {
  /** Cuisines and kinds that must not be offered. */
  refused: Want[];
  /** Words that may name a place that must not be offered. */
  refusedNames: string[];
  /** What the listings cannot rule out, as "pork" or "expensive". */
  unwanted: string[];
  hasAllergy: boolean;
  /** Something has been eaten or taken already, or may be. */
  isAboutTaking: boolean;
  /** It says what someone does not eat. */
  isAboutEating: boolean;
}

/** Notes one thing to avoid. Gives how many words that took, and the diet that it amounts to, if any. */
function takeThing(words: string[], at: number, into: Avoidance, takesAny: boolean): { length: number; diet?: string } {
  const word = words[at] ?? '';
  const { want, wish, isWeak, words: phrase } = termAt(words, at, words.map(corrected));
  const cuisines = CUISINES_WITH.get(stem(word)) ?? CUISINES_WITH.get(stem(corrected(word)));
  if (DIETS.has(word)) return { length: 1, diet: DIETS.get(word) };
  if (cuisines) into.refused.push({ sort: 'cuisine', values: cuisines });
  // "No water" and "no food" are not preferences.
  const isChoice =
    want && want.sort !== 'eating' && (want.sort === 'cuisine' || !isWeak || /^(?:coffee|beer|market|park)/.test(word));
  if (isChoice) into.refused.push(want);
  else if (cuisines || wish || word === 'fancy' || (takesAny && /^\w/.test(word))) into.unwanted.push(phrase.join(' '));
  else return { length: 0 };
  return { length: phrase.length };
}

/** Reads the list that follows a refusal. Undefined if it starts with nothing that can be avoided. */
function takeList(words: string[], into: Avoidance, isAllergy: boolean): string[] | undefined {
  const diets: string[] = [];
  let end = 0;
  for (let at = 0, takesAny = isAllergy; at < words.length; takesAny = false) {
    while (LEAD_IN.test(words[at] ?? '')) at++;
    const { length, diet } = takeThing(words, at, into, takesAny);
    if (length === 0) break;
    if (diet) diets.push(diet);
    at += length;
    if (/^(?:food|cuisine)$/.test(words[at] ?? '')) at++;
    end = at;
    // In "no pizza, sushi please" the comma ends the list. In "no pizza, sushi or kebab" it does not.
    const goesOn = isAllergy || words.slice(at + 2, at + 6).some((word) => /^n?or$/.test(word));
    if (words[at] === PAUSE && goesOn) at++;
    if (JOINING.test(words[at] ?? '')) at++;
    if (at === end && !isIngredient(words[at] ?? '')) break;
  }
  return end > 0 ? [...diets, ...words.slice(end)] : undefined;
}

/** Takes out what is to be avoided. A negation of anything else stays in the text, where it is not understood. */
export function readAvoidance(text: string, isName: (word: string) => boolean): Avoidance & { rest: string } {
  const found: Avoidance = {
    refused: [],
    refusedNames: [],
    unwanted: [],
    hasAllergy: /\b(?:allerg|intoleran|co?eliac)/.test(text),
    isAboutTaking: /\b(?:had|ate|eaten|eating|drank|took|taken|taking|take|how (?:many|much))\b/.test(text),
    isAboutEating: false,
  };
  const read: string[] = [];
  let unread = text
    .replace(ALLERGY_AFTER, 'allergic to $1')
    .replace(FREE_AFTER, (all, word: string) =>
      CUISINES_WITH.has(word) && !termAt([word, 'free'], 0).words[1] ? `without ${word}` : all,
    )
    .replace(HAD, (all, word: string) => (termAt([word], 0).want?.sort === 'cuisine' ? `no ${word}` : all));
  for (let match = REFUSAL.exec(unread); match; match = REFUSAL.exec(unread)) {
    const { allergy, diet } = match.groups ?? {};
    const words = unread
      .slice(match.index + match[0].length)
      .split(' ')
      .filter(Boolean);
    let rest = takeList(words, found, allergy !== undefined);
    if (!rest) {
      const name = words.find((word) => !LEAD_IN.test(word)) ?? PAUSE;
      found.refusedNames.push(name);
      if (isName(name)) rest = words.slice(words.indexOf(name) + 1);
    }
    found.isAboutEating ||= Boolean(rest && diet);
    read.push(unread.slice(0, match.index), rest ? '' : match[0]);
    unread = (rest ?? words).join(' ');
  }
  return { ...found, unwanted: uniq(found.unwanted), rest: [...read, unread].join(' ').replace(/ +/g, ' ').trim() };
}
