/** Everything that can be sent without a connection. */
import { changeOutbox, startOutbox } from './americanos/outboxes';
import { messageOutbox } from './chat/messageOutbox';
import { matchOutbox } from './matches/matchOutbox';
import { sessionRemovals, sessionUploads } from './mirror/uploads';
import type { OutboxSender } from './outbox/sendOutbox';

export const OUTBOX_SENDERS: OutboxSender[] = [
  messageOutbox.sender,
  matchOutbox.sender,
  startOutbox.sender,
  changeOutbox.sender,
  sessionUploads.sender,
  sessionRemovals.sender,
];
