import { setImmediate as nextTurn } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import type { Answerer } from '../../../contract/answers/answerer.ts';
import type { ReadingIndex } from '../../../contract/answers/readings.ts';
import { answersApi } from '../../../contract/answers.ts';
import { guideIn } from '../../../contract/explore/guide-languages.ts';
import { walkIn } from '../../../contract/walkabouts/languages.ts';
import type { Sql } from '../../db/db.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { inLanguage } from '../../language.ts';
import { keptCurrent, listGuides, positionIn, readingHoursInSteps } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { approvedTips } from '../tips/index.ts';
import { listWalkabouts } from '../walkabouts/index.ts';

const answererOf = keptCurrent(async (region, listings) => {
  const { createAnswerer } = await import('../../../contract/answers/answerer.ts');
  return createAnswerer(region, listings);
});

const lastReadings = new WeakMap<Answerer, { source: unknown; index: ReadingIndex }>();

/** Walkabouts and tips change without the catalogue's mark, so they are compared. */
async function readingsOf(sql: Sql, regionId: string, answerer: Answerer, mark: string): Promise<ReadingIndex> {
  const [walkabouts, tips] = await Promise.all([listWalkabouts(sql, regionId), approvedTips(sql, regionId)]);
  const source = { mark, walkabouts, tips };
  const last = lastReadings.get(answerer);
  if (last && isEqual(last.source, source)) return last.index;
  const { createReadingIndex } = await import('../../../contract/answers/readings.ts');
  const guides = (await listGuides(sql, regionId)).filter(({ status }) => status === 'published');
  const index = createReadingIndex({
    tips,
    // Questions are in English.
    walkabouts: walkabouts.map((walk) => walkIn(walk, 'en')),
    guides: guides.map((guide) => guideIn(guide, 'en')),
  });
  while (index.prepare()) await nextTurn();
  lastReadings.set(answerer, { source, index });
  return index;
}

export const answers: Feature = {
  routes: [
    route(answersApi.answer, async ({ db: { sql }, clock }, { params, query, language }) => {
      const { q, category, at = clock.now() } = query;
      const near = positionIn(query);
      const region = await loadRegion(sql, params.id);
      const { index: answerer, mark } = await answererOf(sql, region);
      const readings = await readingsOf(sql, region.id, answerer, mark);
      return readingHoursInSteps(() =>
        inLanguage(language, () => answerer.answer({ q, near, at, category }, readings)),
      );
    }),
  ],
};
