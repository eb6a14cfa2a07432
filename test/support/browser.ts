import { test as base, expect } from '@playwright/test';
import { toUser } from '../../src/server/features/account/index.ts';
import { findViolations } from './axe.ts';
import { limitMaps } from './maps.ts';
import { PASSWORD } from './people.ts';
import { startEsri } from './services/esri.ts';
import { startFirebase } from './services/firebase.ts';
import { startNominatim } from './services/nominatim.ts';
import { isTwilioNoise } from './services/twilio-noise.ts';
import { wordsOf } from './words.ts';
import { startWorld } from './world.ts';

export { expect, findViolations };

export const test = base.extend({
  worldOptions: [{}, { option: true }],

  withServices: [false, { option: true, scope: 'worker' }],

  firebase: [
    async ({ withServices }, use) => {
      const firebase = withServices ? await startFirebase() : undefined;
      await use(firebase);
      await firebase?.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Firebase's emulator and the fakes of Twilio, Nominatim and Esri, in a run `withServices`. */
  async services({ firebase }, use) {
    if (!firebase) return use({});
    const { startTwilio } = await import('./services/twilio.ts');
    const [twilio, nominatim, esri] = await Promise.all([
      startTwilio(),
      startNominatim(),
      startEsri(),
      firebase.reset(),
    ]);
    await use({ firebase, twilio, nominatim, esri });
    await Promise.all([twilio.close(), nominatim.close(), esri.close()]);
  },

  async world({ worldOptions, services }, use) {
    const environment = Object.assign(
      {},
      ...Object.values(services).map((each) => each.environment),
      worldOptions.environment,
    );
    const world = await startWorld({ ...worldOptions, environment });
    await use(world);
    await world.close();
  },

  /** Opens a browser context of its own, on which any uncaught error or outside request fails the test. */
  async newPage({ browser }, use) {
    const contexts = [];
    const faults = [];
    await use(async (url, { map = 'none', ...options } = {}) => {
      const context = await browser.newContext({ baseURL: url, ...options });
      contexts.push(context);
      await limitMaps(context, map);
      context.on('weberror', (webError) => {
        if (!isTwilioNoise(webError.error())) faults.push(webError.error().stack || webError.error().message);
      });
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1|localhost)/.test(request.url()))
          faults.push(`Outside request: ${request.url()}`);
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  /** The app, signed in as `person` (or signed out without one), on a phone of their own. */
  async phone({ world, newPage }, use) {
    await use(async (person, { prepare = async (_page) => {}, ...options } = {}) => {
      const page = await newPage(world.url, options);
      await prepare(page);
      if (person) await openSignedIn(page, world, person);
      else await page.goto('/');
      return page;
    });
  },
});

/** Screens that were left stay in the page, hidden, so these look at what is shown. */
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const link = (page, name) => page.getByRole('link', { name, exact: typeof name === 'string' });
/** By a part of its name, as for a row that also holds a distance or a badge. */
export const linkWith = (page, name) => page.getByRole('link', { name });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** In whichever language the page is. */
export async function signIn(page, { email }, password = PASSWORD) {
  await page.locator('input[type=email]:visible').fill(email);
  const words = wordsOf(await page.locator('html').getAttribute('lang'));
  await field(page, words('Password')).fill(password);
  await button(page, words('Sign in')).click();
  const choice = page.getByRole('heading', { name: words('Choose a region') });
  await expect(page.getByRole('tab', { name: words('Profile') }).or(choice)).toBeVisible();
}

/** Starts the app as one who signed in on this device before, which costs less than the form does. */
async function openSignedIn(page, { ctx }, person) {
  if (ctx.identity.kind === 'hosted') {
    await page.goto('/');
    return signIn(page, person);
  }
  const row = await ctx.db.sql.selectFrom('users').selectAll().where('id', '=', person.id).executeTakeFirstOrThrow();
  const tokens = await ctx.db.write((tx) => ctx.identity.startSession(tx, row));
  const saved = {
    account: row.id,
    [`user ${row.id}`]: JSON.stringify(toUser(row)),
    [`tokens ${row.id}`]: JSON.stringify(tokens),
  };
  const saving = await page.addInitScript((entries) => Object.assign(localStorage, entries), saved);
  await page.goto('/');
  await saving.dispose();
  await page.getByRole('heading', { level: 1, name: /\S/ }).waitFor();
}

/** Checks the screen with axe in light and dark, and saves both pictures when SCREENSHOTS names a folder. */
export async function checkScreen(page, name) {
  // The screens are the same whichever services are behind them.
  if (test.info().project.use.withServices) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Contrast cannot be judged halfway through a change of colour.
    await page.evaluate(() => {
      const roots = [document, ...[...document.querySelectorAll('*')].flatMap((node) => node.shadowRoot ?? [])];
      for (const each of roots.flatMap((root) => root.getAnimations()))
        if (each instanceof CSSTransition) each.finish();
    });
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
    const rules = colorScheme === 'dark' ? ['color-contrast'] : undefined;
    expect(await findViolations(page, rules), `${name}, ${colorScheme}`).toEqual([]);
  }
}
