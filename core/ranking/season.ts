/** The season table: the ranking's points by calendar year, with a limit on any one opponent. */
import { groupBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { t } from '../language';
import type { Day } from '../time';

const RESULTS_PER_OPPONENT = 4;

export const seasonRule = (): string =>
  t('A season counts each player’s best {count} results against any one opponent or pair.', {
    count: RESULTS_PER_OPPONENT,
  });

/** What one match earned one player. */
export interface EarnedResult {
  opponentIds: string[];
  playedOn: Day;
  hasWon: boolean;
  points: number;
}

export interface SeasonTotal {
  points: number;
  /** Of the results that are counted. */
  lastWinOn: Day | undefined;
  /** Of all results. */
  won: number;
  lost: number;
}

export const seasonOf = (day: Day): number => Number(day.slice(0, 4));

/** Those that the app and the public page offer today. */
export function recentSeasons(today: Day): number[] {
  return [seasonOf(today), seasonOf(today) - 1];
}

/** Without a season, the table is the ranking itself. */
export const tableName = (season?: number): string =>
  season ? t('{season} season', { season }) : t('All time');

/** The same for every result against one opponent or pair. */
export function opponentsKey({ opponentIds }: Pick<EarnedResult, 'opponentIds'>): string {
  return [...opponentIds].sort().join();
}

/** One player's results of one season, in any order. Of equal results the earlier ones count. */
export function seasonTotal(results: EarnedResult[]): SeasonTotal {
  const bestFirst = orderBy(results, ['points', 'playedOn'], ['desc', 'asc']);
  const counted = Object.values(groupBy(bestFirst, opponentsKey)).flatMap((against) =>
    against.slice(0, RESULTS_PER_OPPONENT),
  );
  const winningDays = counted.flatMap(({ hasWon, playedOn }) => (hasWon ? [playedOn] : []));
  const won = results.filter(({ hasWon }) => hasWon).length;
  return {
    points: sumBy(counted, ({ points }) => points),
    lastWinOn: winningDays.sort().at(-1),
    won,
    lost: results.length - won,
  };
}
