import type { Chat } from '@core/api/chat';
import { notFound, Refusal } from '@core/api/errors';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { describePeople } from '../visibility/people';
import { toOther } from './other';
import { closedReason, findSeat, type ThreadMembership } from './seat';
import { requireMayStartChat } from './startChat';

export function toChat(viewer: Viewer, seat: ThreadMembership): Chat {
  if (!seat.other) throw notFound('chat');
  return {
    threadId: seat.threadId,
    other: toOther(viewer, seat.other),
    blockableId:
      seat.pool === viewer.pool && seat.other.pool === viewer.pool ? seat.other.id : null,
    closedReason: closedReason(viewer, seat),
    isBlockedByMe: seat.other.isBlockedByMe,
  };
}

/** Looking makes no thread, and the other player learns nothing of it. */
export async function describeChatWith(
  ctx: Context,
  viewer: Viewer,
  playerId: string,
): Promise<Chat> {
  const seat = await findSeat(ctx, viewer, { playerId });
  if (seat) return toChat(viewer, seat);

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
