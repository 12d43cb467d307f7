import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// Keeps the whole web app, and nothing of the shop. A new version takes over as soon as it is fully downloaded.

declare const self: ServiceWorkerGlobalScope;
/** Every file of the build, put here by scripts/buildServiceWorker.ts. */
declare const APP_FILES: PrecacheEntry[];

const CURRENT = 'app';
/** Files of earlier versions, which a page that was open during the update may still ask for. */
const RETIRED = 'app-retired';

const precache = new PrecacheController({ cacheName: CURRENT });
precache.addToCacheList(APP_FILES);

function isCurrent(url: string): boolean {
  return precache.getCacheKeyForURL(url) !== undefined;
}

async function retireOldFiles(): Promise<void> {
  const [current, retired] = await Promise.all([caches.open(CURRENT), caches.open(RETIRED)]);
  for (const request of await current.keys()) {
    // A key with a query belongs to a file with a fixed name, which the new version has too.
    const response = !isCurrent(request.url) && !new URL(request.url).search && (await current.match(request));
    if (response) await retired.put(request, response);
  }
}

/** A page names its scripts. One that is out of date is told so. Once the only page is current, nothing needs the old files. */
async function hearFromPage({ data: scripts, source }: ExtendableMessageEvent): Promise<void> {
  if (!(scripts as string[]).every(isCurrent)) return source?.postMessage('outdated');
  const { installing, waiting } = self.registration;
  if (!installing && !waiting && (await self.clients.matchAll()).length === 1) await caches.delete(RETIRED);
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    precache
      .install(event)
      .then(retireOldFiles)
      .then(() => self.skipWaiting()),
  );
});
self.addEventListener('activate', (event) => event.waitUntil(precache.activate(event).then(() => self.clients.claim())));
self.addEventListener('message', (event) => event.waitUntil(hearFromPage(event)));

registerRoute(new PrecacheRoute(precache));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('index.html')));
registerRoute(
  ({ url }) => url.href.startsWith(self.registration.scope),
  async ({ request }) => (await caches.match(request, { cacheName: RETIRED, ignoreVary: true })) ?? fetch(request),
);
