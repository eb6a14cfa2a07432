import { msg } from '../../../contract/language/words.ts';
import { type Bounds, contains, type ImportProgress, overlaps, type Tile } from '../../../contract/map.ts';
import { invalid } from '../../../contract/problem.ts';
import type { Task } from '../../subprocess/run.ts';
import type { OsmListing } from '../explore/index.ts';
import { coveredBy, intersectionOf, isSmaller, type Reach, staysFromBefore } from './coverage.ts';
import { download, overpassQuery } from './download.ts';
import type { Line } from './geometry.ts';
import { type Graph, linesOf } from './graph.ts';
import { readExtract } from './osm/extract.ts';
import { footpathsOf } from './osm/footpaths.ts';
import type { Tags } from './osm/items.ts';
import { listingKindOf } from './osm/listing-kinds.ts';
import { listingsOf } from './osm/listings.ts';
import { areaKindOf, lineKindOf, placeKindOf } from './osm/shape-kinds.ts';
import { shapesOf } from './osm/shapes.ts';
import { isWalkable, stopsWalkers } from './osm/walk-kinds.ts';
import { packMap } from './pack.ts';
import type { MapFacts, MapFile } from './store.ts';

export interface Order {
  region: { name: string; countryCode: string };
  within: Bounds;
  /** The file to read. With `from`, it is downloaded there first. */
  path: string;
  from?: { url: string; isOverpass: boolean };
  /** The region's map until now, as far as it lies `within`. */
  before?: Reach & { graph: Graph };
}

export interface Report {
  progress: ImportProgress;
  files?: MapFile[];
  listings?: OsmListing[];
}

export type Converted = Omit<MapFacts, 'radiusM'> & {
  covered: Bounds;
  /** The data covers less than the map before. The tiles that stay from that one were not made. */
  isPartial: boolean;
};

const REPORT_EVERY_MS = 100;
const LISTINGS_PER_REPORT = 2000;
/** Keeps a map of a single point or street from having no area. */
const MIN_MARGIN_DEGREES = 0.002;

const interests = {
  isWanted: (tags: Tags): boolean =>
    Boolean(lineKindOf(tags) ?? areaKindOf(tags, true) ?? placeKindOf(tags) ?? listingKindOf(tags)) ||
    tags.natural === 'coastline' ||
    isWalkable(tags) ||
    stopsWalkers(tags),
  isPlainBuilding: (tags: Tags): boolean =>
    'building' in tags && areaKindOf(tags, true)?.kind === 'building' && !listingKindOf(tags),
};

function coverOf(within: Bounds, declared: Bounds | undefined, [west, south, east, north]: Bounds): Bounds {
  const margin = Math.min(east - west, north - south) < MIN_MARGIN_DEGREES ? MIN_MARGIN_DEGREES : 0;
  const found: Bounds = [west - margin, south - margin, east + margin, north + margin];
  return intersectionOf(within, found, ...(declared && overlaps(declared, found) ? [declared] : []));
}

/** Turns OpenStreetMap data into listings and map files, which it reports as they are made. It stores nothing. */
export const run: Task<Order, Converted, Report> = async ({ region, within, path, from, before }, report) => {
  let reportedAt = Number.NEGATIVE_INFINITY;
  function advance(progress: ImportProgress): void {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    report({ progress });
  }

  if (from) {
    report({ progress: { stage: 'downloading', share: null } });
    const query = from.isOverpass ? overpassQuery(within) : undefined;
    await download({ url: from.url, query }, path, (bytes, share) => advance({ stage: 'downloading', share, bytes }));
  }
  report({ progress: { stage: 'reading', share: 0 } });
  const extract = await readExtract(path, within, interests, (share) => advance({ stage: 'reading', share }));
  if (extract.nodes.size === 0)
    throw invalid('osm', msg('The data has nothing in or near {city}. Is it of another place?', { city: region.name }));

  const listings = listingsOf(extract, region.countryCode).filter((listing) => contains(within, listing));
  const progress: ImportProgress = { stage: 'drawing', share: 0 };
  do report({ progress, listings: listings.splice(0, LISTINGS_PER_REPORT) });
  while (listings.length > 0);

  const bounds = coverOf(within, extract.declared, extract.found);
  const covered = from?.isOverpass ? within : coveredBy(extract, within);
  const kept = before && isSmaller({ bounds, covered }, before) ? before : undefined;
  function* footpaths(): Generator<Line> {
    yield* footpathsOf(extract);
    if (kept) yield* linesOf(kept.graph, (point) => contains(within, point) && !contains(covered, point));
  }
  const leavesOut = kept && ((tile: Tile): boolean => staysFromBefore(tile, covered, kept));
  const parts = { shapes: shapesOf(extract, bounds), footpaths: footpaths(), bounds, leavesOut };
  const facts = await packMap(parts, (files, share) => report({ progress: { stage: 'drawing', share }, files }));
  return { ...facts, dataDate: extract.date ?? null, covered, isPartial: kept !== undefined };
};
