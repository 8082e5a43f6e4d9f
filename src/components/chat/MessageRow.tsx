/** One row of a thread: its day's divider, if it opens one, and its message. */
import type { Message } from '@core/api/chat';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import type { TimelineRow } from '@/services/chat/timeline';
import { formatNearDay } from '@/services/format';
import { space } from '@/theme';
import { Portrait, Row, Tag } from '../common';
import Bubble from './Bubble';
import ProposalCard from './ProposalCard';
import UnsentBubble from './UnsentBubble';

const PORTRAIT_SIZE = 32;

interface Props {
  row: TimelineRow;
  isGroup: boolean;
  readByOther: number;
  onPick: (message: Message) => void;
}

export default function MessageRow({ row, isGroup, readByOther, onPick }: Props): ReactNode {
  const account = useAccount();

  function content(): ReactNode {
    if ('unsent' in row) return <UnsentBubble item={row.unsent} />;
    const { sender, number, text, inviteId, sentAt } = row.message;
    const isMine = sender.id === account.id;
    const senderName = isMine ? t('You') : sender.name;
    if (inviteId) return <ProposalCard inviteId={inviteId} sender={sender} sentAt={sentAt} />;

    const bubble = { senderName, text, sentAt, onPress: () => onPick(row.message) };
    if (isMine) {
      return <Bubble {...bubble} progress={number <= readByOther ? 'read' : 'sent'} />;
    }
    const showsSender = isGroup && row.opensRun;
    return (
      <Row style={styles.received}>
        {isGroup && (
          <View style={styles.portrait}>
            {showsSender && <Portrait person={sender} size={PORTRAIT_SIZE} />}
          </View>
        )}
        <Bubble {...bubble} showsSender={showsSender} />
      </Row>
    );
  }

  return (
    <View style={row.opensRun ? styles.apart : styles.close}>
      {row.opensDay && (
        <View style={styles.divider}>
          <Tag label={formatNearDay(row.opensDay, account.city.timeZone)} />
        </View>
      )}
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { paddingTop: space.md },
  close: { paddingTop: space.xs },
  divider: { alignItems: 'center', marginBottom: space.md },
  received: { alignItems: 'flex-start' },
  portrait: { width: PORTRAIT_SIZE },
});
