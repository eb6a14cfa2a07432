import { walkaboutsApi } from '../../../contract/walkabouts.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { loadRegion } from '../regions/index.ts';

export const walkabouts: Feature = {
  routes: [
    route(walkaboutsApi.list, async ({ db }, { params }) => {
      const region = await loadRegion(db.sql, params.id);
      const rows = await db.sql
        .selectFrom('walkabouts')
        .select('summary')
        .where('regionId', '=', region.id)
        .where('ownerId', 'is', null)
        .orderBy('createdAt')
        .execute();
      return { items: rows.flatMap(({ summary }) => (summary ? [JSON.parse(summary)] : [])), next: null };
    }),
  ],
};
