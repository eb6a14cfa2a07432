import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContextOptions, chromium, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { CHROMIUM_FLAGS, findChromium } from '../scripts/tools.ts';
import { packagePath } from '../src/server/paths.ts';
import { startCommand } from './support/cli.ts';

const FOLDER = packagePath('docs/pictures');
const MAX_BYTES = 150_000;
const WAIT_MS = 90_000;
const PHONE = { viewport: { width: 390, height: 780 }, deviceScaleFactor: 1.5, hasTouch: true };
const DESKTOP = { viewport: { width: 1170, height: 780 } };

const data = mkdtempSync(join(tmpdir(), 'travel-pictures-'));
const demo = await startCommand(['demo', '--port', '0', '--data', data]);
const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });

const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });

async function signIn(role: string, options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({
    baseURL: String(demo.url),
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    timezoneId: 'Europe/Lisbon',
    ...options,
  });
  page.setDefaultTimeout(WAIT_MS);
  await page.goto('/');
  await button(page, role).click();
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
  return page;
}

async function say(page: Page, listener: Page, words: string): Promise<void> {
  await page.getByLabel('Message', { exact: true }).fill(words);
  await button(page, 'Send').click();
  await listener.getByRole('log').getByText(words).waitFor();
}

async function take(page: Page, name: string, address?: string): Promise<void> {
  if (address) await page.goto(address, { waitUntil: 'networkidle' });
  await page.waitForFunction(() => !document.querySelector('.state-loading, [aria-busy=true]'));
  await page.evaluate(() => document.activeElement.blur());
  await page.mouse.move(0, 0);
  const file = `${FOLDER}/${name}.webp`;
  const { size } = await sharp(await page.screenshot())
    .webp({ quality: 88, smartSubsample: true })
    .toFile(file);
  if (size > MAX_BYTES) throw new Error(`${file} is ${size} bytes, which is too much for a README.`);
  console.log(file);
}

try {
  mkdirSync(FOLDER, { recursive: true });
  const [traveller, expert] = await Promise.all([signIn('Traveller', PHONE), signIn('Local expert', DESKTOP)]);
  await button(traveller, /^Local advice/).click();
  await button(expert, 'Accept').click();
  await say(traveller, expert, 'We have one free evening. Where would you watch the sunset?');
  await say(expert, traveller, 'Walk over the top deck of the bridge, and sit on the grass in Jardim do Morro.');
  await say(traveller, expert, 'Lovely. Is it a climb from São Bento?');
  await say(expert, traveller, 'Only up to the cathedral. Allow fifteen minutes, and bring a jumper.');
  await take(traveller, 'chat');
  await take(expert, 'staff');
  await take(traveller, 'ask', '/ask');
  await take(traveller, 'emergency', '/emergency');
  await take(traveller, 'explore', '/explore');
  await take(
    traveller,
    'walkabout',
    (await traveller.getByRole('link', { name: /^Down to the Douro/ }).getAttribute('href')) ?? '',
  );
  await traveller.emulateMedia({ colorScheme: 'dark' });
  await take(traveller, 'feed', '/feed');
} finally {
  await browser.close();
  await demo.kill();
  rmSync(data, { recursive: true });
}
