import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { UNREAD_LIMIT_MS } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { changeUser, lockUser } from '../account/index.ts';
import { lastWroteAt, returnChatsOf } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { announceDuty } from './announce.ts';

export async function shiftEndOf(sql: Sql, userId: string): Promise<number | undefined> {
  const shift = await sql
    .selectFrom('shifts')
    .select('endsAt')
    .where((row) => row.and({ userId, isOpen: 1 }))
    .executeTakeFirst();
  return shift?.endsAt;
}

async function setShiftEnd(ctx: Context, tx: Transaction, userId: string, endsAt: number): Promise<void> {
  await tx.sql
    .updateTable('shifts')
    .set({ endsAt })
    .where((row) => row.and({ userId, isOpen: 1 }))
    .execute();
  await ctx.jobs.add(tx, lapseShift, userId, { runAt: endsAt, key: userId });
}

export async function beginShift(ctx: Context, tx: Transaction, user: UserRow): Promise<void> {
  const { id: userId, role, dutyRegionId: regionId } = user;
  const startedAt = ctx.clock.now();
  const endsAt = startedAt + ctx.settings.SHIFT_HOURS * HOUR_MS;
  await tx.sql
    .insertInto('shifts')
    .values({ id: randomUUID(), userId, role, regionId, startedAt, endsAt, isOpen: 1 })
    .execute();
  await ctx.jobs.add(tx, lapseShift, userId, { runAt: endsAt, key: userId });
  await announceDuty(ctx, tx, userId, user);
}

export async function endShift(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  const planned = await shiftEndOf(tx.sql, userId);
  if (planned === undefined) return;
  const shift = await tx.sql
    .updateTable('shifts')
    // A server that was down at the end of a shift closes it late.
    .set({ endsAt: Math.min(ctx.clock.now(), planned), isOpen: 0 })
    .where((row) => row.and({ userId, isOpen: 1 }))
    .returning(['role', 'regionId as dutyRegionId'])
    .executeTakeFirstOrThrow();
  await returnChatsOf(ctx, tx, userId, { keepsRequests: true });
  await announceDuty(ctx, tx, userId, shift);
}

export async function renewShift(ctx: Context, tx: Transaction, userId: string): Promise<number> {
  await changeUser(ctx, tx, userId, { available: true });
  const endsAt = ctx.clock.now() + ctx.settings.SHIFT_HOURS * HOUR_MS;
  await setShiftEnd(ctx, tx, userId, endsAt);
  return endsAt;
}

export const lapseShift = defineJob({
  kind: 'lapse-shift',
  payload: z.string(),
  run: (ctx, userId): Promise<void> =>
    ctx.db.write(async (tx) => {
      if ((await shiftEndOf(tx.sql, userId)) === undefined) return;
      await lockUser(tx, userId);
      const planned = await shiftEndOf(tx.sql, userId);
      if (planned === undefined) return;
      // Nobody is cut off in the middle of a conversation.
      const endsAt = Math.max(planned, (await lastWroteAt(tx.sql, userId)) + UNREAD_LIMIT_MS);
      if (endsAt > ctx.clock.now()) return setShiftEnd(ctx, tx, userId, endsAt);
      await changeUser(ctx, tx, userId, { available: false });
      const body = msg('Switch on “Available” to start another. [a shift]');
      await notify(ctx, tx, [userId], { title: msg('Your shift has ended'), body, path: '/staff' });
    }),
});
