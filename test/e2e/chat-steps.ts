import { button, expect, field } from '../support/browser.ts';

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

/** Stands between the page and its server. While it is cut no call or socket gets through, but the app still loads. */
export function createSignal() {
  const sockets = new Set();
  const signal = {
    isCut: false,
    blocksSockets: false,
    onEvent: (frame, deliver) => deliver(frame),
    async prepare(page) {
      await page.route('**/api/**', (route) => (signal.isCut ? route.abort() : route.fallback()));
      await page.routeWebSocket('**/api/realtime', (socket) => {
        if (signal.isCut || signal.blocksSockets) return socket.close();
        sockets.add(socket);
        socket.connectToServer().onMessage((frame) => signal.onEvent(frame, (each) => socket.send(each)));
      });
    },
    async cut() {
      signal.isCut = true;
      await Promise.all([...sockets].map((socket) => socket.close()));
    },
  };
  return signal;
}

export async function openChat(world, phone, { category = 'local', prepare = async (_page) => {}, ...options } = {}) {
  const people = await world.activeChat(category);
  const signal = createSignal();
  const page = await phone(people.traveller, {
    ...options,
    prepare: (each) => signal.prepare(each).then(() => prepare(each)),
  });
  await button(page, new RegExp(people.expert.displayName)).click();
  await expect(field(page, 'Message')).toBeVisible();
  return { ...people, signal, page };
}
