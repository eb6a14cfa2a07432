import { sortBy } from 'es-toolkit';
import { coarsen, type NearbyPlace, type PostContent } from '../../../contract/feed.ts';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { msg } from '../../../contract/language/words.ts';
import { invalid } from '../../../contract/problem.ts';
import { hasVisibleText } from '../../../contract/values/text.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { PostRow } from '../../db/tables/feed.ts';

const NEARBY_M = 150;
const NEARBY_LISTINGS = 6;
const DEGREE_OF_LATITUDE_M = 110_000;

export async function findNearbyListings({ db }: Context, regionId: string, at: Position): Promise<NearbyPlace[]> {
  const reach = NEARBY_M / DEGREE_OF_LATITUDE_M;
  const rows = await db.sql
    .selectFrom('listings')
    .select(['id', 'name', 'lat', 'lon'])
    .where('regionId', '=', regionId)
    .where('removedBy', 'is', null)
    .where('name', '<>', '')
    .where((row) => row.between('lat', at.lat - reach, at.lat + reach))
    .execute();
  const places = rows.map((row) => ({ businessId: row.id, name: row.name, distanceM: distanceM(at, row) }));
  const near = places.filter((place) => place.distanceM <= NEARBY_M);
  return sortBy(near, ['distanceM']).slice(0, NEARBY_LISTINGS);
}

type Place = Pick<PostRow, 'placeName' | 'lat' | 'lon' | 'businessId'>;

/** An exact position is stored for a listing alone, since any other may be where someone sleeps. */
export async function placeOf(
  sql: Sql,
  { placeName, lat, lon, businessId }: PostContent,
  regionId: string,
  before?: Place,
): Promise<Place> {
  if (!businessId) {
    const position = lat == null || lon == null ? { lat: null, lon: null } : coarsen({ lat, lon });
    return { placeName: placeName && hasVisibleText(placeName) ? placeName : null, ...position, businessId: null };
  }
  const listing = await sql
    .selectFrom('listings')
    .select(['id as businessId', 'name as placeName', 'lat', 'lon'])
    .where('id', '=', businessId)
    .$if(businessId !== before?.businessId, (query) => query.where('regionId', '=', regionId))
    .executeTakeFirst();
  if (!listing) throw invalid('businessId', msg('That listing was not found in this region. Choose the place again.'));
  return listing;
}
