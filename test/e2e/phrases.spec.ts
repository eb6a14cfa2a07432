import { button, checkScreen, expect, field, link, linkWith, openTab, signIn, test, text } from '../support/browser.ts';
import { test as onPhone } from '../support/native/phone.ts';
import { PASSWORD } from '../support/people.ts';
import { BOOKS } from '../support/phrasebooks.ts';
import { wordsOf } from '../support/words.ts';
import { bubbles } from './chat-steps.ts';

const [ja, pt] = [wordsOf('ja'), wordsOf('pt')];
const shown = (page) => page.getByRole('heading', { level: 2 });
const sos = (page) => page.locator('a[href="/emergency"]').filter({ visible: true }).first();

/** From now on the app has only what it has saved. */
async function loseSignal(page, books) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await expect.poll(() => savedKeys(page)).toEqual(expect.arrayContaining(books.map((code) => `phrasebooks/${code}`)));
  await page.context().setOffline(true);
}

function savedKeys(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await done(indexedDB.open('travel-assistant'));
    return done(database.transaction('saved').objectStore('saved').getAllKeys());
  });
}

async function openIn(newPage, world, person, locale, options = {}) {
  const say = wordsOf(locale.slice(0, 2));
  const page = await newPage(world.url, { locale, ...options });
  await page.goto('/');
  await field(page, say('E-mail')).fill(person.email);
  await field(page, say('Password')).fill(PASSWORD);
  await button(page, say('Sign in')).click();
  await expect(page.getByRole('tab', { name: say('Profile') })).toBeVisible();
  return page;
}

async function add(page, say, what) {
  await button(page, say('Attach')).click();
  await button(page, say(what)).click();
}

test('a Japanese traveller and a Portuguese expert talk in phrases, and the health card needs no signal', async ({
  world,
  newPage,
}) => {
  const { traveller, expert, chat } = await world.activeChat('medical');
  const page = await openIn(newPage, world, traveller, 'ja-JP', { serviceWorkers: 'allow' });
  const desk = await openIn(newPage, world, expert, 'pt-PT');
  await desk.goto(`/chat/${chat.id}`);
  await loseSignal(page, ['ja', 'pt']);

  await page.goto('/emergency');
  await link(page, ja('Health card')).click();
  await link(page, ja('Fill in your health card')).click();
  for (const id of ['allergy-peanuts', 'condition-asthma']) await button(page, BOOKS.ja[id]).click();
  await field(page, ja('Contact’s name')).fill('佐藤 花子');
  await field(page, ja('Contact’s phone number')).fill('+81 90 1234 5678');
  await checkScreen(page, 'health-card-edit');
  await button(page, ja('Done')).click();
  await expect(page).toHaveURL('/health-card');
  await page.reload();
  await expect(page.getByRole('definition')).toContainText(['Amendoim', 'Asma', '佐藤 花子', '+81 90 1234 5678']);
  await checkScreen(page, 'health-card');

  await page.goto('/ask');
  await button(page, new RegExp(expert.displayName)).click();
  await add(page, ja, 'Phrases');
  await field(page, ja('Search phrases')).fill('息');
  await checkScreen(page, 'phrase-picker');
  await button(page, '息が苦しいです。').click();
  await expect(bubbles(page)).toContainText(['息が苦しいです。']);
  await page.context().setOffline(false);
  await expect(bubbles(desk)).toContainText(['Tenho dificuldade em respirar.']);

  await add(desk, pt, 'Phrases');
  await button(desk, 'Tem alguma alergia?').click();
  await expect(bubbles(page).last()).toContainText('アレルギーはありますか？');
  await add(page, ja, 'Health card');
  await expect(page.getByRole('dialog')).toContainText(BOOKS.ja['allergy-peanuts']);
  await checkScreen(page, 'health-card-send');
  expect(JSON.stringify(await expert.read(chat))).not.toMatch(/peanuts/i);
  await button(page, ja('Send to this chat')).click();
  await expect(bubbles(desk).last()).toContainText(/Tenho estas alergias:.*Amendoim.*Asma.*佐藤 花子/);
  await checkScreen(desk, 'phrases-in-chat');
  await page.goto('/ask');
  await expert.send(chat, { kind: 'text', body: 'From a later version.', phrasing: { kind: 'phrase', id: 'new-one' } });
  await expect(text(page, 'From a later version.')).toBeVisible();
});

test('signed out and offline, a phrase shows in the local language, and English stands in with a reason', async ({
  phone,
}) => {
  const fetched = new Set();
  const page = await phone(undefined, {
    serviceWorkers: 'allow',
    prepare: async (each) =>
      each.context().on('request', (request) => fetched.add(request.url().match(/phrases-(\w\w)-.*json/)?.[1])),
  });
  await loseSignal(page, ['pt']);
  expect([...fetched].filter(Boolean)).toEqual(['pt']);
  await page.reload();
  await sos(page).click();
  await expect(link(page, 'Phrases')).toBeVisible();
  await checkScreen(page, 'sos-phrases');
  await link(page, 'Phrases').click();
  await expect(linkWith(page, 'Please call an ambulance.')).toBeVisible();
  await checkScreen(page, 'phrases');
  await linkWith(page, 'Please call an ambulance.').click();
  await expect(shown(page)).toHaveText('Chame uma ambulância, por favor.');
  await button(page, 'Say it aloud').click();
  await expect(text(page, 'This device has no voice for Portuguese')).toBeVisible();
  await checkScreen(page, 'phrase');

  await button(page, 'Back').click();
  await field(page, 'Local language').selectOption('Arabic');
  await expect(text(page, 'Phrases in Arabic need a connection once')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, BOOKS.ar['emergency-ambulance'])).toHaveAttribute('dir', 'rtl');

  await sos(page).click();
  await button(page, 'Change country').click();
  await page.getByRole('combobox').filter({ visible: true }).selectOption('TH');
  await link(page, 'Phrases').click();
  await expect(text(page, 'We have no phrases in Thai, so they are shown in English.')).toBeVisible();
});

onPhone(
  'a phone speaks with its own voice, and its health card outlasts a session but not a sign-out',
  async ({ world, phone }) => {
    const person = await world.person();
    const page = await phone(person);
    page.native.voices = ['en-US', 'pt-BR'];
    const openFromProfile = async (row) => {
      await openTab(page, 'Profile');
      await link(page, row).click();
    };
    await openFromProfile('Phrases');
    await linkWith(page, 'Preciso de um médico.').click();
    await button(page, 'Say it aloud').click();
    await expect
      .poll(() => page.native.callsTo('TextToSpeech.speak'))
      .toEqual([{ text: 'Preciso de um médico.', lang: 'pt-BR' }]);

    await page.goto('/health-card/edit');
    await button(page, 'Insulin').click();
    await button(page, 'Done').click();
    await expect(page.getByRole('definition')).toContainText('Insulina');
    await world.ctx.db.write(({ sql }) => sql.deleteFrom('sessions').execute());
    await page.goto('/');
    await signIn(page, person);
    await openFromProfile('Health card');
    await expect(page.getByRole('definition')).toContainText('Insulina');

    await button(page, 'Back').click();
    await button(page, 'Sign out').click();
    await expect(text(page, 'Your health card is only on this device, and will be erased.')).toBeVisible();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(field(page, 'E-mail')).toBeVisible();
    expect((await savedKeys(page)).filter((key) => key.includes('health'))).toEqual([]);
  },
);
