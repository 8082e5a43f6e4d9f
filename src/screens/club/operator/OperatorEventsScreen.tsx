/** Members' events in every city, for the operator. */
import { clubEventsApi } from '@core/api/club/events';
import { t } from '@core/language';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import plus from '@iconify-icons/mdi/plus';
import type { ReactNode } from 'react';
import ClubEventTile from '@/components/club/events/ClubEventTile';
import { chosenOption, IconAction, ListFrame, optionsFrom, Segments } from '@/components/common';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function OperatorEventsScreen({
  route,
  navigation,
}: ScreenProps<'OperatorEvents'>): ReactNode {
  const times = optionsFrom({ coming: t('Now and coming'), past: t('events::Past') });
  const when = chosenOption(times, route.params?.when);
  const add = { label: t('Add an event'), onPress: () => navigation.navigate('NewClubEvent') };
  return (
    <ListFrame
      title={t('Members’ events')}
      actions={<IconAction icon={plus} {...add} />}
      header={
        <Segments
          label={t('When')}
          options={times}
          value={when}
          onChange={(next) => navigation.setParams({ when: next })}
        />
      }
      source={useServerList(clubEventsApi.listAll, { query: { when } })}
      keyOf={({ id }) => id}
      empty={{
        icon: calendarStar,
        title: when === 'past' ? t('No event has been held yet') : t('No events are coming up'),
        action: add,
      }}
      renderItem={(event) => (
        <ClubEventTile
          event={event}
          onPress={() => navigation.navigate('OperatorEvent', { id: event.id })}
        />
      )}
    />
  );
}
