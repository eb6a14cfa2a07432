import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { inlineIcons } from './scripts/build-icons.ts';
import { launchScreen } from './scripts/build-launch.ts';
import { mapSdkFolder } from './scripts/build-map-sdk.ts';
import { pwa } from './scripts/build-pwa.ts';
import { catalogues } from './scripts/languages/plugin.ts';

const IONIC_COMPONENT = /(@ionic\/core|ionicons)\/components\//;
/** Or all that a feature's index.ts offers to other features would be in the first screen. */
const OWN_MODULE = /\/src\/(contract|app\/features)\/.*\.tsx?$/;
/** Kept apart from `assets`, all of which a browser saves for offline use. */
const PHONE_MODULE = /\/ports\/device\/native\/|\/node_modules\/[^/]*(\/[^/]*)?(capacitor|capgo)/;
/** The bundler cannot tell that these are unused, since `ui` has an icon and a Back button of its own. */
const UNUSED_ELEMENT = /^(ionicons\/components\/ion-icon|@ionic\/core\/components\/ion-back-button)\.js$/;

export default defineConfig({
  root: `${import.meta.dirname}/src/app`,
  plugins: [
    catalogues(),
    react(),
    inlineIcons,
    launchScreen(),
    pwa(),
    compression({ algorithms: ['gzip', 'brotliCompress'] }),
  ],
  resolve: { alias: [{ find: UNUSED_ELEMENT, replacement: `${import.meta.dirname}/scripts/unused-ionic-element.ts` }] },
  define: { MAP_CODE_FOLDER: JSON.stringify(mapSdkFolder()) },
  server: { proxy: { '^/(api|p|map-sdk)/': { target: `http://127.0.0.1:${process.env.PORT ?? 8080}`, ws: true } } },
  build: {
    outDir: '../../dist/app',
    emptyOutDir: true,
    // Fonts as data: addresses would need a looser content security policy.
    assetsInlineLimit: (file) => (file.endsWith('.woff2') ? false : undefined),
    // Ionic does not declare its components free of side effects, so all of them would be bundled.
    rolldownOptions: {
      output: {
        chunkFileNames: ({ moduleIds }) =>
          `${moduleIds.some((id) => PHONE_MODULE.test(id)) ? 'native' : 'assets'}/[name]-[hash].js`,
      },
      treeshake: {
        manualPureFunctions: ['createReactComponent', 'createForwardRef', 'React.Component'],
        moduleSideEffects: (id) => (IONIC_COMPONENT.test(id) || OWN_MODULE.test(id) ? false : undefined),
      },
    },
  },
});
