import { open, stat } from 'node:fs/promises';
import { msg } from '../../../../contract/language/words.ts';
import { MAX_OSM_BYTES } from '../../../../contract/map.ts';
import { invalid, Problem } from '../../../../contract/problem.ts';
import { reasonOf } from '../../../setup-error.ts';
import type { OsmItem } from './items.ts';
import { readPbf } from './pbf.ts';
import { notOsm, readXml } from './xml.ts';

export function tooLarge(): Problem {
  return new Problem(
    413,
    'too_large',
    msg('An OpenStreetMap file may be at most 2 GB. Use an extract of a smaller area.'),
  );
}

/** Streams a .osm.pbf or .osm file, whatever its name. `onRead` is told the share read so far. */
export async function* readOsm(path: string, onRead?: (share: number) => void): AsyncGenerator<OsmItem[]> {
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw invalid('osm', msg('There is no file at {path}.', { path }));
  if (found.size > MAX_OSM_BYTES) throw tooLarge();
  const file = await open(path).catch((error: unknown) => {
    throw invalid('osm', msg('Cannot read the file ({reason}).', { reason: reasonOf(error) }));
  });
  try {
    const { buffer: start } = await file.read(Buffer.alloc(256), 0, 256, 0);
    const isPbf = start.subarray(0, 32).includes('OSMHeader');
    if (!isPbf && !start.toString().trimStart().startsWith('<')) throw notOsm();
    for await (const [items, position] of isPbf ? readPbf(file, found.size) : readXml(file)) {
      yield items;
      onRead?.(position / found.size);
    }
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw invalid(
      'osm',
      msg('The OpenStreetMap file is damaged or incomplete ({reason}). Download it again.', {
        reason: reasonOf(error),
      }),
    );
  } finally {
    await file.close();
  }
}
