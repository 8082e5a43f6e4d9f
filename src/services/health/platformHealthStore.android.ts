import { Refusal } from '@core/api/errors';
import type { Span } from '@core/health';
import { t } from '@core/language';
import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthStore } from './healthStore';

// eslint-disable-next-line letcord/translated-text -- a record type of Health Connect
const STEPS = 'Steps';
const KINDS = [STEPS, 'SleepSession', 'ExerciseSession'] as const;
type Kind = (typeof KINDS)[number];

const ASLEEP: number[] = [
  SleepStageType.UNKNOWN,
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];
// Health Connect has no padel or beach tennis, so their players pick the nearest name.
const RACKET_SPORTS: number[] = [
  ExerciseType.TENNIS,
  ExerciseType.RACQUETBALL,
  ExerciseType.SQUASH,
];

const spanOf = ({ startTime, endTime }: { startTime: string; endTime: string }): Span => ({
  start: Date.parse(startTime),
  end: Date.parse(endTime),
});

async function open(): Promise<void> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE)
    throw new Refusal('forbidden', t('Install or update Health Connect, then try again.'));
  await initialize();
}

async function readAll<Wanted extends Kind>(
  kind: Wanted,
  from: Date,
  to: Date,
): Promise<RecordResult<Wanted>[]> {
  // Reading a kind that wasn't allowed is an error.
  if (!(await getGrantedPermissions()).some(({ recordType }) => recordType === kind)) return [];
  const timeRangeFilter = {
    operator: 'between',
    startTime: from.toISOString(),
    endTime: to.toISOString(),
  } as const;
  const all: RecordResult<Wanted>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(kind, { timeRangeFilter, ...(pageToken && { pageToken }) });
    all.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return all;
}

export const platformHealthStore: HealthStore = {
  // eslint-disable-next-line letcord/translated-text -- a product's name
  name: 'Health Connect',

  async requestAccess() {
    await open();
    const granted = await requestPermission(
      KINDS.map((recordType) => ({ accessType: 'read', recordType })),
    );
    if (granted.length === 0)
      throw new Refusal(
        'forbidden',
        t('Nothing was allowed. You can allow Letcord in Health Connect’s settings.'),
      );
  },

  async read(from, to) {
    await open();
    const [steps, nights, workouts] = await Promise.all([
      readAll(STEPS, from, to),
      readAll('SleepSession', from, to),
      readAll('ExerciseSession', from, to),
    ]);
    return {
      steps: steps.map((record) => ({ ...spanOf(record), steps: record.count })),
      sleep: nights.flatMap(({ stages = [], ...night }) =>
        stages.length > 0
          ? stages.filter(({ stage }) => ASLEEP.includes(stage)).map(spanOf)
          : spanOf(night),
      ),
      workouts: workouts.map((record) => ({
        ...spanOf(record),
        isRacketSport: RACKET_SPORTS.includes(record.exerciseType),
      })),
    };
  },
};
