import { randomBytes } from 'node:crypto';
import { msg } from '../../../contract/language/words.ts';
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

export function changedElsewhere(what: 'guide' | 'listing'): Problem {
  return conflict(
    'changed_elsewhere',
    what === 'guide'
      ? msg('Someone else changed this guide while you were editing it.')
      : msg('Someone else changed this listing while you were editing it.'),
  );
}

export function deletedElsewhere(what: 'guide' | 'listing'): Problem {
  return conflict(
    'deleted_elsewhere',
    what === 'guide'
      ? msg('This guide was deleted while you were editing it.')
      : msg('This listing was deleted while you were editing it.'),
  );
}
