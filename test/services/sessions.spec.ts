import { bubbles, write } from '../e2e/chat-steps.ts';
import { button, expect, test, text } from '../support/browser.ts';

test('a Twilio key that is refused signs nobody out, launch after launch, and the chat goes on', async ({
  world,
  phone,
  services: { twilio },
}) => {
  const { traveller, expert } = await world.activeChat();
  twilio.refusesTokens = true;
  const page = await phone(traveller);
  let tokens = 0;
  page.on('response', (response) => response.url().endsWith('/realtime/token') && response.ok() && tokens++);
  await page.reload();
  await expect.poll(() => tokens).toBeGreaterThan(3);
  await button(page, new RegExp(expert.displayName)).click();
  await expect(text(page, 'Reconnecting…')).toBeVisible();
  await write(page, 'Still signed in');
  await expect(bubbles(page).last()).toContainText('Sent');
});
