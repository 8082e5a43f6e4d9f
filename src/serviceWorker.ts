/** Keeps the web app's own files, so that it opens without a connection. It never holds a user's data. */
import type { Language } from '@core/language';
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkFirst, NetworkOnly } from 'workbox-strategies';
import {
  dropOlderCatalogues,
  saveCatalogue,
  switchCatalogue,
  type CatalogueFiles,
} from './services/offline/keptCatalogue';

/** Filled in by scripts/makeInstallable.ts. */
declare const APP_FILES: PrecacheEntry[];
declare const CATALOGUE_FILES: CatalogueFiles;

interface WorkerEvent {
  waitUntil: (work: Promise<void>) => void;
  /** In a message from the page. */
  data: { language: Language };
}
declare const self: {
  skipWaiting: () => Promise<void>;
  addEventListener: (type: string, listener: (event: WorkerEvent) => void) => void;
};

/** The API, and the pages that the server draws: member cards, courts, links, rankings and results. */
const NOT_THE_APP = /^\/(a|answer|api|card|c|j|r|t|unsubscribe)\//;

/** Too large to save for everyone, so they are kept once they have been used. */
const COURT_MIRROR_FILES = /\/litert\/|\/microphoneTap\.js$|\.tflite$/;

const networkTimeoutSeconds = 3;

// The server is asked first, so that a new release opens at once.
const pageOrSavedApp = new NetworkOnly({
  networkTimeoutSeconds,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error('The server is down behind its proxy');
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});

registerRoute(new NavigationRoute(pageOrSavedApp, { denylist: [NOT_THE_APP] }));
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && COURT_MIRROR_FILES.test(url.pathname),
  new NetworkFirst({ networkTimeoutSeconds }),
);
registerRoute(
  ({ url }) => Object.values(CATALOGUE_FILES).includes(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
precacheAndRoute(APP_FILES);
self.addEventListener('install', (event) => event.waitUntil(saveCatalogue(CATALOGUE_FILES)));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderCatalogues(CATALOGUE_FILES)));
self.addEventListener('message', (event) =>
  event.waitUntil(switchCatalogue(CATALOGUE_FILES, event.data.language)),
);
void self.skipWaiting();
clientsClaim();
