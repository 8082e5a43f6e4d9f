/** An event's day over its month, at the start of its tile. The tile's text gives the date too. */
import type { Day } from '@core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDayWith } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { AppText, Column } from '../common';

export default function DateBadge({ day }: { day: Day }): ReactNode {
  const colors = useColors();
  return (
    <Column aria-hidden style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="titleLarge">{formatDayWith(day, { day: 'numeric' })}</AppText>
      <AppText variant="labelMedium">{formatDayWith(day, { month: 'short' })}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 52, alignItems: 'center', padding: space.sm, borderRadius: radius.field },
});
