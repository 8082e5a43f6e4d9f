/** The green gradient behind headers and anything that celebrates. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { radius, space, useColors } from '@/theme';

export default function CourtBanner({ style, ...view }: ViewProps): ReactNode {
  const { court, courtLight } = useColors();
  return (
    <LinearGradient
      {...view}
      colors={[court, courtLight]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.banner, { backgroundColor: court }, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.sheet, padding: space.lg, gap: space.md },
});
