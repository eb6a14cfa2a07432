import { expect } from 'vitest';
import { invitationsApi } from '../../../src/contract/account/invitations.ts';
import { accountApi } from '../../../src/contract/account.ts';
import { adminApi } from '../../../src/contract/admin.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { DAY_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { expectProblem, test } from '../../support/api.ts';
import { runCommand } from '../../support/cli.ts';
import { PASSWORD } from '../../support/people.ts';

const DOCTOR = { role: 'medical_expert', dutyRegionId: 'munich' };
const newAdmin = (world) => world.person('traveller', { admin: true });
const invite = (admin, body = DOCTOR) => admin.api(invitationsApi.issue, { body });
const withToken = ({ url }) => ({ body: { token: new URL(url).hash.slice(1) } });
const check = ({ api }, invitation) => api(invitationsApi.check, withToken(invitation));
const accept = ({ api }, invitation) => api(invitationsApi.accept, withToken(invitation));
const listed = async (admin) => (await admin.api(invitationsApi.list)).items;
const expectGone = (call) => expectProblem(call, 400, 'link_expired');

test('an invitation gives its role to one of two who race for it, once', async ({ world }) => {
  const [admin, ...people] = [await newAdmin(world), await world.person(), await world.person()];
  const invitation = await invite(admin, { ...DOCTOR, note: 'Dr Test' });
  expect(invitation.url).toContain(`${world.url}/invitation#`);
  expect(await check(world, invitation)).toEqual({
    ...DOCTOR,
    regionName: 'Munich',
    admin: false,
    isAccepted: false,
    expiresAt: invitation.expiresAt,
  });
  const stored = await world.ctx.db.sql.selectFrom('invitations').selectAll().execute();
  expect(JSON.stringify([stored, await listed(admin)])).not.toContain(withToken(invitation).body.token);

  const outcomes = await Promise.allSettled(people.map((person) => accept(person, invitation)));
  const [winner, loser] = outcomes[0].value ? people : people.toReversed();
  expect(await winner.api(accountApi.getMe)).toMatchObject({ ...DOCTOR, regionId: 'porto', available: false });
  expect((await loser.api(accountApi.getMe)).role).toBe('traveller');
  await expectGone(check(loser, invitation));
  await expectGone(check(world, invitation));
  expect(await listed(admin)).toEqual([]);
  await expectProblem(admin.api(invitationsApi.withdraw, { params: invitation }), 409, 'already_accepted');
  expect((await admin.api(adminApi.auditLog)).items).toContainEqual(
    expect.objectContaining({ action: 'staff.changed', actorName: admin.displayName, userName: winner.displayName }),
  );

  // A lost reply is answered again, but a role that was taken away does not come back.
  expect((await check(winner, invitation)).isAccepted).toBe(true);
  expect(await accept(winner, invitation)).toMatchObject(DOCTOR);
  await admin.api(adminApi.changeStaff, { params: winner, body: { role: 'traveller' } });
  expect((await accept(winner, invitation)).role).toBe('traveller');
  await expectGone(check(winner, invitation));
  await winner.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance();
  await expectGone(accept(loser, invitation));
});

test('an invitation ends when withdrawn, with its maker’s administration, and after a week', async ({ world }) => {
  const [admin, leaver, person] = [await newAdmin(world), await newAdmin(world), await world.person()];
  const [withdrawn, orphaned, old] = [await invite(admin), await invite(leaver), await invite(admin)];
  for (let tries = 0; tries < 2; tries++) await admin.api(invitationsApi.withdraw, { params: withdrawn });
  await admin.api(adminApi.changeStaff, { params: leaver, body: { admin: false } });
  await expectGone(accept(person, withdrawn));
  await expectGone(accept(leaver, orphaned));

  await world.advance(7 * DAY_MS - MINUTE_MS);
  expect(await listed(admin)).toMatchObject([{ id: old.id }]);
  await world.advance(MINUTE_MS);
  await expectGone(accept(person, old));
  expect(await listed(admin)).toEqual([]);
});

test('an invitation names a post, and takes nothing else from the one who accepts', async ({ world }) => {
  const admin = await newAdmin(world);
  await expectProblem(invite(admin, { role: 'traveller' }), 400, 'invalid_input', 'role');
  await expectProblem(invite(admin, { role: 'operator' }), 400, 'invalid_input', 'dutyRegionId');
  await expectProblem(invite(admin, { ...DOCTOR, dutyRegionId: 'atlantis' }), 400, 'invalid_input', 'dutyRegionId');
  const operator = await world.person('operator');
  expect(await accept(operator, await invite(admin, { role: 'traveller', admin: true }))).toMatchObject({
    role: 'operator',
    available: true,
    admin: true,
  });
  expect(await accept(operator, await invite(admin))).toMatchObject({ ...DOCTOR, available: false, admin: true });
});

test('the command line invites a newcomer, who starts in their duty region, and withdraws', async ({ world }) => {
  const run = (...args) =>
    runCommand(['user', ...args, '--data', world.folder, '--json'], { DATABASE_URL: world.ctx.settings.DATABASE_URL });
  const inviteTo = (...regions) => run('invite', '--role', 'operator', ...regions.flatMap((id) => ['--region', id]));
  const [first, second, refused] = await Promise.all([
    inviteTo('munich'),
    inviteTo('porto'),
    inviteTo('porto', 'munich'),
  ]);
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('Give --region once') });
  const newcomer = await world.person('traveller', { region: null });
  expect(await accept(newcomer, JSON.parse(first.stdout))).toMatchObject({ role: 'operator', regionId: 'munich' });

  const [{ id }] = JSON.parse((await run('invitations')).stdout).items;
  expect((await run('withdraw', id)).code).toBe(0);
  await expectGone(accept(newcomer, JSON.parse(second.stdout)));
});
