const MIN_LETTERS = 4;
const LETTERS_FOR_WRONG_LETTER = 5;
const LETTERS_FOR_TWO_SLIPS = 8;

/** A slip is a letter that is wrong, missing, extra or swapped with the next. */
function isWithin(typed: string, word: string, slips: number, fromTyped = 0, fromWord = 0): boolean {
  let t = fromTyped;
  let w = fromWord;
  for (; t < typed.length && typed.charCodeAt(t) === word.charCodeAt(w); w++) t++;
  if (t === typed.length || w === word.length) return Math.abs(typed.length - t - word.length + w) <= slips;
  if (slips === 0) return false;
  return (
    isWithin(typed, word, slips - 1, t + 1, w + 1) ||
    isWithin(typed, word, slips - 1, t + 1, w) ||
    isWithin(typed, word, slips - 1, t, w + 1) ||
    (typed[t] === word[w + 1] && typed[t + 1] === word[w] && isWithin(typed, word, slips - 1, t + 2, w + 2))
  );
}

const lettersOf = (word: string): string => [...word].sort().join('');
const bySound = (word: string): string => word.replace(/^ph/, 'f').replace(/^k/, 'c');

export interface Speller {
  learn(word: string): void;
  /** The word that was most likely meant, of those that were learnt and still count. */
  correct(typed: string, counts?: (word: string) => boolean): string | undefined;
}

/** The first letter is trusted, which keeps "rain" from "train" and leaves few words to compare. */
export function createSpeller(words: Iterable<string> = []): Speller {
  const shelves = new Map<string, { sound: string; word: string }[]>();

  function learn(word: string): void {
    const sound = bySound(word);
    const key = `${sound[0]}${sound.length}`;
    if (!shelves.has(key)) shelves.set(key, []);
    shelves.get(key)?.push({ sound, word });
  }

  function correct(given: string, counts = (_word: string): boolean => true): string | undefined {
    const typed = bySound(given);
    if (typed.length < MIN_LETTERS || /\d/.test(typed)) return undefined;
    const isShort = typed.length < LETTERS_FOR_WRONG_LETTER;
    for (const slips of isShort ? [1] : typed.length < LETTERS_FOR_TWO_SLIPS ? [0, 1] : [0, 1, 2]) {
      for (const longer of [0, 1, -1, 2, -2].filter((by) => Math.abs(by) <= slips)) {
        for (const { sound, word } of shelves.get(`${typed[0]}${typed.length + longer}`) ?? []) {
          if (!isWithin(typed, sound, slips) || !counts(word)) continue;
          // Most short words are one letter away from another real word.
          if (sound.length >= LETTERS_FOR_WRONG_LETTER || lettersOf(sound) === lettersOf(typed)) return word;
        }
      }
    }
    return undefined;
  }

  for (const word of words) learn(word);
  return { learn, correct };
}
