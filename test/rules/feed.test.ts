import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  Draft,
  EMPTY_DRAFT,
  isPlaceElsewhere,
  pickPhotoFor,
  watchForRestoredPhoto,
  whyNotReady,
} from '../../src/app/features/feed/drafts.ts';
import { createFeed } from '../../src/app/features/feed/feed.ts';
import { createSmiles, withWanted } from '../../src/app/features/feed/smiles.ts';
import { feedApi } from '../../src/contract/feed.ts';
import { linesOf } from '../../src/contract/values/lines.ts';
import { createMemorySaved } from '../support/memory-saved.ts';

test('however taps and replies interleave, a smile shows the last tap and ends as the server has it', async () => {
  const steps = fc.array(fc.constantFrom('tap', 'answer'), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(steps, async (order) => {
      const held = [];
      let [known, onServer, tapped] = [{ smiled: false, smileCount: 7 }, false, false];
      const api = (endpoint) =>
        new Promise((resolve) =>
          held.push(() => {
            onServer = endpoint === feedApi.smile;
            resolve({ smileCount: onServer ? 8 : 7 });
          }),
        );
      const { want, wanted } = createSmiles(api, (_id, settled) => {
        known = settled;
      });
      for (const step of [...order, 'answer', 'answer']) {
        if (step === 'tap') {
          tapped = !tapped;
          void want('p', tapped);
        } else held.shift()?.();
        await new Promise(setImmediate);
        expect(held.length).toBeLessThanOrEqual(1);
        expect(withWanted(known, wanted.get().p)).toEqual({ smiled: tapped, smileCount: tapped ? 8 : 7 });
      }
      expect([onServer, wanted.get()]).toEqual([tapped, {}]);
    }),
    { seed: 6 },
  );
});

test('however posts come and go, scrolling to the end shows each lasting post once, in order', async () => {
  const steps = fc.array(fc.oneof(fc.constantFrom('post', 'check', 'loadMore', 'refresh'), fc.nat(12)), {
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (order) => {
      let made = 0;
      const make = () => ({ id: String(++made).padStart(3, '0'), createdAt: String(made >> 1).padStart(3, '0') });
      const posts = Array.from({ length: 10 }, make).reverse();
      async function api(_endpoint, { query: { cursor = 'z' } }) {
        const rest = posts.filter(({ id }) => id < cursor);
        return { items: rest.slice(0, 3), next: rest.length > 3 ? rest[2].id : null };
      }
      const feed = createFeed({ api, saved: createMemorySaved() }, 'porto');
      for (const step of ['check', ...order, 'check']) {
        if (step === 'post') posts.unshift(make());
        else if (typeof step === 'number') posts.splice(step, 1);
        else await feed[step]();
      }
      while (feed.state.get().next) await feed.loadMore();

      const shown = feed.state.get().posts.map(({ id }) => id);
      expect(shown).toEqual([...new Set(shown)].sort().reverse());
      const missing = posts.filter(({ id }) => !shown.includes(id));
      expect(missing.filter(({ id }) => id < shown[0])).toEqual([]);
      expect(feed.state.get().hasNewer).toBe(missing.length > 0);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('a photo that outlives the app returns to the draft that it was taken for, and to no other', async () => {
  const saved = createMemorySaved();
  const opened = [];
  let deliver = async (_photo) => {};
  const device = {
    pickPhoto: () => new Promise(() => {}),
    onPhotoRestored(listener) {
      deliver = listener;
    },
  };
  watchForRestoredPhoto({ saved, device }, async (screen, photo) => opened.push([screen, await photo.text()]));
  await deliver(new Blob(['taken for a chat']));
  void pickPhotoFor({ saved, device }, '/compose', 'camera');
  await deliver(new Blob(['taken for a post']));
  expect(opened).toEqual([['/compose', 'taken for a post']]);
});

test.for([
  [`a${'\n'.repeat(498)}b`, ['a', '', 'b']],
  [`a${'\n \u200b\r\n\u2028\u3164'.repeat(70)}\nb\n\u200b`, ['a', '', 'b']],
  ['\u200b\nOne\ntwo\n\nthree', ['One', 'two', '', 'three']],
])('a run of blank lines is shown as one (%#)', ([typed, shown]) => expect(linesOf(typed)).toEqual(shown));

test('a post that cannot be sent says why', () => {
  const why = (draft, now = {}) => whyNotReady({ ...EMPTY_DRAFT, text: 'Fine', ...draft }, { isOnline: true, ...now });
  expect(why({})).toBeUndefined();
  expect([
    why({ text: '\u200b' }),
    why({ text: 'a'.repeat(501) }),
    why({ photoAlt: 'a'.repeat(301) }),
    why({}, { hasWaitingPhoto: true }),
    why({}, { isOnline: false }),
    why({}, { isSuspended: true }),
  ]).toEqual(
    [/few words/, /500/, /description/, /photo is added/, /online/, /suspension/].map((words) =>
      expect.stringMatching(words),
    ),
  );
});

test('a draft of version 0.2.0 opens, and its position tells whose place it has', () => {
  const place = { placeName: 'Ribeira', lat: 41.14, lon: -8.61, businessId: null };
  const draft = Draft.parse({ id: 'a', text: 'Hello', photoUrl: null, photoAlt: '', ...place });
  expect(isPlaceElsewhere(draft, { id: 'porto', centreLat: 41.15, centreLon: -8.61 })).toBe(false);
  expect(isPlaceElsewhere(draft, { id: 'tokyo', centreLat: 35.69, centreLon: 139.69 })).toBe(true);
});
