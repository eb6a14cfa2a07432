import { msg } from '../../../contract/language/words.ts';
import { type Bounds, boundsAround, contains, type ImportProgress, StreetMap } from '../../../contract/map.ts';
import { invalid } from '../../../contract/problem.ts';
import { centreOf } from '../../../contract/regions.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { withScratchFile } from '../../disk.ts';
import { runInSubprocess } from '../../subprocess/run.ts';
import { type OsmCounts, type OsmListing, replaceOsmListings } from '../explore/index.ts';
import { carryOver, findEarlierMap } from './carry-over.ts';
import type { Converted, Order, Report } from './convert.ts';
import { expectRoomInDatabase } from './room.ts';
import { draftMap, findMap, type MapDraft } from './store.ts';

const FILE_RADIUS_M = 25_000;
/** Within what a public Overpass server gives in one query, even for a dense city. */
const OVERPASS_RADIUS_M = 5000;
/** Ample for a listing's row and its staged copy, with their indexes. */
const BYTES_PER_LISTING = 1500;

export type OsmSource = { file: string } | { url: string } | 'overpass';

export interface ImportOptions {
  /** How far from the region's centre data is kept, in each direction. By default, as at the last import. */
  radiusM?: number;
  onProgress?(progress: ImportProgress): void;
  signal?: AbortSignal;
  /** Takes only the processor time that a running server leaves. A command does not, since someone is waiting for it. */
  isBackground?: boolean;
  /** Runs first in the transaction that publishes the import, as to add a new region only if its import succeeds. */
  prepare?(tx: Transaction): Promise<unknown>;
}

export interface Imported {
  listings: OsmCounts;
  map: StreetMap;
}

function downloadOf({ settings }: Context, source: OsmSource): Order['from'] {
  if (source === 'overpass') return { url: settings.OVERPASS_URL, isOverpass: true };
  if ('file' in source) return undefined;
  if (!/^https?:/i.test(source.url) || !URL.canParse(source.url))
    throw invalid('osm', msg('Use an address that starts with https:// or http://.'));
  return { url: source.url, isOverpass: false };
}

async function areaOf(
  { db }: Context,
  region: RegionRow,
  source: OsmSource,
  asked?: number,
): Promise<{ within: Bounds; radiusM: number }> {
  const before = await findMap(db.sql, region.id);
  const radiusM = asked ?? before?.radiusM ?? (source === 'overpass' ? OVERPASS_RADIUS_M : FILE_RADIUS_M);
  // A refresh downloads what the region has, which may be far less than its radius allows.
  if (source === 'overpass' && before?.radiusM && !asked) return { within: before.bounds, radiusM };
  const kept = source === 'overpass' || asked ? radiusM : Math.max(radiusM, FILE_RADIUS_M);
  return { within: boundsAround(centreOf(region), kept), radiusM: kept };
}

/**
 * Replaces a region's OpenStreetMap listings, street map and walking graph, all or nothing. The
 * data is worked through in a subprocess.
 */
export async function importOsm(
  ctx: Context,
  region: RegionRow,
  source: OsmSource,
  options: ImportOptions = {},
): Promise<Imported> {
  const { onProgress, signal, prepare } = options;
  const from = downloadOf(ctx, source);
  const { within, radiusM } = await areaOf(ctx, region, source, options.radiusM);

  async function importInto(draft: MapDraft, path: string): Promise<Imported> {
    const listings: OsmListing[] = [];
    const failed = new AbortController();
    let writing = Promise.resolve();
    function receive({ progress, files, listings: more = [] }: Report): void {
      onProgress?.(progress);
      listings.push(...more);
      if (!files) return;
      writing = writing.then(() => draft.add(files));
      writing.catch(() => failed.abort());
    }

    const before = await findEarlierMap(ctx.db.sql, region.id, within);
    const made = await runInSubprocess<Order, Converted, Report>(
      new URL('./convert', import.meta.url),
      { region, within, path, from, before },
      {
        isBackground: options.isBackground,
        onProgress: receive,
        signal: AbortSignal.any([failed.signal, ...(signal ? [signal] : [])]),
      },
    ).finally(() => writing);
    onProgress?.({ stage: 'saving', share: null });
    const { isPartial, ...facts } = before && made.isPartial ? await carryOver(ctx.db.sql, draft, before, made) : made;
    await expectRoomInDatabase(ctx.settings, listings.length * BYTES_PER_LISTING);
    const counts = await replaceOsmListings(ctx, {
      regionId: region.id,
      listings,
      osmDate: facts.dataDate ?? undefined,
      isUncovered: (position) => isPartial && contains(within, position) && !contains(made.covered, position),
      signal,
      async alongWith(tx) {
        await prepare?.(tx);
        await draft.publish(tx, region.id, { ...facts, radiusM });
      },
    });
    return { listings: counts, map: StreetMap.parse(await findMap(ctx.db.sql, region.id)) };
  }

  const importFile = (path: string): Promise<Imported> => draftMap(ctx, (draft) => importInto(draft, path));
  return source !== 'overpass' && 'file' in source ? importFile(source.file) : withScratchFile(importFile);
}
