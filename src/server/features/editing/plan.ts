import { uniq } from 'es-toolkit';
import type { RowRemark } from '../../../contract/editing.ts';
import type { ListingCategory, ListingFields } from '../../../contract/explore.ts';
import { distanceM, formatDistance } from '../../../contract/geo.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { centreOf, isWithinReach, type Region } from '../../../contract/regions.ts';
import { BadRow, HeldBack } from './bad-row.ts';
import type { FileRow } from './columns.ts';
import { type Decision, decide, type FieldName, type Importing } from './decide.ts';
import { readEntries } from './entries.ts';
import type { Known, Remembered } from './known.ts';
import { type Entry, matchEntries } from './matching.ts';
import { digestOf } from './places.ts';
import { visibleText } from './row-fields.ts';
import { impliedKind } from './row-kind.ts';
import { describeWhere } from './where.ts';

const NO_CATEGORY = msg('Nothing tells its category, so it is listed under Sights. Give it one and import again.');

export interface Target extends Omit<Importing, 'sheet'> {
  /** Deleted ones included. */
  listings: Known[];
  /** For rows whose own category is missing or unknown. */
  category?: ListingCategory;
}

export interface Change {
  row: FileRow;
  id: string;
  /** Null for a listing that is new, or comes back. */
  version: number | null;
  fields: ListingFields;
  changes: FieldName[];
  memory?: Remembered;
}

export interface Plan {
  changes: Change[];
  unchanged: number;
  /** Of rows that change nothing now, so that a later version of the file is understood. */
  memories: Remembered[];
  problems: RowRemark[];
  warnings: RowRemark[];
  notes: string[];
  /** Rows that `overwrite` would treat otherwise. */
  heldBack: number;
}

export function remarkOn({ where, cells }: FileRow, reason: string): RowRemark {
  return {
    where: describeWhere(where),
    name: visibleText((cells.name ?? '').slice(0, 80)).replace(/\s+/g, ' '),
    reason,
  };
}

function warningsOf(entry: Entry, { fields, changes, kept }: Decision, region: Region): string[] {
  const names = uniq(kept.map((name) => (name === 'lat' || name === 'lon' ? 'position' : name))).join(', ');
  const isFar = changes.length > 0 && !isWithinReach(region, fields);
  return [
    kept.length > 0
      ? t('The listing has been edited, and keeps its own values for: {columns}.', { columns: names })
      : '',
    changes.length > 0 ? (entry.doubt ?? '') : '',
    isFar
      ? t('It is {distance} from {city}.', {
          distance: formatDistance(distanceM(centreOf(region), fields)),
          city: region.name,
        })
      : '',
  ].filter(Boolean);
}

/** What importing the rows would do. */
export function planImport(rows: FileRow[], target: Target): Plan {
  const { region, listings } = target;
  const { entries, faults, notes } = readEntries(rows, target);
  const plan: Plan = { changes: [], unchanged: 0, memories: [], problems: [], warnings: [], notes, heldBack: 0 };
  const [sheet = digestOf(entries.map(({ newId }) => newId))] = matchEntries(entries, listings, region);
  const importing = { ...target, sheet };
  const usedIds = new Set(listings.map(({ id }) => id));
  const uncategorised: RowRemark[] = [];
  let namedCount = 0;

  function add(entry: Entry): void {
    const { row, before } = entry;
    const implied = impliedKind(row.cells, entry.given, before, target.category);
    const given = { ...entry.given, ...implied.fields };
    let id = before?.id ?? entry.newId;
    // The listing that was first imported here may have moved, and belong to another row now.
    while (!before && usedIds.has(id)) id = `${region.id}-i${digestOf(id)}`;

    const decision = decide({ ...entry, given }, id, importing);
    const { fields, changes, memory, kept } = decision;
    const version = before && !before.removedBy ? before.version : null;
    if (version === null || changes.length > 0) plan.changes.push({ row, id, version, fields, changes, memory });
    else {
      plan.unchanged++;
      if (memory) plan.memories.push(memory);
    }
    if (kept.length > 0) plan.heldBack++;
    if (implied.isFromName && changes.includes('category')) namedCount++;
    for (const warning of warningsOf(entry, decision, region)) plan.warnings.push(remarkOn(row, warning));
    if (!before && !given.category) uncategorised.push(remarkOn(row, NO_CATEGORY()));
  }

  for (const entry of entries) {
    try {
      add(entry);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      faults.set(entry.row, error.message);
      if (error instanceof HeldBack) plan.heldBack++;
    }
  }
  // There may be thousands of these, and they must not hide the rest.
  plan.warnings = plan.warnings.concat(uncategorised);
  plan.problems = rows.flatMap((row) => (faults.has(row) ? remarkOn(row, faults.get(row) ?? '') : []));
  if (namedCount > 0) notes.push(t('Places whose category was told from their name: {count}.', { count: namedCount }));
  return plan;
}
