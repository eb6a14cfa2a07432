import { randomUUID } from 'node:crypto';
import { accountApi } from '../../../src/contract/account.ts';
import { regionsApi } from '../../../src/contract/regions.ts';
import { systemApi } from '../../../src/contract/system.ts';
import { PASSWORD } from '../../support/people.ts';
import { PORTO } from '../../support/world.ts';
import { EVERYONE, SIGNED_IN } from './cast.ts';

// Nothing is sent, since the address that is asked about has no account.
export const worldOptions = {
  environment: {
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'help@example.org',
    PUBLIC_URL: 'https://travel.example.org',
  },
};

const newEmail = () => `${randomUUID()}@example.org`;
const withRefreshToken = async ({ owner }, world) => ({
  body: await world.ctx.db.write((tx) => world.ctx.identity.startSession(tx, owner)),
});

export const rows = [
  { endpoint: systemApi.health, allowed: EVERYONE },
  { endpoint: systemApi.ready, allowed: EVERYONE },
  { endpoint: systemApi.settings, allowed: EVERYONE },
  { endpoint: systemApi.openApi, allowed: EVERYONE },
  {
    endpoint: accountApi.signUp,
    allowed: EVERYONE,
    arrange: () => ({ body: { email: newEmail(), password: PASSWORD, displayName: 'Test' } }),
  },
  {
    endpoint: accountApi.signIn,
    allowed: EVERYONE,
    arrange: ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } }),
  },
  { endpoint: accountApi.refresh, allowed: EVERYONE, arrange: withRefreshToken },
  { endpoint: accountApi.signOut, allowed: EVERYONE, arrange: withRefreshToken },
  { endpoint: accountApi.requestReset, allowed: EVERYONE, arrange: () => ({ body: { email: newEmail() } }) },
  {
    endpoint: accountApi.checkReset,
    allowed: EVERYONE,
    arrange: async ({ owner }, world) => ({ body: { token: await world.ctx.identity.issueResetToken(owner.id) } }),
  },
  {
    endpoint: accountApi.resetPassword,
    allowed: EVERYONE,
    arrange: async ({ owner }, world) => ({
      body: { token: await world.ctx.identity.issueResetToken(owner.id), password: PASSWORD },
    }),
  },
  {
    endpoint: accountApi.changePassword,
    allowed: SIGNED_IN,
    arrange: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  },
  { endpoint: accountApi.getMe, allowed: SIGNED_IN },
  { endpoint: accountApi.updateMe, allowed: SIGNED_IN, arrange: () => ({ body: { displayName: 'Renamed' } }) },
  { endpoint: regionsApi.list, allowed: SIGNED_IN },
  { endpoint: regionsApi.searchCities, allowed: SIGNED_IN, arrange: () => ({ query: { q: 'Porto' } }) },
  { endpoint: regionsApi.cityAt, allowed: SIGNED_IN, arrange: () => ({ query: PORTO }) },
];
