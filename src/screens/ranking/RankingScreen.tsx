/** The Ranking tab. It opens on the player's own part of the list. */
import { BAND_NAMES, type AgeBand } from '@core/age';
import { rankingApi, type RankedPlayer } from '@core/api/ranking';
import { t } from '@core/language';
import { DISCIPLINES, SPORT_NAMES, SPORTS, usualDiscipline } from '@core/profile';
import { lowerContestName, NEAR_THE_TOP, RANK_CLASSES, type RankClass } from '@core/ranking';
import arrowUp from '@iconify-icons/mdi/arrow-collapse-up';
import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import podium from '@iconify-icons/mdi/podium';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { compact, union } from 'es-toolkit/array';
import { useCallback, useState, type ReactNode } from 'react';
import {
  Action,
  ChipChoices,
  chosenOption,
  IconAction,
  ListControls,
  ListFrame,
  optionsFrom,
  Segments,
  type Option,
} from '@/components/common';
import PositionPanel from '@/components/ranking/PositionPanel';
import RankingFilters from '@/components/ranking/RankingFilters';
import RankRow from '@/components/ranking/RankRow';
import ShareRanking from '@/components/ranking/ShareRanking';
import { useAccount, useIsShort, useServerList } from '@/hooks';
import { useTownFilter } from '@/hooks/cities/useTownFilter';
import { useShownContest } from '@/hooks/useShownContest';
import type { TabParams } from '@/navigation/types';
import { openLog } from '@/services/matches/openLog';

const YOUTH_BANDS = ['u14', 'u16', 'u18'] as const;

const classOptions = (): Option<RankClass | null>[] => [
  { value: null, label: t('classes::All') },
  ...RANK_CLASSES.map((rankClass) => ({
    value: rankClass,
    label: t('Class {rankClass}', { rankClass }),
  })),
];

function emptyTitle(city: string, rankClass: RankClass | null, season?: number): string {
  if (rankClass) return t('Nobody is in Class {rankClass}', { rankClass });
  return season
    ? t('Nobody in {city} has a result in {season}', { city, season })
    : t('Nobody in {city} is ranked here yet', { city });
}

export default function RankingScreen({
  route: { params },
  navigation: tab,
}: BottomTabScreenProps<TabParams, 'Ranking'>): ReactNode {
  const navigation = useNavigation();
  const { id: myId, sports, pool, ageBand, city } = useAccount();
  const sportOptions = optionsFrom(SPORT_NAMES, union(sports, SPORTS));
  const sport = chosenOption(sportOptions, params?.sport);
  const discipline =
    DISCIPLINES.find((each) => each === params?.discipline) ?? usualDiscipline(sport);
  const contest = { sport, discipline };
  useShownContest(contest);
  const played = lowerContestName(contest);
  const [chosenBand, setBand] = useState<AgeBand | null>(null);
  const [season, setSeason] = useState<number>();
  const [chosenClass, setRankClass] = useState<RankClass | null>(null);
  const [from, setFrom] = useState<'me' | 'top'>('me');
  const isShort = useIsShort();
  const town = useTownFilter();
  const band = (pool === 'youth' && chosenBand) || ageBand;
  const rankClass = season ? null : chosenClass;
  const ranking = useServerList(rankingApi.list, {
    query: {
      ...contest,
      band,
      season,
      from,
      rankClass: rankClass ?? undefined,
      onlyMyTown: town.onlyMyTown,
    },
  });
  const { firstPage, items = [] } = ranking;
  const showsMe = items.slice(0, NEAR_THE_TOP).some(({ player }) => player.id === myId);

  function showMyPlace(): void {
    setBand(null);
    setRankClass(null);
    town.onChange(undefined);
    setFrom('me');
  }

  const jumps = compact([
    firstPage?.skipsTop && {
      icon: arrowUp,
      label: t('Show the top'),
      onPress: () => setFrom('top'),
    },
    firstPage?.mine &&
      !showsMe && { icon: crosshairs, label: t('Show my place'), onPress: showMyPlace },
  ]);

  const renderRow = useCallback(
    (entry: RankedPlayer, index: number, isLast: boolean) => (
      <RankRow
        entry={entry}
        isFirst={index === 0}
        isLast={isLast}
        onOpen={(id) => navigation.navigate('Player', { id, sport, discipline })}
      />
    ),
    [navigation, sport, discipline],
  );

  return (
    <ListFrame
      joined
      source={ranking}
      keyOf={(_, index) => String(index)}
      renderItem={renderRow}
      header={
        <>
          <ListControls
            views={
              <Segments
                label={t('Sport')}
                options={sportOptions}
                value={sport}
                onChange={(next) =>
                  tab.setParams({ sport: next, discipline: usualDiscipline(next) })
                }
              />
            }
            filters={
              <RankingFilters
                contest={contest}
                onContest={tab.setParams}
                season={season}
                onSeason={setSeason}
                town={town}
              />
            }
          />
          {firstPage && (
            <PositionPanel
              mine={firstPage.mine}
              season={season}
              rankingName={
                pool === 'youth'
                  ? t('{band} {contest}', { band: BAND_NAMES[ageBand], contest: played })
                  : played
              }
              actions={
                <>
                  {isShort && jumps.map((jump) => <IconAction key={jump.label} {...jump} />)}
                  {pool === 'adult' && <ShareRanking contest={contest} season={season} />}
                </>
              }
            />
          )}
          {pool === 'youth' && (
            <Segments
              label={t('Age group')}
              options={optionsFrom(BAND_NAMES, YOUTH_BANDS)}
              value={band}
              onChange={setBand}
            />
          )}
          {pool === 'adult' && !season && (
            <ChipChoices
              inline
              toEdges
              label={t('Class')}
              options={classOptions()}
              value={rankClass}
              onChange={setRankClass}
            />
          )}
          {!isShort && jumps.map((jump) => <Action key={jump.label} kind="quiet" {...jump} />)}
        </>
      }
      empty={
        town.empty ?? {
          icon: podium,
          title: emptyTitle(city.name, rankClass, season),
          message: t('Every confirmed match earns points.'),
          action: { label: t('Log a match'), onPress: () => openLog(contest) },
        }
      }
    />
  );
}
