/** Takes the outbox to the server: one item at a time, oldest first, until each has an answer. */
import { Refusal } from '@core/api/errors';
import { putInOutbox, removeFromOutbox, useOutbox, type OutboxItem } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { reasonFor } from '../api/reasonFor';
import { reportCrash } from '../crashes/crashReports';
import { backoffMs } from '../offline/backoff';

export interface OutboxSender {
  send: (item: OutboxItem) => Promise<void>;
  onRefused: (item: OutboxItem, error: unknown) => void;
}

/** By the kind of item that each sends. */
export const senders = new Map<string, OutboxSender>();

// Past this the fault lies with the item, which must not hold up the rest for ever.
const MOST_SERVER_ERRORS = 10;

let isSending = false;
let failures = 0;
let serverErrors = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function nextItem(): OutboxItem | undefined {
  const accountId = useSession.getState().account?.id;
  return useOutbox
    .getState()
    .items.find(
      ({ kind, ownerId, refusal }) => ownerId === accountId && !refusal && senders.has(kind),
    );
}

function isWorthRetrying(error: unknown): boolean {
  if (!(error instanceof Refusal)) return false;
  if (error.code === 'server_error') return ++serverErrors < MOST_SERVER_ERRORS;
  return error.isPassing || error.code === 'signed_out';
}

/** False when the item got no answer, and still waits. */
async function deliver(item: OutboxItem): Promise<boolean> {
  const { send, onRefused } = senders.get(item.kind)!;
  try {
    await send(item);
    // A newer copy may have taken its place meanwhile, and has yet to go.
    if (useOutbox.getState().items.includes(item)) removeFromOutbox(item.id);
  } catch (error) {
    if (isWorthRetrying(error)) return false;
    if (!(error instanceof Refusal)) reportCrash(error);
    if (useOutbox.getState().items.includes(item)) {
      const refusedField = error instanceof Refusal ? error.field : undefined;
      putInOutbox({ ...item, refusal: reasonFor(error), refusedField });
      onRefused(item, error);
    }
  }
  failures = serverErrors = 0;
  return true;
}

export async function sendOutbox(): Promise<void> {
  if (isSending) return;
  isSending = true;
  clearTimeout(retryTimer);
  let item = nextItem();
  while (item && (await deliver(item))) item = nextItem();
  isSending = false;
  if (item) retryTimer = setTimeout(sendOutbox, backoffMs(failures++));
}
