/** The messages that the device holds of each thread: one unbroken slice, ending at the newest. */
import {
  chatApi,
  type ChatSummary,
  type Message,
  type MessageRange,
  type ThreadWindow,
} from '@core/api/chat';
import { mergeSlices, newestOf, slicesTouch, sliceOf } from '@core/chat';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { isWithdrawn } from '../api/isWithdrawn';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { reload } from '../live/reloader';

const KEPT_WHEN_CLOSED = 60;
const CHATS_SAVED_AHEAD = 5;

export interface CachedThread extends ThreadWindow {
  /** How far it has been read on this device, which the server may not know yet. */
  readHere: number;
}

const EMPTY_THREAD: CachedThread = {
  after: 0,
  upTo: 0,
  items: [],
  readByMe: 0,
  readByOther: 0,
  readHere: 0,
};

const ALL_THREADS = ['thread'];
const threadKey = (threadId: string | null): unknown[] => [...ALL_THREADS, threadId];

export function cachedThread(threadId: string): CachedThread | undefined {
  return queryClient.getQueryData(threadKey(threadId));
}

export function cachedThreadIds(): string[] {
  return queryClient
    .getQueriesData({ queryKey: ALL_THREADS })
    .map(([[, threadId]]) => threadId as string);
}

function change(threadId: string, edit: (cached: CachedThread) => Partial<CachedThread>): void {
  const state = queryClient.getQueryState<CachedThread>(threadKey(threadId));
  // A write would wipe out the refusal that keeps a withdrawn thread from being shown or saved.
  if (!state?.data || isWithdrawn(state.error)) return;
  queryClient.setQueryData(threadKey(threadId), { ...state.data, ...edit(state.data) });
}

/** A range, joined to whatever is cached by the time it arrives. */
async function fetchMessages(
  threadId: string,
  range: MessageRange,
  signal?: AbortSignal,
): Promise<CachedThread> {
  const fresh = await call(
    chatApi.messages,
    { params: { id: threadId }, query: range },
    { signal },
  );
  const cached = cachedThread(threadId) ?? EMPTY_THREAD;
  return {
    ...cached,
    ...mergeSlices(cached, fresh),
    readByMe: Math.max(fresh.readByMe, cached.readByMe),
    readByOther: Math.max(fresh.readByOther, cached.readByOther),
  };
}

export function threadQuery(threadId: string | null): UseQueryOptions<CachedThread> {
  return {
    queryKey: threadKey(threadId),
    meta: { topics: chatApi.messages.topics },
    // From the first number cached, not the last, so that a removed message goes from here too.
    queryFn: threadId
      ? ({ signal }) => fetchMessages(threadId, { after: cachedThread(threadId)?.after }, signal)
      : skipToken,
  };
}

/** So that the latest chats open at once, and without a connection. */
export function saveLatestChats(chats: ChatSummary[]): void {
  for (const { threadId, last } of chats.slice(0, CHATS_SAVED_AHEAD)) {
    const isUpToDate = cachedThread(threadId)?.items.at(-1)?.sentAt === last?.sentAt;
    if (!isUpToDate) void queryClient.prefetchQuery(threadQuery(threadId));
  }
}

export async function loadOlderMessages(threadId: string): Promise<void> {
  const longer = await fetchMessages(threadId, { upTo: cachedThread(threadId)?.after });
  change(threadId, () => longer);
}

export function forgetOlderMessages(threadId: string): void {
  change(threadId, (cached) => newestOf(cached, KEPT_WHEN_CLOSED));
}

/** A message whose number doesn't follow on means that some were missed, and those are fetched. */
export function cacheMessage(message: Message): void {
  const queryKey = threadKey(message.threadId);
  const fresh = sliceOf(message);
  const cached = cachedThread(message.threadId) ?? EMPTY_THREAD;
  if (slicesTouch(cached, fresh)) {
    queryClient.setQueryData(queryKey, { ...cached, ...mergeSlices(cached, fresh) });
  } else {
    reload({ queryKey });
  }
}

export function cacheReadMark(
  threadId: string,
  mark: 'readHere' | 'readByMe' | 'readByOther',
  number: number,
): void {
  change(threadId, (cached) => ({ [mark]: Math.max(cached[mark], number) }));
}
