import { playerIdsOf } from '@core/matches';
import { seasonOf } from '@core/ranking';
import type { Context } from '../context';
import { writeSeason } from '../ranking/writeSeason';
import { loadEarnedResults } from './earnedResults';
import type { Match } from './tables';

/** From its players' whole year, since a result that goes can let another be counted. */
export async function refreshSeason(ctx: Context, match: Match): Promise<void> {
  const season = seasonOf(match.playedOn);
  const userIds = playerIdsOf(match.lineUp);
  const results = await loadEarnedResults(ctx, match, userIds, { season });
  await writeSeason(ctx, { ...match, season }, userIds, results);
}
