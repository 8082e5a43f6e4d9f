import { Refusal } from '@core/api/errors';
import type { Span } from '@core/health';
import { t } from '@core/language';
import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import type { HealthStore } from './healthStore';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

const NOT_ASLEEP = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];
// HealthKit has no padel or beach tennis, so their players pick the nearest name.
const RACKET_SPORTS = [
  WorkoutActivityType.tennis,
  WorkoutActivityType.pickleball,
  WorkoutActivityType.racquetball,
  WorkoutActivityType.squash,
];

const spanOf = ({ startDate, endDate }: { startDate: Date; endDate: Date }): Span => ({
  start: +startDate,
  end: +endDate,
});

/** HealthKit asks once, and never says what was allowed: what wasn't reads as empty. */
async function requestAccess(): Promise<void> {
  if (!isHealthDataAvailable())
    throw new Refusal('forbidden', t('Apple Health isn’t available on this device.'));
  await requestAuthorization({ toRead: [STEPS, SLEEP, 'HKWorkoutTypeIdentifier'] });
}

export const platformHealthStore: HealthStore = {
  // eslint-disable-next-line letcord/translated-text -- a product's name
  name: 'Apple Health',
  requestAccess,

  async read(startDate, endDate) {
    // The library crashes on a read that was never asked for, as after a restored backup.
    await requestAccess();
    const everything = { limit: 0, filter: { date: { startDate, endDate } } };
    const [steps, sleep, workouts] = await Promise.all([
      queryQuantitySamples(STEPS, { ...everything, unit: 'count' }),
      queryCategorySamples(SLEEP, everything),
      queryWorkoutSamples(everything),
    ]);
    return {
      steps: steps.map((sample) => ({ ...spanOf(sample), steps: sample.quantity })),
      sleep: sleep.filter(({ value }) => !NOT_ASLEEP.includes(value)).map(spanOf),
      workouts: workouts.map((workout) => ({
        ...spanOf(workout),
        isRacketSport: RACKET_SPORTS.includes(workout.workoutActivityType),
      })),
    };
  },
};
