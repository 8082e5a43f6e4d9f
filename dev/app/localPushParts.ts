/** Push without a vendor: the phone's own local notifications. */
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { reportCrash } from '@/services/crashes/crashReports';
import { showNotificationsWhileOpen } from '@/services/device/notifications';
import type { AppParts } from '@/services/parts';
import type { Push } from '@/services/push/types';

const channelId = 'notices';

// One at a time, or calling off an old reminder could overtake its replacement.
let queue: Promise<unknown> = Promise.resolve();
function inTurn(step: () => Promise<unknown>): void {
  queue = queue.then(step).catch(reportCrash);
}

const push: Push = {
  async register() {
    showNotificationsWhileOpen();
    await setNotificationChannelAsync(channelId, {
      name: 'Invites and results',
      importance: AndroidImportance.HIGH,
    });
    await requestPermissionsAsync();
  },

  onMessage(handler) {
    function open(response: NotificationResponse | null): void {
      const { body, data } = response?.notification.request.content ?? {};
      if (typeof data?.link !== 'string') return;
      clearLastNotificationResponse();
      handler({ text: body ?? '', link: data.link });
    }
    // The tap that started the app came before any listener.
    open(getLastNotificationResponse());
    const listener = addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },

  schedule({ id, text, link, at }) {
    inTurn(() =>
      scheduleNotificationAsync({
        identifier: id,
        content: { title: 'Letcord', body: text, data: { link } },
        trigger: at
          ? { type: SchedulableTriggerInputTypes.DATE, date: at, channelId }
          : { channelId },
      }),
    );
    return () => inTurn(() => cancelScheduledNotificationAsync(id));
  },
};

export const localPushParts: Partial<AppParts> = { push };
