import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { feedApi } from '../../src/contract/feed.ts';
import { readArchive, writeArchive } from '../../src/server/backup/archive.ts';
import { backUp } from '../../src/server/backup/back-up.ts';
import { restore } from '../../src/server/backup/restore.ts';
import { MINUTE_MS } from '../../src/server/clock.ts';
import { openWorld, test } from '../support/api.ts';
import { commandOn, contentsOf } from '../support/backups.ts';
import { uploadPhoto } from '../support/files.ts';
import { actAs } from '../support/people.ts';
import { post } from '../support/posts.ts';

const fetchAs = async (person, address) =>
  fetch(address, { headers: { authorization: `Bearer ${await person.getToken()}` } });
const filesOf = (world) => readdirSync(join(world.folder, 'media')).sort();

test('a SQLite deployment that is serving moves whole into another, where its people carry on', {
  timeout: 180_000,
}, async ({ world }) => {
  const source = await openWorld({ environment: { DATABASE_URL: '' } });
  const { traveller, expert, chat } = await source.activeChat();
  await traveller.send(chat, 'Olá 👋🏽 "\\ \u2028');
  await traveller.send(chat, { kind: 'location', body: '', lat: 41.123456789012, lon: -8.6 });
  const { body: photo } = await traveller.send(chat, { kind: 'image', body: await uploadPhoto(traveller) });
  await expert.send(chat, 'Seen');
  // So that the notifications of these messages change no row after the backup.
  await source.advance(MINUTE_MS);
  const file = join(source.folder, 'backup.tar');
  const saved = await commandOn(source, 'backup', file, '--json');
  expect(JSON.parse(saved.stdout)).toMatchObject({ file, files: filesOf(source).length, missingFiles: [] });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await commandOn(source, 'backup', file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('exists. Add --force'),
  });

  await uploadPhoto(await world.person());
  const before = await contentsOf(world.ctx);
  const refused = await commandOn(world, 'restore', file);
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringMatching(/^error: .* holds data. Add --force.*\n$/) });
  expect(await contentsOf(world.ctx)).toEqual(before);

  expect(await commandOn(world, 'restore', file, '--force')).toMatchObject({ code: 0, stderr: '' });
  await world.restart();
  expect(await contentsOf(world.ctx)).toEqual(await contentsOf(source.ctx));
  expect(filesOf(world)).toEqual(filesOf(source));
  const moved = actAs(world.url, expert, expert.getToken);
  expect(await moved.read(chat)).toEqual(await expert.read(chat));
  expect((await fetchAs(moved, world.url + photo)).status).toBe(200);
  expect(await moved.send(chat, 'Still here')).toMatchObject({ seq: 5 });
});

test('a backup holds one moment, whatever is written and deleted while it is made', async ({ world }) => {
  const { traveller, chat } = await world.activeChat();
  const { id, photoUrl } = await post(traveller, { photoUrl: await uploadPhoto(traveller) });
  const { db } = world.ctx;
  async function openSnapshot() {
    const snapshot = await db.openSnapshot();
    await snapshot.sql.selectFrom('conversations').select('id').execute();
    await traveller.send(chat, 'Too late');
    await traveller.api(feedApi.remove, { params: { id } });
    await world.advance(MINUTE_MS);
    return snapshot;
  }
  const before = await contentsOf(world.ctx);
  const file = join(world.folder, 'backup.tar');
  await backUp({ ...world.ctx, db: { ...db, openSnapshot } }, file);
  await world.advance(MINUTE_MS);
  expect(filesOf(world)).toEqual([]);

  const copy = await openWorld({ regions: [] });
  expect(await commandOn(copy, 'restore', file)).toMatchObject({ code: 0 });
  expect(await contentsOf(copy.ctx)).toEqual(before);
  await copy.restart();
  expect((await fetchAs(traveller, copy.url + photoUrl)).status).toBe(200);
});

test('a backup that is damaged, newer or cannot be loaded changes nothing', async ({ world }) => {
  const source = await openWorld();
  await uploadPhoto(await source.person());
  const [good, bad] = ['good', 'bad'].map((name) => join(source.folder, name));
  await backUp(source.ctx, good);
  await uploadPhoto(await world.person());
  const state = async () => [await contentsOf(world.ctx), filesOf(world)];
  const before = await state();

  const bytes = readFileSync(good);
  const flipped = Buffer.from(bytes);
  flipped[bytes.indexOf(Buffer.from([0xff, 0xd8, 0xff])) + 20] ^= 1;
  for (const damaged of [flipped, bytes.subarray(0, -2048), bytes.subarray(0, 700), 'name,lat\n'.repeat(99), '']) {
    writeFileSync(bad, damaged);
    await expect(restore(world.ctx, bad)).rejects.toThrow('damaged, cut short or not a backup');
  }
  await expect(restore(world.ctx, `${bad}-none`)).rejects.toThrow(/Cannot read.*ENOENT/);

  async function* rewritten(change) {
    for await (const entry of readArchive(good)) if (entry.name !== 'checksum') yield* change(entry);
  }
  const manifest = Buffer.from(JSON.stringify({ version: '9.0.0', createdAt: '', migrations: ['999-future'] }));
  await writeArchive(
    bad,
    rewritten((entry) => [entry.name === 'manifest.json' ? { ...entry, bytes: manifest } : entry]),
  );
  await expect(restore(world.ctx, bad)).rejects.toThrow('from version 9.0.0, newer than this');
  await writeArchive(
    bad,
    rewritten((entry) => (entry.name.startsWith('tables/users/') ? [entry, entry] : [entry])),
  );
  await expect(restore(world.ctx, bad)).rejects.toThrow(/unique/i);
  expect(await state()).toEqual(before);
});

test('a move to another database that fails leaves the files that both would share', async ({ world }) => {
  const source = await openWorld();
  await uploadPhoto(await source.person());
  const file = join(source.folder, 'backup.tar');
  const { files } = await backUp(source.ctx, file);
  const before = filesOf(source);
  expect(files).toBeGreaterThan(0);
  async function put(key, bytes) {
    await source.ctx.media.put(key, bytes);
    throw new Error('away');
  }
  await expect(restore({ ...world.ctx, media: { ...source.ctx.media, put } }, file)).rejects.toThrow('away');
  expect(filesOf(source)).toEqual(before);
});

test('a backup that fails leaves no file, and one that lacks media says so', async ({ world }) => {
  const traveller = await world.person();
  await post(traveller, { photoUrl: await uploadPhoto(traveller) });
  const file = join(world.folder, 'backup.tar');
  const away = { ...world.ctx.media, read: () => Promise.reject(new Error('away')) };
  await expect(backUp({ ...world.ctx, media: away }, file)).rejects.toThrow('away');
  expect(readdirSync(world.folder).filter((name) => name.startsWith('backup'))).toEqual([]);
  const nowhere = await commandOn(world, 'backup', join(file, 'inside'));
  expect(nowhere).toMatchObject({ code: 1, stderr: expect.stringMatching(/^error: Cannot back up to .*ENOENT.*\n$/) });

  await world.ctx.media.remove(filesOf(world)[0]);
  const lacking = await commandOn(world, 'backup', file);
  expect(lacking).toMatchObject({ code: 1, stderr: expect.stringContaining('lacks 1 of the files') });
  expect(existsSync(file)).toBe(true);
});

test('a database that a newer version has changed is refused in one line', async ({ world }) => {
  await world.ctx.db.write((tx) =>
    sql`insert into kysely_migration values ('999-future', '2999-01-01')`.execute(tx.sql),
  );
  expect(await commandOn(world, 'serve', '--port', '0')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: Cannot open the database .* newer than this .*Upgrade.*\n$/),
  });
});
