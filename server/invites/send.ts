import { Refusal } from '@core/api/errors';
import type { InviteForm } from '@core/api/invites';
import {
  ANSWERS_WITH_PLACE,
  everyGuest,
  extraPlayerRefusal,
  guestProblem,
  sideWithRoom,
  stillIn,
} from '@core/invites';
import { t } from '@core/language';
import type { Side } from '@core/scoring';
import { firstName } from '@core/text';
import { and, eq, inArray, not } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { blockedWith, reachable } from '../visibility/reach';
import { createPlan, INVITE_ALLOWANCE } from './createPlan';
import { cannotPlayTogether, readmit, requireGender } from './games/admission';
import { announce, idsOf } from './news';
import { changePlacesLeft, noRoomRefusal } from './places';
import { lockInvite } from './load';
import type { InviteRow } from './read';
import { requirePlayers } from './requirePlayers';
import { invites, seats } from './tables';

async function requireInvitable(
  ctx: Context,
  host: Viewer,
  row: InviteRow,
  playerIds: string[],
  purpose: 'approach' | 'reply',
): Promise<void> {
  await requirePlayers(ctx, host, purpose, playerIds);
  // A note is a message, and must not get round "only connections may message me".
  const takesNoMessage = and(inArray(users.id, playerIds), not(reachable(host, 'message')));
  if (row.note && purpose === 'approach' && (await ctx.db.$count(users, takesNoMessage)) > 0) {
    throw new Refusal(
      'forbidden',
      t('They only take messages from connections, so their invite can’t have a note.'),
      'note',
    );
  }

  // Also what a second try meets when the answer to the first was lost.
  const [twice] = await ctx.db
    .select({ name: users.name })
    .from(invites)
    .innerJoin(seats, eq(seats.inviteId, invites.id))
    .innerJoin(users, eq(users.id, seats.userId))
    .where(
      and(
        eq(invites.hostId, host.id),
        eq(invites.startsAt, row.startsAt),
        not(invites.isCancelled),
        inArray(seats.userId, playerIds),
        inArray(seats.answer, ANSWERS_WITH_PLACE),
      ),
    );
  if (twice)
    throw new Refusal(
      'conflict',
      t('You’ve already invited {name} for this time.', { name: firstName(twice.name) }),
    );
}

async function inviteGuests(
  ctx: Context,
  host: Viewer,
  row: InviteRow,
  guests: { userId: string; side: Side }[],
  purpose: 'approach' | 'reply',
): Promise<void> {
  const guestIds = guests.map(({ userId }) => userId);
  if (guestIds.includes(host.id))
    throw new Refusal('invalid', t('You can’t invite yourself.'), 'opponentIds');
  await requireInvitable(ctx, host, row, guestIds, purpose);
  const blockedIds = await blockedWith(
    ctx,
    [...guestIds, ...row.players.map(({ id }) => id)],
    guestIds,
  );
  // Whoever is Out of an open match may come back.
  const playing = [...guestIds, ...idsOf(row.opening ? row.players : stillIn(row.players))];
  if (playing.some((id) => blockedIds.includes(id))) throw cannotPlayTogether();
  await ctx.db
    .delete(seats)
    .where(and(eq(seats.inviteId, row.id), inArray(seats.userId, [...guestIds, ...blockedIds])));
  await ctx.db.insert(seats).values(
    guests.map((guest) => ({
      ...guest,
      inviteId: row.id,
      answer: 'waiting' as const,
      startsAt: row.startsAt,
      box: 'received' as const,
      listedAt: ctx.now,
      isSeen: false,
    })),
  );
  await announce(ctx, row, host.id, 'inviteSent', {
    toIds: guestIds,
    isUrgent: false,
  });
}

/** Returns the invite's id. In a chat that already exists, or for a fixture, the purpose is `reply`. */
export async function sendInvite(
  ctx: Context,
  host: Viewer,
  form: InviteForm & { fixtureId?: string },
  purpose: 'approach' | 'reply' = 'approach',
): Promise<string> {
  const problem = guestProblem(form, form.discipline);
  if (problem) throw new Refusal('invalid', problem, 'opponentIds');
  const row = await createPlan(ctx, host, form);
  const guests = everyGuest(form).map((userId) => ({
    userId,
    side: userId === form.partnerId ? ('a' as const) : ('b' as const),
  }));
  await inviteGuests(ctx, host, row, guests, purpose);
  return row.id;
}

export async function inviteExtraPlayer(
  ctx: Context,
  host: Viewer,
  inviteId: string,
  userId: string,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, host.id);
  const { row, invite } = await lockInvite(ctx, host, inviteId);
  const refusal = extraPlayerRefusal(invite, ctx.now);
  if (refusal) throw refusal;
  await inviteGuests(ctx, host, row, [{ userId, side: sideWithRoom(row.players) }], 'approach');
  const noRoom = noRoomRefusal(row, await requireGender(ctx, row.opening, userId));
  if (noRoom) throw noRoom;
  await readmit(ctx, row, userId);
  await changePlacesLeft(ctx, row, -1);
}
