/** Fixtures that an organiser gave a time. They are read from the draw, so they follow its every change. */
import { endOf } from '@core/schedule';
import { SIDES, type Side } from '@core/scoring';
import { isUnplayed } from '@core/tournament';
import { and, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { FIXTURE_HAS_RESULT } from '../invites/read';
import { invites, IS_AGREED_BY_ALL } from '../invites/tables';
import { lineUpOf } from '../tournaments/draws/lineUpOf';
import { readEvent } from '../tournaments/recent';
import type { StoredEntry, StoredEvent } from '../tournaments/stored';
import { entryPlayers, fixtures } from '../tournaments/tables';

export const bookingColumns = {
  id: fixtures.id,
  tournamentId: fixtures.tournamentId,
  no: fixtures.no,
  court: fixtures.court,
  startsAt: sql`${fixtures.startsAt}`.mapWith(fixtures.startsAt),
  hasResult: FIXTURE_HAS_RESULT,
};

/** A condition on `fixtures`. A time that all its players agreed later takes the booking's place. */
export const IS_NOT_REARRANGED = sql`not exists (select from ${invites}
  where invites.fixture_id = fixtures.id and ${IS_AGREED_BY_ALL})`;

interface Booking {
  id: string;
  tournamentId: string;
  no: number;
  court: string;
  startsAt: Date;
  hasResult: boolean;
}

export interface BookedFixture extends Booking {
  event: StoredEvent;
  sides: Partial<Record<Side, StoredEntry>>;
}

/** Those of these bookings that are still to be played, or were, with whoever is known to be in them. */
export function standingBookings(
  event: StoredEvent,
  bookings: Booking[],
  now: Date,
): BookedFixture[] {
  return bookings.flatMap((booking) => {
    const lineUp = lineUpOf(event, booking.no);
    if (!lineUp) return [];
    const wasPlayed = lineUp.state === 'entered' && endOf(booking) < now;
    const stands = wasPlayed || (isUnplayed(lineUp) && !event.isCutShort);
    return stands ? { ...booking, event, sides: lineUp.sides } : [];
  });
}

const myEventsWithBookings = preparedOnce((db) =>
  db
    .select({ id: entryPlayers.tournamentId, entryId: entryPlayers.entryId })
    .from(entryPlayers)
    .where(
      and(
        eq(entryPlayers.userId, sql.placeholder('id')),
        sql`exists (select from ${fixtures} where fixtures.tournament_id = entry_players.tournament_id
          and fixtures.starts_at >= ${sql.placeholder('since')})`,
      ),
    )
    .prepare('my_events_with_bookings'),
);

const bookingsByNumber = preparedOnce((db) =>
  db
    .select(bookingColumns)
    .from(fixtures)
    .where(
      and(
        eq(fixtures.tournamentId, sql.placeholder('id')),
        sql`${fixtures.no} = any(${sql.placeholder('numbers')})`,
        sql`${fixtures.startsAt} >= ${sql.placeholder('since')}`,
        IS_NOT_REARRANGED,
      ),
    )
    .prepare('bookings_by_number'),
);

export async function bookingsOf(
  ctx: Context,
  player: Viewer,
  since: Date,
): Promise<BookedFixture[]> {
  const mine: BookedFixture[] = [];
  for (const { id, entryId } of await myEventsWithBookings(ctx.db).execute({
    id: player.id,
    since,
  })) {
    const event = await readEvent(ctx, id);
    if (event.pool !== player.pool) continue;
    const isMine = (no: number): boolean =>
      SIDES.some((side) => lineUpOf(event, no)?.sides[side]?.id === entryId);
    const numbers = event.fixtures.flatMap(({ no, startsAt }) =>
      startsAt && isMine(no) ? no : [],
    );
    const bookings = await bookingsByNumber(ctx.db).execute({ id, numbers, since });
    mine.push(...standingBookings(event, bookings, ctx.now));
  }
  return mine;
}
