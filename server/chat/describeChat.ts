import type { Chat } from '@core/api/chat';
import { notFound, Refusal } from '@core/api/errors';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { describePeople } from '../visibility/people';
import { toOther } from './other';
import { closedReason, findMembership, type ThreadMembership } from './membership';
import { requireMayStartChat } from './startChat';

export function toChat(viewer: Viewer, membership: ThreadMembership): Chat {
  if (!membership.other) throw notFound('chat');
  return {
    threadId: membership.threadId,
    other: toOther(viewer, membership.other),
    blockableId:
      membership.pool === viewer.pool && membership.other.pool === viewer.pool
        ? membership.other.id
        : null,
    closedReason: closedReason(viewer, membership),
    isBlockedByMe: membership.other.isBlockedByMe,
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
    other: personOf(playerId),
    blockableId: playerId,
    closedReason: reason ?? null,
    isBlockedByMe: false,
  };
}
