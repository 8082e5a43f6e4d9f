/** A player's own log of a match. */
import { Refusal } from '@core/api/errors';
import type { MatchForm, MatchReceipt } from '@core/api/matchShapes';
import { t } from '@core/language';
import { playerIdsOf, statusAt } from '@core/matches';
import { and, eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { lockByName } from '../db/lockByName';
import { preparedQuery, type Given } from '../db/prepared';
import { asPlayer } from '../matches/answers';
import { findSameMatch } from '../matches/findSameMatch';
import { addToNote } from '../matches/lines';
import { lockPlayers } from '../matches/lockPlayers';
import { addMatch } from '../matches/store';
import { matchLogs, type Match, type ReportedResult } from '../matches/tables';
import { requireReach } from '../visibility/reach';
import { findUnplayedFixture, logForFixture, type UnplayedFixture } from './fixture';
import { joinMatch } from './joinMatch';
import { findPlan, type PlannedMatch } from './plan';
import { lineUpOf, readResult } from './readResult';

/** A result crosses a block only for a fixture, or once for a plan that was agreed before it. */
async function addLog(
  ctx: Context,
  viewer: Viewer,
  reported: ReportedResult,
  {
    plan,
    fixture,
    isFixture,
  }: { plan?: PlannedMatch; fixture?: UnplayedFixture; isFixture?: boolean },
): Promise<Match> {
  if (fixture && !fixture.isLogged && isFixture !== false) {
    if (isFixture) return logForFixture(ctx, viewer, reported, fixture);
    const reason = t(
      'These players have a match still to play in an event ({fixture}). Is this its result?',
      { fixture: fixture.name },
    );
    throw new Refusal('conflict', reason, 'isFixture');
  }
  const agreedIds = plan && !plan.wasLogged ? plan.playerIds : [];
  await requireReach(ctx, viewer, 'reply', difference(playerIdsOf(reported.lineUp), agreedIds));
  return addMatch(ctx, asPlayer(viewer), reported);
}

export async function logMatch(
  ctx: Context,
  viewer: Viewer,
  form: MatchForm,
): Promise<MatchReceipt> {
  const playerIds = playerIdsOf(lineUpOf(viewer, form));
  await lockPlayers(ctx, playerIds);
  const plan = await findPlan(ctx, playerIds, form);
  const reported = await readResult(ctx, viewer, form, {
    inviteId: plan?.id,
    cityId: plan?.cityId,
  });
  const fixture = await findUnplayedFixture(ctx, reported);
  // Left out of its fixture, a log is still found when the event's result is entered.
  const { isSameMatch, isFixture = form.canAnswer ? undefined : false } = form;
  const known = await findSameMatch(
    ctx,
    { ...reported, fixtureId: fixture?.id ?? null },
    { isSameMatch },
  );

  // Joining an expired match sends it again.
  if (known && !known.fixtureId && statusAt(ctx.now, known) === 'expired') {
    await requireReach(ctx, viewer, 'reply', playerIds);
  }
  const { id } = known
    ? await joinMatch(ctx, reported, known)
    : await addLog(ctx, viewer, reported, { plan, fixture, isFixture });
  if (form.note) await addToNote(ctx, viewer.id, id, form.note);
  return { id, hasJoined: known !== undefined };
}

const findLog = preparedQuery((db, { userId, logId }: Given<Record<'userId' | 'logId', string>>) =>
  db
    .select({ id: matchLogs.matchId, hasJoined: matchLogs.hasJoined })
    .from(matchLogs)
    .where(and(eq(matchLogs.userId, userId), eq(matchLogs.logId, logId))),
);

/** For a device, which sends a log again until it hears back. */
export async function logMatchOnce(
  ctx: Context,
  viewer: Viewer,
  { logId, ...form }: MatchForm & { logId: string },
): Promise<MatchReceipt> {
  await lockByName(ctx.db, `log ${logId}`);
  const [known] = await findLog(ctx.db, { userId: viewer.id, logId });
  if (known) return known;
  const { id, hasJoined } = await logMatch(ctx, viewer, form);
  await ctx.db.insert(matchLogs).values({ userId: viewer.id, logId, matchId: id, hasJoined });
  return { id, hasJoined };
}
