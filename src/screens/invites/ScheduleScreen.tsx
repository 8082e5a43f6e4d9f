/** My agreed matches, soonest first. */
import { scheduleApi } from '@core/api/schedule';
import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import type { ReactNode } from 'react';
import { ListFrame } from '@/components/common';
import InviteTile from '@/components/invites/InviteTile';
import { useFindPlayers } from '@/components/invites/useFindPlayers';
import { useServerData } from '@/hooks';

export default function ScheduleScreen(): ReactNode {
  // Home's own copy, so that the schedule opens offline without ever having been opened.
  const { data, error, refetch } = useServerData(scheduleApi.list, {});
  return (
    <ListFrame
      title="Schedule"
      source={{ items: data?.items, error, refetch }}
      keyOf={({ id }) => id}
      renderItem={(invite) => <InviteTile invite={invite} />}
      empty={{
        icon: calendarBlank,
        title: 'No matches planned',
        message: 'Invite a player or join an open match, and it shows here.',
        action: useFindPlayers(),
      }}
    />
  );
}
