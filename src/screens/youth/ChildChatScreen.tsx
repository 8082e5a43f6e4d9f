/** One of a child's chats, which their guardian can read and report but not write in. */
import { childActivityApi } from '@core/api/childActivity';
import { listAll, t } from '@core/language';
import { dayIn } from '@core/time';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Bubble from '@/components/chat/Bubble';
import { Callout, Column, ScreenFrame, Tag, Waiting } from '@/components/common';
import ReportSheet from '@/components/common/ReportSheet';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import { useAccount, useServerList, type ItemOf } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { dotted, formatNearDay } from '@/services/format';
import { formatStart } from '@/services/invites/words';
import { toast } from '@/stores/prompts';
import { space } from '@/theme';

type ChildMessage = ItemOf<typeof childActivityApi.messages>;

function textOf({ text, proposal }: ChildMessage, timeZone: string): string {
  if (text) return text;
  return dotted(
    t('Proposed a match'),
    proposal && formatStart(proposal, timeZone),
    proposal?.court?.name,
    proposal?.note,
  );
}

export default function ChildChatScreen({
  route: { params },
}: ScreenProps<'ChildChat'>): ReactNode {
  const { timeZone } = useAccount().city;
  const [messageId, setMessageId] = useState<string>();
  const source = useServerList(childActivityApi.messages, { params, query: {} });
  const { items, firstPage } = source;
  if (!items || !firstPage || isWithdrawn(source.error)) {
    return (
      <ScreenFrame title={t('Chat')}>
        <Waiting source={source} />
      </ScreenFrame>
    );
  }

  const { childName, otherName, isOfGame } = firstPage;
  const title = isOfGame ? otherName : listAll([childName, otherName]);
  const hint = isOfGame
    ? t('Read-only. Tap another player’s message to report it.')
    : t('Read-only. Tap a message from {name} to report it.', { name: otherName });
  const dayOf = (message?: ChildMessage): string =>
    message ? dayIn(timeZone, message.sentAt) : '';
  return (
    <ScreenFrame title={title} footer={<Callout text={hint} />}>
      <FlatList
        inverted
        role="log"
        aria-label={t('Messages')}
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => {
          const isChilds = item.sender.id === params.id;
          return (
            <Column gap="sm">
              {dayOf(item) !== dayOf(items[index + 1]) && (
                <View style={styles.day}>
                  <Tag label={formatNearDay(dayOf(item), timeZone)} />
                </View>
              )}
              <Bubble
                senderName={item.sender.name}
                showsSender={!isChilds}
                progress={isChilds ? 'sent' : undefined}
                text={textOf(item, timeZone)}
                sentAt={item.sentAt}
                onPress={() => (isChilds ? toast(hint) : setMessageId(item.id))}
              />
            </Column>
          );
        }}
        ListFooterComponent={source.loadMore ? <Waiting source={source} /> : null}
        onEndReached={source.loadMore}
        contentContainerStyle={styles.messages}
      />
      {messageId && (
        <ReportSheet
          isOpen
          title={t('Report this message')}
          onClose={() => setMessageId(undefined)}
          send={(body) =>
            call(childActivityApi.reportMessage, { params: { id: params.id, messageId }, body })
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  messages: { padding: space.lg, gap: space.sm },
  day: { alignSelf: 'center' },
});
