import { accountApi } from '../../src/contract/account.ts';
import { createClient } from '../../src/contract/client.ts';
import { issueResetLink, loadUser } from '../../src/server/features/account/index.ts';
import { issueInvitation } from '../../src/server/features/invitations/index.ts';
import { button, checkScreen, expect, field, openTab, signIn, test, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';

function open(page, link) {
  const { pathname, hash } = new URL(link);
  return page.goto(pathname + hash);
}

/** The keys of all that the app has stored for one account. */
const keptFor = (page, { id }) =>
  page.evaluate(async (userId) => {
    const ask = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await ask(indexedDB.open('travel-assistant'));
    const saved = await ask(database.transaction('saved').objectStore('saved').getAllKeys());
    return [...saved, ...Object.keys(localStorage)].filter((key) => key.includes(userId));
  }, id);

test('a newcomer joins by invitation, signs out with no signal, and gets back in past a stranger’s guesses', async ({
  world,
  phone,
  services,
}) => {
  const post = { role: 'operator', dutyRegionId: 'porto', admin: false, note: '' };
  const email = 'operator@example.org';
  const page = await phone();
  await open(page, (await issueInvitation(world.ctx, null, post)).url);
  await field(page, 'Display name').fill('Test operator');
  await checkScreen(page, 'invitation');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up and accept').click();
  await expect(text(page, 'Welcome to the team')).toBeVisible();
  await checkScreen(page, 'invitation-accepted');
  await button(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Available' }).click();
  const { id } = await world.ctx.db.sql.selectFrom('users').select('id').executeTakeFirstOrThrow();
  const isOnDuty = async () => (await loadUser(world.ctx.db.sql, id)).available === 1;
  await expect.poll(isOnDuty).toBe(true);

  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.context().setOffline(true);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect([await keptFor(page, { id }), await isOnDuty()]).toEqual([[], true]);
  await page.context().setOffline(false);
  await expect.poll(isOnDuty).toBe(false);

  // Firebase counts wrong passwords itself.
  if (services.firebase) return;
  const guess = () => world.api(accountApi.signIn, { body: { email, password: 'a guess' } });
  await Promise.allSettled(Array.from({ length: 5 }, guess));
  await expect(guess()).rejects.toMatchObject({ status: 429 });
  await signIn(page, { email });
});

test('another’s reset link warns, leaves nothing of the first account, and is known to be used', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat } = await world.activeChat('medical');
  await expert.send(chat, 'Private advice');
  const other = await world.person();
  const page = await phone(traveller);
  await page.goto(`/chat/${chat.id}`);
  await expect(text(page, 'Private advice')).toBeVisible();
  const { token } = JSON.parse(await page.evaluate((id) => localStorage.getItem(`tokens ${id}`), traveller.id));
  await expect.poll(async () => (await keptFor(page, traveller)).length).toBeGreaterThan(2);

  const link = await issueResetLink(world.ctx, other.id);
  await open(page, link);
  await expect(text(page, `You are signed in as ${traveller.email}`)).toBeVisible();
  await checkScreen(page, 'reset-other-account');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'No chats yet – ask anything')).toBeVisible();
  await expect.poll(() => keptFor(page, traveller)).toEqual([]);
  const leftBehind = createClient({ serverUrl: world.url, getToken: async () => token });
  await expect.poll(() => leftBehind(accountApi.getMe).catch(({ status }) => status)).toBe(401);

  await open(page, link);
  await expect(text(page, 'This link has expired or was used')).toBeVisible();
  await expect(field(page, 'New password')).toHaveCount(0);
  await checkScreen(page, 'reset-used');

  // One's own link ends the session in which it is opened, and must leave the new one.
  await open(page, await issueResetLink(world.ctx, other.id));
  await field(page, 'New password').fill('yet another password');
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'No chats yet – ask anything')).toBeVisible();
  await openTab(page, 'Profile');
  await page.reload();
  await expect(text(page, other.email)).toBeVisible();
});
