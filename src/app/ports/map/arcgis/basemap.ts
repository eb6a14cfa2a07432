import { formatDataDate, OSM_COPYRIGHT_URL, OSM_CREDIT, type StreetMap } from '../../../../contract/map.ts';
import type { Backdrop } from '../port.ts';
import { streetStyle } from '../style.ts';
import type { Sdk } from './load.ts';
import { offerStreets } from './own-tiles.ts';

function creditFor({ dataDate }: StreetMap): string {
  const link = `<a href="${OSM_COPYRIGHT_URL}" target="_blank" rel="noreferrer">${OSM_CREDIT}</a>`;
  return dataDate ? `${link}, ${formatDataDate(dataDate)}` : link;
}

export function createBasemap(sdk: Sdk, { streets, isDark }: Backdrop): InstanceType<Sdk['Basemap']> {
  if (!streets) return new sdk.Basemap();
  const style = streetStyle(offerStreets(streets), isDark);
  return new sdk.Basemap({ baseLayers: [new sdk.VectorTileLayer({ style, copyright: creditFor(streets.map) })] });
}
