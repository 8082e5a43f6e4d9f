/** My plan and its dates and, in grace, the way to renew. */
import { clubApi } from '@core/api/club/membership';
import { GRACE_DAYS, PLAN_NAMES } from '@core/club';
import type { ReactNode } from 'react';
import { STANDING_BENEFITS } from '@/components/club/benefits';
import Checkout from '@/components/club/membership/Checkout';
import { DetailFrame, ItemRow, Panel, Tag, AppText } from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import { describeMembership, describeWaitingGift } from '@/services/format/club';

export default function MembershipScreen(): ReactNode {
  const { city } = useAccount();
  return (
    <DetailFrame title="Membership" source={useServerData(clubApi.card, {})}>
      {(membership) => {
        const isActive = membership.state === 'active';
        return (
          <>
            <Panel>
              <ItemRow
                title={
                  membership.plan ? `${PLAN_NAMES[membership.plan]} plan` : 'A gift from Letcord'
                }
                end={
                  isActive ? (
                    <Tag tone="mint" label="Active" />
                  ) : (
                    <Tag tone="caution" label="Grace period" />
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
                    ? 'Change or cancel it in your store account’s subscriptions. '
                    : ''}
                  {!membership.giftStartsAt &&
                    `If it runs out, your benefits last ${GRACE_DAYS} more days.`}
                </AppText>
              )}
            </Panel>
            {!isActive && <Checkout verb="Renew" />}
            <Panel title="Always on for you">
              {STANDING_BENEFITS.map((benefit) => (
                <ItemRow key={benefit.title} {...benefit} />
              ))}
            </Panel>
          </>
        );
      }}
    </DetailFrame>
  );
}
