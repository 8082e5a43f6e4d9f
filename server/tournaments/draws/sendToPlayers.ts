import type { ResultForm } from '@core/api/tournamentDraws';
import { playerIdsOf, type LineUp } from '@core/matches';
import type { Side } from '@core/scoring';
import type { Day } from '@core/time';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { recordFixtureResult, withdrawFixtureResult } from '../../matches/fixtureResults';
import type { Match } from '../../matches/tables';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';

/** The players of two entries. */
export function lineUpBetween({ entries }: StoredEvent, entryIds: Record<Side, string>): LineUp {
  const playersOf = (side: Side): LineUp[Side] =>
    (entries.find(({ id }) => id === entryIds[side])?.players ?? []).map(({ account, name }) =>
      account ? { userId: account.id } : { guest: name },
    );
  return { a: playersOf('a'), b: playersOf('b') };
}

export function linkTo(
  { id, fullName: name, cityId }: StoredEvent,
  fixtureId: string,
): Pick<Match, 'event' | 'cityId'> & { fixtureId: string } {
  return { fixtureId, cityId, event: { name, link: `/tournaments/${id}` } };
}

/**
 * Keeps the players' match in step with a fixture: whatever an account holder played is one.
 * Returns the fixture's day, which becomes the players' own where they had logged this result.
 */
export async function sendToPlayers(
  ctx: Context,
  enteredBy: Viewer,
  event: StoredEvent,
  { id, result, playedOn }: typeof fixtures.$inferSelect,
  { isSameMatch, canAnswer }: Pick<ResultForm, 'isSameMatch' | 'canAnswer'>,
): Promise<Day | null> {
  const lineUp = result && lineUpBetween(event, result);
  const score = result?.score;
  const wasPlayed = lineUp && playedOn && score && score.ending !== 'walkover';
  if (!wasPlayed || playerIdsOf(lineUp).length === 0) {
    await withdrawFixtureResult(ctx, enteredBy.id, id);
    return playedOn;
  }
  const day = await recordFixtureResult(
    ctx,
    {
      ...linkTo(event, id),
      organiserId: event.organiserId,
      reporterId: enteredBy.id,
      pool: event.pool,
      sport: event.sport,
      courtId: event.courtId,
      format: event.setFormat,
      inviteId: null,
      isFriendly: false,
      isRematch: false,
      lineUp,
      playedOn,
      score,
    },
    { isSameMatch, joinsUnasked: !canAnswer, days: [event.startDay, event.endDay] },
  );
  if (day !== playedOn)
    await ctx.db.update(fixtures).set({ playedOn: day }).where(eq(fixtures.id, id));
  return day;
}
