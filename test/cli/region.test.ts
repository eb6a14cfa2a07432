import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../src/contract/client.ts';
import { mapApi } from '../../src/contract/map.ts';
import { runCommand, startCommand } from '../support/cli.ts';
import { riverTown, saveIn, toPbf } from '../support/osm.ts';

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-region-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

test('a region is added with its data or not at all, and is updated in place', { timeout: 180_000 }, async () => {
  const folder = scratch();
  const region = (...args) => runCommand(['region', ...args, '--data', folder]);
  const file = saveIn(folder, toPbf(riverTown().items()), 'porto.osm.pbf');

  expect(await region('add', 'Porto', '--osm', join(folder, 'missing.osm'))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('error: There is no file at'),
  });
  const added = await region('add', 'Porto', '--osm', file);
  expect(added.stdout).toContain('4 listings: 4 added');
  expect(added.stdout).toContain('© OpenStreetMap contributors');
  expect(added.stderr).toContain('Drawing the street map');

  const updated = JSON.parse((await region('update', 'porto', '--osm', file, '--json')).stdout);
  expect(updated).toMatchObject({ id: 'porto', listings: { added: 0, unchanged: 4 } });
  // With no terminal there is nobody to ask, so nothing is downloaded.
  expect(await region('update', 'porto')).toMatchObject({ code: 1, stderr: expect.stringContaining('--download') });
});

test('the demo serves the city that a file lies in', { timeout: 180_000 }, async () => {
  const folder = scratch();
  const inMunich = riverTown()
    .items()
    .map((item) => (item.lat ? { ...item, lat: item.lat + 7, lon: item.lon + 20.19 } : item));
  const server = await startCommand([
    'demo',
    '--port',
    '0',
    '--data',
    folder,
    '--osm',
    saveIn(folder, toPbf(inMunich)),
  ]);
  const api = createClient({ serverUrl: server.url });
  const maps = await Promise.all(['munich', 'porto'].map((id) => api(mapApi.streetMap, { params: { id } }))).finally(
    server.kill,
  );
  expect(maps.map(({ map }) => Math.floor(map.bounds[1]))).toEqual([48, 41]);
});
