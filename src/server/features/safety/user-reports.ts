import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { DELETED_USER } from '../../../contract/account.ts';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, invalid } from '../../../contract/problem.ts';
import { isQuotedInReports, QUOTED_MESSAGES, type UserReport } from '../../../contract/safety.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { notFound } from '../../not-found.ts';
import { loadUser } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { loadOwnConversation } from '../chat/index.ts';
import { announceReports } from '../feed/index.ts';
import { alertModerators, type Moderator } from './moderator.ts';
import { REPORTS } from './post-reports.ts';

const PAGE_SIZE = 20;
const QueueKey = z.tuple([z.int(), z.string()]);

type NewReport = Pick<UserReport, 'userId' | 'about' | 'reason' | 'quotes'> & { regionId: string | null };

/** A second report of the same kind replaces the first. */
export async function reportUser(ctx: Context, tx: Transaction, reporter: UserRow, report: NewReport): Promise<void> {
  const { userId, regionId, about, reason } = report;
  if (userId === reporter.id) throw invalid('id', msg('You cannot report yourself.'));
  if (!regionId) throw conflict('no_region', msg('Choose a region first.'));
  await loadUser(tx.sql, userId);
  const createdAt = ctx.clock.now();
  await spendQuota(tx, REPORTS, reporter.id, createdAt);
  const latest = { reason, quotes: JSON.stringify(report.quotes), createdAt };
  await tx.sql
    .insertInto('userReports')
    .values({ id: randomUUID(), userId, reporterId: reporter.id, regionId, about, ...latest })
    .onConflict((clash) => clash.columns(['userId', 'reporterId', 'regionId', 'about']).doUpdateSet(latest))
    .execute();
  await announceReports(ctx, tx, regionId);
  await alertModerators(
    ctx,
    tx,
    regionId,
    about === 'chat' ? msg('Someone has reported a chat.') : msg('Someone has reported a user.'),
  );
}

export async function reportChat(
  ctx: Context,
  tx: Transaction,
  reporter: UserRow,
  id: string,
  reason: string,
): Promise<void> {
  const { travellerId, expertId, category, regionId } = await loadOwnConversation(tx.sql, reporter, id);
  const userId = reporter.id === travellerId ? expertId : travellerId;
  if (!userId || userId === DELETED_USER.id) throw conflict('nobody_there', msg('Nobody else is in this chat.'));
  const latest = tx.sql
    .selectFrom('messages')
    .select('body')
    .where((row) => row.and({ conversationId: id, senderId: userId }))
    .where('kind', 'in', ['text', 'card'])
    .where('body', '<>', '')
    .orderBy('seq', 'desc')
    .limit(QUOTED_MESSAGES);
  const quotes = isQuotedInReports(category) ? (await latest.execute()).map(({ body }) => body).reverse() : [];
  await reportUser(ctx, tx, reporter, { userId, regionId, about: 'chat', reason, quotes });
}

export async function listUserReports(sql: Sql, moderator: Moderator, cursor?: string): Promise<Page<UserReport>> {
  let query = sql
    .selectFrom('userReports as report')
    .innerJoin('users', 'users.id', 'report.userId')
    .selectAll('report')
    .select(['users.displayName as userName', 'users.suspendedIn'])
    .where('report.regionId', 'in', moderator.regionIds)
    .orderBy('report.createdAt')
    .orderBy('report.id')
    .limit(PAGE_SIZE + 1);
  const after = readCursor(cursor, QueueKey);
  if (after) query = query.where((row) => row(row.refTuple('report.createdAt', 'report.id'), '>', row.tuple(...after)));
  return toPage(
    await query.execute(),
    PAGE_SIZE,
    (row) => [row.createdAt, row.id],
    (row) => ({
      ...row,
      userSuspended: row.suspendedIn !== null,
      quotes: JSON.parse(row.quotes),
      createdAt: toTimestamp(row.createdAt),
    }),
  );
}

export async function dismissUserReport(
  ctx: Context,
  tx: Transaction,
  moderator: Moderator,
  id: string,
): Promise<void> {
  const report = await tx.sql
    .deleteFrom('userReports')
    .where('id', '=', id)
    .where('regionId', 'in', moderator.regionIds)
    .returning(['userId', 'regionId'])
    .executeTakeFirst();
  if (!report) throw notFound('report');
  await announceReports(ctx, tx, report.regionId);
  await audit(ctx, tx, {
    actorId: moderator.id,
    action: 'report.closed',
    ...report,
  });
}
