import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { chatApi, isRemoved, messageAdded } from '../../../src/contract/chat.ts';
import { EMPTY_CARD } from '../../../src/contract/phrases/health-card.ts';
import { toMessageContent } from '../../../src/contract/phrases/messages.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { DAY_MS } from '../../../src/server/clock.ts';
import { expectProblem, test } from '../../support/api.ts';
import { contentsOf } from '../../support/backups.ts';
import { PASSWORD } from '../../support/people.ts';
import { BOOKS } from '../../support/phrasebooks.ts';

const phrase = (id) => toMessageContent({ kind: 'phrase', id }, BOOKS.en);
const CARD = toMessageContent(
  { kind: 'health', card: { ...EMPTY_CARD, terms: ['condition-epilepsy'], contact: { name: 'Hanako', phone: '' } } },
  BOOKS.en,
);
const stored = async (world) => JSON.stringify(await contentsOf(world.ctx, []));

test('a phrase arrives once, as an English text that names its phrase', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat('local');
  const [socket, id, content] = [await expert.listen(), randomUUID(), phrase('symptoms-fever')];
  const sent = await traveller.send(chat, content, id);
  expect(sent).toMatchObject({ kind: 'text', body: 'I have a fever.', phrasing: { id: 'symptoms-fever' } });
  expect(await socket.next(messageAdded)).toEqual(sent);
  expect(await traveller.send(chat, content, id)).toEqual(sent);
  await expectProblem(traveller.send(chat, content.body, id), 409, 'id_reused');
  expect(await expert.read(chat)).toEqual([sent]);
  expect((await expert.api(chatApi.list)).items[0].lastMessage).toMatchObject(content);
});

test('the queue names the phrase of a local question, and nothing of a medical one', async ({ world }) => {
  const traveller = await world.person();
  const [local, medical] = [await world.person('local_expert'), await world.person('medical_expert')];
  await traveller.send(await traveller.ask(), phrase('basics-toilet'));
  await traveller.send(await traveller.ask('medical'), CARD);
  expect((await local.api(chatApi.queue)).items).toMatchObject([{ phrasing: { id: 'basics-toilet' } }]);
  const { items } = await medical.api(chatApi.queue);
  expect(items.map(({ question, phrasing }) => [question, phrasing])).toEqual([[null, undefined]]);
});

test('a health card goes only from the traveller, into a medical chat', async ({ world }) => {
  for (const category of ['local', 'roadside', 'medical']) {
    const { traveller, expert, chat } = await world.activeChat(category);
    await expectProblem((category === 'medical' ? expert : traveller).send(chat, CARD), 400, 'invalid_input');
    expect(await traveller.send(chat, 'Hello')).toMatchObject({ seq: 1 });
  }
  expect(await stored(world)).not.toMatch(/epilepsy|Hanako/i);
});

test('a sent health card is in the traveller’s export alone, and is erased with their account', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat('medical');
  await traveller.send(chat, CARD);
  const exportOf = async (person) => (await person.api(privacyApi.exportMe)).text();
  expect(await exportOf(traveller)).toContain('condition-epilepsy');
  expect(await exportOf(expert)).not.toMatch(/epilepsy|Hanako/i);
  await traveller.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance();
  expect((await expert.read(chat)).map(isRemoved)).toEqual([true]);
  expect(await stored(world)).not.toMatch(/epilepsy|Hanako/i);
});

test('a sent health card is erased with its chat', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat('medical');
  await traveller.send(chat, CARD);
  await expert.close(chat);
  expect(await stored(world)).toContain('condition-epilepsy');
  await world.advance(91 * DAY_MS);
  expect(await stored(world)).not.toMatch(/epilepsy|Hanako/i);
});
