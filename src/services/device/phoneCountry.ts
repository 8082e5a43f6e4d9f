import { phoneCountry } from '@core/api/accounts';
import { getLocales } from 'expo-localization';

/** The country in which this device's owner would dial a number without a prefix. */
export function devicePhoneCountry(): string | undefined {
  return phoneCountry.safeParse(getLocales()[0].regionCode).data;
}
