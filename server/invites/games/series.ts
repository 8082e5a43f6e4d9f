/** A weekly game has one date to come. The next is made when that one starts or is skipped. */
import { inviteLink, MOST_EMPTY_WEEKS, nextWeeklyDay, skippedDaysToCome } from '@core/invites';
import { isImminent } from '@core/schedule';
import { instantAt, wallTimeIn, type Day } from '@core/time';
import { and, eq, inArray, lte, ne, not } from 'drizzle-orm';
import { omit, without } from 'es-toolkit';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { connectedTo } from '../../visibility/reach';
import { idsOf, tellPlayers, whenOf } from '../news';
import { lockInviteRow } from '../load';
import type { InviteRow } from '../read';
import { gameGuests, invites, regulars, seats, weeklyGames } from '../tables';
import { placesKeptWeekly } from './guests';

const GAMES_PER_SWEEP = 200;

type StoredInvite = typeof invites.$inferSelect;

/** Its players are its first regulars, but for those whose invite or request is unanswered. */
export async function startSeries({ db, now }: Context, row: InviteRow): Promise<void> {
  const { gameId, places } = row.opening!;
  await db.update(invites).set({ seriesId: gameId }).where(eq(invites.id, row.id));
  await db.insert(weeklyGames).values({
    ...wallTimeIn(row.city.timeZone, row.startsAt),
    id: gameId,
    courtId: row.court?.id,
    places,
  });
  const first = row.players.filter(
    ({ isHost, answer }) => isHost || (answer !== 'waiting' && answer !== 'requested'),
  );
  await db.insert(regulars).values(first.map(({ id }) => ({ gameId, userId: id, since: now })));
}

/** Its latest date stands, and is its last. */
export async function endSeries(ctx: Context, row: InviteRow): Promise<void> {
  if (!row.opening?.weekly) return;
  await ctx.db.delete(weeklyGames).where(eq(weeklyGames.id, row.opening.gameId));
  const hasLapsed = row.startsAt <= ctx.now;
  const told = row.players.filter(({ isRegular, isHost }) => isRegular && (hasLapsed || !isHost));
  await notify(ctx, idsOf(told), {
    kind: 'weeklyGameEnded',
    when: whenOf(row),
    link: inviteLink(row.id),
  });
}

/** Each date of a youth's game is for its host's connections only. */
async function dropUnconnected(ctx: Context, { seriesId, hostId }: StoredInvite): Promise<void> {
  const dropped = await ctx.db
    .delete(regulars)
    .where(
      and(
        eq(regulars.gameId, seriesId!),
        ne(regulars.userId, hostId),
        not(connectedTo({ id: hostId }, regulars.userId)),
      ),
    )
    .returning({ id: regulars.userId });
  await notify(ctx, idsOf(dropped), {
    kind: 'noLongerRegular',
    actorId: hostId,
    link: '/schedule',
  });
}

/** The host is In until they say otherwise. */
export async function askRegulars(
  ctx: Context,
  date: StoredInvite,
  timeZone: string,
  kind: 'regularAsked' | 'regularAskedAfterAll',
): Promise<void> {
  if (date.pool === 'youth') await dropUnconnected(ctx, date);
  const all = await ctx.db
    .select({ id: regulars.userId })
    .from(regulars)
    .where(eq(regulars.gameId, date.seriesId!));
  const askedIds = without(idsOf(all), date.hostId);
  const seat = {
    inviteId: date.id,
    side: 'a',
    startsAt: date.startsAt,
    listedAt: ctx.now,
  } as const;
  const asked = { ...seat, answer: 'asked', box: 'received', isSeen: false } as const;
  await ctx.db
    .insert(seats)
    .values([
      { ...seat, userId: date.hostId, answer: 'accepted', box: 'sent', isSeen: true },
      ...askedIds.map((userId) => ({ ...asked, userId })),
    ]);
  await notify(ctx, askedIds, {
    kind,
    isUrgent: isImminent(date, ctx.now),
    when: { at: date.startsAt.toISOString(), timeZone },
    link: inviteLink(date.id),
  });
}

/** Makes `day` the game's coming week, and returns what that week's date starts with. */
export async function freshDate(
  { db, now }: Context,
  row: InviteRow,
  day: Day,
): Promise<Pick<StoredInvite, 'version' | 'startsAt' | 'courtId' | 'placesLeft'>> {
  const { gameId, weekly } = row.opening!;
  const { timeZone } = row.city;
  const [usual] = await db
    .update(weeklyGames)
    .set({ day, skippedDays: without(skippedDaysToCome(timeZone, weekly!, now), day) })
    .where(eq(weeklyGames.id, gameId))
    .returning();
  return {
    // So that a yes to one date, sent by the game's link, can't be taken for a yes to another.
    version: row.version + 1,
    startsAt: instantAt(timeZone, day, usual.time),
    courtId: usual.courtId,
    placesLeft: usual.places - placesKeptWeekly(row),
  };
}

/** Does nothing unless this is the latest date of a game that repeats, and has started or is skipped. */
export async function openNextDate(ctx: Context, inviteId: string): Promise<void> {
  const { db, now } = ctx;
  const row = await lockInviteRow(ctx, inviteId);
  if (row.opening?.weekly?.comingId !== inviteId || (row.startsAt > now && !row.isCancelled))
    return;
  const isGame = eq(weeklyGames.id, row.opening.gameId);
  const [usual] = await db.select().from(weeklyGames).where(isGame);
  const wasWanted = row.players.some(({ isAgreed }) => isAgreed);
  const emptyWeeks = wasWanted || row.isCancelled ? 0 : usual.emptyWeeks + 1;
  if (emptyWeeks >= MOST_EMPTY_WEEKS) return endSeries(ctx, row);

  const { timeZone } = row.city;
  const day = nextWeeklyDay(timeZone, usual, now);
  const guests = row.opening.guests.filter(({ isRegular }) => isRegular);
  await db.update(weeklyGames).set({ emptyWeeks }).where(isGame);
  const [last] = await db
    .update(invites)
    .set({ hasNextDate: true })
    .where(eq(invites.id, inviteId))
    .returning();
  const [next] = await db
    .insert(invites)
    .values({
      ...omit(last, ['id', 'isCancelled', 'hasNextDate']),
      ...(await freshDate(ctx, row, day)),
      createdAt: now,
    })
    .returning();
  for (const { name, addedById } of guests)
    await db.insert(gameGuests).values({ inviteId: next.id, name, addedById, isRegular: true });
  await askRegulars(ctx, next, timeZone, 'regularAsked');
  tellPlayers(ctx, row);
}

/** Of every weekly game whose latest date has started, or only of one regular's. */
export async function openDueDates(ctx: Context, regularId?: string): Promise<void> {
  const { db, now } = ctx;
  const games = regularId
    ? db.select({ id: regulars.gameId }).from(regulars).where(eq(regulars.userId, regularId))
    : db.select({ id: weeklyGames.id }).from(weeklyGames);
  const due = await db
    .select({ id: invites.id })
    .from(invites)
    .where(
      and(inArray(invites.seriesId, games), not(invites.hasNextDate), lte(invites.startsAt, now)),
    )
    .orderBy(invites.seriesId)
    .limit(GAMES_PER_SWEEP);
  for (const { id } of due) await openNextDate(ctx, id);
}
