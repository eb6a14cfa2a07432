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

/** Whom any row may use to arrange its record. A file of rows that needs others exports their names as `extras`. */
export const ARRANGERS = ['owner', 'assigned', 'admin'];

export async function createCast(world, staffRole = 'local_expert', names = SIGNED_IN) {
  const parts = {
    owner: () => world.person(),
    stranger: () => world.person(),
    admin: () => world.person('traveller', { admin: true }),
    assigned: () => world.person(staffRole),
    unassigned: () => world.person(staffRole),
    otherRegion: () => world.person(staffRole, { region: 'munich' }),
    otherRole: () => world.person(staffRole === 'medical_expert' ? 'local_expert' : 'medical_expert'),
  };
  const wanted = SIGNED_IN.filter((name) => names.includes(name));
  const people = await Promise.all(wanted.map(async (name) => [name, await parts[name]()]));
  return { ...Object.fromEntries(people), signedOut: { api: world.api } };
}

/** They keep the token that they had. */
export async function demote({ ctx }, staff) {
  await ctx.db.write((tx) => changeUser(ctx, tx, staff.id, { role: 'traveller' }));
  return { ...staff, role: 'traveller' };
}

export const forbiddenTo = (callers) => Object.fromEntries(callers.map((name) => [name, 403]));

export const inPorto = () => ({ params: { id: 'porto' } });
