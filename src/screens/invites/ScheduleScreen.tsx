/** My agreed matches and booked fixtures, soonest first. */
import { scheduleApi } from '@core/api/schedule';
import { t } from '@core/language';
import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import type { ReactNode } from 'react';
import { IconAction, ListFrame } from '@/components/common';
import InviteTile from '@/components/invites/InviteTile';
import { useFindPlayers } from '@/hooks/invites/useFindPlayers';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>): ReactNode {
  const { pool } = useAccount();
  // Home's own copy, so that the schedule opens offline without ever having been opened.
  const { data, error, refetch } = useServerData(scheduleApi.list, {});
  return (
    <ListFrame
      title={t('Schedule')}
      actions={
        pool === 'adult' && (
          <IconAction
            icon={calendarSync}
            label={t('Show in your calendar')}
            onPress={() => navigation.navigate('CalendarAddress')}
          />
        )
      }
      source={{ items: data?.items, error, refetch }}
      keyOf={({ id }) => id}
      renderItem={(invite) => <InviteTile invite={invite} />}
      empty={{
        icon: calendarBlank,
        title: t('No matches planned'),
        message: t('Invite a player or join an open match, and it shows here.'),
        action: useFindPlayers(),
      }}
    />
  );
}
