import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from './persisted';

interface Purchases {
  /** Proofs that the server hasn't taken yet, by buyer. They were paid for, so they outlive a sign-out. */
  waiting: Partial<Record<string, string>>;
  /** Why a buyer's last purchase was turned down, until one is accepted. */
  refused: Partial<Record<string, string>>;
}

export const usePurchases = create<Purchases>()(
  persist((): Purchases => ({ waiting: {}, refused: {} }), {
    ...onDevice<Purchases>('purchases'),
    version: 2,
    migrate: (saved) => ({ ...(saved as Pick<Purchases, 'waiting'>), refused: {} }),
    skipHydration: true,
  }),
);

export const purchasesRestored: Promise<void> = Promise.resolve(usePurchases.persist.rehydrate());
