import { setImmediate as nextTurn } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import type { ReadingIndex, Readings } from '../../../contract/answers/readings.ts';
import { answersApi } from '../../../contract/answers.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { keptUntilChanged, listGuides, listListings, positionIn } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { approvedTips } from '../tips/index.ts';
import { listWalkabouts } from '../walkabouts/index.ts';

const knowledgeOf = keptUntilChanged(async (sql, region) => {
  const { createAnswerer } = await import('../../../contract/answers/answerer.ts');
  const { createReadingIndex } = await import('../../../contract/answers/readings.ts');
  const answerer = createAnswerer(region, await listListings(sql, region.id));
  while (answerer.prepare()) await nextTurn();
  const guides = (await listGuides(sql, region.id)).filter(({ status }) => status === 'published');
  let last: { others: Omit<Readings, 'guides'>; index: ReadingIndex } | undefined;

  /** Walkabouts and tips change without the catalogue's mark, so they are compared. */
  async function readingsWith(others: Omit<Readings, 'guides'>): Promise<ReadingIndex> {
    if (!last || !isEqual(last.others, others)) last = { others, index: createReadingIndex({ ...others, guides }) };
    const { index } = last;
    while (index.prepare()) await nextTurn();
    return index;
  }

  return { answerer, readingsWith };
});

export const answers: Feature = {
  routes: [
    route(answersApi.answer, async ({ db: { sql }, clock }, { params, query }) => {
      const { q, category, at = clock.now() } = query;
      const near = positionIn(query);
      const region = await loadRegion(sql, params.id);
      const [{ answerer, readingsWith }, walkabouts, tips] = await Promise.all([
        knowledgeOf(sql, region),
        listWalkabouts(sql, region.id),
        approvedTips(sql, region.id),
      ]);
      return answerer.answer({ q, near, at, category }, await readingsWith({ walkabouts, tips }));
    }),
  ],
};
