import type { Selectable } from 'kysely';
import type { Facilities } from '../../../contract/explore/facilities.ts';
import type { GuideStatus, ListingCategory } from '../../../contract/explore.ts';
import type { Language } from '../../../contract/language/languages.ts';

/** A JSON array of strings. */
type List = string;

export interface ExploreTables {
  /** One row for each write to a region's listings and guides, numbered in the order of their commits. */
  catalogueChanges: {
    regionId: string;
    number: number;
    /** Random, so that a number given out again after a restore is not taken for the one that a device saw. */
    stamp: string;
    /** The date of the region's OpenStreetMap data, as YYYY-MM-DD. */
    osmDate: string | null;
  };
  listings: Facilities & {
    id: string;
    regionId: string;
    sourceId: string | null;
    name: string;
    nameEn: string;
    /** A JSON object, by language. */
    names: string;
    category: ListingCategory;
    type: string;
    description: string;
    address: string;
    phone: string;
    website: string;
    hours: string;
    cuisine: List;
    diet: List;
    audioUrl: string | null;
    lat: number;
    lon: number;
    /** The fields that an editor has changed, which imports leave alone. */
    edited: List;
    /** A removed row stays, to tell devices that it went. */
    removedBy: 'editor' | 'source' | null;
    /** The number of the change that last wrote it. */
    version: number;
  };
  /** An import's rows until it is published. Those of one that was killed may be removed after `keepUntil`. */
  stagedListings: ExploreTables['listings'] & { stageId: string; keepUntil: number };
  guides: {
    id: string;
    regionId: string;
    title: string;
    summary: string;
    body: string;
    language: Language;
    /** A JSON object, by language. */
    translations: string;
    imageUrls: List;
    businessIds: List;
    audioUrl: string | null;
    status: GuideStatus | 'deleted';
    version: number;
  };
  favourites: { userId: string; listingId: string };
}

export type ListingRow = Selectable<ExploreTables['listings']>;
export type GuideRow = Selectable<ExploreTables['guides']>;
export type ChangeRow = Selectable<ExploreTables['catalogueChanges']>;
