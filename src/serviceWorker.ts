/** Keeps the web app's own files, so that it opens without a connection. It never holds a user's data. */
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Filled in by scripts/makeInstallable.ts. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

/** The API, and the pages that the server draws: member cards, courts, rankings and results. */
const NOT_THE_APP = /^\/(api|card|c|r|t)\//;

// The server is asked first, so that a new release opens at once.
const pageOrSavedApp = new NetworkOnly({
  networkTimeoutSeconds: 3,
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
precacheAndRoute(APP_FILES);
void self.skipWaiting();
clientsClaim();
