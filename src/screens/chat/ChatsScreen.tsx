/** My chats, the latest first, under any message that no chat of the list would show as unsent. */
import { chatApi } from '@core/api/chat';
import { t } from '@core/language';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import { partition } from 'es-toolkit/array';
import { useEffect, type ReactNode } from 'react';
import ChatTile from '@/components/chat/ChatTile';
import UnsentBubble from '@/components/chat/UnsentBubble';
import { ListFrame, Panel } from '@/components/common';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { messageOutbox, type UnsentMessage } from '@/services/chat/messageOutbox';
import { saveLatestChats } from '@/services/chat/threadCache';

const threadOf = ({ payload: { to } }: UnsentMessage): string | null =>
  'threadId' in to ? to.threadId : null;

export default function ChatsScreen({ navigation }: ScreenProps<'Chats'>): ReactNode {
  const chats = useServerList(chatApi.list, { query: {} });
  useEffect(() => saveLatestChats(chats.items ?? []), [chats.items]);
  const [waiting, unlisted] = partition(
    messageOutbox.useItems(),
    (item) => threadOf(item) !== null && !item.refusal,
  );
  const recipientNames = [...new Set(unlisted.map(({ payload }) => payload.toName))];
  return (
    <ListFrame
      title={t('Chats')}
      source={chats}
      keyOf={({ threadId }) => threadId}
      renderItem={(chat) => (
        <ChatTile
          chat={chat}
          waiting={waiting.findLast((item) => threadOf(item) === chat.threadId)}
        />
      )}
      header={
        unlisted.length > 0 &&
        recipientNames.map((name) => (
          <Panel key={name} title={t('To {name}', { name })}>
            {unlisted
              .filter(({ payload }) => payload.toName === name)
              .map((item) => (
                <UnsentBubble key={item.id} item={item} />
              ))}
          </Panel>
        ))
      }
      empty={{
        icon: chatOutline,
        title: t('No chats yet'),
        message: t('Find a player who suits you, and say hello from their profile.'),
        action: {
          label: t('Find players'),
          onPress: () => navigation.popTo('Home', { screen: 'Players' }),
        },
      }}
    />
  );
}
