import type { ListingCategory, ListingFields } from '../../../contract/explore.ts';
import type { Cells } from './columns.ts';
import { kindInLabel, kindInName, kindOfType } from './kinds.ts';
import { type Known, wasAddedByImport } from './known.ts';
import { isExportedRow } from './row-fields.ts';

type Given = Partial<ListingFields>;

/** What a place is filed under when nothing tells. Its row is always named in a warning. */
export const LAST_RESORT: ListingCategory = 'sight';

export interface Implied {
  fields: Pick<Given, 'category' | 'type'>;
  isFromName: boolean;
}

/** An import filed it as a sight for want of a category, and nobody has said otherwise since. */
function lacksCategory(listing: Known): boolean {
  const isUnsaid = !listing.edited.includes('category') && !listing.sheet?.fields.category;
  return listing.category === LAST_RESORT && isUnsaid && wasAddedByImport(listing);
}

/** A type from the map or from an editor is finer than any that a row implies. */
function takesType(listing: Known, given: Given, typeInCategory: string | undefined): boolean {
  if (listing.type === '') return !listing.edited.includes('type');
  const isRefiled = Boolean(typeInCategory) || (given.category ?? listing.category) !== listing.category;
  return isRefiled && listing.type === listing.sheet?.fields.type;
}

/** The category and type that a row implies without giving them: by its category's words, type, group, or else name. */
export function impliedKind(cells: Cells, given: Given, before?: Known, fallback?: ListingCategory): Implied {
  const inCategory = kindInLabel(cells.category);
  const needsCategory = !given.category && (!before || lacksCategory(before));
  const needsType =
    !given.type && Boolean(given.name || before?.name) && (!before || takesType(before, given, inCategory?.type));
  // An export comes back as it left, unless someone has typed a word such as “Pharmacy” into it.
  const isWhole = isExportedRow(cells) && cells.version?.trim() && given.category && !inCategory?.type;
  if (isWhole || !(needsCategory || needsType)) return { fields: {}, isFromName: false };

  const hints = [inCategory, kindOfType(cells.type ?? ''), kindInLabel(cells.group)];
  const hinted = hints.find((hint) => hint?.category)?.category ?? fallback;
  const known = needsCategory ? hinted : (given.category ?? before?.category);
  const inName = kindInName(given.name ?? '', known) ?? kindInName(given.nameEn ?? '', known);
  const category = known ?? inName?.category;
  const type = [...hints, inName].find((hint) => hint?.type && hint.category === category)?.type ?? '';
  return {
    fields: { ...(needsCategory && category && { category }), ...(needsType && (type || before?.type) && { type }) },
    isFromName: !known && category !== undefined,
  };
}
