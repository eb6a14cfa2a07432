import * as z from 'zod';
import type { Api } from '../../../contract/client.ts';
import { editingApi } from '../../../contract/editing.ts';
import { tagLabel } from '../../../contract/explore/types.ts';
import { Business, Guide, ListingCategory } from '../../../contract/explore.ts';
import { Position } from '../../../contract/geo.ts';
import { currentVoice, msg, type Words } from '../../../contract/language/words.ts';
import { parseInput } from '../../../contract/problem.ts';
import { GUIDE_PART_LABELS, NAME_FIELDS, TRANSLATED_BODIES, TRANSLATION_FIELDS } from './language-fields.ts';

export interface Stored<Values> {
  version: number;
  values: Values;
}

interface Start {
  id: string;
  regionId: string;
  version: number | null;
}

/** What the editor's screen needs to know of listings, or of guides. */
export interface Kind<Values> {
  /** Part of the key of a saved draft. */
  name: string;
  listPath: string;
  /** The form's values, which may be incomplete. */
  schema: z.ZodType<Values>;
  empty: Values;
  labels: Record<keyof Values, Words>;
  /** Long texts, of which two editors' versions can both be kept. */
  prose: (keyof Values)[];
  /** Files are erased with their record, so one that is added again starts without them. */
  noFiles: Partial<Values>;
  texts: {
    create: Words;
    edit: Words;
    remove: Words;
    askToRemove: Words;
    changedByAnother: Words;
    deletedByAnother: Words;
    saveAsNew: Words;
    /** For someone who left the screen before their save failed. */
    notSaved: Words;
  };
  withPicture?(values: Values, url: string): Partial<Values>;
  read(api: Api, id: string): Promise<Stored<Values>>;
  /** Refuses wrong values before they are sent, as the server would. */
  save(api: Api, start: Start, values: Values): Promise<unknown>;
  remove(api: Api, id: string, version: number): Promise<void>;
}

const RECORD = { id: true, regionId: true, version: true } as const;

const ListingValues = Business.omit({ ...RECORD, sourceId: true, names: true, lat: true, lon: true }).extend({
  ...NAME_FIELDS.shape,
  category: ListingCategory.nullable(),
  cuisine: z.string(),
  diet: z.string(),
  position: Position.nullable(),
});
export type ListingValues = z.infer<typeof ListingValues>;

/** People type “Gluten free” for the value `gluten_free`. */
const toTag = (text: string): string => text.trim().replace(/\s+/g, '_').toLowerCase();
const toTags = (text: string): string[] => text.split(/[,;]/).map(toTag).filter(Boolean);
const fromTags = (tags: string[]): string => tags.map(tagLabel).join(', ');

export const LISTING: Kind<ListingValues> = {
  name: 'listing',
  listPath: '/staff/listings',
  schema: ListingValues,
  empty: {
    ...{ name: '', nameEn: '', type: '', description: '', address: '', phone: '', website: '', hours: '' },
    ...NAME_FIELDS.from(),
    ...{ wheelchair: '', emergency: '', access: '' },
    ...{ cuisine: '', diet: '', category: null, audioUrl: null, position: null },
  },
  labels: {
    name: msg('Name [of a place]'),
    nameEn: msg('English name'),
    ...NAME_FIELDS.labels,
    category: msg('Category'),
    type: msg('Type [kind of place]'),
    description: msg('Description'),
    address: msg('Address'),
    phone: msg('Phone'),
    website: msg('Website'),
    hours: msg('Opening hours'),
    cuisine: msg('Cuisines'),
    diet: msg('Diets'),
    wheelchair: msg('Wheelchairs'),
    emergency: msg('Emergencies'),
    access: msg('Who may go in'),
    audioUrl: msg('Audio'),
    position: msg('Position'),
  },
  prose: ['description'],
  noFiles: { audioUrl: null },
  texts: {
    create: msg('New listing'),
    edit: msg('Edit listing'),
    remove: msg('Delete listing'),
    askToRemove: msg('Delete this listing?'),
    changedByAnother: msg('Another editor changed this listing'),
    deletedByAnother: msg('Another editor deleted this listing'),
    saveAsNew: msg('Save as a new listing'),
    notSaved: msg('The listing was not saved. Open it again to find your changes.'),
  },
  async read(api, id) {
    const { version, lat, lon, cuisine, diet, ...rest } = await api(editingApi.readListing, { params: { id } });
    const values = { ...rest, position: { lat, lon }, cuisine: fromTags(cuisine), diet: fromTags(diet) };
    return { version, values: ListingValues.parse({ ...values, ...NAME_FIELDS.from(rest.names) }) };
  },
  save(api, { id, ...start }, { position, type, cuisine, diet, website, ...rest }) {
    const tags = { type: toTag(type), cuisine: toTags(cuisine), diet: toTags(diet) };
    const address = /^[^:]+\.[^:]+$/.test(website) ? `https://${website.trim()}` : website;
    const fields = { ...rest, ...tags, names: NAME_FIELDS.to(rest), website: address, ...position };
    const body = parseInput(editingApi.saveListing.body, { ...fields, ...start });
    return api(editingApi.saveListing, { params: { id }, body });
  },
  remove: (api, id, version) => api(editingApi.deleteListing, { params: { id }, query: { version } }),
};

const GuideValues = Guide.omit({ ...RECORD, translations: true }).extend(TRANSLATION_FIELDS.shape);
export type GuideValues = z.infer<typeof GuideValues>;

export const GUIDE: Kind<GuideValues> = {
  name: 'guide',
  listPath: '/staff/guides',
  schema: GuideValues,
  get empty(): GuideValues {
    const original = { title: '', summary: '', body: '', language: currentVoice().language };
    return {
      ...original,
      ...TRANSLATION_FIELDS.from(),
      imageUrls: [],
      businessIds: [],
      audioUrl: null,
      status: 'draft',
    };
  },
  labels: {
    ...GUIDE_PART_LABELS,
    ...TRANSLATION_FIELDS.labels,
    language: msg('Language of the original'),
    imageUrls: msg('Images'),
    businessIds: msg('Places'),
    audioUrl: msg('Audio'),
    status: msg('Status'),
  },
  prose: ['body', ...TRANSLATED_BODIES],
  noFiles: { audioUrl: null, imageUrls: [] },
  texts: {
    create: msg('New guide'),
    edit: msg('Edit guide'),
    remove: msg('Delete guide'),
    askToRemove: msg('Delete this guide?'),
    changedByAnother: msg('Another editor changed this guide'),
    deletedByAnother: msg('Another editor deleted this guide'),
    saveAsNew: msg('Save as a new guide'),
    notSaved: msg('The guide was not saved. Open it again to find your changes.'),
  },
  withPicture: ({ imageUrls }, url) => ({ imageUrls: [...imageUrls, url] }),
  async read(api, id) {
    const guide = await api(editingApi.readGuide, { params: { id } });
    return {
      version: guide.version,
      values: GuideValues.parse({ ...guide, ...TRANSLATION_FIELDS.from(guide.translations) }),
    };
  },
  save(api, { id, ...start }, values) {
    const fields = { ...values, translations: TRANSLATION_FIELDS.to(values), ...start };
    return api(editingApi.saveGuide, { params: { id }, body: parseInput(editingApi.saveGuide.body, fields) });
  },
  remove: (api, id, version) => api(editingApi.deleteGuide, { params: { id }, query: { version } }),
};
