// The field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format. The parsers on npm either hold the
// whole file in memory or refuse timestamps that come without editors' names.
import type { FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import Pbf from 'pbf';
import { msg } from '../../../../contract/language/words.ts';
import type { Bounds } from '../../../../contract/map.ts';
import { invalid } from '../../../../contract/problem.ts';
import type { OsmHeader, OsmItem, Tags } from './items.ts';

const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const NANODEGREES = 1e9;
const MEMBER_TYPES = ['node', 'way', 'relation'];

/** Reads a message's fields with the reader given for each number, and skips the others. */
function readFields(bytes: Uint8Array | undefined, readers: Record<number, (pbf: Pbf) => unknown>): void {
  if (bytes) new Pbf(bytes).readFields((field, _, pbf) => void readers[field]?.(pbf), undefined);
}

/** Each number is stored as its difference from the one before. */
function readDeltas(pbf: Pbf): number[] {
  const values = pbf.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index] = (values[index] ?? 0) + (values[index - 1] ?? 0);
  return values;
}

function readHeader(bytes: Uint8Array): OsmHeader {
  const header: OsmHeader = { type: 'header' };
  const bounds: Bounds = [0, 0, 0, 0];
  const edge = (index: number) => (pbf: Pbf) => (bounds[index] = pbf.readSVarint() / NANODEGREES);
  readFields(bytes, {
    1(pbf) {
      readFields(pbf.readBytes(), { 1: edge(0), 2: edge(2), 3: edge(3), 4: edge(1) });
      header.bounds = bounds;
    },
    4(pbf) {
      if (pbf.readString() === 'HistoricalInformation')
        throw invalid('osm', msg('That is a history file. Use a plain extract.'));
    },
    32: (pbf) => (header.madeAt = pbf.readVarint() * 1000),
  });
  return header;
}

function readBlock(bytes: Uint8Array): OsmItem[] {
  const items: OsmItem[] = [];
  const strings: string[] = [];
  const groups: Uint8Array[] = [];
  const scale = { position: 100, time: 1000, lat: 0, lon: 0 };
  readFields(bytes, {
    1: (pbf) => readFields(pbf.readBytes(), { 1: (table) => strings.push(table.readString()) }),
    2: (pbf) => groups.push(pbf.readBytes()),
    17: (pbf) => (scale.position = pbf.readVarint()),
    18: (pbf) => (scale.time = pbf.readVarint()),
    19: (pbf) => (scale.lat = pbf.readVarint(true)),
    20: (pbf) => (scale.lon = pbf.readVarint(true)),
  });
  const degrees = (axis: 'lat' | 'lon', units = 0): number => (scale[axis] + scale.position * units) / NANODEGREES;
  const withTag = (tags: Tags = {}, key = 0, value = 0): Tags =>
    Object.assign(tags, { [strings[key] ?? '']: strings[value] });

  function readDenseNodes(dense: Pbf): void {
    let [ids, lats, lons, times, pairs]: [number[], number[], number[], number[], number[]] = [[], [], [], [], []];
    readFields(dense.readBytes(), {
      1: (pbf) => (ids = readDeltas(pbf)),
      5: (pbf) => readFields(pbf.readBytes(), { 2: (info) => (times = readDeltas(info)) }),
      8: (pbf) => (lats = readDeltas(pbf)),
      9: (pbf) => (lons = readDeltas(pbf)),
      10: (pbf) => (pairs = pbf.readPackedVarint()),
    });
    for (let [index, at] = [0, 0]; index < ids.length; index++, at++) {
      let tags: Tags | undefined;
      for (; pairs[at]; at += 2) tags = withTag(tags, pairs[at], pairs[at + 1]);
      const [lat, lon] = [degrees('lat', lats[index]), degrees('lon', lons[index])];
      items.push({ type: 'node', id: ids[index] ?? 0, tags, editedAt: (times[index] ?? 0) * scale.time, lat, lon });
    }
  }

  function readElement(type: 'node' | 'way' | 'relation', element: Pbf): void {
    let [id, editedAt] = [0, 0];
    let [keys, values, eighth, ninth, types]: [number[], number[], number[], number[], number[]] = [[], [], [], [], []];
    readFields(element.readBytes(), {
      1: (pbf) => (id = type === 'node' ? pbf.readSVarint() : pbf.readVarint(true)),
      2: (pbf) => (keys = pbf.readPackedVarint()),
      3: (pbf) => (values = pbf.readPackedVarint()),
      4: (pbf) => readFields(pbf.readBytes(), { 2: (info) => (editedAt = info.readVarint() * scale.time) }),
      8: (pbf) => (eighth = type === 'relation' ? pbf.readPackedVarint() : readDeltas(pbf)),
      9: (pbf) => (ninth = readDeltas(pbf)),
      10: (pbf) => (types = pbf.readPackedVarint()),
    });
    const tags = keys.reduce<Tags | undefined>((all, key, index) => withTag(all, key, values[index]), undefined);
    if (type === 'way') items.push({ type, id, tags, editedAt, refs: eighth });
    else if (type === 'node')
      items.push({ type, id, tags, editedAt, lat: degrees('lat', eighth[0]), lon: degrees('lon', ninth[0]) });
    else {
      const members = ninth.map((ref, index) => ({
        ref,
        type: MEMBER_TYPES[types[index] ?? 0] ?? '',
        role: strings[eighth[index] ?? 0] ?? '',
      }));
      items.push({ type, id, tags, editedAt, members });
    }
  }

  for (const group of groups) {
    readFields(group, {
      1: (pbf) => readElement('node', pbf),
      2: readDenseNodes,
      3: (pbf) => readElement('way', pbf),
      4: (pbf) => readElement('relation', pbf),
    });
  }
  return items;
}

/** Yields a block's items at a time, with how far into the file that is. */
export async function* readPbf(file: FileHandle, sizeBytes: number): AsyncGenerator<[OsmItem[], number]> {
  let position = 0;
  async function take(length: number): Promise<Buffer> {
    if (length > MAX_BLOCK_BYTES) throw new Error('a block is too long');
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
    if (bytesRead < length) throw new Error('it ends too early');
    position += length;
    return buffer;
  }

  while (position < sizeBytes) {
    const blob: { type?: string; length?: number; plain?: Uint8Array; packed?: Uint8Array } = {};
    readFields(await take((await take(4)).readUInt32BE()), {
      1: (pbf) => (blob.type = pbf.readString()),
      3: (pbf) => (blob.length = pbf.readVarint()),
    });
    if (!blob.length) throw new Error('a block has no length');
    readFields(await take(blob.length), {
      1: (pbf) => (blob.plain = pbf.readBytes()),
      3: (pbf) => (blob.packed = pbf.readBytes()),
    });
    const bytes = blob.packed
      ? await promisify(inflate)(blob.packed, { maxOutputLength: MAX_BLOCK_BYTES })
      : blob.plain;
    if (!bytes)
      throw invalid(
        'osm',
        msg('The file is not compressed with zlib, as extracts usually are. Convert it with “osmium cat”.'),
      );
    yield [blob.type === 'OSMHeader' ? [readHeader(bytes)] : blob.type === 'OSMData' ? readBlock(bytes) : [], position];
  }
}
