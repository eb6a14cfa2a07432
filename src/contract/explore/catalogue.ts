import { delay } from 'es-toolkit';
import * as z from 'zod';
import { type Api, isTemporary } from '../client.ts';
import { Business, Guide } from '../explore.ts';
import { type CatalogueChanges, exploreApi } from './api.ts';

/** Rises when listings or guides gain a field. An older app dropped that field, so its copy is shown but fetched again whole. */
const FORMAT = 3;
const RETRY_AFTER_MS = [0, 1000];
const PAGE_TIMEOUT_MS = 120_000;

/** A device's copy of a region. */
export const CatalogueCopy = z.object({
  listings: z.array(Business),
  guides: z.array(Guide),
  mark: z.string(),
  osmDate: z.string().nullable(),
  format: z.number().default(1),
});
export type CatalogueCopy = z.infer<typeof CatalogueCopy>;

function byId<Item extends { id: string }>(items: Item[] = []): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function withPages(copy: CatalogueCopy | undefined, pages: CatalogueChanges[], mark: string): CatalogueCopy {
  const kept = pages[0]?.isWhole ? undefined : copy;
  const listings = byId(kept?.listings);
  const guides = byId(kept?.guides);
  for (const page of pages) {
    for (const listing of page.items) listings.set(listing.id, listing);
    for (const id of page.removedIds) listings.delete(id);
    for (const guide of page.guides) guides.set(guide.id, guide);
    for (const id of page.removedGuideIds) guides.delete(id);
  }
  const osmDate = pages.at(-1)?.osmDate ?? null;
  return { listings: [...listings.values()], guides: [...guides.values()], mark, osmDate, format: FORMAT };
}

async function retrying<Result>(call: () => Promise<Result>): Promise<Result> {
  for (const waitMs of RETRY_AFTER_MS) {
    try {
      return await call();
    } catch (error) {
      if (!isTemporary(error)) throw error;
      await delay(waitMs);
    }
  }
  return call();
}

export interface UpdateOptions {
  /** For the first page, whose failure means that the server is away. */
  timeoutMs?: number;
  /** Left holding what was fetched when an update fails. Given the same list, the next update goes on from there. */
  pages?: CatalogueChanges[];
}

/** Brings a copy up to date. It is returned as it is when nothing has changed, and is never half updated. */
export async function updateCopy(
  api: Api,
  regionId: string,
  copy: CatalogueCopy | undefined,
  { timeoutMs, pages = [] }: UpdateOptions = {},
): Promise<CatalogueCopy> {
  const since = copy?.format === FORMAT ? copy.mark : undefined;
  const fetchPage = (cursor: string | undefined, timeoutMs: number | undefined): Promise<CatalogueChanges> =>
    api(exploreApi.changes, { params: { id: regionId }, query: { since, cursor }, timeoutMs });
  const resumedFrom = pages[0]?.mark;
  let page = pages.at(-1);
  try {
    page = await fetchPage(page?.next ?? undefined, timeoutMs);
    if (copy && page.mark === since && !resumedFrom) return copy;
    pages.push(page);
    while (page.next !== null) {
      const cursor: string = page.next;
      page = await retrying(() => fetchPage(cursor, PAGE_TIMEOUT_MS));
      pages.push(page);
    }
  } catch (error) {
    if (!isTemporary(error)) pages.length = 0;
    throw error;
  }
  // The server may have been restored during the pause. The older mark lets the next update find that out.
  return withPages(copy, pages.splice(0), resumedFrom ?? page.mark);
}
