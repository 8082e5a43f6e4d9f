/** iOS can't present a second modal over an open sheet, so its questions are system alerts. */
import { t } from '@core/language';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Alert } from 'react-native';
import { usePrompts } from '@/stores/prompts';
import { ToastBar } from '../common';

export default function PromptHost(): ReactNode {
  const question = usePrompts((prompts) => prompts.question);
  useEffect(() => {
    if (!question) return;
    Alert.alert(question.title, question.message, [
      {
        text: question.cancelLabel ?? t('Cancel'),
        style: 'cancel',
        onPress: () => question.answer(false),
      },
      {
        text: question.confirmLabel,
        style: question.isDestructive ? 'destructive' : 'default',
        onPress: () => question.answer(true),
      },
    ]);
  }, [question]);

  // iOS has no live regions. Queued, the message isn't cut off when a closing sheet moves the focus.
  const toast = usePrompts((prompts) => prompts.toast);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibilityWithOptions(toast.text, { queue: true });
  }, [toast]);

  return <ToastBar />;
}
