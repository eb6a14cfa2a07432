import type { Expression, ExpressionBuilder } from 'kysely';
import * as z from 'zod';
import { CHAT_LIST_PAGE_SIZE, type ConversationSummary } from '../../../contract/chat.ts';
import type { Page } from '../../../contract/endpoint.ts';
import type { Sql } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { prepare } from '../../db/prepared.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import type { Tables } from '../../db/tables.ts';
import { selectConversations, toConversation } from './conversations.ts';

const InboxKey = z.tuple([z.int32(), z.int(), z.string()]);
const AHEAD_OF_ALL: z.infer<typeof InboxKey> = [2, 0, ''];

type Paged = { userId: string; isOpen: number; lastMessageAt: number; id: string };

function countUnread(
  row: ExpressionBuilder<Tables & { page: ConversationRow }, 'page'>,
  userId: string,
): Expression<number> {
  const readSeq = row
    .case()
    .when('page.travellerId', '=', userId)
    .then(row.ref('page.travellerReadSeq'))
    .else(row.ref('page.expertReadSeq'))
    .end();
  return row
    .selectFrom('messages')
    .select((all) => all.fn.countAll<number>().as('count'))
    .whereRef('messages.conversationId', '=', 'page.id')
    .where('messages.senderId', '<>', userId)
    .where('messages.seq', '>', readSeq)
    .$asScalar();
}

/** The app asks for this after every message, on both sides. */
const readPage = prepare((sql, { userId, isOpen, lastMessageAt, id }: Paged) => {
  const own = selectConversations(sql)
    .select((row) => row.case().when('status', '=', 'closed').then(0).else(1).end().as('isOpen'))
    .where((row) => row.or({ travellerId: userId, expertId: userId }));
  const page = sql
    .selectFrom(own.as('own'))
    .selectAll()
    .where((row) => row(row.refTuple('isOpen', 'lastMessageAt', 'id'), '<', row.tuple(isOpen, lastMessageAt, id)))
    .orderBy('isOpen', 'desc')
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit((row) => row.lit(CHAT_LIST_PAGE_SIZE + 1));
  return sql
    .selectFrom(page.as('page'))
    .leftJoin('messages as last', (join) =>
      join.onRef('last.conversationId', '=', 'page.id').onRef('last.seq', '=', 'page.lastSeq'),
    )
    .selectAll('page')
    .select((row) => [
      'last.id as lastId',
      'last.kind',
      'last.body',
      'last.phrasing',
      'last.senderId',
      row.parens(countUnread(row, userId)).as('unread'),
    ])
    .orderBy('page.isOpen', 'desc')
    .orderBy('page.lastMessageAt', 'desc')
    .orderBy('page.id', 'desc');
});

export async function listConversations(
  sql: Sql,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ConversationSummary>> {
  const [isOpen, lastMessageAt, id] = readCursor(cursor, InboxKey) ?? AHEAD_OF_ALL;
  return toPage(
    await readPage(sql, { userId, isOpen, lastMessageAt, id }),
    CHAT_LIST_PAGE_SIZE,
    (row) => [row.isOpen, row.lastMessageAt, row.id],
    (row) => {
      const { unread, lastId, kind, body, phrasing, senderId } = row;
      const lastMessage =
        kind === null || body === null || senderId === null
          ? null
          : { id: lastId ?? undefined, kind, body, senderId, ...(phrasing && { phrasing: JSON.parse(phrasing) }) };
      return Object.assign(toConversation(row), { unread, lastMessage });
    },
  );
}
