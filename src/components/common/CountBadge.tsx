/** A yellow count of new items; nothing at zero. */
import { HIGHEST_BADGE } from '@core/api/fields';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useColors } from '@/theme';
import AppText from './AppText';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export default function CountBadge({ count, style }: Props): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.ball }, style]}>
      <AppText variant="labelSmall" maxFontSizeMultiplier={1.2} style={{ color: colors.onBall }}>
        {count < HIGHEST_BADGE ? count : `${HIGHEST_BADGE - 1}+`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
