/** My trips, and the members who are coming to my city. */
import { travelApi } from '@core/api/club/travel';
import { t } from '@core/language';
import airplane from '@iconify-icons/mdi/airplane';
import plus from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import InviteeTile from '@/components/club/InviteeTile';
import TripBanner from '@/components/club/travel/TripBanner';
import { IconAction, ListFrame, optionsFrom, Segments, Tag, Tappable } from '@/components/common';
import { useAccount, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { formatDays } from '@/services/format';

function Trips({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const plan = { label: t('Plan a trip'), onPress: () => navigation.navigate('PlanTrip') };
  return (
    <ListFrame
      title={t('Travel')}
      header={header}
      actions={<IconAction icon={plus} {...plan} />}
      source={useServerList(travelApi.trips, {})}
      keyOf={({ id }) => id}
      empty={{
        icon: airplane,
        title: t('Going somewhere?'),
        message: t('Add your dates to meet that city’s members and arrange a match.'),
        action: plan,
      }}
      renderItem={(trip) => (
        <Tappable onPress={() => navigation.navigate('Trip', { id: trip.id })}>
          <TripBanner trip={trip} caption={t('See its members, and arrange a match')} />
        </Tappable>
      )}
    />
  );
}

function Visitors({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { city } = useAccount();
  return (
    <ListFrame
      title={t('Travel')}
      header={header}
      source={useServerList(travelApi.visitors, { query: {} })}
      keyOf={({ id }) => id}
      empty={{
        icon: airplane,
        title: t('No members are visiting {city}', { city: city.name }),
        message: t('They show here as soon as they plan a trip.'),
        action: {
          label: t('Plan your own trip'),
          kind: 'tonal',
          onPress: () => navigation.navigate('PlanTrip'),
        },
      }}
      renderItem={({ player, sport, note, ...stay }) => (
        <InviteeTile player={player} sport={sport} city={city} note={note}>
          <Tag
            tone="mint"
            icon={airplane}
            label={t('Visiting {days}', { days: formatDays(stay.firstDay, stay.lastDay) })}
          />
        </InviteeTile>
      )}
    />
  );
}

export default function TravelScreen({ route, navigation }: ScreenProps<'Travel'>): ReactNode {
  const views = optionsFrom({ trips: t('My trips'), visitors: t('Visitors') });
  const view = route.params?.view === 'visitors' ? 'visitors' : 'trips';
  const List = view === 'trips' ? Trips : Visitors;
  return (
    <List
      header={
        <Segments
          label={t('Travel')}
          options={views}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      }
    />
  );
}
