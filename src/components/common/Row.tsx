/** Children side by side, centred on one line. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

export default function Row({ gap = 'sm', wrap, style, ...view }: Props): ReactNode {
  return <View {...view} style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
