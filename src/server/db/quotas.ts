import { createHash } from 'node:crypto';
import { countBy } from 'es-toolkit';
import { sql as raw } from 'kysely';
import { t, type Words } from '../../contract/language/words.ts';
import { Problem } from '../../contract/problem.ts';
import { HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Transaction } from './db.ts';

/** A cap that survives restarts and holds across servers. */
export interface Quota {
  name: string;
  max: number;
  windowMs: number;
  /** Why, in whole sentences. When to try again is added. */
  refusal: Words;
  /** In place of `too_many_requests`, for a refusal that the app must show rather than wait out. */
  code?: 'daily_limit';
}

type Allowance = Omit<Quota, 'refusal'>;

/** Hashed, since the subject may be an e-mail or network address. */
function keyOf(quota: Pick<Quota, 'name'>, subject: string): string {
  return `${quota.name}:${createHash('sha256').update(subject).digest('base64url')}`;
}

function withWait(reason: string, waitMs: number): string {
  const [hours, minutes] = [Math.ceil(waitMs / HOUR_MS), Math.ceil(waitMs / MINUTE_MS)];
  return hours > 2
    ? t('{reason} Try again in {hours, plural, one {# hour} other {# hours}}.', { reason, hours })
    : t('{reason} Try again in {minutes, plural, one {# minute} other {# minutes}}.', { reason, minutes });
}

/** One statement, however many subjects there are. One that is listed twice is counted twice. */
function countUses(
  { sql }: Transaction,
  quota: Allowance,
  subjects: string[],
  now: number,
  amount = 1,
): Promise<{ key: string; used: number; resetsAt: number }[]> {
  // Sorted, so that two transactions lock their rows in the same order.
  const counts = Object.entries(countBy(subjects.map((subject) => keyOf(quota, subject)).sort(), (key) => key));
  return sql
    .insertInto('quotas')
    .values(counts.map(([key, times]) => ({ key, used: times * amount, resetsAt: now + quota.windowMs })))
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        used: raw`excluded.used + case when quotas."resetsAt" > ${now} then quotas.used else 0 end`,
        resetsAt: raw`case when quotas."resetsAt" > ${now} then quotas."resetsAt" else excluded."resetsAt" end`,
      }),
    )
    .returning(['key', 'used', 'resetsAt'])
    .execute();
}

/** Counts one use for each subject, and returns those that are now past the cap. */
export async function findPastQuota(
  tx: Transaction,
  quota: Allowance,
  subjects: string[],
  now: number,
): Promise<string[]> {
  if (subjects.length === 0) return [];
  const past = (await countUses(tx, quota, subjects, now)).filter(({ used }) => used > quota.max);
  return subjects.filter((subject) => past.some(({ key }) => key === keyOf(quota, subject)));
}

/** Counts one use, for work that is skipped rather than refused past the cap. */
export async function fitsQuota(tx: Transaction, quota: Allowance, subject: string, now: number): Promise<boolean> {
  return (await findPastQuota(tx, quota, [subject], now)).length === 0;
}

/** Counts one use, for work that is put off past the cap. Resolves with until when, if it must wait. */
export async function takeTurn(
  tx: Transaction,
  quota: Allowance,
  subject: string,
  now: number,
): Promise<number | undefined> {
  const [count] = await countUses(tx, quota, [subject], now);
  return count && count.used > quota.max ? count.resetsAt : undefined;
}

export async function spendQuota(
  tx: Transaction,
  quota: Quota,
  subject: string,
  now: number,
  amount = 1,
): Promise<void> {
  const [count] = await countUses(tx, quota, [subject], now, amount);
  if (count && count.used > quota.max) {
    throw new Problem(429, quota.code ?? 'too_many_requests', () => withWait(quota.refusal(), count.resetsAt - now));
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

export async function sweepQuotas({ sql }: Transaction, now: number): Promise<void> {
  await sql.deleteFrom('quotas').where('resetsAt', '<=', now).execute();
}
