/** Fixtures that an organiser gave a time. They are read from the draw, so they follow its every change. */
import type { Invite } from '@core/api/invites';
import { namedEntry } from '@core/api/tournamentShapes';
import { endOf } from '@core/schedule';
import { SIDES, type Side } from '@core/scoring';
import { isUnplayed } from '@core/tournament';
import { and, eq, sql } from 'drizzle-orm';
import { groupBy, mapValues, partition } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { invites, IS_AGREED, seats } from '../invites/tables';
import { lineUpOf } from '../tournaments/draws/lineUpOf';
import { nameEntry } from '../tournaments/naming';
import { readEvent } from '../tournaments/recent';
import { accountIdsOf, type StoredEntry, type StoredEvent } from '../tournaments/stored';
import { entryPlayers, fixtures } from '../tournaments/tables';
import { limitText } from '../visibility/text/limitText';

export const bookingColumns = {
  id: fixtures.id,
  tournamentId: fixtures.tournamentId,
  no: fixtures.no,
  court: fixtures.court,
  startsAt: sql`${fixtures.startsAt}`.mapWith(fixtures.startsAt),
};

/** A condition on `fixtures`. A time that all its players agreed later takes the booking's place. */
export const IS_NOT_REARRANGED = sql`not exists (select from ${invites}
  join ${seats} on seats.invite_id = invites.id
  where invites.fixture_id = fixtures.id group by invites.id having bool_and(${IS_AGREED}))`;

interface Booking {
  id: string;
  tournamentId: string;
  no: number;
  court: string;
  startsAt: Date;
}

export interface BookedFixture extends Booking {
  event: StoredEvent;
  wasPlayed: boolean;
  sides: Partial<Record<Side, StoredEntry>>;
}

/** Those of these bookings that are still to be played, or were, with whoever is known to be in them. */
export async function standingBookings(
  ctx: Context,
  bookings: Booking[],
): Promise<BookedFixture[]> {
  const standing: BookedFixture[] = [];
  for (const [id, own] of Object.entries(groupBy(bookings, (booking) => booking.tournamentId))) {
    const event = await readEvent(ctx, id);
    for (const booking of own) {
      const lineUp = lineUpOf(event, booking.no);
      const wasPlayed = lineUp?.state === 'entered' && endOf(booking) < ctx.now;
      if (lineUp && (wasPlayed || (isUnplayed(lineUp) && !event.isCutShort)))
        standing.push({ ...booking, event, wasPlayed, sides: lineUp.sides });
    }
  }
  return standing;
}

const namedSides = z.object({ a: namedEntry, b: namedEntry }).partial();
const lineUps = z.array(namedSides);

function toPlannedMatch(
  player: Viewer,
  { event, ...booking }: BookedFixture,
  sides: z.infer<typeof namedSides>,
): Invite {
  const seats = SIDES.flatMap((side) =>
    (sides[side]?.players ?? []).map((person) => ({
      ...person,
      side,
      answer: 'accepted' as const,
      isHost: false,
      wantsMove: false,
    })),
  );
  const [[me], others] = partition(seats, ({ id }) => id === player.id);
  return {
    id: booking.id,
    version: 1,
    status: 'accepted',
    isCancelled: false,
    sport: event.sport,
    discipline: event.discipline,
    startsAt: booking.startsAt.toISOString(),
    city: { id: event.cityId, name: event.cityName, timeZone: event.timeZone },
    court: null,
    note: '',
    me,
    others,
    opening: null,
    proposal: null,
    hasResult: booking.wasPlayed,
    fixture: {
      tournamentId: event.id,
      no: booking.no,
      eventName: event.name,
      isBooked: true,
      venue: event.venue,
      court: booking.court,
      takesResult: event.playersEnterResults,
    },
  };
}

const bookingsInMyEvents = preparedOnce((db) =>
  db
    .select(bookingColumns)
    .from(entryPlayers)
    .innerJoin(fixtures, eq(fixtures.tournamentId, entryPlayers.tournamentId))
    .where(
      and(
        eq(entryPlayers.userId, sql.placeholder('id')),
        sql`${fixtures.startsAt} >= ${sql.placeholder('since')}`,
        IS_NOT_REARRANGED,
      ),
    )
    .prepare('bookings_in_my_events'),
);

export async function loadBookedFixtures(
  ctx: Context,
  player: Viewer,
  since: Date,
): Promise<Invite[]> {
  const bookings = await bookingsInMyEvents(ctx.db).execute({ id: player.id, since });
  const mine = (await standingBookings(ctx, bookings))
    .filter(({ event }) => event.pool === player.pool)
    .filter(({ sides }) => accountIdsOf(Object.values(sides)).includes(player.id));
  if (mine.length === 0) return [];
  // A guest's name is limited here, while it is still known in which entry it was written.
  const named = await limitText(
    ctx,
    player,
    lineUps,
    mine.map(({ event, sides }) =>
      mapValues(sides, (entry) => entry && nameEntry(player, event, entry)),
    ),
  );
  return mine.map((fixture, at) => toPlannedMatch(player, fixture, named[at]));
}
