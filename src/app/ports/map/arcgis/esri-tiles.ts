import { EsriMetadata, type EsriSettings, esriUrl } from '../../../../contract/system/providers.ts';
import type { Sdk } from './load.ts';

const TILE_PIXELS = 512;
const LEVELS = 23;
const TIMEOUT_MS = 10_000;

/** Esri's terms allow no stored copy, and a key may be restricted to the app's own site. */
async function get(url: string, signal?: AbortSignal | null): Promise<Response> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, {
    cache: 'no-store',
    referrerPolicy: 'origin',
    signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
  });
  if (!response.ok) throw new Error(`Esri answered with status ${response.status}`);
  return response;
}

/** Fails if Esri refuses the key or is out of reach. `onFailed` is for when that happens later. */
export async function openEsriLayer(
  sdk: Sdk,
  esri: EsriSettings,
  isDark: boolean,
  onFailed: () => void,
): Promise<InstanceType<Sdk['WebTileLayer']>> {
  const { copyrightText } = EsriMetadata.parse(await (await get(esriUrl(esri, { isDark }))).json());
  const layer = new sdk.WebTileLayer({
    urlTemplate: esriUrl(esri, { isDark, tile: '{z}/{y}/{x}' }),
    tileInfo: sdk.TileInfo.create({ size: TILE_PIXELS, numLODs: LEVELS }),
    copyright: copyrightText,
  });
  return Object.assign(layer, {
    fetchTile: (z: number, y: number, x: number, { signal }: { signal?: AbortSignal | null } = {}) =>
      get(esriUrl(esri, { isDark, tile: `${z}/${y}/${x}` }), signal)
        .then(async (response) => createImageBitmap(await response.blob()))
        .catch((error: unknown) => {
          if (!signal?.aborted) onFailed();
          throw error;
        }),
  });
}
