import { ADULT_AGE } from '@core/age';
import { UNDISCLOSED } from '@core/age/storeRange';
import { requestAgeRangeAsync, requestAgeSignalsAccessAsync } from 'expo-age-range';
import type { StoreAge } from './types';

export const deviceStoreAge: StoreAge | undefined = {
  async readRange() {
    const sharing = await requestAgeSignalsAccessAsync();
    if (sharing === 'SHARED') return requestAgeRangeAsync({ threshold1: ADULT_AGE });
    return sharing === 'NOT_SHARED' ? UNDISCLOSED : null;
  },
};
