/** Where a message is written. What is typed stays on the device until it is sent. */
import { messageText } from '@core/api/chat';
import { t } from '@core/language';
import sendIcon from '@iconify-icons/mdi/send';
import { useRef, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import { saveChatDraft, useChatDrafts } from '@/stores/chatDrafts';
import { font, radius, space, TOUCH_SIZE, useColors } from '@/theme';
import { FieldMessage, IconAction, Row } from '../common';

const LINE_HEIGHT = 22;

interface Props {
  draftKey: string;
  onSend: (text: string) => void;
  /** A button before the field. */
  accessory?: ReactNode;
}

export default function MessageComposer({ draftKey, onSend, accessory }: Props): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const typed = useChatDrafts(({ texts }) => texts[draftKey] ?? '');
  const { data: text, error } = messageText.safeParse(typed);

  function send(): void {
    if (!text) return;
    onSend(text);
    saveChatDraft(draftKey, '');
    input.current?.focus();
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View>
      <Row style={styles.row}>
        {accessory}
        <View style={styles.field}>
          {/* A browser's field doesn't grow with its text, so an unseen copy sets the height. */}
          <Text aria-hidden style={[styles.text, styles.unseen]}>{`${typed} `}</Text>
          <TextInput
            ref={input}
            multiline
            aria-label={t('Message')}
            placeholder={t('Message')}
            placeholderTextColor={colors.onSurfaceVariant}
            selectionColor={colors.primary}
            value={typed}
            onChangeText={(changed) => saveChatDraft(draftKey, changed)}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            style={[
              StyleSheet.absoluteFill,
              styles.text,
              {
                color: colors.onSurface,
                backgroundColor: colors.surface,
                borderColor: colors.outline,
                outlineColor: colors.primary,
              },
            ]}
          />
        </View>
        <View
          style={[styles.send, { backgroundColor: text ? colors.ball : colors.surfaceVariant }]}
        >
          <IconAction
            icon={sendIcon}
            label={t('Send')}
            color={colors.onBall}
            disabled={!text}
            onPress={send}
          />
        </View>
      </Row>
      <FieldMessage error={typed.trim() ? error?.issues[0].message : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  text: {
    minHeight: TOUCH_SIZE,
    maxHeight: TOUCH_SIZE + 4 * LINE_HEIGHT,
    paddingHorizontal: space.lg,
    paddingTop: space.sm + 2,
    paddingBottom: space.sm + 2,
    borderWidth: 1,
    borderRadius: TOUCH_SIZE / 2,
    fontFamily: font.regular,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
  },
  unseen: { opacity: 0, overflow: 'hidden' },
  send: { borderRadius: radius.round },
});
