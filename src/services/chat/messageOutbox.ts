import { chatApi, type Chat, type Destination } from '@core/api/chat';
import { requestFor } from '@core/api/endpoint';
import type { OutboxItem } from '@/stores/outbox';
import { queryClient } from '../api/cache';
import { callLive } from '../live/live';
import { outboxFor } from '../outbox/outboxFor';
import { takeInMessage } from './threadCache';

interface Outgoing {
  to: Destination;
  /** The player's or the room's, to show beside a message whose chat can't be opened. */
  toName: string;
  text: string;
}

export type UnsentMessage = OutboxItem<Outgoing>;

export const messageOutbox = outboxFor<Outgoing>('message', async ({ to, text }, id) => {
  const message = await callLive({ type: 'send', id, to, text });
  // In place before it leaves the outbox, so that its bubble never blinks.
  takeInMessage(message);
  if ('playerId' in to) {
    queryClient.setQueryData<Chat>(
      [requestFor(chatApi.withPlayer, { params: { id: to.playerId } }).url],
      (chat) => chat && { ...chat, threadId: message.threadId },
    );
  }
});
