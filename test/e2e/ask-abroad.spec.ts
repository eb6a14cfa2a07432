import { button, checkScreen, expect, field, link, test, text } from '../support/browser.ts';
import { wordsOf } from '../support/words.ts';
import { bubbles } from './chat-steps.ts';

const PEOPLE = {
  ja: { name: '佐藤 花子', question: '月曜日に夕食はどこがいいですか？', answer: '市場の近くがおすすめです。' },
  ar: { name: 'ليلى عبد الله', question: 'أين يتناول الناس العشاء هنا؟', answer: 'جرّب المطاعم قرب السوق.' },
};

for (const [language, { name, question, answer }] of Object.entries(PEOPLE))
  test(`acceptance 1 to 4 hold in ${language}`, async ({ world, phone }) => {
    const words = wordsOf(language);
    const page = await phone(undefined, { locale: language });
    const expert = await phone(await world.person('local_expert', { name: 'Test expert' }), { locale: language });
    const askLocal = () =>
      button(page, new RegExp(`^${words('Local advice')}`))
        .first()
        .click();
    async function write(on, message) {
      await on.getByRole('textbox', { name: words('Message') }).fill(message);
      await button(on, words('Send')).click();
    }

    await test.step('1: signing up leads to the region picker, then to an empty Ask', async () => {
      await link(page, words('Create an account')).click();
      await field(page, words('Display name')).fill(name);
      await field(page, words('E-mail')).fill('traveller@example.org');
      await field(page, words('Password')).fill('eight888');
      await button(page, words('Sign up')).click();
      await expect(page.getByRole('heading', { name: words('Choose a region') })).toBeVisible();
      await button(page, /^Porto/).click();
      expect(words('No chats yet – ask anything')).not.toMatch(/[a-z]/);
      await expect(text(page, words('No chats yet – ask anything'))).toBeVisible();
      await checkScreen(page, `ask-${language}`);
    });

    await test.step('2: Local advice waits for an expert, who sees it in their queue', async () => {
      await askLocal();
      await expect(text(page, words('Waiting for an expert…'))).toBeVisible();
      await write(page, question);
      await expect(text(expert, question)).toBeVisible();
    });

    await test.step('3: an accepted chat is active, and messages arrive live on both sides', async () => {
      await button(expert, words('Accept')).click();
      await expect(page.getByRole('heading', { name: 'Test expert' })).toBeVisible();
      await write(expert, answer);
      for (const each of [page, expert]) await expect(bubbles(each)).toContainText([question, answer]);
      await checkScreen(page, `chat-${language}`);
    });

    await test.step('4: tapping Local advice again opens the same chat', async () => {
      const address = page.url();
      await button(page, words('Back')).click();
      await askLocal();
      await expect(page).toHaveURL(address);
      expect(await world.ctx.db.sql.selectFrom('conversations').select('id').execute()).toHaveLength(1);
    });
  });
