import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';

const HOLD_MS = 10 * MINUTE_MS;

/**
 * No server removes a stored file while `work` runs. The hold lapses by itself if this process dies. `work` also runs
 * if the database takes no writes, as on a full disk, since that is when a backup is needed most.
 */
export async function holdingFiles<Result>({ db, clock, log }: Context, work: () => Promise<Result>): Promise<Result> {
  const id = randomUUID();
  const tryTo = (change: (tx: Transaction) => Promise<unknown>): Promise<unknown> =>
    db.write(change).catch((error: unknown) => log.warn({ err: error }, 'could not record the hold on files'));
  const renew = (): Promise<unknown> =>
    tryTo(({ sql }) => {
      const until = clock.now() + HOLD_MS;
      return sql
        .insertInto('fileHolds')
        .values({ id, until })
        .onConflict((clash) => clash.column('id').doUpdateSet({ until }))
        .execute();
    });
  // Those that a process left behind when it died.
  await db.write(({ sql }) => sql.deleteFrom('fileHolds').where('until', '<=', clock.now()).execute());
  await renew();
  const timer = setInterval(renew, MINUTE_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await tryTo(({ sql }) => sql.deleteFrom('fileHolds').where('id', '=', id).execute());
  }
}

export async function areFilesHeld({ db, clock }: Context): Promise<boolean> {
  const live = db.sql.selectFrom('fileHolds').select('id').where('until', '>', clock.now());
  return (await live.executeTakeFirst()) !== undefined;
}
