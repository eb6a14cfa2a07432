import { memoize, union, uniq } from 'es-toolkit';
import { fold } from '../../values/text.ts';
import { createVocabulary, type Vocabulary } from '../vocabulary.ts';
import { bareArabic } from '../words.ts';

/** What people type in one language when they look for a kind of place. */
export interface SearchWords {
  /** By the types, cuisines, diets or categories that they find, which spaces separate: phrases, which commas separate. */
  kinds: Record<string, string>;
  /** Words such as "the" and "nearby", which beside a kind need not be found. */
  fillers: string;
  /** How to make a word's plural and other forms. Each that fits is used. */
  endings: [ending: RegExp, replacement: string][];
}

/** Its phrases are keys run together, so that spaces and hyphens make no difference. */
export interface Lexicon {
  fillers: ReadonlySet<string>;
  kindsOf(phrase: string): readonly string[];
  /** Of the phrases that start so. */
  kindsStarting(start: string): string[];
  /** Of the phrases that start so but for one slip. */
  kindsNearly(start: string): string[];
}

const KATAKANA_WORD = /^[ァ-ヶー]{3,}$/;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Unlike `wordsOf`, these keep their script, and the marks that tell バス from パス. */
export function keysOf(text: string): string[] {
  return fold(text).normalize().split(' ').filter(Boolean).map(bareArabic);
}

/** As it is typed with no umlauts on the keyboard, or before the keyboard has turned it into katakana. */
function spellingsOf(phrase: string): string[] {
  if (KATAKANA_WORD.test(phrase))
    return [phrase, phrase.replace(/[^ー]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))];
  return uniq([phrase, phrase.replace(/[äöü]/g, '$&e')]);
}

/** A phrase's plural changes its first word, or all of them. */
function formsOf(phrase: string, endings: SearchWords['endings']): string[] {
  const words = phrase.split(' ');
  const formsOfWord = (word: string): string[] =>
    endings.flatMap(([ending, replacement]) => (ending.test(word) ? word.replace(ending, replacement) : []));
  const firstChanged = formsOfWord(words[0] ?? '').map((form) => words.with(0, form).join(' '));
  return uniq([phrase, ...firstChanged, words.map((word) => formsOfWord(word)[0] ?? word).join(' ')]);
}

export const lexiconOf = memoize(({ kinds, fillers, endings }: SearchWords): Lexicon => {
  const kindsByLine = Object.keys(kinds).map((line) => line.split(' '));
  const phrases = createVocabulary();
  for (const [line, text] of Object.values(kinds).entries()) {
    const forms = text.split(', ').flatMap((phrase) => formsOf(phrase, endings));
    for (const form of forms.flatMap(spellingsOf)) phrases.add(keysOf(form).join(''), line);
  }
  phrases.close();
  const kindsAt = (lines: readonly number[]): string[] => lines.flatMap((line) => kindsByLine[line] ?? []);

  function collect(way: keyof Pick<Vocabulary, 'visitLike' | 'visitSlips'>, start: string): string[] {
    let found: string[] = [];
    phrases[way](start, (lines, likeness) => {
      if (way === 'visitSlips' || likeness !== 'part') found = union(found, kindsAt(lines));
    });
    return found;
  }

  return {
    fillers: new Set(keysOf(fillers)),
    kindsOf: (phrase) => kindsAt(phrases.positionsOf(phrase)),
    kindsStarting: (start) => collect('visitLike', start),
    kindsNearly: (start) => collect('visitSlips', start),
  };
});
