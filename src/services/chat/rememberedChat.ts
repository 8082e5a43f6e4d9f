import { chatApi, type Chat, type ChatSummary, type Destination } from '@core/api/chat';
import { requestFor } from '@core/api/endpoint';
import type { Page, Person } from '@core/api/fields';
import { playersApi } from '@core/api/players';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../api/cache';

function savedProfile(id: string): Person | undefined {
  return queryClient.getQueryData([requestFor(playersApi.profile, { params: { id } }).url]);
}

/** What the saved chat list, or else the player's saved profile, says of a chat never opened here. */
export function rememberedChat(at: Destination): Chat | undefined {
  const listed = queryClient
    .getQueryData<InfiniteData<Page<ChatSummary>>>([chatApi.list.path, 'pages'])
    ?.pages.flatMap(({ items }) => items)
    .find(({ threadId, other }) =>
      'threadId' in at ? threadId === at.threadId : other.id === at.playerId,
    );
  const other = listed?.other ?? ('playerId' in at ? savedProfile(at.playerId) : undefined);
  return (
    other && {
      threadId: listed?.threadId ?? null,
      other,
      blockableId: other.id,
      closedReason: null,
      isBlockedByMe: false,
    }
  );
}
