/** A line in the green header that opens something waiting for the user. */
import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { AppText, Column, Row, SvgIcon, Tappable } from '../common';
import type { Pending } from './pending';

interface Props {
  item: Pending;
  /** Puts the detail beside the title, if the screen is wide enough. */
  oneLine?: boolean;
  /** For a title with names in it. Our own words wrap instead. */
  cutsTitle?: boolean;
  /** A button of its own, in place of the chevron. */
  end?: ReactNode;
}

const WIDTH_FOR_DETAIL = 360;

export default function HeaderStrip({ item, oneLine, cutsTitle, end }: Props): ReactNode {
  const { onCourt } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const showsDetail = !oneLine || (!cutsTitle && width / fontScale >= WIDTH_FOR_DETAIL);
  const Lines = oneLine ? Row : Column;
  return (
    <Row style={styles.strip}>
      <Tappable onPress={item.onPress} style={[styles.opener, !end && styles.padded]}>
        <SvgIcon icon={item.icon} color={onCourt} />
        <Lines style={styles.lines}>
          <AppText
            variant={oneLine ? 'titleSmall' : 'titleMedium'}
            tone="onCourt"
            numberOfLines={cutsTitle ? 1 : 2}
            style={styles.title}
          >
            {item.title}
          </AppText>
          {showsDetail && (
            <AppText tone="onCourt" numberOfLines={1} grow={oneLine}>
              {(oneLine && item.shortDetail) || item.detail}
            </AppText>
          )}
        </Lines>
        {!end && <SvgIcon icon={chevronRight} color={onCourt} />}
      </Tappable>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { columnGap: 0 },
  opener: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs + 2,
  },
  padded: { paddingRight: space.md },
  lines: { flex: 1 },
  title: { flexShrink: 1 },
});
