import { PrecacheController, type PrecacheEntry, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope & { __WB_MANIFEST: PrecacheEntry[] };

const CACHE = 'shell';
const PAGE = '/index.html';
/** How long a start waits for the newest version before it uses the saved one. */
const PAGE_WAIT_MS = 800;
/** A Wi-Fi login page or a proxy's error page lacks it. */
const OUR_HEADER = 'x-server-time';

const precache = new PrecacheController({ cacheName: CACHE });

async function fetchPage(): Promise<Response | undefined> {
  const page = await fetch(PAGE).catch(() => undefined);
  return page?.ok && page.headers.has(OUR_HEADER) ? page : undefined;
}

/** The page's content security policy follows the server's settings, which can change with no new version. */
async function renewHeaders(fresh: Response | undefined): Promise<void> {
  const saved = await precache.matchPrecache(PAGE);
  if (!fresh || (await saved?.text()) !== (await fresh.clone().text())) return;
  await (await caches.open(CACHE)).put(precache.getCacheKeyForURL(PAGE) ?? PAGE, fresh);
}

async function openPage({ event }: { event: ExtendableEvent }): Promise<Response> {
  const fetching = fetchPage();
  event.waitUntil(fetching.then((page) => renewHeaders(page?.clone())));
  const timeout = new Promise<undefined>((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const page = (await Promise.race([fetching, timeout])) ?? (await precache.matchPrecache(PAGE)) ?? (await fetching);
  return page ?? Response.error();
}

/** Saves the page and the code of every screen, so that the app starts and works with no signal. */
export function keepShell(): void {
  precache.addToCacheList(self.__WB_MANIFEST);
  self.addEventListener('install', (event) => void precache.install(event));
  self.addEventListener('activate', (event) => void precache.activate(event));

  registerRoute(new NavigationRoute(openPage, { denylist: [/^\/(api|p)\//, /^[^?]*\.\w+(\?|$)/] }));
  registerRoute(new PrecacheRoute(precache));
  // A page that is newer than this worker finds its files where the waiting worker has saved them.
  registerRoute(
    ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/assets/'),
    async ({ request }) => (await caches.match(request.url, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request),
  );
}
