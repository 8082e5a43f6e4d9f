/** Shows the passing message. Sheets cover the app's own bar, so the newest bar does the showing. */
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { dismissToast, usePrompts } from '@/stores/prompts';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import Row from './Row';
import { useFooterHeight } from './frames/ScreenFooter';
import { FOOTER_REACH } from './frames/ScreenFrame';
import Tappable from './Tappable';
import AppText from './AppText';

const SHOWN_MS = 5000;

const useBars = create<{ ids: string[] }>(() => ({ ids: [] }));

interface Props {
  /** Clear of a sheet that fills the bottom of the screen. */
  atTop?: boolean;
}

export default function ToastBar({ atTop }: Props): ReactNode {
  const id = useId();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const aboveFooter = useFooterHeight() + space.sm;
  const isOnTop = useBars(({ ids }) => ids.at(-1) === id);
  const toast = usePrompts((prompts) => prompts.toast);
  useEffect(() => {
    useBars.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useBars.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isOnTop) return null;
  const { text, action } = toast;
  return (
    <Row
      role="status"
      aria-live="polite"
      style={[
        styles.bar,
        { backgroundColor: colors.inverseSurface },
        atTop ? { top: top + space.sm } : { bottom: Math.max(bottom + FOOTER_REACH, aboveFooter) },
        !action && styles.untouchable,
      ]}
    >
      <AppText grow style={[styles.text, { color: colors.inverseOnSurface }]}>
        {text}
      </AppText>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <AppText variant="labelLarge" style={{ color: colors.inversePrimary }}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
  },
  text: { paddingVertical: space.md },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
});
