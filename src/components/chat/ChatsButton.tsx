/** The header's way into the chats, with the count of unread messages. */
import { chatApi } from '@core/api/chat';
import { t } from '@core/language';
import chat from '@iconify-icons/mdi/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData, useServerList } from '@/hooks';
import { useColors } from '@/theme';
import { IconAction } from '../common';

export default function ChatsButton(): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { isPlayer } = useAccount();
  const { data } = useServerData(chatApi.unread, {});
  // Someone who has stopped playing keeps the chats that they had.
  const { items } = useServerList(chatApi.list, { query: {} }, { enabled: !isPlayer });
  if (!isPlayer && !items?.length) return null;
  return (
    <IconAction
      icon={chat}
      label={t('Chats')}
      color={colors.onCourt}
      count={data?.count}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
