import { canRate, chatApi, isParticipant, typingStarted } from '../../../contract/chat.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import {
  changeConversation,
  closeConversation,
  loadOwnConversation,
  lockOwnConversation,
  toConversation,
} from './conversations.ts';
import { listConversations } from './inbox.ts';
import { CHAT_MEDIA, listMessages, sendMessage } from './messages.ts';
import { acceptConversation, listQueue, startConversation } from './queue.ts';

export const chat: Feature = {
  routes: [
    route(chatApi.start, (ctx, { user, body }) =>
      ctx.db.write((tx) => startConversation(ctx, tx, user, body.category)),
    ),

    route(chatApi.list, ({ db }, { user, query }) => listConversations(db.sql, user.id, query.cursor)),

    route(chatApi.queue, ({ db }, { user, query }) => listQueue(db.sql, user, query.cursor)),

    route(chatApi.get, async ({ db }, { user, params }) =>
      toConversation(await loadOwnConversation(db.sql, user, params.id)),
    ),

    route(chatApi.accept, (ctx, { user, params }) =>
      ctx.db.write((tx) => acceptConversation(ctx, tx, user, params.id)),
    ),

    route(chatApi.close, (ctx, { user, params }) =>
      ctx.db.write(async (tx) => closeConversation(ctx, tx, await lockOwnConversation(tx, user, params.id))),
    ),

    route(chatApi.rate, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => {
        const conversation = await lockOwnConversation(tx, user, params.id);
        if (conversation.travellerId !== user.id) throw forbidden('Only the traveller rates a chat.');
        if (!canRate(conversation, user.id)) throw conflict('not_closed', 'A chat can be rated once it is closed.');
        return changeConversation(ctx, tx, conversation, body);
      }),
    ),

    route(chatApi.markRead, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => {
        const conversation = await lockOwnConversation(tx, user, params.id);
        const mark = conversation.travellerId === user.id ? 'travellerReadSeq' : 'expertReadSeq';
        const seq = Math.max(conversation[mark], Math.min(body.seq, conversation.lastSeq));
        return changeConversation(ctx, tx, conversation, { [mark]: seq });
      }),
    ),

    route(chatApi.typing, async ({ db, realtime }, { user, params }) => {
      const { id, status, travellerId, expertId } = await loadOwnConversation(db.sql, user, params.id);
      const other = user.id === travellerId ? expertId : travellerId;
      if (status === 'active') realtime.signal([other], typingStarted, { conversationId: id });
    }),

    route(chatApi.send, (ctx, { user, params, body }) =>
      sendMessage(ctx, { ...body, id: params.messageId, conversationId: params.id, senderId: user.id }),
    ),

    route(chatApi.messages, async ({ db }, { user, params, query }) => {
      await loadOwnConversation(db.sql, user, params.id);
      return listMessages(db.sql, params.id, query.cursor ?? query.after ?? 0);
    }),
  ],

  mediaReaders: {
    async [CHAT_MEDIA]({ db }, user, id) {
      const conversation = await db.sql.selectFrom('conversations').selectAll().where('id', '=', id).executeTakeFirst();
      return conversation !== undefined && isParticipant(conversation, user.id);
    },
  },
};
