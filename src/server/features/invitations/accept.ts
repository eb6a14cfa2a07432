import { type InvitationOffer, invitationGone } from '../../../contract/account/invitations.ts';
import { isStaff } from '../../../contract/account.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { Tables } from '../../db/tables.ts';
import { changeUser, lockUser } from '../account/index.ts';
import { auditRoleChange } from '../admin/index.ts';
import { announceChange, hashOf, toInvitation } from './invitations.ts';

/** One that is open, or that this user has accepted. */
async function loadByToken(sql: Sql, token: string, now: number, userId?: string): Promise<Tables['invitations']> {
  const row = await sql.selectFrom('invitations').selectAll().where('tokenHash', '=', hashOf(token)).executeTakeFirst();
  if (!row || (row.acceptedBy ? row.acceptedBy !== userId : row.expiresAt <= now)) throw invitationGone();
  return row;
}

function holdsAppointment(user: UserRow, appointment: Tables['invitations']): boolean {
  const hasRole =
    !isStaff(appointment) || (user.role === appointment.role && user.dutyRegionId === appointment.dutyRegionId);
  return hasRole && user.admin >= appointment.admin;
}

export async function checkInvitation({ db, clock }: Context, token: string, user?: UserRow): Promise<InvitationOffer> {
  const row = await loadByToken(db.sql, token, clock.now(), user?.id);
  // Whoever has lost the appointment since must not be welcomed to it.
  if (row.acceptedBy && user && !holdsAppointment(user, row)) throw invitationGone();
  return { ...(await toInvitation(db.sql, row)), isAccepted: row.acceptedBy !== null };
}

export function acceptInvitation(ctx: Context, token: string, userId: string): Promise<UserRow> {
  return ctx.db.write(async (tx) => {
    const before = await lockUser(tx, userId);
    const { id, role, dutyRegionId, admin, invitedBy, acceptedBy } = await loadByToken(
      tx.sql,
      token,
      ctx.clock.now(),
      userId,
    );
    // A repeat after a lost reply. It must not give back a role that has been taken away since.
    if (acceptedBy) return before;
    await tx.sql
      .updateTable('invitations')
      .set({ acceptedBy: userId, note: '' })
      .where('id', '=', id)
      .where('acceptedBy', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(invitationGone);
    const after = await changeUser(ctx, tx, userId, {
      ...(isStaff({ role }) && { role, dutyRegionId, regionId: before.regionId ?? dutyRegionId }),
      ...(admin === 1 && { admin: true }),
    });
    await auditRoleChange(ctx, tx, invitedBy, after, before);
    await announceChange(ctx, tx);
    return after;
  });
}
