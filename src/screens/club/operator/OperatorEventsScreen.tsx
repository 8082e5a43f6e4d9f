/** Coming members' events in every city, for the operator. */
import { clubEventsApi } from '@core/api/club/events';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import plus from '@iconify-icons/mdi/plus';
import type { ReactNode } from 'react';
import ClubEventTile from '@/components/club/events/ClubEventTile';
import { IconAction, ListFrame } from '@/components/common';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function OperatorEventsScreen({
  navigation,
}: ScreenProps<'OperatorEvents'>): ReactNode {
  const add = { label: 'Add an event', onPress: () => navigation.navigate('NewClubEvent') };
  return (
    <ListFrame
      title="Members’ events"
      actions={<IconAction icon={plus} {...add} />}
      source={useServerList(clubEventsApi.listAll, { query: {} })}
      keyOf={({ id }) => id}
      empty={{ icon: calendarStar, title: 'No events are coming up', action: add }}
      renderItem={(event) => (
        <ClubEventTile
          event={event}
          onPress={() => navigation.navigate('OperatorEvent', { id: event.id })}
        />
      )}
    />
  );
}
