import { chunk, delay, isEqual, memoize } from 'es-toolkit';
import * as z from 'zod';
import type { CatalogueChanges } from '../../../contract/explore/api.ts';
import { CatalogueCopy, updateCopy } from '../../../contract/explore/catalogue.ts';
import { guideIn, type ReadGuide } from '../../../contract/explore/guide-languages.ts';
import type { Business } from '../../../contract/explore.ts';
import { currentVoice } from '../../../contract/language/words.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';
import { savePictures } from './guide/pictures.ts';

/** A check for changes that takes longer counts as offline. The next try is patient, in case there is much to fetch. */
const QUICK_MS = 6000;
const PATIENT_MS = 120_000;

const KEY_START = 'catalogue ';
const LISTINGS_PER_CHECK = 2000;
const UncheckedCopy = CatalogueCopy.extend({ listings: z.custom<unknown[]>(Array.isArray) });
const Ids = z.array(z.object({ id: z.string(), regionId: z.string() }));
const SavedIds = z.object({ listings: Ids, guides: Ids });

/** A region's listings and published guides. A change makes a new object. */
export interface Catalogue {
  regionId: string;
  listings: readonly Business[];
  /** In the reader's language where they have it, the last changed first. */
  guides: readonly ReadGuide[];
  osmDate: string | null;
  listing(id: string): Business | undefined;
}

export interface RegionCatalogue {
  state: Store<{ data: Catalogue | undefined; error: unknown }>;
  /** Resolves, and never fails, once the changes made before the call are shown or the server is found to be away. */
  refresh(): Promise<void>;
}

function toCatalogue(regionId: string, { listings, guides, osmDate }: CatalogueCopy): Catalogue {
  const byId = new Map(listings.map((listing) => [listing.id, listing]));
  const newestFirst = guides
    .map((guide) => guideIn(guide, currentVoice().language))
    .toSorted((one, other) => other.version - one.version);
  return { regionId, listings, guides: newestFirst, osmDate, listing: (id) => byId.get(id) };
}

/** Checked a part at a time, since a large region would hold up every tap, SOS included. */
async function readSaved({ savedShared }: Session, key: string): Promise<CatalogueCopy | undefined> {
  const saved = await savedShared.get(key, UncheckedCopy);
  if (!saved) return undefined;
  const listings: Business[] = [];
  for (const part of chunk(saved.listings, LISTINGS_PER_CHECK)) {
    if (listings.length > 0) await delay(0);
    listings.push(...CatalogueCopy.shape.listings.parse(part));
  }
  return { ...saved, listings };
}

function openCatalogue(session: Session, regionId: string): RegionCatalogue {
  const key = KEY_START + regionId;
  const state = createStore<ReturnType<RegionCatalogue['state']['get']>>({ data: undefined, error: undefined });
  let copy: CatalogueCopy | undefined;
  let savedCopy: CatalogueCopy | undefined;
  const pages: CatalogueChanges[] = [];
  let picturesSaved: string[] | undefined;
  let waiting: Promise<void> | undefined;

  function show(next: CatalogueCopy | undefined): void {
    if (next && next !== copy) state.set({ data: toCatalogue(regionId, next), error: undefined });
    else if (state.get().error) state.set({ ...state.get(), error: undefined });
    copy = next;
  }

  /** A failure, such as a full disk, is tried again at the next refresh. */
  async function save(fresh: CatalogueCopy): Promise<void> {
    if (fresh !== savedCopy) await session.savedShared.set(key, fresh);
    savedCopy = fresh;
    const pictures = fresh.guides.flatMap((guide) => guide.imageUrls);
    if (isEqual(pictures, picturesSaved)) return;
    picturesSaved = pictures;
    await savePictures(session, regionId, pictures);
  }

  async function fetchChanges(): Promise<void> {
    waiting = undefined;
    try {
      const timeoutMs = copy && !state.get().error ? QUICK_MS : PATIENT_MS;
      const fresh = await updateCopy(session.api, regionId, copy, { timeoutMs, pages });
      show(fresh);
      save(fresh).catch(() => {
        picturesSaved = undefined;
      });
    } catch (error) {
      state.set({ ...state.get(), error });
    }
  }

  let last: Promise<void> = readSaved(session, key).then(
    (saved) => {
      savedCopy = saved;
      show(saved);
    },
    () => undefined,
  );

  /** One fetch runs, and at most one waits behind it. */
  function refresh(): Promise<void> {
    waiting ??= last.then(fetchChanges);
    last = waiting;
    return waiting;
  }

  void refresh();
  return { state, refresh };
}

/** The copies that have been opened so far, by region. */
export function createOpenedCatalogues(): Map<string, RegionCatalogue> {
  return new Map();
}

export function createCatalogues(session: Session): (regionId: string) => RegionCatalogue {
  const cache = session.engine(createOpenedCatalogues);
  const of = memoize((regionId: string) => openCatalogue(session, regionId), { cache });
  session.live.onCatchUp(() => {
    const { regionId } = session.user.get();
    if (regionId) void of(regionId).refresh();
  });
  return of;
}

/** The region whose copy on this device holds a listing or guide. */
export async function findSavedRegionId({ savedShared }: Session, id: string): Promise<string | null> {
  const copies = await savedShared.list(KEY_START, SavedIds);
  return (
    copies.flatMap(({ listings, guides }) => [...listings, ...guides]).find((each) => each.id === id)?.regionId ?? null
  );
}

/** Fetches a region's changes now, as after an editor's save. */
export function refreshCatalogue(session: Session, regionId: string): Promise<void> {
  return session.engine(createCatalogues)(regionId).refresh();
}
