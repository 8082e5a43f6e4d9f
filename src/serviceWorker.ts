/** Keeps the web app's own files, so that it opens without a connection. It never holds a user's data. */
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkFirst, NetworkOnly } from 'workbox-strategies';

/** Filled in by scripts/makeInstallable.ts. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

/** The API, and the pages that the server draws: member cards, courts, rankings and results. */
const NOT_THE_APP = /^\/(api|card|c|r|t|unsubscribe)\//;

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
precacheAndRoute(APP_FILES);
void self.skipWaiting();
clientsClaim();
