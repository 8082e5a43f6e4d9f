/** One day's totals, its workouts, and the matches that they were. */
import type { LinkedDay } from '@core/api/club/health';
import type { Workout } from '@core/health';
import { t } from '@core/language';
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

function verbFor(hasWon: boolean | null): string {
  if (hasWon === null) return t('Played');
  return hasWon ? t('Beat') : t('Lost to');
}

export default function HealthDayTile({
  totals: { day, steps, sleepMinutes, workouts, matches },
}: Props): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useAccount().city;
  const describe = (workout: Workout, clock: string = timeZone): string =>
    dotted(
      formatTime(workout.startsAt, clock),
      formatMinutes(workout.minutes),
      workout.steps > 0 && `${workout.steps.toLocaleString()} steps`,
    );
  const others = workouts.filter(
    (_, index) => !matches.some(({ workoutIndex }) => workoutIndex === index),
  );
  return (
    <Panel title={formatNearDay(day, timeZone)} style={styles.tile}>
      <Row wrap>
        {steps > 0 && <Tag icon={shoePrint} label={`${steps.toLocaleString()} steps`} />}
        {sleepMinutes > 0 && <Tag icon={sleep} label={`${formatMinutes(sleepMinutes)} asleep`} />}
      </Row>
      {matches.map(({ id, opponents, hasWon, workoutIndex, timeZone: clock }) => (
        <ItemRow
          key={id}
          icon={tennis}
          title={`${verbFor(hasWon)} ${opponents}`}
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
