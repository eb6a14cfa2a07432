import { mapApi } from '../../../src/contract/map.ts';
import { seedMap } from '../../../src/server/demo/map.ts';
import { findMap } from '../../../src/server/features/map/index.ts';
import { EVERYONE } from './cast.ts';

async function withMap(_cast, { ctx }) {
  if (!(await findMap(ctx.db.sql, 'porto'))) await seedMap(ctx);
  return { params: { id: (await findMap(ctx.db.sql, 'porto')).id, z: 8, x: 121, y: 95 } };
}

export const rows = [
  { endpoint: mapApi.streetMap, allowed: EVERYONE, arrange: () => ({ params: { id: 'porto' } }) },
  { endpoint: mapApi.tiles, allowed: EVERYONE, arrange: withMap },
  { endpoint: mapApi.tile, allowed: EVERYONE, arrange: withMap },
];
