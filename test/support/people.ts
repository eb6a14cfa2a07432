import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { chatApi } from '../../src/contract/chat.ts';
import { createClient } from '../../src/contract/client.ts';
import { SOCKET_PATH, SOCKET_READY } from '../../src/contract/realtime.ts';

export const PASSWORD = 'correct horse';

/** A socket that remembers what it was sent. `next` takes the earliest match not taken yet. */
export async function openSocket(serverUrl, token, options = {}) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH, options);
  const events = [];
  const taken = new Set();
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));

  async function next({ type }, matches = (_data) => true) {
    for (;;) {
      const event = events.find((each) => each.type === type && !taken.has(each) && matches(each.data));
      if (event) return taken.add(event) && event.data;
      await once(socket, 'message');
    }
  }

  await Promise.race([next({ type: SOCKET_READY }), closed]);
  return { socket, events, next, closed };
}

/** Someone who uses the public client, as the app does. */
export function actAs(serverUrl, user, getToken) {
  const api = createClient({ serverUrl, getToken });
  return {
    ...user,
    api,
    getToken,
    listen: async () => openSocket(serverUrl, await getToken()),
    ask: (category = 'local') => api(chatApi.start, { body: { category } }),
    accept: ({ id }) => api(chatApi.accept, { params: { id } }),
    close: ({ id }) => api(chatApi.close, { params: { id } }),
    send: ({ id }, content, messageId = randomUUID()) =>
      api(chatApi.send, {
        params: { id, messageId },
        body: typeof content === 'string' ? { kind: 'text', body: content } : content,
      }),
    read: async ({ id }, query = {}) => (await api(chatApi.messages, { params: { id }, query })).items,
  };
}
