import { button, field } from '../support/browser.ts';

export const bubbles = (page) => page.getByRole('log').getByRole('article');

export async function write(page, message) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

export async function attach(page, action) {
  await button(page, 'Attach').click();
  await button(page, action).click();
}

export async function attachPhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await attach(page, 'Choose a photo');
  await (await chooser).setFiles(file);
}
