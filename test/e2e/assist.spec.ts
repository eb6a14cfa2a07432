import { assistApi } from '../../src/contract/assist.ts';
import { readRequest, requestHelp, setStatus } from '../support/assist.ts';
import { button, checkScreen, expect, field, link, test, text } from '../support/browser.ts';
import { PORTO } from '../support/world.ts';
import { askWithLocationDenied } from './assist-steps.ts';
import { attach } from './chat-steps.ts';

const at = ({ lat, lon }, accuracy = 20) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lon, accuracy },
});
const requestsOf = async (traveller) => (await traveller.api(assistApi.list)).items;
const currentStep = (page) => page.locator('[aria-current="step"]').filter({ visible: true });
const TOKYO = { lat: 35.68, lon: 139.76 };

async function fillIn(page, type = 'Flat tyre') {
  await page.getByRole('radio', { name: type }).check();
  await field(page, 'Callback number').fill('+44 7700 900123');
}

test('acceptance 5: with location denied, the emergency request shows manual placement and the number', async ({
  world,
  phone,
}) => {
  const traveller = await world.person();
  const page = await phone(traveller, { permissions: [], viewport: { width: 320, height: 640 } });
  await askWithLocationDenied(page, () => checkScreen(page, 'assist-roadside-chat'));
  await checkScreen(page, 'assist-denied');

  await button(page, 'Place a pin on the map').click();
  await field(page, 'Coordinates').fill('38.72, -9.14');
  await expect(text(page, 'No operator covers this position')).toBeVisible();
  await expect(button(page, 'Send request')).toBeDisabled();
  await field(page, 'Coordinates').fill('41.2, -8.6');
  await field(page, 'Callback number').fill('7700 900123');
  await button(page, 'Send request').click();
  await expect(text(page, 'Choose what happened.')).toBeVisible();
  await expect(text(page, 'Give the whole number with its country code')).toBeVisible();
  await fillIn(page, 'Accident');
  await expect(text(page, 'call first')).toBeVisible();
  await checkScreen(page, 'assist-accident');
  await button(page, 'Send request').click();

  await expect(text(page, 'No operator is on duty right now.')).toBeVisible();
  expect(await requestsOf(traveller)).toMatchObject([
    { type: 'accident', lat: 41.2, placedByHand: true, phone: '+447700900123' },
  ]);
  await checkScreen(page, 'assist-open');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, I need no help').click();
  await expect(currentStep(page)).toContainText('Cancelled');
  await link(page, 'SOS').click();
  await expect(field(page, 'Callback number')).toHaveValue('+44 7700 900123');
});

test('acceptance 6: the operator sets a request to en route and the traveller’s view updates without reloading', async ({
  world,
  phone,
}) => {
  const traveller = await world.person('traveller', { name: 'Sample traveller' });
  const [page, desk] = await Promise.all([
    phone(traveller, at(PORTO)),
    phone(await world.person('operator', { name: 'Sample operator' }), { map: 'blank' }),
  ]);
  const colleague = await world.person('operator', { name: 'Sample colleague' });
  await link(page, 'SOS').click();
  await fillIn(page);
  await expect(text(page, 'Accurate to 20 m')).toBeVisible();
  await field(page, 'Note (optional)').fill('On the hard shoulder');
  await field(page, 'Plate (optional)').fill('AA-00-AA');
  await checkScreen(page, 'assist-form');
  await button(page, 'Send request').click();
  await expect(currentStep(page)).toContainText('Open');
  await page.evaluate(() => Object.assign(window, { wasNotReloaded: true }));

  await expect(text(desk, 'Flat tyre')).toBeVisible();
  await expect(desk.getByRole('tab', { name: /1 waiting/ })).toBeVisible();
  await button(desk, 'Show map').click();
  await expect(desk.locator('.map').getByLabel('Flat tyre')).toBeVisible({ timeout: 60_000 });
  await checkScreen(desk, 'assist-queue');
  await button(desk, 'Accept').click();
  await expect(currentStep(page)).toContainText('AcceptedSample operator');
  await expect(link(desk, 'Call back')).toHaveAttribute('href', 'tel:+447700900123');
  await checkScreen(desk, 'assist-operator');
  await button(desk, 'En route').click();
  await field(desk, 'Minutes until arrival').fill('25');
  await field(desk, 'Helper’s name').fill('Sample Towing');
  await button(desk, 'Tell the traveller').click();

  await expect(currentStep(page)).toContainText('En route');
  await expect(text(page, 'Your helper is Sample Towing')).toBeVisible();
  await expect(text(page, /Expected in about 2[45] min/)).toBeVisible();
  expect(await page.evaluate(() => 'wasNotReloaded' in window)).toBe(true);
  const [request] = await requestsOf(traveller);
  for (const each of [page, desk]) await expect(each.getByText(request.arrivalCode, { exact: true })).toBeVisible();
  await checkScreen(page, 'assist-en-route');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(text(page, 'This is the last status that reached your phone')).toBeVisible();
  await expect(currentStep(page)).toContainText('En route');
  await expect(page.getByText(request.arrivalCode, { exact: true })).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Chat with the operator').click();
  await expect(page.getByRole('heading', { name: 'Sample operator' })).toBeVisible();

  await button(desk, 'Resolve').click();
  await desk.getByRole('radio', { name: 'Towed' }).check();
  await checkScreen(desk, 'assist-resolve');
  await button(desk, 'Mark as resolved').click();
  await expect(currentStep(desk)).toContainText('ResolvedTowed');

  const next = await requestHelp(traveller);
  await button(desk, 'Back').click();
  await button(desk, 'Accept').click();
  await button(desk, 'Hand over to a colleague').click();
  await desk.getByRole('radio', { name: 'Sample colleague' }).check();
  await button(desk, 'Hand over').click();
  await expect(desk).toHaveURL('/staff');
  expect((await readRequest(colleague, next)).operatorName).toBe('Sample colleague');
});

test('only a fresh fix of 100 m or better can be sent; the rest offer a pin, with the number in view', async ({
  world,
  phone,
}) => {
  const page = await phone(await world.person(), at(PORTO));
  await page.addInitScript(({ lat, lon }) => {
    const { accuracy, ageMs } = JSON.parse(sessionStorage.getItem('fix'));
    navigator.geolocation.getCurrentPosition = (onFix, onError) =>
      accuracy
        ? onFix({ coords: { latitude: lat, longitude: lon, accuracy }, timestamp: Date.now() - ageMs })
        : onError({ code: 3, PERMISSION_DENIED: 1 });
  }, PORTO);
  for (const [accuracy, ageMs, says] of [
    [100, 0, 'Accurate to 100 m'],
    [101, 0, 'only known to about 110 m. Place a pin'],
    [300, 0, 'only known to about 300 m. Place a pin'],
    [20, 1_800_000, 'too old. Place a pin'],
    [null, 0, 'could not be found. Place a pin'],
  ]) {
    await page.evaluate((fix) => sessionStorage.setItem('fix', JSON.stringify(fix)), { accuracy, ageMs });
    await page.goto('/emergency');
    await expect(text(page, says)).toBeVisible();
    await expect(button(page, 'Send request')).toBeEnabled({ enabled: accuracy === 100 });
    await expect(button(page, 'Place a pin on the map')).toBeVisible();
    await expect(link(page, 'Call 112')).toBeInViewport();
  }
});

test('offline the draft is kept and not sent; an unanswered request is “not confirmed” and made once', async ({
  world,
  phone,
}) => {
  const traveller = await world.person();
  const operator = await world.person('operator');
  const page = await phone(traveller, { ...at(PORTO), prepare: (fresh) => fresh.clock.install() });
  await link(page, 'SOS').click();
  await fillIn(page);
  await field(page, 'Note (optional)').fill('Behind the barrier');
  await page.context().setOffline(true);
  await expect(text(page, 'can’t be sent offline')).toBeVisible();
  await expect(button(page, 'Send request')).toBeDisabled();
  await expect(text(page, '41.14567, -8.61093')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Note (optional)')).toHaveValue('Behind the barrier');
  expect(await requestsOf(traveller)).toEqual([]);

  const attempts = [];
  let isLost = true;
  await page.route('**/api/assist-requests/*', (route) => {
    if (route.request().method() === 'PUT') attempts.push(route.request().url());
    return isLost ? route.abort('timedout') : route.continue();
  });
  await button(page, 'Send request').click();
  await expect(text(page, 'Your request is not confirmed.')).toBeVisible();
  await checkScreen(page, 'assist-unconfirmed');
  isLost = false;
  await page.clock.fastForward(4000);
  await expect(currentStep(page)).toContainText('Open');
  const [request, ...more] = await requestsOf(traveller);
  expect([more, attempts.length > 1, [...new Set(attempts)]]).toEqual([
    [],
    true,
    [`${world.url}/api/assist-requests/${request.id}`],
  ]);

  await expect(text(page, 'Nobody has accepted your request yet')).toBeHidden();
  await world.advance(120_000);
  await page.clock.fastForward(120_000);
  await expect(text(page, 'Nobody has accepted your request yet')).toBeVisible();
  await setStatus(operator, request, 'accepted');
  await button(page, 'Back').click();
  await expect(link(page, /Flat tyre.*Accepted/)).toBeVisible();
});

test('signed out and with no server, the number is one tap away, follows the device and can be changed', async ({
  newPage,
  world,
}) => {
  const page = await newPage(world.url, { timezoneId: 'Australia/Sydney', serviceWorkers: 'block' });
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await link(page, 'SOS').click();
  await expect(link(page, 'Call 000')).toHaveAttribute('href', 'tel:000');
  await expect(text(page, 'Emergency services in Australia')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(at(TOKYO).geolocation);
  await page.reload();
  await expect(text(page, 'Emergency services in Japan')).toBeVisible();
  await expect(link(page, 'Call 119 Ambulance and fire')).toHaveAttribute('href', 'tel:119');
  await checkScreen(page, 'emergency-japan');

  await button(page, 'Change country').click();
  await field(page, 'Country').selectOption('Bulgaria');
  await expect(text(page, 'Emergency services in Bulgaria Unconfirmed')).toBeVisible();
  await checkScreen(page, 'emergency-unconfirmed');
  await page.route(/AskForHelp|borders/, (route) => route.abort());
  await page.reload();
  await expect(text(page, 'The request form did not load')).toBeVisible();
  await expect(link(page, 'Call 112')).toBeVisible();
  await expect(text(page, 'You chose Bulgaria, but your position was in Japan.')).toBeVisible();
});

test('a cold start with a two-day-old token and a server that never answers shows the number, even before the app’s code has run', async ({
  world,
  phone,
}) => {
  const page = await phone(await world.person('traveller', { region: 'munich' }), {
    prepare: (fresh) => fresh.clock.install(),
  });
  await link(page, 'SOS').click();
  await expect(text(page, 'Emergency services in Germany')).toBeVisible();
  await page.route('**/api/**', () => undefined);
  await page.clock.setSystemTime(Date.now() + 48 * 3_600_000);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await link(page, 'SOS').click();
  await expect(link(page, 'Call 112')).toBeVisible();
  await expect(link(page, 'Call 110 Police')).toBeVisible();
  await expect(field(page, 'Callback number')).toBeVisible();

  await page.route('**/assets/index-*.js', (route) => route.abort());
  await page.goto('/');
  await expect(text(page, 'Emergency services in Germany')).toBeVisible();
  await expect(link(page, 'Call 112')).toHaveAttribute('href', 'tel:112');
  await checkScreen(page, 'emergency-launch');
});

test('escalating gives the traveller a call card, the expert the numbers where they are, and operators an alert', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat } = await world.activeChat('medical');
  const [page, doctor, desk] = await Promise.all([
    phone(traveller, { ...at(TOKYO), viewport: { width: 320, height: 640 } }),
    phone(expert),
    phone(await world.person('operator')),
  ]);
  await doctor.goto(`/chat/${chat.id}`);
  await button(doctor, 'Escalate').click();
  await button(doctor, 'Escalate now').click();
  await expect(text(page, 'Call emergency services now')).toBeVisible();
  await expect(link(page, 'Call 119 Ambulance and fire')).toBeInViewport();
  await expect(link(doctor, 'Call 112')).toBeVisible();

  await attach(page, 'Share my location');
  await expect(text(doctor, 'Emergency services in Japan')).toBeVisible();
  await button(desk, 'I’ll follow up').scrollIntoViewIfNeeded();
  await checkScreen(desk, 'escalation-operator');
  await button(desk, 'I’ll follow up').click();
  await expect(text(doctor, /is following up/)).toBeVisible();
  await checkScreen(page, 'escalation-traveller');
  await checkScreen(doctor, 'escalation-expert');
});
