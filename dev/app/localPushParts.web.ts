/** Push without a vendor: the browser's own notifications, while the page is open. */
import type { AppParts } from '@/services/parts';
import type { Push, PushMessage } from '@/services/push/types';

// A timer set for longer than this fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const handlers = new Set<(message: PushMessage) => void>();

const push: Push = {
  async register() {
    await Notification.requestPermission();
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  schedule(notice) {
    function show(): void {
      if (Notification.permission !== 'granted') return;
      new Notification('Letcord', { body: notice.text, tag: notice.id }).onclick = () => {
        window.focus();
        for (const handler of handlers) handler(notice);
      };
    }
    const waitMs = notice.at ? +notice.at - Date.now() : 0;
    const timer = waitMs > LONGEST_TIMER_MS ? undefined : setTimeout(show, waitMs);
    return () => clearTimeout(timer);
  },
};

export const localPushParts: Partial<AppParts> = 'Notification' in window ? { push } : {};
