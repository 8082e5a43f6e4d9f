/** One day's courts side by side, with time running down. With a match chosen, it shows the free slots. */
import type { OrderSettings } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import type { Day } from '@core/time';
import {
  freeStarts,
  instantOfMinute,
  nextStartAfter,
  periodOf,
  type Slot,
} from '@core/tournament/order';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { dotted, formatTime } from '@/services/format';
import type { BookedMatch, ShownOrder } from '@/services/tournaments/orderOfPlay';
import { radius, space, useColors } from '@/theme';
import { AppText, Tappable } from '../../common';
import GridMatch from './GridMatch';

interface Props {
  order: ShownOrder;
  settings: OrderSettings;
  day: Day;
  /** The day's, on these courts. */
  matches: BookedMatch[];
  chosen: BookedMatch | undefined;
  onPressMatch: (match: BookedMatch) => void;
  onPressSlot: (slot: Slot) => void;
}

const COURT_WIDTH = 168;
/** Room for each side on two lines: a pair, or the two that it could be. */
const MATCH_HEIGHT = 120;
/** A day with more matches has only those in view drawn. */
const MOST_DRAWN_UNSEEN = 32;

export default function CourtGrid({
  order,
  settings,
  day,
  matches,
  chosen,
  onPressMatch,
  onPressSlot,
}: Props): ReactNode {
  const colors = useColors();
  const { fontScale, ...window } = useWindowDimensions();
  // In whole courts and matches, so that most steps of a scroll draw nothing.
  const [firstCourt, setFirstCourt] = useState(0);
  const [firstRow, setFirstRow] = useState(0);
  const [viewHeight, setViewHeight] = useState(window.height / 2);
  // Courts and rows drawn beyond the edges, which can follow the first paint.
  const spare = useDeferredValue(1, 0);
  const scroller = useRef<ScrollView>(null);
  const earliest = nextStartAfter(useNow());
  const [{ timeZone }] = order.categories;
  const { courts, matchMinutes } = settings;
  const [width, height] = [COURT_WIDTH * fontScale, MATCH_HEIGHT * fontScale];

  const hours = settings.days
    .filter((own) => own.day === day)
    .map((own) => periodOf(timeZone, own));
  const taken = matches.map((match) => ({
    ...match,
    from: match.start,
    to: match.start + matchMinutes,
  }));
  const first = Math.min(...[...hours, ...taken].map(({ from }) => from));
  const last = Math.max(...[...hours, ...taken].map(({ to }) => to));
  const topOf = (minute: number): number => ((minute - first) / matchMinutes) * height;
  const frameOf = ({ court, start }: Slot): ViewStyle => ({
    position: 'absolute',
    top: topOf(start),
    left: court * width,
    width: width - space.xs,
    height: height - space.xs,
  });

  function isDrawn({ court, start }: Slot): boolean {
    if (matches.length <= MOST_DRAWN_UNSEEN) return true;
    const [across, down] = [(court - firstCourt) * width, topOf(start) - firstRow * height];
    return (
      across >= -width &&
      across < window.width + spare * width &&
      down >= -height &&
      down < viewHeight + spare * height
    );
  }

  const isClosed = (court: string): boolean =>
    order.closed.some((closed) => closed.day === day && closed.court === court);
  const freeSlots = courts.flatMap((name, court) => {
    if (!chosen || isClosed(name)) return [];
    const others = taken.filter((match) => match.court === court);
    return hours
      .flatMap(({ from, to }) =>
        freeStarts({ from: Math.max(from, earliest), to }, others, matchMinutes),
      )
      .map((start) => ({ court, start }));
  });
  const isUnderWay = first < earliest && earliest < last;

  return (
    <ScrollView
      horizontal
      contentContainerStyle={styles.across}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => setFirstCourt(Math.floor(nativeEvent.contentOffset.x / width))}
    >
      <View>
        <View style={styles.headings}>
          {courts.map((court) => (
            <AppText
              key={court}
              variant="titleSmall"
              tone={isClosed(court) ? 'error' : 'plain'}
              numberOfLines={2}
              style={[styles.heading, { width }]}
            >
              {dotted(court, isClosed(court) && t('court::Closed'))}
            </AppText>
          ))}
        </View>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          style={styles.down}
          onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setFirstRow(Math.floor(nativeEvent.contentOffset.y / height))
          }
          onContentSizeChange={() =>
            isUnderWay &&
            scroller.current?.scrollTo({ y: topOf(earliest) - height, animated: false })
          }
        >
          <View style={{ height: topOf(last) + space.lg }}>
            {isUnderWay && (
              <View style={[styles.now, { top: topOf(earliest), backgroundColor: colors.error }]} />
            )}
            {matches.filter(isDrawn).map((match) => (
              <GridMatch
                key={match.key}
                order={order}
                match={match}
                frame={frameOf(match)}
                isChosen={match.key === chosen?.key}
                onPress={() => onPressMatch(match)}
              />
            ))}
            {freeSlots.filter(isDrawn).map((slot) => {
              const time = formatTime(instantOfMinute(slot.start), timeZone);
              return (
                <Tappable
                  key={`${slot.court}/${slot.start}`}
                  aria-label={t('Move to {court} at {time}', { court: courts[slot.court], time })}
                  style={[frameOf(slot), styles.free, { borderColor: colors.primary }]}
                  onPress={() => onPressSlot(slot)}
                >
                  <AppText variant="titleSmall" tone="accent">
                    {time}
                  </AppText>
                </Tappable>
              );
            })}
          </View>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  across: { paddingHorizontal: space.lg },
  down: { flex: 1 },
  headings: { flexDirection: 'row' },
  heading: { padding: space.sm },
  now: { position: 'absolute', left: 0, right: 0, height: 2 },
  free: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
