/** When and where fixtures are played. */
import { notFound, Refusal } from '@core/api/errors';
import { day as daySchema } from '@core/api/fields';
import type { BookingForm } from '@core/api/tournamentDraws';
import { t } from '@core/language';
import { instantAt, type Day } from '@core/time';
import { addsRounds, DrawReader, isUnplayed } from '@core/tournament';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { requireVersion } from '../../repeats/versions';
import { lockOwn } from '../access';
import { requireLiveDraw } from '../phases';
import { announce, followersIn, followersOf, refreshScreens, saveEvent } from '../announce';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';
import { fixturesAsAgreed } from './agreedTimes';
import { overrulePlans } from './callOffPlans';
import { moveRounds } from './postpone';

export interface FixtureAddress {
  id: string;
  no: number;
}

/** An event's dates are extended to hold all of its rounds. */
export function withRoundDays(
  event: StoredEvent,
  roundDays: Day[],
): Pick<StoredEvent, 'roundDays' | 'startDay' | 'endDay'> {
  const days = [event.startDay, event.endDay, ...roundDays].sort();
  if (!days.every((day) => daySchema.safeParse(day).success)) {
    throw new Refusal('invalid', t('Check the year.'), 'day');
  }
  return { roundDays, startDay: days[0], endDay: days[days.length - 1] };
}

export async function bookFixture(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
  { court, start, version }: BookingForm,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const draw = requireLiveDraw(event);
  if (!draw.fixtures[no]) throw notFound('match');
  const outcome = new DrawReader(draw).outcome(no);
  const earlier = (await fixturesAsAgreed(ctx, viewer, event)).find((own) => own.no === no);
  requireVersion(version, earlier?.bookingVersion ?? 0);
  const booking = {
    court,
    startsAt: start?.time ? instantAt(event.timeZone, start.day, start.time) : null,
    isPinned: Boolean(start?.time),
    plannedOn: start && !start.time ? start.day : null,
  };
  await ctx.db
    .insert(fixtures)
    .values({ tournamentId: id, no, ...booking })
    .onConflictDoUpdate({ target: [fixtures.tournamentId, fixtures.no], set: booking });
  refreshScreens(ctx, event);
  if (!isUnplayed(outcome)) return;
  const overrules = booking.startsAt
    ? +booking.startsAt !== Date.parse(earlier?.startsAt ?? '')
    : earlier?.isAgreed;
  if (overrules) await overrulePlans(ctx, id, no);
  const sides = event.entries.filter((entry) => [outcome.a, outcome.b].includes(entry.id));
  const at = booking.startsAt?.toISOString();
  const knownDay = earlier?.plannedOn ?? draw.roundDays[draw.fixtures[no].round] ?? event.startDay;
  const untimed =
    booking.plannedOn && booking.plannedOn !== knownDay ? 'fixtureRedated' : 'fixtureUntimed';
  const notice = { to: followersOf(sides), fixtureCourt: { id, name: court }, by: viewer };
  await announce(
    ctx,
    event,
    at
      ? { ...notice, kind: 'fixtureBooked', when: { at, timeZone: event.timeZone } }
      : { ...notice, kind: untimed },
  );
}

export async function setRoundDay(
  ctx: Context,
  viewer: Viewer,
  { id, round }: { id: string; round: number },
  { day, movesLaterRounds }: { day: Day; movesLaterRounds: boolean },
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const { roundDays, closedRounds } = requireLiveDraw(event);
  if (!roundDays[round]) throw notFound('round');
  if (day === roundDays[round]) return;
  if (closedRounds?.[round]) throw new Refusal('conflict', t('This round is closed.'));
  const isMoved = (at: number): boolean => at === round || (movesLaterRounds && at > round);
  // A deadline isn't the day that matches are played, so it takes none along.
  const moved = addsRounds(event)
    ? [...roundDays.slice(0, round), day]
    : await moveRounds(ctx, event, { from: roundDays[round], to: day, isMoved });
  await saveEvent(ctx, event, withRoundDays(event, moved));
  await announce(ctx, event, {
    to: followersIn(event),
    kind: 'roundMoved',
    values: { round: round + 1 },
    by: viewer,
  });
}
