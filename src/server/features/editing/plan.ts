import { pick } from 'es-toolkit';
import type { RowRemark } from '../../../contract/editing.ts';
import { type Business, LISTING_FIELDS, type ListingCategory, ListingFields } from '../../../contract/explore.ts';
import { distanceM, formatDistance, type Position } from '../../../contract/geo.ts';
import { centreOf, isWithinReach, type Region } from '../../../contract/regions.ts';
import { BadRow } from './bad-row.ts';
import { categoryIn } from './categories.ts';
import type { FileRow } from './columns.ts';
import { cellOf } from './csv.ts';
import { importedId, indexNamesakes, type Place } from './matching.ts';
import { isExportedRow, readFields, visibleText } from './row-fields.ts';

type FieldName = keyof ListingFields;

export const CHANGED_MEANWHILE = 'An editor has changed this listing since';

export interface Target {
  region: Region;
  listings: Business[];
  deletedIds: Set<string>;
  /** For rows whose own category is missing or unknown. */
  category?: ListingCategory;
}

export interface Change {
  row: FileRow;
  id: string;
  /** Null for a new listing. */
  version: number | null;
  fields: ListingFields;
  changes: FieldName[];
}

export interface Plan {
  changes: Change[];
  unchanged: number;
  problems: RowRemark[];
  warnings: RowRemark[];
  guessedCategories: number;
}

interface Candidate {
  row: FileRow;
  given: Partial<ListingFields>;
  id: string;
  before?: Business;
}

export function remarkOn({ where, cells }: FileRow, reason: string): RowRemark {
  return { where, name: visibleText((cells.name ?? '').slice(0, 80)).replace(/\s+/g, ' '), reason };
}

/** Refuses a position that a known slip has moved out of the region. */
function checkPosition(region: Region, { lat, lon }: Position): void {
  if (isWithinReach(region, { lat, lon })) return;
  if (lat === 0 && lon === 0) throw new BadRow('Its position is 0, 0, which stands for unknown.');
  const isNear = (north: number, east: number): boolean => isWithinReach(region, { lat: north, lon: east });
  if (isNear(lon, lat)) throw new BadRow('Its latitude and longitude are swapped.');
  if (isNear(-lat, lon) || isNear(lat, -lon) || isNear(-lat, -lon)) {
    throw new BadRow(`Its latitude or longitude has the wrong sign for ${region.name}.`);
  }
}

function identify(row: FileRow, target: Target, byId: Map<string, Business>): Candidate {
  if (row.fault) throw new BadRow(row.fault);
  const given = readFields(row.cells, target.category !== undefined);
  const idInFile = row.cells.id?.trim() ?? '';
  if (target.deletedIds.has(idInFile)) {
    throw new BadRow('This listing was deleted since the export. Clear its id to add it again.');
  }
  const before = byId.get(idInFile);
  if (before) return { row, given, id: before.id, before };
  if (given.lat === undefined) throw new BadRow('It has no position.');
  const id = importedId(target.region.id, given as Place, isExportedRow(row.cells) ? idInFile : '');
  return { row, given, id, before: byId.get(id) };
}

/** A spreadsheet may round a coordinate, and a stored text may hold what an import would tidy. */
function isSame(stored: ListingFields[FieldName], given: ListingFields[FieldName] | undefined): boolean {
  if (given === undefined || given === stored) return true;
  if (typeof stored === 'number') return Math.abs(stored - Number(given)) < 1e-7;
  return visibleText(cellOf(stored)) === cellOf(given);
}

function decide({ row, given, id, before }: Candidate, target: Target, guess: () => ListingCategory): Change {
  const changes = LISTING_FIELDS.filter((name) => (before ? !isSame(before[name], given[name]) : name in given));
  const merged = { ...before, ...pick(given, changes) };
  if (changes.length > 0) {
    if (!merged.name && !merged.type) throw new BadRow('It has no name.');
    if (changes.includes('lat') || changes.includes('lon')) checkPosition(target.region, merged as Position);
    const exportedAt = before && row.cells.id?.trim() === id && row.cells.version?.trim();
    if (exportedAt && Number(exportedAt) !== before.version) {
      throw new BadRow(`${CHANGED_MEANWHILE} the export. Export again, or clear its version to overwrite.`);
    }
    // What is stored already passes as it is, even if an editor could not have typed it.
    for (const name of changes) {
      const issue = ListingFields.shape[name].safeParse(merged[name]).error?.issues[0];
      if (issue) throw new BadRow(`Its ${name} is refused. ${issue.message}`);
    }
  }
  const fields = before
    ? (merged as ListingFields)
    : ListingFields.parse({ category: given.category ?? guess(), ...given });
  return { row, id, version: before?.version ?? null, fields, changes };
}

/** What importing the rows would do. Each listing is matched by one row at most: by id, else by name and position. */
export function planImport(rows: FileRow[], target: Target): Plan {
  const plan: Plan = { changes: [], unchanged: 0, problems: [], warnings: [], guessedCategories: 0 };
  const byId = new Map(target.listings.map((listing) => [listing.id, listing]));
  const reasons = new Map<FileRow, string>();
  function attempt<Result>(row: FileRow, step: () => Result): Result[] {
    try {
      return [step()];
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      reasons.set(row, error.message);
      return [];
    }
  }

  const claims = new Map<string, FileRow>();
  const candidates = rows.flatMap((row) =>
    attempt(row, () => {
      const candidate = identify(row, target, byId);
      const earlier = claims.get(candidate.id);
      if (earlier)
        throw new BadRow(
          `It repeats ${earlier.where.replace(/^(?:Row|Line|Feature) /, (word) => word.toLowerCase())}.`,
        );
      claims.set(candidate.id, row);
      return candidate;
    }),
  );

  const namesakesOf = indexNamesakes(candidates.every(({ before }) => before) ? [] : target.listings);
  // Exact positions go first, so that a neighbour of the same name cannot take another row's listing.
  for (const withinM of [1, Number.POSITIVE_INFINITY]) {
    for (const candidate of candidates.filter(({ before }) => !before)) {
      const place = candidate.given as Place;
      const before = namesakesOf(place).find((each) => !claims.has(each.id) && distanceM(each, place) <= withinM);
      if (!before) continue;
      Object.assign(candidate, { id: before.id, before });
      claims.set(before.id, candidate.row);
    }
  }

  for (const candidate of candidates) {
    const { row, before } = candidate;
    function guess(): ListingCategory {
      const hinted = categoryIn(row.cells.type) ?? categoryIn(row.cells.group) ?? target.category;
      if (!hinted) plan.guessedCategories++;
      return hinted ?? categoryIn(row.cells.name) ?? 'sight';
    }
    for (const change of attempt(row, () => decide(candidate, target, guess))) {
      if (before && change.changes.length === 0) plan.unchanged++;
      else plan.changes.push(change);
    }
  }

  const { region } = target;
  for (const { row, fields } of plan.changes.filter((change) => !isWithinReach(region, change.fields))) {
    plan.warnings.push(
      remarkOn(row, `It is ${formatDistance(distanceM(centreOf(region), fields))} from ${region.name}.`),
    );
  }
  for (const row of rows) {
    const reason = reasons.get(row);
    if (reason) plan.problems.push(remarkOn(row, reason));
  }
  return plan;
}
