/** Our side of both libraries, against stand-ins written from their types. */
import { describe, expect, test, vi } from 'vitest';
import { platformHealthStore as healthConnect } from './platformHealthStore.android';
import { platformHealthStore as appleHealth } from './platformHealthStore.ios';

const { healthKit, connect } = vi.hoisted(() => ({
  healthKit: {
    CategoryValueSleepAnalysis: { inBed: 0, awake: 2, asleepDeep: 4 },
    WorkoutActivityType: { running: 37, tennis: 48 },
    isHealthDataAvailable: vi.fn(() => true),
    requestAuthorization: vi.fn(),
    queryQuantitySamples: vi.fn(),
    queryCategorySamples: vi.fn(),
    queryWorkoutSamples: vi.fn(),
  },
  connect: {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    SleepStageType: { AWAKE: 1, DEEP: 5 },
    ExerciseType: { TENNIS: 76 },
    getSdkStatus: vi.fn(async () => 3),
    initialize: vi.fn(),
    requestPermission: vi.fn(async () => []),
    getGrantedPermissions: vi.fn(),
    readRecords: vi.fn(),
  },
}));
vi.mock('@kingstinct/react-native-healthkit', () => healthKit);
vi.mock('react-native-health-connect', () => connect);

const RANGE = [new Date(0), new Date(100)];

test('Apple Health is asked before it is read, and time awake in bed isn’t sleep', async () => {
  const sample = (start, end, more) => ({
    startDate: new Date(start),
    endDate: new Date(end),
    ...more,
  });
  healthKit.queryQuantitySamples.mockResolvedValue([sample(1, 2, { quantity: 40 })]);
  healthKit.queryCategorySamples.mockResolvedValue([
    sample(0, 9, { value: 0 }),
    sample(1, 2, { value: 2 }),
    sample(2, 8, { value: 4 }),
  ]);
  healthKit.queryWorkoutSamples.mockResolvedValue([
    sample(3, 4, { workoutActivityType: 48 }),
    sample(5, 6, { workoutActivityType: 37 }),
  ]);

  expect(await appleHealth.read(...RANGE)).toEqual({
    steps: [{ start: 1, end: 2, steps: 40 }],
    sleep: [{ start: 2, end: 8 }],
    workouts: [
      { start: 3, end: 4, isRacketSport: true },
      { start: 5, end: 6, isRacketSport: false },
    ],
  });
  expect(healthKit.requestAuthorization).toHaveBeenCalledBefore(healthKit.queryQuantitySamples);
});

describe('Health Connect', () => {
  const record = (start, end, more) => ({
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
    ...more,
  });

  test('is read to its last page, in the kinds that were allowed', async () => {
    const stages = [record(0, 2, { stage: 1 }), record(2, 9, { stage: 5 })];
    const pages = {
      Steps: {
        first: { records: [record(1, 2, { count: 40 })], pageToken: 'last' },
        last: { records: [record(2, 3, { count: 7 })], pageToken: null },
      },
      SleepSession: {
        first: { records: [record(0, 9, { stages }), record(20, 30, { stages: [] })] },
      },
    };
    connect.getGrantedPermissions.mockResolvedValue(
      Object.keys(pages).map((recordType) => ({ accessType: 'read', recordType })),
    );
    connect.readRecords.mockImplementation(
      async (kind, { pageToken = 'first' }) => pages[kind][pageToken],
    );

    expect(await healthConnect.read(...RANGE)).toEqual({
      steps: [
        { start: 1, end: 2, steps: 40 },
        { start: 2, end: 3, steps: 7 },
      ],
      sleep: [
        { start: 2, end: 9 },
        { start: 20, end: 30 },
      ],
      workouts: [],
    });
  });

  test('says what to do when it is missing, or nothing was allowed', async () => {
    connect.getSdkStatus.mockResolvedValueOnce(1);
    await expect(healthConnect.requestAccess()).rejects.toThrow('Install or update Health Connect');
    await expect(healthConnect.requestAccess()).rejects.toThrow('Nothing was allowed');
  });
});
