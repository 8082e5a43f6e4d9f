/** Moving a drawn event, or some of its rounds, by a number of days. What was played stays where it was. */
import { daysAfter, instantAt, wallTimeIn, type Day } from '@core/time';
import { isUnplayed, settleDraw } from '@core/tournament';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { requireDraw } from '../phases';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';

interface Move {
  from: Day;
  to: Day;
  isMoved: (round: number) => boolean;
}

/** Moves the unplayed fixtures that have a day of their own, at the same hour. Returns the rounds' new days. */
export async function moveRounds(
  { db }: Context,
  event: StoredEvent,
  { from, to, isMoved }: Move,
): Promise<Day[]> {
  const draw = requireDraw(event);
  const { outcomes } = settleDraw(draw);
  const days = differenceInCalendarDays(parseISO(to), parseISO(from));
  const moved = event.fixtures
    .filter(({ no }) => isUnplayed(outcomes[no]) && isMoved(draw.fixtures[no].round))
    .map(({ no, startsAt, plannedOn }) => {
      const start = startsAt ? wallTimeIn(event.timeZone, startsAt) : null;
      return {
        tournamentId: event.id,
        no,
        startsAt: start && instantAt(event.timeZone, daysAfter(start.day, days), start.time),
        plannedOn: plannedOn && daysAfter(plannedOn, days),
      };
    });
  if (moved.length > 0) {
    await db
      .insert(fixtures)
      .values(moved)
      .onConflictDoUpdate({
        target: [fixtures.tournamentId, fixtures.no],
        set: { startsAt: sql`excluded.starts_at`, plannedOn: sql`excluded.planned_on` },
      });
  }
  return draw.roundDays.map((day, round) => (isMoved(round) ? daysAfter(day, days) : day));
}

/** A new first day takes along every round that has a match left. */
export function moveWithFirstDay(ctx: Context, event: StoredEvent, to: Day): Promise<Day[]> {
  const draw = requireDraw(event);
  const { outcomes } = settleDraw(draw);
  const unfinished = new Set(
    draw.fixtures.filter((_, no) => isUnplayed(outcomes[no])).map(({ round }) => round),
  );
  return moveRounds(ctx, event, {
    from: event.startDay,
    to,
    isMoved: (round) => unfinished.has(round),
  });
}
