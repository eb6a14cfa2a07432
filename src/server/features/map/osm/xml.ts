import type { FileHandle } from 'node:fs/promises';
import { SaxesParser } from 'saxes';
import { msg } from '../../../../contract/language/words.ts';
import type { Bounds } from '../../../../contract/map.ts';
import { invalid, type Problem } from '../../../../contract/problem.ts';
import type { OsmItem, OsmNode, OsmRelation, OsmWay } from './items.ts';

export function notOsm(): Problem {
  return invalid(
    'osm',
    msg('That is not OpenStreetMap data. Use a .osm.pbf or .osm file, and unpack it first if it is an archive.'),
  );
}

/** Yields the items of each chunk, with how far into the file that is. */
export async function* readXml(file: FileHandle): AsyncGenerator<[OsmItem[], number]> {
  const parser = new SaxesParser();
  const batch: OsmItem[] = [];
  let current: OsmNode | OsmWay | OsmRelation | undefined;
  let root: string | undefined;
  let text = '';

  parser.on('opentag', ({ name, attributes: given }) => {
    root ??= name;
    if (root !== 'osm') throw notOsm();
    if (name === 'nd' && current?.type === 'way') current.refs.push(Number(given.ref));
    else if (name === 'tag' && current) current.tags = Object.assign(current.tags ?? {}, { [given.k ?? '']: given.v });
    else if (name === 'member' && current?.type === 'relation')
      current.members.push({ type: given.type ?? '', ref: Number(given.ref), role: given.role ?? '' });
    else if (name === 'meta') batch.push({ type: 'header', madeAt: Date.parse(given.osm_base ?? '') || undefined });
    else if (name === 'bounds' && !current)
      batch.push({
        type: 'header',
        bounds: [given.minlon, given.minlat, given.maxlon, given.maxlat].map(Number) as Bounds,
      });
    else if (name === 'node' || name === 'way' || name === 'relation') {
      const id = Number(given.id);
      const editedAt = given.timestamp ? Date.parse(given.timestamp) : undefined;
      if (name === 'node') current = { type: name, id, editedAt, lat: Number(given.lat), lon: Number(given.lon) };
      else
        current = name === 'way' ? { type: name, id, editedAt, refs: [] } : { type: name, id, editedAt, members: [] };
      // Editors such as JOSM keep what was deleted in the file.
      if (given.action === 'delete' || given.visible === 'false') current = undefined;
    }
  });
  parser.on('text', (words) => {
    text = words;
  });
  parser.on('closetag', ({ name }) => {
    // Overpass answers 200 with part of the data when a query runs out of time or memory.
    if (name === 'remark' && text.includes('runtime error'))
      throw invalid(
        'osm',
        msg('Overpass could not finish ({reason}). Try a smaller radius, or a file.', {
          reason: text.trim().slice(0, 200),
        }),
      );
    if (name !== current?.type) return;
    batch.push(current);
    current = undefined;
  });

  const stream = file.createReadStream({ encoding: 'utf8', start: 0 });
  for await (const chunk of stream) {
    parser.write(chunk);
    yield [batch.splice(0), stream.bytesRead];
  }
  parser.close();
}
