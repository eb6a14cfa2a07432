import { createHash } from 'node:crypto';
import { partition, uniq } from 'es-toolkit';
import { MAX_TRANSCRIPT_LENGTH } from '../../../contract/audio.ts';
import { listingTitle } from '../../../contract/explore/types.ts';
import type { Position } from '../../../contract/geo.ts';
import { formatList } from '../../../contract/language/formats.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { msg, type Words } from '../../../contract/language/words.ts';
import { MIN_WALK_STOPS, privateWalksApi, walkingOrder } from '../../../contract/private-walks.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import { isWithinReach } from '../../../contract/regions.ts';
import { shorten } from '../../../contract/values/text.ts';
import { MAX_DESCRIPTION_LENGTH, MAX_STOPS, MAX_TITLE_LENGTH } from '../../../contract/walkabouts/drafts.ts';
import type { Walkabout } from '../../../contract/walkabouts.ts';
import type { Context } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { inLanguage } from '../../language.ts';
import { listCards, loadOwnConversation } from '../chat/index.ts';
import { favouritesOf, findListings } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { savePrivateWalk } from '../walkabouts/index.ts';

interface WalkOrder {
  ownerId: string;
  regionId: string;
  /** The chat or region that it is made from. */
  sourceId: string;
  title: Words;
  /** A walk is its owner's own text, so it stays in the language in which they made it. */
  language: Language;
  places: { id: string; note?: string }[];
  start?: Position;
}

async function makeWalk(
  ctx: Context,
  { ownerId, regionId, sourceId, title, language, places, start }: WalkOrder,
): Promise<Walkabout> {
  const region = await loadRegion(ctx.db.sql, regionId);
  const listings = await findListings(ctx.db.sql, regionId, uniq(places.map(({ id }) => id)));
  const [reachable, tooFar] = partition(listings, (listing) => isWithinReach(region, listing));
  if (reachable.length < MIN_WALK_STOPS)
    throw conflict(
      'too_few_places',
      msg('A walk needs at least {min} places that are listed in {city}.', { min: MIN_WALK_STOPS, city: region.name }),
    );
  if (reachable.length > MAX_STOPS)
    throw conflict(
      'too_many_places',
      msg('A walk has at most {max} stops, and there are {count} places.', { max: MAX_STOPS, count: reachable.length }),
    );
  const stops = walkingOrder(reachable, start && isWithinReach(region, start) ? start : undefined).map((listing) => {
    const notes = uniq(places.flatMap(({ id, note }) => (id === listing.id && note ? note : [])));
    const note = shorten(notes.join('\n\n') || listing.description, MAX_TRANSCRIPT_LENGTH);
    return {
      ...listing,
      title: shorten(
        inLanguage(language, () => listingTitle(listing)),
        MAX_TITLE_LENGTH,
      ),
      note,
    };
  });
  const about =
    tooFar.length > 0
      ? msg('Only you can see this walk. Too far to walk to: {places}.', () => ({
          places: formatList(
            tooFar.map((listing) => listingTitle(listing)),
            'conjunction',
            'narrow',
          ),
        }))
      : msg('Only you can see this walk.');
  const description = shorten(inLanguage(language, about), MAX_DESCRIPTION_LENGTH);
  const id = `plan-${createHash('sha256').update(`${ownerId} ${sourceId}`).digest('hex').slice(0, 32)}`;
  return savePrivateWalk(ctx, {
    id,
    ownerId,
    regionId,
    title: shorten(inLanguage(language, title), MAX_TITLE_LENGTH),
    description,
    stops,
  });
}

/** What it makes are private walkabouts, which that feature exports and erases. */
export const privateWalks: Feature = {
  routes: [
    route(privateWalksApi.fromChat, async (ctx, { user, params, body, language }) => {
      const { id, regionId, travellerId, category } = await loadOwnConversation(ctx.db.sql, user, params.id);
      // Notes from a medical chat must not be copied to where they would outlive it.
      if (travellerId !== user.id || category !== 'local')
        throw forbidden(msg('A walk is made from your own local-advice chat.'));
      const places = (await listCards(ctx.db.sql, id)).flatMap(({ card, body: note, senderId }) =>
        card?.kind === 'listing' ? { id: card.id, note: senderId === user.id ? undefined : note } : [],
      );
      // It names no expert, since it outlives their account.
      return makeWalk(ctx, {
        ...body,
        ownerId: user.id,
        regionId,
        sourceId: id,
        title: msg('A walk from your chat'),
        language,
        places,
      });
    }),

    route(privateWalksApi.fromFavourites, async (ctx, { user, params: { id }, body, language }) => {
      const places = await favouritesOf(ctx.db.sql, user.id);
      return makeWalk(ctx, {
        ...body,
        ownerId: user.id,
        regionId: id,
        sourceId: id,
        title: msg('Your favourites'),
        language,
        places,
      });
    }),
  ],
};
