import { expect } from 'vitest';
import { emergencyApi, emergencyNumbersIn } from '../../../src/contract/emergency.ts';
import { regionsApi } from '../../../src/contract/regions.ts';
import { actionsLogged, expectProblem, test } from '../../support/api.ts';
import { requestHelp } from '../../support/assist.ts';
import { LISBON } from '../../support/world.ts';

test('an administrator’s correction replaces the table’s numbers, and the radius decides who is served', async ({
  world,
}) => {
  const admin = await world.person('traveller', { admin: true });
  const numberOfPorto = async () =>
    (await admin.api(regionsApi.list)).items.find(({ id }) => id === 'porto').emergencyNumber;
  const lines = { general: '', police: '110', ambulance: '019', fire: '019', serviceRadiusKm: 300 };
  const confirm = (body, id = 'porto') =>
    admin.api(emergencyApi.confirm, { params: { id }, body: { ...lines, ...body } });
  expect(await numberOfPorto()).toBe('112');
  await expectProblem(confirm({ fire: '' }), 400, 'invalid_input', 'general');
  await expectProblem(confirm({ police: '*#06#' }), 400, 'invalid_input', 'police');
  await expectProblem(confirm({}, 'atlantis'), 404, 'not_found');

  await confirm({});
  expect(await numberOfPorto()).toBe('019');
  const { items } = await world.api(emergencyApi.areas);
  expect(emergencyNumbersIn('PT', items)).toMatchObject({
    standing: 'confirmed',
    first: [{ number: '110' }, { number: '019' }],
  });
  expect(emergencyNumbersIn('DE', items, 'porto')).toMatchObject({ standing: 'listed', first: [{ number: '112' }] });
  expect((await requestHelp(admin, LISBON)).regionId).toBe('porto');
  expect(await actionsLogged(world)).toContain('region.numbers_confirmed');
});
