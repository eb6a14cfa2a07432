import { regionsApi } from '../../../contract/regions.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { listRegions } from './regions.ts';

export {
  addRegion,
  listRegions,
  loadRegion,
  lockRegion,
  planRegion,
  regionAddedAt,
  setEmergencyNumber,
} from './regions.ts';

export const regions: Feature = {
  routes: [
    route(regionsApi.list, async ({ db }) => ({ items: await listRegions(db.sql), next: null })),

    route(regionsApi.searchCities, async ({ geocoder }, { query }) => ({
      items: await geocoder.searchCities(query.q),
      next: null,
      attribution: geocoder.attribution,
    })),

    route(regionsApi.cityAt, async ({ geocoder }, { query }) => {
      const city = await geocoder.cityAt(query);
      return { items: city ? [city] : [], next: null, attribution: geocoder.attribution };
    }),
  ],
};
