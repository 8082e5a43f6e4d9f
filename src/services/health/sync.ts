/** Totals are worked out on the phone, so single samples never leave it. */
import { healthApi } from '@core/api/club/health';
import { HEALTH_HISTORY_DAYS, isEmptyDay, summarise } from '@core/health';
import { dayIn, daysAfter, daysUpTo, instantAt } from '@core/time';
import { healthConsentRestored, useHealthConsent } from '@/stores/healthConsent';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import type { HealthStore } from './healthStore';

export type SyncOutcome = 'synced' | 'empty' | 'notConnected';

export async function syncHealth(store: HealthStore, timeZone: string): Promise<SyncOutcome> {
  await healthConsentRestored;
  const { consentIds } = useHealthConsent.getState();
  if (consentIds.length === 0) return 'notConnected';
  // Nothing is read or sent for another account, or if the consent was withdrawn on another device.
  const { link } = await call(healthApi.days, { query: {} });
  if (!link || !consentIds.includes(link.consentId)) return 'notConnected';

  const now = new Date();
  const wanted = daysUpTo(dayIn(timeZone, now), HEALTH_HISTORY_DAYS);
  // The first day's night began the day before.
  const samples = await store.read(instantAt(timeZone, daysAfter(wanted[0], -1)), now);
  const days = summarise(samples, wanted, timeZone);
  await call(healthApi.sync, { body: { consentId: link.consentId, days } });
  return days.every(isEmptyDay) ? 'empty' : 'synced';
}

export async function connectHealth(store: HealthStore, timeZone: string): Promise<SyncOutcome> {
  await store.requestAccess();
  const { consentId } = await call(healthApi.connect, { body: { storeName: store.name } });
  useHealthConsent.setState(({ consentIds }) => ({ consentIds: [...consentIds, consentId] }));
  return syncHealth(store, timeZone);
}

/** Deletes the totals on the server, and this device's copies of them. */
export async function disconnectHealth(): Promise<void> {
  await call(healthApi.disconnect, {});
  await queryClient.resetQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(healthApi.days.path),
  });
}
