import type { Transaction } from '../db/db.ts';

/** Removes the waiting job of every kind that has this key. */
export async function cancelJobs({ sql }: Transaction, key: string): Promise<void> {
  await sql
    .deleteFrom('jobs')
    .where((row) => row('id', '=', row('kind', '||', `:${key}`)))
    .execute();
}
