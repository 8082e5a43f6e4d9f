/** When and where fixtures are played. */
import { notFound, Refusal } from '@core/api/errors';
import { day as daySchema } from '@core/api/fields';
import type { BookingForm } from '@core/api/tournamentDraws';
import { daysAfter, instantAt, type Day } from '@core/time';
import { isUnplayed, settleDraw } from '@core/tournament';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockOwn } from '../access';
import { requireLiveDraw } from '../phases';
import { announce, followersOf, refreshScreens, saveEvent } from '../announce';
import { stateOf, type StoredEvent } from '../stored';
import { fixtures } from '../tables';

export interface FixtureAddress {
  id: string;
  no: number;
}

/** An event's dates stretch to hold all of its rounds. */
export function withRoundDays(
  event: StoredEvent,
  roundDays: Day[],
): Pick<StoredEvent, 'roundDays' | 'startDay' | 'endDay'> {
  const days = [event.startDay, event.endDay, ...roundDays].sort();
  if (!days.every((day) => daySchema.safeParse(day).success)) {
    throw new Refusal('invalid', 'Check the year.', 'day');
  }
  return { roundDays, startDay: days[0], endDay: days[days.length - 1] };
}

export async function bookFixture(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
  { court, start }: BookingForm,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const outcome = settleDraw(requireLiveDraw(event)).outcomes[no];
  if (!outcome) throw notFound('match');
  const booking = { court, startsAt: start && instantAt(event.timeZone, start.day, start.time) };
  await ctx.db
    .insert(fixtures)
    .values({ tournamentId: id, no, ...booking })
    .onConflictDoUpdate({ target: [fixtures.tournamentId, fixtures.no], set: booking });
  refreshScreens(ctx, event);
  if (!isUnplayed(outcome)) return;
  const sides = event.entries.filter((entry) => [outcome.a, outcome.b].includes(entry.id));
  const at = booking.startsAt?.toISOString();
  await announce(ctx, event, {
    to: followersOf(sides),
    wording: `Your match in {event}: ${at ? '{when}' : 'no time yet'}, {fixtureCourt}.`,
    quotes: { fixtureCourt: { id, name: court } },
    when: at ? { at, timeZone: event.timeZone } : undefined,
    by: viewer,
  });
}

export async function setRoundDay(
  ctx: Context,
  viewer: Viewer,
  { id, round }: { id: string; round: number },
  { day, movesLaterRounds }: { day: Day; movesLaterRounds: boolean },
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const { roundDays } = requireLiveDraw(event);
  if (!roundDays[round]) throw notFound('round');
  const shift = differenceInCalendarDays(parseISO(day), parseISO(roundDays[round]));
  if (shift === 0) return;
  const moved = roundDays.map((old, at) =>
    at === round || (movesLaterRounds && at > round) ? daysAfter(old, shift) : old,
  );
  await saveEvent(ctx, event, withRoundDays(event, moved));
  await announce(ctx, event, {
    to: followersOf(event.entries.filter((entry) => stateOf(entry) === 'in')),
    wording: `Round ${round + 1} of {event} has a new date.`,
    by: viewer,
  });
}
