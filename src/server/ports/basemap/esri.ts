import { EsriMetadata, type EsriSettings, esriUrl } from '../../../contract/providers.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';

/** The app fetches the tiles itself, so the server only passes the key on and checks it. */
export function createEsri(settings: EsriSettings, publicUrl: string | undefined): Provider {
  return {
    name: 'Esri',
    publicSettings: { esri: settings },
    origins: [settings.origin],
    async check() {
      // A key may be restricted to the app's own site.
      const response = await fetch(esriUrl(settings, { isDark: false }), {
        referrer: publicUrl,
        referrerPolicy: 'origin',
      }).catch((error: Error) => {
        throw new SetupError(`Esri cannot be reached (${reasonOf(error.cause)}). Check the network.`);
      });
      if (EsriMetadata.safeParse(await response.json().catch(() => undefined)).success)
        return 'The key opens the basemap.';
      throw new SetupError(
        'The key was refused. ESRI_API_KEY must be unexpired, have the static basemap tiles privilege, and allow PUBLIC_URL as a referrer.',
      );
    },
  };
}
