import type { Tags } from './items.ts';

export interface Drawn {
  kind: string;
  minZoom: number;
}

/** Rows of a key, its values, how they are drawn and from which zoom. The first that matches wins. */
type Rule = [key: string, values: string, kind: string, minZoom: number];

const LINES: Rule[] = [
  ['highway', 'motorway trunk', 'main', 8],
  ['highway', 'primary', 'main', 9],
  ['highway', 'secondary', 'through', 10],
  ['highway', 'tertiary motorway_link trunk_link primary_link secondary_link tertiary_link', 'through', 11],
  ['highway', 'residential unclassified living_street pedestrian road busway', 'street', 12],
  ['highway', 'service', 'service', 14],
  ['highway', 'footway path steps track cycleway bridleway', 'path', 14],
  ['man_made', 'pier breakwater', 'service', 14],
  ['railway', 'rail light_rail subway narrow_gauge funicular monorail', 'rail', 11],
  ['railway', 'tram', 'rail', 14],
  ['aeroway', 'runway', 'through', 10],
  ['waterway', 'river canal', 'river', 10],
  ['waterway', 'stream', 'stream', 14],
  ['route', 'ferry', 'ferry', 12],
];

const AREAS: Rule[] = [
  ['natural', 'water', 'water', 8],
  ['waterway', 'riverbank dock', 'water', 8],
  ['landuse', 'reservoir basin', 'water', 8],
  ['leisure', 'park garden golf_course pitch playground common', 'green', 8],
  ['landuse', 'forest grass meadow cemetery recreation_ground village_green vineyard orchard allotments', 'green', 8],
  ['natural', 'wood scrub grassland heath wetland', 'green', 8],
  ['natural', 'beach sand', 'sand', 8],
  ['highway', 'pedestrian footway', 'square', 13],
  ['place', 'square', 'square', 13],
  ['man_made', 'pier bridge', 'square', 13],
];

const PLACES: Rule[] = [
  ['place', 'city', 'town', 8],
  ['place', 'town', 'town', 10],
  ['place', 'borough suburb village', 'district', 11],
  ['place', 'quarter neighbourhood hamlet', 'district', 13],
  ['place', 'square', 'square', 15],
];

export const SHAPE_KEYS = ['building', ...new Set([...LINES, ...AREAS, ...PLACES].map(([key]) => key))];

function matcher(rules: Rule[]): (tags: Tags) => Drawn | undefined {
  const sets = rules.map(([key, values, kind, minZoom]) => ({
    key,
    values: new Set<unknown>(values.split(' ')),
    drawn: { kind, minZoom },
  }));
  return (tags) => sets.find(({ key, values }) => values.has(tags[key]))?.drawn;
}

const [matchLine, matchArea] = [matcher(LINES), matcher(AREAS)];
export const placeKindOf = matcher(PLACES);

const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';
export const isBuried = (tags: Tags): boolean =>
  (isSet(tags.tunnel) && tags.tunnel !== 'building_passage') || tags.location === 'underground';

export function lineKindOf(tags: Tags): Drawn | undefined {
  const drawn = matchLine(tags);
  if (!drawn || tags.area === 'yes' || isSet(tags.indoor) || tags.footway === 'sidewalk' || tags.footway === 'crossing')
    return undefined;
  if (!isBuried(tags)) return drawn;
  return drawn.kind === 'main' || drawn.kind === 'through' ? { ...drawn, kind: 'tunnel' } : undefined;
}

/** `isArea` is false for a closed way that may only be a loop of street. */
export function areaKindOf(tags: Tags, isArea: boolean): Drawn | undefined {
  if (isBuried(tags)) return undefined;
  if (isSet(tags.building)) return { kind: 'building', minZoom: 14 };
  return tags.highway && !isArea ? undefined : matchArea(tags);
}

/** The map sets labels letter by letter, which would garble the scripts of South Asia and a few Persian letters. */
const NEEDS_SHAPING = /[\u0695\u0698\u06a9\u06af\u06b5\u06be\u06c6\u06ca\u06cc\u06ce\u06d5\u0700-\u109f\u1780-\u17ff]/;

export function labelOf(tags: Tags): string | undefined {
  return [tags.name, tags['name:en'], tags.int_name].find((name) => name && !NEEDS_SHAPING.test(name))?.normalize();
}
