import { playerIdsOf } from '@core/matches';
import { seasonOf } from '@core/ranking';
import { between } from 'drizzle-orm';
import type { Context } from '../context';
import { writeSeason } from '../ranking/writeSeason';
import { ledger } from '../ranking/tables';
import { loadEarnedResults } from './earnedResults';
import type { Match } from './tables';

/** From its players' whole year, since a result that goes can let another be counted. */
export async function refreshSeason(ctx: Context, match: Match): Promise<void> {
  const season = seasonOf(match.playedOn);
  const userIds = playerIdsOf(match.lineUp);
  const inSeason = between(ledger.playedOn, `${season}-01-01`, `${season}-12-31`);
  const results = await loadEarnedResults(ctx, match, userIds, inSeason);
  await writeSeason(ctx, { ...match, season }, userIds, results);
}
