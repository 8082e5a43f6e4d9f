/** The messages that the device holds of each thread: one unbroken stretch, ending at the newest. */
import { chatApi, type Message, type MessageRange, type ThreadWindow } from '@core/api/chat';
import { joinStretches, newestOf, stretchesTouch, stretchOf } from '@core/chat';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { reload } from '../live/reloader';

const KEPT_WHEN_CLOSED = 60;

export const threadKey = (threadId: string | null): unknown[] => ['thread', threadId];

export function heldOf(threadId: string): ThreadWindow | undefined {
  return queryClient.getQueryData(threadKey(threadId));
}

function change(threadId: string, edit: (held: ThreadWindow) => Partial<ThreadWindow>): void {
  queryClient.setQueryData<ThreadWindow>(
    threadKey(threadId),
    (held) => held && { ...held, ...edit(held) },
  );
}

/** A range, joined to whatever is held by the time it arrives. */
export async function fetchMessages(
  threadId: string,
  range: MessageRange,
  signal?: AbortSignal,
): Promise<ThreadWindow> {
  const fresh = await call(
    chatApi.messages,
    { params: { id: threadId }, query: range },
    { signal },
  );
  const held = heldOf(threadId);
  return {
    ...joinStretches(held, fresh),
    readByMe: Math.max(fresh.readByMe, held?.readByMe ?? 0),
    readByOther: Math.max(fresh.readByOther, held?.readByOther ?? 0),
  };
}

export async function loadOlderMessages(threadId: string): Promise<void> {
  const longer = await fetchMessages(threadId, { upTo: heldOf(threadId)?.after });
  change(threadId, () => longer);
}

export function forgetOlderMessages(threadId: string): void {
  change(threadId, (held) => newestOf(held, KEPT_WHEN_CLOSED));
}

/** A message whose number doesn't follow on means that some were missed, and those are fetched. */
export function takeInMessage(message: Message): void {
  const queryKey = threadKey(message.threadId);
  const fresh = stretchOf(message);
  const held = heldOf(message.threadId) ?? {
    after: 0,
    upTo: 0,
    items: [],
    readByMe: 0,
    readByOther: 0,
  };
  if (stretchesTouch(held, fresh)) {
    queryClient.setQueryData(queryKey, { ...held, ...joinStretches(held, fresh) });
  } else {
    reload({ queryKey });
  }
}

export function takeInReadMark(
  threadId: string,
  mark: 'readByMe' | 'readByOther',
  number: number,
): void {
  change(threadId, (held) => ({ [mark]: Math.max(held[mark], number) }));
}
