/** Stands in for any member screen until its visitor joins. */
import { clubApi } from '@core/api/club/membership';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { alwaysOnBenefits, cardBenefit, memberAreas } from '@/components/club/benefits';
import ClubMark from '@/components/club/ClubMark';
import DisconnectHealthAction from '@/components/club/health/DisconnectHealthAction';
import Checkout from '@/components/club/membership/Checkout';
import {
  Callout,
  CourtBanner,
  Heading,
  ItemRow,
  PageFrame,
  Panel,
  AppText,
} from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import { describeMembership } from '@/services/format/club';

export default function PaywallScreen(): ReactNode {
  const { city } = useAccount();
  const { membership, keepsHealthData } = useServerData(clubApi.standing, {}).data ?? {};
  const benefits = [...memberAreas(), ...alwaysOnBenefits(), cardBenefit()];
  return (
    <PageFrame title={t('Join the Club')}>
      <CourtBanner>
        <ClubMark />
        <AppText variant="headlineSmall" tone="onCourt">
          {t('Play more, pay less, climb sooner')}
        </AppText>
        <AppText tone="onCourtMuted">
          {t('Partners, courts, tournaments and the ranking stay free. The Club adds the rest.')}
        </AppText>
      </CourtBanner>
      {membership?.state === 'expired' && (
        <Callout tone="caution" text={describeMembership(membership, city.timeZone)} />
      )}
      <Checkout isRenewal={Boolean(membership)} />
      <Heading>{t('What members get')}</Heading>
      <Panel>
        {benefits.map(({ icon, title, detail }) => (
          <ItemRow key={title} icon={icon} title={title} detail={detail} />
        ))}
      </Panel>
      {keepsHealthData && <DisconnectHealthAction />}
    </PageFrame>
  );
}
