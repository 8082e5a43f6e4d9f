/** An invite whose card appears in the chat that it was made from. */
import { chatApi } from '@core/api/chat';
import type { InviteForm } from '@core/api/invites';
import type { ReactNode } from 'react';
import { EditFrame } from '@/components/common';
import InviteComposer from '@/components/invites/compose/InviteComposer';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { feelConfirmed } from '@/services/device/haptics';

export default function ProposeMatchScreen({
  route,
  navigation,
}: ScreenProps<'ProposeMatch'>): ReactNode {
  const params = { id: route.params.playerId };

  async function send(body: InviteForm): Promise<void> {
    const { threadId } = await call(chatApi.propose, { params, body });
    feelConfirmed();
    // After a reload of the page, no chat lies underneath.
    if (navigation.getState().routes.at(-2)?.name === 'Home')
      navigation.replace('Chat', { id: threadId });
    else navigation.goBack();
  }

  return (
    <EditFrame title="Invite to play" source={useServerData(chatApi.withPlayer, { params })}>
      {({ other }) => <InviteComposer opponent={other} send={send} />}
    </EditFrame>
  );
}
