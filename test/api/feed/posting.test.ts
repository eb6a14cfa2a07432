import { QueryClient } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { expect } from 'vitest';
import { createCompositions } from '../../../src/app/features/feed/compositions.ts';
import { EMPTY_DRAFT, NEW_POST, screenOf } from '../../../src/app/features/feed/drafts.ts';
import { createFeed } from '../../../src/app/features/feed/feed.ts';
import { createPosting } from '../../../src/app/features/feed/posting.ts';
import { createStore } from '../../../src/app/runtime/store.ts';
import { accountApi } from '../../../src/contract/account.ts';
import { Unreachable } from '../../../src/contract/client.ts';
import { feedApi } from '../../../src/contract/feed.ts';
import { expectProblem, test } from '../../support/api.ts';
import { photoBlob } from '../../support/files.ts';
import { putListing } from '../../support/listings.ts';
import { createMemorySaved } from '../../support/memory-saved.ts';
import { crowd, post, readFeed, report, review } from '../../support/posts.ts';

/** The app's engines, on a network that can lose the next save's reply or hold the save itself back. */
function openApp(person, saved = createMemorySaved()) {
  const network = { loses: undefined, deliver: undefined };
  const session = {
    saved,
    queries: new QueryClient(),
    ended: new AbortController().signal,
    connection: { isOnline: createStore(true) },
    live: { onCatchUp() {} },
    engine: memoize((create) => create(session)),
    async api(endpoint, input) {
      const loses = endpoint === feedApi.save && network.loses;
      if (!loses) return person.api(endpoint, input);
      Object.assign(network, { loses: undefined, deliver: () => person.api(endpoint, input) });
      if (loses === 'reply') await network.deliver();
      throw new Unreachable();
    },
  };
  const compositions = session.engine(createCompositions);
  const unconfirmed = () => Object.values(compositions.all.get()).flatMap(({ draft }) => (draft?.isSent ? draft : []));
  return { network, saved, compositions, unconfirmed, ...session.engine(createPosting) };
}

const draftOf = (text, rest = {}) => ({ ...EMPTY_DRAFT, text, regionId: 'porto', ...rest });

test('a post whose reply was lost is not replaced by the next, and is found after a restart', async ({ world }) => {
  const author = await world.person();
  const app = openApp(author);
  app.compositions.setPhoto(NEW_POST, await photoBlob());
  await expect.poll(() => app.compositions.all.get()[NEW_POST].photo).toBeNull();
  app.network.loses = 'reply';
  await app.publish(NEW_POST, { ...app.compositions.all.get()[NEW_POST].draft, text: 'First' });
  expect(app.unconfirmed()).toMatchObject([{ text: 'First' }]);
  await world.advance(1);
  await app.publish(NEW_POST, draftOf('Second'));
  const [second, first] = await readFeed(author);
  expect([first.text, second.text, (await fetch(world.url + first.photoUrl)).status]).toEqual(['First', 'Second', 200]);

  const restarted = openApp(author, app.saved);
  await expect.poll(() => restarted.compositions.all.get()[screenOf(first.id)]).toMatchObject({ draft: null });
});

test('a post that never arrived waits through a restart, and goes once, to its own region', async ({ world }) => {
  const author = await world.person();
  const app = openApp(author);
  app.network.loses = 'request';
  await app.publish(NEW_POST, draftOf('From Porto', { businessId: (await putListing(world)).id }));
  await author.api(accountApi.updateMe, { body: { regionId: 'munich' } });
  const restarted = openApp(author, app.saved);
  await expect.poll(restarted.unconfirmed).toHaveLength(1);
  expect(await readFeed(author)).toEqual([]);
  await restarted.send(restarted.unconfirmed()[0]);
  await app.network.deliver();
  expect(await readFeed(author)).toMatchObject([{ text: 'From Porto', placeName: 'Test café', edited: false }]);
  expect([await readFeed(author, 'munich'), restarted.unconfirmed()]).toEqual([[], []]);
});

test('a delayed edit undoes no later one, and no edit brings a deleted post back', async ({ world }) => {
  const author = await world.person();
  const { id } = await post(author);
  const app = openApp(author);
  app.network.loses = 'request';
  await app.send(draftOf('Earlier', { id }));
  await app.send(draftOf('Later', { id }));
  await app.network.deliver();
  expect(await readFeed(author)).toMatchObject([{ text: 'Later' }]);

  await author.api(feedApi.remove, { params: { id } });
  await app.send(draftOf('Too late', { id }));
  expect(app.compositions.all.get()[screenOf(id)]).toMatchObject({
    draft: { text: 'Too late' },
    sendError: { status: 409, code: 'deleted', message: 'This post was deleted.' },
  });
  expect(await readFeed(author)).toEqual([]);
});

test('a post has visible words, and a listing of its own region', async ({ world }) => {
  const author = await world.person('traveller', { region: 'munich' });
  await expectProblem(post(author, { text: '\u200b\u2060' }), 400, 'invalid_input', 'text');
  await expectProblem(post(author, { businessId: (await putListing(world)).id }), 400, 'invalid_input', 'businessId');
  await expectProblem(post(author, { regionId: 'atlantis' }), 404, 'not_found');
  expect(await post(author, { placeName: '\u200b' })).toMatchObject({ placeName: null });
});

test('posts past the first page follow edits, deletions and removals, when they are drawn', async ({ world }) => {
  const [author, reader] = await crowd(world, 2);
  const editor = await world.person('editor');
  const [far, edited, deleted, removed] = await Promise.all([1, 2, 3, 4].map(() => post(author, { text: 'Old' })));
  await world.advance(1);
  await Promise.all(Array.from({ length: 20 }, () => post(author)));
  const feed = createFeed({ api: reader.api, saved: createMemorySaved() }, 'porto');
  await feed.check();
  await feed.loadMore();
  for (const { id } of [edited, deleted, removed]) feed.watch(id);
  const older = () =>
    Object.fromEntries(
      feed.state
        .get()
        .posts.slice(20)
        .map(({ id, text }) => [id, text]),
    );

  for (const { id } of [far, edited]) await post(author, { text: 'New' }, id);
  await author.api(feedApi.remove, { params: deleted });
  await report(reader, removed);
  await review(editor, removed, 'removed');
  await feed.check();
  expect(older()).toEqual({ [edited.id]: 'New', [far.id]: 'Old' });
  feed.watch(far.id);
  await expect.poll(older).toEqual({ [edited.id]: 'New', [far.id]: 'New' });
});
