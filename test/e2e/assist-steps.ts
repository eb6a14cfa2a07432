import { button, expect, link, text } from '../support/browser.ts';

/** Acceptance check 5. `onChat` runs on the way, in the roadside chat. */
export async function askWithLocationDenied(page, onChat = async () => {}) {
  await button(page, /Roadside/).click();
  await expect(link(page, 'Call 112')).toHaveAttribute('href', 'tel:112');
  await onChat();
  await link(page, 'Request assistance').click();
  await button(page, 'Use my position').click();
  await expect(text(page, 'Location is switched off for this app')).toBeVisible();
  await expect(button(page, 'Place a pin on the map')).toBeVisible();
  await expect(link(page, 'Call 112')).toBeInViewport();
  await expect(button(page, 'Send request')).toBeDisabled();
}
