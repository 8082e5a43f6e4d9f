import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from './persisted';

interface HealthConsent {
  /**
   * The consents given on this device, whose health store is read for no other. Each is a random id
   * that only its own account's link matches, so they outlive a sign-out and syncing resumes after it.
   */
  consentIds: string[];
}

export const useHealthConsent = create<HealthConsent>()(
  persist((): HealthConsent => ({ consentIds: [] }), {
    ...onDevice<HealthConsent>('health-consent'),
    version: 2,
    migrate(saved) {
      const { consentId } = saved as { consentId: string | null };
      return { consentIds: consentId ? [consentId] : [] };
    },
    skipHydration: true,
  }),
);

export const healthConsentRestored: Promise<void> = Promise.resolve(
  useHealthConsent.persist.rehydrate(),
);

export function useSyncsHere(link: { consentId: string } | null): boolean {
  return useHealthConsent(({ consentIds }) => link !== null && consentIds.includes(link.consentId));
}
