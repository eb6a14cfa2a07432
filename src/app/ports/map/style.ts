import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../contract/map.ts';

const LIGHT = {
  land: '#f6f1e6',
  water: '#b4cdf0',
  green: '#d5e5c8',
  sand: '#f5e9c4',
  square: '#fdfaf3',
  building: '#e9e1d0',
  buildingEdge: '#dcd2bd',
  street: '#ffffff',
  streetEdge: '#ddd4c1',
  main: '#fbe4ab',
  mainEdge: '#e3c57e',
  path: '#b3a78e',
  rail: '#b4b3b8',
  label: '#454d63',
  placeLabel: '#17213a',
  waterLabel: '#1b44a0',
  greenLabel: '#37603a',
  halo: '#fdfaf3',
  route: '#1b44a0',
  routeEdge: '#ffffff',
};

const DARK: typeof LIGHT = {
  land: '#161f33',
  water: '#12336b',
  green: '#17332f',
  sand: '#302f30',
  square: '#202b45',
  building: '#1f2a42',
  buildingEdge: '#2a3654',
  street: '#3a4869',
  streetEdge: '#161f33',
  main: '#6f6548',
  mainEdge: '#161f33',
  path: '#5c6a8b',
  rail: '#4b5572',
  label: '#c3cadb',
  placeLabel: '#f1eee6',
  waterLabel: '#a3bdff',
  greenLabel: '#9fd0b4',
  halo: '#121a2c',
  route: '#a3bdff',
  routeEdge: '#0f1626',
};

export function paletteFor(isDark: boolean): typeof LIGHT {
  return isDark ? DARK : LIGHT;
}

/** A width in pixels at zooms 11, 14 and 18, with `extra` added for an outline. */
function width([far, middle, near]: number[], extra = 0): object {
  const stops = [
    [11, (far ?? 0) + extra / 3],
    [14, (middle ?? 0) + extra],
    [18, (near ?? 0) + extra * 1.5],
  ];
  return { base: 1.5, stops };
}

const STREET_WIDTHS = { service: [0.2, 1, 9], street: [0.4, 2.6, 20], through: [0.9, 4, 24], main: [1.4, 5, 28] };

/** A Mapbox GL style for the tiles that the server's import makes. Each feature has a `kind`. */
export function streetStyle(addresses: { tiles: string; glyphs: string }, isDark: boolean): object {
  const colours = paletteFor(isDark);
  const layer = (id: string, type: string, from: string, kinds: string[], rest: object): object => ({
    id,
    type,
    source: 'streets',
    'source-layer': from,
    filter: ['in', 'kind', ...kinds],
    ...rest,
  });
  const fill = (kind: string, colour: string): object =>
    layer(kind, 'fill', 'areas', [kind], { paint: { 'fill-color': colour } });
  const line = (id: string, kind: string, colour: string, lineWidth: object, dashes?: number[]): object =>
    layer(id, 'line', 'lines', [kind], {
      layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
      paint: { 'line-color': colour, 'line-width': lineWidth, ...(dashes && { 'line-dasharray': dashes }) },
    });
  const streets = (isEdge: boolean): object[] =>
    Object.entries(STREET_WIDTHS).map(([kind, widths]) => {
      // untranslated: a key
      const colour = colours[`${kind === 'main' ? 'main' : 'street'}${isEdge ? 'Edge' : ''}`];
      return line(`${kind}-${isEdge}`, kind, colour, width(widths, isEdge ? 1.5 : 0));
    });
  const label = (from: string, kinds: string[], minzoom: number, colour: string, layout: object): object =>
    layer(`${from}-${kinds[0]}-label`, 'symbol', from, kinds, {
      minzoom,
      layout: { 'text-field': '{name}', 'text-font': ['regular'], 'text-size': 12, 'text-max-width': 8, ...layout },
      paint: { 'text-color': colour, 'text-halo-color': colours.halo, 'text-halo-width': 1.2 },
    });
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 200, 'text-max-angle': 35 };

  return {
    version: 8,
    glyphs: addresses.glyphs,
    sources: { streets: { type: 'vector', tiles: [addresses.tiles], minzoom: MIN_TILE_ZOOM, maxzoom: MAX_TILE_ZOOM } },
    layers: [
      fill('land', colours.land),
      fill('sea', colours.water),
      fill('island', colours.land),
      fill('green', colours.green),
      fill('sand', colours.sand),
      fill('water', colours.water),
      line('stream', 'stream', colours.water, width([0.5, 1, 4])),
      line('river', 'river', colours.water, width([1, 3, 12])),
      fill('square', colours.square),
      layer('building', 'fill', 'areas', ['building'], {
        paint: { 'fill-color': colours.building, 'fill-outline-color': colours.buildingEdge },
      }),
      line('ferry', 'ferry', colours.waterLabel, width([0.4, 0.6, 1.2]), [5, 5]),
      line('tunnel', 'tunnel', colours.rail, width([0.3, 1, 4]), [1, 2]),
      line('path', 'path', colours.path, width([0.3, 0.7, 2.2]), [2.5, 1.5]),
      ...streets(true),
      ...streets(false),
      line('rail', 'rail', colours.rail, width([0.6, 1, 2.2])),
      label('lines', ['path', 'service'], 16, colours.label, { ...alongLine, 'text-size': 11 }),
      label('lines', ['street'], 14.5, colours.label, alongLine),
      label('lines', ['main', 'through'], 13, colours.label, alongLine),
      label('lines', ['river'], 11, colours.waterLabel, { ...alongLine, 'text-size': 14, 'text-letter-spacing': 0.1 }),
      label('names', ['square'], 15, colours.label, {}),
      label('names', ['green'], 13, colours.greenLabel, {}),
      label('names', ['water'], 11, colours.waterLabel, {}),
      { ...label('names', ['district'], 11, colours.label, { 'text-font': ['bold'], 'text-size': 13 }), maxzoom: 16 },
      { ...label('names', ['town'], 8, colours.placeLabel, { 'text-font': ['bold'], 'text-size': 17 }), maxzoom: 14 },
    ],
  };
}
