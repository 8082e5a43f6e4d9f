/** What can be done to a match once it is in: confirm, dispute, withdraw, strike out. */
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { confirmerIds, mayMake, sideOf, type Actor, type DisputeReason } from '@core/matches';
import { and, gt } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { lockPlayers } from './lockPlayers';
import { lockMatch, moveMatch, playedBy } from './store';
import { IS_OPEN, matches, type Match } from './tables';

export const asPlayer = ({ id }: Pick<Viewer, 'id'>): Actor => ({ as: 'player', userId: id });

/** To anyone but its players, a match looks as if it did not exist. */
export function requireOwnMatch(viewer: Viewer, match: Match, seenVersion?: number): Match {
  if (!sideOf(match.lineUp, viewer.id)) throw notFound('match');
  if (seenVersion && seenVersion !== match.version) {
    throw new Refusal('conflict', t('This match was changed after you opened it. Check it again.'));
  }
  return match;
}

export async function lockOwnMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  seenVersion?: number,
): Promise<Match> {
  return requireOwnMatch(viewer, await lockMatch(ctx, matchId), seenVersion);
}

/** Confirming what is confirmed already succeeds, and changes nothing. */
export async function confirmMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  version: number,
): Promise<void> {
  const match = await lockOwnMatch(ctx, viewer, matchId, version);
  if (match.status === 'confirmed' && confirmerIds(match).includes(viewer.id)) return;
  await moveMatch(ctx, 'confirm', asPlayer(viewer), match);
}

/** An event's result that the other side has confirmed keeps counting, and goes to its organiser. */
export async function disputeMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  { version, reason }: { version: number; reason: DisputeReason },
): Promise<void> {
  const match = await lockOwnMatch(ctx, viewer, matchId, version);
  const name = match.status === 'confirmed' ? 'flag' : 'dispute';
  await moveMatch(ctx, name, asPlayer(viewer), match, { disputeReason: reason });
}

export async function withdrawMatch(ctx: Context, viewer: Viewer, matchId: string): Promise<void> {
  const match = await lockOwnMatch(ctx, viewer, matchId);
  if (match.status !== 'withdrawn') await moveMatch(ctx, 'withdraw', asPlayer(viewer), match);
}

/** Ends every unanswered match of someone who leaves their pool, or Letcord. */
export async function withdrawUnconfirmedMatches(ctx: Context, userId: string): Promise<void> {
  await lockPlayers(ctx, [userId]);
  const open = await ctx.db
    .select()
    .from(matches)
    .where(and(playedBy(userId), IS_OPEN, gt(matches.expiresAt, ctx.now)))
    .orderBy(matches.id)
    .for('no key update');
  for (const match of open) await moveMatch(ctx, 'leave', { as: 'departure' }, match);
}

/** Strikes out a match and takes back its points. The caller checks the operator's right. */
export async function voidMatch(ctx: Context, matchId: string): Promise<void> {
  const match = await lockMatch(ctx, matchId);
  const operator: Actor = { as: 'operator' };
  if (mayMake('strikeOut', operator, ctx.now, match)) {
    await moveMatch(ctx, 'strikeOut', operator, match);
  }
}
