import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from './persisted';

export type Appearance = 'light' | 'dark' | 'automatic';

interface Settings {
  appearance: Appearance;
}

export const useSettings = create<Settings>()(
  persist((): Settings => ({ appearance: 'automatic' }), onDevice('settings')),
);
