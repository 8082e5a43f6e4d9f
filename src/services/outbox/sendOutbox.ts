/** Takes the outbox to the server: one item at a time, oldest first, until each has an answer. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { once } from 'es-toolkit/function';
import {
  putInOutbox,
  removeFromOutbox,
  unsentBy,
  useOutbox,
  type OutboxItem,
} from '@/stores/outbox';
import { toast } from '@/stores/prompts';
import { useSession } from '@/stores/session';
import { reasonFor } from '../api/reasonFor';
import { reportCrash } from '../crashes/crashReports';
import { backoffMs } from '../offline/backoff';

export interface OutboxSender {
  kind: string;
  send: (item: OutboxItem) => Promise<void>;
  onRefused: (item: OutboxItem, error: unknown) => void;
}

// Past this the fault lies with the item, which must not hold up the rest for ever.
const MOST_SERVER_ERRORS = 10;

let isSending = false;
let failures = 0;
let serverErrors = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function waitingItems(): OutboxItem[] {
  return unsentBy(useSession.getState().account?.id ?? null).filter(({ refusal }) => !refusal);
}

/** A newer version queued it, and can still send it, so it stays. */
const warnOfUnknownKind = once(() =>
  toast(t('This version of Letcord can’t send something that you saved. Update it to send that.')),
);

function nextDelivery(senders: OutboxSender[]): [OutboxItem, OutboxSender] | undefined {
  for (const item of waitingItems()) {
    const sender = senders.find(({ kind }) => kind === item.kind);
    if (sender) return [item, sender];
    warnOfUnknownKind();
  }
}

function isWorthRetrying(error: unknown): boolean {
  if (!(error instanceof Refusal)) return false;
  if (error.code === 'server_error') return ++serverErrors < MOST_SERVER_ERRORS;
  return error.isPassing || error.code === 'signed_out';
}

/** False when the item got no answer, and still waits. */
async function deliver(item: OutboxItem, { send, onRefused }: OutboxSender): Promise<boolean> {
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

export async function sendOutbox(senders: OutboxSender[]): Promise<void> {
  if (isSending) return;
  isSending = true;
  clearTimeout(retryTimer);
  let next = nextDelivery(senders);
  while (next && (await deliver(...next))) next = nextDelivery(senders);
  isSending = false;
  if (next) retryTimer = setTimeout(() => sendOutbox(senders), backoffMs(failures++));
}
