import { toTimestamp } from '../../../contract/endpoint.ts';
import type { PersonalData } from '../../feature.ts';
import { releaseEscalations } from './escalation/follow-up.ts';
import { eraseRequests } from './missed.ts';
import { releaseRequests, withdrawEndedRequests } from './release.ts';
import { changeRequest, selectRequests, toRequest } from './requests.ts';

export const personalData: PersonalData = {
  async export({ db: { sql } }, userId) {
    const requests = await selectRequests(sql).where('travellerId', '=', userId).orderBy('createdAt').execute();
    const escalations = await sql
      .selectFrom('escalations')
      .innerJoin('conversations', 'conversations.id', 'conversationId')
      .select(['conversationId', 'escalatedAt', 'phone'])
      .where('travellerId', '=', userId)
      .execute();
    return {
      assistRequests: await Promise.all(requests.map((request) => toRequest(sql, request))),
      escalations: escalations.map((row) => ({ ...row, escalatedAt: toTimestamp(row.escalatedAt) })),
    };
  },

  async erase(ctx, tx, userId) {
    const { sql } = tx;
    await releaseRequests(ctx, tx, userId);
    await withdrawEndedRequests(tx, userId);
    await releaseEscalations(ctx, tx, userId);
    const own = sql.updateTable('assistRequests').set('travellerId', userId).where('travellerId', '=', userId);
    // Its operator has to hear that there is no longer anyone to drive to.
    for (const live of await own.where('endedAt', 'is', null).returningAll().execute()) {
      await changeRequest(ctx, tx, live, { status: 'cancelled', endedAt: ctx.clock.now() });
    }
    await eraseRequests(tx, (row) => row('travellerId', '=', userId));
    const chats = sql.selectFrom('conversations').select('id').where('travellerId', '=', userId);
    await sql.deleteFrom('escalations').where('conversationId', 'in', chats).execute();
  },
};
