/** Writes a plan to the fixtures' bookings, and tells those whose match moved. */
import { isImminent } from '@core/schedule';
import { instantOfMinute, type PlacedFixture, type Slot } from '@core/tournament/order';
import { formatOf } from '@core/tournament';
import { and, gt, inArray, sql } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';
import type { Context } from '../../context';
import { notifyEach } from '../../notices/notify';
import { blockedWith } from '../../visibility/reach';
import { followersOf, refreshScreens, saveEvent } from '../announce';
import { overrulePlans } from '../draws/callOffPlans';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';
import type { BookedFixture } from './bookings';
import { writeOrder, type Order } from './storedOrder';

export interface Move extends BookedFixture {
  to: Slot;
}

export function movesIn(booked: BookedFixture[], plan: PlacedFixture[]): Move[] {
  return booked
    .map((fixture, at) => ({ ...fixture, to: plan[at] }))
    .filter((move) => move.to.start !== move.booked?.start || move.to.court !== move.booked.court);
}

const isSoon = ({ booked, to }: Move, now: Date): boolean =>
  [booked ?? to, to].some(({ start }) =>
    isImminent({ startsAt: instantOfMinute(start).toISOString() }, now),
  );

/** One notice each, however many of their matches moved. */
async function tellOfMoves(
  ctx: Context,
  organiserId: string,
  order: Order,
  moves: Move[],
): Promise<void> {
  const told = sortBy(moves, [({ to }) => to.start]).flatMap((move) => {
    const { a, b } = move.outcome;
    const sides = move.event.entries.filter(({ id }) => id === a || id === b);
    return followersOf(sides).map((userId) => ({ ...move, userId }));
  });
  if (told.length === 0) return;
  const byUser = groupBy(told, ({ userId }) => userId);
  const spared = [organiserId, ...(await blockedWith(ctx, Object.keys(byUser), [organiserId]))];
  const drafts = Object.values(byUser).map((own) => {
    const [{ userId, event, to }] = own;
    const notice = {
      userId,
      event,
      link: `/tournaments/${event.id}`,
      when: { at: instantOfMinute(to.start).toISOString(), timeZone: event.timeZone },
      fixtureCourt: { id: event.id, name: order.courts[to.court] },
      isUrgent: own.some((move) => isSoon(move, ctx.now)),
    };
    return own.length === 1
      ? { ...notice, kind: 'fixtureBooked' as const }
      : { ...notice, kind: 'fixturesBooked' as const, values: { count: own.length } };
  });
  await notifyEach(
    ctx,
    drafts.filter(({ userId }) => !spared.includes(userId)),
  );
}

/** The plan may have given away the slot of a match that was played ahead of its time. */
async function releaseUnusedSlots({ db, now }: Context, categories: StoredEvent[]): Promise<void> {
  const ids = categories.map(({ id }) => id);
  const wasPlayed = sql`jsonb_array_length(${fixtures.result} #> '{score,sets}') > 0`;
  await db
    .update(fixtures)
    .set({ court: '', startsAt: null, isPinned: false })
    .where(and(inArray(fixtures.tournamentId, ids), gt(fixtures.startsAt, now), wasPlayed));
}

export async function saveOrder(
  ctx: Context,
  categories: StoredEvent[],
  order: Order,
  moves: Move[],
): Promise<void> {
  const [event, ...others] = categories;
  const days = [event.startDay, event.endDay, ...order.days.map(({ day }) => day)].sort();
  await saveEvent(ctx, event, {
    startDay: days[0],
    endDay: days.at(-1),
    orderOfPlay: writeOrder({ ...order, version: order.version + 1 }, days[0]),
  });
  if (moves.length === 0) return;
  await releaseUnusedSlots(ctx, categories);
  await ctx.db
    .insert(fixtures)
    .values(
      moves.map(({ category, no, to, isPinned, pinned }) => ({
        tournamentId: category,
        no,
        court: order.courts[to.court],
        startsAt: instantOfMinute(to.start),
        isPinned: isPinned && pinned?.start === to.start,
      })),
    )
    .onConflictDoUpdate({
      target: [fixtures.tournamentId, fixtures.no],
      set: {
        court: sql`excluded.court`,
        startsAt: sql`excluded.starts_at`,
        isPinned: sql`excluded.is_pinned`,
        plannedOn: null,
      },
    });
  for (const league of categories.filter((category) => formatOf(category).isLeague)) {
    const retimed = moves.filter(
      (move) => move.event === league && move.to.start !== move.booked?.start,
    );
    await overrulePlans(ctx, league.id, ...retimed.map(({ no }) => no));
  }
  for (const category of others) refreshScreens(ctx, category);
  await tellOfMoves(ctx, event.organiserId, order, moves);
}
