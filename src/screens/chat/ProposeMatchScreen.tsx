/** An invite whose card appears in the chat that it was made from. It waits its turn like any message. */
import { chatApi, type Chat } from '@core/api/chat';
import type { InviteForm, MatchCity } from '@core/api/invites';
import { t } from '@core/language';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { EditFrame } from '@/components/common';
import InviteComposer from '@/components/invites/compose/InviteComposer';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { messageOutbox } from '@/services/chat/messageOutbox';
import { feelConfirmed } from '@/services/device/haptics';
import { carriedContest } from '@/services/invites/carriedContest';
import { formatDayAndTime } from '@/services/invites/words';

export default function ProposeMatchScreen({
  route,
  navigation,
}: ScreenProps<'ProposeMatch'>): ReactNode {
  const { playerId } = route.params;
  const source = useServerData(chatApi.withPlayer, { params: { id: playerId } });

  async function send({ threadId, other }: Chat, form: InviteForm, city: MatchCity): Promise<void> {
    await messageOutbox.submit(randomUUID(), {
      to: threadId ? { threadId } : { playerId },
      toName: other.name,
      text: t('Match proposal: {when}', { when: formatDayAndTime(form.startsAt, city.timeZone) }),
      proposal: { playerId, form },
    });
    feelConfirmed();
    // After a reload of the page, no chat lies underneath.
    if (navigation.getState().routes.at(-2)?.name === 'Home')
      navigation.replace('ChatWith', { playerId });
    else navigation.goBack();
  }

  return (
    <EditFrame title={t('Invite to play')} source={source}>
      {(chat) => (
        <InviteComposer
          {...carriedContest(route.params)}
          opponent={chat.other}
          send={(form, city) => send(chat, form, city)}
        />
      )}
    </EditFrame>
  );
}
