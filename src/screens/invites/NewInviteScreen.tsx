import { invitesApi, type InviteForm } from '@core/api/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import InviteComposer from '@/components/invites/compose/InviteComposer';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { feelConfirmed } from '@/services/device/haptics';
import { carriedContest } from '@/services/invites/carriedContest';
import { toast } from '@/stores/prompts';

export default function NewInviteScreen({
  route,
  navigation,
}: ScreenProps<'NewInvite'>): ReactNode {
  const { playerId, courtId, cityId } = route.params ?? {};

  async function send(body: InviteForm): Promise<void> {
    const { id } = await call(invitesApi.send, { body });
    feelConfirmed();
    toast(t('Invite sent.'));
    navigation.replace('Invite', { id });
  }

  return (
    <InviteComposer
      {...carriedContest(route.params)}
      playerId={playerId}
      courtId={courtId}
      cityId={Number(cityId) || undefined}
      send={send}
    />
  );
}
