import * as z from 'zod';
import { HOUR_MS } from '../../clock.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { clearAbandonedStages } from '../explore/index.ts';
import { removeUnusedMaps } from './store.ts';

/** What an import that was killed had written where nobody sees it. */
export const sweepKilledImports = defineJob({
  kind: 'sweep-killed-imports',
  payload: z.null(),
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await removeUnusedMaps(db, clock.now());
    await clearAbandonedStages(db, clock.now());
  },
});
