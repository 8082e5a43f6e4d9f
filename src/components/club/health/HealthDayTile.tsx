/** One day's totals, its workouts, and the matches that they were. */
import type { LinkedDay } from '@core/api/club/health';
import type { Workout } from '@core/health';
import { currentLocale, t } from '@core/language';
import run from '@iconify-icons/mdi/run';
import shoePrint from '@iconify-icons/mdi/shoe-print';
import sleep from '@iconify-icons/mdi/sleep';
import tennis from '@iconify-icons/mdi/tennis';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { dotted, formatNearDay, formatTime } from '@/services/format';
import { formatMinutes } from '@/services/format/club';
import { space } from '@/theme';
import { ItemRow, Panel, Row, Tag } from '../../common';

interface Props {
  totals: LinkedDay;
}

function describeResult(hasWon: boolean | null, opponents: string): string {
  if (hasWon === null) return t('Played {opponents}', { opponents });
  return hasWon ? t('Beat {opponents}', { opponents }) : t('Lost to {opponents}', { opponents });
}

const formatSteps = (count: number): string =>
  t('{count, plural, one {{steps} step} other {{steps} steps}}', {
    count,
    steps: count.toLocaleString(currentLocale()),
  });

export default function HealthDayTile({
  totals: { day, steps, sleepMinutes, workouts, matches },
}: Props): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useAccount().city;
  const describe = (workout: Workout, clock: string = timeZone): string =>
    dotted(
      formatTime(workout.startsAt, clock),
      formatMinutes(workout.minutes),
      workout.steps > 0 && formatSteps(workout.steps),
    );
  const others = workouts.filter(
    (_, index) => !matches.some(({ workoutIndex }) => workoutIndex === index),
  );
  return (
    <Panel title={formatNearDay(day, timeZone)} style={styles.tile}>
      <Row wrap>
        {steps > 0 && <Tag icon={shoePrint} label={formatSteps(steps)} />}
        {sleepMinutes > 0 && (
          <Tag
            icon={sleep}
            label={t('{duration} asleep', { duration: formatMinutes(sleepMinutes) })}
          />
        )}
      </Row>
      {matches.map(({ id, opponents, hasWon, workoutIndex, timeZone: clock }) => (
        <ItemRow
          key={id}
          icon={tennis}
          title={describeResult(hasWon, opponents)}
          detail={
            workoutIndex === null
              ? t('No workout recorded')
              : describe(workouts[workoutIndex], clock)
          }
          onPress={() => navigation.navigate('Match', { id })}
        />
      ))}
      {others.map((workout) => (
        <ItemRow
          key={workout.startsAt}
          icon={workout.isRacketSport ? tennis : run}
          title={workout.isRacketSport ? t('On court') : t('Workout')}
          detail={describe(workout)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ tile: { gap: space.sm } });
