import { ADULT_AGE, YOUNGEST_AGE } from '@core/age';
import { UNDISCLOSED } from '@core/age/storeRange';
import { requestAgeRangeAsync } from 'expo-age-range';
import { Platform } from 'react-native';
import type { StoreAge } from './types';

// On earlier versions the library answers "18 or over", whoever asks.
const FIRST_IOS_WITH_AGE_RANGE = 26;

// It doesn't ask `isEligibleForAgeFeaturesAsync`: youth are kept apart with or without a law.
export const deviceStoreAge: StoreAge | undefined = {
  async readRange() {
    if (parseInt(String(Platform.Version), 10) < FIRST_IOS_WITH_AGE_RANGE) return null;
    return requestAgeRangeAsync({ threshold1: YOUNGEST_AGE, threshold2: ADULT_AGE }).catch(
      (error: { code?: string }) => {
        if (error.code === 'ERR_AGE_RANGE_USER_DECLINED') return UNDISCLOSED;
        throw error;
      },
    );
  },
};
