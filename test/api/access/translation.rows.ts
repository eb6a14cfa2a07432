import { spokenLanguagesApi } from '../../../src/contract/spoken-languages.ts';
import { translationApi } from '../../../src/contract/translation.ts';
import { moderatePost } from '../../../src/server/features/feed/index.ts';
import { post } from '../../support/posts.ts';
import { SIGNED_IN, STAFF } from './cast.ts';

const body = { language: 'ja' };

export const rows = [
  {
    endpoint: translationApi.ofMessage,
    allowed: ['owner', 'assigned'],
    async arrange({ owner, assigned }) {
      const chat = await assigned.accept(await owner.ask());
      return { params: { id: chat.id, messageId: (await owner.send(chat, 'Hello')).id }, body };
    },
  },
  {
    endpoint: translationApi.ofPost,
    allowed: SIGNED_IN,
    arrange: async ({ owner }) => ({ params: await post(owner), body }),
  },
  {
    endpoint: translationApi.ofPost,
    allowed: ['owner'],
    async arrange({ owner }, { ctx }) {
      const params = await post(owner);
      await ctx.db.write((tx) => moderatePost(tx, params.id, { hidden: 1 }));
      return { params, body };
    },
  },
  { endpoint: spokenLanguagesApi.get, allowed: [...STAFF, 'otherRole'] },
  {
    endpoint: spokenLanguagesApi.set,
    allowed: [...STAFF, 'otherRole'],
    arrange: () => ({ body: { languages: ['ko'] } }),
  },
];
