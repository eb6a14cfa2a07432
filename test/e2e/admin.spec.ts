import { adminApi } from '../../src/contract/admin.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { DAY_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { button, checkScreen, expect, field, openTab, test, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { smallOsm } from '../support/small-osm.ts';

const follow = (page, name) => page.getByRole('link', { name }).click();

test('an administrator sees an uncovered queue, staffs it, reads the reports, and is demoted', async ({
  world,
  phone,
}) => {
  const traveller = await world.person();
  for (const [minutes, rating] of [
    [2, 5],
    [7, 4],
    [3, 5],
  ]) {
    const expert = await world.person('local_expert');
    const chat = await traveller.ask();
    await world.advance(minutes * MINUTE_MS);
    await expert.close(await expert.accept(chat));
    await traveller.api(chatApi.rate, { params: chat, body: { rating } });
    await world.advance(DAY_MS);
  }
  await world.person('local_expert');
  const [admin, recruit] = [await world.person('traveller', { admin: true }), await world.person()];
  const [page, recruitPage] = [await phone(admin), await phone(recruit)];
  await traveller.ask('medical');
  await expect(text(page, '1 chat is waiting with nobody on duty.')).toBeVisible();
  await follow(page, 'See where');
  await expect(page.getByRole('listitem').filter({ hasText: '1 waiting' })).toContainText('Medical experts');
  await checkScreen(page, 'admin');

  await follow(page, /^Staff/);
  await button(page, 'Invite staff').click();
  await field(page, 'Who it is for').fill('A mistake');
  await field(page, 'Role').selectOption('Assistance operator');
  await button(page, 'Make the link').click();
  const withdrawn = await field(page, 'Invitation link').inputValue();
  await button(page, 'Dismiss').click();
  await checkScreen(page, 'admin-invited');
  const usual = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  const hiddenPx = await text(page, 'Works until').evaluate((detail) => detail.scrollHeight - detail.clientHeight);
  expect(hiddenPx).toBe(0);
  await page.setViewportSize(usual);
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw it').click();
  await expect(text(page, 'A mistake')).toHaveCount(0);
  await recruitPage.goto(withdrawn);
  await expect(text(recruitPage, 'This link no longer works')).toBeVisible();
  await button(page, 'Invite staff').click();
  await field(page, 'Role').selectOption('Medical expert');
  await checkScreen(page, 'admin-post');
  await button(page, 'Make the link').click();
  await recruitPage.goto(await field(page, 'Invitation link').inputValue());
  await checkScreen(page, 'admin-invitation-link');
  await button(page, 'Dismiss').click();
  await button(recruitPage, 'Accept the invitation').click();
  await button(recruitPage, 'Continue').click();
  await recruitPage.getByRole('switch', { name: 'Available' }).click();
  await expect(button(page, new RegExp(recruit.displayName))).toContainText('Medical expert');
  await checkScreen(page, 'admin-staff');
  await button(page, 'Back').click();
  await expect(page.getByRole('listitem').filter({ hasText: '1 waiting' })).toContainText(recruit.displayName);

  await follow(page, /^Reports/);
  await expect(page.getByRole('definition').first()).toHaveText('3 min');
  await expect(page.getByRole('figure', { name: 'Chats by rating' })).toContainText('Rated 5: 2 of 3');
  await page.setViewportSize({ width: 320, height: 1500 });
  await checkScreen(page, 'admin-report');
  await button(page, 'Medical').click();
  await expect(text(page, 'No chat was rated in this time.')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Back').click();
  await follow(page, /^Audit log/);
  await expect(text(page, 'Role: Traveller → Medical expert. Duty region: none → porto')).toBeVisible();
  await checkScreen(page, 'admin-audit');

  const other = await world.person('editor', { admin: true });
  await other.api(adminApi.changeStaff, { params: admin, body: { admin: false } });
  await expect(text(page, 'For administrators only')).toBeVisible();
});

test.describe('on a new server', () => {
  test.use({ worldOptions: { regions: [] } });

  test('the first administrator adds a region and imports its map', async ({ world, phone }) => {
    const admin = await world.person('traveller', { admin: true, region: null });
    const page = await phone();
    await field(page, 'E-mail').fill(admin.email);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Sign in').click();
    await button(page, 'Add a region').click();
    await field(page, 'City to serve').fill('Porto');
    await button(page, 'Find city').click();
    await button(page, /^Porto Portugal/)
      .first()
      .click();
    await checkScreen(page, 'admin-add-region');
    await button(page, 'Serve Porto').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, /^Porto/).click();
    await openTab(page, 'Profile');
    await follow(page, /^Administration/);
    await follow(page, /^Regions/);
    await follow(page, /^Porto/);
    await expect(text(page, 'This region has no street map yet.')).toBeVisible();
    await checkScreen(page, 'admin-region');

    let release = () => {};
    const held = new Promise((resolve) => {
      release = resolve;
    });
    await page.route('**/parts/1', (route) => held.then(() => route.continue()));
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Upload a file').click();
    await (await chooser).setFiles({ name: 'porto.osm', mimeType: 'text/xml', buffer: smallOsm(8_000_000) });
    await expect(text(page, 'Uploading… 50%')).toBeVisible();
    await checkScreen(page, 'admin-importing');
    release();
    await expect(text(page, 'Imported. Listings: 1 added, 0 updated, 0 removed.')).toBeVisible({ timeout: 60_000 });
    await expect(text(page, /The street map is/)).toBeVisible();
    await button(page, 'Confirm numbers').click();
    await expect(text(page, /^Confirmed by/)).toBeVisible();
  });
});
