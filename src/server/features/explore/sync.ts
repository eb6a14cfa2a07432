import * as z from 'zod';
import type { CatalogueChanges } from '../../../contract/explore/api.ts';
import { forReaders } from '../../../contract/explore/guide-languages.ts';
import type { Sql } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { ChangeRow } from '../../db/tables/explore.ts';
import { loadRegion } from '../regions/index.ts';
import { latestChange } from './changes.ts';
import { toGuide } from './guides.ts';
import { rowsAfter, toBusiness } from './listing-rows.ts';

const PAGE_SIZE = 1000;
const LastRow = z.tuple([z.int32(), z.string()]);

export function markOf(change: ChangeRow | undefined): string {
  return change ? `${change.number}-${change.stamp}` : '0';
}

/** Zero for a mark that this database never gave out, as after a restore from a backup. */
export async function numberOf(sql: Sql, regionId: string, mark = ''): Promise<number> {
  const number = Number(/^\d{1,9}/.exec(mark)?.[0] ?? 0);
  const change = await sql
    .selectFrom('catalogueChanges')
    .selectAll()
    .where((row) => row.and({ regionId, number }))
    .executeTakeFirst();
  return markOf(change) === mark ? number : 0;
}

/**
 * The mark is read before the rows, and a row that changes between pages moves to a later one. So a device
 * may be sent a change twice, but never misses one.
 */
export async function changesSince(
  sql: Sql,
  regionId: string,
  { since, cursor }: { since?: string; cursor?: string },
): Promise<CatalogueChanges> {
  await loadRegion(sql, regionId);
  const latest = await latestChange(sql, regionId);
  const seen = await numberOf(sql, regionId, since);
  const rows = await rowsAfter(sql, regionId, readCursor(cursor, LastRow) ?? [seen + 1, ''], PAGE_SIZE + 1);
  const { items, next } = toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.version, row.id],
    (row) => row,
  );
  const guides = next
    ? []
    : await sql
        .selectFrom('guides')
        .selectAll()
        .where('regionId', '=', regionId)
        .where('version', '>', seen)
        .orderBy('version')
        .execute();
  return {
    items: items.filter((row) => !row.removedBy).map(toBusiness),
    next,
    isWhole: seen === 0,
    removedIds: items.filter((row) => row.removedBy).map((row) => row.id),
    guides: guides.filter((row) => row.status === 'published').map((row) => forReaders(toGuide(row))),
    removedGuideIds: guides.filter((row) => seen > 0 && row.status !== 'published').map((row) => row.id),
    mark: markOf(latest),
    osmDate: latest?.osmDate ?? null,
  };
}
