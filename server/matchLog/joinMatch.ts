import { isSameResult, mayMake, type Actor } from '@core/matches';
import type { Context } from '../context';
import { isRepeatOf } from '../matches/findSameMatch';
import { matchLink } from '../matches/news';
import { moveMatch } from '../matches/store';
import type { Match, ReportedResult } from '../matches/tables';
import { notify } from '../notices/notify';

/** What a further log of a match does to it. The other side telling the same result confirms it. */
export async function joinMatch(
  ctx: Context,
  telling: ReportedResult,
  known: Match,
): Promise<Match> {
  const actor: Actor = { as: 'player', userId: telling.reporterId };
  const { fixtureId, event } = known.fixtureId ? known : telling;
  const addsPlace = !known.courtId && !known.fixtureId && (telling.courtId ?? telling.inviteId);
  const match = await moveMatch(ctx, 'join', actor, known, {
    courtId: known.courtId ?? telling.courtId,
    cityId: addsPlace ? telling.cityId : known.cityId,
    inviteId: known.inviteId ?? telling.inviteId,
    fixtureId,
    event,
  });

  const isAlike = isSameResult(match, telling);
  if (mayMake('resend', actor, ctx.now, match) && (isAlike || !match.organiserId)) {
    const { playedOn, isFriendly } = match.fixtureId ? match : telling;
    return moveMatch(ctx, 'resend', actor, match, { ...telling, playedOn, isFriendly });
  }
  const assent = isRepeatOf(match, telling) ? 'agree' : 'confirm';
  if (!isAlike || !mayMake(assent, actor, ctx.now, match)) return match;
  if (match.isFriendly === telling.isFriendly) return moveMatch(ctx, assent, actor, match);
  await notify(ctx, [telling.reporterId], {
    wording: match.isFriendly
      ? 'The match that you logged was already in as a friendly, so it isn’t confirmed yet.'
      : 'The match that you logged was already in as ranked, so it isn’t confirmed yet.',
    link: matchLink(match.id),
  });
  return match;
}
