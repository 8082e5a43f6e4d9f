/** A labelled button. */
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import { paperIcon, type Icon } from './SvgIcon';

export interface ActionProps {
  label: string;
  onPress: () => void;
  kind?: 'main' | 'ball' | 'onCourt' | 'tonal' | 'outline' | 'quiet' | 'danger';
  icon?: Icon;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

const MODES = {
  main: 'contained',
  ball: 'contained',
  onCourt: 'contained',
  tonal: 'contained-tonal',
  outline: 'outlined',
  quiet: 'text',
  danger: 'outlined',
} as const;

// Paper's own spinner asks for a native driver that the web lacks.
const Spinner = ({ color }: { color: string }): ReactNode => (
  <ActivityIndicator aria-hidden color={color} />
);

export default function Action({
  label,
  onPress,
  kind = 'main',
  icon,
  isBusy,
  disabled,
  grow,
}: ActionProps): ReactNode {
  const colors = useColors();
  return (
    <Button
      mode={MODES[kind]}
      icon={isBusy ? Spinner : icon && paperIcon(icon)}
      disabled={disabled || isBusy}
      compact
      onPress={() => onPress()}
      {...(kind === 'ball' && { buttonColor: colors.ball, textColor: colors.onBall })}
      {...(kind === 'onCourt' && { buttonColor: colors.onCourtMuted, textColor: colors.court })}
      {...(kind === 'danger' && { textColor: colors.error })}
      style={[styles.button, grow && styles.grow]}
      contentStyle={[styles.content, !grow && kind !== 'quiet' && styles.padded]}
      labelStyle={styles.label}
      // Paper cuts a label that outgrows its one line.
      maxFontSizeMultiplier={1.5}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { minHeight: TOUCH_SIZE + space.xs },
  padded: { paddingHorizontal: space.md },
  label: { fontSize: 15 },
});
