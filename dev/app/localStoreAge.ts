import type { StoreAge } from '@/services/storeAge/types';

/** Stands in for a store in a browser: `localStorage.storeAge = 15` is a 15-year-old's account. */
export const localStoreAge: StoreAge = {
  async readRange() {
    const age = localStorage.getItem('storeAge');
    return age ? { lowerBound: Number(age), upperBound: Number(age) } : null;
  },
};
