/** A player's correction of their own log. */
import type { MatchForm, MatchReceipt } from '@core/api/matchShapes';
import { haveSameSides, playerIdsOf, statusAt } from '@core/matches';
import { isSubset } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { asPlayer, requireOwnMatch } from '../matches/answers';
import { findSameMatch, isRepeatOf } from '../matches/findSameMatch';
import { moveNotes, setNote } from '../matches/lines';
import { requireAllowed } from '../matches/requireAllowed';
import { addMatch, lockMatch, moveMatch } from '../matches/store';
import type { Match } from '../matches/tables';
import { requireReach } from '../visibility/reach';
import { requireFixtureDay } from './fixture';
import { joinMatch } from './joinMatch';
import { findPlan } from './plan';
import { lineUpOf, readResult, type Origin } from './readResult';

/** A match stays with its fixture and plan for as long as its sides and sport do. */
async function originOf(
  ctx: Context,
  viewer: Viewer,
  form: MatchForm,
  match: Match,
): Promise<Origin> {
  const lineUp = lineUpOf(viewer, form);
  const isKept = match.sport === form.sport && haveSameSides(match.lineUp, lineUp);
  if (isKept && (match.fixtureId ?? match.inviteId)) return match;
  const plan = await findPlan(ctx, playerIdsOf(lineUp), form);
  return { inviteId: plan?.id, cityId: plan?.cityId, courtId: match.courtId };
}

/**
 * A correction that drops a player, or that turns out to repeat another match, is no longer this
 * match. This one is then withdrawn, and its notes follow their writers.
 */
export async function editMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  { version, ...form }: MatchForm & { version: number },
): Promise<MatchReceipt> {
  const actor = asPlayer(viewer);
  const playerIds = playerIdsOf(lineUpOf(viewer, form));
  const match = requireOwnMatch(viewer, await lockMatch(ctx, matchId, playerIds), version);
  requireAllowed(ctx, 'edit', actor, match);
  const reported = await readResult(ctx, viewer, form, await originOf(ctx, viewer, form, match));
  if (reported.fixtureId && reported.playedOn !== match.playedOn) {
    await requireFixtureDay(ctx, reported.fixtureId, reported.playedOn);
  }
  // Across a block, only a fixture's result or the correction that a dispute asked for.
  const wasAskedFor =
    statusAt(ctx.now, match) === 'disputed' && haveSameSides(match.lineUp, reported.lineUp);
  if (!reported.fixtureId && !wasAskedFor) await requireReach(ctx, viewer, 'reply', playerIds);
  if (form.note !== undefined) await setNote(ctx, viewer.id, matchId, form.note);

  const isUnchanged =
    isRepeatOf(match, reported) && match.sport === form.sport && match.isRematch === form.isRematch;
  const known = isUnchanged
    ? undefined
    : await findSameMatch(ctx, reported, { isSameMatch: form.isSameMatch, exceptId: matchId });
  if (!known && isSubset(playerIds, playerIdsOf(match.lineUp))) {
    await moveMatch(ctx, 'edit', actor, match, reported);
    return { id: matchId, hasJoined: false };
  }
  await moveMatch(ctx, 'withdraw', actor, match);
  const other = await (known ? joinMatch(ctx, reported, known) : addMatch(ctx, actor, reported));
  await moveNotes(ctx, match, other);
  return { id: other.id, hasJoined: known !== undefined };
}
