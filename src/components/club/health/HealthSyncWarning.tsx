/** Says so when the totals have stopped coming, or this phone isn't the one that sends them. */
import type { HealthLink } from '@core/api/club/health';
import { t } from '@core/language';
import { dayIn, daysAfter, type Day } from '@core/time';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { formatDay } from '@/services/format';
import { appParts } from '@/services/parts';
import { useSyncsHere } from '@/stores/healthConsent';
import { Callout } from '../../common';
import SyncHealthAction from './SyncHealthAction';

interface Props {
  link: HealthLink;
  latestDay: Day | undefined;
}

/** A phone counts steps by itself, so a longer silence is no day of rest. */
const MOST_QUIET_DAYS = 2;

export default function HealthSyncWarning({ link, latestDay }: Props): ReactNode {
  const today = dayIn(useAccount().city.timeZone, new Date());
  if (!useSyncsHere(link) && appParts().healthStore) {
    return (
      <>
        <Callout
          text={t('This phone isn’t syncing. Connecting it takes over from the one that was.')}
        />
        <SyncHealthAction link={link} kind="tonal" />
      </>
    );
  }
  if (!latestDay || daysAfter(latestDay, MOST_QUIET_DAYS) >= today) return null;
  return (
    <Callout
      tone="caution"
      text={t(
        'Nothing new since {day}. Check in {app} that Letcord may read your data, then open Letcord on that phone.',
        { day: formatDay(latestDay), app: link.storeName },
      )}
    />
  );
}
