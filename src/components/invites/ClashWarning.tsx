/** Says so when a time runs into a match that I have already agreed. */
import { scheduleApi } from '@core/api/schedule';
import { clashWith } from '@core/schedule';
import calendarAlert from '@iconify-icons/mdi/calendar-alert';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { formatCompany, formatStart } from '@/services/invites/words';
import { Callout } from '../common';

interface Props {
  startsAt: string;
  /** The invite that the time belongs to, which can't clash with itself. */
  inviteId?: string;
}

export default function ClashWarning({ startsAt, inviteId }: Props): ReactNode {
  const { city } = useAccount();
  const agreed = useServerData(scheduleApi.list, {}).data?.items ?? [];
  const clash = clashWith(
    agreed.filter(({ id }) => id !== inviteId),
    { startsAt },
  );
  return (
    <Callout
      tone="caution"
      icon={calendarAlert}
      text={
        clash &&
        `This clashes with your match with ${formatCompany(clash)}: ${formatStart(clash, city.timeZone)}.`
      }
    />
  );
}
