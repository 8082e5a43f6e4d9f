/** A week in blocks of three hours. Without `onChange` it only shows. */
import { t } from '@core/language';
import { mergeSlots, slotOverlap, type Slot } from '@core/profile';
import check from '@iconify-icons/mdi/check';
import star from '@iconify-icons/mdi/star';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatHour, formatWeekday } from '@/services/format';
import { radius, TOUCH_SIZE, useColors } from '@/theme';
import { SvgIcon, Tappable, AppText } from '../common';

interface Props {
  slots: Slot[];
  onChange?: (slots: Slot[]) => void;
  /** Someone else's week: blocks that both have are starred. */
  comparedWith?: Slot[];
}

const BLOCK_HOURS = 3;
const BLOCK_STARTS = [6, 9, 12, 15, 18, 21];

const touches = (slots: Slot[], block: Slot): boolean =>
  slots.some((slot) => slotOverlap(slot, block));

function toggled(slots: Slot[], block: Slot): Slot[] {
  if (!touches(slots, block)) return mergeSlots([...slots, block]);
  return slots
    .flatMap((slot) =>
      slotOverlap(slot, block)
        ? [
            { ...slot, endHour: block.startHour },
            { ...slot, startHour: block.endHour },
          ]
        : [slot],
    )
    .filter(({ startHour, endHour }) => startHour < endHour);
}

function weekdaysInOrder(): number[] {
  // The device counts Sunday as 1.
  const first = (getCalendars()[0].firstWeekday ?? 2) - 1;
  return Array.from({ length: 7 }, (_, offset) => (first + offset) % 7);
}

function Block({ block, slots, onChange, comparedWith = [] }: Props & { block: Slot }): ReactNode {
  const colors = useColors();
  const isFree = touches(slots, block);
  const isShared = isFree && touches(comparedWith, block);
  const label = t('{weekday} {start} to {end}', {
    weekday: formatWeekday(block.weekday, 'long'),
    start: formatHour(block.startHour),
    end: formatHour(block.endHour),
  });
  const fill = (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: isShared ? colors.ball : isFree ? colors.primary : colors.surfaceVariant,
        },
      ]}
    >
      {isFree && (
        <SvgIcon
          icon={isShared ? star : check}
          size={16}
          color={isShared ? colors.onBall : colors.onPrimary}
        />
      )}
    </View>
  );
  if (!onChange) {
    return (
      <View
        {...(isFree && { accessible: true, role: 'img', 'aria-label': label })}
        style={styles.cell}
      >
        {fill}
      </View>
    );
  }
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isFree}
      onPress={() => onChange(toggled(slots, block))}
      style={[styles.cell, styles.touchable]}
    >
      {fill}
    </Tappable>
  );
}

export default function WeekGrid(props: Props): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.day} />
        {BLOCK_STARTS.map((hour) => (
          <AppText
            key={hour}
            variant="labelSmall"
            tone="muted"
            maxFontSizeMultiplier={1.2}
            grow
            style={styles.hour}
          >
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
      {weekdaysInOrder().map((weekday) => (
        <View key={weekday} style={styles.row}>
          <AppText
            variant="labelMedium"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={styles.day}
          >
            {formatWeekday(weekday)}
          </AppText>
          {BLOCK_STARTS.map((startHour) => (
            <Block
              key={startHour}
              {...props}
              block={{ weekday, startHour, endHour: startHour + BLOCK_HOURS }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  day: { width: 34 },
  hour: { paddingLeft: 2 },
  cell: { flex: 1, height: 28, padding: 2 },
  touchable: { height: TOUCH_SIZE },
  fill: { flex: 1, borderRadius: radius.chip, alignItems: 'center', justifyContent: 'center' },
});
