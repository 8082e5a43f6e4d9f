/** The messages that the device holds of each thread: one unbroken stretch, ending at the newest. */
import {
  chatApi,
  type ChatSummary,
  type Message,
  type MessageRange,
  type ThreadWindow,
} from '@core/api/chat';
import { joinStretches, newestOf, stretchesTouch, stretchOf } from '@core/chat';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { isWithdrawn } from '../api/isWithdrawn';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { reload } from '../live/reloader';

const KEPT_WHEN_CLOSED = 60;
const CHATS_SAVED_AHEAD = 5;

export interface HeldThread extends ThreadWindow {
  /** How far it has been read on this device, which the server may not know yet. */
  readHere: number;
}

const NOTHING_HELD: HeldThread = {
  after: 0,
  upTo: 0,
  items: [],
  readByMe: 0,
  readByOther: 0,
  readHere: 0,
};

const ALL_THREADS = ['thread'];
const threadKey = (threadId: string | null): unknown[] => [...ALL_THREADS, threadId];

export function heldOf(threadId: string): HeldThread | undefined {
  return queryClient.getQueryData(threadKey(threadId));
}

export function heldThreadIds(): string[] {
  return queryClient
    .getQueriesData({ queryKey: ALL_THREADS })
    .map(([[, threadId]]) => threadId as string);
}

function change(threadId: string, edit: (held: HeldThread) => Partial<HeldThread>): void {
  const state = queryClient.getQueryState<HeldThread>(threadKey(threadId));
  // A write would wipe out the refusal that keeps a withdrawn thread from being shown or saved.
  if (!state?.data || isWithdrawn(state.error)) return;
  queryClient.setQueryData(threadKey(threadId), { ...state.data, ...edit(state.data) });
}

/** A range, joined to whatever is held by the time it arrives. */
async function fetchMessages(
  threadId: string,
  range: MessageRange,
  signal?: AbortSignal,
): Promise<HeldThread> {
  const fresh = await call(
    chatApi.messages,
    { params: { id: threadId }, query: range },
    { signal },
  );
  const held = heldOf(threadId) ?? NOTHING_HELD;
  return {
    ...held,
    ...joinStretches(held, fresh),
    readByMe: Math.max(fresh.readByMe, held.readByMe),
    readByOther: Math.max(fresh.readByOther, held.readByOther),
  };
}

export function threadQuery(threadId: string | null): UseQueryOptions<HeldThread> {
  return {
    queryKey: threadKey(threadId),
    // From the first number held, not the last, so that a removed message goes from here too.
    queryFn: threadId
      ? ({ signal }) => fetchMessages(threadId, { after: heldOf(threadId)?.after }, signal)
      : skipToken,
  };
}

/** So that the latest chats open at once, and without a connection. */
export function saveLatestChats(chats: ChatSummary[]): void {
  for (const { threadId, last } of chats.slice(0, CHATS_SAVED_AHEAD)) {
    const isUpToDate = heldOf(threadId)?.items.at(-1)?.sentAt === last?.sentAt;
    if (!isUpToDate) void queryClient.prefetchQuery(threadQuery(threadId));
  }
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
  const held = heldOf(message.threadId) ?? NOTHING_HELD;
  if (stretchesTouch(held, fresh)) {
    queryClient.setQueryData(queryKey, { ...held, ...joinStretches(held, fresh) });
  } else {
    reload({ queryKey });
  }
}

export function takeInReadMark(
  threadId: string,
  mark: 'readHere' | 'readByMe' | 'readByOther',
  number: number,
): void {
  change(threadId, (held) => ({ [mark]: Math.max(held[mark], number) }));
}
