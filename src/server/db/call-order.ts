import { createHash } from 'node:crypto';
import type { CallOrder } from '../../contract/endpoint.ts';
import { HOUR_MS } from '../clock.ts';
import type { Transaction } from './db.ts';

/** Longer than a network or a proxy holds a request. */
const REMEMBERED_MS = HOUR_MS;

/** Whether the sender has made a later call about the same subject, which must stand. If not, this one is noted. */
export async function isOvertaken(
  { sql }: Transaction,
  subject: string,
  { sender, seq }: CallOrder,
  now: number,
): Promise<boolean> {
  if (sender === undefined || seq === undefined) return false;
  // The sender's name is stored nowhere, so the row cannot be traced to an account.
  const key = createHash('sha256').update(`${sender} ${subject}`).digest('base64url');
  const latest = { seq, expiresAt: now + REMEMBERED_MS };
  const noted = await sql
    .insertInto('latestCalls')
    .values({ key, ...latest })
    .onConflict((clash) => clash.column('key').doUpdateSet(latest).where('latestCalls.seq', '<=', seq))
    .returning('key')
    .executeTakeFirst();
  return !noted;
}

export async function sweepLatestCalls({ sql }: Transaction, now: number): Promise<void> {
  await sql.deleteFrom('latestCalls').where('expiresAt', '<=', now).execute();
}
