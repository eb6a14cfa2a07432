import { randomUUID } from 'node:crypto';
import { answersApi } from '../../../src/contract/answers.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { privateWalksApi } from '../../../src/contract/private-walks.ts';
import { tipsApi } from '../../../src/contract/tips.ts';
import { cardOf, offerOf, offerTip } from '../../support/answers.ts';
import { putListing } from '../../support/listings.ts';
import { inPorto, SIGNED_IN, STAFF } from './cast.ts';

const twoPlaces = (world) => Promise.all([putListing(world), putListing(world, { lat: 41.15 })]);
const chatOf = async ({ owner, assigned }) => ({ expert: assigned, chat: await assigned.accept(await owner.ask()) });

export const extras = SIGNED_IN;

export const rows = [
  { endpoint: answersApi.answer, allowed: SIGNED_IN, arrange: inPorto },
  {
    endpoint: privateWalksApi.fromChat,
    refusals: { assigned: 403 },
    allowed: ['owner'],
    async arrange(cast, world) {
      const { chat } = await chatOf(cast);
      for (const place of await twoPlaces(world)) await cast.assigned.send(chat, cardOf(place));
      return { params: { id: chat.id }, body: {} };
    },
  },
  {
    endpoint: privateWalksApi.fromFavourites,
    allowed: SIGNED_IN,
    async arrange(cast, world) {
      for (const { id } of await twoPlaces(world))
        await Promise.all(SIGNED_IN.map((who) => cast[who].api(exploreApi.addFavourite, { params: { id } })));
      return { ...inPorto(), body: {} };
    },
  },
  { endpoint: tipsApi.approved, allowed: SIGNED_IN, arrange: inPorto },
  { endpoint: tipsApi.list, allowed: STAFF },
  {
    endpoint: tipsApi.offer,
    allowed: ['assigned'],
    arrange: async (cast) => ({ params: { id: randomUUID() }, body: await offerOf(await chatOf(cast)) }),
  },
  {
    endpoint: tipsApi.review,
    staffRole: 'editor',
    allowed: ['assigned', 'unassigned'],
    async arrange(_cast, world) {
      const { id } = await offerTip(await world.activeChat());
      return { params: { id }, body: { decision: 'approved' } };
    },
  },
  {
    endpoint: tipsApi.withdraw,
    // Their own words stay theirs to take back.
    allowed: ['assigned', 'formerStaff'],
    arrange: async (cast) => ({ params: { id: (await offerTip(await chatOf(cast))).id } }),
  },
];
