/** How a change to an invite reaches its players. */
import { inviteLink, stillIn } from '@core/invites';
import type { LocalInstant } from '@core/notices';
import { isImminent } from '@core/schedule';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import type { KindAbout } from '../notices/kinds';
import { notify } from '../notices/notify';
import { markLinksSeen } from '../seen';
import type { InviteRow, PlayerRow } from './read';
import { seats } from './tables';

export const isParticipantRow = (inviteId: string, userId: string): SQL | undefined =>
  and(eq(seats.inviteId, inviteId), eq(seats.userId, userId));

export const whenOf = ({ startsAt, city }: InviteRow): LocalInstant => ({
  at: startsAt.toISOString(),
  timeZone: city.timeZone,
});

export type InviteNoticeKind =
  KindAbout<'when' | 'actorId'> | 'placeFreed' | 'matchTimeChanged' | 'matchCourtChanged';

export const idsOf = (players: { id: string }[]): string[] => players.map(({ id }) => id);

/** Refreshes the open apps of everyone in a match. */
export function tellPlayers(ctx: Context, row: InviteRow, ...otherIds: string[]): void {
  ctx.tell(union(idsOf(row.players), otherIds), { type: 'changed' });
}

/** In a group's game, only the host hears of each coming and going. */
function concernedBy(kind: InviteNoticeKind, { opening, players }: InviteRow): PlayerRow[] {
  if (!opening?.isGroup) return opening && kind === 'inviteCancelled' ? players : stillIn(players);
  const isAboutOne = kind === 'playerJoined' || kind === 'playerLeft';
  return players.filter(({ isHost }) => isHost || !isAboutOne);
}

interface Delivery {
  /** All whom it concerns, unless given. */
  toIds?: string[];
  isUrgent?: boolean;
  link?: string;
}

/** Leaves a notice for the actor's fellow players, and refreshes everyone's apps. */
export async function announce(
  ctx: Context,
  row: InviteRow,
  actorId: string,
  kind: InviteNoticeKind,
  {
    toIds = idsOf(concernedBy(kind, row)),
    isUrgent = isImminent(row, ctx.now),
    link = inviteLink(row.id),
  }: Delivery = {},
): Promise<void> {
  await markLinksSeen(ctx, actorId, [inviteLink(row.id)]);
  await notify(
    ctx,
    toIds.filter((id) => id !== actorId),
    {
      kind,
      actorId,
      link,
      // A block calls off a match, and the other player must not be left waiting at the court.
      crossesBlocks: true,
      when: whenOf(row),
      isUrgent,
    },
  );
  const untoldIds = row.opening ? difference(idsOf(row.players), toIds) : [];
  ctx.tell(union([actorId], untoldIds), { type: 'changed' });
}

const listAsNew = preparedQuery(
  (db, { inviteId, actorId, now }: Given<{ inviteId: string; actorId: string; now: Date }>) =>
    db
      .update(seats)
      .set({ listedAt: now, isSeen: false })
      .where(and(eq(seats.inviteId, inviteId), eq(seats.box, 'sent'), ne(seats.userId, actorId))),
);

/** Puts the invite at the top of the proposer's Sent list, as new. */
export async function flagAnswer(
  { db, now }: Context,
  inviteId: string,
  actorId: string,
): Promise<void> {
  await listAsNew(db, { inviteId, actorId, now });
}
