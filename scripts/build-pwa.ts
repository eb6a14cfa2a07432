import sharp from 'sharp';
import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { packagePath } from '../src/server/paths.ts';

const CHALK = '#faf6ee';
const APPLE_ICON_PX = 180;
const ICON_SIZES_PX = [192, 512];

const drawIcons: Plugin = {
  name: 'draw-icons',
  apply: 'build',
  transformIndexHtml: () => [{ tag: 'link', attrs: { rel: 'apple-touch-icon', href: `/icon-${APPLE_ICON_PX}.png` } }],
  async generateBundle() {
    for (const size of [APPLE_ICON_PX, ...ICON_SIZES_PX]) {
      const source = await sharp(packagePath('src/app/public/icon.svg'), { density: 400 })
        .resize(size)
        .png()
        .toBuffer();
      this.emitFile({ type: 'asset', fileName: `icon-${size}.png`, source });
    }
  },
};

/** The manifest, icons and service worker that make the web app installable. */
export function pwa(): Plugin[] {
  return [
    drawIcons,
    ...VitePWA({
      strategies: 'injectManifest',
      srcDir: 'service-worker',
      filename: 'sw.ts',
      injectRegister: false,
      includeManifestIcons: false,
      injectManifest: {
        rollupFormat: 'iife',
        buildPlugins: { vite: [{ name: 'quiet', config: () => ({ logLevel: 'error' }) }] },
        globPatterns: ['index.html', 'icon.svg', 'icon-192.png', 'assets/**/*'],
        // A provider's SDK is of no use offline, and most services never load it. The app keeps the phrasebooks in use.
        globIgnores: ['assets/{twilio-client,firebase-sdk}-*', 'assets/phrases-*.json', '**/*.gz', '**/*.br'],
      },
      manifest: {
        id: '/',
        name: 'Travel Assistant',
        short_name: 'Travel',
        description: 'Ask a local, get help at any hour, and keep the city in your pocket.',
        background_color: CHALK,
        theme_color: CHALK,
        icons: ['any', 'maskable'].flatMap((purpose) =>
          ICON_SIZES_PX.map((size) => ({
            src: `/icon-${size}.png`,
            sizes: `${size}x${size}`,
            type: 'image/png',
            purpose,
          })),
        ),
      },
    }),
  ];
}
