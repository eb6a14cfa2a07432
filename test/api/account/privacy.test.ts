import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { strFromU8, unzipSync } from 'fflate';
import { expect, vi } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { escalationApi } from '../../../src/contract/assist/escalation.ts';
import { chatApi, isRemoved } from '../../../src/contract/chat.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { mediaIdOf } from '../../../src/contract/media.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { CLOSE_TOKEN_REFUSED } from '../../../src/contract/realtime.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { staffingApi } from '../../../src/contract/staffing.ts';
import { walkaboutsApi } from '../../../src/contract/walkabouts.ts';
import { HOUR_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { savePrivateWalk } from '../../../src/server/features/walkabouts/index.ts';
import { expectProblem, test } from '../../support/api.ts';
import { BREAKDOWN, requestHelp, setStatus } from '../../support/assist.ts';
import { uploadPhoto } from '../../support/files.ts';
import { putListing } from '../../support/listings.ts';
import { actAs, PASSWORD } from '../../support/people.ts';
import { about, crowd, post, postPhoto, queueOf, readFeed, report, review, smile } from '../../support/posts.ts';
import { publishWalk, STOPS } from '../../support/walks.ts';

const deleteAccount = (person, password = PASSWORD) => person.api(privacyApi.deleteMe, { body: { password } });

/** Where each of `traces` is found: in any row of any table, or in the name or bytes of any file. */
async function search(world, traces) {
  const { sql } = world.ctx.db;
  const places = new Map();
  for (const { name } of await sql.introspection.getTables()) {
    places.set(name, Buffer.from(JSON.stringify(await sql.selectFrom(name).selectAll().execute())));
  }
  for (const file of readdirSync(world.folder, { recursive: true, withFileTypes: true })) {
    if (file.isFile())
      places.set(file.name, Buffer.concat([Buffer.from(file.name), readFileSync(join(file.parentPath, file.name))]));
  }
  return traces.flatMap((trace) =>
    [...places].filter(([, bytes]) => bytes.includes(trace)).map(([name]) => [trace, name]),
  );
}

/** A traveller who has used every part of the product, and all that could identify them. */
async function busyTraveller(world) {
  const user = await world.person('traveller', { name: 'Distinctive Name' });
  const [friend, foe] = await crowd(world, 2);
  const [local, medic, operator, editor] = await Promise.all(
    ['local_expert', 'medical_expert', 'operator', 'editor'].map((role) => world.person(role)),
  );
  const own = await postPhoto(user, { text: 'trace-post', photoAlt: 'trace-alt', placeName: 'trace-place' });
  const friends = await post(friend);
  await Promise.all([smile(user, friends), smile(foe, friends), smile(friend, own), report(foe, own)]);
  await report(user, friends, 'trace-reason');
  await user.api(safetyApi.reportUser, about(foe, 'trace-complaint'));
  await foe.api(safetyApi.reportUser, about(user, 'trace-accusation'));
  await user.api(safetyApi.block, about(foe));
  await foe.api(safetyApi.block, about(user));
  await user.api(exploreApi.addFavourite, { params: await putListing(world) });

  const chat = await local.accept(await user.ask());
  const [chatPhoto, unused] = [await uploadPhoto(user), await uploadPhoto(user)];
  await user.send(chat, 'Where can I eat?');
  await user.send(chat, { kind: 'image', body: chatPhoto });
  await user.send(chat, { kind: 'location', body: 'trace-hotel', lat: 41.123456, lon: -8.654321 });
  await local.send(chat, 'At the market');
  const medical = await medic.accept(await user.ask('medical'));
  await user.send(medical, 'trace-symptom');
  await medic.api(escalationApi.escalate, { params: medical });
  await savePrivateWalk(world.ctx, {
    id: randomUUID(),
    ownerId: user.id,
    regionId: 'porto',
    title: 'trace-walk',
    stops: STOPS,
  });
  await setStatus(operator, await requestHelp(user, { note: 'trace-note', lat: 41.123456 }), 'accepted');
  await editor.api(safetyApi.suspend, about(user, 'trace-suspension'));

  const words = 'post alt place reason complaint accusation hotel symptom note suspension walk'.split(' ');
  const photos = [own.photoUrl, chatPhoto, unused].map(mediaIdOf);
  const traces = [
    user.id,
    user.email,
    user.displayName,
    BREAKDOWN.phone,
    '41.123456',
    ...photos,
    ...words.map((word) => `trace-${word}`),
  ];
  return { user, friend, local, editor, chat, photos, traces };
}

test('deleting an account leaves only what moderation needs, and then no trace in any table or file', async ({
  world,
}) => {
  const { user, friend, local, editor, chat, photos, traces } = await busyTraveller(world);
  expect(new Set((await search(world, traces)).map(([trace]) => trace))).toEqual(new Set(traces));
  await deleteAccount(user);
  await world.advance();
  await world.advance(MINUTE_MS);
  const reported = ['post', 'alt', 'place', 'accusation', 'suspension'].map((word) => `trace-${word}`);
  expect(new Set((await search(world, traces)).map(([trace]) => trace))).toEqual(new Set([...reported, photos[0]]));
  const [waiting] = await queueOf(editor);
  await review(editor, waiting, 'removed');
  await editor.api(safetyApi.dismissUserReport, { params: (await editor.api(safetyApi.userReports)).items[0] });
  await editor.api(safetyApi.reinstate, { params: { id: waiting.authorId } });
  await world.advance(HOUR_MS);
  await world.advance(MINUTE_MS);
  expect(await search(world, traces)).toEqual([]);

  expect(await world.ctx.db.sql.selectFrom('escalations').selectAll().execute()).toEqual([]);
  expect(await readFeed(friend)).toMatchObject([{ authorId: friend.id, smileCount: 1 }]);
  expect(await local.api(chatApi.get, { params: chat })).toMatchObject({
    status: 'closed',
    travellerName: 'Deleted user',
  });
  expect((await local.read(chat)).map((message) => [message.seq, isRemoved(message) || message.body])).toEqual([
    [1, 'Where can I eat?'],
    [2, true],
    [3, true],
    [4, 'At the market'],
  ]);
});

test.for(['medical', 'roadside'])(
  'when an expert in %s leaves, the traveller is back in the queue',
  async (category, { world }) => {
    const { traveller, expert, chat } = await world.activeChat(category);
    await expert.send(chat, 'Hello');
    if (category === 'roadside') await setStatus(expert, await requestHelp(traveller), 'accepted');
    await expert.api(staffingApi.saveReply, { params: { id: randomUUID() }, body: { text: 'trace-reply' } });
    await deleteAccount(expert);
    await world.advance();
    await world.advance(MINUTE_MS);
    expect(await traveller.api(chatApi.get, { params: chat })).toMatchObject({ status: 'queued', expertId: null });
    expect(await search(world, [expert.id, expert.email, expert.displayName, 'trace-reply'])).toEqual([]);
  },
);

test('an editor’s published work outlives their account, with no link to it', async ({ world }) => {
  const [editor, reader] = [await world.person('editor'), await world.person()];
  const walk = await publishWalk(world, editor);
  const disputed = await post(reader);
  await report(editor, disputed);
  await review(editor, disputed, 'kept');
  await deleteAccount(editor);
  await world.advance();
  await world.advance(MINUTE_MS);
  expect(await search(world, [editor.id, editor.email, editor.displayName])).toEqual([]);
  const { stops } = await reader.api(walkaboutsApi.get, { params: walk });
  expect((await fetch(world.url + stops[0].audioUrl)).status).toBe(200);
});

test('tokens stop at once, and an interrupted deletion finishes after a restart', async ({ world }) => {
  const user = await world.person();
  await postPhoto(user);
  const { token, refreshToken } = await world.api(accountApi.signIn, {
    body: { email: user.email, password: PASSWORD },
  });
  const phone = actAs(world.url, user, async () => token);
  const { closed } = await phone.listen();
  await expectProblem(deleteAccount(phone, 'not my password'), 403, 'wrong_password', 'password');

  await world.ctx.jobs.stop();
  await deleteAccount(phone);
  await expectProblem(phone.api(accountApi.getMe), 401, 'unauthorised');
  await expectProblem(world.api(accountApi.refresh, { body: { refreshToken } }), 401, 'unauthorised');
  expect(await closed).toBe(CLOSE_TOKEN_REFUSED);
  expect(await search(world, [user.id])).not.toEqual([]);

  await world.restart();
  vi.spyOn(world.ctx.identity, 'remove').mockRejectedValueOnce(new Error('The identity service is down'));
  for (let turn = 0; turn < 3; turn++) await world.advance(MINUTE_MS);
  expect(await search(world, [user.id, user.email])).toEqual([]);
  expect(readdirSync(join(world.folder, 'media'))).toEqual([]);
  await world.api(accountApi.signUp, { body: { email: user.email, password: PASSWORD, displayName: 'Back again' } });
});

test('the export holds what the user wrote and uploaded, and no secret or report against them', async ({ world }) => {
  const { user, photos, traces } = await busyTraveller(world);
  const files = unzipSync(new Uint8Array(await (await user.api(privacyApi.exportMe)).arrayBuffer()));
  const data = strFromU8(files['data.json']);
  expect(traces.filter((trace) => !data.includes(trace))).toEqual(['trace-accusation']);
  expect(data).not.toContain('argon2');
  expect(Object.keys(files).sort()).toEqual(['data.json', ...photos.map((id) => `files/${id}.jpeg`).sort()]);
  for (const { file } of JSON.parse(data).uploads) expect([...files[file].slice(0, 2)]).toEqual([0xff, 0xd8]);
});

test('an export that is cut off closes the file that it was reading', async ({ world }) => {
  const user = await world.person();
  await postPhoto(user);
  const endless = new Readable({ read: () => setImmediate(() => endless.push(Buffer.alloc(50_000))) });
  vi.spyOn(world.ctx.media, 'read').mockResolvedValue(endless);
  const headers = { authorization: `Bearer ${await user.getToken()}` };
  const { body } = await fetch(`${world.url}/api/me/export`, { headers });
  await expect.poll(() => endless.readableDidRead).toBe(true);
  await body.cancel();
  await expect.poll(() => endless.destroyed, { timeout: 20_000 }).toBe(true);
});
