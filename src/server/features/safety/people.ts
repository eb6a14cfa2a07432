import * as z from 'zod';
import type { Page } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { invalid } from '../../../contract/problem.ts';
import { dutyChanged } from '../../../contract/staffing.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { addBlock, loadUser, removeBlock } from '../account/index.ts';
import { closeLocalChats } from '../chat/index.ts';

const PAGE_SIZE = 100;

type Person = Pick<UserRow, 'id' | 'displayName'> & { reason: string };

export async function block(ctx: Context, tx: Transaction, userId: string, blockedId: string): Promise<void> {
  if (userId === blockedId) throw invalid('id', msg('You cannot block yourself.'));
  await loadUser(tx.sql, blockedId);
  await addBlock(tx, userId, blockedId);
  await closeLocalChats(ctx, tx, userId, blockedId);
  await ctx.realtime.publish(tx, [userId, blockedId], dutyChanged, null);
}

export async function unblock(ctx: Context, tx: Transaction, userId: string, blockedId: string): Promise<void> {
  if (await removeBlock(tx, userId, blockedId)) await ctx.realtime.publish(tx, [userId, blockedId], dutyChanged, null);
}

export async function listPeople(
  sql: Sql,
  who: { blockedBy: string } | { suspendedIn: string[] },
  cursor: string | undefined,
): Promise<Page<Person>> {
  const rows = await sql
    .selectFrom('users')
    .select(['id', 'displayName', 'suspensionReason'])
    .where((row) =>
      'blockedBy' in who
        ? row('id', 'in', sql.selectFrom('blocks').select('blockedId').where('userId', '=', who.blockedBy))
        : row('suspendedIn', 'in', who.suspendedIn),
    )
    .where('id', '>', readCursor(cursor, z.string()) ?? '')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => row.id,
    (row) => ({ ...row, reason: row.suspensionReason ?? '' }),
  );
}
