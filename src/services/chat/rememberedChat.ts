import type { Chat, Destination } from '@core/api/chat';
import { requestFor } from '@core/api/endpoint';
import type { Person } from '@core/api/fields';
import { playersApi } from '@core/api/players';
import { queryClient } from '../api/cache';
import { savedChats } from './listCache';

function savedProfile(id: string): Person | undefined {
  return queryClient.getQueryData([requestFor(playersApi.profile, { params: { id } }).url]);
}

/** What the saved chat list, or else the player's saved profile, says of a chat never opened here. */
export function rememberedChat(at: Destination): Chat | undefined {
  const listed = savedChats().find(({ threadId, other }) =>
    'threadId' in at ? threadId === at.threadId : other.id === at.playerId,
  );
  const other = listed?.other ?? ('playerId' in at ? savedProfile(at.playerId) : undefined);
  return (
    other && {
      threadId: listed?.threadId ?? null,
      other,
      game: listed?.game ?? null,
      blockableId: other.id,
      closedReason: null,
      isBlockedByMe: false,
    }
  );
}
