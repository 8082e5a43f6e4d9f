/** Stands in for any member screen until its visitor joins. */
import { clubApi } from '@core/api/club/membership';
import type { ReactNode } from 'react';
import { CARD_BENEFIT, MEMBER_AREAS, STANDING_BENEFITS } from '@/components/club/benefits';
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

const BENEFITS = [...MEMBER_AREAS, ...STANDING_BENEFITS, CARD_BENEFIT];

export default function PaywallScreen(): ReactNode {
  const { city } = useAccount();
  const { membership, keepsHealthData } = useServerData(clubApi.standing, {}).data ?? {};
  return (
    <PageFrame title="Join the Club">
      <CourtBanner>
        <ClubMark />
        <AppText variant="headlineSmall" tone="onCourt">
          Play more, pay less, climb sooner
        </AppText>
        <AppText tone="onCourtMuted">
          Partners, courts, tournaments and the ranking stay free. The Club adds the rest.
        </AppText>
      </CourtBanner>
      {membership?.state === 'expired' && (
        <Callout tone="caution" text={describeMembership(membership, city.timeZone)} />
      )}
      <Checkout verb={membership ? 'Renew' : 'Join'} />
      <Heading>What members get</Heading>
      <Panel>
        {BENEFITS.map(({ icon, title, detail }) => (
          <ItemRow key={title} icon={icon} title={title} detail={detail} />
        ))}
      </Panel>
      {keepsHealthData && <DisconnectHealthAction />}
    </PageFrame>
  );
}
