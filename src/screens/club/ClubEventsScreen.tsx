/** Coming members' events, at home and wherever I travel. */
import { clubEventsApi } from '@core/api/club/events';
import { t } from '@core/language';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import type { ReactNode } from 'react';
import ClubEventTile from '@/components/club/events/ClubEventTile';
import { ListFrame } from '@/components/common';
import { useAccount, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function ClubEventsScreen({ navigation }: ScreenProps<'ClubEvents'>): ReactNode {
  const { city } = useAccount();
  return (
    <ListFrame
      title={t('Members’ events')}
      source={useServerList(clubEventsApi.list, { query: {} })}
      keyOf={({ id }) => id}
      renderItem={(event) => (
        <ClubEventTile
          event={event}
          onPress={() => navigation.navigate('ClubEvent', { id: event.id })}
        />
      )}
      empty={{
        icon: calendarStar,
        title: t('Nothing planned in {city} yet', { city: city.name }),
        message: t('Events in the cities you travel to show here too.'),
        action: { label: t('Plan a trip'), onPress: () => navigation.navigate('PlanTrip') },
      }}
    />
  );
}
