import { createHash } from 'node:crypto';
import { Problem } from '../../contract/problem.ts';
import { HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Transaction } from './db.ts';

/** A cap that survives restarts and holds across servers. */
export interface Quota {
  name: string;
  max: number;
  windowMs: number;
  /** The start of the refusal, such as "Too many wrong passwords". */
  refusal: string;
  /** In place of `too_many_requests`, for a refusal that the app must show rather than wait out. */
  code?: 'daily_limit';
}

type Allowance = Omit<Quota, 'refusal'>;

/** Hashed, since the subject may be an e-mail or network address. */
function keyOf(quota: Pick<Quota, 'name'>, subject: string): string {
  return `${quota.name}:${createHash('sha256').update(subject).digest('base64url')}`;
}

function describeWait(waitMs: number): string {
  const [size, unit] = waitMs > 2 * HOUR_MS ? [HOUR_MS, 'hour' as const] : [MINUTE_MS, 'minute' as const];
  return new Intl.RelativeTimeFormat('en').format(Math.ceil(waitMs / size), unit);
}

async function countUse(
  { sql }: Transaction,
  quota: Allowance,
  subject: string,
  now: number,
  amount = 1,
): Promise<{ used: number; resetsAt: number }> {
  const key = keyOf(quota, subject);
  await sql.deleteFrom('quotas').where('key', '=', key).where('resetsAt', '<=', now).execute();
  return sql
    .insertInto('quotas')
    .values({ key, used: amount, resetsAt: now + quota.windowMs })
    .onConflict((clash) => clash.column('key').doUpdateSet((row) => ({ used: row('quotas.used', '+', amount) })))
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

/** Counts one use, for work that is skipped rather than refused past the cap. */
export async function fitsQuota(tx: Transaction, quota: Allowance, subject: string, now: number): Promise<boolean> {
  return (await countUse(tx, quota, subject, now)).used <= quota.max;
}

export async function spendQuota(
  tx: Transaction,
  quota: Quota,
  subject: string,
  now: number,
  amount = 1,
): Promise<void> {
  const { used, resetsAt } = await countUse(tx, quota, subject, now, amount);
  if (used > quota.max) {
    throw new Problem(
      429,
      quota.code ?? 'too_many_requests',
      `${quota.refusal}. Try again ${describeWait(resetsAt - now)}.`,
    );
  }
}

export async function resetQuota({ sql }: Transaction, quota: Quota, subject: string): Promise<void> {
  await sql.deleteFrom('quotas').where('key', '=', keyOf(quota, subject)).execute();
}

/** Removes every count that is kept under the subject. */
export async function forgetQuotas({ sql }: Transaction, subject: string): Promise<void> {
  await sql
    .deleteFrom('quotas')
    .where('key', 'like', keyOf({ name: '%' }, subject))
    .execute();
}
