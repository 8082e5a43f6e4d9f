/** Home's line about my next match. */
import { scheduleApi } from '@core/api/schedule';
import { plannedLink } from '@core/invites';
import { contestName } from '@core/ranking';
import { nextMatch } from '@core/schedule';
import calendarClock from '@iconify-icons/mdi/calendar-clock';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/navigation/openPath';
import { formatEventAndPlace, formatStartAndCompany } from '@/services/invites/words';
import HeaderStrip from '../common/HeaderStrip';

export default function NextMatchStrip(): ReactNode {
  const { city } = useAccount();
  const match = nextMatch(useServerData(scheduleApi.list, {}).data?.items ?? [], useNow());
  if (!match) return null;
  return (
    <HeaderStrip
      icon={calendarClock}
      title={formatStartAndCompany(match, city.timeZone)}
      detail={formatEventAndPlace(match) || contestName(match)}
      onPress={() => openPath(plannedLink(match))}
    />
  );
}
