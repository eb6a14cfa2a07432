import * as z from 'zod';
import type { ConversationSummary, Message } from '../../../contract/chat.ts';
import type { Page } from '../../../contract/endpoint.ts';
import type { Sql } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { type NamedConversation, selectConversations, toConversation } from './conversations.ts';

const PAGE_SIZE = 30;
const InboxKey = z.tuple([z.int32(), z.int(), z.string()]);

type Glance = Pick<ConversationSummary, 'unread' | 'lastMessage'>;
type LastMessage = Pick<Message, 'kind' | 'body' | 'senderId'>;

async function glanceAt(sql: Sql, userId: string, conversations: NamedConversation[]): Promise<Map<string, Glance>> {
  if (conversations.length === 0) return new Map();
  const rows = await sql
    .selectFrom('conversations')
    .innerJoin('messages as last', (join) =>
      join.onRef('last.conversationId', '=', 'conversations.id').onRef('last.seq', '=', 'lastSeq'),
    )
    .select(['conversations.id', 'last.kind', 'last.body', 'last.senderId'])
    .select((row) =>
      row
        .selectFrom('messages')
        .select((all) => all.fn.countAll<number>().as('count'))
        .whereRef('messages.conversationId', '=', 'conversations.id')
        .where('messages.senderId', '<>', userId)
        .where(
          'messages.seq',
          '>',
          row
            .case()
            .when('travellerId', '=', userId)
            .then(row.ref('travellerReadSeq'))
            .else(row.ref('expertReadSeq'))
            .end(),
        )
        .as('unread'),
    )
    .where(
      'conversations.id',
      'in',
      conversations.map(({ id }) => id),
    )
    .execute();
  return new Map(
    rows.map(({ id, unread, ...last }) => [id, { unread: unread ?? 0, lastMessage: last satisfies LastMessage }]),
  );
}

export async function listConversations(
  sql: Sql,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ConversationSummary>> {
  const own = selectConversations(sql)
    .select((row) => row.case().when('status', '=', 'closed').then(0).else(1).end().as('isOpen'))
    .where((row) => row.or({ travellerId: userId, expertId: userId }));
  let query = sql
    .selectFrom(own.as('own'))
    .selectAll()
    .orderBy('isOpen', 'desc')
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  const after = readCursor(cursor, InboxKey);
  if (after) query = query.where((row) => row(row.refTuple('isOpen', 'lastMessageAt', 'id'), '<', row.tuple(...after)));
  const rows = await query.execute();
  const glances = await glanceAt(sql, userId, rows);
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.isOpen, row.lastMessageAt, row.id],
    (row) => ({ ...toConversation(row), unread: 0, lastMessage: null, ...glances.get(row.id) }),
  );
}
