import { privacyApi } from '../../../contract/privacy.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { confirmIdentity } from '../account/index.ts';
import { beginDeletion, eraseAccount, scrubDatabase } from './deletion.ts';
import { exportData } from './export.ts';

export { beginDeletion };

export const privacy: Feature = {
  routes: [
    route(privacyApi.exportMe, (ctx, { user, language }) => exportData(ctx, user.id, language)),

    route(privacyApi.deleteMe, async (ctx, call) => {
      await confirmIdentity(ctx, call);
      await ctx.db.write((tx) => beginDeletion(ctx, tx, call.user.id));
    }),
  ],
  jobs: [eraseAccount, scrubDatabase],
};
