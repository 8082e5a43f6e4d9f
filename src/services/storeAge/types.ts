import type { AgeRange } from '@core/age/storeRange';

/** The app store's age check. */
export interface StoreAge {
  /** May show the store's own prompt. Null where this device can't tell; rejects if it failed to. */
  readRange: () => Promise<AgeRange | null>;
}
