// The parts of the SDK in use. They are bundled apart from the app, by scripts/build-map-sdk.ts.
export { default as Basemap } from '@arcgis/core/Basemap.js';
export { default as config } from '@arcgis/core/config.js';
export { watch } from '@arcgis/core/core/reactiveUtils.js';
export { default as Graphic } from '@arcgis/core/Graphic.js';
export { default as Point } from '@arcgis/core/geometry/Point.js';
export { setLocale } from '@arcgis/core/intl.js';
export { default as GraphicsLayer } from '@arcgis/core/layers/GraphicsLayer.js';
export { default as TileInfo } from '@arcgis/core/layers/support/TileInfo.js';
export { default as VectorTileLayer } from '@arcgis/core/layers/VectorTileLayer.js';
export { default as WebTileLayer } from '@arcgis/core/layers/WebTileLayer.js';
export { default as EsriMap } from '@arcgis/core/Map.js';
export { default as MapView } from '@arcgis/core/views/MapView.js';
