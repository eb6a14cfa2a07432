import * as z from 'zod';
import { DELETED_USER } from '../../../contract/account.ts';
import { SECOND_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { forgetQuotas } from '../../db/quotas.ts';
import { cancelJobs } from '../../jobs/cancel.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { changeUser, lockForGood, removeUser } from '../account/index.ts';
import { disownUploads } from '../media/index.ts';

/** Long enough for the erasing job's own row, which names the user, to have gone. */
const SCRUB_AFTER_MS = 5 * SECOND_MS;

export const scrubDatabase = defineJob({ kind: 'scrub-database', payload: z.null(), run: ({ db }) => db.scrub() });

/** In the order of `all.ts`, where a feature that finds its rows through conversations comes ahead of chat. */
async function eraseEverywhere(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  for (const feature of ctx.features) await feature.personalData?.erase(ctx, tx, userId);
}

export const eraseAccount = defineJob({
  kind: 'erase-account',
  payload: z.object({ userId: z.string() }),
  async run(ctx, { userId }) {
    for (const feature of ctx.features) await feature.personalData?.eraseBulk?.(ctx, userId);
    // First, so that an identity service that is down holds nothing else up.
    await ctx.db.write((tx) => eraseEverywhere(ctx, tx, userId));
    await ctx.identity.remove(userId);
    await ctx.db.write(async (tx) => {
      // Again, for what a request that was already under way has written since.
      await eraseEverywhere(ctx, tx, userId);
      await disownUploads(tx, userId);
      await removeUser(tx, userId);
      await ctx.jobs.add(tx, scrubDatabase, null, { runAt: ctx.clock.now() + SCRUB_AFTER_MS });
    });
  },
});

/** Locks the account for good and takes its name off. The job is saved with that, so a crash only delays it. */
export async function beginDeletion(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  await ctx.realtime.disconnect(tx, userId);
  // Losing the role ends a shift and returns the work in hand to its queue.
  const nobody = { displayName: DELETED_USER.displayName, role: 'traveller', admin: false, available: false } as const;
  const user = await changeUser(ctx, tx, userId, nobody);
  for (const feature of ctx.features) await feature.userLeaving?.(ctx, tx, user);
  await lockForGood(tx, userId);
  await forgetQuotas(tx, user.email);
  // Timers that are keyed by the user, such as the end of a shift.
  await cancelJobs(tx, userId);
  await ctx.jobs.add(tx, eraseAccount, { userId });
}
