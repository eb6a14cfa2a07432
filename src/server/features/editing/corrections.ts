import { sortBy } from 'es-toolkit';
import { distanceM, formatDistance, formatPosition } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { isWithinReach, type Region } from '../../../contract/regions.ts';
import { quote } from '../../../contract/values/text.ts';
import { groupInMap } from './group.ts';
import { type Known, placeInSheet, sheetOf } from './known.ts';
import type { Entry, Matching } from './matching.ts';
import { haveSame, isPlace, labelOf, type Place } from './places.ts';

/** Two small sheets may well hold the same chain or two. */
const MIN_NAMES_OF_MOVED_SHEET = 3;
const MAX_PAIRS_OF_ONE_NAME = 10_000;

const lastSeen = (listing: Known): Place => placeInSheet(listing) ?? listing;

/**
 * The earlier sheets that share a listing and half of their names with this file, or it with them. Where every place has
 * moved, it takes all of the names: sheets of two districts hold many of the same chains.
 */
export function recogniseSheets(entries: Entry[], listings: Known[]): string[] {
  const labels = new Set(entries.map(({ given }) => labelOf(given)));
  const matched = new Set(entries.map(({ before }) => before && sheetOf(before)));
  const sheets = [...groupInMap(listings, sheetOf)].flatMap(([sheet, members]) => {
    const own = [...new Set(members.map((listing) => labelOf(lastSeen(listing))))];
    const shared = own.filter((label) => labels.has(label)).length;
    const isSame = matched.has(sheet)
      ? shared * 2 >= Math.min(own.length, labels.size)
      : shared === Math.max(own.length, labels.size, MIN_NAMES_OF_MOVED_SHEET);
    return isSame ? { sheet, order: -shared } : [];
  });
  return sortBy(sheets, ['order']).map(({ sheet }) => sheet);
}

/**
 * A row that is new, and a listing that an earlier import made and no row asks for any more, are one place with a
 * corrected position or name. They may also be two branches, so it takes more than the name.
 */
export function matchCorrections(
  { entries, listings, isFree, match }: Matching,
  sheets: Set<string>,
  region: Region,
): void {
  function forEachGroup(
    keyOf: (place: Place) => string,
    visit: (pairs: { entry: Entry; place: Place; listing: Known; was: Place }[]) => void,
  ): void {
    const left = listings.filter((listing) => isFree(listing) && sheetOf(listing));
    if (left.length === 0) return;
    const byKey = groupInMap(left, (listing) => keyOf(lastSeen(listing)));
    const open = entries.flatMap((entry) =>
      !entry.before && isPlace(entry.given) ? { entry, place: entry.given } : [],
    );
    for (const [key, rows] of groupInMap(open, ({ place }) => keyOf(place))) {
      const earlier = byKey.get(key) ?? [];
      if (rows.length * earlier.length > MAX_PAIRS_OF_ONE_NAME) continue;
      visit(rows.flatMap((row) => earlier.map((listing) => ({ ...row, listing, was: lastSeen(listing) }))));
    }
  }
  const isOfThisSheet = ({ ownId }: Entry, listing: Known): boolean =>
    sheets.has(sheetOf(listing) ?? '') && !(ownId && listing.sheet?.ownId);

  forEachGroup(labelOf, (all) => {
    const pairs = all.filter(({ place, was }) => haveSame('address', place, was) !== false);
    const weighed = pairs.map((pair) => {
      const { place, was } = pair;
      const wasFlagged = !isWithinReach(region, was) && isWithinReach(region, place);
      const isAlike = haveSame('address', place, was) || place.lat === was.lat || place.lon === was.lon;
      return { ...pair, wasFlagged, isAlike, order: -(Number(isAlike) * 2 + Number(wasFlagged)) };
    });
    for (const { entry, place, listing, was, wasFlagged, isAlike } of sortBy(weighed, ['order'])) {
      if (entry.before || !isFree(listing)) continue;
      const gap = formatDistance(distanceM(place, was));
      const isLikely = isAlike || isOfThisSheet(entry, listing) || haveSame('phone', place, was);
      if (wasFlagged && isLikely) match(entry, listing);
      else if (wasFlagged || haveSame('address', place, was) || (pairs.length === 1 && isLikely)) {
        match(
          entry,
          listing,
          t('It is taken for the listing of this name that was imported {distance} away.', { distance: gap }),
        );
      } else if (pairs.length === 1 && !listing.removedBy) {
        entry.doubt = t(
          'A listing of this name was imported {distance} away. If they are one place, delete that one.',
          { distance: gap },
        );
      }
    }
  });

  forEachGroup(formatPosition, ([pair, ...others]) => {
    // A new tenant may take the place of one that an editor deleted.
    if (!pair || others.length > 0 || pair.listing.removedBy || !isOfThisSheet(pair.entry, pair.listing)) return;
    const name = quote(pair.listing.name || pair.listing.type);
    match(pair.entry, pair.listing, t('It is taken for {name}, which was imported at this very position.', { name }));
  });
}
