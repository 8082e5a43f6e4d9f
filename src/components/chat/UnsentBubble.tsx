/** A message that waits for a connection, or that the server refused. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnsentMessage } from '@/services/chat/messageOutbox';
import { removeFromOutbox, sendAgain } from '@/stores/outbox';
import { space } from '@/theme';
import { Action, Row, AppText } from '../common';
import Bubble from './Bubble';
import { copyMessage } from './copyMessage';

interface Props {
  item: UnsentMessage;
}

export default function UnsentBubble({ item }: Props): ReactNode {
  const { text } = item.payload;
  return (
    <View>
      <Bubble
        senderName={t('You')}
        text={text}
        progress={item.refusal ? 'refused' : 'waiting'}
        onPress={() => copyMessage(text)}
      />
      {item.refusal && (
        <>
          <AppText role="alert" tone="error" style={styles.reason}>
            {item.refusal}
          </AppText>
          <Row style={styles.choices}>
            <Action kind="quiet" label={t('Delete')} onPress={() => removeFromOutbox(item.id)} />
            <Action kind="quiet" label={t('Send again')} onPress={() => sendAgain(item)} />
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: space.xs, textAlign: 'right' },
  choices: { justifyContent: 'flex-end' },
});
