import { randomUUID } from 'node:crypto';
import { DELETED_USER } from '../../../contract/account.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { Feature } from '../../feature.ts';

export interface AuditEvent {
  /** Null for the server itself and for the command line. */
  actorId: string | null;
  /** Stable, such as `staff.changed`. */
  action: string;
  /** For administrators, such as "Escalated a medical chat". It names nobody and quotes nothing that a traveller wrote. */
  summary: string;
  /** The account that was acted on. Administrators see its name. */
  userId?: string;
  regionId?: string | null;
}

/** Adds a line to the administrators' audit log. */
export async function audit({ clock }: Context, { sql }: Transaction, event: AuditEvent): Promise<void> {
  await sql
    .insertInto('auditLog')
    .values({ id: randomUUID(), at: clock.now(), ...event })
    .execute();
}

export const auditLog: Feature = {
  routes: [],
  personalData: {
    async export({ db }, userId) {
      const rows = await db.sql
        .selectFrom('auditLog')
        .select(['at', 'action', 'summary'])
        .where((row) => row.or({ actorId: userId, userId }))
        .orderBy('at')
        .execute();
      return { auditLog: rows.map((row) => ({ ...row, at: toTimestamp(row.at) })) };
    },
    // What was done stays on record, under an id that leads nowhere.
    async erase(_ctx, { sql }, userId) {
      for (const column of ['actorId', 'userId'] as const) {
        await sql.updateTable('auditLog').set(column, DELETED_USER.id).where(column, '=', userId).execute();
      }
    },
  },
};
