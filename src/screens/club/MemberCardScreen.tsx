/** The card that a partner scans. It is drawn from the saved copy, so it opens offline. */
import { clubApi } from '@core/api/club/membership';
import { PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { t } from '@core/language';
import open from '@iconify-icons/mdi/open-in-new';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import CardFace from '@/components/club/membership/CardFace';
import QrCode from '@/components/common/QrCode';
import { Action, DetailFrame, AppText } from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import { describeMembership } from '@/services/format/club';

export default function MemberCardScreen(): ReactNode {
  const { city } = useAccount();
  return (
    <DetailFrame title={t('Membership card')} source={useServerData(clubApi.card, {})}>
      {(card) => (
        <>
          <CardFace membership={card}>
            <QrCode text={card.checkUrl} label={t('The code that a partner scans')} />
            <AppText tone="onCourt" centred>
              {describeMembership(card, city.timeZone)}
            </AppText>
          </CardFace>
          <AppText tone="muted" centred>
            {t(
              'Show it at a partner’s desk for {percent}% off. They scan it with any phone camera.',
              { percent: PARTNER_DISCOUNT_PERCENT },
            )}
          </AppText>
          <Action
            kind="quiet"
            icon={open}
            label={t('See what a partner sees')}
            onPress={() => openBrowserAsync(card.checkUrl)}
          />
        </>
      )}
    </DetailFrame>
  );
}
