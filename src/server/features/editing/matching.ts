import type { ListingFields } from '../../../contract/explore.ts';
import type { Region } from '../../../contract/regions.ts';
import type { FileRow } from './columns.ts';
import { matchCorrections, recogniseSheets } from './corrections.ts';
import { type Known, placeInSheet } from './known.ts';
import { matchOwnIds } from './own-ids.ts';
import { indexNamesakes, isPlace, type Place } from './places.ts';

const SAME_SPOT_M = 1;

/** A row that could be read, and the listing that it is about. */
export interface Entry {
  row: FileRow;
  given: Partial<ListingFields>;
  /** The id that its listing gets, if it is new. */
  newId: string;
  /** What the sheet itself calls it. */
  ownId: string;
  before?: Known;
  /** Set where the match is likely rather than sure, or where there may be one that was not made. */
  doubt?: string;
}

export interface Matching {
  entries: Entry[];
  listings: Known[];
  isFree(listing: Known): boolean;
  match(entry: Entry, listing: Known, doubt?: string): void;
}

/**
 * Gives each listing to one row at most, by the surest evidence first, so that a neighbour of the same name cannot take
 * another row's listing. Returns the earlier sheets of which this file is a new version, the likeliest first.
 */
export function matchEntries(entries: Entry[], all: Known[], region: Region): string[] {
  const taken = new Set(entries.map(({ before }) => before));
  const listings = entries.every(({ before }) => before) ? [] : all.filter(({ removedBy }) => removedBy !== 'source');
  const matching: Matching = {
    entries,
    listings,
    isFree: (listing) => !taken.has(listing),
    match(entry, before, doubt) {
      Object.assign(entry, { before, doubt });
      taken.add(before);
    },
  };
  function pass(isDeleted: boolean, candidatesOf: (place: Place, entry: Entry) => Known[]): void {
    for (const entry of entries) {
      if (entry.before || !isPlace(entry.given)) continue;
      const found = candidatesOf(entry.given, entry).find(
        (listing) => matching.isFree(listing) && Boolean(listing.removedBy) === isDeleted,
      );
      if (found) matching.match(entry, found);
    }
  }

  const byId = new Map(listings.map((listing) => [listing.id, listing]));
  const asImported = indexNamesakes(listings, placeInSheet);
  const asListed = indexNamesakes(listings, (listing) => listing);
  for (const isDeleted of [false, true]) {
    pass(isDeleted, (place, { ownId }) =>
      ownId ? asImported(place, SAME_SPOT_M).filter(({ sheet }) => sheet?.ownId === ownId) : [],
    );
    pass(isDeleted, (place) => asImported(place, SAME_SPOT_M));
    pass(isDeleted, (_, { newId }) => [byId.get(newId) ?? []].flat());
    pass(isDeleted, (place) => asListed(place, SAME_SPOT_M));
  }
  matchOwnIds(matching);
  for (const isDeleted of [false, true]) pass(isDeleted, (place) => [...asListed(place), ...asImported(place)]);
  const sheets = recogniseSheets(entries, all);
  matchCorrections(matching, new Set(sheets), region);
  return sheets;
}
