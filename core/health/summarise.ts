import { milliseconds } from 'date-fns/milliseconds';
import { groupBy } from 'es-toolkit/array';
import { dayIn, daysAfter, instantAt, type Day } from '../time';
import { countStepsOnce, stepsDuring, type StepSample } from './countStepsOnce';
import { joinSpans, minutesCovered, type Span } from './spans';

/** How far back a phone reads. Past 30 days Health Connect needs a further permission. */
export const HEALTH_HISTORY_DAYS = 28;

/** A watch left running or a mistyped entry is cut to these, so that it can't hold up a whole sync. */
export const MOST_IN_A_DAY = { steps: 200_000, minutes: 24 * 60, workouts: 40 } as const;

/** What a health store holds, from every device that writes to it. */
export interface HealthSamples {
  steps: StepSample[];
  /** Time asleep, without time awake in bed. */
  sleep: Span[];
  workouts: (Span & { isRacketSport: boolean })[];
}

export interface Workout {
  startsAt: string;
  minutes: number;
  steps: number;
  isRacketSport: boolean;
}

export interface HealthDay {
  day: Day;
  steps: number;
  sleepMinutes: number;
  workouts: Workout[];
}

export function isEmptyDay({ steps, sleepMinutes, workouts }: HealthDay): boolean {
  return steps + sleepMinutes + workouts.length === 0;
}

/** Waking for less than this doesn't end a night. */
const WAKEFUL_MS = milliseconds({ hours: 2 });

const minutesIn = (spans: Span[]): number => Math.min(minutesCovered(spans), MOST_IN_A_DAY.minutes);

/** Totals for each of the days. A night counts on the day it ends, a workout on the day it starts. */
export function summarise(samples: HealthSamples, days: Day[], timeZone: string): HealthDay[] {
  const dayAt = (time: number): Day => dayIn(timeZone, time);
  const steps = countStepsOnce(samples.steps);
  const stepsIn = (span: Span): number =>
    Math.min(Math.round(stepsDuring(span, steps)), MOST_IN_A_DAY.steps);
  const nights = groupBy(joinSpans(samples.sleep, WAKEFUL_MS), ({ end }) => dayAt(end));
  const workouts = groupBy(joinSpans(samples.workouts), ({ start }) => dayAt(start));

  return days.map((day) => ({
    day,
    steps: stepsIn({
      start: +instantAt(timeZone, day),
      end: +instantAt(timeZone, daysAfter(day, 1)),
    }),
    sleepMinutes: minutesIn((nights[day] ?? []).flatMap(({ parts }) => parts)),
    workouts: (workouts[day] ?? [])
      .map((workout) => ({
        startsAt: new Date(workout.start).toISOString(),
        minutes: minutesIn([workout]),
        steps: stepsIn(workout),
        isRacketSport: workout.parts.some(({ isRacketSport }) => isRacketSport),
      }))
      .filter(({ minutes }) => minutes > 0)
      .slice(0, MOST_IN_A_DAY.workouts),
  }));
}
