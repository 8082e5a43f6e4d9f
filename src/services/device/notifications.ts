import { setNotificationHandler } from 'expo-notifications';

/** Without a handler, a notification that is raised while the app is open is dropped. */
export function showNotificationsWhileOpen(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}
