import { t } from '../../../contract/language/words.ts';
import { BadRow } from './bad-row.ts';
import type { FileRow } from './columns.ts';
import { groupInMap } from './group.ts';
import type { Known } from './known.ts';
import type { Entry } from './matching.ts';
import { importedId, isPlace } from './places.ts';
import type { Target } from './plan.ts';
import { isExportedRow, readFields, visibleText } from './row-fields.ts';
import { describeRepeat } from './where.ts';

const MAX_ID_LENGTH = 200;

function readEntry(row: FileRow, { region, category }: Target, byId: Map<string, Known>): Entry {
  if (row.fault) throw new BadRow(row.fault);
  const given = readFields(row.cells, category !== undefined);
  const id = row.cells.id?.trim() ?? '';
  const before = byId.get(id);
  if (before) return { row, given, newId: id, ownId: '', before };
  const newId = isPlace(given) ? importedId(region.id, given, isExportedRow(row.cells) ? id : '') : '';
  return { row, given, newId, ownId: visibleText(id.slice(0, MAX_ID_LENGTH)) };
}

/** Reads each row, and says why of those that cannot be read or repeat another. */
export function readEntries(
  rows: FileRow[],
  target: Target,
): { entries: Entry[]; faults: Map<FileRow, string>; notes: string[] } {
  const byId = new Map(target.listings.map((listing) => [listing.id, listing]));
  const faults = new Map<FileRow, string>();
  const firsts = new Map<string, FileRow>();
  const entries = rows.flatMap((row) => {
    try {
      const entry = readEntry(row, target, byId);
      const earlier = firsts.get(entry.newId);
      if (earlier) throw new BadRow(describeRepeat(earlier.where));
      if (entry.newId) firsts.set(entry.newId, row);
      return entry;
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      faults.set(row, error.message);
      return [];
    }
  });

  const sharing = [...groupInMap(entries, ({ ownId }) => ownId).values()].filter(({ length }) => length > 1).flat();
  for (const entry of sharing) entry.ownId = '';
  const note = t('Rows that share an id, and so are matched by name and position: {count}.', { count: sharing.length });
  return { entries, faults, notes: sharing.length > 0 ? [note] : [] };
}
