import { feedApi } from '../../../src/contract/feed.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { PASSWORD } from '../../support/people.ts';
import { post, report } from '../../support/posts.ts';
import { PORTO } from '../../support/world.ts';
import { EVERYONE, forbiddenTo, SIGNED_IN, STAFF } from './cast.ts';

const OTHERS = SIGNED_IN.filter((name) => name !== 'owner');
const LOCAL_EDITORS = { staffRole: 'editor', allowed: ['assigned', 'unassigned'] };
const ANY_EDITOR = { staffRole: 'editor', allowed: [...STAFF, 'admin'] };
const body = { reason: 'Spam', text: 'Changed', decision: 'removed' };

const ownPost = async ({ owner }) => ({ params: await post(owner), body });
const someone = async (_cast, world) => ({ params: { id: (await world.person()).id }, body });

async function reportedOwner({ owner, stranger }) {
  const input = { params: { id: owner.id }, body };
  await stranger.api(safetyApi.reportUser, input);
  return input;
}

export const extras = ['stranger'];

export const rows = [
  { endpoint: feedApi.list, allowed: SIGNED_IN, arrange: () => ({ params: { id: 'porto' } }) },
  { endpoint: feedApi.own, allowed: SIGNED_IN },
  { endpoint: feedApi.lookUp, allowed: SIGNED_IN, arrange: () => ({ body: { ids: ['any'] } }) },
  { endpoint: feedApi.get, allowed: SIGNED_IN, arrange: ownPost },
  { endpoint: feedApi.save, allowed: ['owner'], refusals: forbiddenTo(OTHERS), arrange: ownPost },
  { endpoint: feedApi.remove, allowed: ['owner'], refusals: forbiddenTo(OTHERS), arrange: ownPost },
  { endpoint: feedApi.smile, allowed: OTHERS, refusals: { owner: 403 }, arrange: ownPost },
  { endpoint: feedApi.unsmile, allowed: SIGNED_IN, arrange: ownPost },
  { endpoint: feedApi.nearbyListings, allowed: SIGNED_IN, arrange: () => ({ params: { id: 'porto' }, query: PORTO }) },
  { endpoint: feedApi.placeName, allowed: SIGNED_IN, arrange: () => ({ query: PORTO }) },
  { endpoint: feedApi.publicPage, allowed: EVERYONE, arrange: ownPost },

  { endpoint: safetyApi.reportPost, allowed: OTHERS, refusals: { owner: 403 }, arrange: ownPost },
  { endpoint: safetyApi.reportedPosts, ...ANY_EDITOR },
  {
    endpoint: safetyApi.review,
    ...LOCAL_EDITORS,
    async arrange(cast) {
      const input = await ownPost(cast);
      await report(cast.stranger, input.params);
      return input;
    },
  },
  { endpoint: safetyApi.reportUser, allowed: SIGNED_IN, arrange: someone },
  {
    endpoint: safetyApi.reportChat,
    allowed: ['owner', 'assigned'],
    arrange: async ({ owner, assigned }) => ({ params: await assigned.accept(await owner.ask()), body }),
  },
  { endpoint: safetyApi.userReports, ...ANY_EDITOR },
  {
    endpoint: safetyApi.dismissUserReport,
    ...LOCAL_EDITORS,
    async arrange(cast) {
      await reportedOwner(cast);
      return { params: (await cast.assigned.api(safetyApi.userReports)).items[0] };
    },
  },
  { endpoint: safetyApi.suspend, ...LOCAL_EDITORS, arrange: reportedOwner },
  {
    endpoint: safetyApi.reinstate,
    ...LOCAL_EDITORS,
    async arrange(cast) {
      const input = await reportedOwner(cast);
      await cast.assigned.api(safetyApi.suspend, input);
      return input;
    },
  },
  { endpoint: safetyApi.suspended, ...ANY_EDITOR },
  { endpoint: safetyApi.block, allowed: SIGNED_IN, arrange: someone },
  { endpoint: safetyApi.unblock, allowed: SIGNED_IN, arrange: someone },
  { endpoint: safetyApi.blocked, allowed: SIGNED_IN },

  { endpoint: privacyApi.exportMe, allowed: SIGNED_IN },
  { endpoint: privacyApi.deleteMe, allowed: SIGNED_IN, arrange: () => ({ body: { password: PASSWORD } }) },
];
