/** A player's booked fixtures, in the shape of any other planned match. */
import type { Invite } from '@core/api/invites';
import { namedEntry } from '@core/api/tournamentShapes';
import { SIDES } from '@core/scoring';
import { mapValues, partition } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { nameEntry } from '../tournaments/naming';
import { limitText } from '../visibility/text/limitText';
import { bookingsOf, type BookedFixture } from './bookings';

const namedSides = z.object({ a: namedEntry, b: namedEntry }).partial();
const lineUps = z.array(namedSides);

function toPlannedMatch(
  player: Viewer,
  { event, ...booking }: BookedFixture,
  sides: z.infer<typeof namedSides>,
): Invite {
  const participants = SIDES.flatMap((side) =>
    (sides[side]?.players ?? []).map((person) => ({
      ...person,
      side,
      answer: 'accepted' as const,
      isHost: false,
      wantsMove: false,
      isRegular: false,
      queueNo: null,
    })),
  );
  const [[me], others] = partition(participants, ({ id }) => id === player.id);
  return {
    id: booking.id,
    version: 1,
    status: 'accepted',
    isCancelled: false,
    sport: event.sport,
    discipline: event.discipline,
    startsAt: booking.startsAt.toISOString(),
    city: { id: event.cityId, name: event.cityName, timeZone: event.timeZone },
    town: event.town,
    court: null,
    note: '',
    me,
    others,
    opening: null,
    proposal: null,
    hasResult: booking.hasResult,
    fixture: {
      tournamentId: event.id,
      no: booking.no,
      eventName: event.fullName,
      isBooked: true,
      venue: event.venue,
      court: booking.court,
      takesResult: event.playersEnterResults,
    },
  };
}

export async function loadBookedFixtures(
  ctx: Context,
  player: Viewer,
  since: Date,
): Promise<Invite[]> {
  const mine = await bookingsOf(ctx, player, since);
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
