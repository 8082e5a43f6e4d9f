/** The Tournaments tab: what is mine, then the city's events. */
import { tournamentsApi, type TournamentSearch } from '@core/api/tournaments';
import { t } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import { STATUS_NAMES } from '@core/tournament';
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  ChipChoices,
  ListFrame,
  optionsFrom,
  Segments,
  type ActionProps,
} from '@/components/common';
import MyEventsSummary from '@/components/tournaments/MyEventsSummary';
import TournamentTile from '@/components/tournaments/TournamentTile';
import { useAccount, useServerData, useServerList } from '@/hooks';
import { useShownContest } from '@/hooks/useShownContest';

type Listed = TournamentSearch['status'];

const STATUSES = optionsFrom<Listed>(STATUS_NAMES, ['open', 'running', 'finished']);
const KINDS = optionsFrom({ all: 'All', youth: 'Youth', ...SPORT_NAMES });

export default function TournamentsScreen(): ReactNode {
  const navigation = useNavigation();
  const { pool, city } = useAccount();
  const [status, setStatus] = useState<Listed>('open');
  const [kind, setKind] = useState<Sport | 'all' | 'youth'>('all');
  const mine = useServerData(tournamentsApi.mine, { query: { unfinished: true } }).data;
  const sport = kind === 'all' || kind === 'youth' ? undefined : kind;
  useShownContest({ sport });
  const query = { status, ...(kind === 'youth' ? { pool: kind } : sport && { sport }) };
  const organise = (): void => navigation.navigate('NewTournament', sport && { sport });

  const fillAction: ActionProps =
    pool === 'adult'
      ? { label: t('Organise one'), onPress: organise }
      : {
          label: t('Find someone to play'),
          onPress: () => navigation.navigate('Home', { screen: 'Players' }),
        };

  return (
    <ListFrame
      source={useServerList(tournamentsApi.list, { query })}
      keyOf={({ id }) => id}
      renderItem={(event) => <TournamentTile tournament={event} />}
      empty={{
        icon: tournament,
        title: `No ${status} events ${kind === 'all' ? `in ${city.name}` : 'of this kind'}`,
        action:
          kind === 'all' ? fillAction : { label: t('Show all'), onPress: () => setKind('all') },
      }}
      header={
        <>
          <MyEventsSummary events={mine?.items ?? []} onOrganise={organise} />
          <Segments label={t('Events')} options={STATUSES} value={status} onChange={setStatus} />
          <ChipChoices
            inline
            label={t('Kind')}
            options={KINDS.filter(({ value }) => value !== 'youth' || mine?.isGuardian)}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    />
  );
}
