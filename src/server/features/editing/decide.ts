import { isEqual, omit, pick } from 'es-toolkit';
import { LISTING_FIELDS, ListingFields } from '../../../contract/explore.ts';
import type { Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { isWithinReach, type Region } from '../../../contract/regions.ts';
import { BadRow, HeldBack } from './bad-row.ts';
import { cellOf } from './csv.ts';
import type { Known, Memory, Remembered } from './known.ts';
import type { Entry } from './matching.ts';
import { digestOf } from './places.ts';
import { visibleText } from './row-fields.ts';
import { LAST_RESORT } from './row-kind.ts';
import { whyNoPosition } from './row-position.ts';

export type FieldName = keyof ListingFields;
type Given = Partial<ListingFields>;

export interface Importing {
  region: Region;
  /** What this file is remembered as. */
  sheet: string;
  /** Empty for the command. */
  importerId?: string;
  overwrite?: boolean;
}

export interface Decision {
  fields: ListingFields;
  changes: FieldName[];
  /** The fields in which the row differs, and which someone's later change outranks. */
  kept: FieldName[];
  memory?: Remembered;
}

/** Refuses a position that a known slip has moved out of the region. */
function checkPosition(region: Region, { lat, lon }: Position): void {
  if (isWithinReach(region, { lat, lon })) return;
  if (lat === 0 && lon === 0) throw new BadRow(t('Its position is 0, 0, which stands for unknown.'));
  const isNear = (north: number, east: number): boolean => isWithinReach(region, { lat: north, lon: east });
  if (isNear(lon, lat)) throw new BadRow(t('Its latitude and longitude are swapped.'));
  if (isNear(-lat, lon) || isNear(lat, -lon) || isNear(-lat, -lon)) {
    throw new BadRow(t('Its latitude or longitude has the wrong sign for {city}.', { city: region.name }));
  }
}

/** What is stored already passes as it is, even if an editor could not have typed it. */
function check(region: Region, merged: Given, changes: FieldName[]): void {
  if (changes.length > 0 && !merged.name && !merged.type) throw new BadRow(t('It has no name.'));
  if (changes.includes('lat') || changes.includes('lon')) checkPosition(region, merged as Position);
  for (const name of changes) {
    const issue = ListingFields.shape[name].safeParse(merged[name]).error?.issues[0];
    if (issue)
      throw new BadRow(
        t('Its {column} is refused. {reason} [column: an English heading, such as phone]', {
          column: name,
          reason: issue.message,
        }),
      );
  }
}

/** A spreadsheet may round a coordinate, and a stored text may hold what an import would tidy. */
function isSame(stored: ListingFields[FieldName], given: ListingFields[FieldName] | undefined): boolean {
  if (given === undefined || given === stored) return true;
  if (typeof stored === 'number') return Math.abs(stored - Number(given)) < 1e-7;
  return visibleText(cellOf(stored)) === cellOf(given);
}

/** Those of the fields that have changed since the file last gave them, or by hand if it never did. */
function changedSince(memory: Memory | undefined, listing: Known, names: FieldName[]): FieldName[] {
  const hasChanged = (name: FieldName): boolean =>
    memory && name in memory.fields ? !isSame(listing[name], memory.fields[name]) : listing.edited.includes(name);
  // Half of one position and half of another is nowhere.
  return names.filter((name) =>
    name === 'lat' || name === 'lon' ? hasChanged('lat') || hasChanged('lon') : hasChanged(name),
  );
}

/** The version at which a row of our own export was written; empty if it has been cleared. */
function exportedAt({ row: { cells }, before }: Entry): string | undefined {
  return before && cells.id?.trim() === before.id ? cells.version?.trim() : undefined;
}

function decideOnKnown(entry: Entry, before: Known, importing: Importing): Decision {
  const { given } = entry;
  const differing = LISTING_FIELDS.filter((name) => !isSame(before[name], given[name]));
  const version = exportedAt(entry);
  const kind = version === undefined ? 'sheet' : 'export';
  const file = kind === 'sheet' ? importing.sheet : digestOf(importing.importerId ?? '', before.id, version);
  const earlier = kind === 'sheet' || before.export?.file === file ? before[kind] : undefined;
  const isCurrent = importing.overwrite || version === '' || Number(version) === before.version;
  if (kind === 'export' && differing.length > 0 && !isCurrent && !earlier) {
    throw new HeldBack(
      t('This listing was changed after the export. Export again, or clear its version to overwrite.'),
    );
  }

  const kept = isCurrent ? [] : changedSince(earlier, before, differing);
  const changes = differing.filter((name) => !kept.includes(name));
  const fields = { ...pick(before, LISTING_FIELDS), ...pick(given, changes) } as ListingFields;
  check(importing.region, fields, changes);

  const ownId = entry.ownId || (earlier?.ownId ?? '');
  const memory = {
    // An id means something only in the sheet that gave it.
    file: earlier?.ownId && !entry.ownId ? earlier.file : file,
    ownId,
    fields: { ...earlier?.fields, ...omit(given, kept) },
  };
  const isNews = kind === 'sheet' ? !isEqual(memory, earlier) : changes.length > 0;
  return { fields, changes, kept, memory: isNews ? { ...memory, kind, listingId: before.id } : undefined };
}

/** What one row does: to the listing that it matches, or as a new one with this `id`. */
export function decide(entry: Entry, id: string, importing: Importing): Decision {
  const { given, before, ownId } = entry;
  if (before?.removedBy && !importing.overwrite) {
    throw new HeldBack(t('This listing was deleted, and stays so. Import with “overwrite” to bring it back.'));
  }
  if (before) return decideOnKnown(entry, before, importing);
  if (given.lat === undefined) throw new BadRow(whyNoPosition(entry.row.cells));
  const changes = LISTING_FIELDS.filter((name) => name in given);
  check(importing.region, given, changes);
  const memory: Remembered = { listingId: id, kind: 'sheet', file: importing.sheet, ownId, fields: given };
  return { fields: ListingFields.parse({ name: '', category: LAST_RESORT, ...given }), changes, kept: [], memory };
}
