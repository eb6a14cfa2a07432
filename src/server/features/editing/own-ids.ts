import { distanceM } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { quote } from '../../../contract/values/text.ts';
import { groupInMap } from './group.ts';
import { type Known, placeInSheet } from './known.ts';
import type { Entry, Matching } from './matching.ts';
import { haveSame, isPlace, labelOf, SAME_PLACE_WITHIN_M } from './places.ts';

const ROW_NUMBER = /^\d{1,3}$/;

/**
 * Matches rows by the ids that their sheet gave them last time. Any two sheets may both count from 1, and a sheet may
 * be renumbered, so an id counts only where the row, or at least half of its sheet, bears it out.
 */
export function matchOwnIds({ entries, listings, isFree, match }: Matching): void {
  const byOwnId = groupInMap(listings, ({ sheet }) => sheet?.ownId);
  if (byOwnId.size === 0) return;
  const byLabel = groupInMap(entries, ({ given }) => labelOf(given));

  function isBorneOut({ given, before }: Entry, listing: Known): boolean {
    if (before) return before === listing;
    const was = placeInSheet(listing) ?? listing;
    const label = labelOf(given);
    if (byLabel.get(label)?.length === 1 && [was, listing].map(labelOf).includes(label)) return true;
    return haveSame('address', given, was) || (isPlace(given) && distanceM(given, was) <= SAME_PLACE_WITHIN_M);
  }

  const pairs = entries.flatMap((entry) =>
    (byOwnId.get(entry.ownId) ?? []).map((listing) => ({ entry, listing, isSure: isBorneOut(entry, listing) })),
  );
  const isOpen = ({ entry, listing }: (typeof pairs)[number]): boolean => !entry.before && isFree(listing);
  for (const pair of pairs) if (pair.isSure && isOpen(pair)) match(pair.entry, pair.listing);

  for (const ofSheet of groupInMap(pairs, ({ listing }) => listing.sheet?.file).values()) {
    const isSameSheet = ofSheet.filter(({ isSure }) => isSure).length * 2 >= ofSheet.length;
    for (const pair of ofSheet) {
      const { entry, listing } = pair;
      if (!isOpen(pair) || !(isSameSheet || (ofSheet.length === 1 && !ROW_NUMBER.test(entry.ownId)))) continue;
      match(
        entry,
        listing,
        t('It has the id of {name}, and so updates that listing.', { name: quote(listing.name || listing.type) }),
      );
    }
  }
}
