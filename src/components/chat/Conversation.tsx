/** A whole screen for one thread: a room or a game's, or with `playerId` a chat between two. */
import type { Message } from '@core/api/chat';
import { t } from '@core/language';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAccount } from '@/hooks';
import { messageOutbox } from '@/services/chat/messageOutbox';
import { timelineOf } from '@/services/chat/timeline';
import { space } from '@/theme';
import { StatusMessage, ScreenFrame, Waiting, type StatusMessageProps } from '../common';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import MessageComposer from './MessageComposer';
import MessageMenu from './MessageMenu';
import MessageRow from './MessageRow';
import { useThread } from '@/hooks/chat/useThread';

interface Props {
  /** Null in a chat that has no message yet. */
  threadId: string | null;
  /** Left out unless we are two; null when the other player is out of reach. */
  playerId?: string | null;
  isRoom?: boolean;
  title: string;
  picture?: ReactNode;
  actions?: ReactNode;
  empty: StatusMessageProps;
  /** Stays above the messages. */
  notice?: ReactNode;
  /** A button before the message field. */
  accessory?: ReactNode;
  /** Takes the place of the message field. */
  footer?: ReactNode;
}

export default function Conversation({
  threadId,
  playerId,
  isRoom = false,
  title,
  picture,
  actions,
  empty,
  notice,
  accessory,
  footer,
}: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const list = useRef<FlatList>(null);
  const [picked, setPicked] = useState<Message | null>(null);
  const thread = useThread(threadId, isRoom);
  const outbox = messageOutbox.useItems();
  const isGroup = playerId === undefined;
  const isClosed = isWithdrawn(thread.error);
  const cached = isClosed ? undefined : thread.cached;
  const missing = threadId && !cached ? thread : thread.older;

  const messages = cached?.items;
  const rows = useMemo(() => {
    const unsent = outbox.filter(({ payload: { to } }) =>
      'threadId' in to ? to.threadId === threadId : to.playerId === playerId,
    );
    return timelineOf(messages ?? [], unsent, timeZone);
  }, [messages, outbox, threadId, playerId, timeZone]);

  function send(text: string): void {
    const to = threadId ? { threadId } : { playerId: playerId! };
    messageOutbox.add(randomUUID(), { to, toName: title, text });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const composer = (
    <MessageComposer draftKey={playerId ?? threadId!} accessory={accessory} onSend={send} />
  );
  return (
    <ScreenFrame
      title={title}
      picture={picture}
      actions={actions}
      footer={!isClosed && (footer || composer)}
    >
      {notice ? <View style={styles.notice}>{notice}</View> : null}
      <Divider />
      {rows.length === 0 && !missing ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
          <StatusMessage {...empty} />
        </ScrollView>
      ) : (
        <FlatList
          ref={list}
          inverted
          role="log"
          aria-label={t('Messages')}
          tabIndex={0}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MessageRow
              row={item}
              isGroup={isGroup}
              readByOther={cached?.readByOther ?? 0}
              onPick={setPicked}
            />
          )}
          ListFooterComponent={missing && <Waiting source={missing} />}
          onEndReached={() => thread.older?.error ?? thread.older?.refetch()}
          onEndReachedThreshold={0.5}
          initialNumToRender={20}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
      {picked && <MessageMenu message={picked} isGroup={isGroup} onClose={() => setPicked(null)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  empty: { flexGrow: 1, justifyContent: 'center' },
  messages: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
