import { randomUUID } from 'node:crypto';
import { chatApi } from '../../../src/contract/chat.ts';
import { mediaApi, mediaIdOf } from '../../../src/contract/media.ts';
import { photoBlob, uploadPhoto } from '../../support/files.ts';
import { SIGNED_IN, STAFF, TRAVELLERS } from './cast.ts';

const PARTICIPANTS = ['owner', 'assigned'];

function inActiveChat({ params = {}, body = undefined } = {}) {
  return async ({ owner, assigned }) => ({
    params: { id: (await assigned.accept(await owner.ask())).id, ...params },
    body,
  });
}

export const rows = [
  { endpoint: chatApi.start, allowed: TRAVELLERS, arrange: () => ({ body: { category: 'local' } }) },
  { endpoint: chatApi.list, allowed: SIGNED_IN },
  { endpoint: chatApi.queue, allowed: [...STAFF, 'otherRole'] },
  {
    endpoint: chatApi.accept,
    allowed: ['assigned', 'unassigned'],
    arrange: async ({ owner }) => ({ params: await owner.ask() }),
  },
  { endpoint: chatApi.accept, allowed: ['assigned'], refusals: { unassigned: 409 }, arrange: inActiveChat() },
  { endpoint: chatApi.get, allowed: ['owner'], arrange: async ({ owner }) => ({ params: await owner.ask() }) },
  { endpoint: chatApi.get, allowed: PARTICIPANTS, arrange: inActiveChat() },
  { endpoint: chatApi.handBack, allowed: ['assigned'], arrange: inActiveChat() },
  { endpoint: chatApi.offerMedical, allowed: ['assigned'], arrange: inActiveChat() },
  { endpoint: chatApi.settle, allowed: ['assigned'], arrange: inActiveChat({ body: { seq: 0 } }) },
  { endpoint: chatApi.close, allowed: PARTICIPANTS, arrange: inActiveChat() },
  { endpoint: chatApi.typing, allowed: PARTICIPANTS, arrange: inActiveChat() },
  { endpoint: chatApi.messages, allowed: PARTICIPANTS, arrange: inActiveChat() },
  { endpoint: chatApi.markRead, allowed: PARTICIPANTS, arrange: inActiveChat({ body: { seq: 0 } }) },
  {
    endpoint: chatApi.send,
    allowed: PARTICIPANTS,
    arrange: inActiveChat({ params: { messageId: randomUUID() }, body: { kind: 'text', body: 'hi' } }),
  },
  {
    endpoint: chatApi.rate,
    refusals: { assigned: 403 },
    allowed: ['owner'],
    arrange: async ({ owner, assigned }) => ({
      params: await owner.close(await assigned.accept(await owner.ask())),
      body: { rating: 4 },
    }),
  },
  { endpoint: mediaApi.upload, allowed: SIGNED_IN, arrange: async () => ({ file: await photoBlob() }) },
  {
    endpoint: mediaApi.read,
    allowed: ['owner'],
    arrange: async ({ owner }) => ({ params: { id: mediaIdOf(await uploadPhoto(owner)) } }),
  },
  {
    endpoint: mediaApi.read,
    allowed: PARTICIPANTS,
    async arrange({ owner, assigned }) {
      const { body } = await owner.send(await assigned.accept(await owner.ask()), {
        kind: 'image',
        body: await uploadPhoto(owner),
      });
      return { params: { id: mediaIdOf(body) } };
    },
  },
];
