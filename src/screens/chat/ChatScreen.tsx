/** A chat, opened from the list. */
import { chatApi } from '@core/api/chat';
import type { ReactNode } from 'react';
import DirectChat from '@/components/chat/DirectChat';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { rememberedChat } from '@/services/chat/rememberedChat';

export default function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { id } = route.params;
  return (
    <DirectChat
      source={useServerData(chatApi.get, { params: { id } })}
      remembered={rememberedChat({ threadId: id })}
    />
  );
}
