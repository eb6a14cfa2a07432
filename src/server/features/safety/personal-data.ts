import { toTimestamp } from '../../../contract/endpoint.ts';
import type { PersonalData } from '../../feature.ts';

export const personalData: PersonalData = {
  async export({ db: { sql } }, userId) {
    const [ofPosts, ofUsers] = await Promise.all([
      sql
        .selectFrom('reports')
        .select(['postId', 'reason', 'status', 'createdAt'])
        .where('reporterId', '=', userId)
        .execute(),
      sql
        .selectFrom('userReports')
        .select(['userId', 'about', 'reason', 'createdAt'])
        .where('reporterId', '=', userId)
        .execute(),
    ]);
    const reports = [...ofPosts, ...ofUsers].map((report) => ({ ...report, createdAt: toTimestamp(report.createdAt) }));
    return { reports };
  },
  async erase(_ctx, { sql }, userId) {
    // The report still counts, so that a hidden post stays in the editors' queue.
    await sql.updateTable('reports').set({ reporterId: null, reason: '' }).where('reporterId', '=', userId).execute();
    await sql
      .deleteFrom('userReports')
      .where((row) => row.or({ userId, reporterId: userId }))
      .execute();
  },
};
