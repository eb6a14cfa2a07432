import { readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { exploreApi } from '../../src/contract/explore/api.ts';
import { mapApi } from '../../src/contract/map.ts';
import { walkaboutsApi } from '../../src/contract/walkabouts.ts';
import { readArchive } from '../../src/server/backup/archive.ts';
import { restore } from '../../src/server/backup/restore.ts';
import { packagePath } from '../../src/server/paths.ts';
import { VERSION } from '../../src/server/version.ts';
import { openWorld, test } from '../support/api.ts';
import { actAs, PASSWORD } from '../support/people.ts';
import { readFeed } from '../support/posts.ts';
import { PORTO } from '../support/world.ts';

const SETS = readdirSync(packagePath('test/stored')).filter((name) => name.endsWith('.tar'));

test('this version has a stored data set, from test/stored/make.ts', () => expect(SETS).toContain(`${VERSION}.tar`));

test.for(SETS)('the data of %s opens, and its traveller carries on', async (name) => {
  const world = await openWorld({ regions: [] });
  const file = packagePath(`test/stored/${name}`);
  // Back to the day when it was made, before its chats were abandoned.
  for await (const entry of readArchive(file)) {
    if (entry.name === 'manifest.json') await world.advance(Date.parse(JSON.parse(entry.bytes).createdAt) - Date.now());
  }
  await restore(world.ctx, file);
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
  expect((await traveller.api(assistApi.list)).items).toMatchObject([{ type: 'breakdown' }]);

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
