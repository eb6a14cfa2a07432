import { button } from '../support/browser.ts';

export const cards = (page) => page.getByRole('article', { name: /^Post by/ });

/** From the menu of the first post. */
export async function chooseFromMenu(page, name) {
  await button(page, 'Post options').first().click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

/** Holds the calls to an address back, as a slow link does, until the result is called. */
export async function holdBack(page, address) {
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(address, (route) => released.then(() => route.continue()));
  return release;
}
