import { expect } from 'vitest';
import { systemApi } from '../../src/contract/system.ts';
import { openWorld, test } from '../support/api.ts';
import { createCast, EVERYONE } from './access/cast.ts';
import { matrix } from './access/matrix.ts';

const nameOf = ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`.toLowerCase();

async function attempt(actor, endpoint, input) {
  return actor.api(endpoint, input).then(
    () => 'allowed',
    (error) => ([401, 403, 404].includes(error.status) || error.code === 'taken' ? 'refused' : error),
  );
}

test('every endpoint has a row in the authorisation matrix', async ({ world }) => {
  const { paths } = await world.api(systemApi.openApi);
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`.toLowerCase()),
  );
  const covered = new Set(matrix.flatMap(([, { rows }]) => rows.map((row) => nameOf(row.endpoint))));
  expect(served.filter((name) => !covered.has(name))).toEqual([]);
});

test.for(matrix)(
  'only those named may call the endpoints of %s',
  { timeout: 240_000 },
  async ([, { rows, worldOptions }]) => {
    const world = await openWorld(worldOptions);
    for (const { endpoint, allowed, staffRole, arrange = async () => ({}) } of rows) {
      const outcomes = {};
      let cast = null;
      let input = null;
      // Those who are refused go first and share one record, which a refusal must leave usable.
      for (const name of [...EVERYONE.filter((each) => !allowed.includes(each)), ...allowed]) {
        if (!cast) {
          cast = await createCast(world, staffRole);
          input = await arrange(cast, world);
        }
        outcomes[name] = await attempt(cast[name], endpoint, input);
        if (outcomes[name] === 'allowed' && endpoint.method !== 'GET') cast = null;
      }
      const expected = Object.fromEntries(
        EVERYONE.map((name) => [name, allowed.includes(name) ? 'allowed' : 'refused']),
      );
      expect.soft(outcomes, nameOf(endpoint)).toEqual(expected);
    }
  },
);
