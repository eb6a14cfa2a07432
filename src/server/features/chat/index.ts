import { canRate, chatApi, isParticipant, typingStarted } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { notifyOfChat } from './alerts.ts';
import { settle } from './attention.ts';
import { callExpertsLater } from './call-experts.ts';
import {
  changeConversation,
  closeConversation,
  loadOwnConversation,
  lockAnsweredConversation,
  lockOwnConversation,
  toConversation,
} from './conversations.ts';
import { expireChats } from './expiry.ts';
import { handBack, returnChatsOf, watchExpert, withdrawClosedChats } from './hand-back.ts';
import { listConversations } from './inbox.ts';
import { CHAT_MEDIA, listMessages, sendMessage } from './messages.ts';
import { announceName } from './partners.ts';
import { personalData } from './personal-data.ts';
import { acceptConversation, listQueue, startConversation } from './queue.ts';
import { remindOfUnaccepted } from './unaccepted.ts';
import { alertUncoveredLater } from './uncovered.ts';
import { notifyOfUnread } from './unread.ts';
import { isInUrgentChat } from './urgent.ts';

export { assignRoadsideChat, closeRoadsideChat, lockRoadsideChat, returnRoadsideChat } from './assign.ts';
export { type Attention, attentionOfOperator, lastWroteAt, settle } from './attention.ts';
export { closeLocalChats } from './blocks-and-suspensions.ts';
export { expertsFor, keptApartFrom, listWaiting } from './call-experts.ts';
export {
  loadOwnConversation,
  lockAnsweredConversation,
  lockConversation,
  lockOwnConversation,
} from './conversations.ts';
export { findMessage } from './find-message.ts';
export { returnChatsOf } from './hand-back.ts';
export { listCards } from './messages.ts';
export { alertUncovered, isAnyoneWaiting } from './uncovered.ts';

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

    route(chatApi.handBack, (ctx, { user, params }) =>
      ctx.db.write(async (tx) => handBack(ctx, tx, await lockAnsweredConversation(tx, user, params.id))),
    ),

    route(chatApi.offerMedical, (ctx, { user, params }) =>
      ctx.db.write(async (tx) => {
        const conversation = await lockAnsweredConversation(tx, user, params.id);
        if (!conversation.isMedicalOffered)
          await notifyOfChat(ctx, tx, [conversation.travellerId], params.id, 'message');
        return changeConversation(ctx, tx, conversation, { isMedicalOffered: 1 });
      }),
    ),

    route(chatApi.close, (ctx, { user, params }) =>
      ctx.db.write(async (tx) => {
        const conversation = await lockOwnConversation(tx, user, params.id);
        const { id, status, travellerId } = conversation;
        if (status === 'active' && user.id !== travellerId) await notifyOfChat(ctx, tx, [travellerId], id, 'closed');
        return closeConversation(ctx, tx, conversation);
      }),
    ),

    route(chatApi.rate, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => {
        const conversation = await lockOwnConversation(tx, user, params.id);
        if (conversation.travellerId !== user.id) throw forbidden(msg('Only the traveller rates a chat.'));
        if (!canRate(conversation, user.id))
          throw conflict('not_closed', msg('A chat can be rated once it is closed.'));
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

    route(chatApi.settle, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => settle(ctx, tx, await lockAnsweredConversation(tx, user, params.id), body.seq)),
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

  jobs: [watchExpert, callExpertsLater, alertUncoveredLater, remindOfUnaccepted, notifyOfUnread, expireChats],

  releaseWork: returnChatsOf,

  isInEmergency: isInUrgentChat,

  async userChanged(ctx, tx, before, after) {
    if (before.displayName !== after.displayName) await announceName(ctx, tx, after.id);
    if (before.role !== after.role) await withdrawClosedChats(tx, before.id);
  },

  personalData,

  mediaReaders: {
    async [CHAT_MEDIA]({ db }, user, id) {
      const conversation = await db.sql.selectFrom('conversations').selectAll().where('id', '=', id).executeTakeFirst();
      return conversation !== undefined && isParticipant(conversation, user.id);
    },
  },
};
