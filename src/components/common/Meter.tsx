/** A bar filled to a share between 0 and 1. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/theme';

interface Props {
  label: string;
  share: number;
}

export default function Meter({ label, share }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
});
