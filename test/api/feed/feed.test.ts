import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { feedApi, publicPageOf } from '../../../src/contract/feed.ts';
import { mediaApi, PHOTO_SIZES_PX } from '../../../src/contract/media.ts';
import { DAY_MS } from '../../../src/server/clock.ts';
import { seedAccounts } from '../../../src/server/demo/accounts.ts';
import { seedPosts } from '../../../src/server/demo/posts.ts';
import { expectProblem, openWorld, test } from '../../support/api.ts';
import { hasRealData, photoBlob, realFile } from '../../support/files.ts';
import { putListing } from '../../support/listings.ts';
import { crowd, post, postPhoto, readFeed, smile, unsmile } from '../../support/posts.ts';
import { PORTO } from '../../support/world.ts';

const remove = (author, { id }) => author.api(feedApi.remove, { params: { id } });

test('paging repeats and skips nothing, while posts come and go and share a millisecond', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const posts = await Promise.all(Array.from({ length: 45 }, () => post(author)));
  await world.ctx.db.write(({ sql }) => sql.updateTable('posts').set({ createdAt: 1000 }).execute());
  await post(await world.person('traveller', { region: 'munich' }));

  const seen = [];
  let cursor = '';
  do {
    const page = await reader.api(feedApi.list, { params: { id: 'porto' }, query: { cursor: cursor || undefined } });
    seen.push(...page.items.map(({ id }) => id));
    await post(author);
    await remove(author, page.items.at(-1));
    cursor = page.next;
  } while (cursor);
  expect(seen).toEqual(
    posts
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
  await expectProblem(readFeed(reader, 'atlantis'), 404, 'not_found');
});

test('people who read at the same moment each get their own page', async ({ world }) => {
  const [author, ...readers] = await crowd(world, 41);
  const posts = await Promise.all(Array.from({ length: 10 }, () => post(author)));
  await Promise.all(readers.map((reader, n) => smile(reader, posts[n % 10])));
  const elsewhere = await post(await world.person('traveller', { region: 'munich' }));

  const pages = await Promise.all(readers.map((reader, n) => readFeed(reader, n % 3 ? 'porto' : 'munich')));
  const marked = pages.map((page) => page.filter((each) => each.smiled || each.regionId === 'munich'));
  expect(marked).toMatchObject(readers.map((_, n) => [{ id: (n % 3 ? posts[n % 10] : elsewhere).id }]));
});

test('length is counted as a reader sees it', async ({ world }) => {
  const author = await world.person();
  const families = '👨‍👩‍👧‍👦'.repeat(500);
  expect((await post(author, { text: families })).text).toBe(families);
  for (const text of ['a'.repeat(501), '   '])
    await expectProblem(post(author, { text }), 400, 'invalid_input', 'text');
});

test('a repeated post is stored once, and an edit keeps its place, region and smiles', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const id = randomUUID();
  const [first] = await Promise.all([1, 2, 3].map(() => post(author, {}, id)));
  expect(await readFeed(reader)).toMatchObject([{ id, edited: false, photoUrl: null }]);
  await smile(reader, first);
  await author.api(accountApi.updateMe, { body: { regionId: 'munich' } });
  await post(author, { text: 'Sunrise' }, id);
  expect(await readFeed(reader)).toMatchObject([
    { text: 'Sunrise', edited: true, smileCount: 1, smiled: true, createdAt: first.createdAt },
  ]);
  await remove(author, first);
  await remove(author, first);
  expect(await readFeed(reader)).toEqual([]);
  expect((await author.api(feedApi.own)).items).toEqual([]);
});

test('the count equals the smiles, however many arrive at once', async ({ world }) => {
  const [author, ...fans] = await crowd(world, 13);
  const liked = await post(author);
  const stored = async () => (await world.ctx.db.sql.selectFrom('smiles').selectAll().execute()).length;
  await Promise.all(fans.flatMap((fan) => [smile(fan, liked), smile(fan, liked)]));
  expect([(await readFeed(author))[0].smileCount, await stored()]).toEqual([12, 12]);
  await Promise.all(fans.flatMap((fan) => [unsmile(fan, liked), smile(fan, liked), unsmile(fan, liked)]));
  expect((await readFeed(author))[0].smileCount).toBe(await stored());
  await Promise.all(fans.map((fan) => unsmile(fan, liked)));
  expect(await smile(fans[0], liked)).toEqual({ smileCount: 1 });
  await expectProblem(smile(author, liked), 403, 'own_post');
});

test('a position is coarsened unless it is a listing, and the nearest listings are offered', async ({ world }) => {
  const author = await world.person();
  await putListing(world, { name: 'Too far', lat: PORTO.lat, lon: PORTO.lon + 0.01 });
  await putListing(world, { name: 'Across the road', lat: PORTO.lat + 0.0005 });
  const here = await putListing(world, { name: 'Right here' });
  const { items } = await author.api(feedApi.nearbyListings, { params: { id: 'porto' }, query: PORTO });
  expect(items.map(({ name }) => name)).toEqual(['Right here', 'Across the road']);

  expect(await post(author, { placeName: 'Home', ...PORTO })).toMatchObject({ lat: 41.15, lon: -8.61 });
  expect(await post(author, { businessId: here.id, lat: 1, lon: 2 })).toMatchObject({
    placeName: 'Right here',
    ...PORTO,
  });
  await expectProblem(post(author, { businessId: 'nowhere' }), 400, 'invalid_input', 'businessId');
  await expectProblem(post(author, { lat: 41 }), 400, 'invalid_input', 'lat');
});

test('the public page has preview tags and no position, keeps markup as text, and goes with the post', async () => {
  const world = await openWorld({ environment: { PUBLIC_URL: 'https://travel.example.org' } });
  const markup = '"><script>alert(1)</script>';
  const author = await world.person('traveller', { name: markup });
  const shared = await postPhoto(author, { text: markup, photoAlt: markup, placeName: markup, ...PORTO });
  const page = await (await fetch(world.url + publicPageOf(shared.id))).text();
  expect(page).toContain(`<meta property="og:image" content="https://travel.example.org${shared.photoUrl}">`);
  expect(page).toContain('<meta property="og:description" content="&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;">');
  expect(page).not.toMatch(/<script|41\.1|8\.6/);

  const photo = await fetch(world.url + shared.photoUrl);
  expect([photo.status, photo.headers.get('cache-control')]).toEqual([200, 'private, no-cache']);
  const revalidate = () =>
    fetch(world.url + shared.photoUrl, { headers: { 'if-none-match': photo.headers.get('etag') } });
  expect((await revalidate()).status).toBe(304);
  await remove(author, shared);
  expect((await revalidate()).status).toBe(404);
  expect((await fetch(world.url + publicPageOf(shared.id))).status).toBe(404);
  await world.advance();
  expect(readdirSync(join(world.folder, 'media'))).toEqual([]);
});

test('a replaced photo is deleted, and another’s upload cannot be posted', async ({ world }) => {
  const [author, other] = await crowd(world, 2);
  const before = await postPhoto(author);
  await expectProblem(post(other, { photoUrl: before.photoUrl }), 400, 'invalid_input', 'photoUrl');
  const after = await postPhoto(author, {}, before.id);
  expect(after.photo).toMatchObject({ width: 200, height: 300 });
  expect((await fetch(world.url + before.photoUrl)).status).toBe(404);
});

test('a photo that was never posted is deleted after 30 days, and a posted one stays', async ({ world }) => {
  const author = await world.person();
  const [{ url }, kept] = [await author.api(mediaApi.upload, { file: await photoBlob() }), await postPhoto(author)];
  const files = () => readdirSync(join(world.folder, 'media'));
  await world.advance(29 * DAY_MS);
  expect(files()).toHaveLength(2 * PHOTO_SIZES_PX.length);
  await world.advance(2 * DAY_MS);
  expect(files()).toHaveLength(PHOTO_SIZES_PX.length);
  await expectProblem(post(author, { photoUrl: url }), 400, 'invalid_input', 'photoUrl');
  expect((await fetch(world.url + kept.photoUrl)).status).toBe(200);
});

test.skipIf(!hasRealData)(
  'real phone photos reach the feed upright, with no metadata in any copy',
  async ({ world }) => {
    const author = await world.person();
    const isWide = {
      'landscape_6.jpg': true,
      'portrait_5.jpg': false,
      'harbour-gps.jpg': true,
      'flower-iphone-gps.heic': false,
    };
    for (const [name, wide] of Object.entries(isWide)) {
      const { url } = await author.api(mediaApi.upload, { file: new Blob([readFileSync(realFile(`photos/${name}`))]) });
      const { photoUrl } = await post(author, { photoUrl: url });
      for (const size of PHOTO_SIZES_PX) {
        const copy = await (await fetch(`${world.url}${photoUrl}?size=${size}`)).arrayBuffer();
        const { format, width, height, exif, xmp, orientation } = await sharp(copy).metadata();
        expect([format, width > height, Math.max(width, height), exif ?? xmp ?? orientation], name).toEqual([
          'jpeg',
          wide,
          size,
          undefined,
        ]);
      }
    }
  },
);

test('the sample is a dozen illustrated posts, each marked, and seeding again adds none', async () => {
  const world = await openWorld({ regions: [] });
  await seedAccounts(world.ctx);
  await seedPosts(world.ctx);
  await seedPosts(world.ctx);
  const posts = await readFeed(await world.person());
  expect(posts.map((each) => each.sample && each.photoAlt !== '' && each.authorName.startsWith('Sample'))).toEqual(
    Array(12).fill(true),
  );
});
