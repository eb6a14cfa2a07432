import { changeUser } from '../../../src/server/features/account/index.ts';

/**
 * A row of the matrix is `{ endpoint, allowed, staffRole?, arrange?, refusals? }`. `arrange(cast, world)` makes
 * the owner's record, handled by the assigned member of staff, and returns the call's input.
 * `refusals` gives the status for a caller who is told more than that the record does not exist.
 */
export const STAFF = ['assigned', 'unassigned', 'otherRegion'];
export const TRAVELLERS = ['owner', 'stranger', 'admin'];
export const SIGNED_IN = [...TRAVELLERS, ...STAFF, 'otherRole'];
export const EVERYONE = [...SIGNED_IN, 'signedOut'];

export async function createCast(world, staffRole = 'local_expert') {
  const [owner, stranger, admin, assigned, unassigned, otherRegion, otherRole] = await Promise.all([
    world.person(),
    world.person(),
    world.person('traveller', { admin: true }),
    world.person(staffRole),
    world.person(staffRole),
    world.person(staffRole, { region: 'munich' }),
    world.person(staffRole === 'medical_expert' ? 'local_expert' : 'medical_expert'),
  ]);
  return { owner, stranger, admin, assigned, unassigned, otherRegion, otherRole, signedOut: { api: world.api } };
}

/** They keep the token that they had. */
export async function demote({ ctx }, staff) {
  await ctx.db.write((tx) => changeUser(ctx, tx, staff.id, { role: 'traveller' }));
  return { ...staff, role: 'traveller' };
}

export const forbiddenTo = (callers) => Object.fromEntries(callers.map((name) => [name, 403]));

export const inPorto = () => ({ params: { id: 'porto' } });
