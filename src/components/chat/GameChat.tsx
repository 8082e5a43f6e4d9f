/** The screen of a game's thread. It says so when not everyone in the game is heard. */
import type { Chat } from '@core/api/chat';
import { profileApi } from '@core/api/profile';
import { inviteLink } from '@core/invites';
import { t } from '@core/language';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import calendar from '@iconify-icons/mdi/calendar-outline';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { Callout, IconAction } from '../common';
import Conversation from './Conversation';

interface Props {
  chat: Chat;
}

function useLimit(): string | null {
  const { pool } = useAccount();
  const preferences = useServerData(profileApi.preferences, {}).data;
  if (pool === 'youth')
    return t(
      'You chat only with your connections in this game. Your guardian and theirs can read it.',
    );
  return preferences?.onlyConnectionsMessage
    ? t('You only get messages from connections, and from players you have written to here.')
    : null;
}

export default function GameChat({
  chat: { threadId, other, game, closedReason },
}: Props): ReactNode {
  const limit = useLimit();
  const inviteId = game?.inviteId;
  return (
    <Conversation
      threadId={threadId}
      title={other.name}
      actions={
        inviteId && (
          <IconAction
            icon={calendar}
            label={t('Open the game')}
            onPress={() => openPath(inviteLink(inviteId))}
          />
        )
      }
      notice={limit && <Callout icon={shieldAccount} text={limit} />}
      empty={{
        icon: accountGroup,
        title: t('No messages yet'),
        message: t('A message goes to the players who are in the game when it is sent.'),
      }}
      footer={closedReason && <Callout text={closedReason} />}
    />
  );
}
