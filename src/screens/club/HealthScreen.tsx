/** My workouts, steps and sleep by day, once I have consented. */
import { healthApi } from '@core/api/club/health';
import { t } from '@core/language';
import heartPulse from '@iconify-icons/mdi/heart-pulse';
import type { ReactNode } from 'react';
import HealthConsentPanel from '@/components/club/health/HealthConsentPanel';
import HealthDayTile from '@/components/club/health/HealthDayTile';
import HealthLinkMenu from '@/components/club/health/HealthLinkMenu';
import HealthSyncWarning from '@/components/club/health/HealthSyncWarning';
import HealthWeek from '@/components/club/health/HealthWeek';
import { ListFrame, PageFrame } from '@/components/common';
import { useServerList } from '@/hooks';

export default function HealthScreen(): ReactNode {
  const days = useServerList(healthApi.days, { query: {} });
  const link = days.firstPage?.link;
  if (link === null) {
    return (
      <PageFrame title={t('Health')}>
        <HealthConsentPanel />
      </PageFrame>
    );
  }
  return (
    <ListFrame
      title={t('Health')}
      actions={link && <HealthLinkMenu link={link} />}
      header={
        link && (
          <>
            <HealthSyncWarning link={link} latestDay={days.items?.at(0)?.day} />
            {days.items?.length ? <HealthWeek days={days.items} /> : null}
          </>
        )
      }
      source={days}
      keyOf={({ day }) => day}
      renderItem={(totals) => <HealthDayTile totals={totals} />}
      empty={{
        icon: heartPulse,
        title: t('Nothing has synced yet'),
        message: t('Check in {app} that Letcord may read your workouts, steps and sleep.', {
          app: link?.storeName ?? '',
        }),
      }}
    />
  );
}
