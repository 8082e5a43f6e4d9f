/** An account takes a guest's place in a result. The caller has locked it and the other players. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import {
  mayMake,
  samePlaceIn,
  sideOf,
  withAccountAt,
  type Actor,
  type LineUp,
  type LineUpPlace,
} from '@core/matches';
import { otherSide, scoreSeenBy } from '@core/scoring';
import type { Context } from '../context';
import { findSameMatch, type Search } from './findSameMatch';
import { areAllInPool, lockMatchOf } from './fixtureResults';
import { moveMatch } from './store';
import type { Match } from './tables';

export type ClaimAnswer = Pick<Search, 'isSameMatch'>;

/** Searches from the claimer's side, so that a question gives the score as their link does. */
async function repeatsAnother(
  ctx: Context,
  userId: string,
  match: Match,
  search: Search,
): Promise<boolean> {
  const side = sideOf(match.lineUp, userId)!;
  const lineUp = { a: match.lineUp[side], b: match.lineUp[otherSide(side)] };
  const claimed = { ...match, lineUp, score: scoreSeenBy(side, match.score) };
  return (await findSameMatch(ctx, claimed, { ...search, exceptId: match.id })) !== undefined;
}

function claim(
  ctx: Context,
  userId: string,
  match: Match,
  changes: Pick<Match, 'lineUp'> & Partial<Pick<Match, 'logged'>>,
): Promise<Match> {
  const actor: Actor = { as: 'guest', userId };
  return mayMake('claimAsItStands', actor, ctx.now, match)
    ? moveMatch(ctx, 'claimAsItStands', actor, match, changes)
    : moveMatch(ctx, 'claim', actor, match, { ...changes, score: match.score });
}

export async function claimLoggedPlace(
  ctx: Context,
  userId: string,
  match: Match,
  place: LineUpPlace,
  answer: ClaimAnswer,
): Promise<void> {
  const lineUp = withAccountAt(match.lineUp, place, userId);
  if (!(await areAllInPool(ctx, match)))
    throw new Refusal('conflict', t('One of this match’s players has left, so it can’t change.'));
  if (await repeatsAnother(ctx, userId, { ...match, lineUp }, answer))
    throw new Refusal('conflict', t('This result is already in your history.'));
  await claim(ctx, userId, match, { lineUp });
}

/**
 * `drawn` is the fixture's line-up before the claim. False where the event must send its result
 * afresh: the fixture has no match yet, or its players turn out to have logged the same one.
 */
export async function claimFixturePlace(
  ctx: Context,
  userId: string,
  fixtureId: string,
  drawn: LineUp,
  place: LineUpPlace,
  answer: ClaimAnswer,
): Promise<boolean> {
  const match = await lockMatchOf(ctx, fixtureId);
  if (!match) return false;
  if (!(await areAllInPool(ctx, match))) return true;
  const claimedIn = (lineUp: LineUp): LineUp =>
    withAccountAt(lineUp, samePlaceIn(lineUp, drawn, place), userId);
  const lineUp = claimedIn(match.lineUp);
  const search = { ...answer, joinsUnasked: true };
  if (match.status !== 'void' && (await repeatsAnother(ctx, userId, { ...match, lineUp }, search)))
    return false;
  const logged = match.logged && {
    ...match.logged,
    lineUp: claimedIn(match.logged.lineUp),
    wasConfirmed: false,
  };
  await claim(ctx, userId, match, { lineUp, logged });
  return true;
}
