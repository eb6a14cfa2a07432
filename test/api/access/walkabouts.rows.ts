import { walkaboutsApi } from '../../../src/contract/walkabouts.ts';
import { SIGNED_IN } from './cast.ts';

export const rows = [
  { endpoint: walkaboutsApi.list, allowed: SIGNED_IN, arrange: () => ({ params: { id: 'porto' } }) },
];
