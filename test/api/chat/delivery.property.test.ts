import fc from 'fast-check';
import { expect } from 'vitest';
import { createOutbox } from '../../../src/app/features/chat/on-device/outbox.ts';
import { createTimeline } from '../../../src/app/features/chat/on-device/timeline.ts';
import { chatApi } from '../../../src/contract/chat.ts';
import { Unreachable } from '../../../src/contract/client.ts';
import { openWorld, test } from '../../support/api.ts';
import { photoBlob } from '../../support/files.ts';
import { createMemorySaved } from '../../support/memory-saved.ts';

const fates = fc.array(fc.constantFrom('arrives', 'arrives', 'request lost', 'reply lost'), {
  maxLength: 20,
  size: 'max',
});

/** The real client, over a network that treats each call as the next of `faults` says and then heals. */
function overBadNetwork(api, faults) {
  return async (...call) => {
    const fate = faults.shift();
    if (fate === 'request lost') throw new Unreachable();
    const reply = await api(...call);
    if (fate === 'reply lost') throw new Unreachable();
    return reply;
  };
}

test('however events are dropped, repeated and reordered, the screen ends equal to the server', async () => {
  const world = await openWorld();
  const step = fc.oneof(
    fc.constantFrom('expert writes', 'traveller writes', 'expert reads', 'poll'),
    fc.record({ deliver: fc.nat() }),
    fc.record({ deliver: fc.nat() }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      fates,
      fc.boolean(),
      async (steps, drawn, closes) => {
        const { traveller, expert, chat } = await world.activeChat();
        const faults = [...drawn];
        const timeline = createTimeline(
          { api: overBadNetwork(traveller.api, faults), saved: createMemorySaved() },
          chat.id,
        );
        const events = [chat];
        const deliver = (event) => (event.seq ? timeline.receiveMessage(event) : timeline.receiveConversation(event));
        const shownOrders = [];
        timeline.state.subscribe(() => shownOrders.push(timeline.state.get().messages.map(({ seq }) => seq)));

        for (const each of steps) {
          if (each === 'poll') void timeline.catchUp();
          else if (each === 'expert reads')
            events.push(await expert.api(chatApi.markRead, { params: chat, body: { seq: 99 } }));
          else if (typeof each === 'string')
            events.push(await (each === 'expert writes' ? expert : traveller).send(chat, each));
          else deliver(events[each.deliver % events.length]);
        }
        if (closes) await expert.close(chat);
        await timeline.catchUp();
        faults.length = 0;
        await timeline.catchUp();
        for (const late of events.toReversed()) deliver(late);

        const { status, version, expertReadSeq } = await traveller.api(chatApi.get, { params: chat });
        expect(timeline.state.get().messages).toEqual(await traveller.read(chat));
        expect(timeline.state.get().conversation).toMatchObject({ status, version, expertReadSeq });
        for (const order of shownOrders) expect(order).toEqual([...new Set(order)].sort((a, b) => a - b));
      },
    ),
    { seed: 2027, numRuns: 25 },
  );
});

test('whatever is lost and however often the app restarts, the outbox stores each message once, in order', async () => {
  const world = await openWorld();
  const photo = await photoBlob();
  const step = fc.constantFrom('text', 'text', 'text', 'photo', 'restart', 'retry');
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12, size: 'max' }), fates, async (steps, drawn) => {
      const { traveller, expert, chat } = await world.activeChat();
      const faults = [...drawn];
      const saved = createMemorySaved();
      let running = new AbortController();
      // A killed app does nothing more, though a request that it had begun may still arrive.
      function startApp() {
        running.abort();
        running = new AbortController();
        const ended = running.signal;
        const untilKilled =
          (work) =>
          async (...args) => {
            ended.throwIfAborted();
            return work(...args);
          };
        const api = untilKilled(overBadNetwork(traveller.api, faults));
        return createOutbox(
          { api, ended, saved: { ...saved, set: untilKilled(saved.set), remove: untilKilled(saved.remove) } },
          () => {},
        );
      }

      let outbox = startApp();
      const typed = [];
      for (const [index, each] of steps.entries()) {
        if (each === 'restart') outbox = startApp();
        else if (each === 'retry') await outbox.flush();
        else {
          typed.push(each === 'photo' ? 'photo' : `Message ${index}`);
          await outbox.add(chat.id, each === 'photo' ? { photo } : { content: { kind: 'text', body: typed.at(-1) } });
        }
      }
      for (let tries = 0; tries <= drawn.length; tries++) await outbox.flush();
      running.abort();

      expect((await expert.read(chat)).map(({ kind, body }) => (kind === 'image' ? 'photo' : body))).toEqual(typed);
      expect(outbox.unsent.get()).toEqual([]);
    }),
    { seed: 2027, numRuns: 25 },
  );
});

test('whenever an expert loses the chat, each reply is either stored or shown as not sent, and can go later', async () => {
  const world = await openWorld();
  const photo = await photoBlob();
  const step = fc.constantFrom('text', 'text', 'photo', 'retry', 'hand back', 'accept');
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 10, size: 'max' }), fates, async (steps, drawn) => {
      const { traveller, expert, chat } = await world.activeChat();
      const faults = [...drawn];
      const session = {
        api: overBadNetwork(expert.api, faults),
        saved: createMemorySaved(),
        ended: AbortSignal.abort(),
      };
      const outbox = createOutbox(session, () => {});
      const typed = new Set();
      outbox.unsent.subscribe(() => {
        for (const { id } of outbox.unsent.get()) typed.add(id);
      });
      for (const each of steps) {
        if (each === 'retry') await outbox.flush();
        else if (each === 'accept') await expert.accept(chat);
        else if (each === 'hand back')
          await expert.accept(chat).then(() => expert.api(chatApi.handBack, { params: chat }));
        else await outbox.add(chat.id, each === 'photo' ? { photo } : { content: { kind: 'text', body: 'A reply' } });
      }
      for (let tries = 0; tries <= drawn.length; tries++) await outbox.flush();
      faults.length = 0;
      const idsOf = (messages) => messages.map(({ id }) => id).sort();
      const refused = outbox.unsent.get().filter(({ failure }) => failure);
      expect(idsOf([...(await traveller.read(chat)), ...refused])).toEqual([...typed].sort());

      await expert.accept(chat);
      for (const message of refused) await outbox.resend(message, chat.id);
      await outbox.flush();
      expect(idsOf(await traveller.read(chat))).toEqual([...typed].sort());
      expect(outbox.unsent.get()).toEqual([]);
    }),
    {
      seed: 2027,
      numRuns: 25,
      examples: [
        [
          ['text', 'retry', 'hand back'],
          ['reply lost', 'request lost'],
        ],
      ],
    },
  );
});
