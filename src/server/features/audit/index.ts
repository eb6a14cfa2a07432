import { randomUUID } from 'node:crypto';
import { DELETED_USER } from '../../../contract/account.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Language } from '../../../contract/language/languages.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { Tables } from '../../db/tables.ts';
import type { Feature } from '../../feature.ts';
import { inLanguage } from '../../language.ts';
import { DEEDS_WITH_FACTS, type Deed, PLAIN_DEEDS } from './deeds.ts';

export type AuditEvent = Deed & {
  /** Null for the server itself and for the command line. */
  actorId: string | null;
  /** The account that was acted on. Administrators see its name. */
  userId?: string;
  regionId?: string | null;
};

/** Adds a line to the administrators' audit log. */
export async function audit({ clock }: Context, { sql }: Transaction, { facts, ...event }: AuditEvent): Promise<void> {
  await sql
    .insertInto('auditLog')
    .values({ id: randomUUID(), at: clock.now(), ...event, facts: JSON.stringify(facts ?? {}), summary: '' })
    .execute();
}

const WORDING: Record<string, (facts: never) => string> = { ...PLAIN_DEEDS, ...DEEDS_WITH_FACTS };

export function summaryOf(
  { action, facts, summary }: Pick<Tables['auditLog'], 'action' | 'facts' | 'summary'>,
  language: Language,
): string {
  const word = WORDING[action];
  if (facts !== null && word) return inLanguage(language, () => word(JSON.parse(facts) as never));
  // An older row holds only its English, which can be translated where it is still a whole message.
  const same = Object.values(PLAIN_DEEDS).find((words) => words() === summary);
  return same ? inLanguage(language, same) : summary;
}

export const auditLog: Feature = {
  routes: [],
  personalData: {
    async export({ db }, userId, language) {
      const rows = await db.sql
        .selectFrom('auditLog')
        .select(['at', 'action', 'facts', 'summary'])
        .where((row) => row.or({ actorId: userId, userId }))
        .orderBy('at')
        .execute();
      return {
        auditLog: rows.map((row) => ({
          at: toTimestamp(row.at),
          action: row.action,
          summary: summaryOf(row, language),
        })),
      };
    },
    // What was done stays on record, under an id that leads nowhere.
    async erase(_ctx, { sql }, userId) {
      for (const column of ['actorId', 'userId'] as const) {
        await sql.updateTable('auditLog').set(column, DELETED_USER.id).where(column, '=', userId).execute();
      }
    },
  },
};
