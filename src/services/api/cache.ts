/** What the server sent, kept on the device so that lists open without a signal. */
import { Refusal } from '@core/api/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';
import { isWithdrawn } from './isWithdrawn';
import { buildConfig } from '../device/buildConfig';
import { fitCache } from './fitCache';
import { deviceStorage } from '../storage/deviceStorage';

const KEEP_MS = milliseconds({ days: 14 });

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_MS,
      // A request is always tried: its failure is what tells the screen to say "offline".
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof Refusal && error.isPassing,
    },
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: deviceStorage,
    key: 'server-data',
    serialize: (cache) => JSON.stringify(fitCache(cache)),
  }),
  maxAge: KEEP_MS,
  buster: buildConfig.version,
  // Also data whose last refresh failed, or going offline would empty the cache.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isWithdrawn(state.error),
  },
};
