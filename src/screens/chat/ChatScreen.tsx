/** A chat or a game's thread, opened by its id. */
import { chatApi } from '@core/api/chat';
import type { ReactNode } from 'react';
import DirectChat from '@/components/chat/DirectChat';
import GameChat from '@/components/chat/GameChat';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { rememberedChat } from '@/services/chat/rememberedChat';

export default function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { id } = route.params;
  const source = useServerData(chatApi.get, { params: { id } });
  const remembered = rememberedChat({ threadId: id });
  const chat = source.data ?? remembered;
  return chat?.game ? (
    <GameChat chat={chat} />
  ) : (
    <DirectChat source={source} remembered={remembered} />
  );
}
