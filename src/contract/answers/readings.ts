import { memoize, once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { ReadingItem } from '../answers.ts';
import { wordsOf } from '../explore/words.ts';
import type { Guide } from '../explore.ts';
import type { Tip } from '../tips.ts';
import type { WalkaboutSummary } from '../walkabouts.ts';
import type { Question } from './question.ts';
import { readTerms, stem, type Term, type Want } from './vocabulary.ts';

export interface Readings {
  guides: readonly Guide[];
  walkabouts: readonly WalkaboutSummary[];
  tips: readonly Tip[];
}

export interface ReadingIndex {
  /** Indexes one more. False once none is left. */
  prepare(): boolean;
  /** Those that are about the question, the best first. */
  find(question: Question): ReadingItem[];
}

/** A word of the body counts for this much of one in the title. */
const BODY_WEIGHT = { tip: 0.8, walkabout: 0.6, guide: 0.4 };
const ENOUGH = 0.5;

const rootOf = (word: string): string =>
  stem(word)
    .replace(/(?<=...)(?:ing|ed|e)$/, '')
    .replace(/(.)\1$/, '$1');

/** "Restaurant" and "eat" prefer different places, but are one subject. */
const subjectOf = memoize(({ values, inName }: Want): string => `=${values.toSorted()} ${inName}`);

/** With what they mean, so that "loo" finds a tip on toilets. */
function keysOf({ words, want }: Term): string[] {
  return [words.map(rootOf).join(' '), ...(want ? [subjectOf(want)] : [])];
}

/** Remembered, so that one new tip does not have every guide read again. */
const keysIn = new LRUCache<string, Set<string>>({
  max: 5000,
  memoMethod(text) {
    const words = wordsOf(text);
    return new Set([...words.map(rootOf), ...readTerms(words, false).flatMap(keysOf)]);
  },
});

/** Whether a term is what a guide, walk or tip is called after. */
export function isInTitle({ name }: ReadingItem, term: Term): boolean {
  return keysOf(term).some((key) => keysIn.memo(name).has(key));
}

export function createReadingIndex({ guides, walkabouts, tips }: Readings): ReadingIndex {
  const entry = (item: ReadingItem, title: string, body: string) => ({
    item,
    keys: once(() => ({ title: keysIn.memo(title), body: keysIn.memo(body) })),
  });
  const entries = [
    ...tips.map(({ id, title, body, authorName, writtenAt }) =>
      entry({ kind: 'tip', id, name: title, description: body, authorName, writtenAt }, title, body),
    ),
    ...guides.map(({ id, title, summary, body }) =>
      entry({ kind: 'guide', id, name: title, description: summary }, `${title} ${summary}`, body),
    ),
    ...walkabouts.map(({ id, title, description, durationMin }) =>
      entry({ kind: 'walkabout', id, name: title, description, durationMin }, title, description),
    ),
  ];
  let prepared = 0;

  function find({ subjects, wants, refused, minutes = Number.POSITIVE_INFINITY, isOffTopic }: Question): ReadingItem[] {
    const wantsWalk = wants.some(({ sort }) => sort === 'walk' || sort === 'sights');
    const asked = subjects.map(keysOf);
    const scored = entries.map(({ item, keys }) => {
      const { title, body } = keys();
      if (refused.some((want) => title.has(subjectOf(want)) || want.values.some((value) => title.has(rootOf(value)))))
        return { item, score: 0 };
      const hits = asked
        .map((any) =>
          any.some((key) => title.has(key)) ? 1 : any.some((key) => body.has(key)) ? BODY_WEIGHT[item.kind] : 0,
        )
        .filter(Boolean);
      const share = hits.reduce((sum, each) => sum + each, 0) / (asked.length || 1);
      // One word in common is chance, unless it is all that was asked or it is the subject of both.
      const isAbout =
        hits.length > 1 || (!isOffTopic && (asked.length === 1 || wants.some((want) => title.has(subjectOf(want)))));
      const score = isAbout ? share : 0;
      if (item.kind !== 'walkabout') return { item, score };
      return { item, score: item.durationMin > minutes ? 0 : score + (wantsWalk ? ENOUGH : 0) };
    });
    return scored
      .filter(({ score }) => score >= ENOUGH)
      .sort((one, other) => other.score - one.score)
      .map(({ item }) => item);
  }

  return { find, prepare: () => entries[prepared++]?.keys() !== undefined };
}
