import { EsriMetadata, type EsriSettings, esriUrl } from '../../../contract/system/providers.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';
import { type AppAddresses, type TryKey, tryFromEachApp } from '../referrers.ts';

const REFUSED =
  'The key was refused. ESRI_API_KEY must be unexpired, have the static basemap tiles privilege, and allow PUBLIC_URL as a referrer.';

/** The app fetches the tiles itself, so the server only passes the key on and checks it. */
export function createEsri(settings: EsriSettings, apps: AppAddresses): Provider {
  const tryKey: TryKey = async (from) => {
    const response = await fetch(esriUrl(settings, { isDark: false }), from).catch((error: Error) => {
      throw new SetupError(`Esri cannot be reached (${reasonOf(error.cause)}). Check the network.`);
    });
    return EsriMetadata.safeParse(await response.json().catch(() => undefined)).success ? undefined : REFUSED;
  };
  return {
    name: 'Esri',
    publicSettings: { esri: settings },
    origins: [settings.origin],
    check: async () =>
      ['The key opens the basemap.', ...(await tryFromEachApp(apps, 'ESRI_API_KEY', tryKey))].join(' '),
  };
}
