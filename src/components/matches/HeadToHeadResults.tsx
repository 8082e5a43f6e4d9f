/** The viewer's latest matches against one player. */
import { historyApi } from '@core/api/matchHistory';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerList } from '@/hooks';
import MatchTile from './MatchTile';

const RESULTS_SHOWN = 3;

export default function HeadToHeadResults({ opponentId }: { opponentId: string }): ReactNode {
  const navigation = useNavigation();
  const { items = [] } = useServerList(historyApi.list, { query: { opponentId } });
  return items
    .slice(0, RESULTS_SHOWN)
    .map((match) => (
      <MatchTile
        key={match.id}
        match={match}
        onPress={() => navigation.navigate('Match', { id: match.id })}
      />
    ));
}
