import { delay } from 'es-toolkit';
import type { Inbox } from '../../dev/server/inbox';

export function mailboxOf({ messages }: Inbox) {
  /** Waits for the next message to an address, and takes it out of the inbox. */
  async function takeMail(to: string) {
    for (let waited = 0; waited < 20_000; waited += 25) {
      const index = messages.findIndex((message) => message.to === to);
      if (index >= 0) return messages.splice(index, 1)[0];
      await delay(25);
    }
    throw new Error(`Nothing was sent to ${to}`);
  }

  return { takeMail, takeCode: async (to: string) => (await takeMail(to)).text.match(/\d{6}/)![0] };
}
