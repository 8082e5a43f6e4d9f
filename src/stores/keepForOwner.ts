import type { Mutate, StoreApi } from 'zustand';
import { useSession } from './session';
import { deviceStorage } from '@/services/storage/deviceStorage';

/**
 * For a store of one user's unsent work. Signing out erases it. When another account signs in
 * after a sign-in has merely ended, it is put aside on the device until its owner is back.
 */
export function keepForOwner<State>(
  store: Mutate<StoreApi<State>, [['zustand/persist', State]]>,
): void {
  const { name, version } = store.persist.getOptions();
  // eslint-disable-next-line letcord/translated-text -- a stored key
  const keyFor = (ownerId: string): string => `${name} of ${ownerId}`;
  useSession.subscribe(async ({ ownerId }, before) => {
    if (ownerId === before.ownerId) return;
    if (before.ownerId) {
      const left = JSON.stringify({ state: store.getState(), version });
      store.setState(store.getInitialState());
      if (ownerId) await deviceStorage.setItem(keyFor(before.ownerId), left);
    }
    const kept = ownerId && (await deviceStorage.getItem(keyFor(ownerId)));
    if (!kept || useSession.getState().ownerId !== ownerId) return;
    // Read back as the store's own, so that it passes the store's `migrate`.
    await deviceStorage.setItem(name!, kept);
    await store.persist.rehydrate();
    await deviceStorage.removeItem(keyFor(ownerId));
  });
}
