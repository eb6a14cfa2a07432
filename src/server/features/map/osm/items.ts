import type { Bounds } from '../../../../contract/map.ts';

export type Tags = Record<string, string | undefined>;

interface Element {
  id: number;
  tags?: Tags;
  /** Milliseconds since the epoch. */
  editedAt?: number;
}

export type OsmNode = Element & { type: 'node'; lat: number; lon: number };
export type OsmWay = Element & { type: 'way'; refs: number[] };
export type OsmRelation = Element & { type: 'relation'; members: { type: string; ref: number; role: string }[] };
export type OsmHeader = { type: 'header'; bounds?: Bounds; madeAt?: number };
export type OsmItem = OsmNode | OsmWay | OsmRelation | OsmHeader;
