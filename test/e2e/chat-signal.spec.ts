import sharp from 'sharp';
import { HOUR_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { button, checkScreen, expect, field, openTab, signIn, test, text } from '../support/browser.ts';
import { sidewaysPhoto } from '../support/files.ts';
import { attach, attachPhoto, bubbles, openChat, write } from './chat-steps.ts';

test('a lost reply doubles nothing, and what is written offline survives a restart and goes once, in order', async ({
  world,
  phone,
}) => {
  const { page, signal, expert, chat } = await openChat(world, phone);
  await page.route('**/messages/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await write(page, 'hi');
  await write(page, 'hi');
  await expect(bubbles(page)).toHaveText([/hi.*Sent/, /hi.*Sent/]);

  await signal.cut();
  await write(page, 'A');
  await attachPhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() });
  await expect(bubbles(page)).toHaveCount(4);
  await write(page, 'B');
  await expect(bubbles(page)).toHaveCount(5);
  await field(page, 'Message').fill('Half a thought');
  await expect(text(page, 'Reconnecting…')).toBeVisible();
  await checkScreen(page, 'chat-offline');
  await page.reload();
  await expect(bubbles(page)).toHaveText([/hi/, /hi/, /A.*Pending/, /Pending/, /B.*Pending/]);
  await expect(field(page, 'Message')).toHaveValue('Half a thought');

  signal.isCut = false;
  await expect(bubbles(page)).toHaveText([/hi/, /hi/, /A.*Sent/, /Sent/, /B.*Sent/]);
  expect((await expert.read(chat)).map(({ kind, body }) => (kind === 'text' ? body : kind))).toEqual([
    'hi',
    'hi',
    'A',
    'image',
    'B',
  ]);

  await attachPhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('just some text') });
  await expect(text(page, /Not sent.*not a photo/)).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
});

test('after a chat was closed unseen, all of it appears, and the unsent message can go to a new one', async ({
  world,
  phone,
}) => {
  const { page, signal, expert, chat } = await openChat(world, phone);
  await signal.cut();
  await write(page, 'Are you there?');
  await write(page, 'Hello?');
  for (let n = 1; n <= 40; n++) await expert.send(chat, `Tip ${n}.`);
  await expert.close(chat);
  signal.isCut = false;

  await expect(bubbles(page)).toHaveText([
    ...Array.from({ length: 40 }, (_, n) => new RegExp(`Tip ${n + 1}\\.`)),
    'Are you there?',
    'Hello?',
  ]);
  await button(page, 'Rate 4 of 5').click();
  await expect(text(page, 'You rated it 4 of 5')).toBeVisible();
  await expect(text(page, /^Not sent/)).toHaveCount(2);
  await checkScreen(page, 'chat-closed');
  await button(page, 'Send in a new chat').last().click();
  await expect(text(page, 'Waiting for an expert…')).toBeVisible();
  await expect(bubbles(page)).toHaveText([/Are you there\?.*Sent/, /Hello\?.*Sent/]);
});

test('on a weak signal a photo is sent small or withdrawn, a rough fix says so, and Ask still leads to help', async ({
  world,
  phone,
}) => {
  const geolocation = { latitude: 41.15, longitude: -8.61, accuracy: 3000 };
  const options = { category: 'medical', permissions: ['geolocation'], geolocation };
  const { page, signal, expert, chat } = await openChat(world, phone, options);
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  const large = sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'grey', noise } });
  const photo = {
    name: 'large.jpg',
    mimeType: 'image/jpeg',
    buffer: await large.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  };
  await page.route('**/api/media', () => undefined, { times: 1 });
  await attachPhoto(page, photo);
  const pending = bubbles(page).getByRole('img', { name: 'Shared in the chat' });
  await expect(pending).toHaveJSProperty('naturalWidth', 1200);
  await expect(pending).toHaveJSProperty('naturalHeight', 1600);
  await attach(page, 'Share my location');
  await expect(bubbles(page)).toHaveText([/Pending/, /Rough location, to about 3(\.0)? km.*Pending/]);
  await checkScreen(page, 'chat-slow-photo');
  await button(page, 'Don’t send this photo').click();
  await expect(bubbles(page)).toHaveText([/Rough location.*Sent/]);
  await attachPhoto(page, photo);
  await expect(bubbles(page)).toHaveText([/Rough location/, /Sent/]);
  expect((await expert.read(chat)).map(({ kind }) => kind)).toEqual(['location', 'image']);

  await button(page, 'Back').click();
  await signal.cut();
  await button(page, /^Medical/).click();
  await expect(page).toHaveURL(`/chat/${chat.id}`);
  await button(page, 'Back').click();
  await button(page, /^Roadside/).click();
  await expect(page.getByRole('link', { name: 'Call 112' })).toBeVisible();
  await expect(page).toHaveURL('/emergency');
});

test('with a slow clock, another zone and jumbled events, order and times are the server’s', async ({
  world,
  phone,
}) => {
  const prepare = (page) => page.clock.install({ time: Date.now() - 3 * HOUR_MS });
  const { page, signal, expert, chat } = await openChat(world, phone, { prepare, timezoneId: 'Asia/Tokyo' });
  const held = [];
  signal.onEvent = (frame, deliver) => {
    if (JSON.parse(frame).type !== 'message') return deliver(frame);
    if (held.push(frame) === 3) for (const index of [2, 0, 1, 1]) deliver(held[index]);
  };
  const sent = [await expert.send(chat, 'Zero'), await expert.send(chat, 'One'), await expert.send(chat, 'Two')];
  const inPorto = (at) => new Date(at).toLocaleTimeString('en-GB', { timeZone: 'Europe/Lisbon', timeStyle: 'short' });
  await expect(bubbles(page)).toHaveText(sent.map(({ body, sentAt }) => new RegExp(body + inPorto(sentAt))));
  await expect(text(page, '· Porto time').first()).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Medical/).click();
  await expect(text(page, /Experts advise only.*call the emergency number/)).toBeVisible();
  const notice = text(page, 'Still finding an expert – for emergencies call the emergency number');
  for (const [ms, count] of [
    [MINUTE_MS, 0],
    [MINUTE_MS, 1],
  ]) {
    await world.advance(ms);
    await page.clock.fastForward(ms);
    await expect(notice).toHaveCount(count);
  }
  await checkScreen(page, 'chat-medical');
});

test('with no socket the poll brings messages, and after a long sleep the chat carries on signed in', async ({
  world,
  phone,
}) => {
  const { page, signal, expert, chat, traveller } = await openChat(world, phone, {
    prepare: (each) => each.clock.install(),
  });
  await write(page, 'Hello');
  await expert.send(chat, 'Hello to you');
  await expect(bubbles(page)).toHaveCount(2);
  await signal.cut();
  Object.assign(signal, { isCut: false, blocksSockets: true });
  await expect(text(page, 'Reconnecting…')).toBeVisible();
  await expert.send(chat, 'By the poll');
  await page.clock.fastForward(15_000);
  await expect(bubbles(page).last()).toContainText('By the poll');

  await world.advance(20 * MINUTE_MS);
  await traveller.send(chat, 'From another device');
  signal.blocksSockets = false;
  await page.clock.fastForward(20 * MINUTE_MS);
  await expect(bubbles(page).last()).toContainText('From another device');
  await expect(text(page, 'Reconnecting…')).toBeHidden();
});

test('nothing of one user’s unsent medical message is shown, kept or sent after they sign out', async ({
  world,
  phone,
}) => {
  const { page, signal, expert, chat } = await openChat(world, phone, { category: 'medical' });
  await write(page, 'Symptom one');
  await expect(bubbles(page)).toHaveText([/Sent/]);
  await page.route('**/messages/*', (route) => route.abort());
  await write(page, 'Symptom two');
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await signal.cut();
  await button(page, 'Sign out').click();
  await expect(text(page, '1 message has not been sent')).toBeVisible();
  await checkScreen(page, 'sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.unroute('**/messages/*');
  signal.isCut = false;
  await signIn(page, await world.person());
  await page.goBack();
  await expect(text(page, /No chats yet|That conversation was not found/)).toBeVisible();
  expect(await page.content()).not.toContain('Symptom');
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain('Symptom');
  expect((await expert.read(chat)).map(({ body }) => body)).toEqual(['Symptom one']);
});

test('a long history opens at its end, loads earlier pages, and stays usable above a keyboard', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat } = await world.activeChat();
  await Promise.all(Array.from({ length: 129 }, () => expert.send(chat, 'Earlier')));
  await expert.send(chat, 'The latest');
  const page = await phone(traveller, { viewport: { width: 360, height: 640 } });
  await button(page, /^Local advice/).click();
  await expect(bubbles(page)).toHaveCount(100);
  await field(page, 'Message').focus();
  await page.setViewportSize({ width: 360, height: 340 });
  for (const part of [field(page, 'Message'), button(page, 'Send'), bubbles(page).last()])
    await expect(part).toBeInViewport({ ratio: 0.95 });

  await field(page, 'Message').fill('a'.repeat(1601));
  await expect(text(page, 'at most 1,600 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await page.setViewportSize({ width: 360, height: 640 });
  await bubbles(page).first().scrollIntoViewIfNeeded();
  await expect(bubbles(page)).toHaveCount(130);
});
