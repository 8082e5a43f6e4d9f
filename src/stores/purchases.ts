import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from './persisted';

interface Purchases {
  /** Proofs that the server hasn't taken yet, by buyer. They were paid for, so they outlive a sign-out. */
  waiting: Partial<Record<string, string>>;
}

export const usePurchases = create<Purchases>()(
  persist((): Purchases => ({ waiting: {} }), {
    ...onDevice<Purchases>('purchases'),
    skipHydration: true,
  }),
);

export const purchasesRestored: Promise<void> = Promise.resolve(usePurchases.persist.rehydrate());
