/** The last seven synced days at a glance. */
import type { LinkedDay } from '@core/api/club/health';
import { currentLocale, t } from '@core/language';
import { daysUpTo } from '@core/time';
import { mean, sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { formatMinutes } from '@/services/format/club';
import { Panel, StatTiles, AppText } from '../../common';
import DayBars from '../DayBars';

interface Props {
  /** Latest first, and at least one. */
  days: LinkedDay[];
}

/** A day without a reading is a watch left off, not a zero. */
function formatAverage(readings: number[], format: (value: number) => string): string {
  const taken = readings.filter(Boolean);
  return taken.length > 0 ? format(Math.round(mean(taken))) : '–';
}

export default function HealthWeek({ days }: Props): ReactNode {
  const week = daysUpTo(days[0].day, 7).map(
    (day): LinkedDay =>
      days.find((totals) => totals.day === day) ?? {
        day,
        steps: 0,
        sleepMinutes: 0,
        workouts: [],
        matches: [],
      },
  );
  const workouts = week.flatMap((totals) => totals.workouts);
  return (
    <>
      <StatTiles
        stats={[
          {
            label: t('Daily steps'),
            value: formatAverage(
              week.map(({ steps }) => steps),
              (steps) => steps.toLocaleString(currentLocale()),
            ),
          },
          {
            label: t('Nightly sleep'),
            value: formatAverage(
              week.map(({ sleepMinutes }) => sleepMinutes),
              formatMinutes,
            ),
          },
          { label: t('Workouts'), value: formatMinutes(sumBy(workouts, ({ minutes }) => minutes)) },
        ]}
      />
      <Panel title={t('A week in steps')}>
        <DayBars
          describe={({ day, value }) => t('{day}, steps: {value}', { day, value })}
          days={week.map(({ day, steps, matches }) => ({
            day,
            value: steps,
            isMarked: matches.length > 0,
          }))}
        />
        <AppText variant="bodySmall" tone="muted">
          {t('Match days are yellow.')}
        </AppText>
      </Panel>
    </>
  );
}
