/** The chat with a player, whether or not either has written yet. */
import { chatApi } from '@core/api/chat';
import type { ReactNode } from 'react';
import DirectChat from '@/components/chat/DirectChat';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { rememberedChat } from '@/services/chat/rememberedChat';
import { carriedContest } from '@/services/invites/carriedContest';

export default function ChatWithScreen({ route }: ScreenProps<'ChatWith'>): ReactNode {
  const { playerId } = route.params;
  return (
    <DirectChat
      source={useServerData(chatApi.withPlayer, { params: { id: playerId } })}
      contest={carriedContest(route.params)}
      remembered={rememberedChat({ playerId })}
    />
  );
}
