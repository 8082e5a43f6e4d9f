import { chatApi, type Chat, type Destination } from '@core/api/chat';
import { requestFor } from '@core/api/endpoint';
import type { InviteForm } from '@core/api/invites';
import type { OutboxItem } from '@/stores/outbox';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { callLive } from '../live/live';
import { outboxFor } from '../outbox/outboxFor';
import { cacheMessage } from './threadCache';

interface Outgoing {
  to: Destination;
  /** The player's or the room's, to show beside a message whose chat can't be opened. */
  toName: string;
  /** For a proposal, the words that stand for its card while it waits. */
  text: string;
  proposal?: { playerId: string; form: InviteForm };
}

export type UnsentMessage = OutboxItem<Outgoing>;

export const messageOutbox = outboxFor<Outgoing>('message', async ({ to, text, proposal }, id) => {
  const message = await (proposal
    ? call(chatApi.propose, { params: { id: proposal.playerId }, body: { ...proposal.form, id } })
    : callLive({ type: 'send', id, to, text }));
  // In place before it leaves the outbox, so that its bubble never blinks.
  cacheMessage(message);
  if ('playerId' in to) {
    queryClient.setQueryData<Chat>(
      [requestFor(chatApi.withPlayer, { params: { id: to.playerId } }).url],
      (chat) => chat && { ...chat, threadId: message.threadId },
    );
  }
});
