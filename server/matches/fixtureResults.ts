/** How an event's results reach its players' histories. The caller has locked them, then the event. */
import {
  confirmerIds,
  isSameResult,
  mayMake,
  playerIdsOf,
  RESULT_FIELDS,
  sideOf,
  stands,
  statusAt,
  type Actor,
} from '@core/matches';
import type { Day } from '@core/time';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { intersection, pick, xor } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { findSameMatch, isRepeatOf, type Search } from './findSameMatch';
import { moveNotes } from './lines';
import { addMatch, moveMatch } from './store';
import { matches, type LoggedResult, type Match, type ReportedResult } from './tables';

type FixtureResult = ReportedResult & { fixtureId: string };

export async function lockMatchOf({ db }: Context, fixtureId: string): Promise<Match | undefined> {
  const [match] = await db
    .select()
    .from(matches)
    .where(eq(matches.fixtureId, fixtureId))
    .for('no key update');
  return match;
}

/** Nothing new is sent once a player has turned 18 or deleted their account. */
export async function areAllInPool(
  { db }: Context,
  { lineUp, pool }: ReportedResult,
): Promise<boolean> {
  const userIds = playerIdsOf(lineUp);
  const isInPool = and(inArray(users.id, userIds), eq(users.pool, pool), isNull(users.deletedAt));
  return (await db.$count(users, isInPool)) === userIds.length;
}

/**
 * Whether a match is still what its players logged. An organiser's entry that only the logger's own
 * side confirmed is not: without the event, it would count on one side's word.
 */
function isAsLogged(match: Match, logged: LoggedResult): boolean {
  const { reporterId, confirmedById } = match;
  const hasOtherSidesWord =
    intersection(confirmerIds(logged), [reporterId, confirmedById]).length > 0;
  return (
    isSameResult(logged, match) &&
    (confirmedById ? hasOtherSidesWord : reporterId === logged.reporterId)
  );
}

function release(ctx: Context, actor: Actor, match: Match): Promise<Match> {
  const { reporterId } = match.logged ?? match;
  // A flag has no organiser to go to any more.
  const disputeReason = match.status === 'confirmed' ? null : match.disputeReason;
  const unlinked = { fixtureId: null, event: null, organiserId: null, logged: null };
  return moveMatch(ctx, 'release', actor, match, { ...unlinked, reporterId, disputeReason });
}

/** What the players logged stays theirs, as they logged it. What only the event entered goes. */
async function detach(ctx: Context, actor: Actor, match: Match): Promise<Match> {
  const { logged, organiserId, status } = match;
  if (status === 'void' || !organiserId || (logged && isAsLogged(match, logged))) {
    return release(ctx, actor, match);
  }
  if (!logged || !(await areAllInPool(ctx, match))) {
    return moveMatch(ctx, actor.as === 'removal' ? 'drop' : 'undo', actor, match);
  }
  const back = logged.wasConfirmed ? 'restore' : 'reopen';
  return release(ctx, actor, await moveMatch(ctx, back, actor, match, logged));
}

/** For a fixture that is deleted. A result that stands, or that a player entered, stays theirs. */
export async function releaseFixtureMatch(ctx: Context, fixtureId: string): Promise<void> {
  const match = await lockMatchOf(ctx, fixtureId);
  if (!match) return;
  const isKept = !match.logged && (stands(match.status) || sideOf(match.lineUp, match.reporterId));
  await (isKept ? release : detach)(ctx, { as: 'removal' }, match);
}

/** For a fixture whose result was undone, or became a walkover. */
export async function withdrawFixtureResult(
  ctx: Context,
  userId: string,
  fixtureId: string,
): Promise<void> {
  const actor: Actor = { as: 'event', userId };
  const match = await lockMatchOf(ctx, fixtureId);
  // A struck-out match keeps its fixture, so that entering the result again can't bring it back.
  if (match?.status === 'void')
    await moveMatch(ctx, 'release', actor, match, { organiserId: null });
  else if (match) await detach(ctx, actor, match);
}

function adopt(ctx: Context, actor: Actor, match: Match, result: ReportedResult): Promise<Match> {
  const own = pick(match, RESULT_FIELDS);
  return moveMatch(ctx, 'adopt', actor, match, {
    ...pick(result, ['fixtureId', 'event', 'organiserId', 'cityId']),
    courtId: match.courtId ?? result.courtId,
    logged: { ...own, wasConfirmed: false },
  });
}

/** The same score again: to move its day, to send it once more, or to answer a flag. */
async function repeat(
  ctx: Context,
  actor: Actor,
  match: Match,
  result: ReportedResult,
): Promise<Match> {
  const { playedOn } = result;
  const status = statusAt(ctx.now, match);
  if (status === 'disputed' || status === 'expired') {
    return (await areAllInPool(ctx, result))
      ? moveMatch(ctx, 'correct', actor, match, result)
      : match;
  }
  if (playedOn !== match.playedOn) {
    return moveMatch(ctx, 'redate', actor, match, { playedOn, disputeReason: null });
  }
  if (match.disputeReason) return moveMatch(ctx, 'uphold', actor, match, { disputeReason: null });
  return mayMake('agree', actor, ctx.now, match) ? moveMatch(ctx, 'agree', actor, match) : match;
}

async function correct(
  ctx: Context,
  actor: Actor,
  match: Match,
  result: ReportedResult,
): Promise<Match> {
  if (!(await areAllInPool(ctx, result))) return detach(ctx, actor, match);
  let { logged } = match;
  if (logged?.wasConfirmed && isSameResult(logged, result)) {
    return moveMatch(ctx, 'restore', actor, match, { ...logged, playedOn: result.playedOn });
  }
  if (logged && match.status === 'confirmed' && isAsLogged(match, logged)) {
    logged = { ...logged, wasConfirmed: true };
  }
  return moveMatch(ctx, 'correct', actor, match, { ...result, logged });
}

/** The match that a result is: its fixture's, unless a correction shows it to be another. */
async function findMatchFor(
  ctx: Context,
  actor: Actor,
  result: FixtureResult,
  search: Search,
): Promise<Match | undefined> {
  const linked = await lockMatchOf(ctx, result.fixtureId);
  if (!linked) return findSameMatch(ctx, result, search);
  const hasSamePlayers = xor(playerIdsOf(linked.lineUp), playerIdsOf(result.lineUp)).length === 0;
  // Once it is confirmed, a new day alone never makes it another match.
  const isUnchanged = (linked.status === 'confirmed' ? isSameResult : isRepeatOf)(linked, result);
  if (hasSamePlayers && (linked.status === 'void' || isUnchanged)) return linked;

  const other = await findSameMatch(ctx, result, { ...search, exceptId: linked.id });
  if (hasSamePlayers && !other) return linked;
  const { status } = await detach(ctx, actor, linked);
  if (other && status === 'withdrawn') await moveNotes(ctx, linked, other);
  return other;
}

/**
 * Brings a fixture's one match in step with its result. Returns the day that it was played, which
 * is the players' own where they had logged this result.
 */
export async function recordFixtureResult(
  ctx: Context,
  result: FixtureResult,
  search: Search,
): Promise<Day> {
  const actor: Actor = { as: 'event', userId: result.reporterId };
  let match = await findMatchFor(ctx, actor, result, search);
  if (!match) {
    if (await areAllInPool(ctx, result)) await addMatch(ctx, actor, result);
    return result.playedOn;
  }

  const isRepeated = isSameResult(match, result);
  const { playedOn } = isRepeated && !match.organiserId ? match : result;
  if (!match.organiserId) match = await adopt(ctx, actor, match, result);
  if (match.status !== 'void') {
    await (isRepeated ? repeat : correct)(ctx, actor, match, { ...result, playedOn });
  }
  return playedOn;
}
