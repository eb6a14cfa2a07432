import * as z from 'zod';
import type { Api } from '../client.ts';
import { Business, Guide } from '../explore.ts';
import { type CatalogueChanges, exploreApi } from './api.ts';

/** A device's copy of a region. */
export const CatalogueCopy = z.object({
  listings: z.array(Business),
  guides: z.array(Guide),
  mark: z.string(),
  osmDate: z.string().nullable(),
});
export type CatalogueCopy = z.infer<typeof CatalogueCopy>;

function byId<Item extends { id: string }>(items: Item[] = []): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Brings a copy up to date. It is returned as it is when nothing has changed, and is never half updated. */
export async function updateCopy(
  api: Api,
  regionId: string,
  copy: CatalogueCopy | undefined,
  timeoutMs?: number,
): Promise<CatalogueCopy> {
  const fetchPage = (cursor?: string): Promise<CatalogueChanges> =>
    api(exploreApi.changes, { params: { id: regionId }, query: { since: copy?.mark, cursor }, timeoutMs });
  let page = await fetchPage();
  if (page.mark === copy?.mark) return copy;
  const kept = page.isWhole ? undefined : copy;
  const listings = byId(kept?.listings);
  const guides = byId(kept?.guides);
  for (; ; page = await fetchPage(page.next)) {
    for (const listing of page.items) listings.set(listing.id, listing);
    for (const id of page.removedIds) listings.delete(id);
    if (page.next === null) break;
  }
  for (const guide of page.guides) guides.set(guide.id, guide);
  for (const id of page.removedGuideIds) guides.delete(id);
  return { listings: [...listings.values()], guides: [...guides.values()], mark: page.mark, osmDate: page.osmDate };
}
