import { translationApi } from '../../../contract/translation.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { forgetChats, messageToTranslate } from './messages.ts';
import { forgetPost, postToTranslate } from './posts.ts';
import { translate } from './translate.ts';

/** A translation's row belongs to its original's, and so is deleted with it. The hooks are for originals that change. */
export const translation: Feature = {
  routes: [
    route(translationApi.ofMessage, async (ctx, { user, params, body }) =>
      translate(ctx, user, await messageToTranslate(ctx.db.sql, user, params.id, params.messageId), body.language),
    ),

    route(translationApi.ofPost, async (ctx, { user, params, body }) =>
      translate(ctx, user, await postToTranslate(ctx.db.sql, user, params.id), body.language),
    ),
  ],

  messagesRemoved: forgetChats,

  postTextChanged: forgetPost,
};
