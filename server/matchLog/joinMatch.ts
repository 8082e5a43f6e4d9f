import { isSameResult, mayMake, type Actor } from '@core/matches';
import type { Context } from '../context';
import { isRepeatOf } from '../matches/findSameMatch';
import { matchLink, quoteEventOf } from '../matches/news';
import { moveMatch } from '../matches/store';
import type { Match, ReportedResult } from '../matches/tables';
import { notify } from '../notices/notify';

/** What a further log of a match does to it. The other side logging the same result confirms it. */
export async function joinMatch(ctx: Context, log: ReportedResult, known: Match): Promise<Match> {
  const actor: Actor = { as: 'player', userId: log.reporterId };
  const { fixtureId, event } = known.fixtureId ? known : log;
  const addsPlace = !known.courtId && !known.fixtureId && (log.courtId ?? log.inviteId);
  const match = await moveMatch(ctx, 'join', actor, known, {
    courtId: known.courtId ?? log.courtId,
    cityId: addsPlace ? log.cityId : known.cityId,
    inviteId: known.inviteId ?? log.inviteId,
    fixtureId,
    event,
  });

  const isAlike = isSameResult(match, log);
  if (mayMake('resend', actor, ctx.now, match) && (isAlike || !match.organiserId)) {
    const { playedOn, isFriendly } = match.fixtureId ? match : log;
    return moveMatch(ctx, 'resend', actor, match, { ...log, playedOn, isFriendly });
  }
  const assent = isRepeatOf(match, log) ? 'agree' : 'confirm';
  if (!isAlike || !mayMake(assent, actor, ctx.now, match)) return match;
  if (match.isFriendly === log.isFriendly) return moveMatch(ctx, assent, actor, match);
  await notify(ctx, [log.reporterId], {
    kind: match.isFriendly ? 'alreadyLoggedAsFriendly' : 'alreadyLoggedAsRanked',
    match,
    event: await quoteEventOf(ctx, match),
    link: matchLink(match.id),
  });
  return match;
}
