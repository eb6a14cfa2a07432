import { expect } from 'vitest';
import { systemApi } from '../../src/contract/system.ts';
import { openWorld, test } from '../support/api.ts';
import { ARRANGERS, createCast, demote, EVERYONE } from './access/cast.ts';
import { matrix } from './access/matrix.ts';

const nameOf = ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`.toLowerCase();

const attempt = (actor, endpoint, input) =>
  actor.api(endpoint, input).then(
    () => 'allowed',
    (error) => error.status ?? error,
  );

/** 401 with no token, 403 for a role that may never call it, and 404 for a record that the caller may not know of. */
function refusalOf({ endpoint: { access }, refusals = {} }, name, { id, role, admin }) {
  if (name in refusals) return refusals[name];
  if (!id) return 401;
  const admitted = access === 'admin' ? [access] : access;
  const isKeptOut = Array.isArray(admitted) && !admitted.includes(role) && !(admin && admitted.includes('admin'));
  return isKeptOut ? 403 : 404;
}

async function checkRow(world, row, extras) {
  const { endpoint, allowed, staffRole, arrange = async () => ({}) } = row;
  // Those who are refused go first and share one record, which a refusal must leave usable.
  const callers = [
    ...EVERYONE.filter((each) => !allowed.includes(each)),
    ...EVERYONE.filter((each) => allowed.includes(each)),
  ];
  // Wherever the role gave something, losing it takes that away.
  if (allowed.includes('assigned') && !allowed.includes('stranger')) callers.push('formerStaff');
  const [outcomes, expected] = [{}, {}];
  let cast = await createCast(world, staffRole);
  let input = await arrange(cast, world);
  let isUsedUp = false;
  for (const name of callers) {
    if (isUsedUp || !(cast[name] || name === 'formerStaff')) {
      cast = await createCast(world, staffRole, [...ARRANGERS, ...extras, name]);
      input = await arrange(cast, world);
    }
    const caller = name === 'formerStaff' ? await demote(world, cast.assigned) : cast[name];
    outcomes[name] = await attempt(caller, endpoint, input);
    expected[name] = allowed.includes(name) ? 'allowed' : refusalOf(row, name, caller);
    isUsedUp = outcomes[name] === 'allowed' && endpoint.method !== 'GET';
  }
  expect.soft(outcomes, nameOf(endpoint)).toEqual(expected);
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
  async ([, { rows, extras = [], worldOptions }]) => {
    const world = await openWorld(worldOptions);
    for (const row of rows) await checkRow(world, row, extras);
  },
);
