import { statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { mediaApi } from '../../src/contract/media.ts';
import { expectProblem } from '../support/api.ts';
import { requestHelp } from '../support/assist.ts';
import { photoBlob } from '../support/files.ts';
import { startWorld } from '../support/world.ts';
import { openSmallDisk } from './disk.ts';

test('uploads stop before the disk is full, so chat and calls for help go on', async ({ skip }) => {
  const disk = openSmallDisk();
  onTestFinished(disk.close);
  skip(!disk.fill, 'Only root can mount a disk to fill');
  const world = await startWorld({ environment: { DATA_DIR: join(disk.path, 'data'), LOG_LEVEL: 'silent' } });
  onTestFinished(world.close);
  const { traveller, chat } = await world.activeChat('medical');
  const upload = async () => traveller.api(mediaApi.upload, { file: await photoBlob() });

  await disk.fill();
  truncateSync(disk.filler, statSync(disk.filler).size - 10_000_000);
  await expectProblem(upload(), 507, 'storage_full');
  expect(await traveller.send(chat, 'I have fallen')).toMatchObject({ seq: 1 });
  expect(await requestHelp(traveller)).toMatchObject({ status: 'open' });
  await disk.free();
  expect(await upload()).toMatchObject({ width: 200 });
});
