/** The screen of a chat between two players. */
import type { Chat } from '@core/api/chat';
import { firstName } from '@core/text';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { useColors } from '@/theme';
import { Callout, IconAction, PageFrame, Waiting } from '../common';
import { isWithdrawn } from '../common/isWithdrawn';
import Conversation from './Conversation';
import PlayerSafetyMenu from './PlayerSafetyMenu';
import UnblockAction from './UnblockAction';

interface Props {
  source: UseQueryResult<Chat>;
  /** Stands in until the server answers, so that one can write without a connection. */
  remembered: Chat | undefined;
}

export default function DirectChat({ source, remembered }: Props): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { pool } = useAccount();
  const chat = source.data ?? remembered;
  if (!chat || isWithdrawn(source.error)) {
    return (
      <PageFrame title="Chat">
        <Waiting source={source} />
      </PageFrame>
    );
  }

  const { threadId, closedReason, isBlockedByMe } = chat;
  const { id, name } = chat.other;
  return (
    <Conversation
      threadId={threadId}
      playerId={id}
      title={name}
      actions={id && <PlayerSafetyMenu player={{ id, name }} isInChat isBlocked={isBlockedByMe} />}
      notice={
        pool === 'youth' && (
          <Callout icon={shieldAccount} text="Your guardian and theirs can read this chat." />
        )
      }
      accessory={
        id && (
          <IconAction
            icon={calendarPlus}
            label="Propose a match"
            color={colors.primary}
            onPress={() => navigation.navigate('ProposeMatch', { playerId: id })}
          />
        )
      }
      empty={{
        icon: chatOutline,
        title: closedReason ? 'No messages' : `Say hello to ${firstName(name)}`,
        message: closedReason ? undefined : 'Ask when they like to play, or propose a match.',
      }}
      footer={
        closedReason && (
          <>
            <Callout text={closedReason} />
            {id && isBlockedByMe && <UnblockAction playerId={id} />}
          </>
        )
      }
    />
  );
}
