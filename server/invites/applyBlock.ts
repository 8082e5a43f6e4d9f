import { canSparePlayer } from '@core/invites';
import { sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Context } from '../context';
import type { ViewerRef } from '../visibility/reach';
import { disconnect } from './contacts/connect';
import { sayOut } from './games/inOrOut';
import { announce } from './news';
import { dropPlayer, seatOf } from './places';
import { settleProposal } from './proposals';
import type { LockedInvite } from './load';
import { isAdmitted, type InviteRow } from './read';
import { invites, seats } from './tables';
import { lockComing, withdrawQuietly } from './withdraw';

/** A block is silent, so to the player it looks like any cancellation. */
async function removeBlocked(
  ctx: Context,
  host: ViewerRef,
  row: InviteRow,
  playerId: string,
): Promise<void> {
  await dropPlayer(ctx, row, playerId);
  const agreedIds = row.players.filter(({ isAgreed }) => isAgreed).map(({ id }) => id);
  const [removed, staying] = partition(agreedIds, (id) => id === playerId);
  if (removed.length > 0) {
    await announce(ctx, row, host.id, 'inviteCancelled', {
      toIds: removed,
      link: '/schedule',
    });
    if (!row.opening?.isGroup) await announce(ctx, row, host.id, 'placeFreed', { toIds: staying });
  }
  await settleProposal(ctx, host, row);
}

async function separate(
  ctx: Context,
  blocker: ViewerRef,
  otherId: string,
  { row, invite }: LockedInvite,
): Promise<void> {
  const [me, other] = [seatOf(row, blocker.id)!, seatOf(row, otherId)];
  if (!other) return;
  if (me.isHost && canSparePlayer(invite)) return removeBlocked(ctx, blocker, row, otherId);
  // Nobody loses their place to a request that they can't see.
  if (isAdmitted(me) && !isAdmitted(other)) return dropPlayer(ctx, row, otherId);
  // Nor their weekly game to someone who plays in it once.
  if (me.isRegular && !other.isRegular) return sayOut(ctx, blocker, row);
  await withdrawQuietly(ctx, blocker, { row, invite });
}

/** What a block undoes: the connection or request between the two, and their matches still to come. */
export async function applyBlock(ctx: Context, blocker: ViewerRef, otherId: string): Promise<void> {
  await disconnect(ctx, blocker, otherId);
  const isShared = sql`exists (select from ${seats} participant
    join ${invites} on invites.id = participant.invite_id
    where participant.invite_id = seats.invite_id and participant.user_id = ${otherId}
      and (participant.answer <> 'declined' or invites.is_group))`;
  for await (const locked of lockComing(ctx, blocker, isShared))
    await separate(ctx, blocker, otherId, locked);
}
