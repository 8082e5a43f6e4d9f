/** Keeps the store, the saved card and the health totals in step with the server. */
import { accountsApi, type Account } from '@core/api/accounts';
import { clubApi } from '@core/api/club/membership';
import { Refusal } from '@core/api/errors';
import { useQuery } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { throttle } from 'es-toolkit/function';
import { useEffect } from 'react';
import { queryClient } from '@/services/api/cache';
import { serverQuery } from '@/services/api/serverQuery';
import { catchUpWithStore } from '@/services/billing/purchases';
import { reportCrash } from '@/services/crashes/crashReports';
import { onAppStateChange } from '@/services/device/appState';
import { syncHealth } from '@/services/health/sync';
import { appParts } from '@/services/parts';
import { isOffline, useConnection } from '@/stores/connection';
import { usePurchases } from '@/stores/purchases';
import { useAccount } from './useAccount';

const PROOF_RETRY_MS = milliseconds({ minutes: 1.5 });
const HEALTH_SYNC_INTERVAL_MS = milliseconds({ minutes: 10 });

/** A refusal only means that the next try will do it. */
function ignoreRefusal(work: Promise<unknown>): void {
  work.catch((error: Error) => error instanceof Refusal || reportCrash(error));
}

/** Runs now, and whenever the app comes back to the front. Returns the way to stop. */
function whenInFront(run: () => void): () => void {
  run();
  return onAppStateChange((isInFront) => isInFront && run());
}

function useStoreCatchUp({ id, pool }: Account): void {
  const canSend = !useConnection(isOffline);
  const isWaiting = usePurchases(({ waiting }) => waiting[id] !== undefined);
  useEffect(() => {
    if (pool === 'adult' && canSend) return whenInFront(() => ignoreRefusal(catchUpWithStore(id)));
  }, [id, pool, canSend]);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => ignoreRefusal(catchUpWithStore(id)), PROOF_RETRY_MS);
    return () => clearInterval(timer);
  }, [id, isWaiting]);
}

function useHealthSync({ isMember, city: { timeZone } }: Account): void {
  useEffect(() => {
    const { healthStore } = appParts();
    if (!isMember || !healthStore) return;
    return whenInFront(
      throttle(() => ignoreRefusal(syncHealth(healthStore, timeZone)), HEALTH_SYNC_INTERVAL_MS, {
        edges: ['leading'],
      }),
    );
  }, [isMember, timeZone]);
}

/** The server's refusal may be the first news that a membership has ended. */
function useLapseWatch({ isMember }: Account): void {
  useEffect(() => {
    if (!isMember) return;
    return queryClient.getQueryCache().subscribe((event) => {
      const error = event.type === 'updated' && event.action.type === 'error' && event.action.error;
      if (error instanceof Refusal && error.code === 'members_only')
        void queryClient.invalidateQueries(serverQuery(accountsApi.me, {}));
    });
  }, [isMember]);
}

export function useClubSync(): void {
  const account = useAccount();
  useStoreCatchUp(account);
  useHealthSync(account);
  useLapseWatch(account);
  // Saves the card before it is first needed, which may be without a signal.
  useQuery({ ...serverQuery(clubApi.card, {}), enabled: account.isMember });
}
