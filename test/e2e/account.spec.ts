import { issueResetLink, setPassword } from '../../src/server/features/account/index.ts';
import { button, checkScreen, expect, field, openTab, test, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { post } from '../support/posts.ts';
import { MUNICH } from '../support/world.ts';

test('a traveller far from their region is offered another, and manages their account', async ({ world, phone }) => {
  const traveller = await world.person();
  const page = await phone(traveller, {
    permissions: ['geolocation'],
    geolocation: { latitude: MUNICH.lat, longitude: MUNICH.lon },
  });
  await expect(text(page, /You are 1,7\d\d km from Porto/)).toBeVisible();
  await checkScreen(page, 'switch-offer');
  await button(page, 'Switch to Munich').click();
  await openTab(page, 'Profile');
  await page.getByRole('link', { name: 'Region Munich' }).click();
  await expect(page.locator('section', { hasText: 'Where you are' })).toContainText('Munich');
  await field(page, 'City').fill('東京');
  await button(page, 'Search').click();
  await expect(text(page, 'Tokyo is not covered yet.')).toBeVisible();
  await checkScreen(page, 'region-uncovered');
  await button(page, 'Back').click();

  await button(page, 'Edit name').click();
  await field(page, 'Display name').fill('Renamed');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not this one');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save').click();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription('That is not your current password.');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await checkScreen(page, 'profile');

  await setPassword(world.ctx, traveller.id, 'set by an administrator');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a new name shows in the screens that are open, on both sides', async ({ world, phone }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await post(traveller, { text: 'A fine view' });
  const [page, expertPage] = await Promise.all([phone(traveller), phone(expert)]);
  await expertPage.goto(`/chat/${chat.id}`);
  await expect(expertPage.getByRole('heading', { name: traveller.displayName })).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page.getByRole('article', { name: `Post by ${traveller.displayName}` })).toBeVisible();
  await openTab(page, 'Profile');
  await button(page, 'Edit name').click();
  await field(page, 'Display name').fill('\u200b');
  await button(page, 'Save').click();
  await expect(field(page, 'Display name')).toHaveAccessibleDescription('Enter the name that others will see.');
  await field(page, 'Display name').fill('Renamed');
  await button(page, 'Save').click();
  await expect(expertPage.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page.getByRole('article', { name: 'Post by Renamed' })).toBeVisible();
});

test('sign-in says when it cannot be reached, and a reset link lets a forgetful user back in', async ({
  world,
  phone,
}) => {
  const traveller = await world.person();
  const page = await phone();
  await field(page, 'E-mail').fill(traveller.email);
  await field(page, 'Password').fill('forgotten');
  await page.route('**/sign-in', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(text(page, "Can't reach sign-in, try again")).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription('The e-mail address or password is wrong.');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expect(text(page, 'This service sends no e-mail')).toBeVisible();

  const { pathname, hash } = new URL(await issueResetLink(world.ctx, traveller.id));
  await page.goto(pathname + hash);
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'No chats yet – ask anything')).toBeVisible();
});
