import { americanosApi, type AmericanoSummary } from '@core/api/americanos';
import { historyApi, type HistoryFilter } from '@core/api/matchHistory';
import type { MatchSummary } from '@core/api/matchShapes';
import { dayIn } from '@core/time';
import { mergeByDay } from '../mergeByDay';
import { useAccount } from '../useAccount';
import { useServerList, type ListSource } from '../useServerData';

type Played = MatchSummary | AmericanoSummary;

/** A player's matches and Americanos, the latest first. An Americano has no one opponent. */
export function useHistory({ sport, opponentId }: HistoryFilter): ListSource<Played> {
  const { timeZone } = useAccount().city;
  const matches = useServerList(historyApi.list, { query: { sport, opponentId } });
  const americanos = useServerList(
    americanosApi.mine,
    { query: { sport } },
    { enabled: !opponentId },
  );
  if (opponentId || !matches.items) return matches;
  return mergeByDay<Played>([americanos, matches], (played) =>
    'playedOn' in played ? played.playedOn : dayIn(timeZone, new Date(played.startedAt)),
  );
}
