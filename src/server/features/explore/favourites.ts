import { exploreApi } from '../../../contract/explore/api.ts';
import type { Sql } from '../../db/db.ts';
import type { PersonalData } from '../../feature.ts';
import { type Route, route } from '../../http/route.ts';
import { loadListing } from './listings.ts';

export function favouritesOf(sql: Sql, userId: string): Promise<{ id: string; regionId: string; name: string }[]> {
  return sql
    .selectFrom('favourites')
    .innerJoin('listings', 'listings.id', 'favourites.listingId')
    .select(['listings.id', 'listings.regionId', 'listings.name'])
    .where('userId', '=', userId)
    .orderBy('listings.id')
    .execute();
}

export const favouriteRoutes: Route[] = [
  route(exploreApi.favourites, async ({ db }, { user }) => ({
    items: (await favouritesOf(db.sql, user.id)).map(({ id }) => id),
    next: null,
  })),

  route(exploreApi.addFavourite, ({ db }, { user, params }) =>
    db.write(async ({ sql }) => {
      const listing = await loadListing(sql, params.id);
      await sql
        .insertInto('favourites')
        .values({ userId: user.id, listingId: listing.id })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }),
  ),

  route(exploreApi.removeFavourite, ({ db }, { user, params }) =>
    db.write(async ({ sql }) => {
      await sql.deleteFrom('favourites').where('userId', '=', user.id).where('listingId', '=', params.id).execute();
    }),
  ),
];

export const personalData: PersonalData = {
  export: async ({ db }, userId) => ({ favourites: await favouritesOf(db.sql, userId) }),
  async erase(_ctx, { sql }, userId) {
    await sql.deleteFrom('favourites').where('userId', '=', userId).execute();
  },
};
