import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { adminApi } from '../../src/contract/admin.ts';
import { publicPageOf } from '../../src/contract/feed.ts';
import { osmImportApi } from '../../src/contract/map/osm-import.ts';
import { notified } from '../../src/contract/notifications.ts';
import { MINUTE_MS } from '../../src/server/clock.ts';
import { openWorld, test, worldWithPush } from '../support/api.ts';
import { startMailServer } from '../support/mail-server.ts';
import { post } from '../support/posts.ts';
import { wordsOf } from '../support/words.ts';

const [ar, de, en, ja] = ['ar', 'de', 'en', 'ja'].map(wordsOf);
const setLanguage = (person, language) => person.api(accountApi.updateMe, { body: { language } });

/** Reads a path, or posts `body` to it, with this Accept-Language. */
async function askIn(languages, world, person, path, body = undefined) {
  const headers = { 'accept-language': languages, authorization: `Bearer ${await person.getToken()}` };
  const posting = body && {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { ...headers, 'content-type': 'application/json' },
  };
  return (await fetch(`${world.url}/api${path}`, { headers, ...posting })).json();
}

test('callers at the same moment are each refused in their own language, with one code', async ({ world }) => {
  const person = await world.person();
  const asked = ['ja', 'nl, de-AT;q=0.8, en;q=0.5', 'ar-EG', 'nl', '*', ';q=,,'];
  const refusals = await Promise.all(asked.map((each) => askIn(each, world, person, '/conversations/none')));
  expect(refusals).toEqual(
    [ja, de, ar, en, en, en].map((say) => ({
      status: 404,
      code: 'not_found',
      detail: say('That conversation was not found.'),
    })),
  );

  const complaint = async (language) =>
    (
      await askIn(language, world, person, accountApi.signIn.path, {
        email: person.email,
        password: 'wrong',
        deviceKey: 5,
      })
    ).errors;
  expect(await complaint('de')).toEqual([
    { field: 'deviceKey', message: expect.stringContaining('Ungültige Eingabe') },
  ]);
  expect(await complaint('en')).toEqual([{ field: 'deviceKey', message: expect.stringContaining('Invalid input') }]);

  const guess = () => askIn('ja', world, person, accountApi.signIn.path, { email: person.email, password: 'wrong' });
  for (let tries = 0; tries < 5; tries++) await guess();
  expect((await guess()).detail).toBe(
    ja('{reason} Try again in {minutes, plural, one {# minute} other {# minutes}}.', {
      reason: ja('Too many wrong passwords.'),
      minutes: 5,
    }),
  );
});

test('one piece of news reaches each recipient in their language, live and pushed', async () => {
  const { push, world } = await worldWithPush();
  const experts = [];
  for (const language of ['ja', 'ar', null]) {
    const expert = await world.person('medical_expert');
    await setLanguage(expert, language);
    experts.push({ say: wordsOf(language ?? 'en'), device: await push.subscribe(expert), live: await expert.listen() });
  }
  await (await world.person()).ask('medical');
  await world.advance(MINUTE_MS);
  for (const { say, device, live } of experts) {
    const words = { title: say('A traveller is waiting'), body: say('Open the chat to accept it. [a chat]') };
    expect(device.received).toMatchObject([words]);
    expect(await live.next(notified)).toMatchObject(words);
  }
});

test('a reset link is mailed in the language of the account', async () => {
  const { inbox, environment } = await startMailServer();
  const world = await openWorld({ environment });
  const person = await world.person();
  await setLanguage(person, 'ar');
  await world.api(accountApi.requestReset, { body: { email: person.email } });
  await world.advance();
  expect(inbox).toMatchObject([{ subject: ar('Reset your Travel Assistant password') }]);
  expect(inbox[0].text.trim().split('\n\n')).toEqual([
    ar('Open this link within an hour to choose a new password:'),
    expect.stringMatching(/^http[!-~]+$/),
    ar('If you did not ask for this, ignore it. Your password stays as it is.'),
  ]);
});

test('a post’s public page has its reader’s language and direction, and tells caches so', async ({ world }) => {
  const { id } = await post(await world.person());
  const open = (postId, language) =>
    fetch(world.url + publicPageOf(postId), { headers: { 'accept-language': language } });
  const page = await open(id, 'ar');
  expect(page.headers.get('vary')).toMatch(/accept-language/i);
  const text = await page.text();
  expect(text).toContain('<html lang="ar" dir="rtl">');
  expect(text).toContain(ar('Open Travel Assistant'));
  expect(await (await open(id, 'ja')).text()).toMatch(/lang="ja" dir="ltr".*\d{4}年/s);
  expect(await (await open(randomUUID(), 'de')).text()).toContain(de('This post is not available'));
});

test('the audit log is worded for its reader, and keeps the sentences that 0.2.0 stored', async ({ world }) => {
  const admin = await world.person('traveller', { admin: true });
  const { id } = await world.person('local_expert', { available: false });
  await admin.api(adminApi.changeStaff, { params: { id }, body: { role: 'editor' } });
  const older = [
    { id: 'a', at: 2, action: 'region.added', summary: 'Added a region' },
    { id: 'b', at: 1, action: 'listings.imported', summary: 'Imported listings: 3 added, 0 updated' },
  ];
  await world.ctx.db.write(({ sql }) => sql.insertInto('auditLog').values(older).execute());
  for (const language of ['ja', 'en']) {
    const say = wordsOf(language);
    const { items } = await askIn(language, world, admin, adminApi.auditLog.path);
    expect(items.map(({ summary }) => summary)).toEqual([
      say('Role: {before} → {after}', { before: say('Local expert'), after: say('Content editor') }),
      say('Added a region'),
      'Imported listings: 3 added, 0 updated',
    ]);
  }
});

test('why a map import failed in its subprocess is read later in any language', async ({ world }) => {
  const admin = await world.person('traveller', { admin: true });
  const { id } = await admin.api(osmImportApi.start, { params: { id: 'porto' }, body: { from: 'file', sizeBytes: 5 } });
  await admin.api(osmImportApi.sendPart, { params: { id, index: 0 }, file: new Blob(['hello']) });
  await world.advance();
  for (const language of ['de', 'en']) {
    expect((await askIn(language, world, admin, '/admin/regions/porto/import')).latest.outcome).toBe(
      wordsOf(language)(
        'That is not OpenStreetMap data. Use a .osm.pbf or .osm file, and unpack it first if it is an archive.',
      ),
    );
  }
});
