import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onOwnerChange } from '@/services/accounts/session';
import { onDevice } from './persisted';

interface HealthConsent {
  /** The consent given on this device. Without one its health store is never read. */
  consentId: string | null;
}

export const useHealthConsent = create<HealthConsent>()(
  persist((): HealthConsent => ({ consentId: null }), onDevice('health-consent')),
);

onOwnerChange(() => useHealthConsent.setState({ consentId: null }));
