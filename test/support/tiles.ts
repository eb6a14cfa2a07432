import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { MAX_TILE_ZOOM, mapApi, tilesOver } from '../../src/contract/map.ts';
import { isInside } from '../../src/server/features/map/geometry.ts';

/** The features of the closest tile at a position, as GeoJSON, read through the API. */
export async function featuresAt({ api }, regionId, { lat, lon }) {
  const { map } = await api(mapApi.streetMap, { params: { id: regionId } });
  const [tile] = tilesOver([lon, lat, lon, lat], MAX_TILE_ZOOM);
  const blob = await api(mapApi.tile, { params: { id: map.id, ...tile } });
  return Object.values(new VectorTile(new Pbf(await blob.arrayBuffer())).layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(tile.x, tile.y, tile.z)),
  );
}

/** The kinds of area drawn over a position, other than land. */
export async function areasAt(world, regionId, position) {
  const covers = ({ type, coordinates }) =>
    type.endsWith('Polygon') &&
    (type === 'Polygon' ? coordinates : coordinates.flat()).filter((ring) =>
      isInside([position.lon, position.lat], ring),
    ).length %
      2 ===
      1;
  const features = await featuresAt(world, regionId, position);
  return features
    .filter(({ geometry, properties }) => properties.kind !== 'land' && covers(geometry))
    .map(({ properties }) => properties.kind);
}
