/**
 * A row of the matrix is `{ endpoint, allowed, staffRole?, arrange? }`. `arrange(cast, world)` makes
 * the owner's record, handled by the assigned member of staff, and returns the call's input.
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

export const inPorto = () => ({ params: { id: 'porto' } });
