import { invitationsApi } from '../../../src/contract/account/invitations.ts';
import { EVERYONE, SIGNED_IN } from './cast.ts';

const body = { role: 'editor', dutyRegionId: 'porto' };
const invite = ({ admin }) => admin.api(invitationsApi.issue, { body });
const withToken = async (cast) => ({ body: { token: new URL((await invite(cast)).url).hash.slice(1) } });

export const rows = [
  { endpoint: invitationsApi.issue, allowed: ['admin'], arrange: () => ({ body }) },
  { endpoint: invitationsApi.list, allowed: ['admin'] },
  { endpoint: invitationsApi.withdraw, allowed: ['admin'], arrange: async (cast) => ({ params: await invite(cast) }) },
  { endpoint: invitationsApi.check, allowed: EVERYONE, arrange: withToken },
  { endpoint: invitationsApi.accept, allowed: SIGNED_IN, arrange: withToken },
];
