/** Totals are worked out on the phone, so single samples never leave it. */
import { healthApi } from '@core/api/club/health';
import { HEALTH_HISTORY_DAYS, summarise } from '@core/health';
import { dayIn, daysAfter, daysUpTo, instantAt } from '@core/time';
import { useHealthConsent } from '@/stores/healthConsent';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import type { HealthStore } from './healthStore';

export async function syncHealth(store: HealthStore, timeZone: string): Promise<void> {
  const { consentId } = useHealthConsent.getState();
  if (!consentId) return;
  // Nothing is read or sent if the consent was withdrawn on another device.
  const { link } = await call(healthApi.days, { query: {} });
  if (link?.consentId !== consentId) return void useHealthConsent.setState({ consentId: null });

  const now = new Date();
  const days = daysUpTo(dayIn(timeZone, now), HEALTH_HISTORY_DAYS);
  // The first day's night began the day before.
  const samples = await store.read(instantAt(timeZone, daysAfter(days[0], -1)), now);
  await call(healthApi.sync, { body: { consentId, days: summarise(samples, days, timeZone) } });
}

export async function connectHealth(store: HealthStore, timeZone: string): Promise<void> {
  await store.requestAccess();
  const { consentId } = await call(healthApi.connect, { body: { storeName: store.name } });
  useHealthConsent.setState({ consentId });
  await syncHealth(store, timeZone);
}

/** Deletes the totals on the server, and this device's copies of them. */
export async function disconnectHealth(): Promise<void> {
  await call(healthApi.disconnect, {});
  useHealthConsent.setState({ consentId: null });
  await queryClient.resetQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(healthApi.days.path),
  });
}
