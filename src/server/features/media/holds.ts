import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';

const HOLD_MS = 10 * MINUTE_MS;

/** No server removes a stored file while `work` runs. The hold lapses by itself if this process dies. */
export async function holdingFiles<Result>({ db, clock, log }: Context, work: () => Promise<Result>): Promise<Result> {
  const id = randomUUID();
  const renew = (): Promise<unknown> =>
    db.write(({ sql }) => {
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
  const timer = setInterval(() => void renew().catch((err) => log.warn({ err }, 'could not hold files')), MINUTE_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await db.write(({ sql }) => sql.deleteFrom('fileHolds').where('id', '=', id).execute());
  }
}

export async function areFilesHeld({ db, clock }: Context): Promise<boolean> {
  const live = db.sql.selectFrom('fileHolds').select('id').where('until', '>', clock.now());
  return (await live.executeTakeFirst()) !== undefined;
}
