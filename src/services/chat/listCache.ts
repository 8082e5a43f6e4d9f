/** The chat list as the device holds it. */
import { chatApi, type ChatSummary } from '@core/api/chat';
import type { Page } from '@core/api/fields';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../api/cache';
import { reloader } from '../live/reloader';

type SavedList = InfiniteData<Page<ChatSummary>>;

const LIST_KEY = [chatApi.list.path, 'pages'];
const UNREAD_KEY = [chatApi.unread.path];

export const reloadChatList = reloader({
  predicate: ({ queryKey: [url] }) => url === LIST_KEY[0] || url === UNREAD_KEY[0],
});

export function savedChats(): ChatSummary[] {
  return queryClient.getQueryData<SavedList>(LIST_KEY)?.pages.flatMap(({ items }) => items) ?? [];
}

/** Takes a chat's count off the list and the badge, without waiting for the server. */
export function showAsRead(threadId: string): void {
  const read = savedChats().find((chat) => chat.threadId === threadId);
  if (!read?.unread) return;
  const cleared = (page: Page<ChatSummary>): Page<ChatSummary> => ({
    ...page,
    items: page.items.map((chat) => (chat === read ? { ...chat, unread: 0 } : chat)),
  });
  queryClient.setQueryData<SavedList>(
    LIST_KEY,
    (list) => list && { ...list, pages: list.pages.map(cleared) },
  );
  queryClient.setQueryData<{ count: number }>(
    UNREAD_KEY,
    (badge) => badge && { count: Math.max(badge.count - read.unread, 0) },
  );
}
