import sharp from 'sharp';
import { accountApi } from '../../src/contract/account.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { MINUTE_MS } from '../../src/server/clock.ts';
import { button, checkScreen, expect, field, link, test, text } from '../support/browser.ts';
import { attach, attachPhoto, bubbles, createSignal, openChat, write } from './chat-steps.ts';

test('what was unsent or half typed when the expert closed shows on Ask, and goes on in a new chat', async ({
  world,
  phone,
}) => {
  const { page, signal, traveller, expert, chat } = await openChat(world, phone);
  await signal.cut();
  await write(page, 'Is it open today?');
  await field(page, 'Message').fill('And what about');
  await button(page, 'Close').click();
  await expect(text(page, '1 message of yours has not been sent yet')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await expect(button(page, /Pending: Is it open today\?/)).toBeVisible();

  await expert.close(chat);
  signal.isCut = false;
  await page.reload();
  const row = button(page, /Not sent: Is it open today\?.*Closed/);
  await expect(row).toBeVisible();
  await checkScreen(page, 'ask-unsent');
  await row.click();
  await expect(bubbles(page)).toHaveText(['Is it open today?', /And what about.*Draft/]);
  await expect(text(page, 'This chat is closed.')).toBeVisible();
  await expect(text(page, 'How was it?')).toBeHidden();
  await checkScreen(page, 'chat-left-over');
  await button(page, 'Continue in a new chat').click();
  await expect(bubbles(page)).toHaveText([/Is it open today\?.*Sent/]);
  await expect(field(page, 'Message')).toHaveValue('And what about');

  // Ask's own button carries it too, and of impatient taps the last opens one screen.
  await expert.close(await expert.accept(await traveller.ask()));
  await expect(bubbles(page).last()).toContainText('Draft');
  await button(page, 'Back').click();
  await expect(button(page, /Draft: And what about/)).toBeVisible();
  const starts = [];
  await page.route('**/api/conversations', (route) =>
    route.request().method() === 'POST' ? starts.push(route) : route.fallback(),
  );
  for (const name of [/^Medical/, /^Local advice Where/, /^Local advice Where/]) await button(page, name).click();
  await expect.poll(() => starts.length).toBe(2);
  for (const start of starts) await start.fulfill({ response: await start.fetch() });
  await expect(field(page, 'Message')).toHaveValue('And what about');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/ask');
  await expect(button(page, /Draft: And what about.*Waiting/)).toBeVisible();
  expect(starts).toHaveLength(2);

  await page.evaluate(() => {
    navigator.geolocation.watchPosition = navigator.geolocation.getCurrentPosition = (_onFix, onError) => {
      addEventListener('no-fix', () => onError({ code: 2 }));
      return 0;
    };
  });
  await button(page, /Draft: And what about/).click();
  await attach(page, 'Share my location');
  await button(page, 'Back').click();
  await expect(field(page, 'Message')).toBeHidden();
  await page.evaluate(() => dispatchEvent(new Event('no-fix')));
  await expect(text(page, 'Your location was not sent.')).toBeVisible();
});

test('an expert whose chat was requeued is told of the unsent reply, and sends it on taking the chat again', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat } = await world.activeChat('medical');
  const signal = createSignal();
  const page = await phone(expert, { prepare: signal.prepare });
  await button(page, new RegExp(traveller.displayName)).click();
  await expect(field(page, 'Message')).toBeVisible();
  await signal.cut();
  await write(page, 'Sit down and rest');
  await button(page, 'Back').click();
  await world.advance(3 * MINUTE_MS);
  signal.isCut = false;
  await page.reload();
  await button(page, /An earlier chat Not sent: Sit down and rest/).click();
  await expect(text(page, 'This chat is no longer yours')).toBeVisible();
  await expect(text(page, 'Sit down and rest')).toBeVisible();
  await checkScreen(page, 'chat-lost-reply');
  await button(page, 'Accept again').click();
  await button(page, 'Try again').click();
  await expect(bubbles(page)).toHaveText([/Sit down and rest.*Sent/]);
  expect(await traveller.read(chat)).toHaveLength(1);
});

test('a message is read only once it was on screen, its links work, and a chat names its old city', async ({
  world,
  phone,
}) => {
  const { page, traveller, expert, chat } = await openChat(world, phone);
  const readSeq = async () => (await expert.api(chatApi.get, { params: chat })).travellerReadSeq;
  for (let n = 1; n <= 30; n++) await expert.send(chat, `Tip ${n}`);
  await expect.poll(readSeq).toBe(30);
  await bubbles(page).first().scrollIntoViewIfNeeded();
  await expert.send(chat, 'Book at www.example.org/table or on 222 001 234.');
  await traveller.api(accountApi.updateMe, { body: { regionId: 'munich' } });
  await expect(text(page, 'This chat is with the team in Porto, not Munich.')).toBeVisible();
  await expect(button(page, '1 new message')).toBeVisible();
  await checkScreen(page, 'chat-news');
  expect(await readSeq()).toBe(30);
  await button(page, '1 new message').click();
  await expect.poll(readSeq).toBe(31);
  await expect(button(page, '1 new message')).toBeHidden();
  await expect(link(page, 'www.example.org/table')).toHaveAttribute('href', 'https://www.example.org/table');
  await expect(link(page, '222 001 234')).toHaveAttribute('href', 'tel:+351222001234');
  await checkScreen(page, 'chat-links');
  // Back at the end, the chat follows a keyboard's opening and the next message.
  await page.setViewportSize({ width: 390, height: 500 });
  await expert.send(chat, 'One more tip. '.repeat(20));
  await expect.poll(readSeq).toBe(32);

  await field(page, 'Message').fill('Where is the Hofgarten?');
  await button(page, 'Ask in Munich').click();
  await button(page, 'Close it and start a new chat').click();
  await expect(text(page, 'Waiting for an expert…')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Where is the Hofgarten?');
  expect((await traveller.api(chatApi.list)).items).toMatchObject([{ regionId: 'munich' }, { status: 'closed' }]);
});

test('an IME’s Enter sends nothing, a long screenshot is readable, and all that was shown is there offline', async ({
  world,
  phone,
}) => {
  const desktop = { isMobile: false, hasTouch: false };
  const { page, signal, expert, chat } = await openChat(world, phone, desktop);
  await field(page, 'Message').fill('東京');
  await field(page, 'Message').dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await field(page, 'Message').pressSequentially('!');
  await field(page, 'Message').press('Enter');
  await expect(bubbles(page)).toHaveText([/東京!.*Sent/]);

  const noise = { type: 'gaussian', mean: 200, sigma: 10 };
  const screenshot = sharp({ create: { width: 1080, height: 9000, channels: 3, background: 'white', noise } });
  await attachPhoto(page, { name: 'page.jpg', mimeType: 'image/jpeg', buffer: await screenshot.jpeg().toBuffer() });
  await button(page, 'Shared in the chat').click();
  const whole = page.getByRole('img', { name: 'at full size' });
  await expect(whole).toHaveJSProperty('naturalWidth', 800);
  const { width, height } = await whole.boundingBox();
  expect([width > 350, Math.round(height / width)]).toEqual([true, 8]);
  await checkScreen(page, 'chat-long-photo');

  await page.goto('/ask');
  await expect(button(page, /You: Photo/)).toBeVisible();
  await expert.send(chat, 'Platform 4');
  await expect(button(page, /Platform 4.*1 unread/)).toBeVisible();
  await signal.cut();
  await page.reload();
  await button(page, /Platform 4.*1 unread/).click();
  await expect(bubbles(page).last()).toContainText('Platform 4');
  await expect(bubbles(page).getByRole('img', { name: 'Shared in the chat' })).toHaveJSProperty('naturalWidth', 480);
});
