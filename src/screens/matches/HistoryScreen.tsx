/** A player's matches and Americanos, with their record and points above them. */
import { historyApi } from '@core/api/matchHistory';
import { t } from '@core/language';
import { winPercent } from '@core/matches';
import trayArrowDown from '@iconify-icons/mdi/tray-arrow-down';
import tennis from '@iconify-icons/mdi/tennis';
import type { ReactNode } from 'react';
import AmericanoTile from '@/components/americanos/AmericanoTile';
import UnsentAmericanos from '@/components/americanos/UnsentAmericanos';
import { IconAction, ListFrame, StatTiles } from '@/components/common';
import HistoryFilters from '@/components/matches/history/HistoryFilters';
import PointsPanel from '@/components/matches/history/PointsPanel';
import MatchTile from '@/components/matches/MatchTile';
import UnsentMatches from '@/components/matches/UnsentMatches';
import { useServerData, useTask } from '@/hooks';
import { useHistory } from '@/hooks/matches/useHistory';
import type { ScreenProps } from '@/navigation/types';
import { download } from '@/services/api/download';
import { formatStreak } from '@/services/matches/words';

export default function HistoryScreen({ route, navigation }: ScreenProps<'History'>): ReactNode {
  const { sport, opponentId } = route.params ?? {};
  const input = { query: { sport, opponentId } };
  const history = useHistory(input.query);
  const record = useServerData(historyApi.record, input).data;
  const exporting = useTask(() => download(historyApi.export, input, 'letcord-matches.csv'));
  const showAll = (): void => navigation.setParams({ sport: undefined, opponentId: undefined });

  return (
    <ListFrame
      title={t('History')}
      actions={
        <IconAction
          icon={trayArrowDown}
          label={t('Export as CSV')}
          onPress={exporting.run}
          disabled={exporting.isBusy || !history.items?.some((item) => 'playedOn' in item)}
        />
      }
      source={history}
      keyOf={({ id }) => id}
      renderItem={(item) =>
        'playedOn' in item ? (
          <MatchTile match={item} onPress={() => navigation.navigate('Match', { id: item.id })} />
        ) : (
          <AmericanoTile americano={item} />
        )
      }
      header={
        <>
          <UnsentMatches />
          <UnsentAmericanos />
          <HistoryFilters filter={input.query} onChange={navigation.setParams} />
          {record && record.played > 0 && (
            <StatTiles
              stats={[
                { value: record.played, label: record.played === 1 ? t('Match') : t('Matches') },
                { value: `${winPercent(record)}%`, label: t('share of matches::Won') },
                { value: formatStreak(record.streak), label: t('Streak') },
                { value: formatStreak(record.bestStreak), label: t('streak::Best') },
              ]}
            />
          )}
          {!opponentId && <PointsPanel sport={sport} />}
        </>
      }
      empty={
        sport || opponentId
          ? {
              icon: tennis,
              title: t('No matches like that yet'),
              action: { label: t('Show all matches'), kind: 'tonal', onPress: showAll },
            }
          : {
              icon: tennis,
              title: t('No matches yet – log your first'),
              message: t('Your wins, streaks and points will show here.'),
              action: { label: t('Log a match'), onPress: () => navigation.navigate('LogMatch') },
            }
      }
    />
  );
}
