/** My agreed matches, booked fixtures and groups' games, soonest first. */
import { gamesApi } from '@core/api/games';
import { scheduleApi } from '@core/api/schedule';
import { t } from '@core/language';
import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import { sortBy, unionBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { IconAction, ListFrame } from '@/components/common';
import InviteTile from '@/components/invites/InviteTile';
import { useFindPlayers } from '@/hooks/invites/useFindPlayers';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { isOfGroup } from '@/services/invites/openMatch';

export default function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>): ReactNode {
  const { pool } = useAccount();
  // Home's own copy, so that the schedule opens offline without ever having been opened.
  const { data, error, refetch } = useServerData(scheduleApi.list, {});
  // Whatever I answered, so that a game that I am Out of, or wait for, can be found again.
  const games = useServerData(gamesApi.mine, {}).data?.items.filter(isOfGroup) ?? [];
  const items =
    data &&
    sortBy(
      unionBy(data.items, games, ({ id }) => id),
      ['startsAt'],
    );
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
      source={{ items, error, refetch }}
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
