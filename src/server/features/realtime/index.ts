import { msg } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { realtimeApi } from '../../../contract/realtime.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';

export const realtime: Feature = {
  routes: [
    route(realtimeApi.token, async (ctx, { user }) => {
      if (ctx.realtime.kind !== 'hosted')
        throw new Problem(404, 'no_provider', msg('This service uses its own WebSocket.'));
      return { token: await ctx.realtime.issueToken(user.id) };
    }),
  ],

  personalData: {
    export: async () => ({}),
    async erase(ctx, tx, userId) {
      if (ctx.realtime.kind === 'hosted') await ctx.realtime.forget(tx, userId);
    },
  },
};
