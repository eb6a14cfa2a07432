import { expect } from 'vitest';
import { assistApi } from '../../../src/contract/assist.ts';
import { emergencyApi } from '../../../src/contract/emergency.ts';
import { changeUser } from '../../../src/server/features/account/index.ts';
import { expectProblem, openWorld, test, worldWithPush } from '../../support/api.ts';
import { acceptedRequest, readRequest, requestHelp, setStatus } from '../../support/assist.ts';
import { LISBON, MUNICH } from '../../support/world.ts';

const correct = (traveller, params, body, query = {}) => traveller.api(assistApi.correct, { params, body, query });
const byHand = (position) => ({ position: { ...position, accuracyM: null } });

test('changes reach the queue and the operator, keep what they leave out, and never arrive out of order', async () => {
  const { push, world } = await worldWithPush();
  const [traveller, operator] = [await world.person(), await world.person('operator')];
  const older = await requestHelp(await world.person());
  const request = await requestHelp(traveller);
  await world.advance();
  const desk = await push.subscribe(operator);

  await correct(traveller, request, { type: 'accident' });
  await world.advance();
  expect((await operator.api(assistApi.queue)).items.map(({ id }) => id)).toEqual([request.id, older.id]);
  await setStatus(operator, request, 'accepted');
  for (const [seq, phone] of [
    [2, '0044 7700 900123'],
    [1, '+44 7700 900000'],
    [3, '+447700900123'],
  ]) {
    await correct(traveller, request, { phone }, { sender: request.id, seq });
    await world.advance();
  }
  expect(await readRequest(operator, request)).toMatchObject({
    type: 'accident',
    phone: '+447700900123',
    note: request.note,
    correctedAt: expect.any(String),
  });
  expect(desk.received.map(({ title }) => title)).toEqual([
    'New urgent request',
    'A traveller has changed their request',
  ]);

  await expectProblem(correct(traveller, request, { phone: '7700' }), 400, 'invalid_input', 'phone');
  await setStatus(operator, request, 'resolved');
  await expectProblem(correct(traveller, request, { note: 'Late' }), 409, 'ended');
});

test('a corrected position moves a waiting request to the region that covers it', async ({ world }) => {
  const traveller = await world.person();
  const request = await requestHelp(traveller);
  await expectProblem(correct(traveller, request, byHand(LISBON)), 422, 'out_of_area');
  expect(await correct(traveller, request, byHand(MUNICH))).toMatchObject({ regionId: 'munich', placedByHand: true });
});

test('any region whose radius covers the position takes a request, the nearest first', async () => {
  const world = await openWorld({ regions: ['Munich', 'Augsburg'] });
  const person = (options = {}) => world.person('traveller', { region: 'munich', ...options });
  const body = { general: '112', police: '110', ambulance: '112', fire: '112', serviceRadiusKm: 10 };
  await (await person({ admin: true })).api(emergencyApi.confirm, { params: { id: 'augsburg' }, body });
  expect((await requestHelp(await person(), { lat: 48.31, lon: 11.1 })).regionId).toBe('munich');
  expect((await requestHelp(await person(), { lat: 48.36, lon: 10.95 })).regionId).toBe('augsburg');
});

test('an operator who loses the role loses the requests that have ended, for good', async ({ world }) => {
  const { traveller, operator, request } = await acceptedRequest(world);
  await setStatus(operator, request, 'resolved');
  for (const body of [{ role: 'traveller' }, { role: 'operator', dutyRegionId: 'porto' }]) {
    await world.ctx.db.write((tx) => changeUser(world.ctx, tx, operator.id, body));
    await expectProblem(readRequest(operator, request), 404, 'not_found');
    expect((await operator.api(assistApi.list)).items).toEqual([]);
  }
  expect((await readRequest(traveller, request)).status).toBe('resolved');
});
