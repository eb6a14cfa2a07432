import { MINUTE_MS } from '../../src/server/clock.ts';
import { bubbles, write } from '../e2e/chat-steps.ts';
import { button, expect, field, signIn, test, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { PORTO } from '../support/world.ts';

const POLL_MS = 15_000;

/** Both sides of a chat in their browsers, once a message has crossed. */
async function openChat(world, phone, category, options = {}) {
  const people = await world.activeChat(category);
  const [traveller, expert] = await Promise.all([phone(people.traveller, options), phone(people.expert)]);
  await button(traveller, new RegExp(people.expert.displayName)).click();
  await button(expert, new RegExp(people.traveller.displayName)).click();
  await write(expert, 'Hello');
  await expect(bubbles(traveller)).toHaveText([/Hello/]);
  await expect(text(traveller, 'Reconnecting…')).toBeHidden();
  return { people, traveller, expert };
}

test('Twilio goes down in a chat: it says so, polls, loses and doubles nothing, and is live again after', async ({
  world,
  phone,
  services: { twilio },
}) => {
  const { people, traveller, expert } = await openChat(world, phone, 'local', {
    prepare: (page) => page.clock.install(),
  });
  const posted = () => twilio.store.find(people.chat.id).messages.map(({ body }) => body);
  expect(posted()).toContain('Hello');

  twilio.goDown();
  await expect(text(traveller, 'Reconnecting…')).toBeVisible();
  await write(traveller, 'Are you there?');
  await expect(bubbles(traveller).last()).toContainText('Sent');
  await write(expert, 'Still here');
  await expect(bubbles(expert).filter({ hasText: 'Still here' })).toContainText(/Sent|Read/);
  await traveller.clock.fastForward(POLL_MS);
  await expect(bubbles(traveller)).toHaveText([/Hello/, /Are you there/, /Still here/]);

  twilio.comeBack();
  for (const page of [traveller, expert]) {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text(page, 'Reconnecting…')).toBeHidden();
  }
  await world.advance(POLL_MS);
  expect(posted()).toEqual(expect.arrayContaining(['Are you there?', 'Still here']));
  // With fetching shut off, only Twilio can bring this one.
  await traveller.route('**/messages?*', () => undefined);
  await write(expert, 'Live again');
  for (const page of [traveller, expert]) {
    await expect(bubbles(page)).toHaveText([/Hello/, /Are you there/, /Still here/, /Live again/]);
  }
});

test('Firebase goes down in a medical chat: it carries on, through a restart too, and only signing in fails', async ({
  world,
  phone,
  services: { firebase, twilio },
}) => {
  const { people, traveller, expert } = await openChat(world, phone, 'medical');
  firebase.goDown();
  await world.advance(10 * MINUTE_MS);
  await traveller.reload();
  await write(traveller, 'I have a rash');
  await expect(bubbles(expert)).toHaveText([/Hello/, /I have a rash/]);
  expect(twilio.received.join()).not.toMatch(/rash|Hello/);

  const second = await phone();
  await field(second, 'E-mail').fill(people.traveller.email);
  await field(second, 'Password').fill(PASSWORD);
  await button(second, 'Sign in').click();
  await expect(text(second, "Can't reach sign-in, try again")).toBeVisible();
  firebase.comeBack();
  await signIn(second, people.traveller);
});

test('Nominatim goes down in a chat: the chat carries on, and a post’s place stays empty and can be typed', async ({
  world,
  phone,
  services: { nominatim },
}) => {
  const { people, traveller } = await openChat(world, phone, 'local', {
    permissions: ['geolocation'],
    geolocation: { latitude: PORTO.lat, longitude: PORTO.lon },
  });
  nominatim.goDown();
  await people.expert.send(people.chat, 'Share a photo of it');
  await expect(bubbles(traveller)).toHaveText([/Hello/, /Share a photo/]);

  await traveller.goto('/compose');
  await button(traveller, /^Add a place/).click();
  await expect(text(traveller, 'No name was found for where you are.')).toBeVisible();
  await field(traveller, 'Or type a place').fill('By the river');
  await button(traveller, 'Use this name').click();

  await expect(button(traveller, /^By the river/)).toBeVisible();

  nominatim.comeBack();
  await traveller.reload();
  await button(traveller, /^(By the river|Add a place)/).click();
  await expect(button(traveller, /^Baixa, Porto/)).toContainText('© OpenStreetMap contributors');
});
