import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { chatApi } from '../../../src/contract/chat.ts';
import { feedApi, postModerated, publicPageOf } from '../../../src/contract/feed.ts';
import { mediaApi, mediaIdOf } from '../../../src/contract/media.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { expectProblem, test } from '../../support/api.ts';
import { requestHelp } from '../../support/assist.ts';
import { about, crowd, post, postPhoto, queueOf, readFeed, report, review, smile } from '../../support/posts.ts';

const readPhoto = (person, url) => person.api(mediaApi.read, { params: { id: mediaIdOf(url) } });
const statusesOf = (world, { id, photoUrl }) =>
  Promise.all([publicPageOf(id), photoUrl].map(async (path) => (await fetch(world.url + path)).status));

test('one user counts once, the third hides a post, an edit does not unhide it, and keeping does', async ({
  world,
}) => {
  const [author, first, second, third, ...others] = await crowd(world, 7);
  const editor = await world.person('editor');
  const told = await author.listen();
  const rude = await postPhoto(author, { text: 'Rude words' });
  await Promise.all([1, 2, 3].map(() => report(first, rude)));
  await report(second, rude);
  expect(await readFeed(third)).toHaveLength(1);
  await report(third, rude);
  expect(await told.next(postModerated)).toEqual({ postId: rude.id, outcome: 'hidden' });
  expect(await statusesOf(world, rude)).toEqual([404, 401]);
  await expectProblem(readPhoto(third, rude.photoUrl), 404, 'not_found');
  await expectProblem(smile(third, rude), 404, 'not_found');

  const polite = await postPhoto(author, { text: 'Kind words' }, rude.id);
  expect(await readFeed(third)).toEqual([]);
  expect((await author.api(feedApi.own)).items).toMatchObject([{ hidden: true }]);
  const asReported = { text: 'Rude words', photoUrl: rude.photoUrl, reason: 'Spam' };
  expect(await queueOf(editor)).toMatchObject([{ text: 'Kind words', reports: [asReported, asReported, asReported] }]);
  expect((await readPhoto(editor, rude.photoUrl)).type).toBe('image/jpeg');

  await review(editor, rude, 'kept');
  expect((await told.next(postModerated)).outcome).toBe('kept');
  expect(await statusesOf(world, polite)).toEqual([200, 200]);
  await expectProblem(readPhoto(editor, rude.photoUrl), 404, 'not_found');
  for (const each of [first, second, third]) await expectProblem(report(each, rude), 409, 'already_kept');
  expect([await queueOf(editor), (await readFeed(third)).length]).toEqual([[], 1]);

  for (const each of others) await report(each, rude);
  expect(await readFeed(third)).toEqual([]);
  await review(editor, rude, 'removed');
  expect(await statusesOf(world, polite)).toEqual([404, 404]);
  await expectProblem(post(author, {}, rude.id), 409, 'removed');
  await expectProblem(review(editor, rude, 'kept'), 409, 'not_reported');
});

test('three simultaneous reports hide every post, and the queue pages through them all', async ({ world }) => {
  const [author, ...reporters] = await crowd(world, 4);
  const editor = await world.person('editor');
  const once = await post(author);
  await report(reporters[0], once);
  const posts = await Promise.all(Array.from({ length: 21 }, () => post(author)));
  for (const each of posts) await Promise.all(reporters.map((reporter) => report(reporter, each)));
  expect(await readFeed(author)).toMatchObject([{ id: once.id }]);
  const { items, next } = await editor.api(safetyApi.reportedPosts);
  const rest = await editor.api(safetyApi.reportedPosts, { query: { cursor: next } });
  expect([...items, ...rest.items].map(({ id }) => id)).toEqual([...posts, once].map(({ id }) => id));
});

test('of two editors who disagree at once, one wins', async ({ world }) => {
  const [author, reporter] = await crowd(world, 2);
  const editors = [await world.person('editor'), await world.person('editor')];
  const disputed = await post(author);
  await report(reporter, disputed);
  const outcomes = await Promise.allSettled([
    review(editors[0], disputed, 'kept'),
    review(editors[1], disputed, 'removed'),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await readFeed(reporter)).toHaveLength(outcomes[0].status === 'fulfilled' ? 1 : 0);
});

test('a block parts two people in the feed and in local advice, until it is lifted', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  const [, theirs] = [await post(traveller), await post(expert)];
  await traveller.api(safetyApi.block, about(expert));
  expect(await readFeed(traveller)).toMatchObject([{ authorId: traveller.id }]);
  expect(await readFeed(expert)).toMatchObject([{ id: theirs.id }]);
  expect((await traveller.api(safetyApi.blocked)).items).toEqual([{ id: expert.id, displayName: expert.displayName }]);
  await expectProblem(expert.send(chat, 'Still there?'), 409, 'closed');

  const next = await traveller.ask();
  expect((await expert.api(chatApi.queue)).items).toEqual([]);
  await expectProblem(expert.accept(next), 409, 'taken');
  await traveller.api(safetyApi.unblock, about(expert));
  expect((await expert.accept(next)).status).toBe('active');
  expect(await readFeed(traveller)).toHaveLength(2);
});

test.for(['medical', 'roadside'])('no block, report or suspension takes away %s help', async (category, { world }) => {
  const { traveller, expert, chat } = await world.activeChat(category);
  const editor = await world.person('editor');
  await expert.api(safetyApi.reportChat, about(chat));
  await expert.api(safetyApi.block, about(traveller));
  await editor.api(safetyApi.suspend, about(traveller));
  await traveller.send(chat, 'Still here');
  await traveller.close(chat);
  await traveller.ask(category);
  const [waiting] = (await expert.api(chatApi.queue)).items;
  expect((await expert.accept(waiting)).status).toBe('active');
  expect((await requestHelp(traveller)).status).toBe('open');
});

test('a suspended local expert goes off duty, and their travellers return to the queue', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await traveller.api(safetyApi.reportChat, about(chat));
  await (await world.person('editor')).api(safetyApi.suspend, about(expert));
  expect(await traveller.api(chatApi.get, about(chat))).toMatchObject({ status: 'queued', returnReason: 'left' });
  expect(await expert.api(accountApi.getMe)).toMatchObject({ available: false });
  expect((await expert.api(chatApi.queue)).items).toEqual([]);
  await expectProblem(expert.api(accountApi.updateMe, { body: { available: true } }), 403, 'suspended');
});

test('a suspension needs a report, and takes away the feed and local advice until it ends', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const editor = await world.person('editor');
  const [own, other] = [await postPhoto(author), await post(reader)];
  const chat = await author.ask();
  await expectProblem(editor.api(safetyApi.suspend, about(author)), 404, 'not_found');
  await report(reader, own);
  await editor.api(safetyApi.suspend, about(author, 'Spam, twice'));

  expect(await readFeed(reader)).toMatchObject([{ id: other.id }]);
  expect(await statusesOf(world, own)).toEqual([404, 401]);
  expect((await author.api(chatApi.get, about(chat))).status).toBe('closed');
  for (const act of [() => post(author), () => smile(author, other), () => report(author, other), () => author.ask()])
    await expectProblem(act(), 403, 'suspended');
  expect((await editor.api(safetyApi.suspended)).items).toMatchObject([{ id: author.id, reason: 'Spam, twice' }]);
  await editor.api(safetyApi.reinstate, about(author));
  expect(await readFeed(reader)).toHaveLength(2);
});

test.for([
  ['local', ['Go away']],
  ['medical', []],
  ['roadside', []],
])('the report of a %s chat quotes %j', async ([category, quotes], { world }) => {
  const { traveller, expert, chat } = await world.activeChat(category);
  const editor = await world.person('editor');
  await traveller.send(chat, 'My own words');
  await expert.send(chat, 'Go away');
  await traveller.api(safetyApi.reportChat, about(chat));
  const { items } = await editor.api(safetyApi.userReports);
  expect(items).toMatchObject([{ userId: expert.id, about: 'chat', reason: 'Rude', quotes }]);
  expect(JSON.stringify(items)).not.toContain(traveller.id);
});
