import * as z from 'zod';
import { DELETED_USER } from '../../../contract/account.ts';
import type { AuditEntry } from '../../../contract/admin.ts';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import type { Language } from '../../../contract/language/languages.ts';
import type { Sql } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { summaryOf } from '../audit/index.ts';

const PAGE_SIZE = 50;
const AuditKey = z.tuple([z.int(), z.string()]);

function nameOf(id: string | null, name: string | null): string | null {
  return id && (name ?? DELETED_USER.displayName);
}

export async function listAuditLog(
  sql: Sql,
  cursor: string | undefined,
  language: Language,
): Promise<Page<AuditEntry>> {
  let query = sql
    .selectFrom('auditLog')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('users as subject', 'subject.id', 'userId')
    .selectAll('auditLog')
    .select(['actor.displayName as actorName', 'subject.displayName as userName'])
    .orderBy('at', 'desc')
    .orderBy('auditLog.id', 'desc')
    .limit(PAGE_SIZE + 1);
  const after = readCursor(cursor, AuditKey);
  if (after) query = query.where((row) => row(row.refTuple('at', 'auditLog.id'), '<', row.tuple(...after)));
  return toPage(
    await query.execute(),
    PAGE_SIZE,
    (row) => [row.at, row.id],
    (row) => ({
      ...row,
      summary: summaryOf(row, language),
      at: toTimestamp(row.at),
      actorName: nameOf(row.actorId, row.actorName),
      userName: nameOf(row.userId, row.userName),
    }),
  );
}
