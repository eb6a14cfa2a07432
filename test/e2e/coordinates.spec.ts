import { assistApi } from '../../src/contract/assist.ts';
import { button, checkScreen, expect, field, link, test, text } from '../support/browser.ts';
import { PORTO } from '../support/world.ts';

test('a request goes to the coordinates on the screen, never to an earlier pin or fix', async ({ world, phone }) => {
  const traveller = await world.person();
  const geolocation = { latitude: PORTO.lat, longitude: PORTO.lon, accuracy: 20 };
  const page = await phone(traveller, { permissions: ['geolocation'], geolocation });
  await link(page, 'SOS').click();
  await page.getByRole('radio', { name: 'Flat tyre' }).check();
  await field(page, 'Callback number').fill('+44 7700 900123');
  await expect(button(page, 'Send request')).toBeEnabled();
  await button(page, 'Place a pin on the map').click();
  const coordinates = field(page, 'Coordinates');
  await coordinates.fill('41.2, -8.6');

  await coordinates.fill(`41°15'10"N 8°38'20"O`);
  await coordinates.press('Enter');
  await expect(coordinates).toHaveAccessibleDescription(/is not a position. In place of O/);
  await button(page, 'Send request').click();
  await expect(coordinates).toBeFocused();
  await checkScreen(page, 'coordinates-unreadable');

  await coordinates.fill(`41°15'10"N 8°38'20"W`);
  await expect(coordinates).toHaveAccessibleDescription('Read as 41.25278, -8.63889.');
  await button(page, 'Send request').click();
  await expect(text(page, 'No operator is on duty right now.')).toBeVisible();
  expect((await traveller.api(assistApi.list)).items).toMatchObject([
    { lat: expect.closeTo(41.25278, 4), lon: expect.closeTo(-8.63889, 4), placedByHand: true },
  ]);
});
