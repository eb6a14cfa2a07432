import { accountApi } from '../../src/contract/account.ts';
import { escalationApi } from '../../src/contract/assist/escalation.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { safetyApi } from '../../src/contract/safety.ts';
import { MINUTE_MS } from '../../src/contract/values/time.ts';
import { changeUser } from '../../src/server/features/account/index.ts';
import { acceptedRequest, readRequest, requestHelp, setStatus } from '../support/assist.ts';
import { button, checkScreen, expect, field, link, openTab, test, text } from '../support/browser.ts';

/** Every value that the app has saved on the device. */
const savedOn = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('travel-assistant').onsuccess = ({ target }) => {
          const all = target.result.transaction('saved').objectStore('saved').getAll();
          all.onsuccess = () => resolve(JSON.stringify(all.result));
        };
      }),
  );

test('an escalation made while the app was closed shows on every tab, and its operator can reach the traveller', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat: params } = await world.activeChat('medical');
  const local = await world.person('local_expert');
  await expert.api(escalationApi.escalate, { params });
  const [page, desk, doctor] = await Promise.all([
    phone(traveller),
    phone(await world.person('operator')),
    phone(expert),
  ]);
  await expect(link(page, 'Call 112')).toBeInViewport();
  await checkScreen(page, 'call-advice');
  await openTab(page, 'Feed');
  await link(page, 'Open the chat').click();
  await button(page, 'Give a number').click();
  await field(page, 'Callback number').fill('+44 7700 900123');
  await button(page, 'Give this number').click();
  await button(desk, 'I’ll follow up').click();
  await expect(link(desk, 'Call back')).toHaveAttribute('href', 'tel:+447700900123');
  await checkScreen(desk, 'escalation-follower');
  await button(desk, 'Chat with them').click();
  await expect(desk.getByRole('heading', { name: traveller.displayName })).toBeVisible();

  await traveller.send(params, 'Thank you');
  await doctor.goto(`/chat/${params.id}`);
  await expect(button(doctor, 'No reply needed')).toBeInViewport();
  await checkScreen(doctor, 'no-reply-needed');
  await button(doctor, 'No reply needed').click();
  await expect(text(doctor, 'Waiting for your reply')).toBeHidden();

  await page.goto('/ask');
  await button(page, 'I have called').click();
  await expect(text(page, 'Call emergency services now')).toBeHidden();

  const advice = button(page, /^Local advice/).first();
  for (const [change, says] of [
    [() => local.api(accountApi.updateMe, { body: { available: false } }), 'Nobody on duty now'],
    [() => local.api(accountApi.updateMe, { body: { available: true } }), 'On duty now'],
    [() => traveller.api(safetyApi.block, { params: local }), 'Nobody on duty now'],
  ]) {
    await change();
    await expect(advice).toContainText(says);
  }
});

test('what is changed after “not confirmed” reaches the operator, even after the app was closed', async ({
  world,
  phone,
}) => {
  const traveller = await world.person();
  const page = await phone(traveller, { permissions: [], map: 'blank' });
  const stored = async () => (await traveller.api(assistApi.list)).items;
  await link(page, 'SOS').click();
  await page.getByRole('radio', { name: 'Flat tyre' }).check();
  await field(page, 'Callback number').fill('+44 7700 900000');
  await button(page, 'Place a pin on the map').click();
  await expect(page.locator('.map').filter({ visible: true })).toBeInViewport({ ratio: 0.99 });
  await field(page, 'Coordinates').fill('41.2, -8.6');

  let first = null;
  await page.route('**/api/assist-requests/*', (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    first ??= route.request();
    return route.abort('timedout');
  });
  await button(page, 'Send request').click();
  await expect(text(page, 'Your request is not confirmed.')).toBeVisible();
  await page.getByRole('radio', { name: 'Accident' }).check();
  await field(page, 'Coordinates').fill('41.25, -8.6');
  await field(page, 'Callback number').fill('+44 77');
  await requestHelp(traveller, first.postDataJSON(), first.url().split('/').at(-1));
  await expect.poll(stored).toMatchObject([{ type: 'accident', lat: 41.25, phone: '+447700900000' }]);
  await text(page, 'not all of your changes').scrollIntoViewIfNeeded();
  await checkScreen(page, 'assist-correcting');

  await field(page, 'Callback number').fill('+44 7700 900123');
  await expect.poll(() => savedOn(page)).toContain('900123');
  await page.goto('/feed');
  await expect.poll(stored).toMatchObject([{ type: 'accident', phone: '+447700900123' }]);

  await page.goto(`/assist/${(await stored())[0].id}`);
  await button(page, 'Change details').click();
  await field(page, 'Note (optional)').fill('Two children');
  await field(page, 'Callback number').fill('+44 7700 900456');
  await checkScreen(page, 'change-details');
  await button(page, 'Send changes').click();
  await expect(page.getByRole('definition').filter({ hasText: 'Two children' })).toBeVisible();
  await setStatus(traveller, (await stored())[0], 'cancelled');
  await link(page, 'SOS').click();
  await expect(field(page, 'Callback number')).toHaveValue('+447700900456');
});

test('a late operator is chased, hands over at the end of the shift, and keeps nothing once demoted', async ({
  world,
  phone,
}) => {
  const { traveller, operator, request } = await acceptedRequest(world);
  const colleague = await world.person('operator', { name: 'Sample colleague' });
  const ended = await setStatus(operator, await requestHelp(await world.person()), 'accepted');
  await setStatus(operator, ended, 'resolved');
  await setStatus(operator, request, 'en_route', { etaMinutes: 5 });
  await world.advance(11 * MINUTE_MS);
  const [page, desk] = await Promise.all([phone(traveller), phone(operator)]);
  await page.goto(`/assist/${request.id}`);
  await expect(text(page, 'Your operator has not answered.')).toBeVisible();
  await checkScreen(page, 'assist-late');
  await button(page, 'Not yet').click();
  await desk.goto(`/assist/${request.id}`);
  await expect(text(desk, 'The traveller says that nobody has come')).toBeVisible();

  await desk.goto(`/assist/${ended.id}`);
  await expect(text(desk, ended.note)).toBeVisible();
  await button(desk, 'Back').click();
  await desk.getByRole('switch', { name: 'Available' }).click();
  await field(desk, 'Your requests').selectOption('Hand over to Sample colleague');
  await checkScreen(desk, 'end-shift');
  await button(desk, 'End shift').click();
  await expect(desk.getByRole('switch', { name: 'Available' })).not.toBeChecked();
  expect((await readRequest(traveller, request)).operatorId).toBe(colleague.id);

  const demote = ({ id }) => world.ctx.db.write((tx) => changeUser(world.ctx, tx, id, { role: 'traveller' }));
  await demote(colleague);
  await expect(text(page, 'Your operator had to leave.')).toBeVisible();
  await demote(operator);
  await expect.poll(() => savedOn(desk)).not.toContain(ended.phone);
  await link(desk, 'SOS').click();
  await expect(field(desk, 'Callback number')).toHaveValue('');
});
