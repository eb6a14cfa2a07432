import { button } from '../support/browser.ts';

export const cards = (page) => page.getByRole('article', { name: /^Post by/ });

/** From the menu of the first post. */
export async function chooseFromMenu(page, name) {
  await button(page, 'Post options').first().click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}
