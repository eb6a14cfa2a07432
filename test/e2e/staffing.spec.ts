import { accountApi } from '../../src/contract/account.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { test as base, button, checkScreen, expect, field, openTab, text } from '../support/browser.ts';
import { startPushService } from '../support/push-service.ts';
import { bubbles, write } from './chat-steps.ts';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async push({}, use) {
    const push = await startPushService();
    await use(push);
    push.close();
  },
  worldOptions: ({ push }, use) => use({ environment: push.environment }),
});

/** All that the app keeps in IndexedDB, as text. */
function savedOn(page) {
  return page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await settled(indexedDB.open('travel-assistant'));
    return JSON.stringify(await settled(database.transaction('saved').objectStore('saved').getAll()));
  });
}

test('a traveller is told who is on duty, and a silent expert loses the chat and its saved copy', async ({
  world,
  phone,
}) => {
  const [traveller, regular, local] = [await world.person(), await world.person(), await world.person('local_expert')];
  for (const minutes of [1, 2, 5]) {
    const earlier = await regular.ask();
    await world.advance(minutes * MINUTE_MS);
    await local.close(await local.accept(earlier));
  }
  const page = await phone(traveller);
  await expect(button(page, /^Local advice/)).toContainText('On duty · usual wait 2 min');
  await expect(button(page, /^Medical/)).toContainText('Nobody on duty now');
  await checkScreen(page, 'ask-cover');
  await button(page, /^Medical/).click();
  await expect(text(page, 'Waiting for an expert…')).toBeVisible();
  await expect(text(page, 'Nobody is on duty right now.')).toBeVisible();
  await write(page, 'I have a rash');
  await checkScreen(page, 'chat-uncovered');

  const doctor = await world.person('medical_expert');
  await expect(text(page, 'Nobody is on duty right now.')).toBeHidden();
  const desk = await phone(doctor);
  await button(desk, 'Accept').click();
  await expect(bubbles(desk)).toContainText(['I have a rash']);
  await expect.poll(() => savedOn(desk)).toContain('I have a rash');
  await world.advance(3 * MINUTE_MS);
  await expect(text(desk, 'This chat is no longer yours')).toBeVisible();
  await expect.poll(() => savedOn(desk)).not.toContain('I have a rash');
  await expect(text(page, 'Your expert did not answer. You are back at the head of the queue.')).toBeVisible();
  await checkScreen(desk, 'chat-lost');
  await checkScreen(page, 'chat-returned');

  // This time the expert's app is closed when the shift ends unattended.
  await button(desk, 'Accept again').click();
  await expect.poll(() => savedOn(desk)).toContain('I have a rash');
  await desk.goto('about:blank');
  await world.advance(8 * HOUR_MS);
  await desk.goto('/');
  await expect(desk.getByRole('switch', { name: 'Available' })).not.toBeChecked();
  await expect.poll(() => savedOn(desk)).not.toContain('I have a rash');
  await button(page, 'Back').click();
  await expect(button(page, /^Medical/).first()).toContainText('Nobody on duty now');
});

test('an expert uses a saved reply, offers a medical chat, hands back and ends the shift', async ({ world, phone }) => {
  const [traveller, expert, colleague] = [
    await world.person(),
    await world.person('local_expert'),
    await world.person('local_expert'),
  ];
  await world.advance(7.75 * HOUR_MS);
  const desk = await phone(expert);
  await expect(text(desk, 'Your shift ends soon.')).toBeVisible();
  await checkScreen(desk, 'staff-shift');
  await button(desk, 'Stay on').click();
  await expect(text(desk, 'Your shift ends soon.')).toBeHidden();
  await desk.getByRole('link', { name: /^Saved replies/ }).click();
  await button(desk, 'Add a reply').click();
  await field(desk, 'Reply').fill('Olá! How can I help?');
  await button(desk, 'Save').click();
  await expect(button(desk, 'Olá! How can I help?')).toBeVisible();
  await checkScreen(desk, 'saved-replies');
  await button(desk, 'Back').click();

  const page = await phone(traveller);
  await button(page, /^Local advice/).click();
  await write(page, 'Is the water safe? I feel ill');
  await button(desk, 'Accept').click();
  await button(desk, 'Expert tools').click();
  await checkScreen(desk, 'expert-tools');
  await desk.getByRole('dialog').getByRole('button', { name: 'Olá! How can I help?' }).click();
  await button(desk, 'Send').click();
  await expect(bubbles(page).last()).toContainText('Olá! How can I help?');
  await button(desk, 'Expert tools').click();
  await button(desk, /^Offer a medical chat/).click();
  await expect(button(page, 'Open a medical chat')).toBeVisible();

  await button(desk, 'Expert tools').click();
  await button(desk, /^Hand back/).click();
  await button(desk, 'Hand back').click();
  await expect(text(desk, /back in the queue/)).toBeVisible();
  const [chat] = (await traveller.api(chatApi.list)).items;
  await colleague.accept(chat);
  await colleague.send(chat, 'I will take it from here');
  await expect(bubbles(page)).toContainText(['I feel ill', 'Earlier expert', 'I will take it from here']);
  await checkScreen(page, 'medical-offer');
  await button(page, 'Open a medical chat').click();
  await expect(text(page, /Experts advise only/)).toBeVisible();

  const other = await world.person();
  const next = await expert.accept(await other.ask());
  await expect(button(desk, new RegExp(other.displayName))).toBeVisible();
  await desk.getByRole('switch', { name: 'Available' }).click();
  await button(desk, 'End shift').click();
  await expect(desk.getByRole('switch', { name: 'Available' })).not.toBeChecked();
  expect(await other.api(chatApi.get, { params: next })).toMatchObject({ status: 'queued' });
});

/** Chromium can subscribe only with Google's service, so that one call is stood in for. Sounds and badges are noted. */
function standInForBrowserServices({ address, keys }) {
  const subscription = {
    endpoint: address,
    toJSON: () => ({ keys }),
    unsubscribe: async () => localStorage.setItem('unsubscribed', 'yes'),
  };
  PushManager.prototype.subscribe = PushManager.prototype.getSubscription = async () => subscription;
  Navigator.prototype.setAppBadge = async (count) => Object.assign(window, { badge: count });
  const { start } = AudioScheduledSourceNode.prototype;
  AudioScheduledSourceNode.prototype.start = function (at) {
    Object.assign(window, { hasChimed: true });
    start.call(this, at);
  };
}

test('a new medical chat gives a sound, a badge and a notification that opens it', { tag: '@notifications' }, async ({
  world,
  phone,
  push,
}) => {
  const expert = await world.person('medical_expert');
  const device = push.newDevice();
  const desk = await phone(expert, {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
    prepare: (page) => page.addInitScript(standInForBrowserServices, device.target),
  });
  await button(desk, 'Notify me').click();
  await openTab(desk, 'Profile');
  await expect(desk.getByRole('switch', { name: 'Notifications' })).toBeChecked();

  const traveller = await world.person();
  await traveller.send(await traveller.ask('medical'), 'Chest pain');
  await expect.poll(() => desk.evaluate(() => [window.badge, window.hasChimed])).toEqual([1, true]);
  await expect.poll(() => device.received).toHaveLength(1);

  const [worker] = desk.context().serviceWorkers();
  const shown = () => worker.evaluate(async () => (await registration.getNotifications()).map(({ title }) => title));
  const devtools = await desk.context().newCDPSession(desk);
  const registered = new Promise((resolve) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => first && resolve(first)),
  );
  await devtools.send('ServiceWorker.enable');
  const { registrationId } = await registered;
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: world.url,
    registrationId,
    data: JSON.stringify(device.received[0]),
  });
  await expect.poll(shown).toEqual(['A traveller is waiting']);
  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    // Only a real tap may keep the worker waiting, or focus a window.
    const waitUntil = (work) => work.catch(() => undefined);
    dispatchEvent(Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil }));
  });
  await expect(text(desk, 'A traveller is waiting')).toBeVisible();
  await checkScreen(desk, 'from-notification');
  await button(desk, 'Accept').click();
  await expect(bubbles(desk)).toContainText(['Chest pain']);

  await expert.api(accountApi.updateMe, { body: { available: false } });
  await button(desk, 'Back').click();
  await button(desk, 'Sign out').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => desk.evaluate(() => [window.badge, localStorage.unsubscribed])).toEqual([0, 'yes']);
});
