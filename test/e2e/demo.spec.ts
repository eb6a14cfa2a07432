import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, checkScreen, expect, test, text } from '../support/browser.ts';
import { runCommand, startCommand } from '../support/cli.ts';
import { hasRealData, realFile, sidewaysPhoto } from '../support/files.ts';
import { attach, attachPhoto, bubbles, write } from './chat-steps.ts';

test('one person plays both sides of the demo, and all is still there after the server is killed', async ({
  newPage,
}) => {
  test.slow();
  const data = mkdtempSync(join(tmpdir(), 'travel-demo-'));
  const start = (port) => startCommand(['demo', '--port', port, '--data', data]);
  let demo = await start('0');
  try {
    const traveller = await newPage(demo.url);
    await traveller.goto('/');
    await expect(text(traveller, 'No real helpers are on duty')).toBeVisible();
    await checkScreen(traveller, 'demo-sign-in');
    await button(traveller, 'Traveller').click();
    await button(traveller, /^Local advice/).click();
    await expect(text(traveller, 'Waiting for an expert…')).toBeVisible();
    await button(traveller, /^Demo/).click();
    await traveller.getByRole('switch', { name: 'Pretend position' }).click();
    await checkScreen(traveller, 'demo-options');
    await button(traveller, 'Dismiss').click();

    const expert = await traveller.context().newPage();
    await expert.setViewportSize({ width: 1280, height: 800 });
    await expert.goto('/');
    await button(expert, /^Demo/).click();
    await button(expert, 'Local expert').click();
    await button(expert, 'Accept').click();
    await write(expert, 'Welcome to Porto');
    const buffer = hasRealData ? readFileSync(realFile('photos/flower-iphone-gps.heic')) : await sidewaysPhoto();
    await attachPhoto(traveller, { name: 'photo', mimeType: '', buffer });
    await expect(bubbles(expert)).toHaveCount(2, { timeout: 90_000 });
    await attach(traveller, 'Share my location');
    await expect(bubbles(expert)).toHaveCount(3);

    await demo.kill();
    demo = await start(new URL(demo.url).port);
    await traveller.reload();
    await write(traveller, 'Still here');
    for (const page of [traveller, expert]) {
      await expect(bubbles(page)).toHaveText([/Welcome to Porto/, /\d\d:\d\d/, /41\.14567, -8\.61093/, /Still here/]);
      await expect(bubbles(page).getByRole('img', { name: 'Shared in the chat' })).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
    }
    await expect(traveller.getByRole('heading', { name: 'Sample local expert' })).toBeVisible();
    await checkScreen(expert, 'staff-desk');
    await button(expert, 'Close').click();
    await button(expert, 'Close chat').click();
    await expect(text(traveller, 'This chat is closed.')).toBeVisible();

    expect(JSON.parse((await runCommand(['user', 'list', '--json', '--data', data])).stdout).items).toEqual([]);
  } finally {
    await demo.kill();
    rmSync(data, { recursive: true });
  }
});
