/** The count, large enough to read from a few steps away. */
import { counted } from '@core/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, CourtBanner, Tag, AppText } from '@/components/common';
import { radius, space, useColors } from '@/theme';

interface Props {
  count: number;
  detail: string;
  tag?: string;
}

export default function StrokeTotal({ count, detail, tag }: Props): ReactNode {
  const colors = useColors();
  return (
    <CourtBanner role="group" aria-label={counted(count, 'stroke')} style={styles.banner}>
      <AppText variant="displayMedium" aria-live="polite" style={{ color: colors.ball }}>
        {count}
      </AppText>
      <Column grow>
        <AppText variant="titleMedium" tone="onCourt">
          {count === 1 ? 'stroke' : 'strokes'}
        </AppText>
        <AppText tone="onCourtMuted">{detail}</AppText>
      </Column>
      {tag ? <Tag tone="ball" label={tag} /> : null}
    </CourtBanner>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    paddingVertical: space.md,
  },
});
