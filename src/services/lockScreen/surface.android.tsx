/** One notification, replaced by each card. Unless it is live it can be swiped away. */
import { BRAND } from '@core/brand';
import { t } from '@core/language';
import {
  AndroidImportance,
  AndroidNotificationVisibility,
  dismissNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { once } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { showNotificationsWhileOpen } from '../device/notifications';
import type { LockScreenSurface } from './types';

const CHANNEL = 'court-mirror';
// Android drops updates past five a second, which could lose the summary.
const REST_MS = 300;

export function clearSurface(): Promise<void> {
  return dismissNotificationAsync(CHANNEL);
}

export function openSurface(): LockScreenSurface {
  const prepare = once(async () => {
    showNotificationsWhileOpen();
    await setNotificationChannelAsync(CHANNEL, {
      name: t('Court mirror'),
      // Anything lower is hidden from the lock screen by default.
      importance: AndroidImportance.DEFAULT,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      sound: null,
      enableVibrate: false,
    });
    const { granted } = await requestPermissionsAsync();
    if (!granted) throw new Error('Notifications are turned off');
  });

  return async ({ headline, status, detail, phase }) => {
    await prepare();
    await scheduleNotificationAsync({
      identifier: CHANNEL,
      trigger: { channelId: CHANNEL },
      content: {
        title: headline,
        subtitle: status,
        body: detail,
        color: BRAND.court,
        sound: false,
        sticky: phase === 'live',
        autoDismiss: phase === 'ended',
      },
    });
    await delay(REST_MS);
  };
}
