import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  INVITATION_DAYS,
  type Invitation,
  type IssuedInvitation,
  type NewInvitation,
} from '../../../contract/account/invitations.ts';
import { isStaff } from '../../../contract/account.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import { dutyChanged } from '../../../contract/staffing.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { toFlag } from '../../db/tables/core.ts';
import type { Tables } from '../../db/tables.ts';
import { administrators, checkRegion, linkTo, lockUser } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { loadRegion } from '../regions/index.ts';

export const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function toInvitation(sql: Sql, row: Tables['invitations']): Promise<Invitation> {
  const { id, role, dutyRegionId, admin, note, expiresAt } = row;
  const regionName = dutyRegionId && (await loadRegion(sql, dutyRegionId)).name;
  return { id, role, dutyRegionId, regionName, admin: admin === 1, note, expiresAt: toTimestamp(expiresAt) };
}

/** Without the note, which may name the person. */
const postOf = ({ role, regionName, admin }: Invitation) => ({ role, regionName, admin });

/** Has the administrators' lists of staff and invitations fetched again. */
export async function announceChange({ realtime }: Context, tx: Transaction): Promise<void> {
  await realtime.publish(tx, await administrators(tx.sql), dutyChanged, null);
}

export async function listInvitations({ db, clock }: Context): Promise<Invitation[]> {
  const rows = await db.sql
    .selectFrom('invitations')
    .selectAll()
    .where('acceptedBy', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt', 'desc')
    .execute();
  return Promise.all(rows.map((row) => toInvitation(db.sql, row)));
}

/** `invitedBy` is null for the command line. `host` is where the link leads on a server with no PUBLIC_URL. */
export function issueInvitation(
  ctx: Context,
  invitedBy: string | null,
  { role, dutyRegionId, admin, note }: NewInvitation,
  host?: string,
): Promise<IssuedInvitation> {
  const token = randomBytes(24).toString('base64url');
  const row = {
    id: randomUUID(),
    tokenHash: hashOf(token),
    note,
    role,
    dutyRegionId: isStaff({ role }) ? dutyRegionId : null,
    admin: toFlag(admin),
    invitedBy,
    acceptedBy: null,
    expiresAt: ctx.clock.now() + INVITATION_DAYS * DAY_MS,
  };
  return ctx.db.write(async (tx) => {
    // An administrator's invitations end with their administration, so none may slip in while it is taken away.
    if (invitedBy && !(await lockUser(tx, invitedBy)).admin) throw forbidden(msg('Only an administrator can do that.'));
    await checkRegion(tx.sql, 'dutyRegionId', row.dutyRegionId);
    await tx.sql.insertInto('invitations').values(row).execute();
    const invitation = await toInvitation(tx.sql, row);
    await audit(ctx, tx, {
      actorId: invitedBy,
      action: 'invitation.made',
      facts: postOf(invitation),
      regionId: row.dutyRegionId,
    });
    await announceChange(ctx, tx);
    return { ...invitation, url: linkTo(ctx, '/invitation', token, host) };
  });
}

/** False if there is no such invitation, as when it was withdrawn before. */
export function withdrawInvitation(ctx: Context, actorId: string | null, id: string): Promise<boolean> {
  return ctx.db.write(async (tx) => {
    const row = await tx.sql.deleteFrom('invitations').where('id', '=', id).returningAll().executeTakeFirst();
    if (!row) return false;
    if (row.acceptedBy)
      throw conflict('already_accepted', msg('This invitation has been accepted. Change that person’s role instead.'));
    await audit(ctx, tx, {
      actorId,
      action: 'invitation.withdrawn',
      facts: postOf(await toInvitation(tx.sql, row)),
      regionId: row.dutyRegionId,
    });
    await announceChange(ctx, tx);
    return true;
  });
}
