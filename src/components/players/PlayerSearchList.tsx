/** The city's players, by name and filters. */
import { playersApi } from '@core/api/players';
import { t } from '@core/language';
import { GOAL_NAMES } from '@core/profile';
import accountSearch from '@iconify-icons/mdi/account-search';
import { useCallback, useState, type ReactNode } from 'react';
import { useAccount, useDebounced, useServerList } from '@/hooks';
import type { ItemOf } from '@/hooks/useServerData';
import { useShownContest } from '@/hooks/useShownContest';
import { dotted } from '@/services/format';
import { Column, ListControls, ListFrame, SearchField, type StatusMessageProps } from '../common';
import InviteFriendButton from '../links/InviteFriendButton';
import type { PlayerListProps } from './listProps';
import MemberTag from '../profile/MemberTag';
import PartnerTile from './PartnerTile';
import SearchFilters, { filterValues, NO_FILTERS, type Filters } from './SearchFilters';
import { useEmptyCity } from '@/hooks/players/useEmptyCity';

export default function PlayerSearchList({ views, picked, onPick }: PlayerListProps): ReactNode {
  const { sports } = useAccount();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Partial<Filters>>({});
  const sport = picked ?? sports[0];
  const filters: Filters = { ...NO_FILTERS, ...chosen, sport };
  const { slots, goal, gender } = filters;
  useShownContest({ sport });
  const query = {
    ...filters,
    name: useDebounced(typed),
    goal: goal ?? undefined,
    gender: gender ?? undefined,
    slots: slots.map(({ weekday, startHour, endHour }) => `${weekday}-${startHour}-${endHour}`),
  };
  const emptyCity = useEmptyCity(sport);
  const noneMatch: StatusMessageProps = {
    icon: accountSearch,
    title: t('Nobody matches that'),
    message: t('Try a wider level range, or more times.'),
    action: {
      label: t('Show everyone'),
      onPress() {
        setTyped('');
        setChosen({});
      },
    },
  };

  const renderPlayer = useCallback(
    (player: ItemOf<typeof playersApi.search>) => (
      <PartnerTile
        player={player}
        sport={sport}
        besideName={player.isMember && <MemberTag />}
        note={dotted(...player.goals.map((own) => GOAL_NAMES[own]))}
      />
    ),
    [sport],
  );

  return (
    <ListFrame
      source={useServerList(playersApi.search, { query }, { keepPrevious: true })}
      keyOf={({ id }) => id}
      empty={typed || filterValues(filters).some(Boolean) ? noneMatch : emptyCity}
      header={
        <ListControls
          views={views}
          filters={
            <SearchFilters
              value={filters}
              onChange={(change) =>
                change.sport ? onPick(change.sport) : setChosen({ ...chosen, ...change })
              }
            />
          }
        >
          <Column grow>
            <SearchField
              label={t(
                '{sport, select, tennis {Tennis} padel {Padel} other {Beach tennis}} players',
                { sport },
              )}
              value={typed}
              onChange={setTyped}
            />
          </Column>
          <InviteFriendButton />
        </ListControls>
      }
      renderItem={renderPlayer}
    />
  );
}
