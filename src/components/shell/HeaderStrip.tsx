/** A line in the green header that opens something waiting for the user. */
import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Column, Glyph, Tappable, Words, type Icon } from '../common';

interface Props {
  icon: Icon;
  title: string;
  detail: string;
  onPress: () => void;
}

export default function HeaderStrip({ icon, title, detail, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable onPress={onPress} style={[styles.strip, { backgroundColor: colors.courtGlass }]}>
      <Glyph icon={icon} color={colors.onCourt} />
      <Column grow>
        <Words variant="titleMedium" tone="onCourt" numberOfLines={1}>
          {title}
        </Words>
        <Words tone="onCourt" numberOfLines={1}>
          {detail}
        </Words>
      </Column>
      <Glyph icon={chevronRight} color={colors.onCourt} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    // Alone it fills the header; beside another it leaves that one showing.
    width: 268,
    flexGrow: 1,
    marginTop: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
