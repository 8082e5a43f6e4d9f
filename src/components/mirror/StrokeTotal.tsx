/** The count, large enough to read from a few steps away. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, CourtBanner, Tag, AppText } from '@/components/common';
import { formatStrokeTotal } from '@/services/mirror/formatSession';
import { radius, space, useColors } from '@/theme';

interface Props {
  count: number;
  detail: string;
  tag?: string;
}

export default function StrokeTotal({ count, detail, tag }: Props): ReactNode {
  const colors = useColors();
  return (
    <CourtBanner role="group" aria-label={formatStrokeTotal(count)} style={styles.banner}>
      <AppText variant="displayMedium" aria-live="polite" style={{ color: colors.ball }}>
        {count}
      </AppText>
      <Column grow>
        <AppText variant="titleMedium" tone="onCourt">
          {t('{count, plural, one {stroke} other {strokes}}', { count })}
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
