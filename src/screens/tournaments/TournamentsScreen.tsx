/** The Tournaments tab: what is mine, then the city's events. */
import { tournamentsApi, type TournamentSearch } from '@core/api/tournaments';
import { t, translatedTable } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import plus from '@iconify-icons/mdi/plus';
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import TownFilter from '@/components/cities/TownFilter';
import {
  Action,
  ChipChoices,
  FilterSheet,
  ListControls,
  ListFrame,
  optionsFrom,
  Segments,
  type ActionProps,
} from '@/components/common';
import MyEventsSummary from '@/components/tournaments/MyEventsSummary';
import TournamentTile from '@/components/tournaments/TournamentTile';
import { useAccount, useServerData, useServerList } from '@/hooks';
import { useTownFilter } from '@/hooks/cities/useTownFilter';
import { useShownContest } from '@/hooks/useShownContest';

type Listed = TournamentSearch['status'];

const LIST_NAMES: Record<Listed, string> = translatedTable(() => ({
  open: t('events::Open'),
  running: t('events::Running'),
  finished: t('events::Finished'),
}));

const NONE_OF_KIND: Record<Listed, string> = translatedTable(() => ({
  open: t('No open events of this kind'),
  running: t('No running events of this kind'),
  finished: t('No finished events of this kind'),
}));

const NONE_IN_CITY: Record<Listed, (city: string) => string> = {
  open: (city) => t('No open events in {city}', { city }),
  running: (city) => t('No running events in {city}', { city }),
  finished: (city) => t('No finished events in {city}', { city }),
};

export default function TournamentsScreen(): ReactNode {
  const navigation = useNavigation();
  const { pool, city } = useAccount();
  const [status, setStatus] = useState<Listed>('open');
  const [kind, setKind] = useState<Sport | 'all' | 'youth'>('all');
  const mine = useServerData(tournamentsApi.mine, { query: { unfinished: true } }).data;
  const myEvents = mine?.items ?? [];
  const sport = kind === 'all' || kind === 'youth' ? undefined : kind;
  useShownContest({ sport });
  const town = useTownFilter();
  const query = {
    status,
    onlyMyTown: town.onlyMyTown,
    ...(kind === 'youth' ? { pool: kind } : sport && { sport }),
  };
  const kinds = optionsFrom({ all: t('events::All'), youth: t('events::Youth'), ...SPORT_NAMES });
  const organise = (): void => navigation.navigate('NewTournament', sport && { sport });

  const fillAction: ActionProps =
    pool === 'adult'
      ? { label: t('Organise one'), onPress: organise }
      : {
          label: t('Find someone to play'),
          onPress: () => navigation.navigate('Home', { screen: 'Players' }),
        };

  function reset(): void {
    setKind('all');
    town.onChange(undefined);
  }

  return (
    <ListFrame
      source={useServerList(tournamentsApi.list, { query })}
      keyOf={({ id }) => id}
      renderItem={(event) => <TournamentTile tournament={event} />}
      empty={
        town.empty ?? {
          icon: tournament,
          title: kind === 'all' ? NONE_IN_CITY[status](city.name) : NONE_OF_KIND[status],
          action:
            kind === 'all' ? fillAction : { label: t('Show all'), onPress: () => setKind('all') },
        }
      }
      header={
        <>
          <MyEventsSummary events={myEvents} />
          <ListControls
            views={
              <Segments
                label={t('Events')}
                options={optionsFrom(LIST_NAMES)}
                value={status}
                onChange={setStatus}
              />
            }
            filters={
              <FilterSheet
                values={[kind !== 'all', town.onlyMyTown]}
                doneLabel={t('Show events')}
                onReset={reset}
              >
                <ChipChoices
                  label={t('Kind')}
                  options={kinds.filter(({ value }) => value !== 'youth' || mine?.isGuardian)}
                  value={kind}
                  onChange={setKind}
                />
                <TownFilter {...town} />
              </FilterSheet>
            }
          >
            <Action
              grow
              kind="tonal"
              icon={tournament}
              label={
                myEvents.length > 0
                  ? t('My events ({count})', { count: myEvents.length })
                  : t('My events')
              }
              onPress={() => navigation.navigate('MyTournaments')}
            />
            {pool === 'adult' && (
              <Action grow kind="tonal" icon={plus} label={t('Organise')} onPress={organise} />
            )}
          </ListControls>
        </>
      }
    />
  );
}
