import { Refusal } from '@core/api/errors';
import type { InviteForm, PlanForm } from '@core/api/invites';
import {
  extraPlayerRefusal,
  INVITES_PER_DAY,
  sideWithRoom,
  timeRefusal,
  type Opening,
  type Side,
} from '@core/invites';
import { firstName } from '@core/text';
import { and, eq, inArray, ne, not } from 'drizzle-orm';
import { compact, pick, uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import { requireCity } from '../cities/lookup';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import { reachable } from '../visibility/reach';
import { announce } from './news';
import { changePlacesLeft } from './places';
import { loadInviteRow, lockInvite, type InviteRow } from './read';
import { requirePlayers } from './requirePlayers';
import { invites, seats } from './tables';

export const INVITE_ALLOWANCE: Allowance = {
  name: 'invites',
  uses: INVITES_PER_DAY,
  minutes: MINUTES_IN_DAY,
  reason: 'You’ve arranged a lot of matches today. Try again tomorrow.',
};

/** Creates an invite that so far holds only its host. */
export async function createPlan(
  ctx: Context,
  host: Viewer,
  form: PlanForm,
  opening?: Opening,
): Promise<InviteRow> {
  const startsAt = new Date(form.startsAt);
  const refusal = timeRefusal(startsAt, ctx.now);
  if (refusal) throw refusal;
  await spendAllowance(ctx, INVITE_ALLOWANCE, host.id);
  await requirePickableCourt(ctx, form.courtId);
  const city = form.cityId ? await requireCity(ctx, form.cityId) : host.city;
  const [{ id }] = await ctx.db
    .insert(invites)
    .values({
      ...pick(form, ['sport', 'discipline', 'courtId', 'note']),
      ...opening,
      startsAt,
      hostId: host.id,
      cityId: city.id,
      pool: host.pool,
      createdAt: ctx.now,
    })
    .returning({ id: invites.id });
  await ctx.db.insert(seats).values({
    inviteId: id,
    userId: host.id,
    side: 'a',
    answer: 'accepted',
    startsAt,
    box: 'sent',
    listedAt: ctx.now,
    isSeen: true,
  });
  ctx.tell([host.id], { type: 'changed' });
  return loadInviteRow(ctx, id);
}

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
      'They only take messages from connections, so their invite can’t have a note.',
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
        ne(seats.answer, 'declined'),
      ),
    );
  if (twice)
    throw new Refusal('conflict', `You’ve already invited ${firstName(twice.name)} for this time.`);
}

async function seatGuests(
  ctx: Context,
  host: Viewer,
  row: InviteRow,
  guests: { userId: string; side: Side }[],
  purpose: 'approach' | 'reply',
): Promise<void> {
  const guestIds = guests.map(({ userId }) => userId);
  if (guestIds.includes(host.id))
    throw new Refusal('invalid', 'You can’t invite yourself.', 'opponentIds');
  await requireInvitable(ctx, host, row, guestIds, purpose);
  await ctx.db
    .delete(seats)
    .where(and(eq(seats.inviteId, row.id), inArray(seats.userId, guestIds)));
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
  await announce(ctx, row, host.id, '{name} invited you to play on {when}.', guestIds);
}

/** Returns the invite's id. Inside a chat that already exists, the purpose is `reply`. */
export async function sendInvite(
  ctx: Context,
  host: Viewer,
  { opponentIds, partnerId, ...plan }: InviteForm,
  purpose: 'approach' | 'reply' = 'approach',
): Promise<string> {
  const guestIds = compact([...opponentIds, partnerId]);
  if (guestIds.length === 0) throw new Refusal('invalid', 'Choose who to invite.', 'opponentIds');
  if (uniq(guestIds).length < guestIds.length)
    throw new Refusal('invalid', 'Each player can take only one place.', 'opponentIds');
  if (plan.discipline === 'singles' && (partnerId || opponentIds.length > 1))
    throw new Refusal('invalid', 'Singles is against one opponent.', 'opponentIds');

  const row = await createPlan(ctx, host, plan);
  const guests = guestIds.map((userId) => ({
    userId,
    side: userId === partnerId ? ('a' as const) : ('b' as const),
  }));
  await seatGuests(ctx, host, row, guests, purpose);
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
  await seatGuests(ctx, host, row, [{ userId, side: sideWithRoom(row.players) }], 'approach');
  await changePlacesLeft(ctx, row, -1);
}
