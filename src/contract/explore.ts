import * as z from 'zod';
import { Id } from './endpoint.ts';
import { Facilities } from './explore/facilities.ts';
import { NameKey } from './explore/names.ts';
import { Lat, Lon } from './geo.ts';
import { byLanguage, USUAL_LANGUAGE, WrittenIn } from './language/translations.ts';
import { msg, type Words } from './language/words.ts';
import { MediaUrl } from './media.ts';
import { requiredText, textUpTo } from './values/text.ts';

export const LISTING_CATEGORIES = ['food', 'stay', 'shop', 'sight', 'transport', 'health'] as const;
export const ListingCategory = z.enum(LISTING_CATEGORIES, {
  error: msg('Choose food, stay, shop, sight, transport or health. [the six values stay in English]'),
});
export type ListingCategory = z.infer<typeof ListingCategory>;

export const LISTING_CATEGORY_LABELS: Record<ListingCategory, Words> = {
  food: msg('Food'),
  stay: msg('Stay [category: hotels and other places to sleep]'),
  shop: msg('Shops'),
  sight: msg('Sights'),
  transport: msg('Transport'),
  health: msg('Health [category: pharmacies, doctors and hospitals]'),
};

export const MAX_GUIDE_IMAGES = 20;
const MAX_GUIDE_TITLE_LENGTH = 120;
const MAX_GUIDE_LISTINGS = 100;

const Website = textUpTo(500).refine((text) => text === '' || z.httpUrl().safeParse(text).success, {
  error: msg('Use an address that starts with https:// or http://.'),
});
const Tags = z.array(requiredText(60, msg('A tag cannot be empty.'))).max(30);

/** What an editor or an import may set. Text that is not known is empty. */
export const ListingFields = z.object({
  /** As on the sign, in the local script. Empty for a cash machine or a fountain, which go by their type. */
  name: textUpTo(200),
  /** The English name, where it differs. */
  nameEn: textUpTo(200).default(''),
  /** In other languages, where they differ. A save that leaves this out keeps them. */
  names: z.partialRecord(NameKey, textUpTo(200)).optional(),
  category: ListingCategory,
  /** The OpenStreetMap value, such as `pharmacy` or `cafe`. */
  type: textUpTo(60).default(''),
  description: textUpTo(2000).default(''),
  address: textUpTo(300).default(''),
  phone: textUpTo(100).default(''),
  website: Website.default(''),
  /** In OpenStreetMap's `opening_hours` syntax. Anything else is shown as typed. */
  hours: textUpTo(500).default(''),
  /** OpenStreetMap values, such as `portuguese` or `pizza`. */
  cuisine: Tags.default([]),
  /** The diets catered for, such as `vegan` or `gluten_free`. */
  diet: Tags.default([]),
  ...Facilities.shape,
  audioUrl: MediaUrl.nullable().default(null),
  lat: Lat,
  lon: Lon,
});
export type ListingFields = z.output<typeof ListingFields>;
export const LISTING_FIELDS = ListingFields.keyof().options;

/** Rises with each change. A save names the version that it started from. */
export const Version = z.number().int();

export const Business = z.object({
  id: Id,
  regionId: Id,
  name: z.string(),
  nameEn: z.string(),
  /** Left out where there are none, as for most listings. */
  names: z.partialRecord(NameKey, z.string()).optional(),
  category: ListingCategory,
  type: z.string(),
  description: z.string(),
  address: z.string(),
  phone: z.string(),
  website: z.string(),
  hours: z.string(),
  cuisine: z.array(z.string()),
  diet: z.array(z.string()),
  ...Facilities.shape,
  audioUrl: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  /** The OpenStreetMap object that it came from, such as `n240109189`, `w25` or `r7`. */
  sourceId: z.string().nullable(),
  version: Version,
});
export type Business = z.infer<typeof Business>;

export const GuideStatus = z.enum(['draft', 'published']);
export type GuideStatus = z.infer<typeof GuideStatus>;

/** A guide's words in one language. A translation may be unfinished. */
export const GuideText = z.object({
  title: textUpTo(MAX_GUIDE_TITLE_LENGTH),
  /** One or two sentences for the list. */
  summary: textUpTo(300).default(''),
  /** Markdown. It may show any of `imageUrls`, and link to a `listingPath`. */
  body: textUpTo(50_000),
});
export type GuideText = z.output<typeof GuideText>;

export const GuideFields = z.object({
  ...GuideText.shape,
  title: requiredText(MAX_GUIDE_TITLE_LENGTH, msg('Give the guide a title.')),
  /** Of the original, above. A save that leaves out this or `translations` keeps what is stored. */
  language: WrittenIn.optional(),
  translations: byLanguage(GuideText).optional(),
  /** The first is the cover. Those that the body does not show follow it. */
  imageUrls: z
    .array(MediaUrl)
    .max(MAX_GUIDE_IMAGES, {
      error: msg('{max, plural, one {Use at most # image.} other {Use at most # images.}}', { max: MAX_GUIDE_IMAGES }),
    })
    .default([]),
  businessIds: z
    .array(Id)
    .max(MAX_GUIDE_LISTINGS, {
      error: msg('{max, plural, one {Link at most # place.} other {Link at most # places.}}', {
        max: MAX_GUIDE_LISTINGS,
      }),
    })
    .default([]),
  audioUrl: MediaUrl.nullable().default(null),
  status: GuideStatus.default('draft'),
});
export type GuideFields = z.output<typeof GuideFields>;

const StoredText = z.object({ title: z.string(), summary: z.string(), body: z.string() });

export const Guide = z.object({
  id: Id,
  regionId: Id,
  ...StoredText.shape,
  language: WrittenIn.default(USUAL_LANGUAGE),
  translations: byLanguage(StoredText).default({}),
  imageUrls: z.array(z.string()),
  businessIds: z.array(z.string()),
  audioUrl: z.string().nullable(),
  status: GuideStatus,
  version: Version,
});
export type Guide = z.infer<typeof Guide>;

export function listingPath(id: string): string {
  return `/explore/listings/${encodeURIComponent(id)}`;
}

export function guidePath(id: string): string {
  return `/explore/guides/${encodeURIComponent(id)}`;
}
