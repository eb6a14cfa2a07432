import { expect } from 'vitest';
import { createFavourites } from '../../../src/app/features/explore/favourites.ts';
import { createSmiles } from '../../../src/app/features/feed/smiles.ts';
import { Unreachable } from '../../../src/contract/client.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { feedApi } from '../../../src/contract/feed.ts';
import { HOUR_MS } from '../../../src/server/clock.ts';
import { expectProblem, test } from '../../support/api.ts';
import { contentsOf } from '../../support/backups.ts';
import { putListing } from '../../support/listings.ts';
import { createMemorySaved } from '../../support/memory-saved.ts';
import { crowd, post, readFeed, smile, unsmile } from '../../support/posts.ts';

/** A network that holds the first write back until `deliver`, while its sender gives up on it. */
function delayingFirstWrite({ api }) {
  const network = {
    async api(endpoint, input) {
      if (network.deliver || endpoint.method === 'GET') return api(endpoint, input);
      network.deliver = () => api(endpoint, input);
      throw new Unreachable();
    },
  };
  return network;
}

test.for([true, false])('a delayed call for smiled = %s does not undo a later tap', async (first, { world }) => {
  const [author, fan] = await crowd(world, 2);
  const liked = await post(author);
  const network = delayingFirstWrite(fan);
  const { want } = createSmiles(network.api, () => undefined);
  await expect(want(liked.id, first)).rejects.toThrow(Unreachable);
  await want(liked.id, !first);
  expect(await network.deliver()).toEqual({ smileCount: Number(!first) });
  expect(await readFeed(fan)).toMatchObject([{ smiled: !first, smileCount: Number(!first) }]);
});

test('a delayed favourite does not undo its removal', async ({ world }) => {
  const person = await world.person();
  const [removed, kept] = [await putListing(world, { name: 'Removed' }), await putListing(world, { name: 'Kept' })];
  const network = delayingFirstWrite(person);
  const favourites = createFavourites({ api: network.api, saved: createMemorySaved(), live: { onCatchUp() {} } });
  const stored = async () => (await person.api(exploreApi.favourites)).items;
  favourites.set(removed.id, true);
  await expect.poll(() => network.deliver).toBeDefined();
  favourites.set(removed.id, false);
  favourites.set(kept.id, true);
  await expect.poll(stored, { timeout: 20_000 }).toEqual([kept.id]);
  await network.deliver();
  expect(await stored()).toEqual([kept.id]);
});

test('a number holds back only the same sender’s calls about the same post, and is forgotten', async ({ world }) => {
  const [author, fan, other] = await crowd(world, 3);
  const [liked, second] = [await post(author), await post(author)];
  const numbered = (person, params, sender, seq) => person.api(feedApi.smile, { params, query: { sender, seq } });
  await numbered(fan, liked, 'phone', 9);
  expect(await numbered(fan, second, 'phone', 1)).toEqual({ smileCount: 1 });
  expect(await numbered(other, liked, 'phone', 1)).toEqual({ smileCount: 2 });
  expect(await unsmile(fan, liked)).toEqual({ smileCount: 1 });
  expect(await numbered(fan, liked, 'tablet', 1)).toEqual({ smileCount: 2 });
  await unsmile(fan, liked);
  expect(await smile(fan, liked)).toEqual({ smileCount: 2 });
  await expectProblem(numbered(fan, liked, 'phone', undefined), 400, 'invalid_input', 'seq');
  await world.advance(HOUR_MS);
  expect(await contentsOf(world.ctx)).toMatchObject({ latestCalls: [] });
});
