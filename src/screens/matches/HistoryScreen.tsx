/** A player's matches, with their record and points above them. */
import { historyApi } from '@core/api/matchHistory';
import { t } from '@core/language';
import { winPercent } from '@core/matches';
import trayArrowDown from '@iconify-icons/mdi/tray-arrow-down';
import tennis from '@iconify-icons/mdi/tennis';
import type { ReactNode } from 'react';
import { IconAction, ListFrame, StatTiles } from '@/components/common';
import HistoryFilters from '@/components/matches/history/HistoryFilters';
import PointsPanel from '@/components/matches/history/PointsPanel';
import MatchTile from '@/components/matches/MatchTile';
import UnsentMatches from '@/components/matches/UnsentMatches';
import { useServerData, useServerList, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { download } from '@/services/api/download';
import { formatStreak } from '@/services/matches/words';

export default function HistoryScreen({ route, navigation }: ScreenProps<'History'>): ReactNode {
  const { sport, opponentId } = route.params ?? {};
  const input = { query: { sport, opponentId } };
  const matches = useServerList(historyApi.list, input);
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
          disabled={exporting.isBusy || !matches.items?.length}
        />
      }
      source={matches}
      keyOf={({ id }) => id}
      renderItem={(match) => (
        <MatchTile match={match} onPress={() => navigation.navigate('Match', { id: match.id })} />
      )}
      header={
        <>
          <UnsentMatches />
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
