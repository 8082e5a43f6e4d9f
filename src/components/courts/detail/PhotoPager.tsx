/** Photos side by side, turned by a swipe or by the arrows. */
import { t } from '@core/language';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { clamp } from 'es-toolkit/math';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { IconAction, Row, Tappable, AppText } from '../../common';
import CourtPhoto from '../CourtPhoto';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

interface Props {
  photoIds: string[];
  first?: number;
  /** Without it, photos show whole instead of filling the frame. */
  onOpen?: (index: number) => void;
  style: StyleProp<ViewStyle>;
}

export default function PhotoPager({ photoIds, first = 0, onOpen, style }: Props): ReactNode {
  const colors = useColors();
  const strip = useRef<ScrollView>(null);
  const { size, onLayout } = useMeasuredSize();
  const [reached, setReached] = useState(first);
  const count = photoIds.length;
  const shown = clamp(reached, 0, count - 1);
  const turnTo = (index: number, animated: boolean = true): void =>
    strip.current?.scrollTo({ x: ((index + count) % count) * (size?.width ?? 0), animated });
  const Page = onOpen ? Tappable : View;

  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      {size && (
        <ScrollView
          ref={strip}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setReached(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          onContentSizeChange={() => turnTo(shown, false)}
        >
          {photoIds.map((photoId, index) => (
            <Page
              key={photoId}
              {...(onOpen && {
                onPress: () => onOpen(index),
                'aria-label': t('Enlarge photo {number}', { number: index + 1 }),
              })}
            >
              <CourtPhoto
                // Only the neighbours are fetched ahead.
                photoId={Math.abs(index - shown) <= 1 ? photoId : null}
                size="large"
                label={t('Photo {number} of {count}', { number: index + 1, count })}
                isWhole={!onOpen}
                style={size}
              />
            </Page>
          ))}
        </ScrollView>
      )}
      {count > 1 && (
        <Row style={[styles.arrows, { backgroundColor: colors.shade }]}>
          <IconAction
            icon={chevronLeft}
            label={t('Previous photo')}
            color={colors.onCourt}
            onPress={() => turnTo(shown - 1)}
          />
          <AppText variant="labelMedium" tone="onCourt">
            {shown + 1} / {count}
          </AppText>
          <IconAction
            icon={chevronRight}
            label={t('Next photo')}
            color={colors.onCourt}
            onPress={() => turnTo(shown + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  arrows: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    gap: 0,
    borderRadius: radius.round,
  },
});
