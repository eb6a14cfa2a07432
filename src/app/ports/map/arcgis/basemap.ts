import { formatDataDate, OSM_COPYRIGHT_URL, OSM_CREDIT, type StreetMap } from '../../../../contract/map.ts';
import type { Backdrop } from '../port.ts';
import { streetStyle } from '../style.ts';
import { openEsriLayer } from './esri-tiles.ts';
import type { Sdk } from './load.ts';
import { offerStreets } from './own-tiles.ts';

function creditFor({ dataDate }: StreetMap): string {
  const link = `<a href="${OSM_COPYRIGHT_URL}" target="_blank" rel="noreferrer">${OSM_CREDIT}</a>`;
  // The marks keep an Arabic date apart from the Latin letters before it.
  return dataDate ? `${link}, \u2068${formatDataDate(dataDate)}\u2069` : link;
}

function createOwnBasemap(sdk: Sdk, { streets, isDark }: Backdrop): InstanceType<Sdk['Basemap']> {
  if (!streets) return new sdk.Basemap();
  const style = streetStyle(offerStreets(streets), isDark);
  return new sdk.Basemap({ baseLayers: [new sdk.VectorTileLayer({ style, copyright: creditFor(streets.map) })] });
}

/** The region's own streets show first, so the map never waits for Esri, and again if Esri fails. */
export function showBackdrop(sdk: Sdk, map: InstanceType<Sdk['EsriMap']>, backdrop: Backdrop): void {
  function show(basemap: InstanceType<Sdk['Basemap']>): void {
    const old = map.basemap;
    map.basemap = basemap;
    old?.destroy();
  }

  const own = createOwnBasemap(sdk, backdrop);
  show(own);
  if (!backdrop.esri || !backdrop.isOnline) return;
  const esri = new sdk.Basemap();
  const fallBack = (): void => void (map.basemap === esri && show(createOwnBasemap(sdk, backdrop)));
  openEsriLayer(sdk, backdrop.esri, backdrop.isDark, fallBack).then(
    (layer) => {
      if (map.destroyed || map.basemap !== own) return;
      esri.baseLayers.add(layer);
      show(esri);
    },
    () => undefined,
  );
}
