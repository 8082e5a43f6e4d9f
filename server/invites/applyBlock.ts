import { canSparePlayer, inviteLink } from '@core/invites';
import { sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Context } from '../context';
import { withdrawNotices } from '../notices/notify';
import type { ViewerRef } from '../visibility/reach';
import { disconnect } from './contacts/connect';
import { announce, isParticipantRow } from './news';
import { changePlacesLeft } from './places';
import { settleProposal } from './proposals';
import type { InviteRow } from './read';
import { seats } from './tables';
import { lockComing, withdrawQuietly } from './withdraw';

/** A block is silent, so to the guest it looks like any cancellation. */
async function removeGuest(
  ctx: Context,
  host: ViewerRef,
  row: InviteRow,
  guestId: string,
): Promise<void> {
  await ctx.db.delete(seats).where(isParticipantRow(row.id, guestId));
  await changePlacesLeft(ctx, row, 1);
  await withdrawNotices(ctx, [guestId], inviteLink(row.id));
  const agreedIds = row.players.filter(({ isAgreed }) => isAgreed).map(({ id }) => id);
  const [removed, staying] = partition(agreedIds, (id) => id === guestId);
  if (removed.length > 0) {
    await announce(ctx, row, host.id, 'inviteCancelled', {
      toIds: removed,
      link: '/schedule',
    });
    await announce(ctx, row, host.id, 'placeFreed', {
      toIds: staying,
    });
  }
  await settleProposal(ctx, host, row);
}

/** What a block undoes: the connection or request between the two, and their matches still to come. */
export async function applyBlock(ctx: Context, blocker: ViewerRef, otherId: string): Promise<void> {
  await disconnect(ctx, blocker, otherId);
  const isShared = sql`exists (select from ${seats} participant where participant.invite_id = seats.invite_id
    and participant.user_id = ${otherId} and participant.answer <> 'declined')`;
  for await (const locked of lockComing(ctx, blocker, isShared)) {
    const { row, invite } = locked;
    if (invite.me?.isHost && canSparePlayer(invite)) await removeGuest(ctx, blocker, row, otherId);
    else await withdrawQuietly(ctx, blocker, locked);
  }
}
