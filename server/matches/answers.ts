/** What can be done to a match once it is in: confirm, dispute, withdraw, void. */
import { notFound, Refusal } from '@core/api/errors';
import {
  confirmerIds,
  DAYS_TO_CONFIRM,
  playerIdsOf,
  sideOf,
  statusAt,
  stepsOpenTo,
  type DisputeReason,
  type MatchStatus,
  type MatchStep,
} from '@core/matches';
import { and } from 'drizzle-orm';
import { without } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { changeMatch, lockMatch, matchLink, playedBy } from './store';
import { IS_OPEN, matches, type Match } from './tables';

const TOO_LATE: Partial<Record<MatchStatus, string>> = {
  confirmed: 'This match is already confirmed.',
  disputed: 'This match was disputed, and waits for a correction.',
  expired: `This match expired: nobody confirmed it in ${DAYS_TO_CONFIRM} days.`,
  withdrawn: 'This match was withdrawn.',
  void: 'This match was struck out.',
};

const NOT_YOURS: Record<MatchStep, string> = {
  confirm: 'A result is confirmed by the other side.',
  dispute: 'A result is disputed by the other side.',
  edit: 'Only whoever logged this match can change it.',
  withdraw: 'Only whoever logged this match can withdraw it.',
};

/** To anyone but its players, a match looks as if it did not exist. */
export async function lockOwnMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  seenVersion?: number,
): Promise<Match> {
  const match = await lockMatch(ctx, matchId);
  if (!sideOf(match.lineUp, viewer.id)) throw notFound('match');
  if (seenVersion && seenVersion !== match.version) {
    throw new Refusal('conflict', 'This match was changed after you opened it. Check it again.');
  }
  return match;
}

export function requireStep({ now }: Context, viewer: Viewer, match: Match, step: MatchStep): void {
  if (stepsOpenTo(viewer.id, now, match).includes(step)) return;
  const tooLate = TOO_LATE[statusAt(now, match)];
  throw tooLate ? new Refusal('conflict', tooLate) : new Refusal('forbidden', NOT_YOURS[step]);
}

export async function acceptResult(ctx: Context, userId: string, match: Match): Promise<void> {
  await changeMatch(ctx, match, { status: 'confirmed', disputeReason: null });
  await notify(ctx, without(playerIdsOf(match.lineUp), userId), {
    wording: '{name} confirmed your match.',
    actorId: userId,
    link: matchLink(match.id),
  });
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
  requireStep(ctx, viewer, match, 'confirm');
  await acceptResult(ctx, viewer.id, match);
}

export async function disputeMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  { version, reason }: { version: number; reason: DisputeReason },
): Promise<void> {
  const match = await lockOwnMatch(ctx, viewer, matchId, version);
  requireStep(ctx, viewer, match, 'dispute');
  await changeMatch(ctx, match, { status: 'disputed', disputeReason: reason });
  await notify(ctx, [match.reporterId], {
    wording: '{name} disputed a result that you entered.',
    actorId: viewer.id,
    link: match.event?.link ?? matchLink(match.id),
  });
}

export async function withdrawMatch(ctx: Context, viewer: Viewer, matchId: string): Promise<void> {
  const match = await lockOwnMatch(ctx, viewer, matchId);
  requireStep(ctx, viewer, match, 'withdraw');
  await changeMatch(ctx, match, { status: 'withdrawn' });
}

/** Ends every unanswered match of someone who leaves their pool, or Letcord. */
export async function withdrawUnconfirmedMatches(ctx: Context, userId: string): Promise<void> {
  const open = await ctx.db
    .select()
    .from(matches)
    .where(and(playedBy(userId), IS_OPEN))
    .for('no key update');
  for (const match of open) await changeMatch(ctx, match, { status: 'withdrawn', fixtureId: null });
}

/** Strikes out any match and takes back its points. The caller checks the operator's right. */
export async function voidMatch(ctx: Context, matchId: string): Promise<void> {
  const match = await lockMatch(ctx, matchId);
  if (match.status === 'void') return;
  await changeMatch(ctx, match, { status: 'void' });
  await notify(ctx, playerIdsOf(match.lineUp), {
    wording: 'One of your matches was struck out, and no longer counts.',
    link: matchLink(match.id),
  });
}
