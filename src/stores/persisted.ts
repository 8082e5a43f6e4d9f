import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import { deviceStorage } from '@/services/storage/deviceStorage';

/** Options that keep a store on the device. A change of shape raises `version` and adds `migrate`. */
export function onDevice<State, Kept = State>(name: string): PersistOptions<State, Kept> {
  return { name, version: 1, storage: createJSONStorage(() => deviceStorage) };
}
