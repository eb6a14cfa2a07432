import { sum } from 'es-toolkit';
import { formatDataDate, IMPORT_STAGES, type ImportProgress, OSM_CREDIT } from '../../contract/map.ts';
import { formatBytes } from '../../contract/values/bytes.ts';
import type { Context } from '../context.ts';
import type { RegionRow } from '../db/tables/regions.ts';
import { type Imported, type ImportOptions, importOsm, type OsmSource } from '../features/map/index.ts';
import { SetupError } from '../setup-error.ts';

export function sourceOf(fileOrUrl: string): OsmSource {
  return /^[a-z][a-z\d+]+:\/\//i.test(fileOrUrl) ? { url: fileOrUrl } : { file: fileOrUrl };
}

/** A terminal gets one line that updates. A log gets a line for each stage. */
function createProgressLine(): { show(progress: ImportProgress): void; clear(): void } {
  const { stderr } = process;
  let shown: ImportProgress['stage'] | undefined;
  const clear = (): unknown => stderr.isTTY && stderr.write('\r\x1b[K');
  function show({ stage, share, bytes }: ImportProgress): void {
    const amount = share === null ? (bytes ? formatBytes(bytes) : '') : `${Math.round(share * 100)}%`;
    clear();
    if (stderr.isTTY) stderr.write(`${IMPORT_STAGES[stage]()}… ${amount}`);
    else if (stage !== shown) stderr.write(`${IMPORT_STAGES[stage]()}…\n`);
    shown = stage;
  }
  return { show, clear };
}

export async function importWithProgress(
  ctx: Context,
  region: RegionRow,
  source: OsmSource,
  options: ImportOptions = {},
): Promise<Imported> {
  const line = createProgressLine();
  const stopped = new AbortController();
  const stop = (): void => stopped.abort();
  process.once('SIGINT', stop).once('SIGTERM', stop);
  try {
    return await importOsm(ctx, region, source, { ...options, onProgress: line.show, signal: stopped.signal });
  } catch (error) {
    throw stopped.signal.aborted ? new SetupError('The import was stopped. Nothing was changed.') : error;
  } finally {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    line.clear();
  }
}

export function describeImport({ listings: { added, updated, unchanged, removed }, map }: Imported): string[] {
  const count = (number: number): string => number.toLocaleString('en');
  return [
    `${count(sum([added, updated, unchanged]))} listings: ${count(added)} added, ${count(updated)} updated, ${count(removed)} removed. The street map is ${formatBytes(map.sizeBytes)}.`,
    `Data ${OSM_CREDIT} (ODbL)${map.dataDate ? `, as of ${formatDataDate(map.dataDate)}` : ''}.`,
  ];
}
