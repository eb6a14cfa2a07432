import { expect, onTestFinished } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { chatApi } from '../../../src/contract/chat.ts';
import { feedApi } from '../../../src/contract/feed.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { spokenLanguagesApi } from '../../../src/contract/spoken-languages.ts';
import { coverChanged, staffingApi } from '../../../src/contract/staffing.ts';
import { translationApi } from '../../../src/contract/translation.ts';
import { DAY_MS } from '../../../src/server/clock.ts';
import { expectProblem, openWorld, test } from '../../support/api.ts';
import { contentsOf } from '../../support/backups.ts';
import { PASSWORD } from '../../support/people.ts';
import { post } from '../../support/posts.ts';
import { SAYINGS, startTranslator } from '../../support/services/translators.ts';
import { PORTO } from '../../support/world.ts';

const { pharmacy, corner, rash, sunset } = SAYINGS;
const OWN = { TRANSLATOR_IS_OWN: 'true' };

async function withTranslator(environment = {}) {
  const fake = await startTranslator();
  onTestFinished(fake.close);
  return { fake, world: await openWorld({ environment: { ...fake.environment, ...environment } }) };
}

const ofMessage = (reader, { conversationId: id, id: messageId }, language = 'pt') =>
  reader.api(translationApi.ofMessage, { params: { id, messageId }, body: { language } });
const ofPost = (reader, { id }, language = 'ja') =>
  reader.api(translationApi.ofPost, { params: { id }, body: { language } });
const stored = async (world) => JSON.stringify(await contentsOf(world.ctx, []));

async function deleteAccount(world, person) {
  await person.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance();
}

test('a message is translated once for each language, and only its words leave', async () => {
  const { fake, world } = await withTranslator();
  const { traveller, expert, chat } = await world.activeChat();
  const asked = await traveller.send(chat, pharmacy.ja);
  const translated = { outcome: 'translated', text: pharmacy.pt, from: 'ja', original: pharmacy.ja };
  expect(await Promise.all([ofMessage(expert, asked), ofMessage(traveller, asked)])).toEqual([translated, translated]);
  expect(await ofMessage(expert, asked)).toEqual(translated);
  for (const content of ['👍 10:30', { kind: 'location', body: 'My hotel', ...PORTO }])
    expect(await ofMessage(expert, await traveller.send(chat, content))).toEqual({ outcome: 'unneeded' });
  expect(fake.orders.map(({ body }) => body.q)).toEqual([pharmacy.ja]);
  expect(await ofMessage(expert, asked, 'ja')).toEqual({ outcome: 'unneeded' });

  await expert.api(chatApi.handBack, { params: { id: chat.id } });
  await expectProblem(ofMessage(expert, asked), 404, 'not_found');
  const own = await expert.accept(await (await world.person()).ask());
  await expectProblem(ofMessage(expert, { ...asked, conversationId: own.id }), 404, 'not_found');
});

test.for(['medical', 'roadside'])('%s text goes only to the operator’s own translator', async (category) => {
  for (const environment of [{}, { TRANSLATOR_IS_OWN: 'false' }, OWN]) {
    const { fake, world } = await withTranslator(environment);
    const { traveller, expert, chat } = await world.activeChat(category);
    const { outcome } = await ofMessage(expert, await traveller.send(chat, rash.ja));
    expect([outcome, fake.orders.length]).toEqual(environment === OWN ? ['translated', 1] : ['unavailable', 0]);
  }
});

test('messages flow while the translator is silent, and an outage costs no allowance', async () => {
  const { fake, world } = await withTranslator({ TRANSLATOR_DAILY_CHARACTERS: '2000' });
  const { traveller, expert, chat } = await world.activeChat();
  const long = await traveller.send(chat, 'a'.repeat(1500));
  const release = fake.hold();
  const waiting = expectProblem(ofMessage(expert, long), 503, 'translator_failed');
  await fake.ordered(1);
  await expert.send(chat, corner.pt);
  expect(await traveller.read(chat)).toHaveLength(2);
  fake.replies.push([500, {}]);
  release();
  await waiting;
  expect((await ofMessage(expert, long)).outcome).toBe('translated');

  fake.isDown = true;
  await traveller.api(accountApi.updateMe, { body: { language: 'pt' } });
  expect(await ofMessage(expert, await traveller.send(chat, pharmacy.pt))).toEqual({ outcome: 'unavailable' });
});

test('an account’s use is capped by the day, apart from its medical chats and what is translated already', async () => {
  const { world } = await withTranslator({ ...OWN, TRANSLATOR_DAILY_CHARACTERS: '2000' });
  const { traveller, expert, chat } = await world.activeChat();
  const long = await expert.send(chat, 'a'.repeat(1500));
  await ofMessage(traveller, long, 'de');
  await expectProblem(ofMessage(traveller, long, 'fr'), 429, 'daily_limit');
  await ofMessage(expert, long, 'fr');
  expect((await ofMessage(traveller, long, 'fr')).outcome).toBe('translated');
  const medical = await traveller.ask('medical');
  expect((await ofMessage(traveller, await traveller.send(medical, long.body))).outcome).toBe('translated');
  await world.advance(DAY_MS);
  expect((await ofMessage(traveller, long, 'it')).outcome).toBe('translated');
});

test('translations go with a chat’s retention and with their writer’s account, even one under way', async () => {
  const { fake, world } = await withTranslator(OWN);
  const [first, second] = [await world.activeChat('medical'), await world.activeChat('medical')];
  await ofMessage(first.expert, await first.traveller.send(first.chat, pharmacy.ja));
  await ofMessage(first.traveller, await first.expert.send(first.chat, corner.pt), 'ja');
  await ofPost(first.expert, await post(second.traveller, { text: sunset.pt }));
  const told = await second.traveller.send(second.chat, rash.ja);
  await ofMessage(second.expert, told);
  for (const words of [pharmacy.pt, corner.ja, sunset.ja, rash.pt]) expect(await stored(world)).toContain(words);

  const release = fake.hold();
  const late = expectProblem(ofMessage(second.expert, told, 'de'), 409, 'changed');
  await fake.ordered(5);
  await deleteAccount(world, second.traveller);
  release();
  await late;
  await deleteAccount(world, first.expert);
  for (const words of [rash.ja, rash.pt, sunset.ja, corner.ja]) expect(await stored(world)).not.toContain(words);

  await ofMessage(first.traveller, (await first.traveller.read(first.chat))[0]);
  expect(await stored(world)).toContain(pharmacy.pt);
  await first.traveller.close(first.chat);
  await world.advance(91 * DAY_MS);
  expect(await stored(world)).not.toContain(pharmacy.pt);
});

test('an edited post is translated afresh, and a deleted or blocked one not at all', async () => {
  const { fake, world } = await withTranslator();
  const [author, reader, blocked] = [await world.person(), await world.person(), await world.person()];
  const posted = await post(author, { text: sunset.pt });
  expect((await ofPost(reader, posted)).text).toBe(sunset.ja);
  await author.api(safetyApi.block, { params: { id: blocked.id } });
  await expectProblem(ofPost(blocked, posted), 404, 'not_found');

  const release = fake.hold();
  const late = expectProblem(ofPost(reader, posted, 'de'), 409, 'changed');
  await fake.ordered(2);
  await post(author, { text: corner.pt }, posted.id);
  release();
  await late;
  expect(await stored(world)).not.toMatch(/Ribeira|リベイラ/);
  expect((await ofPost(reader, posted)).text).toBe(corner.ja);

  await author.api(feedApi.remove, { params: { id: posted.id } });
  await expectProblem(ofPost(reader, posted), 404, 'not_found');
  expect(await stored(world)).not.toContain(corner.ja);
});

test('a traveller learns which languages are on duty, and the queue shows theirs', async ({ world }) => {
  const traveller = await world.person();
  const [ana, rui] = [await world.person('local_expert'), await world.person('local_expert', { available: false })];
  const speak = (person, languages) => person.api(spokenLanguagesApi.set, { body: { languages } });
  const onDuty = async () =>
    (await traveller.api(staffingApi.cover, { params: { id: 'porto' } })).items.map(({ languages }) => languages);
  const { next } = await traveller.listen();
  expect(await speak(ana, ['PT-BR', 'pt', 'iw', 'yue'])).toEqual({ languages: ['he', 'pt', 'yue'] });
  await next(coverChanged);
  for (const code of ['xx', 'und', 'Korean', '']) await expectProblem(speak(ana, [code]), 400, 'invalid_input');
  await speak(rui, ['ko', 'pt']);
  expect(await onDuty()).toEqual([['he', 'pt', 'yue'], [], []]);
  await rui.api(staffingApi.renewShift);
  await next(coverChanged);
  await traveller.api(safetyApi.block, { params: { id: ana.id } });
  expect(await onDuty()).toEqual([['ko', 'pt'], [], []]);

  await traveller.api(accountApi.updateMe, { body: { language: 'ja' } });
  await traveller.ask();
  expect((await rui.api(chatApi.queue)).items).toMatchObject([{ language: 'ja' }]);
});
