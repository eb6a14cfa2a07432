import { mapApi, tileName } from '../../../contract/map.ts';
import type { Sql } from '../../db/db.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';
import { loadRegion } from '../regions/index.ts';
import { finishImport } from './import-job.ts';
import { importRoutes } from './import-routes.ts';
import { findMap, listTiles, readFile, readUnpacked } from './store.ts';
import { sweepKilledImports } from './sweep.ts';

export { type Imported, type ImportOptions, importOsm, type OsmSource } from './import.ts';
export { locateOsm } from './locate.ts';
export { installOutline } from './outline.ts';
export { findMap } from './store.ts';
export { walkThrough } from './walking.ts';

async function checkPublished(sql: Sql, id: string): Promise<void> {
  const map = await sql.selectFrom('maps').select('regionId').where('id', '=', id).executeTakeFirst();
  if (!map?.regionId) throw notFound('map');
}

export const map: Feature = {
  routes: [
    route(mapApi.streetMap, async ({ db }, { params }) => {
      const region = await loadRegion(db.sql, params.id);
      return { map: (await findMap(db.sql, region.id)) ?? null };
    }),

    route(mapApi.tiles, async ({ db }, { params }) => {
      const items = await listTiles(db.sql, params.id);
      await checkPublished(db.sql, params.id);
      return { items, next: null };
    }),

    route(mapApi.tile, async ({ db }, { params, headers }) => {
      const takesGzip = headers['accept-encoding']?.includes('gzip');
      const content = await (takesGzip ? readFile : readUnpacked)(db.sql, params.id, tileName(params));
      // Checked last, so that a tile of a map being removed is never cached as empty.
      await checkPublished(db.sql, params.id);
      return {
        headers: {
          'content-type': 'application/vnd.mapbox-vector-tile',
          'cache-control': 'public, max-age=31536000, immutable',
          vary: 'accept-encoding, origin',
          ...(content && takesGzip && { 'content-encoding': 'gzip' }),
        },
        content: content ?? '',
      };
    }),

    ...importRoutes,
  ],
  jobs: [finishImport, sweepKilledImports],
};
