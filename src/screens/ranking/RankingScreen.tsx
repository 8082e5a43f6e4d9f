/** The Ranking tab. It opens on the player's own stretch of the list. */
import { BAND_NAMES, type AgeBand } from '@core/age';
import { rankingApi } from '@core/api/ranking';
import { t } from '@core/language';
import { contestName, NEAR_THE_TOP, RANK_CLASSES, type RankClass } from '@core/ranking';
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
import SeasonChoices from '@/components/ranking/SeasonChoices';
import ShareRanking from '@/components/ranking/ShareRanking';
import { useAccount, useServerList } from '@/hooks';
import { useShownContest } from '@/hooks/useShownContest';
import type { TabParams } from '@/navigation/types';
import { openLog } from '@/services/matches/openLog';

const YOUTH_BANDS = optionsFrom(BAND_NAMES, ['u14', 'u16', 'u18']);
const CLASS_OPTIONS = [
  { value: null, label: 'All' },
  ...RANK_CLASSES.map((value) => ({ value, label: `Class ${value}` })),
];

function emptyTitle(cityName: string, rankClass: RankClass | null, season?: number): string {
  if (rankClass) return `Nobody is in Class ${rankClass}`;
  return season
    ? `Nobody in ${cityName} has a result in ${season}`
    : `Nobody in ${cityName} is ranked here yet`;
}

export default function RankingScreen({
  route: { params },
  navigation: tab,
}: BottomTabScreenProps<TabParams, 'Ranking'>): ReactNode {
  const navigation = useNavigation();
  const { id: myId, sports, pool, ageBand, city } = useAccount();
  const contests = contestsFor(sports);
  const contest =
    contests.find(
      ({ sport, discipline }) =>
        sport === params?.sport && discipline === (params.discipline ?? discipline),
    ) ?? contests[0];
  useShownContest(contest);
  const played = contestName(contest).toLowerCase();
  const [chosenBand, setBand] = useState<AgeBand | null>(null);
  const [season, setSeason] = useState<number>();
  const [chosenClass, setRankClass] = useState<RankClass | null>(null);
  const [from, setFrom] = useState<'me' | 'top'>('me');
  const band = (pool === 'youth' && chosenBand) || ageBand;
  const rankClass = season ? null : chosenClass;
  const ranking = useServerList(rankingApi.list, {
    query: { ...contest, band, season, from, rankClass: rankClass ?? undefined },
  });
  const { firstPage, items = [] } = ranking;
  const showsMe = items.slice(0, NEAR_THE_TOP).some(({ player }) => player.id === myId);

  function showMyPlace(): void {
    setBand(null);
    setRankClass(null);
    setFrom('me');
  }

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
            {pool === 'adult' && <ShareRanking contest={contest} season={season} />}
          </Row>
          <SeasonChoices value={season} onChange={setSeason} />
          {firstPage && (
            <PositionPanel
              mine={firstPage.mine}
              season={season}
              rankingName={pool === 'youth' ? `${BAND_NAMES[ageBand]} ${played}` : played}
            />
          )}
          {pool === 'youth' && (
            <Segments
              label={t('Age group')}
              options={YOUTH_BANDS}
              value={band}
              onChange={setBand}
            />
          )}
          {pool === 'adult' && !season && (
            <ChipChoices
              inline
              label={t('Class')}
              options={CLASS_OPTIONS}
              value={rankClass}
              onChange={setRankClass}
            />
          )}
          {firstPage?.skipsTop && (
            <Action
              kind="quiet"
              icon={arrowUp}
              label={t('Show the top')}
              onPress={() => setFrom('top')}
            />
          )}
          {firstPage?.mine && !showsMe && (
            <Action
              kind="quiet"
              icon={crosshairs}
              label={t('Show my place')}
              onPress={showMyPlace}
            />
          )}
        </>
      }
      empty={{
        icon: podium,
        title: emptyTitle(city.name, rankClass, season),
        message: t('Every confirmed match earns points.'),
        action: { label: t('Log a match'), onPress: () => openLog(contest) },
      }}
    />
  );
}
