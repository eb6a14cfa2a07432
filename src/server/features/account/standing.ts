import { type Expression, expressionBuilder } from 'kysely';
import { SUSPENSION_NOTE } from '../../../contract/account.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { Tables } from '../../db/tables.ts';

// Blocks and suspensions reach the feed and local advice. Medical, roadside and emergency help never ask.

export type Suspension = Pick<UserRow, 'suspendedIn' | 'suspensionReason'>;

export function writeSuspension(
  { sql }: Transaction,
  userId: string,
  { suspendedIn, suspensionReason }: Suspension,
): Promise<UserRow> {
  return sql
    .updateTable('users')
    .set({ suspendedIn, suspensionReason })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function refuseSuspended(user: Pick<UserRow, 'suspendedIn'>): void {
  if (user.suspendedIn !== null) throw new Problem(403, 'suspended', SUSPENSION_NOTE);
}

/** A subquery for those whom the user has blocked, and those who have blocked the user. */
export function blockedWith(userId: string): Expression<string> {
  const blocks = expressionBuilder<Tables>().selectFrom('blocks');
  return blocks
    .select('blockedId as id')
    .where('userId', '=', userId)
    .unionAll(blocks.select('userId as id').where('blockedId', '=', userId))
    .$asScalar();
}

export async function addBlock({ sql }: Transaction, userId: string, blockedId: string): Promise<void> {
  await sql
    .insertInto('blocks')
    .values({ userId, blockedId })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** False if there was none. */
export async function removeBlock({ sql }: Transaction, userId: string, blockedId: string): Promise<boolean> {
  const { numDeletedRows } = await sql
    .deleteFrom('blocks')
    .where((row) => row.and({ userId, blockedId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
