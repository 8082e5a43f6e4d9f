/** One notification for each kind, replaced by each card. Unless it is live it can be swiped away. */
import { BRAND } from '@core/brand';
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
import { CARD_KINDS, type CardSettings, type LockScreenSurface } from './types';

// Android drops an app's updates past five a second, which could lose the summary.
const REST_MS = 250 * CARD_KINDS.length;

export async function clearSurface(): Promise<void> {
  await Promise.all(CARD_KINDS.map((kind) => dismissNotificationAsync(kind)));
}

export function openSurface({ kind, name }: CardSettings): LockScreenSurface {
  const prepare = once(async () => {
    showNotificationsWhileOpen();
    await setNotificationChannelAsync(kind, {
      name,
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
    if (phase === 'removed') return dismissNotificationAsync(kind);
    await prepare();
    await scheduleNotificationAsync({
      identifier: kind,
      trigger: { channelId: kind },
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
