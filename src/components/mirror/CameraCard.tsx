/** The dark card that a camera's picture is centred on. */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSideways } from '@/hooks/useIsSideways';
import { radius, useColors } from '@/theme';

interface Props {
  children: ReactNode;
}

const BAR_AND_TAGS_HEIGHT = 146;

/** How tall the picture may be, leaving room for what goes beneath it. */
export function useCameraHeight(): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  if (useIsSideways()) return height - top - bottom - BAR_AND_TAGS_HEIGHT;
  return Math.min(0.4 * Math.max(width, height), 0.45 * height);
}

export default function CameraCard({ children }: Props): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.court }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: radius.card, overflow: 'hidden' },
});
