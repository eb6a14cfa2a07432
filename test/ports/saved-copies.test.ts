import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { expireSavedRequests } from '../../src/app/features/assist/expiry.ts';
import { expireSavedChats } from '../../src/app/features/chat/on-device/expiry.ts';
import { createOutbox } from '../../src/app/features/chat/on-device/outbox.ts';
import { createSessions } from '../../src/app/runtime/session.ts';
import { createStore } from '../../src/app/runtime/store.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { DAY_MS } from '../../src/server/clock.ts';

const device = vi.hoisted(() => new Map());

// Node has no IndexedDB.
vi.mock('../../src/app/runtime/saved.ts', async (original) => {
  const under = (prefix) => [...device].filter(([key]) => key.startsWith(prefix));
  const saved = {
    list: async (prefix) => under(prefix).map(([, value]) => value),
    async removeAll(prefix) {
      for (const [key] of under(prefix)) device.delete(key);
    },
    async revise(prefix, _schema, change) {
      for (const [key, value] of under(prefix)) {
        const changed = change(value);
        if (changed) device.set(key, changed);
        else device.delete(key);
      }
    },
  };
  return { ...(await original<object>()), openSaved: () => saved };
});

afterEach(() => device.clear());

function signIn(retentionDays = 90) {
  const storage = { getItem: () => null, setItem: vi.fn(), removeItem: vi.fn() };
  for (const name of ['localStorage', 'sessionStorage']) vi.stubGlobal(name, storage);
  for (const name of ['window', 'document']) vi.stubGlobal(name, new EventTarget());
  const sessions = createSessions({
    identity: { resume: vi.fn(), signOut: vi.fn(), sendSignOuts: vi.fn() },
    realtime: { connect: () => ({}) },
    connection: { isOnline: createStore(false), now: Date.now },
    settings: { retentionDays },
  });
  sessions.begin({ id: 'traveller' });
  onTestFinished(sessions.expire);
  return sessions;
}

test('a sign-in that lapses takes the copies of chats and requests with it, and leaves what was typed', () => {
  for (const key of ['chat 1', 'reply /api/conversations', 'draft chat 1', 'outbox 2']) device.set(key, {});
  signIn().expire();
  expect([...device.keys()]).toEqual(['draft chat 1', 'outbox 2']);
});

test('the copy of a chat that was last seen open goes 90 days after its last message', async () => {
  for (const days of [89, 91]) {
    const lastMessageAt = new Date(Date.now() - days * DAY_MS).toISOString();
    device.set(`chat ${days}`, { conversation: { category: 'medical', closedAt: null, lastMessageAt }, messages: [] });
  }
  const session = signIn().current.get();
  await expireSavedChats(session, createOutbox(session, vi.fn()));
  expect([...device.keys()]).toEqual(['chat 89']);
});

test('copies of roadside chats and of a deleted traveller’s local ones go on time, with their photos', async () => {
  const ago = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
  const chats = {
    'roadside 89': { category: 'roadside', erasureFrom: ago(89) },
    'roadside 91': { category: 'roadside', erasureFrom: ago(91) },
    'orphaned 29': { category: 'local', erasureFrom: ago(29) },
    'orphaned 31': { category: 'local', erasureFrom: ago(31) },
    'local of 0.2.0': { category: 'local' },
    'medical of 0.2.0': { category: 'medical' },
    'orphaned of 0.2.0': { category: 'local', travellerId: 'deleted' },
    'roadside of 0.2.0': { category: 'roadside' },
  };
  for (const [id, chat] of Object.entries(chats)) {
    device.set(`chat ${id}`, { conversation: { id, closedAt: ago(400), erasureFrom: null, ...chat }, messages: [] });
    device.set(`photo of chat ${id} 1`, { conversationId: id });
  }
  const session = signIn().current.get();
  async function keptAfter(days) {
    session.connection.now = () => Date.now() + days * DAY_MS;
    await expireSavedChats(session, createOutbox(session, vi.fn()));
    const kept = Object.keys(chats).filter((id) => device.has(`chat ${id}`));
    expect([...device.values()].flatMap(({ conversationId }) => conversationId ?? [])).toEqual(kept);
    return kept;
  }
  expect(await keptAfter(0)).toEqual([
    'roadside 89',
    'orphaned 29',
    'local of 0.2.0',
    'orphaned of 0.2.0',
    'roadside of 0.2.0',
  ]);
  expect(await keptAfter(31)).toEqual(['local of 0.2.0', 'roadside of 0.2.0']);
  expect(await keptAfter(91)).toEqual(['local of 0.2.0']);
});

test('the copy of an escalation goes after 90 days', async () => {
  const keyOf = (days) => `reply /api/conversations/${days}/escalation`;
  for (const days of [89, 91])
    device.set(keyOf(days), { escalation: { escalatedAt: new Date(Date.now() - days * DAY_MS).toISOString() } });
  await expireSavedRequests(signIn().current.get());
  expect([...device.keys()]).toEqual([keyOf(89)]);
});

test('the copy of a request that may still be waiting outlasts the shortest retention', async () => {
  const ago = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
  const items = [
    { createdAt: ago(2), endedAt: null },
    { createdAt: ago(2), endedAt: ago(2) },
    { createdAt: ago(4), endedAt: null },
  ];
  const session = signIn(1).current.get();
  const revise = vi.spyOn(session.saved, 'revise');
  await expireSavedRequests(session);
  const [, , change] = revise.mock.calls.find(([, schema]) => schema === assistApi.list.reply);
  expect(change({ items })).toEqual({ items: items.slice(0, 1) });
});
