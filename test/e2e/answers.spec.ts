import { chatApi } from '../../src/contract/chat.ts';
import { exploreApi } from '../../src/contract/explore/api.ts';
import { tipsApi } from '../../src/contract/tips.ts';
import { offerTip, TIP } from '../support/answers.ts';
import { button, checkScreen, expect, field, openTab, test, text } from '../support/browser.ts';
import { importListings, putGuide, putListing } from '../support/listings.ts';
import { PORTO } from '../support/world.ts';
import { attach, bubbles, write } from './chat-steps.ts';

const north = (metres) => ({ lat: PORTO.lat + metres / 111_195 });
const HERE = { permissions: ['geolocation'], geolocation: { latitude: PORTO.lat, longitude: PORTO.lon } };
const answer = (page) => page.getByRole('region', { name: 'Automatic answer' });
const cards = (page) => answer(page).getByRole('listitem');

async function ask(page, question) {
  await field(page, 'Your question').fill(question);
  await button(page, 'Get an answer').click();
}

/** Starts the app afresh with no network. */
async function restartOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
}

test.describe.configure({ timeout: 180_000 });

test('a question is answered with no signal, and can be carried to a local', async ({ world, phone }) => {
  const pharmacy = { category: 'health', type: 'pharmacy' };
  await importListings(world, [
    { ...pharmacy, name: 'Farmácia Fechada', hours: 'Mo-Su off', ...north(50) },
    { ...pharmacy, name: 'Farmácia Sem Horário', ...north(100) },
    { ...pharmacy, name: 'Farmácia da Noite', hours: '24/7', ...north(400) },
    { name: 'Horta', type: 'restaurant', diet: ['vegan'], hours: '24/7', ...north(-200) },
  ]);
  const [editor, active] = await Promise.all([world.person('editor'), world.activeChat()]);
  await editor.api(tipsApi.review, { params: await offerTip(active), body: { decision: 'approved' } });
  const page = await phone(await world.person(), { ...HERE, serviceWorkers: 'allow' });
  await openTab(page, 'Explore');
  await expect(text(page, '4 places')).toBeVisible();
  await openTab(page, 'Ask');
  await checkScreen(page, 'ask-question');
  await restartOffline(page);

  await ask(page, 'pharmcy open now');
  await expect(cards(page)).toHaveText([
    /Farmácia da Noite.*400 m.*Open 24 hours/,
    /Sem Horário.*100 m.*Hours not known/,
  ]);
  await expect(button(page, 'Directions to Farmácia da Noite')).toBeVisible();
  await checkScreen(page, 'answer-offline');

  await ask(page, 'how do metro tickets work?');
  await expect(cards(page)).toHaveText([new RegExp(`${TIP.body}Tip from ${active.expert.displayName} · Today`)]);
  await ask(page, 'sushi');
  await expect(answer(page)).toContainText('There is nothing on that in the listings for Porto.');
  await checkScreen(page, 'answer-empty');
  await ask(page, 'my dad has chest pain');
  await expect(page.getByRole('link', { name: 'Call 112' })).toHaveAttribute('href', 'tel:112');
  await expect(answer(page)).toBeHidden();
  await checkScreen(page, 'answer-danger');

  await page.context().setOffline(false);
  await page.setViewportSize({ width: 320, height: 640 });
  await ask(page, 'vegan dinner');
  await checkScreen(page, 'answer-narrow');
  await button(page, 'Ask a local').click();
  await expect(field(page, 'Message')).toHaveValue('vegan dinner');
  await button(page, 'Send').click();
  await expect(cards(page)).toHaveText([/Horta/]);
  await expect(text(page, 'Waiting for an expert…')).toBeInViewport();
  await expect(bubbles(page)).toHaveText([/vegan dinner.*Sent/]);
  expect((await active.expert.api(chatApi.queue)).items).toMatchObject([{ question: 'vegan dinner' }]);
  await checkScreen(page, 'answer-in-chat');
  await write(page, 'now she is not breathing');
  await expect(page.getByRole('link', { name: 'Call 112' })).toBeInViewport();
});

test('what is not understood leads with help, and a false alarm leaves a way on', async ({ world, phone }) => {
  await importListings(world, [
    { name: 'Degraus', type: 'restaurant', wheelchair: 'no' },
    { name: 'Rampa', type: 'restaurant', wheelchair: 'yes', ...north(200) },
    { name: 'Geral', category: 'health', type: 'hospital', emergency: 'yes', ...north(900) },
  ]);
  const page = await phone(await world.person(), HERE);
  const help = page.getByRole('region', { name: 'Help' });
  const call = help.getByRole('link', { name: 'Call 112' });

  await ask(page, 'a cheap wheelchair accessible restaurant, please. I’m allergic to nuts');
  await expect(cards(page)).toHaveText([/Rampa.*Wheelchair access/]);
  await expect(answer(page)).toContainText(/safe for an allergy.*“cheap”/);
  await expect(help).toBeHidden();
  await checkScreen(page, 'answer-wishes');
  await cards(page).getByRole('link').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Rampa');
  await expect(text(page, 'Wheelchair access')).toBeVisible();
  await page.goBack();

  await ask(page, 'restaurant for the fire brigade');
  await expect(help.getByRole('alert')).toBeVisible();
  await button(page, 'It’s not an emergency').click();
  await expect(cards(page)).toHaveText([/Degraus/, /Rampa/]);
  await expect(button(page, 'Ask a local')).toBeVisible();

  await ask(page, 'my child has a fever of 39');
  await expect(cards(page)).toHaveText([/Geral.*Emergency department/]);
  await expect(call).toBeInViewport();
  expect((await call.boundingBox()).y).toBeLessThan((await answer(page).boundingBox()).y);
  await expect(button(page, 'Ask a local')).toBeHidden();
  await checkScreen(page, 'answer-help');

  await ask(page, 'restaurant');
  await button(page, 'Ask a local').click();
  await button(page, 'Send').click();
  await expect(cards(page)).toHaveCount(2);
  await write(page, 'mein Kind atmet nicht');
  await expect(call).toBeInViewport();
  await expect(answer(page)).toBeHidden();
  await checkScreen(page, 'answer-help-in-chat');
  await button(page, 'Open a medical chat').click();
  await expect(field(page, 'Message')).toHaveValue('restaurant\nmein Kind atmet nicht');
});

test('a local’s cards become a downloaded walk, and so do favourites', async ({ world, phone }) => {
  const places = [];
  for (const [name, metres, hours] of [
    ['Adega Longe', 600, 'Mo-Su off'],
    ['Café Perto', 100, '24/7'],
    ['Tasca do Meio', 300, ''],
  ])
    places.push(await putListing(world, { name, type: 'restaurant', hours, ...north(metres) }));
  await putGuide(world, { title: 'Eating like a local' });
  const { traveller, expert, chat } = await world.activeChat();
  const [page, desk] = await Promise.all([phone(traveller, { ...HERE, serviceWorkers: 'allow' }), phone(expert)]);

  await page.goto(`/explore/listings/${places[2].id}`);
  await button(page, 'Ask a local about this place').click();
  await expect(text(page, 'Attached: Tasca do Meio')).toBeVisible();
  await write(page, 'Is this any good?');
  await desk.goto(`/chat/${chat.id}`);
  await expect(bubbles(desk)).toHaveText([/Is this any good/, /Tasca do Meio/]);

  for (const [search, title, note] of [
    ['adega', /Adega Longe/, 'Ask for the house red.'],
    ['perto', /Café Perto/, 'Sit upstairs.'],
    ['eating', /Eating like a local/, ''],
  ]) {
    await attach(desk, 'Recommend a place, guide or walk');
    await field(desk, 'Search places, guides and walks').fill(search);
    if (search === 'adega') await checkScreen(desk, 'card-picker');
    await desk.getByRole('dialog').getByRole('button', { name: title }).click();
    await write(desk, note);
  }
  await expect(bubbles(page).nth(2)).toContainText(/Adega Longe.*Closed.*Ask for the house red/);
  await expect(bubbles(page).getByRole('link', { name: /Eating like a local/ })).toBeVisible();
  await checkScreen(page, 'chat-cards');

  await button(page, 'Make a walk of these 3 places').click();
  await expect(text(page, /^Downloaded ·/)).toBeVisible({ timeout: 60_000 });
  await restartOffline(page);
  await expect(page.getByRole('listitem')).toHaveText([/1Café Perto/, /2Tasca do Meio/, /3Adega Longe/]);
  await expect(text(page, 'Sit upstairs.')).toBeVisible();
  await expect(page.getByRole('note')).toContainText(/^Adega Longe will be closed when you get there/);
  await checkScreen(page, 'private-walk');

  for (const { id } of places.slice(0, 2)) await traveller.api(exploreApi.addFavourite, { params: { id } });
  await page.context().setOffline(false);
  await page.goto('/explore');
  await button(page, 'Favourites').click();
  await button(page, 'Make a walk of these 2 places').click();
  await expect(page.getByRole('heading', { name: 'Your favourites' })).toBeVisible();

  await page.goto('/region');
  await button(page, /^Munich/).click();
  await expect(text(page, 'Regions we cover')).toBeHidden();
  await page.goto(`/chat/${chat.id}`);
  await bubbles(page)
    .getByRole('link', { name: /Café Perto/ })
    .click();
  await expect(button(page, 'Directions')).toBeVisible();
  await restartOffline(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Café Perto');
  await checkScreen(page, 'card-from-another-region');
});

test('a reply becomes a tip once an editor approves it', async ({ world, phone }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await traveller.send(chat, 'Is this any good?');
  const [desk, editor] = await Promise.all([phone(expert), phone(await world.person('editor'))]);
  await desk.goto(`/chat/${chat.id}`);
  await write(desk, TIP.body);
  await button(desk, 'Offer as a tip').click();
  await field(desk, 'What it is about').fill('Is this any good?');
  await button(desk, 'Send to the editors').click();
  await expect(text(desk, /A tip may not quote or name the traveller/)).toBeVisible();
  await checkScreen(desk, 'tip-offer');
  await field(desk, 'What it is about').fill(TIP.title);
  await button(desk, 'Send to the editors').click();
  await expect(button(desk, 'Offered as a tip')).toBeDisabled();
  await checkScreen(desk, 'tip-offered');

  await editor.reload();
  await editor.getByRole('link', { name: /^Tips/ }).click();
  await expect(button(editor, 'Approve')).toBeVisible();
  await checkScreen(editor, 'tips-review');
  await button(editor, 'Approve').click();
  await expect(editor.getByRole('heading', { name: 'In instant answers' })).toBeVisible();
  const page = await phone(traveller);
  await ask(page, 'metro ticket');
  await expect(cards(page)).toHaveText([/Validate your Andante card/]);
  await checkScreen(page, 'answer-tip');
});
