/** A member's home: their card, and the way into every benefit. */
import { clubApi } from '@core/api/club/membership';
import { channelApi, groupsApi } from '@core/api/club/groups';
import { t } from '@core/language';
import cog from '@iconify-icons/mdi/cog-outline';
import qrcode from '@iconify-icons/mdi/qrcode';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import AreaTile from '@/components/club/AreaTile';
import { memberAreas } from '@/components/club/benefits';
import CardFace from '@/components/club/membership/CardFace';
import { Action, Callout, IconAction, PageFrame, Row, Tag, Tappable } from '@/components/common';
import { useAccount, useServerData, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { describeMembership } from '@/services/format/club';

export default function ClubScreen({ navigation }: ScreenProps<'Club'>): ReactNode {
  const { city } = useAccount();
  const membership = useServerData(clubApi.card, {}).data;
  const unread: Partial<Record<string, number>> = {
    '/club/channel': useServerData(channelApi.get, {}).data?.unread,
    '/club/groups': sumBy(useServerList(groupsApi.mine, {}).items ?? [], (group) => group.unread),
  };
  const manage = (): void => navigation.navigate('Membership');
  return (
    <PageFrame
      title={t('Club')}
      actions={<IconAction icon={cog} label={t('Membership')} onPress={manage} />}
    >
      <Tappable onPress={() => navigation.navigate('MemberCard')}>
        <CardFace
          membership={membership}
          end={<Tag tone="ball" icon={qrcode} label={t('Show card')} />}
        />
      </Tappable>
      {membership?.state === 'grace' && (
        <>
          <Callout tone="caution" text={describeMembership(membership, city.timeZone)} />
          <Action label={t('Renew')} onPress={manage} />
        </>
      )}
      <Row wrap gap="md">
        {memberAreas().map((area) => (
          <AreaTile key={area.path} {...area} unread={unread[area.path]} />
        ))}
      </Row>
    </PageFrame>
  );
}
