import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { mediaApi, mediaIdOf } from '../../src/contract/media.ts';
import { test } from '../support/api.ts';
import { hasRealData, realFile, sidewaysPhoto } from '../support/files.ts';

const upload = (person, bytes) => person.api(mediaApi.upload, { file: new Blob([bytes]) });

async function download(person, url, size = undefined) {
  const blob = await person.api(mediaApi.read, { params: { id: mediaIdOf(url) }, query: { size } });
  return Buffer.from(await blob.arrayBuffer());
}

async function metadataInStoredCopies(world) {
  const folder = join(world.folder, 'media');
  const copies = await Promise.all(readdirSync(folder).map((name) => sharp(join(folder, name)).metadata()));
  expect(copies.length).toBeGreaterThan(0);
  return copies.flatMap(({ exif, xmp, iptc, orientation }) => [exif, xmp, iptc, orientation].filter(Boolean));
}

test('a sideways photo with a position reaches the expert upright, with no metadata in any copy', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const original = await sidewaysPhoto();
  expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const photo = await upload(traveller, original);
  await traveller.send(chat, { kind: 'image', body: photo.url });

  const [top, bottom] = await sharp(await download(expert, photo.url))
    .resize(1, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  expect(photo).toMatchObject({ width: 200, height: 300 });
  expect(top - bottom).toBeGreaterThan(150);
  expect(await metadataInStoredCopies(world)).toEqual([]);
});

test.for([
  [1080, 9000, 1, [800, 6667]],
  [9000, 1080, 6, [800, 6667]],
  [6000, 1000, 1, [4800, 800]],
  [600, 32_000, 1, [300, 16_000]],
  [3200, 1800, 1, [1600, 900]],
])('a picture of %i×%i in orientation %i is stored as %j', async ([width, height, orientation, stored], { world }) => {
  const person = await world.person();
  const original = sharp({ create: { width, height, channels: 3, background: 'white' } }).withMetadata({ orientation });
  const photo = await upload(person, await original.jpeg().toBuffer());
  const [largest, middle] = await Promise.all(
    [undefined, 960].map(async (size) => sharp(await download(person, photo.url, size)).metadata()),
  );
  for (const each of [photo, largest]) expect([each.width, each.height]).toEqual(stored);
  expect(middle.width).toBe(stored[0] * 0.6);
});

test('what is not a whole photo of an allowed size is refused with the cause', async ({ world }) => {
  const person = await world.person();
  const noise = { width: 400, height: 400, channels: 3, background: 'grey', noise: { type: 'gaussian' } };
  const whole = await sharp({ create: noise }).jpeg().toBuffer();
  const claimingHugeSize = Buffer.from(whole);
  claimingHugeSize.writeUInt32BE(0x30003000, whole.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  for (const [bytes, cause] of [
    ['just some text', 'not a photo'],
    ['', 'not a photo'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'not a photo'],
    [whole.subarray(0, whole.length / 2), 'cut short'],
    [claimingHugeSize, '120 megapixels'],
    [Buffer.alloc(25_000_001), '25 MB'],
  ]) {
    await expect(upload(person, bytes)).rejects.toMatchObject({
      errors: [{ field: 'file', message: expect.stringContaining(cause) }],
    });
  }
});

test.skipIf(!hasRealData)('real phone photos, HEIC too, are stored upright with no metadata', async ({ world }) => {
  const person = await world.person();
  const store = (name) => upload(person, readFileSync(realFile(`photos/${name}`)));
  expect(await store('flower-iphone-gps.heic')).toMatchObject({ width: 1239, height: 1600 });
  expect(await store('sunset-nokia-gps.heif')).toMatchObject({ width: 1600, height: 1200 });
  expect(await store('harbour-gps.jpg')).toMatchObject({ width: 1600, height: 686 });

  const glance = async (name) =>
    sharp(await download(person, (await store(name)).url, 1))
      .resize(6, 4)
      .greyscale()
      .raw()
      .toBuffer();
  const upright = await glance('landscape_1.jpg');
  for (const name of ['landscape_3.jpg', 'landscape_6.jpg', 'landscape_8.jpg']) {
    const differences = [...(await glance(name))].map((value, index) => Math.abs(value - upright[index]));
    expect(Math.max(...differences), name).toBeLessThan(25);
  }
  expect(await metadataInStoredCopies(world)).toEqual([]);
});

test('a burst of photos never takes all of the worker threads, which tokens and files need too', async ({ world }) => {
  const person = await world.person();
  const bytes = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const busy = [];
  const sampling = setInterval(() => busy.push(sharp.counters().process), 1);
  await Promise.all([1, 2, 3, 4].map(() => upload(person, bytes))).finally(() => clearInterval(sampling));
  expect([1, 2]).toContain(Math.max(...busy));
});
