import type { Day } from '@core/time';
import { whyNotPlayedOn, type FixtureView } from '@core/tournament';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { invites } from '../../invites/tables';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';

/** `whyNotPlayedOn`, for a fixture whose players may have planned a time of their own. */
export async function whyNotThatDay(
  { db, now }: Context,
  day: Day,
  fixture: FixtureView,
  event: StoredEvent,
): Promise<string | null> {
  const reason = whyNotPlayedOn(day, fixture, event, now);
  if (!reason) return null;
  const plans = await db
    .select({ startsAt: invites.startsAt })
    .from(fixtures)
    .innerJoin(invites, and(eq(invites.fixtureId, fixtures.id), not(invites.isCancelled)))
    .where(and(eq(fixtures.tournamentId, event.id), eq(fixtures.no, fixture.no)));
  const wasPlanned = plans.some(
    ({ startsAt }) =>
      !whyNotPlayedOn(
        day,
        { ...fixture, playedOn: null, startsAt: startsAt.toISOString() },
        event,
        now,
      ),
  );
  return wasPlanned ? null : reason;
}
