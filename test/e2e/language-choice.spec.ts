import { button, checkScreen, expect, field, link, openTab, test, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { wordsOf } from '../support/words.ts';

const [ja, ar, de] = ['ja', 'ar', 'de'].map(wordsOf);
const speaks = (page, language) => expect(page.locator('html')).toHaveAttribute('lang', language);

async function signInAs(page, words, { email }) {
  if (email) await field(page, words('E-mail')).fill(email);
  await field(page, words('Password')).fill(PASSWORD);
  await button(page, words('Sign in')).click();
}

test('the language follows the device, is chosen and stored with the account, and works offline', async ({
  world,
  phone,
}) => {
  const person = await world.person();
  const stored = () =>
    world.ctx.db.sql
      .selectFrom('users')
      .select(['language', 'languageChosen'])
      .where('email', '=', person.email)
      .executeTakeFirst();
  const fetched = [];
  const page = await phone(undefined, {
    locale: 'ja-JP',
    timezoneId: 'Europe/Lisbon',
    serviceWorkers: 'allow',
    prepare: async (fresh) =>
      fresh
        .context()
        .on('request', (request) => fetched.push(...(request.url().match(/(?<=\/languages\/\w+\/).*/) ?? []))),
  });

  await test.step('only the device’s language is downloaded, and a choice keeps what was typed', async () => {
    await speaks(page, 'ja');
    await field(page, ja('E-mail')).fill(person.email);
    await page.evaluate(() => navigator.serviceWorker.ready);
    expect(fetched).toEqual(['ja-first.json', 'ja-rest.json']);
    await button(page, /日本語/).click();
    await checkScreen(page, 'language-choice');
    await button(page, 'العربية').click();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect(field(page, ar('E-mail'))).toHaveValue(person.email);
    await signInAs(page, ar, {});
    await expect.poll(stored).toEqual({ language: 'ar', languageChosen: 1 });
  });

  const second = await phone(undefined, { locale: 'de-DE' });
  await test.step('another device takes it at sign-in', async () => {
    await signInAs(second, de, person);
    await speaks(second, 'ar');
  });

  await test.step('offline it starts in that language, and says why another cannot be had', async () => {
    await page.context().setOffline(true);
    await page.reload();
    await openTab(page, ar('Profile'));
    await speaks(page, 'ar');
    await button(page, /العربية/).click();
    await button(page, 'Français').click();
    await expect(
      text(page, ar('That language could not be downloaded. Check your connection and try again.')),
    ).toBeVisible();
    await checkScreen(page, 'language-offline');
  });

  await test.step('the launch screen needs neither the app’s code nor a catalogue', async () => {
    const launching = await second.context().newPage();
    await expect.poll(() => second.evaluate(() => localStorage.getItem('launch numbers'))).toContain('rtl');
    await launching.route(/\/assets\/index-.*\.js|\/languages\//, (route) => route.abort());
    await launching.goto('/');
    await expect(launching.locator('#launch')).toHaveAttribute('dir', 'rtl');
    await expect(link(launching, ar('Call {number}', { number: '112' }))).toBeVisible();
    await launching.close();
  });

  await test.step('a choice made offline is stored later, and interrupts no other device', async () => {
    await button(page, 'English').click();
    await speaks(page, 'en');
    await page.context().setOffline(false);
    await expect.poll(stored).toEqual({ language: 'en', languageChosen: 1 });
    await expect.poll(() => second.evaluate(() => localStorage.getItem('language'))).toBe('en');
    await speaks(second, 'ar');
    await second.reload();
  });

  await test.step('the server knows the language of someone who follows their device', async () => {
    await openTab(second, 'Profile');
    await button(second, /^Language English/).click();
    await button(second, /^Same as this device/).click();
    await speaks(second, 'de');
    await expect.poll(stored).toEqual({ language: 'de', languageChosen: 0 });
  });
});
