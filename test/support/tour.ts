import { readdirSync, readFileSync } from 'node:fs';
import { seedDemo } from '../../src/server/demo/seed.ts';
import { packagePath } from '../../src/server/paths.ts';
import { requestHelp, setStatus } from './assist.ts';
import { post, report } from './posts.ts';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen';
const ARABIC = 'أين أجد صيدلية مفتوحة الآن بالقرب من محطة القطار؟';
const JAPANESE = '駅の向かいに二十四時間営業の薬局があります。歩いて三分ほどです。';

/** Every route that a feature declares. */
export function declaredRoutes() {
  const folder = packagePath('src/app/features');
  const source = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}/index.ts`, 'utf8'));
  return [...source.join('').matchAll(/\bpath: '([^']+)'/g)].map(([, path]) => path);
}

/** Who visits each route. `:id` stands for the record that is named after the route. */
export const TOURS = {
  visitor: ['/sign-in', '/sign-up', '/forgot-password', '/reset-password', '/invitation', '/terms'],
  newcomer: ['/first-region'],
  traveller: [
    '/ask',
    '/chat/:id chat',
    '/emergency',
    '/phrases',
    '/phrases/:id phrase',
    '/health-card',
    '/health-card/edit',
    '/explore',
    '/explore/listings/:id listing',
    '/explore/listings/:id/driver listing',
    '/explore/guides/:id guide',
    '/explore/walkabouts/:id walkabout',
    '/map',
    '/feed',
    '/compose',
    '/compose/:id post',
    '/my-posts',
    '/profile',
    '/region',
    '/blocked',
    '/delete-account',
  ],
  expert: ['/staff', '/saved-replies', '/spoken-languages', '/staff/tips'],
  operator: ['/staff', '/assist/:id request'],
  editor: [
    '/staff',
    '/staff/listings',
    '/staff/listings/:id listing',
    '/staff/guides',
    '/staff/guides/:id guide',
    '/staff/import',
    '/staff/walkabouts',
    '/staff/walkabouts/:id walkabout',
    '/staff/walkabouts/:id/preview walkabout',
    '/reports',
    '/admin',
    '/admin/staff',
    '/admin/regions',
    '/admin/regions/:id region',
    '/admin/report',
    '/admin/audit-log',
  ],
};

/** The sample city, with people whose names are long and who write from right to left or with no spaces. */
export async function setStage(world) {
  await seedDemo(world.ctx);
  const people = {
    traveller: await world.person('traveller', { name: LONG_NAME }),
    newcomer: await world.person('traveller', { region: null }),
    expert: await world.person('local_expert', { name: 'Maria da Conceição Albuquerque' }),
    operator: await world.person('operator', { name: '佐々木 さくら' }),
    editor: await world.person('editor', { name: 'عبد الرحمن بن محمد', admin: true }),
  };
  const { traveller, expert, operator } = people;
  const chat = await expert.accept(await traveller.ask());
  await traveller.send(chat, ARABIC);
  await expert.send(chat, JAPANESE);
  const other = await world.person('traveller', { name: 'ليلى عبد الله' });
  await other.ask();
  const request = await requestHelp(other, { note: ARABIC });
  await setStatus(operator, request, 'accepted');
  await report(traveller, await post(other, { text: ARABIC }));

  const first = (table) => world.ctx.db.sql.selectFrom(table).select('id').executeTakeFirstOrThrow();
  const records = {
    chat,
    request,
    post: await post(traveller, { text: JAPANESE }),
    listing: await first('listings'),
    guide: await first('guides'),
    walkabout: await first('walkabouts'),
    phrase: { id: 'allergies-shellfish' },
    region: { id: 'porto' },
  };
  function addressOf(stop) {
    const [route, record] = stop.split(' ');
    return route.replace(':id', records[record]?.id);
  }
  return { people, addressOf };
}

/** Opens a screen, and waits until it has loaded. */
export async function visit(page, address) {
  await page.goto(address, { waitUntil: 'networkidle' });
  await page.getByRole('heading', { level: 1, name: /\S/ }).waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('.state-loading')].every((spinner) => spinner.closest('.map')),
  );
}

/** What reaches past either side of the screen, bar what is inside a part that scrolls sideways or crops by design. */
export function findOverflow(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('.ion-page:not(.ion-page-hidden) *, dialog *')]
      .filter((node) => {
        if (!node.checkVisibility() || node.parentElement.closest('.chips, .map, .guide-shelf, .unseen, svg'))
          return false;
        if (getComputedStyle(node.parentElement).textOverflow === 'ellipsis') return false;
        const { left, right, width } = node.getBoundingClientRect();
        return width > 1 && (left < -1 || right > innerWidth + 1);
      })
      .map((node) => node.outerHTML.slice(0, 120)),
  );
}

/** Each line of the screen that is shown, and the names that only a screen reader says. */
export function shownTexts(page) {
  return page.evaluate(() => {
    const screen = document.querySelector('.ion-page:not(.ion-page-hidden):not(:has(.ion-page))');
    const named = [...screen.querySelectorAll('[aria-label], [placeholder], [alt]')];
    const names = named.map((node) => node.ariaLabel ?? node.getAttribute('placeholder') ?? node.alt);
    // biome-ignore lint/performance/useDomNodeTextContent: only what is shown counts
    return [...document.body.innerText.split('\n'), ...names].map((line) => line.trim());
  });
}

/** Those of our own texts that are cut off or end in an ellipsis. What people wrote may be. */
export function findClipped(page, ownTexts) {
  return page.evaluate(
    (texts) =>
      [...document.querySelectorAll('body *')]
        .filter((node) => node.checkVisibility() && node.clientWidth > 1 && texts.includes(node.textContent.trim()))
        .filter((node) => {
          const { overflowY, lineHeight } = getComputedStyle(node);
          const isLineHidden =
            overflowY === 'hidden' && node.scrollHeight - node.clientHeight > Number.parseFloat(lineHeight) / 2;
          return node.scrollWidth > node.clientWidth + 1 || isLineHidden;
        })
        .map((node) => `clipped: ${node.outerHTML.slice(0, 120)}`),
    ownTexts,
  );
}
