import * as z from 'zod';
import { retentionCutoff } from '../../../contract/retention.ts';
import { HOUR_MS } from '../../clock.ts';
import { defineJob } from '../../jobs/jobs.ts';

/** A request is a position, a phone number and often a medical note, so all of it goes. */
export const expireRequests = defineJob({
  kind: 'expire-assist-requests',
  payload: z.null(),
  everyMs: HOUR_MS,
  async run({ db, clock, settings }) {
    const endedBy = retentionCutoff(settings.RETENTION_DAYS, clock.now());
    await db.write(({ sql }) => sql.deleteFrom('assistRequests').where('endedAt', '<=', endedBy).execute());
  },
});
