import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect } from 'vitest';
import { mediaApi, mediaIdOf } from '../../src/contract/media.ts';
import { packagePath } from '../../src/server/paths.ts';
import { test } from '../support/api.ts';

const HEIC = readFileSync(packagePath('test/fixtures/photo.heic'));

test('a HEIC with a position and no MIME type is stored as a JPEG, with no metadata', async ({ world }) => {
  const { api } = await world.person();
  expect(HEIC.includes('Exif')).toBe(true);
  const photo = await api(mediaApi.upload, { file: new Blob([HEIC]) });
  const stored = sharp(await (await api(mediaApi.read, { params: { id: mediaIdOf(photo.url) } })).arrayBuffer());
  const { width, height, format, exif } = await stored.metadata();
  expect({ width, height, format, exif }).toEqual({ width: 200, height: 300, format: 'jpeg' });
  const [top, bottom] = await stored.resize(1, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  expect(top - bottom).toBeGreaterThan(150);
  await expect(api(mediaApi.upload, { file: new Blob([HEIC.subarray(0, -500)]) })).rejects.toMatchObject({
    status: 400,
  });
});
