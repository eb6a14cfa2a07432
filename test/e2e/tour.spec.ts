import { readCatalogue } from '../../scripts/languages/catalogues.ts';
import { englishOf } from '../../src/contract/language/words.ts';
import { expect, findViolations, test, text } from '../support/browser.ts';
import { declaredRoutes, findClipped, findOverflow, setStage, shownTexts, TOURS, visit } from '../support/tour.ts';
import { wordsOf } from '../support/words.ts';

test('the tour stops at every route', () => {
  const toured = Object.values(TOURS).flatMap((stops) => stops.map((stop) => stop.split(' ')[0]));
  expect(new Set(toured)).toEqual(new Set(declaredRoutes()));
});

// German has the longest words, and Arabic runs from right to left. One sees the maps, the other what stands in for them.
for (const [language, map] of Object.entries({ de: 'blank', ar: 'none' }))
  test(`every screen is in ${language} and fits 320 px, also with 200% text`, async ({ world, phone }) => {
    test.setTimeout(600_000);
    const words = wordsOf(language);
    const catalogue = await readCatalogue(language);
    const translations = Object.values(catalogue);
    // A single word may be someone's name, or a sample's title.
    const english = new Set(
      Object.keys(catalogue)
        .map(englishOf)
        .filter((each) => each.includes(' ') && !translations.includes(each)),
    );
    const { people, addressOf } = await setStage(world);

    async function tour([who, stops]) {
      const page = await phone(people[who], { viewport: { width: 320, height: 640 }, locale: language, map });
      page.setDefaultTimeout(120_000);
      const devtools = await page.context().newCDPSession(page);
      const setTextSize = (standard) => devtools.send('Page.setFontSizes', { fontSizes: { standard } });
      for (const address of stops.map(addressOf)) {
        const where = `${who} at ${address}`;
        await setTextSize(16);
        await visit(page, address);
        expect.soft(new URL(page.url()).pathname).toBe(address);
        for (const failure of ['This screen didn’t open', 'This didn’t load'])
          await expect.soft(text(page, words(failure)), where).toBeHidden();
        expect
          .soft(
            (await shownTexts(page)).filter((each) => english.has(each)),
            `English for ${where}`,
          )
          .toEqual([]);
        expect.soft([...(await findOverflow(page)), ...(await findClipped(page, translations))], where).toEqual([]);
        if (process.env.SCREENSHOTS) {
          const name = stops.find((stop) => addressOf(stop) === address).replace(/\W+/g, '-');
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}-${who}${name}.png` });
        }
        await setTextSize(32);
        const violations = language === 'de' ? await findViolations(page) : [];
        expect.soft([...(await findOverflow(page)), ...violations], `${where}, with 200% text`).toEqual([]);
      }
      await expect(page.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');
      await page.close();
    }
    await Promise.all(Object.entries(TOURS).map(tour));
  });
