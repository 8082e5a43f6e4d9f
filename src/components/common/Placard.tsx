/** Fills an empty space: what is missing, and the button that fixes it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import Action, { type ActionProps } from './Action';
import Glyph, { type Icon } from './Glyph';
import Words from './Words';

export interface PlacardProps {
  icon: Icon;
  title: string;
  message?: string;
  action?: ActionProps;
}

export default function Placard({ icon, title, message, action }: PlacardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.placard}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Glyph icon={icon} size={36} color={colors.primary} />
      </View>
      <Words variant="titleMedium" centred>
        {title}
      </Words>
      {message ? (
        <Words tone="muted" centred>
          {message}
        </Words>
      ) : null}
      {action && <Action {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placard: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: { padding: space.lg, borderRadius: radius.round },
});
