/** Children one under another. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export default function Column({ gap, grow, style, ...view }: Props): ReactNode {
  return <View {...view} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
