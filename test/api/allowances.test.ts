import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createOutbox } from '../../src/app/features/chat/on-device/outbox.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { mediaApi } from '../../src/contract/media.ts';
import { DAY_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { spendQuota } from '../../src/server/db/quotas.ts';
import {
  BULKY_MESSAGES,
  LOCAL_MESSAGES,
  STAFF_MESSAGES,
  TRICKLE,
  URGENT_MESSAGES,
} from '../../src/server/features/chat/caps.ts';
import { DAILY_PHOTO_KB } from '../../src/server/features/media/allowance.ts';
import { expectProblem, test } from '../support/api.ts';
import { requestHelp } from '../support/assist.ts';
import { photoBlob } from '../support/files.ts';
import { createMemorySaved } from '../support/memory-saved.ts';

const upload = async (person, file = undefined) => person.api(mediaApi.upload, { file: file ?? (await photoBlob()) });
const useAllBut = ({ ctx, clock }, quota, { id }, left) =>
  ctx.db.write((tx) => spendQuota(tx, quota, id, clock.now(), quota.max - left));

test('an account’s photos stop at the day’s allowance, by their stored size', async ({ world }) => {
  const [person, other] = [await world.person(), await world.person()];
  const noise = { width: 1400, height: 1400, channels: 3, background: 'grey', noise: { type: 'gaussian', sigma: 60 } };
  const heavy = new Blob([await sharp({ create: noise }).jpeg({ quality: 95 }).toBuffer()]);
  const folder = join(world.folder, 'media');
  const storedKb = () => sumBy(readdirSync(folder), (name) => statSync(join(folder, name)).size) / 1000;
  await upload(other, heavy);
  const each = Math.ceil(storedKb());
  expect(each).toBeGreaterThan(1000);

  await useAllBut(world, DAILY_PHOTO_KB, person, 2 * each - 1);
  await upload(person, heavy);
  await expectProblem(upload(person, heavy), 429, 'daily_limit');
  expect(storedKb()).toBeLessThanOrEqual(2 * each);
  await world.advance(DAY_MS);
  expect(await upload(person, heavy)).toMatchObject({ width: 1400 });
});

test('a photo past the allowance holds up no message, and help can still be called and shown', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await useAllBut(world, DAILY_PHOTO_KB, traveller, 999);
  const session = { api: traveller.api, saved: createMemorySaved(), ended: AbortSignal.abort() };
  const outbox = createOutbox(session, () => undefined);
  await outbox.add(chat.id, { photo: await photoBlob() });
  await outbox.add(chat.id, { content: { kind: 'text', body: 'I have fallen' } });
  await outbox.flush();
  expect(await expert.read(chat)).toMatchObject([{ body: 'I have fallen' }]);
  expect(outbox.unsent.get()).toMatchObject([{ failure: { message: expect.stringContaining('limit for photos') } }]);

  const medical = await traveller.ask('medical');
  expect(await traveller.send(medical, { kind: 'image', body: (await upload(traveller)).url })).toMatchObject({
    seq: 1,
  });
  await traveller.close(medical);
  await expectProblem(upload(traveller), 429, 'daily_limit');
  expect(await requestHelp(traveller)).toMatchObject({ status: 'open' });
});

test('long messages have a daily cap, and short ones go on', async ({ world }) => {
  const { traveller, chat } = await world.activeChat('medical');
  await useAllBut(world, BULKY_MESSAGES, traveller, 1);
  const long = '👨‍👩‍👧‍👦'.repeat(1600);
  const params = { id: chat.id, messageId: randomUUID() };
  const send = () => traveller.api(chatApi.send, { params, body: { kind: 'text', body: long } });
  const stored = await send();
  // As when its answer was lost.
  expect(await send()).toEqual(stored);
  await expectProblem(traveller.send(chat, long), 429, 'daily_limit');
  expect(await traveller.send(chat, '痛'.repeat(1600))).toMatchObject({ seq: 2 });
});

test('a traveller’s short messages have a daily cap, which only slows an emergency', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const other = await world.activeChat();
  await useAllBut(world, LOCAL_MESSAGES, traveller, 1);
  const id = randomUUID();
  const last = await traveller.send(chat, 'The last', id);
  expect(await traveller.send(chat, 'The last', id)).toEqual(last);
  await Promise.all([
    other.traveller.send(other.chat, 'Sent at the same moment'),
    expectProblem(traveller.send(chat, 'One more'), 429, 'daily_limit'),
    expert.send(chat, 'An answer'),
  ]);
  await traveller.close(chat);
  const next = await traveller.ask();
  await expectProblem(traveller.send(next, 'In a new chat'), 429, 'daily_limit');

  const medical = await traveller.ask('medical');
  await useAllBut(world, URGENT_MESSAGES, traveller, 1);
  for (let n = 0; n <= TRICKLE.max; n++) await traveller.send(medical, 'Help');
  const session = { api: traveller.api, saved: createMemorySaved(), ended: AbortSignal.abort() };
  const outbox = createOutbox(session, () => undefined);
  await outbox.add(medical.id, { content: { kind: 'text', body: 'My chest hurts' } });
  await outbox.flush();
  expect(outbox.unsent.get().map(({ failure }) => failure)).toEqual([undefined]);
  await world.advance(MINUTE_MS);
  await outbox.flush();
  expect((await traveller.read(medical)).at(-1).body).toBe('My chest hurts');

  await world.advance(DAY_MS);
  expect(await traveller.send(next, 'Good morning')).toMatchObject({ seq: 1 });
});

test('past their own daily cap, staff are slowed and never silenced', async ({ world }) => {
  const { expert, chat } = await world.activeChat();
  await useAllBut(world, STAFF_MESSAGES, expert, 1);
  for (let n = 0; n <= TRICKLE.max; n++) await expert.send(chat, 'A tip');
  await expectProblem(expert.send(chat, 'One more'), 429, 'too_many_requests');
  await world.advance(MINUTE_MS);
  expect(await expert.send(chat, 'One more')).toMatchObject({ seq: TRICKLE.max + 2 });
});
