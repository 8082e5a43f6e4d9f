/** Many quick wins over one opponent earn their points, and an operator is asked to look at them. */
import { t } from '@core/language';
import { userIdsIn } from '@core/matches';
import { opponentsKey } from '@core/ranking';
import { otherSide, type Side } from '@core/scoring';
import { subDays } from 'date-fns/subDays';
import { and, gt, inArray, isNull, or } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import type { Context } from '../context';
import { reports } from '../reports/tables';
import { loadEarnedResults } from './earnedResults';
import type { Match } from './tables';

const BURST_WINS = 8;
/** Of confirmation, since the players choose the days played. */
const BURST_DAYS = 7;

/** Worded on reading, in the operator's language. */
export function burstExcerpt(): string {
  return t('{wins} or more ranked wins over one opponent or pair, confirmed within {days} days', {
    wins: BURST_WINS,
    days: BURST_DAYS,
  });
}

export async function flagBurst(ctx: Context, match: Match, winner: Side): Promise<void> {
  const { db, now } = ctx;
  const since = subDays(now, BURST_DAYS);
  const winnerIds = userIdsIn(match.lineUp[winner]);
  const beaten = opponentsKey({ opponentIds: userIdsIn(match.lineUp[otherSide(winner)]) });
  const lately = await loadEarnedResults(ctx, match, winnerIds, { awardedSince: since });
  const wins = countBy(
    lately.filter((result) => result.hasWon && opponentsKey(result) === beaten),
    ({ userId }) => userId,
  );
  const accusedId = winnerIds.find((id) => wins[id] >= BURST_WINS);
  if (!accusedId) return;

  const isFlagged = and(
    inArray(reports.accusedId, winnerIds),
    isNull(reports.reporterId),
    or(isNull(reports.closedAt), gt(reports.createdAt, since)),
  );
  if ((await db.$count(reports, isFlagged)) > 0) return;
  await db.insert(reports).values({
    subject: 'match',
    subjectId: match.id,
    accusedId,
    excerpt: '',
    reason: 'untrue',
    details: '',
    concernsYouth: match.pool === 'youth',
    createdAt: now,
  });
}
