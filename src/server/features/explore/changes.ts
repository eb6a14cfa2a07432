import { randomBytes } from 'node:crypto';
import { conflict, type Problem } from '../../../contract/problem.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ChangeRow } from '../../db/tables/explore.ts';
import { lockRegion } from '../regions/index.ts';

export function latestChange(sql: Sql, regionId: string): Promise<ChangeRow | undefined> {
  return sql
    .selectFrom('catalogueChanges')
    .selectAll()
    .where('regionId', '=', regionId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/**
 * Comes first in every write to listings and guides. It holds the region's row until the commit, so
 * what is read next is current, and numbers are committed in order.
 */
export async function beginChange(tx: Transaction, regionId: string, osmDate?: string): Promise<number> {
  const { sql } = tx;
  await lockRegion(tx, regionId);
  const last = await latestChange(sql, regionId);
  const number = (last?.number ?? 0) + 1;
  await sql
    .insertInto('catalogueChanges')
    .values({ regionId, number, stamp: randomBytes(6).toString('hex'), osmDate: osmDate ?? last?.osmDate ?? null })
    .execute();
  return number;
}

/** One editor's save of a listing or a guide. */
export interface Save<Fields> {
  id: string;
  regionId: string;
  /** Whose uploads may be attached. */
  editorId: string;
  /** The version that the editor started from; null for a new record. */
  version: number | null;
  fields: Fields;
}

export function changedElsewhere(what: string): Problem {
  return conflict('changed_elsewhere', `Someone else changed this ${what} while you were editing it.`);
}

export function deletedElsewhere(what: string): Problem {
  return conflict('deleted_elsewhere', `This ${what} was deleted while you were editing it.`);
}
