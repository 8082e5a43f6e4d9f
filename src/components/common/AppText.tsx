/** Text in one of Material's sizes and one of the theme's tones. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';
import { useColors } from '@/theme';

const TONES = {
  plain: 'onSurface',
  muted: 'onSurfaceVariant',
  accent: 'primary',
  error: 'error',
  onCourt: 'onCourt',
  onCourtMuted: 'onCourtMuted',
} as const;

interface Props extends TextProps<never> {
  tone?: keyof typeof TONES;
  centred?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

export default function AppText({
  tone = 'plain',
  variant = 'bodyMedium',
  centred,
  grow,
  style,
  ...text
}: Props): ReactNode {
  const color = useColors()[TONES[tone]];
  return (
    <Text
      {...text}
      variant={variant}
      style={[{ color }, centred && styles.centred, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  // Without a least width, a browser lets one long word push its neighbours off the row.
  grow: { flex: 1, minWidth: 0 },
});
