import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accountApi, accountChanged } from '../../../src/contract/account.ts';
import { chatApi, conversationChanged, messageAdded, queueChanged, typingStarted } from '../../../src/contract/chat.ts';
import { CLOSE_TOKEN_REFUSED } from '../../../src/contract/realtime.ts';
import { MINUTE_MS } from '../../../src/server/clock.ts';
import { expectProblem, test } from '../../support/api.ts';
import { uploadPhoto } from '../../support/files.ts';
import { openSocket } from '../../support/people.ts';

const FAMILY = '👨‍👩‍👧‍👦';
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const queueOf = async (staff) => (await staff.api(chatApi.queue)).items;

async function allPages(person, endpoint, input = {}) {
  const items = [];
  for (let cursor = undefined; cursor !== null; ) {
    const page = await person.api(endpoint, { ...input, query: { cursor } });
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

test('each category is queued for its own role and region, and only a local question is shown', async ({ world }) => {
  const traveller = await world.person();
  for (const [category, role] of [
    ['local', 'local_expert'],
    ['medical', 'medical_expert'],
    ['roadside', 'operator'],
  ]) {
    const staff = await world.person(role);
    const { next } = await staff.listen();
    const chat = await traveller.ask(category);
    await next(queueChanged);
    await traveller.send(chat, 'My question');
    expect(await queueOf(staff)).toMatchObject([
      { id: chat.id, category, question: category === 'local' ? 'My question' : null },
    ]);
    expect(await queueOf(await world.person(role, { region: 'munich' }))).toEqual([]);
  }
});

test('many taps at once make one conversation, and a new one only after it is closed', async ({ world }) => {
  const traveller = await world.person();
  const [first, ...repeats] = await times(10, () => traveller.ask());
  expect(repeats.map(({ id }) => id)).toEqual(repeats.map(() => first.id));
  await traveller.close(first);
  expect((await traveller.ask()).id).not.toBe(first.id);
});

test('of experts who accept at the same moment one wins, and the rest cannot read it', async ({ world }) => {
  const experts = await times(4, () => world.person('local_expert'));
  for (const traveller of await times(5, () => world.person())) {
    const chat = await traveller.ask();
    const outcomes = await Promise.all(
      experts.map((expert) =>
        expert.accept(chat).then(
          () => 'won',
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.toSorted()).toEqual(['taken', 'taken', 'taken', 'won']);
    expect(await traveller.ask()).toMatchObject({ status: 'active', expertId: experts[outcomes.indexOf('won')].id });
    await expectProblem(experts[outcomes.indexOf('taken')].read(chat), 404, 'not_found');
  }
});

test('asking again in another region moves a waiting chat to its queue, and leaves an answered one', async ({
  world,
}) => {
  const { traveller, chat: answered } = await world.activeChat();
  const [inPorto, inMunich] = [
    await world.person('medical_expert'),
    await world.person('medical_expert', { region: 'munich' }),
  ];
  const { id } = await traveller.ask('medical');
  const sockets = [await inPorto.listen(), await inMunich.listen()];
  await traveller.api(accountApi.updateMe, { body: { regionId: 'munich' } });
  expect(await traveller.ask('medical')).toMatchObject({ id, regionId: 'munich' });
  for (const socket of sockets) await socket.next(queueChanged);
  expect([await queueOf(inPorto), await queueOf(inMunich)]).toMatchObject([[], [{ id }]]);
  expect(await traveller.ask()).toMatchObject({ id: answered.id, regionId: 'porto' });
});

test('an expert must be available to accept', async ({ world }) => {
  const expert = await world.person('local_expert', { available: false });
  const chat = await (await world.person()).ask();
  await expectProblem(expert.accept(chat), 409, 'unavailable');
  await expert.api(accountApi.updateMe, { body: { available: true } });
  expect((await expert.accept(chat)).status).toBe('active');
});

test('a message resent after a lost reply is stored once, and the same words typed again twice', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const id = randomUUID();
  const [stored, ...retries] = await times(5, () => traveller.send(chat, 'hi', id));
  expect(retries).toEqual(retries.map(() => stored));
  await traveller.send(chat, 'hi');
  expect(await expert.read(chat)).toMatchObject([
    { seq: 1, body: 'hi' },
    { seq: 2, body: 'hi' },
  ]);

  await expectProblem(traveller.send(chat, 'something else', id), 409, 'id_reused');
  await expectProblem(expert.send(chat, 'hi', id), 409, 'id_reused');
  await expert.close(chat);
  expect(await traveller.send(chat, 'hi', id)).toEqual(stored);
  await expectProblem(traveller.send(chat, 'too late'), 409, 'closed');
});

test('messages sent at once from both sides are numbered with no gap, and read in pages', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const sent = await times(130, (n) => (n % 2 ? traveller : expert).send(chat, `Message ${n}`));
  const stored = await allPages(expert, chatApi.messages, { params: chat });
  expect(stored.map(({ seq }) => seq)).toEqual(sent.map((_, n) => n + 1));
  expect(stored).toEqual(sent.toSorted((a, b) => a.seq - b.seq));
  expect(await traveller.read(chat, { after: 128 })).toEqual(stored.slice(128));
});

test('a message holds 1,600 characters as a reader counts them', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const { next } = await expert.listen();
  await traveller.send(chat, FAMILY.repeat(1600));
  expect((await next(messageAdded)).body).toBe(FAMILY.repeat(1600));
  for (const body of ['a'.repeat(1601), '   ', '\ud800', `e${'\u0301'.repeat(60_000)}`]) {
    await expectProblem(traveller.send(chat, body), 400, 'invalid_input', 'body');
  }
  await expectProblem(traveller.send(chat, { kind: 'location', lat: 91, lon: 0 }), 400, 'invalid_input', 'lat');
});

test('the list shows unread counts and the last message, and a read mark never goes back', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const { next } = await expert.listen();
  const summary = async () => (await traveller.api(chatApi.list)).items[0];
  const markRead = (seq) => traveller.api(chatApi.markRead, { params: chat, body: { seq } });
  await expert.send(chat, 'One');
  await expert.send(chat, 'Two');
  await traveller.send(chat, 'Three');
  expect(await summary()).toMatchObject({ unread: 2, lastMessage: { body: 'Three' }, expertName: expert.displayName });
  await markRead(99);
  await next(conversationChanged, (changed) => changed.travellerReadSeq === 3);
  await markRead(1);
  await expert.send(chat, 'Four');
  expect(await summary()).toMatchObject({ unread: 1, travellerReadSeq: 3 });
});

test('long lists continue with no repeat: the queue oldest first, one’s chats open first', async ({ world }) => {
  const expert = await world.person('local_expert');
  const asked = await times(55, async () => (await world.person()).ask());
  const queue = await allPages(expert, chatApi.queue);
  expect(queue.map(({ id }) => id).sort()).toEqual(asked.map(({ id }) => id).sort());
  expect(queue.map(({ queuedAt }) => queuedAt)).toEqual(asked.map(({ queuedAt }) => queuedAt).sort());

  const [oldest, ...rest] = await Promise.all(queue.map(expert.accept));
  await Promise.all(rest.map(expert.close));
  const own = await allPages(expert, chatApi.list);
  expect(own[0].id).toBe(oldest.id);
  expect(own.map(({ id }) => id).sort()).toEqual(asked.map(({ id }) => id).sort());
  await expectProblem(expert.api(chatApi.list, { query: { cursor: 'nonsense' } }), 400, 'invalid_input', 'cursor');
});

test('a chat is rated from 1 to 5 once it is closed', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const rate = (rating) => traveller.api(chatApi.rate, { params: chat, body: { rating } });
  await expectProblem(rate(5), 409, 'not_closed');
  await expert.close(chat);
  for (const rating of [0, 6, 2.5]) await expectProblem(rate(rating), 400, 'invalid_input', 'rating');
  expect(await rate(4)).toMatchObject({ status: 'closed', rating: 4 });
});

test('a socket hears of a conversation only if it belongs to a participant', async ({ world }) => {
  const people = {
    owner: await world.person(),
    stranger: await world.person('traveller', { admin: true }),
    assigned: await world.person('local_expert'),
    unassigned: await world.person('local_expert'),
    otherRole: await world.person('medical_expert'),
    otherRegion: await world.person('local_expert', { region: 'munich' }),
  };
  const sockets = await Promise.all(Object.values(people).map((person) => person.listen()));
  const signedOut = await openSocket(world.url, 'no token');
  const chat = await people.assigned.accept(await people.owner.ask());
  await people.owner.api(chatApi.typing, { params: chat });
  await people.owner.send(chat, 'Private');

  const heard = {};
  const kinds = [conversationChanged, messageAdded, queueChanged, typingStarted].map(({ type }) => type);
  for (const [index, [name, person]] of Object.entries(people).entries()) {
    // A socket keeps order, so this event comes after any that leaked.
    await person.api(accountApi.updateMe, { body: { displayName: 'Last' } });
    await sockets[index].next(accountChanged);
    heard[name] = kinds.filter((kind) => sockets[index].events.some(({ type }) => type === kind));
  }
  expect(heard).toEqual({
    owner: ['conversation', 'message'],
    stranger: [],
    assigned: kinds,
    unassigned: ['queue'],
    otherRole: [],
    otherRegion: [],
  });
  expect([await signedOut.closed, signedOut.events]).toEqual([CLOSE_TOKEN_REFUSED, []]);
});

test('a socket whose token has expired is closed rather than told', async ({ world }) => {
  const traveller = await world.person();
  const chat = await traveller.ask();
  const { closed, events } = await traveller.listen();
  await world.advance(15 * MINUTE_MS);
  await traveller.send(chat, 'From another device');
  expect(await closed).toBe(CLOSE_TOKEN_REFUSED);
  expect(events.map(({ type }) => type)).not.toContain(messageAdded.type);
});

test('a refused or repeated message spoils none of those that arrive with it', async ({ world }) => {
  const [closed, repeated, foreign, ...fine] = await times(8, () => world.activeChat());
  const id = randomUUID();
  await closed.expert.close(closed.chat);
  await repeated.traveller.send(repeated.chat, 'hi', id);
  const outcomes = await Promise.allSettled([
    ...fine.map(({ traveller, chat }) => traveller.send(chat, 'hi')),
    closed.traveller.send(closed.chat, 'hi'),
    repeated.traveller.send(repeated.chat, 'hi', id),
    fine[0].traveller.send(foreign.chat, 'hi'),
  ]);
  expect(outcomes.map(({ value, reason }) => value?.seq ?? reason.code)).toEqual([
    1,
    1,
    1,
    1,
    1,
    'closed',
    1,
    'not_found',
  ]);
  expect(await foreign.traveller.send(foreign.chat, 'hi')).toMatchObject({ seq: 1 });
});

test('closing a chat again, as after a lost reply, changes nothing', async ({ world }) => {
  const { traveller, chat } = await world.activeChat();
  const closed = await traveller.close(chat);
  expect(await traveller.close(chat)).toEqual(closed);
});

test('nobody can send another’s upload, or move a photo from one chat to another', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const image = { kind: 'image', body: await uploadPhoto(traveller) };
  await expectProblem(expert.send(chat, image), 400, 'invalid_input', 'body');
  expect(await traveller.send(chat, image)).toMatchObject({ seq: 1 });
  await expectProblem(traveller.send(await traveller.ask('medical'), image), 400, 'invalid_input', 'body');
});
