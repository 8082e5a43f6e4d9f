import { UNDISCLOSED } from '@core/age/storeRange';
import { expect, test, vi } from 'vitest';
import { deviceStoreAge as android } from './deviceStoreAge.android';
import { deviceStoreAge as ios } from './deviceStoreAge.ios';

const { library, Platform } = vi.hoisted(() => ({
  library: { requestAgeRangeAsync: vi.fn(), requestAgeSignalsAccessAsync: vi.fn() },
  Platform: { Version: '' },
}));
vi.mock('expo-age-range', () => library);
vi.mock('react-native', () => ({ Platform }));

const ADULT = { lowerBound: 18, upperBound: null };

test.each([
  ['18.7.1', null],
  ['26.0', ADULT],
])('on iOS %s the library’s "18 or over" is read as %j', async (version, range) => {
  Platform.Version = version;
  library.requestAgeRangeAsync.mockResolvedValue(ADULT);
  expect(await ios.readRange()).toEqual(range);
});

test('on iOS declining is an answer, and a failure is not', async () => {
  Platform.Version = '26.2';
  library.requestAgeRangeAsync.mockRejectedValue({ code: 'ERR_AGE_RANGE_USER_DECLINED' });
  expect(await ios.readRange()).toEqual(UNDISCLOSED);
  library.requestAgeRangeAsync.mockRejectedValue({ code: 'ERR_AGE_RANGE_NOT_AVAILABLE' });
  await expect(ios.readRange()).rejects.toEqual({ code: 'ERR_AGE_RANGE_NOT_AVAILABLE' });
});

test.each([
  ['SHARED', ADULT],
  ['NOT_SHARED', UNDISCLOSED],
  ['VERIFICATION_REQUIRED', null],
  [null, null],
])('on Android the sharing status %s gives %j', async (status, range) => {
  library.requestAgeSignalsAccessAsync.mockResolvedValue(status);
  library.requestAgeRangeAsync.mockResolvedValue(ADULT);
  expect(await android.readRange()).toEqual(range);
});
