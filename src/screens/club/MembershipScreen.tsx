/** My plan and its dates and, in grace, the way to renew. */
import { clubApi } from '@core/api/club/membership';
import { GRACE_DAYS } from '@core/club';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { alwaysOnBenefits } from '@/components/club/benefits';
import Checkout from '@/components/club/membership/Checkout';
import { DetailFrame, ItemRow, Panel, Tag, AppText } from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import { describeMembership, describeWaitingGift } from '@/services/format/club';

export default function MembershipScreen(): ReactNode {
  const { city } = useAccount();
  const planTitles = { monthly: t('Monthly plan'), yearly: t('Yearly plan') };
  return (
    <DetailFrame title={t('Membership')} source={useServerData(clubApi.card, {})}>
      {(membership) => {
        const isActive = membership.state === 'active';
        return (
          <>
            <Panel>
              <ItemRow
                title={membership.plan ? planTitles[membership.plan] : t('A gift from Letcord')}
                end={
                  isActive ? (
                    <Tag tone="mint" label={t('membership::Active')} />
                  ) : (
                    <Tag tone="caution" label={t('Grace period')} />
                  )
                }
              />
              <AppText>
                {membership.giftStartsAt
                  ? describeWaitingGift(
                      membership.giftStartsAt,
                      membership.expiresAt,
                      city.timeZone,
                    )
                  : describeMembership(membership, city.timeZone)}
              </AppText>
              {isActive && (
                <AppText tone="muted">
                  {membership.plan
                    ? `${t('Change or cancel it in your store account’s subscriptions.')} `
                    : ''}
                  {!membership.giftStartsAt &&
                    t('If it runs out, your benefits last {days} more days.', { days: GRACE_DAYS })}
                </AppText>
              )}
            </Panel>
            {!isActive && <Checkout isRenewal />}
            <Panel title={t('Always on for you')}>
              {alwaysOnBenefits().map((benefit) => (
                <ItemRow key={benefit.title} {...benefit} />
              ))}
            </Panel>
          </>
        );
      }}
    </DetailFrame>
  );
}
