import { type Bounds, contains } from '../../../../contract/map.ts';
import type { OsmItem, OsmNode, OsmRelation, Tags } from './items.ts';
import { Nodes } from './nodes.ts';
import { readOsm } from './read.ts';

export interface Way {
  refs: number[];
  tags: Tags;
}

/** What a file holds of one region. */
export interface Extract {
  nodes: Nodes;
  taggedNodes: Map<number, OsmNode & { tags: Tags }>;
  ways: Map<number, Way>;
  relations: Map<number, OsmRelation & { tags: Tags }>;
  /** What the file says that it covers. */
  declared?: Bounds;
  /** The extent of the nodes within the region. */
  found: Bounds;
  /** Of the last edit in it or, failing that, of the file. */
  date?: string;
}

const NO_TAGS: Tags = {};
const A_BUILDING: Tags = { building: 'yes' };

export interface Interests {
  isWanted(tags: Tags): boolean;
  /** Most of a city is these, and their other tags would fill the memory. */
  isPlainBuilding(tags: Tags): boolean;
}

/**
 * Streams the file, keeping only what touches `within`. A larger file is read up to twice more, for
 * the far shores of lakes and the far ends of streets that begin in the region.
 */
export async function readExtract(
  path: string,
  within: Bounds,
  { isWanted, isPlainBuilding }: Interests,
  onRead: (share: number) => void,
): Promise<Extract> {
  const nodes = new Nodes();
  const found: Bounds = [180, 90, -180, -90];
  const extract: Extract = { nodes, taggedNodes: new Map(), ways: new Map(), relations: new Map(), found };
  const { taggedNodes, ways, relations } = extract;
  let madeAt: number | undefined;
  let editedAt = 0;
  let isClipped = false;
  let isInOrder = true;
  let stage = 0;

  async function scan(visit: (item: OsmItem) => void): Promise<void> {
    for await (const batch of readOsm(path, onRead)) for (const item of batch) visit(item);
  }

  function takeNode(node: OsmNode): void {
    const { id, lat, lon, tags } = node;
    if (!contains(within, node)) {
      isClipped = true;
      return;
    }
    nodes.add(id, lon, lat);
    found[0] = Math.min(found[0], lon);
    found[1] = Math.min(found[1], lat);
    found[2] = Math.max(found[2], lon);
    found[3] = Math.max(found[3], lat);
    if (tags && isWanted(tags)) taggedNodes.set(id, { ...node, tags });
  }

  function takeWay(item: OsmItem): void {
    if (item.type !== 'way' || !item.refs.some((id) => nodes.has(id))) return;
    const { id, refs, tags = NO_TAGS } = item;
    ways.set(id, { refs, tags: isPlainBuilding(tags) ? A_BUILDING : isWanted(tags) ? tags : NO_TAGS });
  }

  function takeRelation(item: OsmItem): void {
    if (item.type !== 'relation' || !item.tags || item.tags.type === 'route' || !isWanted(item.tags)) return;
    const isHere = item.members.some(({ type, ref }) =>
      type === 'way' ? ways.has(ref) : type === 'node' && nodes.has(ref),
    );
    if (isHere) relations.set(item.id, { ...item, tags: item.tags });
  }

  await scan((item) => {
    if (item.type === 'header') {
      // JOSM names a box for each download, and then none of them is the whole.
      if (item.bounds) extract.declared = extract.declared ? within : item.bounds;
      madeAt ??= item.madeAt;
      return;
    }
    editedAt = Math.max(editedAt, item.editedAt || 0);
    const itemStage = item.type === 'node' ? 0 : item.type === 'way' ? 1 : 2;
    isInOrder &&= itemStage >= stage;
    stage = itemStage;
    if (item.type === 'node') takeNode(item);
    else if (isInOrder) (item.type === 'way' ? takeWay : takeRelation)(item);
  });
  if (!isInOrder) for (const take of [takeWay, takeRelation]) await scan(take);

  const outlines = [...relations.values()]
    .filter(({ tags }) => tags.type === 'multipolygon')
    .flatMap(({ members }) => members);
  const farWays = new Set(outlines.filter(({ type, ref }) => type === 'way' && !ways.has(ref)).map(({ ref }) => ref));
  if (isClipped && farWays.size > 0) {
    await scan(
      (item) => item.type === 'way' && farWays.has(item.id) && ways.set(item.id, { refs: item.refs, tags: NO_TAGS }),
    );
  }
  const farNodes = new Set<number>();
  if (isClipped) for (const { refs } of ways.values()) for (const id of refs) if (!nodes.has(id)) farNodes.add(id);
  if (farNodes.size > 0)
    await scan((item) => item.type === 'node' && farNodes.has(item.id) && nodes.add(item.id, item.lon, item.lat));

  const date = editedAt || madeAt || 0;
  return { ...extract, date: date > 0 ? new Date(date).toISOString().slice(0, 10) : undefined };
}
