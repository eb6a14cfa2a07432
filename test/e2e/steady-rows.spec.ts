import { escalationApi } from '../../src/contract/assist/escalation.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { offerTip, TIP } from '../support/answers.ts';
import { requestHelp } from '../support/assist.ts';
import { button, expect, link, test, text } from '../support/browser.ts';

test('a tap on an Accept that has just moved is held back and told so, and a call is never held', async ({
  world,
  phone,
}) => {
  const { traveller, expert, chat: params } = await world.activeChat('medical');
  const operator = await world.person('operator');
  await requestHelp(await world.person());
  const desk = await phone(operator, {
    prepare: (fresh) => fresh.clock.install(),
    viewport: { width: 390, height: 1400 },
  });
  const accept = button(desk, 'Accept');
  await expect(accept).toBeEnabled();

  // Time stands still, so each tap is a quick one on any machine. A longer jump would end the socket.
  await desk.clock.pauseAt(Date.now() + 10_000);
  await expert.api(escalationApi.escalate, { params });
  await traveller.api(escalationApi.givePhone, { params, body: { phone: '+44 7700 900123' } });
  await operator.api(escalationApi.followUp, { params });
  await expect.poll(() => desk.clock.runFor(10).then(() => link(desk, 'Call back').count())).toBe(1);
  await expect(link(desk, 'Call back')).toHaveCSS('pointer-events', 'auto');
  await accept.click({ force: true });
  await expect(text(desk, 'The list has just moved.')).toBeVisible();
  expect((await operator.api(assistApi.queue)).items).toHaveLength(1);

  await desk.clock.resume();
  await accept.click();
  await expect(desk).toHaveURL(/\/assist\//);
});

test('a double tap approves one tip, and that success clears the failure of another', async ({ world, phone }) => {
  const active = await world.activeChat();
  for (const title of ['One', 'Two', 'Three']) await offerTip(active, { ...TIP, title });
  const desk = await phone(await world.person('editor'), { prepare: (fresh) => fresh.clock.install() });
  await link(desk, /^Tips/).click();
  const approve = button(desk, 'Approve');
  await desk.route('**/api/tips/**', (route) => route.abort(), { times: 1 });
  await approve.last().click();
  await expect(desk.getByRole('alert')).toBeVisible();

  await desk.clock.pauseAt(Date.now() + 60_000);
  await approve.first().click({ force: true });
  await expect.poll(() => desk.clock.runFor(10).then(() => approve.count())).toBe(2);
  await approve.first().click({ force: true });
  await expect(text(desk, 'The list has just moved.')).toBeVisible();
  await desk.clock.resume();
  await expect(desk.getByRole('alert')).toHaveCount(0);
  await expect(approve).toHaveCount(2);
});
