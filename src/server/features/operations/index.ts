import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import { msg } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { systemApi } from '../../../contract/system.ts';
import { HOUR_MS } from '../../clock.ts';
import { sweepLatestCalls } from '../../db/call-order.ts';
import { sweepQuotas } from '../../db/quotas.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { countOverdue } from '../../jobs/overdue.ts';
import { sweepSessions } from '../../ports/identity/sessions.ts';
import { isDatabaseUp, measures } from './measures.ts';

const sweepLapsed = defineJob({
  kind: 'sweep-lapsed',
  payload: z.null(),
  everyMs: HOUR_MS,
  run: ({ db, clock }) =>
    db.write(async (tx) => {
      for (const sweep of [sweepSessions, sweepQuotas, sweepLatestCalls]) await sweep(tx, clock.now());
    }),
});

export const operations: Feature = {
  routes: [
    // The media store is left out: when it is away, chat and emergencies must still be served.
    route(systemApi.ready, async (ctx, { query }) => {
      if (!(await isDatabaseUp(ctx))) throw new Problem(503, 'not_ready', msg('The database does not answer.'));
      const overdue = (await countOverdue(ctx)).filter(({ priority }) => priority !== 'routine');
      if (overdue.length === 0) return { status: 'ready' as const };
      // All servers share the jobs, so a plain 503 would make a load balancer drop every one of them at once.
      if (query.strict) throw new Problem(503, 'jobs_overdue', msg('Urgent notifications or timers are overdue.'));
      return { status: 'degraded' as const, overdueUrgentJobs: sumBy(overdue, ({ count }) => count) };
    }),
  ],
  jobs: [sweepLapsed],
  measures,
};
