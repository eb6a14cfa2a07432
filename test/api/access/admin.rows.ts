import { adminApi } from '../../../src/contract/admin.ts';

const allowed = ['admin'];

export const rows = [
  { endpoint: adminApi.duty, allowed },
  { endpoint: adminApi.staff, allowed },
  { endpoint: adminApi.auditLog, allowed },
  {
    endpoint: adminApi.changeStaff,
    allowed,
    arrange: ({ owner }) => ({ params: { id: owner.id }, body: { admin: true } }),
  },
  {
    endpoint: adminApi.addRegion,
    allowed,
    arrange: () => ({ body: { name: 'Lisbon', countryCode: 'PT', lat: 38.72, lon: -9.13 } }),
  },
  {
    endpoint: adminApi.report,
    allowed,
    arrange: () => ({ params: { id: 'porto' }, query: { category: 'local', days: 7 } }),
  },
];
