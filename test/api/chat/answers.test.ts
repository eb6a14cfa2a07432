import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, inject } from 'vitest';
import { answersApi } from '../../../src/contract/answers.ts';
import { chatApi, isRemoved, messageAdded } from '../../../src/contract/chat.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { privateWalksApi } from '../../../src/contract/private-walks.ts';
import { tipsApi } from '../../../src/contract/tips.ts';
import { walkaboutsApi } from '../../../src/contract/walkabouts.ts';
import { evaluate, importCities } from '../../answers/evaluation.ts';
import { cardOf, longestWord, offerOf, offerTip, TIP } from '../../support/answers.ts';
import { expectProblem, test } from '../../support/api.ts';
import { hasRealData } from '../../support/files.ts';
import { putGuide, putListing } from '../../support/listings.ts';
import { at, createTown, importInto, toXml } from '../../support/osm.ts';
import { PASSWORD } from '../../support/people.ts';
import { PORTO } from '../../support/world.ts';

const ask = (person, q, query = {}, id = 'porto') =>
  person.api(answersApi.answer, { params: { id }, query: { q, ...query } });
const review = (editor, { id }, decision) => editor.api(tipsApi.review, { params: { id }, body: { decision } });
const walkOf = (traveller, { id }, body = {}) => traveller.api(privateWalksApi.fromChat, { params: { id }, body });
const deleteAccount = (person) => person.api(privacyApi.deleteMe, { body: { password: PASSWORD } });

async function exportOf(person) {
  const files = unzipSync(new Uint8Array(await (await person.api(privacyApi.exportMe)).arrayBuffer()));
  return Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join('');
}

test('an answer follows the region’s listings and published guides as they change', async ({ world }) => {
  const traveller = await world.person();
  expect(await ask(traveller, 'pharmacy')).toMatchObject({ urgent: false, offerHelp: false, items: [] });
  await putListing(world, { name: 'Lusa', category: 'health', type: 'pharmacy', hours: 'Mo-Fr 09:00-19:00' });
  await putGuide(world, { title: 'Pharmacies at night' });
  await putGuide(world, { title: 'Pharmacy secrets', status: 'draft' });
  expect((await ask(traveller, 'pharmacy', { ...PORTO, at: '2027-01-12T12:00Z' })).items).toMatchObject([
    { name: 'Lusa', type: 'pharmacy', openNow: true, distanceM: 0 },
    { kind: 'guide', name: 'Pharmacies at night' },
  ]);
  expect((await ask(traveller, 'pharmacy', {}, 'munich')).items).toEqual([]);
  expect((await ask(traveller, 'she is not breathing')).urgent).toBe(true);
  expect(await ask(traveller, 'mein Kind atmet nicht')).toMatchObject({ offerHelp: true, items: [] });
  await expectProblem(ask(traveller, 'pharmacy', { lat: 41 }), 400, 'invalid_input', 'lon');
  await expectProblem(ask(traveller, 'a'.repeat(1601)), 400, 'invalid_input', 'q');
  await expectProblem(ask(traveller, 'pharmacy', {}, 'nowhere'), 404, 'not_found');
});

test('a card arrives live, and a retry stores it once', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const [card, id, socket] = [cardOf(await putListing(world), 'Sit upstairs.'), randomUUID(), await traveller.listen()];
  expect(await expert.send(chat, card, id)).toEqual(await expert.send(chat, card, id));
  expect(await socket.next(messageAdded)).toMatchObject(card);
  await expectProblem(expert.send(chat, { ...card, card: { ...card.card, id: 'other' } }, id), 409, 'id_reused');
  expect(await traveller.read(chat)).toMatchObject([card]);
});

test('a chat’s places become a private walk along the streets, in order, with the expert’s notes', async ({
  world,
}) => {
  const town = createTown();
  town.way(
    [
      [0, 0],
      [0, 3],
      [3, 3],
      [3, 6],
    ],
    { highway: 'footway' },
  );
  await importInto(world, toXml(town.items()));
  const { traveller, expert, chat } = await world.activeChat();
  const far = await putListing(world, { name: 'Far', hours: 'Mo off', ...at(3, 6) });
  await expert.send(chat, cardOf(far, 'Go at dusk.'));
  await expert.send(chat, cardOf(await putListing(world, { regionId: 'munich' })));
  await expectProblem(walkOf(traveller, chat), 409, 'too_few_places');

  await traveller.send(chat, cardOf(await putListing(world, { name: 'Near', ...at(0, 0) }), 'My own words'));
  await expert.send(chat, cardOf(await putListing(world, { name: 'Middle', ...at(3, 3) })));
  await expert.send(chat, cardOf(far, 'Book ahead.'));
  const walk = await walkOf(traveller, chat, { start: at(0, -1) });
  expect(walk).toMatchObject({ isPrivate: true, straightTo: [], distanceM: expect.closeTo(918, -1) });
  expect(walk.stops).toMatchObject([
    { title: 'Near', transcript: '' },
    { title: 'Middle' },
    { title: 'Far', transcript: 'Go at dusk.\n\nBook ahead.', hours: 'Mo off' },
  ]);
  await expectProblem(expert.api(walkaboutsApi.get, { params: walk }), 404, 'not_found');
  expect((await ask(traveller, 'a walking tour')).items).toEqual([]);

  const back = await walkOf(traveller, chat, { start: at(3, 7) });
  expect([back.id, back.stops[0].title]).toEqual([walk.id, 'Far']);
  for (const { id } of [far, await putListing(world)]) await traveller.api(exploreApi.addFavourite, { params: { id } });
  expect(await traveller.api(privateWalksApi.fromFavourites, { params: { id: 'porto' }, body: {} })).toMatchObject({
    stopCount: 2,
  });
});

test('a tip is found only while it is approved, with its author and the date of the reply', async ({ world }) => {
  const [active, editor] = await Promise.all([world.activeChat(), world.person('editor')]);
  const found = async () => (await ask(active.traveller, 'do I need to validate metro tickets?')).items;
  const call = { params: { id: randomUUID() }, body: await offerOf(active) };
  await world.advance(60_000);
  const tip = await active.expert.api(tipsApi.offer, call);
  expect(await found()).toEqual([]);
  await review(editor, tip, 'approved');
  expect(await active.expert.api(tipsApi.offer, call)).toMatchObject({ status: 'approved' });
  await expectProblem(
    active.expert.api(tipsApi.offer, { ...call, body: { ...call.body, body: 'Else' } }),
    409,
    'id_reused',
  );
  const [{ sentAt }] = await active.traveller.read(active.chat);
  expect(await found()).toEqual([
    {
      kind: 'tip',
      id: tip.id,
      name: TIP.title,
      description: TIP.body,
      authorName: active.expert.displayName,
      writtenAt: sentAt,
    },
  ]);
  await review(editor, tip, 'declined');
  expect(await found()).toEqual([]);
});

test('nothing that a traveller wrote can be offered as a tip', async ({ world }) => {
  const [traveller, expert] = await Promise.all([
    world.person('traveller', { name: 'Zélia Test' }),
    world.person('local_expert'),
  ]);
  const chat = await expert.accept(await traveller.ask());
  const question = await traveller.send(chat, 'We are at the Ribeira hostel until Friday. Ring 912 345 678');
  const own = await offerOf({ expert, chat });
  const offer = (changes) => expert.api(tipsApi.offer, { params: { id: randomUUID() }, body: { ...own, ...changes } });
  await expectProblem(offer({ messageId: question.id }), 403, 'forbidden');
  for (const body of [
    'Hi zelia! Take the tram.',
    'As you are AT the Ribeira hostel, until Friday, walk.',
    'I rang 912-345-678.',
  ])
    await expectProblem(offer({ body }), 400, 'travellers_words', 'body');
  expect(await offer({ body: 'The Ribeira hostel is near the tram.' })).toMatchObject({ status: 'offered' });
});

test('cards, walks and tips are exported, and go with their owner’s account', async ({ world }) => {
  const [active, editor] = await Promise.all([world.activeChat(), world.person('editor')]);
  const { traveller, expert, chat } = active;
  await traveller.send(chat, cardOf(await putListing(world, { name: 'Where I sleep' })));
  await expert.send(chat, cardOf(await putListing(world, { name: 'Advised', lat: 41.15 }), 'Lovely.'));
  await walkOf(traveller, chat);
  await review(editor, await offerTip(active), 'approved');
  expect(await exportOf(traveller)).toMatch(/"title": ?"Where I sleep"/);
  expect(await exportOf(traveller)).toContain('A walk from your chat');
  expect(await exportOf(expert)).toContain(TIP.title);

  await deleteAccount(traveller);
  await world.advance();
  const [attached, advised] = (await expert.api(chatApi.messages, { params: chat })).items;
  expect([isRemoved(attached), attached.card, advised.card.title]).toEqual([true, undefined, 'Advised']);
  expect(await world.ctx.db.sql.selectFrom('walkabouts').select('id').execute()).toEqual([]);
  await deleteAccount(expert);
  await world.advance();
  expect(await world.ctx.db.sql.selectFrom('tips').select('id').execute()).toEqual([]);
});

// The database makes no difference to it.
test.skipIf(!hasRealData || inject('postgresUrl'))(
  'the labelled questions over Porto and Munich meet their targets',
  { timeout: 180_000 },
  async ({ world }) => {
    await importCities(world);
    const tally = await evaluate(await world.person());
    for (const isHeldOut of [false, true]) {
      expect(tally('place', isHeldOut).share).toBeGreaterThanOrEqual(0.9);
      expect(tally('urgent', isHeldOut).share).toBe(1);
      expect(tally('nothing', isHeldOut).share).toBeGreaterThanOrEqual(0.9);
    }
  },
);

test('a tip may not repeat an address that follows the longest possible word', async ({ world }) => {
  const active = await world.activeChat();
  await active.traveller.send(active.chat, `${longestWord(1580)} zelia@example.org`);
  const tip = { ...TIP, body: 'Write to zelia@example.org for tickets.' };
  await expectProblem(offerTip(active, tip), 400, 'travellers_words', 'body');
});
