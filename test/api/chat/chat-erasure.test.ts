import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { SavedTimeline } from '../../../src/app/features/chat/on-device/copies.ts';
import { createListFollower } from '../../../src/app/features/chat/on-device/follow-list.ts';
import { createTimeline } from '../../../src/app/features/chat/on-device/timeline.ts';
import { chatApi, isRemoved } from '../../../src/contract/chat.ts';
import { Unreachable } from '../../../src/contract/client.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { DAY_MS, HOUR_MS } from '../../../src/server/clock.ts';
import { runMigrations } from '../../../src/server/db/migrate.ts';
import { expectProblem, test } from '../../support/api.ts';
import { contentsOf } from '../../support/backups.ts';
import { uploadPhoto } from '../../support/files.ts';
import { createMemorySaved } from '../../support/memory-saved.ts';
import { PASSWORD } from '../../support/people.ts';

const stored = async (world) => JSON.stringify(await contentsOf(world.ctx, []));
const wordsIn = async (reader, chat) => (await reader.read(chat)).map((each) => isRemoved(each) || each.body);

async function deleteAccount(world, person) {
  await person.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance();
}

async function upgradeAgain(sql) {
  await sql.schema.dropIndex('conversations_erasure').execute();
  for (const column of ['erasureFrom', 'removals'])
    await sql.schema.alterTable('conversations').dropColumn(column).execute();
  await runMigrations(sql, ['016-erasure']);
}

test('a roadside chat is erased 90 days after it closes, photos and all', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat('roadside');
  await traveller.send(chat, 'My wife is bleeding');
  await traveller.send(chat, { kind: 'image', body: await uploadPhoto(traveller) });
  const { closedAt, erasureFrom } = await expert.close(chat);
  expect(erasureFrom).toBe(closedAt);
  await world.advance(90 * DAY_MS - 2 * HOUR_MS);
  expect(await expert.read(chat)).toHaveLength(2);
  await world.advance(2 * HOUR_MS);
  for (const person of [traveller, expert]) await expectProblem(person.read(chat), 404, 'not_found');
  expect(await stored(world)).not.toContain('bleeding');
  expect(readdirSync(join(world.folder, 'media'))).toEqual([]);
});

test('a deleted traveller’s roadside words go at once, and their local chats 30 days later', async ({ world }) => {
  const { traveller, expert: operator, chat: roadside } = await world.activeChat('roadside');
  const [local, other] = [await world.person('local_expert'), await world.person()];
  const [old, kept] = [await local.accept(await traveller.ask()), await local.accept(await other.ask())];
  await traveller.send(roadside, 'I am diabetic');
  await operator.send(roadside, 'On our way');
  await traveller.send(old, 'My passport is X1234567');
  await local.send(old, 'Tell the consulate that X1234567 is lost');
  await other.send(kept, 'Where is a bakery?');
  for (const chat of [old, kept]) await local.close(chat);
  await world.advance(HOUR_MS / 2);
  await deleteAccount(world, traveller);
  expect(await wordsIn(operator, roadside)).toEqual([true, 'On our way']);

  await world.advance(30 * DAY_MS - 2 * HOUR_MS);
  expect(await local.read(old)).toHaveLength(2);
  await world.advance(2 * HOUR_MS);
  expect(await stored(world)).not.toMatch(/diabetic|X1234567/);
  expect((await local.api(chatApi.list)).items.map(({ id }) => id)).toEqual([kept.id]);

  await deleteAccount(world, local);
  await world.advance(100 * DAY_MS);
  expect(await wordsIn(other, kept)).toEqual(['Where is a bakery?']);
});

test('an upgrade removes the roadside words of accounts deleted before it, and starts the other counts', async ({
  world,
}) => {
  const [roadside, local, living] = [
    await world.activeChat('roadside'),
    await world.activeChat(),
    await world.activeChat('roadside'),
  ];
  for (const { traveller, expert, chat } of [roadside, local, living]) {
    await traveller.send(chat, 'A secret');
    await expert.send(chat, 'Noted');
    await expert.close(chat);
  }
  // As 0.2.0 left them: closed long ago, and two of them by travellers who are gone.
  await world.ctx.db.write(async ({ sql }) => {
    await sql
      .updateTable('conversations')
      .set({ closedAt: Date.now() - 400 * DAY_MS })
      .execute();
    const gone = [roadside.traveller.id, local.traveller.id];
    await sql.updateTable('conversations').set({ travellerId: 'deleted' }).where('travellerId', 'in', gone).execute();
    await sql.updateTable('messages').set({ senderId: 'deleted' }).where('senderId', 'in', gone).execute();
    await upgradeAgain(sql);
  });
  await world.restart();
  const readAll = () =>
    Promise.all([roadside, local, living].map(({ expert, chat }) => wordsIn(expert, chat).catch(({ code }) => code)));
  const whole = ['A secret', 'Noted'];

  await world.advance(29 * DAY_MS);
  expect(await readAll()).toEqual([[true, 'Noted'], whole, whole]);
  await world.advance(DAY_MS);
  expect(await readAll()).toEqual([[true, 'Noted'], 'not_found', whole]);
  await world.advance(59 * DAY_MS);
  expect(await readAll()).toEqual([[true, 'Noted'], 'not_found', whole]);
  await world.advance(DAY_MS);
  expect(await stored(world)).not.toMatch(/A secret|Noted/);
});

test('an upgrade takes roadside words out of open reports, and leaves those from local advice', async ({ world }) => {
  const { traveller, expert: operator, chat: roadside } = await world.activeChat('roadside');
  const [expert, editor] = [await world.person('local_expert'), await world.person('editor')];
  const local = await expert.accept(await traveller.ask());
  const said = ['Hello', 'I am diabetic', 'Hello'];
  for (const text of said) await traveller.send(roadside, text);
  for (const text of ['Hello', 'Go away']) await traveller.send(local, text);
  await operator.api(safetyApi.reportChat, { params: roadside, body: { reason: 'Roadside' } });
  await expert.api(safetyApi.reportChat, { params: local, body: { reason: 'Local' } });
  await world.ctx.db.write(async ({ sql }) => {
    await sql
      .updateTable('userReports')
      .set({ quotes: JSON.stringify(said) })
      .where('reason', '=', 'Roadside')
      .execute();
    await upgradeAgain(sql);
  });
  await world.restart();
  await deleteAccount(world, traveller);
  const { items } = await editor.api(safetyApi.userReports);
  expect(Object.fromEntries(items.map(({ reason, quotes }) => [reason, quotes]))).toEqual({
    Roadside: [],
    Local: ['Hello', 'Go away'],
  });
  expect(await stored(world)).not.toContain('diabetic');
});

test('a device follows the list in chats that it never opens: new words arrive, and erased ones go', async ({
  world,
}) => {
  const { traveller, expert: first, chat } = await world.activeChat('roadside');
  await first.send(chat, 'So you are diabetic');
  await first.api(chatApi.handBack, { params: chat });
  const second = await world.person('operator');
  await second.accept(chat);
  await second.send(chat, 'On our way');

  const saved = createMemorySaved();
  async function startApp(api = traveller.api) {
    const timelines = new Map();
    const timelineOf = (id) => timelines.get(id) ?? timelines.set(id, createTimeline({ api, saved }, id)).get(id);
    await createListFollower(saved, timelines, timelineOf)((await traveller.api(chatApi.list)).items);
    await Promise.all([...timelines.values()].map((timeline) => timeline.catchUp()));
    const copies = await saved.list('chat ', SavedTimeline);
    return { fetched: timelines.size, words: copies.flatMap(({ messages }) => messages.map(({ body }) => body)) };
  }
  const losingSignal = () => Promise.reject(new Unreachable());
  expect(await startApp(losingSignal)).toMatchObject({ words: ['On our way'] });
  expect(await startApp()).toEqual({ fetched: 1, words: ['So you are diabetic', 'On our way'] });
  expect(await startApp()).toMatchObject({ fetched: 0 });
  await deleteAccount(world, first);
  expect(await startApp()).toMatchObject({ words: ['', 'On our way'] });
  await traveller.close(chat);
  await world.advance(91 * DAY_MS);
  expect(await startApp()).toMatchObject({ words: [] });
});
