import { escalationApi } from '../../src/contract/assist/escalation.ts';
import { button, checkScreen, expect, field, link, test, text } from '../support/browser.ts';

test('the numbers follow the newest evidence, and name both countries where it points to two', async ({
  world,
  phone,
}) => {
  const [traveller, expert] = await Promise.all(
    ['traveller', 'medical_expert'].map((role) => world.person(role, { region: 'munich' })),
  );
  const chat = await expert.accept(await traveller.ask('medical'));
  await expert.api(escalationApi.escalate, { params: chat });
  const page = await phone(traveller, { timezoneId: 'America/New_York' });
  const heading = (country) => text(page, `Emergency services in ${country}`);
  async function moveTo(latitude, longitude) {
    await page.context().setGeolocation({ latitude, longitude, accuracy: 20 });
    await page.context().grantPermissions(['geolocation']);
    await page.goto('/emergency');
  }

  await page.goto(`/chat/${chat.id}`);
  for (const each of [heading('United States'), link(page, 'Call 911'), heading('Germany'), link(page, 'Call 112')])
    await expect(each).toBeVisible();
  await checkScreen(page, 'call-card-two-countries');
  await link(page, 'SOS').click();
  await expect(text(page, 'Your time zone points to United States, and your region to Germany.')).toBeVisible();
  await checkScreen(page, 'emergency-two-countries');
  await page.goto(`/chat/${chat.id}`);
  await button(page, 'Change country').click();
  await field(page, 'Country').selectOption('Japan');
  await expect(link(page, 'Call 119 Ambulance and fire')).toBeVisible();
  await expect(link(page, 'Call 911')).toBeHidden();

  await moveTo(31.78, 35.2);
  await expect(heading('Israel')).toBeVisible();
  await expect(heading('Japan')).toBeHidden();
  await moveTo(35.34, 33.32);
  await expect(text(page, 'Your position is in no country that we have numbers for')).toBeVisible();
  await expect(heading('Israel')).toBeHidden();
});
