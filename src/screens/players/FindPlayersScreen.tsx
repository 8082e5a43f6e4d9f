/** The Players tab: three ways to find someone to play. */
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { chosenOption, optionsFrom, Segments } from '@/components/common';
import OpenMatchList from '@/components/invites/OpenMatchList';
import PlayerSearchList from '@/components/players/PlayerSearchList';
import RadarList from '@/components/players/RadarList';
import type { TabParams } from '@/navigation/types';

const LISTS = { search: PlayerSearchList, radar: RadarList, open: OpenMatchList };

export default function FindPlayersScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Players'>): ReactNode {
  const views = optionsFrom({
    search: t('Search'),
    radar: t('Radar'),
    open: t('segment::Open matches'),
  });
  const view = chosenOption(views, route.params?.view);
  const List = LISTS[view];
  const [sport, setSport] = useState<Sport>();
  return (
    <List
      picked={sport}
      onPick={setSport}
      views={
        <Segments
          label={t('Find players by')}
          options={views}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      }
    />
  );
}
