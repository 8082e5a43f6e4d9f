/** The screen of a chat between two players. */
import type { Chat } from '@core/api/chat';
import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import { firstName, initials } from '@core/text';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { Callout, IconAction, Portrait, Tappable, WaitingFrame } from '../common';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import Conversation from './Conversation';
import PlayerSafetyMenu from './PlayerSafetyMenu';
import UnblockAction from './UnblockAction';

interface Props {
  source: UseQueryResult<Chat>;
  /** Stands in until the server answers, so that one can write without a connection. */
  remembered: Chat | undefined;
  /** What a proposal starts with: the sport of the list that led here. */
  contest?: Partial<ContestKind>;
}

export default function DirectChat({ source, remembered, contest }: Props): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { pool } = useAccount();
  const chat = source.data ?? remembered;
  if (!chat || isWithdrawn(source.error)) {
    return <WaitingFrame title={t('Chat')} source={source} />;
  }

  const { threadId, blockableId, closedReason, isBlockedByMe } = chat;
  const { id, name } = chat.other;
  const propose = {
    icon: calendarPlus,
    label: t('Propose a match'),
    onPress: () => navigation.navigate('ProposeMatch', { playerId: id!, ...contest }),
  };
  return (
    <Conversation
      threadId={threadId}
      playerId={id}
      title={name}
      picture={
        <Tappable
          aria-label={t('View profile: {initials}', { initials: initials(name) })}
          disabled={!id || isBlockedByMe}
          onPress={() => navigation.navigate('Player', { id: id!, ...contest })}
          style={styles.portrait}
        >
          <Portrait person={chat.other} size={TOUCH_SIZE} />
        </Tappable>
      }
      actions={blockableId && <PlayerSafetyMenu player={{ id: blockableId, name }} chat={chat} />}
      notice={
        pool === 'youth' && (
          <Callout icon={shieldAccount} text={t('Your guardian and theirs can read this chat.')} />
        )
      }
      accessory={<IconAction {...propose} color={colors.primary} />}
      empty={
        closedReason
          ? { icon: chatOutline, title: t('No messages') }
          : {
              icon: chatOutline,
              title: t('Say hello to {name}', { name: firstName(name) }),
              message: t('Ask when they like to play, or suggest a time straight away.'),
              action: { ...propose, kind: 'tonal' },
            }
      }
      footer={
        closedReason && (
          <>
            <Callout text={closedReason} />
            {blockableId && isBlockedByMe && <UnblockAction playerId={blockableId} />}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ portrait: { marginRight: space.sm } });
