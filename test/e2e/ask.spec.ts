import { button, checkScreen, expect, field, test, text } from '../support/browser.ts';
import { sidewaysPhoto } from '../support/files.ts';
import { PORTO } from '../support/world.ts';
import { attach, attachPhoto, bubbles, write } from './chat-steps.ts';

test('acceptance 1: signing up leads to the region picker, then to an empty Ask', async ({ phone }) => {
  const page = await phone();
  await expect(button(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await field(page, 'Display name').fill('Test traveller');
  await field(page, 'E-mail').fill('traveller@example.org');
  await field(page, 'Password').fill('seven77');
  await button(page, 'Sign up').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.');
  await checkScreen(page, 'sign-up');
  await field(page, 'Password').fill('eight888');
  await button(page, 'Sign up').click();

  await expect(page.getByRole('heading', { name: 'Choose a region' })).toBeVisible();
  await field(page, 'City').fill('Oporto');
  await button(page, 'Search').click();
  await expect(text(page, 'Results for “Oporto”')).toBeVisible();
  await checkScreen(page, 'region-picker');
  await button(page, /^Porto/)
    .first()
    .click();
  await expect(text(page, 'No chats yet – ask anything')).toBeVisible();
  await expect(page.locator('ion-tab-button')).toHaveText(['Ask', 'Explore', 'Map', 'Feed', 'Profile']);
  await checkScreen(page, 'ask-empty');
});

test('acceptance 2: Local advice waits for an expert, who sees it in their queue', async ({ world, phone }) => {
  const traveller = await phone(await world.person());
  const expert = await phone(await world.person('local_expert'));
  await expect(text(expert, 'Nobody is waiting')).toBeVisible();

  await button(traveller, /^Local advice/).click();
  await expect(text(traveller, 'Waiting for an expert…')).toBeVisible();
  await expect(button(expert, 'Accept')).toBeVisible();
  await write(traveller, 'Where do people here go for dinner on a Monday?');
  await expect(text(expert, 'Where do people here go for dinner on a Monday?')).toBeVisible();
  await checkScreen(traveller, 'chat-waiting');
  await checkScreen(expert, 'staff-queue');
});

test('acceptance 3: an accepted chat is active, and messages arrive live on both sides', async ({ world, phone }) => {
  const traveller = await phone(await world.person('traveller', { name: 'Test traveller' }), {
    permissions: ['geolocation'],
    geolocation: { latitude: PORTO.lat, longitude: PORTO.lon },
  });
  const expert = await phone(await world.person('local_expert', { name: 'Test expert' }));
  await button(traveller, /^Local advice/).click();
  await button(expert, 'Accept').click();
  await expect(traveller.getByRole('heading', { name: 'Test expert' })).toBeVisible();
  await expect(text(traveller, 'Waiting for an expert…')).toBeHidden();

  // A key that is pressed before both sides have joined the chat at Twilio shows nothing, so the expert types on.
  await expect(async () => {
    await field(expert, 'Message').press('a');
    await expect(text(traveller, 'Test expert is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await write(expert, 'Olá! <b>How</b> can I help?');
  await expect(bubbles(traveller)).toHaveText([/Olá! <b>How<\/b> can I help\?/]);
  await write(traveller, 'What is this building?');
  await attachPhoto(traveller, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() });
  await expect(bubbles(expert).getByRole('img', { name: 'Shared in the chat' })).toHaveJSProperty('naturalHeight', 300);
  await attach(traveller, 'Share my location');
  await expect(bubbles(expert).last()).toContainText('41.14567, -8.61093');
  await expect(bubbles(traveller).last()).toContainText('Read');
  await checkScreen(traveller, 'chat-active');

  await button(traveller, 'Back').click();
  await write(expert, 'That is São Bento station.');
  await expect(button(traveller, /^Test expert/)).toContainText(/That is São Bento station.*1 unread.*Active/);
  await checkScreen(traveller, 'ask-chats');
});

test('acceptance 4: tapping Local advice again opens the same chat', async ({ world, phone }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await expert.send(chat, 'Welcome back');
  const page = await phone(traveller);
  const expertPage = await phone(expert);
  await button(page, /^Local advice/).click();
  await expect(page).toHaveURL(`/chat/${chat.id}`);
  await expect(bubbles(page)).toHaveText([/Welcome back/]);
  await button(page, 'Back').click();
  await expect(button(page, /Active|Waiting$/)).toHaveCount(1);
  await expect(text(expertPage, 'Nobody is waiting')).toBeVisible();
});
