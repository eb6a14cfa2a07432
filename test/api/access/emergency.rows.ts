import { emergencyApi } from '../../../src/contract/emergency.ts';
import { EVERYONE } from './cast.ts';

const body = { general: '112', police: '', ambulance: '', fire: '', serviceRadiusKm: 100 };

export const rows = [
  { endpoint: emergencyApi.areas, allowed: EVERYONE },
  { endpoint: emergencyApi.confirm, allowed: ['admin'], arrange: () => ({ params: { id: 'porto' }, body }) },
];
