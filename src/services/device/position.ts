import { Refusal } from '@core/api/errors';
import type { Place } from '@core/courts';
import { t } from '@core/language';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Asks for permission if it must. */
export async function currentPosition(): Promise<Place> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted)
    throw new Refusal('forbidden', t('Allow location for Letcord in your settings to use this.'));
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }).catch(() => {
    throw new Refusal('not_found', t('We couldn’t find where you are. Check that location is on.'));
  });
  return { lat: coords.latitude, lng: coords.longitude };
}
