import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { OSM_PART_BYTES, osmImportApi } from '../../../src/contract/map/osm-import.ts';
import { MAX_OSM_BYTES, mapApi } from '../../../src/contract/map.ts';
import { DAY_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { expectProblem, openWorld, test } from '../../support/api.ts';
import { smallOsm } from '../../support/small-osm.ts';

const params = { id: 'porto' };
const IMPORTED = { status: 'done', outcome: 'Imported. Listings: 1 added, 0 updated, 0 removed.' };

async function importerIn(world) {
  const { api } = await world.person('traveller', { admin: true });
  return {
    start: (body) => api(osmImportApi.start, { params, body }),
    send: ({ id }, index, bytes) => api(osmImportApi.sendPart, { params: { id, index }, file: new Blob([bytes]) }),
    cancel: ({ id }) => api(osmImportApi.cancel, { params: { id } }),
    latest: async () => (await api(osmImportApi.latest, { params })).latest,
    map: async () => (await api(mapApi.streetMap, { params })).map,
    parts: () => readdirSync(join(world.folder, 'media')).filter((name) => name.startsWith('osm-')),
  };
}

test('a file sent in parts, with a repeat and a restart between them, is imported whole', async ({ world }) => {
  const { start, send, latest, map, parts } = await importerIn(world);
  const file = smallOsm(OSM_PART_BYTES);
  const [first, last] = [file.subarray(0, OSM_PART_BYTES), file.subarray(OSM_PART_BYTES)];
  const started = await start({ from: 'file', sizeBytes: file.length });
  await expectProblem(start({ from: 'overpass' }), 409, 'import_running');
  await expectProblem(send(started, 1, last), 400, 'invalid_input', 'index');
  await expectProblem(send(started, 0, last), 400, 'invalid_input', 'file');
  await send(started, 0, first);
  await world.restart();
  await send(started, 0, first);
  expect(await latest()).toMatchObject({ status: 'uploading', progress: { share: 0.5 } });
  await send(started, 1, last);
  await world.advance();
  expect(await latest()).toMatchObject(IMPORTED);
  expect(await map()).not.toBeNull();
  expect(parts()).toEqual([]);
});

test('a wrong file, a huge one and an abandoned upload each end with a reason, and leave nothing', async ({
  world,
}) => {
  const { start, send, latest, map, parts } = await importerIn(world);
  await expectProblem(start({ from: 'file', sizeBytes: MAX_OSM_BYTES + 1 }), 400, 'invalid_input', 'sizeBytes');
  await expectProblem(start({ from: 'address', url: `${world.url}/porto.osm` }), 400, 'invalid_input', 'url');

  await send(await start({ from: 'file', sizeBytes: 5 }), 0, 'hello');
  await world.advance();
  expect(await latest()).toMatchObject({
    status: 'failed',
    outcome: expect.stringContaining('not OpenStreetMap data'),
  });

  const abandoned = await start({ from: 'file', sizeBytes: OSM_PART_BYTES + 1 });
  await send(abandoned, 0, Buffer.alloc(OSM_PART_BYTES));
  expect(parts()).toHaveLength(1);
  await world.advance(DAY_MS);
  expect(await latest()).toMatchObject({ status: 'failed', outcome: 'The upload was not finished.' });
  await expectProblem(send(abandoned, 1, 'x'), 409, 'import_ended');
  expect([await map(), parts()]).toEqual([null, []]);
});

test('a file is imported from an https address, but only once its certificate is trusted', async ({ world }) => {
  const [key, cert] = ['key.pem', 'cert.pem'].map((name) => join(world.folder, name));
  const request = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...request, '-keyout', key, '-out', cert], { stdio: 'pipe' });
  const site = createSecureServer({ key: readFileSync(key), cert: readFileSync(cert) }, (_request, response) =>
    response.end(smallOsm()),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void site.close().closeAllConnections());
  const { start, latest, map } = await importerIn(world);
  async function importFromSite() {
    await start({ from: 'address', url: `https://127.0.0.1:${site.address().port}/porto.osm` });
    await world.advance();
    return latest();
  }

  expect(await importFromSite()).toMatchObject({ status: 'failed', outcome: expect.stringMatching(/cert/i) });
  // The download runs in a subprocess, which reads this as it starts.
  vi.stubEnv('NODE_EXTRA_CA_CERTS', cert);
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(await importFromSite()).toMatchObject(IMPORTED);
  expect(await map()).not.toBeNull();
});

test('a download can be cancelled, and one that a restart interrupts starts again', async () => {
  const overpass = createServer();
  await once(overpass.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void overpass.close().closeAllConnections());
  const world = await openWorld({ environment: { OVERPASS_URL: `http://127.0.0.1:${overpass.address().port}/` } });
  const { start, cancel, latest, map } = await importerIn(world);
  const startAndHold = async () => (await Promise.all([start({ from: 'overpass' }), once(overpass, 'request')]))[0];

  await cancel(await startAndHold());
  await world.advance();
  expect([await latest(), await map()]).toMatchObject([{ status: 'cancelled' }, null]);

  await startAndHold();
  overpass.on('request', (_request, response) => response.end(smallOsm()));
  await world.restart();
  await world.advance(MINUTE_MS);
  expect(await latest()).toMatchObject(IMPORTED);
});
