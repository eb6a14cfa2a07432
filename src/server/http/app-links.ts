import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

/** The screens whose links open the phone app. Android's manifest lists the same. */
export const APP_LINK_PREFIXES = ['/assist/', '/chat/', '/emergency', '/explore', '/invitation', '/reset-password'];

/** A phone opens this server's links in an app only if the server names that app. */
export function serveAppLinks(app: FastifyInstance, settings: Settings): void {
  const { ANDROID_APP_ID, ANDROID_CERT_SHA256, APPLE_APP_ID } = settings;
  if (ANDROID_APP_ID) {
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    };
    app.get('/.well-known/assetlinks.json', () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
  if (APPLE_APP_ID) {
    const components = APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [APPLE_APP_ID], components }] },
    }));
  }
}
