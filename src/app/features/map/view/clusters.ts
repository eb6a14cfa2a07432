import { partition } from 'es-toolkit';
import Supercluster from 'supercluster';
import type { Position } from '../../../../contract/geo.ts';
import { type Bounds, contains } from '../../../../contract/map.ts';
import { MAX_ZOOM } from '../../../ports/map/port.ts';

export interface Pin extends Position {
  id: string;
  label: string;
  /** Chooses the colour: one of the six categories of listing, or `walkabout`. */
  category: string;
  icon: string;
  /** Never hidden in a cluster. */
  standsAlone?: boolean;
}

export interface Cluster extends Position {
  id: number;
  count: number;
  byCategory: Record<string, number>;
  /** The zoom at which it falls apart. Undefined for pins that are too close ever to. */
  opensAt(): number | undefined;
  pins(): Pin[];
}

const RADIUS_PIXELS = 64;

/** Returns what to show of the pins in a view. */
export function clusterPins(pins: readonly Pin[]): (bounds: Bounds, zoom: number) => (Pin | Cluster)[] {
  const [alone, clustered] = partition(pins, (pin) => pin.standsAlone === true);
  const index = new Supercluster<Pin, { byCategory: Record<string, number> }>({
    radius: RADIUS_PIXELS,
    maxZoom: MAX_ZOOM,
    map: ({ category }) => ({ byCategory: { [category]: 1 } }),
    reduce(sum, { byCategory }) {
      sum.byCategory = { ...sum.byCategory };
      for (const [name, count] of Object.entries(byCategory))
        sum.byCategory[name] = (sum.byCategory[name] ?? 0) + count;
    },
  }).load(
    clustered.map((pin) => ({
      // untranslated: GeoJSON
      type: 'Feature',
      properties: pin,
      // untranslated: GeoJSON
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );

  const clustersIn = (bounds: Bounds, zoom: number): (Pin | Cluster)[] =>
    index.getClusters(bounds, zoom).map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties;
      const { cluster_id: id, point_count: count, byCategory } = properties;
      const [lon = 0, lat = 0] = geometry.coordinates;
      function opensAt(): number | undefined {
        const next = index.getClusterExpansionZoom(id);
        return next <= MAX_ZOOM ? next : undefined;
      }
      const leaves = (): Pin[] => index.getLeaves(id, Number.POSITIVE_INFINITY).map((leaf) => leaf.properties);
      return { id, lat, lon, count, byCategory, opensAt, pins: leaves };
    });
  return (bounds, zoom) => [...clustersIn(bounds, zoom), ...alone.filter((pin) => contains(bounds, pin))];
}
