import { emergencyApi, mainNumberOf } from '../../../contract/emergency.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { audit } from '../audit/index.ts';
import { loadRegion, setEmergencyNumber } from '../regions/index.ts';
import { listServiceAreas, toServiceArea } from './areas.ts';

export { listServiceAreas } from './areas.ts';

export const emergency: Feature = {
  routes: [
    route(emergencyApi.areas, async ({ db }) => ({ items: await listServiceAreas(db.sql), next: null })),

    route(emergencyApi.confirm, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => {
        const { sql } = tx;
        await setEmergencyNumber(tx, params.id, mainNumberOf(body));
        const region = await loadRegion(sql, params.id);
        const row = { ...body, regionId: region.id, confirmedAt: ctx.clock.now() };
        await sql
          .insertInto('serviceAreas')
          .values(row)
          .onConflict((clash) => clash.column('regionId').doUpdateSet(row))
          .execute();
        await audit(ctx, tx, {
          actorId: user.id,
          action: 'region.numbers_confirmed',
          facts: { number: mainNumberOf(body), radiusKm: body.serviceRadiusKm },
          regionId: region.id,
        });
        return toServiceArea(region, row);
      }),
    ),
  ],
};
