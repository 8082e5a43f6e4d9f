/** A chat in the list: who it is with, what was said last, and how much is unread. */
import type { ChatSummary } from '@core/api/chat';
import { t } from '@core/language';
import { callName } from '@core/text';
import { dayIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/hooks';
import type { UnsentMessage } from '@/services/chat/messageOutbox';
import { formatNearDay, formatTime } from '@/services/format';
import { Column, CountBadge, Panel, Portrait, Row, AppText } from '../common';
import GamePicture from './GamePicture';

interface Props {
  chat: ChatSummary;
  /** The newest of its messages that wait for a connection. */
  waiting?: UnsentMessage;
}

function previewOf({ last, game }: ChatSummary): string {
  if (!last) return t('No messages');
  if (last.inviteId) return last.isMine ? t('You proposed a match') : t('Proposed a match');
  if (last.isMine) return t('You: {text}', { text: last.text });
  return game ? `${callName(last.sender)}: ${last.text}` : last.text;
}

/** The time if it was today, or else the day. */
function formatStamp(instant: string, timeZone: string): string {
  const day = dayIn(timeZone, instant);
  return day === dayIn(timeZone, new Date())
    ? formatTime(instant, timeZone)
    : formatNearDay(day, timeZone);
}

export default function ChatTile({ chat, waiting }: Props): ReactNode {
  const { threadId, other, game, last, unread } = chat;
  const navigation = useNavigation();
  const { timeZone } = useAccount().city;
  const preview = waiting ? t('Waiting: {text}', { text: waiting.payload.text }) : previewOf(chat);
  const stamp = last && formatStamp(last.sentAt, timeZone);
  return (
    <Panel onPress={() => navigation.navigate('Chat', { id: threadId })}>
      <Row gap="md">
        {game ? <GamePicture /> : <Portrait person={other} />}
        <Column grow>
          <Row>
            <AppText variant="titleMedium" numberOfLines={1} grow>
              {other.name}
            </AppText>
            <AppText variant="bodySmall" tone="muted">
              {stamp}
            </AppText>
          </Row>
          <Row>
            <AppText
              variant={unread > 0 ? 'labelLarge' : 'bodyMedium'}
              tone={unread > 0 ? 'plain' : 'muted'}
              numberOfLines={1}
              grow
            >
              {preview}
            </AppText>
            {unread > 0 && (
              <View
                role="img"
                aria-label={t('{count, plural, one {# unread} other {# unread}}', {
                  count: unread,
                })}
              >
                <CountBadge count={unread} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Panel>
  );
}
