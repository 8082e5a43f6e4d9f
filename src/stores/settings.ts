import type { Language } from '@core/language';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from './persisted';

export type Appearance = 'light' | 'dark' | 'automatic';

interface Settings {
  appearance: Appearance;
  /** Null follows the device. */
  language: Language | null;
  /** The account that was signed in when it was chosen, until the server has the choice. */
  languageUnsentFor: string | null;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({ appearance: 'automatic', language: null, languageUnsentFor: null }),
    onDevice('settings'),
  ),
);
