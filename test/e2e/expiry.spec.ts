import { DAY_MS } from '../../src/server/clock.ts';
import { requestHelp, setStatus } from '../support/assist.ts';
import { checkScreen, expect, field, test, text } from '../support/browser.ts';
import { bubbles, write } from './chat-steps.ts';

const SECRETS = [
  'A rash',
  '41.149731',
  'A flat tyre',
  'A live request',
  'Sent too late',
  'Half a thought',
  'A bad fall',
];

function readDevice(page) {
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('travel-assistant'));
    return JSON.stringify(await resultOf(database.transaction('saved').objectStore('saved').getAll()));
  });
}

test('a phone that cannot reach the server erases its own copies after 90 days', async ({ world, phone }) => {
  const traveller = await world.person();
  const [medical, local] = [await traveller.ask('medical'), await traveller.ask()];
  await traveller.send(medical, 'A rash');
  await traveller.send(local, { kind: 'location', lat: 41.149731, lon: -8.61 });
  await traveller.send(local, 'Where is a bakery?');
  await traveller.close(local);
  await setStatus(traveller, await requestHelp(traveller, { note: 'A flat tyre' }), 'cancelled');

  const page = await phone(traveller, { serviceWorkers: 'block' });
  const secretsKept = async () => {
    const saved = await readDevice(page);
    return SECRETS.filter((secret) => saved.includes(secret));
  };
  await page.goto(`/chat/${medical.id}`);
  await expect(bubbles(page)).toHaveCount(1);
  await page.route('**/messages/*', (route) => traveller.close(medical).then(() => route.continue()), { times: 1 });
  await write(page, 'Sent too late');
  await expect(text(page, 'Not sent.')).toBeVisible();
  await page.goto(`/chat/${(await traveller.ask('medical')).id}`);
  await field(page, 'Message').fill('Half a thought');
  await expect.poll(secretsKept).toContain('Half a thought');
  await page.goto('/emergency');
  await field(page, 'Note (optional)').fill('A bad fall');
  await field(page, 'Callback number').fill('+351 911 222 333');
  await expect.poll(() => readDevice(page)).toContain('911 222 333');
  await requestHelp(traveller, { note: 'A live request' });
  await page.goto(`/chat/${local.id}`);
  await expect(bubbles(page)).toHaveCount(2);
  await expect.poll(secretsKept).toEqual(SECRETS);

  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 91 * DAY_MS);
  await page.reload();
  await expect(text(page, 'This message was removed')).toBeVisible();
  await expect(bubbles(page).last()).toContainText('Where is a bakery?');
  await expect.poll(secretsKept).toEqual([]);
  expect(await readDevice(page)).toContain('911 222 333');
});

test('a request that lapsed says so, and not that the traveller cancelled it', async ({ world, phone }) => {
  const traveller = await world.person();
  const { id } = await requestHelp(traveller);
  await world.advance(3 * DAY_MS);
  const page = await phone(traveller);
  await page.goto(`/assist/${id}`);
  await expect(text(page, 'This request has lapsed')).toBeVisible();
  await checkScreen(page, 'assist-lapsed');
});
