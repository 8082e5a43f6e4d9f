import { currentRound, settleDraw } from '@core/tournament';
import { dayIn } from '@core/time';
import { and, eq, sql } from 'drizzle-orm';
import { countBy, groupBy } from 'es-toolkit';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { matches } from '../../matches/tables';
import { announce, followersOf } from '../announce';
import { requireDraw } from '../phases';
import { loadEvent } from '../load';
import type { StoredEvent } from '../stored';
import { fixtures, HAS_DEADLINE, tournaments } from '../tables';

/** On the city's clock. */
const EARLIEST_TIME = '09:00';
/** The day after the deadline is the organiser's. */
const DAYS_LEFT = [7, 2, -1];
const EVENTS_AT_ONCE = 20;

async function remindPlayers(ctx: Context, event: StoredEvent, lastDay: string): Promise<void> {
  const logged = await ctx.db
    .select({ no: fixtures.no })
    .from(fixtures)
    .innerJoin(matches, eq(matches.fixtureId, fixtures.id))
    .where(and(eq(fixtures.tournamentId, event.id), sql`${fixtures.result} is null`));
  const sides = settleDraw(requireDraw(event)).outcomes.flatMap(({ state, a, b }, no) =>
    state === 'ready' && !logged.some((fixture) => fixture.no === no) ? [a, b] : [],
  );
  const toPlay = countBy(sides, String);
  const behind = event.entries.filter(({ id }) => id in toPlay);
  for (const [count, alike] of Object.entries(groupBy(behind, ({ id }) => toPlay[id]))) {
    const values = { count: Number(count), lastDay };
    await announce(ctx, event, { to: followersOf(alike), kind: 'matchesToPlay', values });
  }
}

/** Reminds players of unplayed matches as a round's deadline nears, and the organiser once it has passed. */
export async function remindOfDeadlines(ctx: Context): Promise<void> {
  const local = sql`(${ctx.now}::timestamptz at time zone ${cities.timeZone})`;
  const due = await ctx.db
    .select({ id: tournaments.id })
    .from(tournaments)
    .innerJoin(cities, eq(cities.id, tournaments.cityId))
    .where(
      sql`${HAS_DEADLINE} and ${local}::time >= ${EARLIEST_TIME} and exists (
        select from unnest(${sql.param(DAYS_LEFT)}::integer[]) days_left
        where round_days[cardinality(round_days)]::date - days_left
          between reminded_on + 1 and ${local}::date)`,
    )
    .limit(EVENTS_AT_ONCE)
    .for('no key update', { of: tournaments, skipLocked: true });
  for (const { id } of due) {
    const event = await loadEvent(ctx, id);
    const today = dayIn(event.timeZone, ctx.now);
    await ctx.db.update(tournaments).set({ remindedOn: today }).where(eq(tournaments.id, id));
    const round = currentRound(requireDraw(event));
    const lastDay = event.roundDays[round];
    if (today <= lastDay) await remindPlayers(ctx, event, lastDay);
    else {
      const values = { round: round + 1 };
      await announce(ctx, event, { to: [event.organiserId], kind: 'roundOver', values });
    }
  }
}
