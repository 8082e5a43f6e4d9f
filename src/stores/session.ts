import type { Account } from '@core/api/accounts';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { readToken } from '@/services/storage/tokenVault';
import { onDevice } from './persisted';

interface KeptSession {
  account: Account | null;
  /** Whose data is on this device. It outlives an expired sign-in, so that unsent work does too. */
  ownerId: string | null;
}

interface Session extends KeptSession {
  token: string | null;
  isRestored: boolean;
}

export const useSession = create<Session>()(
  persist((): Session => ({ account: null, ownerId: null, token: null, isRestored: false }), {
    ...onDevice<Session, KeptSession>('session'),
    version: 2,
    // In version 1 an account's city was its town.
    migrate(saved) {
      const { account, ownerId } = saved as KeptSession;
      return { account: account && { ...account, town: account.city }, ownerId };
    },
    partialize: ({ account, ownerId }) => ({ account, ownerId }),
    skipHydration: true,
  }),
);

async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  // A token that can't be read any more, as after a restored backup, is a sign-in that has ended.
  useSession.setState({ token: await readToken().catch(() => null) });
}

/** Settles once the last sign-in has been read from the device. */
export const sessionRestored: Promise<void> = restoreSession();
