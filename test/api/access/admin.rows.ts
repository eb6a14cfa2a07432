import { adminApi } from '../../../src/contract/admin.ts';
import { osmImportApi } from '../../../src/contract/map/osm-import.ts';

const allowed = ['admin'];

const upload = { from: 'file', sizeBytes: 1 };

/** Rows share their regions, and a region has one import at a time. */
async function newImport({ admin }) {
  const params = { id: 'munich' };
  const { latest } = await admin.api(osmImportApi.latest, { params });
  if (latest) await admin.api(osmImportApi.cancel, { params: latest });
  return admin.api(osmImportApi.start, { params, body: upload });
}

export const rows = [
  { endpoint: osmImportApi.start, allowed, arrange: () => ({ params: { id: 'porto' }, body: upload }) },
  { endpoint: osmImportApi.latest, allowed, arrange: () => ({ params: { id: 'porto' } }) },
  { endpoint: osmImportApi.cancel, allowed, arrange: async (cast) => ({ params: await newImport(cast) }) },
  {
    endpoint: osmImportApi.sendPart,
    allowed,
    arrange: async (cast) => ({ params: { ...(await newImport(cast)), index: 0 }, file: new Blob(['x']) }),
  },
  { endpoint: adminApi.duty, allowed },
  { endpoint: adminApi.staff, allowed },
  { endpoint: adminApi.auditLog, allowed },
  {
    endpoint: adminApi.changeStaff,
    allowed,
    arrange: ({ assigned }) => ({ params: { id: assigned.id }, body: { admin: true } }),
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
