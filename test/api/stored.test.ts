import { readdirSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { mapValues, omit } from 'es-toolkit';
import { expect } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { exploreApi } from '../../src/contract/explore/api.ts';
import { mapApi } from '../../src/contract/map.ts';
import { walkaboutsApi } from '../../src/contract/walkabouts.ts';
import { restore } from '../../src/server/backup/restore.ts';
import { closeContext, openContext } from '../../src/server/create.ts';
import { packagePath } from '../../src/server/paths.ts';
import { VERSION } from '../../src/server/version.ts';
import { openWorld, test } from '../support/api.ts';
import { contentsOf, layDown, readSet } from '../support/backups.ts';
import { actAs, PASSWORD } from '../support/people.ts';
import { readFeed } from '../support/posts.ts';
import { PORTO } from '../support/world.ts';

const SETS = readdirSync(packagePath('test/stored')).filter((name) => name.endsWith('.tar'));

test('this version has a stored data set, from test/stored/make.ts', () => expect(SETS).toContain(`${VERSION}.tar`));

/** Every value and file is still there, and the tables are those of a new deployment. */
async function expectWhole(ctx, { rows, files }, columns) {
  expect(await columnsOf(ctx)).toEqual(columns);
  const contents = await contentsOf(ctx, []);
  const encode = (value) => (Buffer.isBuffer(value) ? value.toString('base64') : value);
  for (const [table, stored] of Object.entries(omit(rows, ['fileHolds']))) {
    const asText = (row) => JSON.stringify(mapValues(row, encode), Object.keys(stored[0]));
    expect(contents[table].map(asText).sort(), table).toEqual(stored.map(asText).sort());
  }
  for (const [key, bytes] of Object.entries(files))
    expect(bytes.equals(await buffer(await ctx.media.read(key))), key).toBe(true);
}

async function columnsOf({ db }) {
  const tables = await db.sql.introspection.getTables();
  return tables.flatMap(({ name, columns }) => columns.map((each) => `${name}.${each.name} ${each.dataType}`)).sort();
}

const WAYS = { restored: (ctx, { file }) => restore(ctx, file), 'migrated in place': layDown };
const CASES = SETS.flatMap((name) => Object.keys(WAYS).map((way) => [name, way]));

test.for(CASES)('the data of %s, %s, opens whole and its traveller carries on', async ([name, way]) => {
  const world = await openWorld({ regions: [] });
  const set = await readSet(packagePath(`test/stored/${name}`));
  // Back to the day when it was made, before its chats were abandoned.
  await world.advance(Date.parse(set.createdAt) - Date.now());
  const { settings } = world.ctx;
  const columns = await columnsOf(world.ctx);
  await world.stop();
  // With no server, whose jobs would change rows.
  for (const step of [WAYS[way], expectWhole]) {
    const ctx = await openContext(settings, { clock: world.clock, ifOlder: 'migrate' });
    await step(ctx, set, columns).finally(() => closeContext(ctx));
  }

  await world.restart();
  const body = { email: 'person1@example.org', password: PASSWORD };
  const { user, token } = await world.api(accountApi.signIn, { body });
  const traveller = actAs(world.url, user, async () => token);
  const params = { id: 'porto' };

  const chat = (await traveller.api(chatApi.list)).items.find(({ category }) => category === 'local');
  expect((await traveller.read(chat)).slice(0, 3)).toMatchObject([
    { body: 'Olá 👋🏽' },
    PORTO,
    { card: { title: 'Test bakery' } },
  ]);
  expect(await traveller.send(chat, 'Back again')).toMatchObject({ seq: chat.lastSeq + 1 });
  expect((await traveller.api(assistApi.list)).items).toMatchObject([{ type: 'breakdown', isLapsed: false }]);

  const own = (await readFeed(traveller)).find(({ photoUrl }) => photoUrl);
  expect(own.smileCount).toBe(1);
  expect((await fetch(world.url + own.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
  const found = await traveller.api(exploreApi.search, { params, query: { q: 'café' } });
  expect(found.items.map((item) => item.name)).toContain('Test café');
  expect((await traveller.api(walkaboutsApi.list, { params })).items).toMatchObject([{ title: 'Down to the river' }]);

  const { map } = await traveller.api(mapApi.streetMap, { params });
  const { bytes } = await world.ctx.db.sql
    .selectFrom('mapFiles')
    .select('bytes')
    .where('mapId', '=', map.id)
    .executeTakeFirst();
  expect(gunzipSync(bytes).length).toBeGreaterThan(0);
});
