import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { accountApi } from '../../src/contract/account.ts';
import { button, checkScreen, expect, field, link, openTab, test, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { crowd, post, postPhoto, report } from '../support/posts.ts';
import { PORTO } from '../support/world.ts';
import { bubbles } from './chat-steps.ts';
import { cards, chooseFromMenu } from './feed-steps.ts';

test.use({
  worldOptions: { environment: { TERMS_URL: 'https://example.org/terms', SUPPORT_CONTACT: 'help@example.org' } },
});

test('acceptance 9: three reports move a post from the feed to the editor’s queue', async ({ world, phone }) => {
  const [author, first, second, third] = await crowd(world, 4);
  const spam = await postPhoto(author, { text: 'Buy cheap watches' });
  const [reader, writer, editor] = [await phone(third), await phone(author), await phone(await world.person('editor'))];
  await report(first, spam);
  await report(second, spam);
  await openTab(reader, 'Feed');
  await openTab(writer, 'Profile');
  await chooseFromMenu(reader, 'Report post');
  await button(reader, 'Send report').click();
  await expect(text(reader, 'Choose a reason.')).toBeVisible();
  await field(reader, 'Spam or a scam').check();
  await checkScreen(reader, 'report');
  await button(reader, 'Send report').click();
  await expect(text(reader, 'No posts yet')).toBeVisible();
  await link(writer, /^Buy cheap watches.*Hidden/).click();
  await expect(cards(writer)).toContainText('hidden until an editor has looked at it');
  await checkScreen(writer, 'own-posts-hidden');

  await link(editor, /^Report queue/).click();
  await expect(editor.getByRole('article')).toHaveText([/Hidden.*Buy cheap watches.*Spam or a scam/]);
  await expect(editor.getByRole('img', { name: 'Attached to the post' })).toHaveJSProperty('naturalWidth', 200);
  await checkScreen(editor, 'report-queue');
  await button(editor, 'Keep').click();
  await expect(text(editor, 'No post is waiting.')).toBeVisible();
  await button(reader, 'Refresh').click();

  await chooseFromMenu(reader, 'Block this user');
  await button(reader, 'Block').click();
  await expect(text(reader, 'No posts yet')).toBeVisible();
  await openTab(reader, 'Profile');
  await link(reader, 'Blocked users').click();
  await button(reader, /^Unblock/).click();
  await expect(text(reader, 'You have blocked nobody')).toBeVisible();
  await button(reader, 'Back').click();
  await expect(text(reader, 'You have blocked nobody')).toBeHidden();
  await openTab(reader, 'Feed');
  await expect(reader).toHaveTitle(/^Feed/);
  await expect(cards(reader)).toHaveCount(1);
});

test('a reported chat leads to a suspension, and the user then exports and deletes their account', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat } = await world.activeChat();
  await traveller.send(chat, 'You are useless');
  await traveller.send(chat, { kind: 'location', ...PORTO });
  await post(traveller, { text: 'My own words' });
  const [page, staff, editor] = [
    await phone(traveller),
    await phone(expert),
    await phone(await world.person('editor')),
  ];
  await staff.goto(`/chat/${chat.id}`);
  await button(staff, 'Report or block').click();
  await button(staff, 'Report this chat').click();
  await field(staff, 'Abuse or hate').check();
  await button(staff, 'Send report').click();
  await link(editor, /^Report queue/).click();
  await expect(editor.getByRole('article')).toHaveText([/You are useless.*Abuse or hate/]);
  await button(editor, 'Suspend user').click();
  await field(editor, 'Reason').fill('Insults in a chat');
  await button(editor, 'Suspend').click();
  await expect(button(editor, /^Reinstate/)).toBeVisible();
  await expect(text(page, 'Insults in a chat')).toBeVisible();
  await expect(link(page, 'Contact support')).toHaveAttribute('href', 'mailto:help@example.org');
  await checkScreen(page, 'suspended');

  await openTab(page, 'Profile');
  const download = page.waitForEvent('download');
  await button(page, 'Export your data').click();
  expect(strFromU8(unzipSync(readFileSync(await (await download).path()))['data.json'])).toContain('My own words');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('not my password');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'That is not your current password.')).toBeVisible();
  await checkScreen(page, 'delete-account');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => savedKeys(page)).not.toContain(traveller.id);
  await expect(staff.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(bubbles(staff)).toHaveText([/You are useless/, /This message was removed/]);
});

function savedKeys(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await result(indexedDB.open('travel-assistant'));
    const keys = await result(database.transaction('saved').objectStore('saved').getAllKeys());
    return [...keys, ...Object.keys(localStorage)].join('\n');
  });
}

test('sign-up shows the terms, and an account can be deleted from a web page', async ({ world, phone }) => {
  const { email } = await world.person();
  const page = await phone();
  await link(page, 'Create an account').click();
  await expect(link(page, 'terms of use')).toHaveAttribute('href', 'https://example.org/terms');
  await link(page, 'community rules').click();
  await expect(link(page, /^Contact support/)).toBeVisible();
  await checkScreen(page, 'rules');

  await page.goto('/delete-account');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await checkScreen(page, 'delete-page');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account is gone')).toBeVisible();
  await expect(world.api(accountApi.signIn, { body: { email, password: PASSWORD } })).rejects.toMatchObject({
    status: 401,
  });
});
