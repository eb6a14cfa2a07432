import { emergencyApi, mainNumberOf } from '../../../contract/emergency.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { loadRegion } from '../regions/index.ts';
import { listServiceAreas, toServiceArea } from './areas.ts';

export { listServiceAreas } from './areas.ts';

export const emergency: Feature = {
  routes: [
    route(emergencyApi.areas, async ({ db }) => ({ items: await listServiceAreas(db.sql), next: null })),

    route(emergencyApi.confirm, (ctx, { params, body }) =>
      ctx.db.write(async (tx) => {
        const { sql } = tx;
        await sql
          .updateTable('regions')
          .set('emergencyNumber', mainNumberOf(body))
          .where('id', '=', params.id)
          .execute();
        const region = await loadRegion(sql, params.id);
        const row = { ...body, regionId: region.id, confirmedAt: ctx.clock.now() };
        await sql
          .insertInto('serviceAreas')
          .values(row)
          .onConflict((clash) => clash.column('regionId').doUpdateSet(row))
          .execute();
        return toServiceArea(region, row);
      }),
    ),
  ],
};
