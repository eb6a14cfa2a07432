import { LANGUAGES } from '../../src/contract/language/languages.ts';
import { privacyApi } from '../../src/contract/privacy.ts';
import { test as base, button, checkScreen, expect, field, linkWith, text } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { post } from '../support/posts.ts';
import { SAYINGS, startTranslator } from '../support/services/translators.ts';
import { wordsOf } from '../support/words.ts';
import { bubbles, openChat } from './chat-steps.ts';

const { pharmacy, corner, rash, sunset } = SAYINGS;
const [ja, pt] = [wordsOf('ja'), wordsOf('pt')];

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async translator({}, use) {
    const translator = await startTranslator();
    await use(translator);
    translator.close();
  },
  isOwn: [true, { option: true }],
  worldOptions: ({ translator, isOwn }, use) =>
    use({ environment: { ...translator.environment, TRANSLATOR_IS_OWN: String(isOwn) } }),
});

async function phoneIn(language, phone, { email }) {
  const page = await phone(undefined, { locale: LANGUAGES[language].locale });
  const words = wordsOf(language);
  await field(page, words('E-mail')).fill(email);
  await field(page, words('Password')).fill(PASSWORD);
  await field(page, words('Password')).press('Enter');
  async function write(message) {
    await page.getByRole('textbox', { name: words('Message') }).fill(message);
    await button(page, words('Send')).click();
  }
  return { page, write };
}

test('two people who share no language talk, whether the translator works, hangs or fails', async ({
  world,
  phone,
  translator,
}) => {
  const [yuki, rui] = [
    await world.person('traveller', { name: 'Yuki' }),
    await world.person('local_expert', { name: 'Rui' }),
  ];
  const [traveller, expert] = await Promise.all([phoneIn('ja', phone, yuki), phoneIn('pt', phone, rui)]);

  await linkWith(expert.page, pt('Languages I speak')).click();
  await button(expert.page, pt('Add {language}', { language: 'português' })).click();
  await expect(button(expert.page, pt('Remove {language}', { language: 'português' }))).toBeEnabled();
  await field(expert.page, pt('Search all languages')).fill('한국');
  await button(expert.page, pt('Add {language}', { language: 'coreano' })).click();
  const ask = button(traveller.page, new RegExp(`^${ja('Local advice')}`));
  await expect(ask).toContainText(/ポルトガル語.*韓国語/);
  await checkScreen(expert.page, 'spoken-languages');
  await checkScreen(traveller.page, 'ask-languages');
  await expert.page.goBack();

  await ask.click();
  await traveller.write(pharmacy.ja);
  await expect(expert.page.getByRole('listitem').filter({ hasText: pharmacy.ja })).toContainText('japonês');
  await checkScreen(expert.page, 'queue-language');
  await button(expert.page, pt('Accept')).click();
  const asked = bubbles(expert.page).first();
  await expect(asked).toContainText(pharmacy.pt);
  await expect(asked).toContainText(pt('Machine-translated from {language}', { language: 'japonês' }));
  await expect(asked).not.toContainText(pharmacy.ja);
  await button(asked, pt('Show original')).click();
  await expect(asked).toContainText(pharmacy.ja);
  await button(asked, pt('Show translation')).click();

  // More messages than a browser has connections, and none of them waits.
  const release = translator.hold();
  const chat = await yuki.ask();
  for (let count = 1; count <= 7; count++) await rui.send(chat, `Rua ${count}`);
  await expert.write(corner.pt);
  await expect(text(traveller.page, corner.pt)).toBeVisible();
  await traveller.write('ありがとう');
  await expect(text(expert.page, 'ありがとう')).toBeVisible();
  translator.isDown = true;
  release();
  const answer = bubbles(traveller.page).nth(8);
  await expect(answer).toContainText(ja('This could not be translated just now.'));
  await checkScreen(traveller.page, 'chat-translator-down');
  translator.isDown = false;
  // The app may have tried again by itself, and then there is no button.
  await button(answer, ja('Try again')).evaluateAll((found) => found[0]?.click());
  await expect(answer).toContainText(corner.ja);
  await checkScreen(traveller.page, 'chat-translated');

  const posted = await post(rui, { text: sunset.pt });
  await traveller.page.goto('/feed');
  await expect(text(traveller.page, sunset.ja)).toBeVisible();
  await checkScreen(traveller.page, 'post-translated');
  await post(rui, { text: corner.pt }, posted.id);
  await traveller.page.reload();
  await expect(text(traveller.page, corner.ja)).toBeVisible();
  await expect(text(traveller.page, sunset.ja)).toBeHidden();
});

/** Stands in for the browser's models, which cannot be downloaded here. A language's pack comes only after a tap. */
function addDeviceModels() {
  let isDownloaded = false;
  const detect = async (words) => [{ detectedLanguage: /ç/.test(words) ? 'pt' : 'en', confidence: 0.9 }];
  window.LanguageDetector = { availability: async () => 'available', create: async () => ({ detect }) };
  window.Translator = {
    availability: async () => (isDownloaded ? 'available' : 'downloadable'),
    async create() {
      isDownloaded ||= navigator.userActivation.isActive;
      if (!isDownloaded) throw new DOMException('Needs a gesture', 'NotAllowedError');
      return { translate: async () => 'I have a rash on my arm.' };
    },
  };
}

test.describe('with an outside translator', () => {
  test.use({ isOwn: false });

  test('a medical chat is translated on the device alone, beside its original, and goes with it', async ({
    world,
    phone,
    translator,
  }) => {
    const prepare = (page) => page.addInitScript(addDeviceModels);
    const { page, expert, chat } = await openChat(world, phone, { category: 'medical', prepare });
    await expert.send(chat, 'Good evening');
    await expert.send(chat, rash.pt);
    await button(page, 'Translate on this device').click();
    await expect(bubbles(page).last()).toContainText(
      `I have a rash on my arm.Machine-translated from Portuguese${rash.pt}`,
    );
    await expect(bubbles(page).first()).not.toContainText('translated');
    await checkScreen(page, 'chat-translated-medical');
    expect(translator.orders).toEqual([]);

    await expert.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
    await world.advance();
    await expect(bubbles(page).last()).toContainText('This message was removed');
    await expect(text(page, 'rash on my arm')).toBeHidden();
  });
});
