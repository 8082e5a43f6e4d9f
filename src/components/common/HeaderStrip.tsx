/** A line in the green header that opens something waiting for the user. */
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Column, SvgIcon, Tappable, AppText, type Icon } from '.';

// Alone it fills the header; beside another it is this wide, and leaves that one showing.
const LEAST_WIDTH = 288;

interface Props {
  icon: Icon;
  title: string;
  detail: string;
  onPress: () => void;
}

export default function HeaderStrip({ icon, title, detail, onPress }: Props): ReactNode {
  const colors = useColors();
  const [isRoomy, setRoomy] = useState(false);
  return (
    <Tappable
      onPress={onPress}
      onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.width > LEAST_WIDTH + 1)}
      style={[styles.strip, { backgroundColor: colors.courtGlass }]}
    >
      <SvgIcon icon={icon} color={colors.onCourt} />
      <Column grow>
        <AppText variant="titleMedium" tone="onCourt" numberOfLines={1}>
          {title}
        </AppText>
        <AppText tone="onCourt" numberOfLines={1}>
          {detail}
        </AppText>
      </Column>
      {isRoomy && <SvgIcon icon={chevronRight} color={colors.onCourt} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: LEAST_WIDTH,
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
