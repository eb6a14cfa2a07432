import { randomUUID } from 'node:crypto';
import { staffingApi } from '../../../src/contract/staffing.ts';
import { SIGNED_IN, STAFF } from './cast.ts';

const ANSWERING = [...STAFF, 'otherRole'];
const params = { id: randomUUID() };

export const rows = [
  { endpoint: staffingApi.cover, allowed: SIGNED_IN, arrange: () => ({ params: { id: 'porto' } }) },
  { endpoint: staffingApi.shift, allowed: ANSWERING },
  { endpoint: staffingApi.renewShift, allowed: ANSWERING },
  { endpoint: staffingApi.savedReplies, allowed: ANSWERING },
  { endpoint: staffingApi.saveReply, allowed: ANSWERING, arrange: () => ({ params, body: { text: 'Hello' } }) },
  { endpoint: staffingApi.removeReply, allowed: ANSWERING, arrange: () => ({ params }) },
];
