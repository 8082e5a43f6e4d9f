/** Opening hours, as sets of days that share their times. */
import { MOST_OPENING_PERIODS, WEEK_FROM_MONDAY, type OpeningPeriod } from '@core/courts';
import { t, translatedTable } from '@core/language';
import clockPlus from '@iconify-icons/mdi/clock-plus-outline';
import { difference } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatWeekday } from '@/services/format';
import { Action, ChipChoices, Column, Row, WhenField } from '../../common';
import type { Editing } from './editing';

const TIME_LABELS = translatedTable(() => ({
  opens: t('hours::Opens'),
  closes: t('hours::Closes'),
}));

export default function HoursField({ value: { hours }, errors, change }: Editing): ReactNode {
  const setHours = change('hours');
  const amend = (index: number, changes: Partial<OpeningPeriod>): void =>
    setHours(hours.map((period, at) => (at === index ? { ...period, ...changes } : period)));
  const daysLeft = difference(
    WEEK_FROM_MONDAY,
    hours.flatMap(({ weekdays }) => weekdays),
  );
  return (
    <>
      {hours.map((period, index) => (
        <Column
          key={index}
          gap="xs"
          role="group"
          aria-label={t('Opening hours {number}', { number: index + 1 })}
        >
          <ChipChoices
            label={t('Open on')}
            options={WEEK_FROM_MONDAY.map((day) => ({ value: day, label: formatWeekday(day) }))}
            value={period.weekdays}
            error={errors.hours?.[index]?.weekdays?.message}
            onChange={(weekdays) => amend(index, { weekdays })}
          />
          <Row wrap style={styles.times}>
            {(['opens', 'closes'] as const).map((end) => (
              <Column key={end} style={styles.time}>
                <WhenField
                  mode="time"
                  label={TIME_LABELS[end]}
                  value={period[end]}
                  error={errors.hours?.[index]?.[end]?.message}
                  onChange={(time) => amend(index, { [end]: time })}
                />
              </Column>
            ))}
          </Row>
          <Action
            kind="quiet"
            label={t('Remove these hours')}
            onPress={() => setHours(hours.filter((_, at) => at !== index))}
          />
        </Column>
      ))}
      {hours.length < MOST_OPENING_PERIODS && (
        <Action
          kind="tonal"
          icon={clockPlus}
          label={hours.length > 0 ? t('Add other hours') : t('Add opening hours')}
          onPress={() =>
            setHours([...hours, { weekdays: daysLeft, opens: '08:00', closes: '22:00' }])
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 144 },
});
