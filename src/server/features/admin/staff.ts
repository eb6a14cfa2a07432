import { isEqual, pick } from 'es-toolkit';
import { sql as raw } from 'kysely';
import * as z from 'zod';
import { isStaff, type User } from '../../../contract/account.ts';
import type { StaffChanges } from '../../../contract/admin.ts';
import type { Page } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, forbidden, invalid } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { changeUser, loadUser, lockUser, toUser } from '../account/index.ts';
import { audit } from '../audit/index.ts';

const PAGE_SIZE = 100;
/** Word for word as in its index, which is not used for a condition with parameters. */
const IS_STAFF = raw<boolean>`(role <> 'traveller' or admin = 1)`;
const StaffKey = z.tuple([z.int(), z.string()]);

export async function listStaff(sql: Sql, { email, cursor }: { email?: string; cursor?: string }): Promise<Page<User>> {
  let query = sql
    .selectFrom('users')
    .selectAll()
    .where(IS_STAFF)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (email) query = query.where('email', '=', email);
  const after = readCursor(cursor, StaffKey);
  if (after) query = query.where((row) => row(row.refTuple('createdAt', 'id'), '>', row.tuple(...after)));
  return toPage(await query.execute(), PAGE_SIZE, (row) => [row.createdAt, row.id], toUser);
}

type Appointment = Pick<UserRow, 'role' | 'dutyRegionId' | 'admin' | 'available'>;
const NO_APPOINTMENT: Appointment = { role: 'traveller', dutyRegionId: null, admin: 0, available: 0 };
export const hasAppointment = (user: Appointment): boolean => isStaff(user) || user.admin === 1;

/** Logs what differs, if anything. A new account has no `before`. */
export async function auditRoleChange(
  ctx: Context,
  tx: Transaction,
  actorId: string | null,
  after: UserRow,
  before: Appointment = NO_APPOINTMENT,
): Promise<void> {
  const postOf = (user: Appointment) => pick(user, ['role', 'dutyRegionId', 'admin']);
  const facts = { before: postOf(before), after: postOf(after), endsShift: before.available > after.available };
  if (isEqual(facts.before, facts.after) && !facts.endsShift) return;
  await audit(ctx, tx, { actorId, action: 'staff.changed', facts, userId: after.id });
}

export async function changeStaff(
  ctx: Context,
  tx: Transaction,
  actorId: string,
  id: string,
  changes: StaffChanges,
): Promise<UserRow> {
  // Both rows, in a fixed order: two administrators who demote each other at once must leave one.
  for (const each of [actorId, id].sort()) await lockUser(tx, each);
  if (!(await loadUser(tx.sql, actorId)).admin) throw forbidden(msg('Only an administrator can do that.'));
  if (id === actorId && changes.admin === false) {
    throw conflict('own_administration', msg('Ask another administrator to take your administration away.'));
  }
  const before = await loadUser(tx.sql, id);
  const after = await changeUser(ctx, tx, id, changes);
  // Nobody checks that an address belongs to the one who signed up with it.
  if (!hasAppointment(before) && hasAppointment(after)) {
    throw conflict('invitation_needed', msg('This account is not on the staff. Send the person an invitation.'));
  }
  if (changes.role && isStaff(after) && !after.dutyRegionId)
    throw invalid('dutyRegionId', msg('Choose a duty region.'));
  await auditRoleChange(ctx, tx, actorId, after, before);
  return after;
}
