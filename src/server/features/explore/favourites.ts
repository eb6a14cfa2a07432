import { exploreApi } from '../../../contract/explore/api.ts';
import type { Context } from '../../context.ts';
import { isOvertaken } from '../../db/call-order.ts';
import type { Sql } from '../../db/db.ts';
import type { PersonalData } from '../../feature.ts';
import { type Call, type Route, route } from '../../http/route.ts';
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

function setFavourite(
  { db, clock }: Context,
  { user, params, query }: Call<(typeof exploreApi)['addFavourite' | 'removeFavourite']>,
  isFavourite: boolean,
): Promise<void> {
  const favourite = { userId: user.id, listingId: params.id };
  return db.write(async (tx) => {
    if (await isOvertaken(tx, `favourite ${user.id} ${params.id}`, query, clock.now())) return;
    if (!isFavourite)
      return void (await tx.sql
        .deleteFrom('favourites')
        .where((row) => row.and(favourite))
        .execute());
    await loadListing(tx.sql, params.id);
    await tx.sql
      .insertInto('favourites')
      .values(favourite)
      .onConflict((clash) => clash.doNothing())
      .execute();
  });
}

export const favouriteRoutes: Route[] = [
  route(exploreApi.favourites, async ({ db }, { user }) => ({
    items: (await favouritesOf(db.sql, user.id)).map(({ id }) => id),
    next: null,
  })),

  route(exploreApi.addFavourite, (ctx, call) => setFavourite(ctx, call, true)),

  route(exploreApi.removeFavourite, (ctx, call) => setFavourite(ctx, call, false)),
];

export const personalData: PersonalData = {
  export: async ({ db }, userId) => ({ favourites: await favouritesOf(db.sql, userId) }),
  async erase(_ctx, { sql }, userId) {
    await sql.deleteFrom('favourites').where('userId', '=', userId).execute();
  },
};
