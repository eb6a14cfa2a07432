import { accountApi } from '../../../src/contract/account.ts';
import { realtimeApi } from '../../../src/contract/realtime.ts';

// With no provider they are closed to all. test/ports shows who may call them with one.
export const rows = [
  {
    endpoint: accountApi.enter,
    allowed: [],
    refusals: { signedOut: 404 },
    arrange: async ({ owner }) => ({ body: { token: await owner.getToken() } }),
  },
  { endpoint: realtimeApi.token, allowed: [] },
];
