/** The Ranking tab. It opens on the player's own stretch of the list. */
import { BAND_NAMES, type AgeBand } from '@core/age';
import { rankingApi } from '@core/api/ranking';
import { contestName, RANK_CLASSES, type RankClass } from '@core/ranking';
import arrowUp from '@iconify-icons/mdi/arrow-collapse-up';
import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import podium from '@iconify-icons/mdi/podium';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  Action,
  ChipChoices,
  Column,
  ListFrame,
  optionsFrom,
  Row,
  Segments,
} from '@/components/common';
import ContestChoices, { contestsFor } from '@/components/ranking/ContestChoices';
import PositionPanel from '@/components/ranking/PositionPanel';
import RankRow from '@/components/ranking/RankRow';
import ShareRanking from '@/components/ranking/ShareRanking';
import { useAccount, useServerList } from '@/hooks';
import type { TabParams } from '@/navigation/types';

const YOUTH_BANDS = optionsFrom(BAND_NAMES, ['u14', 'u16', 'u18']);
const CLASS_OPTIONS = [
  { value: null, label: 'All' },
  ...RANK_CLASSES.map((value) => ({ value, label: `Class ${value}` })),
];

export default function RankingScreen({
  route: { params },
  navigation: tab,
}: BottomTabScreenProps<TabParams, 'Ranking'>): ReactNode {
  const navigation = useNavigation();
  const { sports, pool, ageBand, city } = useAccount();
  const contests = contestsFor(sports);
  const contest =
    contests.find(
      ({ sport, discipline }) =>
        sport === params?.sport && discipline === (params.discipline ?? discipline),
    ) ?? contests[0];
  const { sport } = contest;
  const played = contestName(contest).toLowerCase();
  const [chosenBand, setBand] = useState<AgeBand | null>(null);
  const [rankClass, setRankClass] = useState<RankClass | null>(null);
  const [from, setFrom] = useState<'me' | 'top'>('me');
  const band = (pool === 'youth' && chosenBand) || ageBand;
  const ranking = useServerList(
    rankingApi.list,
    { query: { ...contest, band, from, rankClass: rankClass ?? undefined } },
    { keepPrevious: true },
  );
  const { firstPage, items = [] } = ranking;

  return (
    <ListFrame
      joined
      source={ranking}
      keyOf={(_, index) => String(index)}
      renderItem={(entry, index) => (
        <RankRow
          entry={entry}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onOpen={(id) => navigation.navigate('Player', { id, ...contest })}
        />
      )}
      header={
        <>
          <Row gap="xs">
            <Column grow>
              <ContestChoices value={contest} onChange={tab.setParams} />
            </Column>
            {pool === 'adult' && <ShareRanking contest={contest} />}
          </Row>
          {firstPage && (
            <PositionPanel
              mine={firstPage.mine}
              rankingName={pool === 'youth' ? `${BAND_NAMES[ageBand]} ${played}` : played}
            />
          )}
          {pool === 'youth' ? (
            <Segments label="Age group" options={YOUTH_BANDS} value={band} onChange={setBand} />
          ) : (
            <ChipChoices
              inline
              label="Class"
              options={CLASS_OPTIONS}
              value={rankClass}
              onChange={setRankClass}
            />
          )}
          {firstPage?.skipsTop && (
            <Action
              kind="quiet"
              icon={arrowUp}
              label="Show the top"
              onPress={() => setFrom('top')}
            />
          )}
          {from === 'top' && firstPage?.mine && !firstPage.skipsTop && (
            <Action
              kind="quiet"
              icon={crosshairs}
              label="Show my place"
              onPress={() => setFrom('me')}
            />
          )}
        </>
      }
      empty={{
        icon: podium,
        title: rankClass
          ? `Nobody is in Class ${rankClass}`
          : `Nobody in ${city.name} is ranked here yet`,
        message: 'Every confirmed match earns points.',
        action: { label: 'Log a match', onPress: () => navigation.navigate('LogMatch', { sport }) },
      }}
    />
  );
}
