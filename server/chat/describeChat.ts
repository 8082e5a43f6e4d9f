import type { Chat } from '@core/api/chat';
import { Refusal } from '@core/api/errors';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { describePeople } from '../visibility/people';
import { nameChat, toOther } from './other';
import { closedReason, findMembership, type ThreadMembership } from './membership';
import { requireMayStartChat } from './startChat';

export function toChat(viewer: Viewer, membership: ThreadMembership): Chat {
  const { threadId, pool, game, other } = membership;
  return {
    threadId,
    game,
    other: nameChat(membership, (row) => toOther(viewer, row)),
    blockableId: pool === viewer.pool && other?.pool === viewer.pool ? other.id : null,
    closedReason: closedReason(viewer, membership),
    isBlockedByMe: other?.isBlockedByMe ?? false,
  };
}

/** Looking makes no thread, and the other player learns nothing of it. */
export async function describeChatWith(
  ctx: Context,
  viewer: Viewer,
  playerId: string,
): Promise<Chat> {
  const membership = await findMembership(ctx, viewer, { playerId });
  if (membership) return toChat(viewer, membership);

  const reason = await requireMayStartChat(ctx, viewer, playerId).catch((error) => {
    if (error instanceof Refusal && error.code === 'forbidden') return error.reason;
    throw error;
  });
  const personOf = await describePeople(ctx, viewer, [playerId]);
  return {
    threadId: null,
    game: null,
    other: personOf(playerId),
    blockableId: playerId,
    closedReason: reason ?? null,
    isBlockedByMe: false,
  };
}
