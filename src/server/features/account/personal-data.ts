import { forgetQuotas } from '../../db/quotas.ts';
import type { PersonalData } from '../../feature.ts';
import { listKnownDevices } from './known-devices.ts';
import { loadUser, toUser } from './users.ts';

export const personalData: PersonalData = {
  export: async ({ db }, userId) => ({
    account: toUser(await loadUser(db.sql, userId)),
    knownDevices: await listKnownDevices(db.sql, userId),
    blocks: await db.sql.selectFrom('blocks').select('blockedId').where('userId', '=', userId).execute(),
  }),
  // The row itself goes last of all, since the other features' rows refer to it.
  async erase(_ctx, tx, userId) {
    await forgetQuotas(tx, userId);
    await tx.sql
      .deleteFrom('blocks')
      .where((row) => row.or({ userId, blockedId: userId }))
      .execute();
  },
};
