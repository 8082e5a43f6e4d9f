/** A bar as long as a round distance. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance, roundDistanceWithin } from '@/services/courts/units';
import { metresPerPoint, type Viewport } from '@/services/courts/viewport';
import { radius, space, useColors } from '@/theme';
import { AppText } from '../../common';

interface Props {
  viewport: Viewport;
}

const LONGEST = 96;

export default function ScaleBar({ viewport }: Props): ReactNode {
  const colors = useColors();
  const perPoint = metresPerPoint(viewport);
  const metres = roundDistanceWithin(LONGEST * perPoint);
  const distance = formatDistance(metres);
  return (
    <View
      accessible
      role="img"
      aria-label={t('Scale: {distance}', { distance })}
      style={[styles.scale, { backgroundColor: colors.surface }]}
    >
      <AppText variant="labelSmall" tone="muted">
        {distance}
      </AppText>
      <View
        style={[styles.bar, { width: metres / perPoint, borderColor: colors.onSurfaceVariant }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, since the phones' maps keep their credits at the bottom.
  scale: {
    position: 'absolute',
    top: space.lg + space.xs,
    left: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
