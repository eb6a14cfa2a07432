import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { feedApi } from '../../../src/contract/feed.ts';
import { mediaApi, mediaIdOf } from '../../../src/contract/media.ts';
import { notified } from '../../../src/contract/notifications.ts';
import { DEFAULT_RETENTION_DAYS } from '../../../src/contract/privacy/retention.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { DAY_MS, HOUR_MS } from '../../../src/server/clock.ts';
import { changeUser } from '../../../src/server/features/account/index.ts';
import { expectProblem, test } from '../../support/api.ts';
import { actAs, PASSWORD } from '../../support/people.ts';
import { about, crowd, post, postPhoto, queueOf, readFeed, report, review } from '../../support/posts.ts';

const readPhoto = (person, { photoUrl }) => person.api(mediaApi.read, { params: { id: mediaIdOf(photoUrl) } });
const listed = async (moderator, endpoint) => (await moderator.api(endpoint)).items;

async function leave(world, person) {
  await person.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance();
}

async function comeBack(world, { email }) {
  const body = { email: email.toUpperCase(), password: PASSWORD, displayName: 'New name' };
  const { user, token } = await world.api(accountApi.signUp, { body });
  await world.advance();
  return actAs(world.url, user, async () => token);
}

test('deleting a reported post leaves the report, its evidence and the grounds to suspend', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const editor = await world.person('editor');
  const rude = await postPhoto(author, { text: 'Rude words' });
  await report(reader, rude);
  await author.api(feedApi.remove, { params: rude });

  expect([await readFeed(reader), await listed(author, feedApi.own)]).toEqual([[], []]);
  expect(await queueOf(editor)).toMatchObject([{ deleted: true, text: '', reports: [{ text: 'Rude words' }] }]);
  expect((await readPhoto(editor, rude)).type).toBe('image/jpeg');
  for (const person of [author, reader]) await expectProblem(readPhoto(person, rude), 404, 'not_found');
  await expectProblem(report(editor, rude), 404, 'not_found');
  await editor.api(safetyApi.suspend, about(author));
  await editor.api(safetyApi.reinstate, about(author));

  for (const decision of ['kept', 'removed']) await review(editor, rude, decision);
  expect([await queueOf(editor), await readFeed(reader)]).toEqual([[], []]);
  await expectProblem(readPhoto(editor, rude), 404, 'not_found');
});

test('reports and a suspension outlive the account, and return with its address', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const editor = await world.person('editor');
  const rude = await postPhoto(author, { text: 'Rude words' });
  await report(reader, rude);
  await reader.api(safetyApi.reportUser, about(author));
  await leave(world, author);

  const [waiting] = await queueOf(editor);
  expect(waiting).toMatchObject({ authorName: 'Deleted user', deleted: true, reports: [{ text: 'Rude words' }] });
  expect((await readPhoto(editor, rude)).type).toBe('image/jpeg');
  expect(await listed(editor, safetyApi.userReports)).toMatchObject([{ userId: waiting.authorId }]);
  await editor.api(safetyApi.suspend, about({ id: waiting.authorId }, 'Insults'));

  const again = await comeBack(world, author);
  expect(again.suspensionReason).toBe('Insults');
  await expectProblem(post(again), 403, 'suspended');
  expect(await queueOf(editor)).toMatchObject([{ authorId: again.id, authorSuspended: true }]);
  expect(await listed(editor, safetyApi.suspended)).toMatchObject([{ id: again.id }]);
  expect((await readPhoto(editor, rude)).type).toBe('image/jpeg');
  await leave(world, again);
  expect((await comeBack(world, author)).suspensionReason).toBe('Insults');
});

test('nothing is kept for moderation once it is done, or past the retention period', async ({ world }) => {
  const [cleared, forgotten, staying, reader] = await crowd(world, 4);
  const editor = await world.person('editor');
  const posts = await Promise.all([cleared, forgotten, staying].map((author) => postPhoto(author)));
  for (const each of posts) await report(reader, each);
  await editor.api(safetyApi.suspend, about(forgotten));
  await staying.api(feedApi.remove, { params: posts[2] });
  for (const person of [cleared, forgotten]) await leave(world, person);
  const { traveller, expert, chat } = await world.activeChat('roadside');
  await expert.send(chat, 'Go away');
  await traveller.api(safetyApi.reportChat, about(chat));
  const count = async (table) => (await world.ctx.db.sql.selectFrom(table).selectAll().execute()).length;
  const users = await count('users');

  await review(editor, posts[0], 'kept');
  await world.advance(HOUR_MS);
  expect([await count('formerAccounts'), await count('users')]).toEqual([1, users - 1]);
  await world.advance((DEFAULT_RETENTION_DAYS - 1) * DAY_MS);
  expect([await count('reports'), await count('media')]).toEqual([2, 2]);
  await world.advance(DAY_MS);
  expect(await Promise.all(['formerAccounts', 'reports', 'media', 'users'].map(count))).toEqual([0, 0, 0, users - 2]);
  expect(await listed(editor, safetyApi.userReports)).toMatchObject([{ quotes: [] }]);
  expect((await comeBack(world, forgotten)).suspensionReason).toBeNull();
});

test('administrators get a region’s reports for as long as it has no editor', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const admin = await world.person('traveller', { admin: true, region: 'munich' });
  const told = await admin.listen();
  const spam = await postPhoto(author);
  await report(reader, spam);
  expect(await told.next(notified)).toMatchObject({ path: '/reports' });
  await post(author, { text: 'Now without the photo' }, spam.id);
  expect((await readPhoto(admin, spam)).type).toBe('image/jpeg');

  const editor = await world.person('editor');
  await reader.api(safetyApi.reportUser, about(author));
  expect([await queueOf(admin), await listed(admin, safetyApi.userReports)]).toEqual([[], []]);
  await expectProblem(review(admin, spam, 'removed'), 404, 'not_found');
  await expectProblem(readPhoto(admin, spam), 404, 'not_found');

  await world.ctx.db.write((tx) => changeUser(world.ctx, tx, editor.id, { role: 'traveller' }));
  expect((await told.next(notified)).body).toContain('no editor now');
  await expectProblem(queueOf(editor), 403, 'forbidden');
  await admin.api(safetyApi.suspend, about(author));
  await admin.api(safetyApi.dismissUserReport, { params: (await listed(admin, safetyApi.userReports))[0] });
  expect(await review(admin, spam, 'removed')).toMatchObject({ removed: true });
  expect(await listed(admin, safetyApi.suspended)).toMatchObject([{ id: author.id }]);
  await admin.api(safetyApi.reinstate, about(author));
});
