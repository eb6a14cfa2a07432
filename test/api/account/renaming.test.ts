import { expect } from 'vitest';
import { accountApi, accountChanged, nameChanged } from '../../../src/contract/account.ts';
import { expectProblem, test } from '../../support/api.ts';

const rename = (person, displayName) => person.api(accountApi.updateMe, { body: { displayName } });

test('a new name is announced to the other side of a chat and, for staff, to administrators alone', async ({
  world,
}) => {
  const { traveller, expert } = await world.activeChat();
  const people = [traveller, expert, await world.person('traveller', { admin: true }), await world.person()];
  const sockets = await Promise.all(people.map((person) => person.listen()));
  for (const name of ['\u200b', 'deleted USER'])
    await expectProblem(rename(traveller, name), 400, 'invalid_input', 'displayName');
  await rename(traveller, 'Renamed traveller');
  await rename(expert, 'Renamed expert');
  // Whatever was sent to each of them before has come by then.
  for (const [index, person] of people.entries()) {
    await person.api(accountApi.updateMe, { body: { regionId: 'munich' } });
    await sockets[index].next(accountChanged, ({ regionId }) => regionId === 'munich');
  }
  expect(sockets.map(({ events }) => events.filter(({ type }) => type === nameChanged.type).length)).toEqual([
    1, 1, 1, 0,
  ]);
});
