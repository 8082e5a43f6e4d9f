/** Shows the question or the passing message that is up. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { usePrompts } from '@/stores/prompts';
import { radius, space, useColors } from '@/theme';
import { Action, Panel, Row, ToastBar, AppText } from '../common';

export default function PromptHost(): ReactNode {
  const colors = useColors();
  const question = usePrompts((prompts) => prompts.question);
  return (
    <>
      <ToastBar />
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={question.title}
          onRequestClose={() => question.answer(false)}
        >
          <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
            <Panel style={[styles.dialog, { boxShadow: `0 0 0 1px ${colors.modalEdge}` }]}>
              <AppText variant="titleLarge" role="heading" aria-level={2}>
                {question.title}
              </AppText>
              {question.message ? <AppText tone="muted">{question.message}</AppText> : null}
              <Row wrap style={styles.answers}>
                <Action
                  kind="quiet"
                  label={question.cancelLabel ?? t('Cancel')}
                  onPress={() => question.answer(false)}
                />
                <Action
                  kind={question.isDestructive ? 'danger' : 'main'}
                  label={question.confirmLabel}
                  onPress={() => question.answer(true)}
                />
              </Row>
            </Panel>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 380, padding: space.xl, borderRadius: radius.sheet },
  answers: { justifyContent: 'flex-end', marginTop: space.sm },
});
