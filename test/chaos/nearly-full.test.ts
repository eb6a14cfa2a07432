import { readdirSync, statfsSync, statSync, truncateSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OSM_PART_BYTES, osmImportApi } from '../../src/contract/map/osm-import.ts';
import { mediaApi } from '../../src/contract/media.ts';
import { expectProblem } from '../support/api.ts';
import { requestHelp } from '../support/assist.ts';
import { commandOn } from '../support/backups.ts';
import { photoBlob } from '../support/files.ts';
import { listenOnLoopback } from '../support/services/gate.ts';
import { smallOsm } from '../support/small-osm.ts';
import { startWorld } from '../support/world.ts';
import { openSmallDisk } from './disk.ts';

/** A twentieth of the small disk. */
const RESERVE_BYTES = 20 * 2 ** 20;
const params = { id: 'porto' };

async function openOnSmallDisk(skip, environment = {}) {
  const disk = openSmallDisk();
  onTestFinished(disk.close);
  skip(!disk.fill, 'Only root can mount a disk to fill');
  const DATA_DIR = join(disk.path, 'data');
  const world = await startWorld({ environment: { DATA_DIR, LOG_LEVEL: 'silent', ...environment } });
  onTestFinished(world.close);
  vi.stubEnv('TMPDIR', disk.path);
  onTestFinished(() => void vi.unstubAllEnvs());
  async function leaveFree(bytes) {
    await disk.fill();
    truncateSync(disk.filler, statSync(disk.filler).size - bytes);
  }
  return { world, disk, leaveFree, parts: () => readdirSync(join(DATA_DIR, 'media')) };
}

test('uploads stop before the disk is full, so chat and calls for help go on', async ({ skip }) => {
  const { world, disk, leaveFree } = await openOnSmallDisk(skip);
  const { traveller, chat } = await world.activeChat('medical');
  const upload = async () => traveller.api(mediaApi.upload, { file: await photoBlob() });

  await leaveFree(10_000_000);
  await expectProblem(upload(), 507, 'storage_full');
  expect(await traveller.send(chat, 'I have fallen')).toMatchObject({ seq: 1 });
  expect(await requestHelp(traveller)).toMatchObject({ status: 'open' });
  await disk.free();
  expect(await upload()).toMatchObject({ width: 200 });
});

test('a backup spares the reserve of the database’s disk, and goes to another when that one is full', async ({
  skip,
}) => {
  const { world, disk, leaveFree } = await openOnSmallDisk(skip);
  await leaveFree(RESERVE_BYTES);
  expect(await commandOn(world, 'backup', join(disk.path, 'backup.tar'))).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: .*choose another disk\.\n$/),
  });
  expect(readdirSync(disk.path).sort()).toEqual(['data', 'filler']);

  await disk.fill();
  const { code, stdout } = await commandOn(world, 'backup', join(world.folder, 'backup.tar'), '--json');
  expect([code, JSON.parse(stdout).rows]).toEqual([0, expect.any(Number)]);
});

test('a map import that does not fit fails at whichever stage, and leaves the reserve and no file', async ({
  skip,
}) => {
  const freeSeen = [];
  const leftOnDisk = [];
  const endless = createServer(async (_request, response) => {
    leftOnDisk.push(...readdirSync(disk.path).filter((name) => name.startsWith('travel-assistant')));
    for (let sent = 0; sent < 200 && !response.destroyed; sent++) {
      await new Promise((resolve) => response.write(Buffer.alloc(2 ** 20), resolve));
      const { bavail, bsize } = statfsSync(disk.path);
      freeSeen.push(bavail * bsize);
    }
    response.end();
  });
  const OVERPASS_URL = `http://127.0.0.1:${await listenOnLoopback(endless)}/`;
  onTestFinished(() => void endless.close().closeAllConnections());
  const { world, disk, leaveFree, parts } = await openOnSmallDisk(skip, { OVERPASS_URL });
  const { api } = await world.person('traveller', { admin: true });
  const start = (body) => api(osmImportApi.start, { params, body });
  const file = new Blob([Buffer.alloc(OSM_PART_BYTES)]);
  const send = ({ id }, index) => api(osmImportApi.sendPart, { params: { id, index }, file });
  async function expectFailure() {
    await world.advance();
    const { latest } = await api(osmImportApi.latest, { params });
    expect(latest).toMatchObject({ status: 'failed', outcome: expect.stringContaining('no room') });
    expect(parts()).toEqual([]);
  }

  await leaveFree(RESERVE_BYTES + 9 * OSM_PART_BYTES);
  await expectProblem(start({ from: 'file', sizeBytes: 5 * OSM_PART_BYTES }), 507, 'storage_full');
  const upload = await start({ from: 'file', sizeBytes: 4 * OSM_PART_BYTES });
  await send(upload, 0);
  await leaveFree(RESERVE_BYTES + 3 * OSM_PART_BYTES);
  await expectProblem(send(upload, 1), 507, 'storage_full');
  await expectFailure();

  await start({ from: 'overpass' });
  await expectFailure();
  expect(Math.min(...freeSeen)).toBeGreaterThan(0.9 * RESERVE_BYTES);
  // So a server that is killed in the middle leaves nothing either.
  expect(leftOnDisk).toEqual([]);

  await leaveFree(RESERVE_BYTES - 1_000_000);
  endless.removeAllListeners('request').on('request', (_request, response) => response.end(smallOsm()));
  await start({ from: 'overpass' });
  await expectFailure();
  expect(await requestHelp(await world.person())).toMatchObject({ status: 'open' });
});
