import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
declare const MAP_CODE_FOLDER: string;

const CACHE = 'map-code';
const ROOT = '/map-sdk/';
const CURRENT = `${ROOT}${MAP_CODE_FOLDER}/`;

async function olderFiles(cache: Cache): Promise<Request[]> {
  return (await cache.keys()).filter(({ url }) => !new URL(url).pathname.startsWith(CURRENT));
}

/** A map that worked offline must still do so after an update that brings a new SDK. */
async function replaceOlder(): Promise<void> {
  const cache = await caches.open(CACHE);
  if ((await olderFiles(cache)).length === 0) return;
  const files: { name: string }[] = await (await fetch(`${CURRENT}files.json`)).json();
  await cache.addAll(files.map(({ name }) => CURRENT + name));
}

async function removeOlder(): Promise<void> {
  const cache = await caches.open(CACHE);
  await Promise.all((await olderFiles(cache)).map((request) => cache.delete(request)));
}

/** The map's SDK is several times the size of the app, so it is saved only as it is used. */
export function keepMapCode(): void {
  registerRoute(
    ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith(ROOT),
    new CacheFirst({ cacheName: CACHE, matchOptions: { ignoreVary: true } }),
  );
  self.addEventListener('install', (event) => event.waitUntil(replaceOlder()));
  self.addEventListener('activate', (event) => event.waitUntil(removeOlder()));
}
