import { difference, groupBy, sortBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { dayIn, type Day } from '../time';
import type { HealthDay, Workout } from './summarise';
import { workoutsOfMatches, type MatchTimes } from './workoutsOfMatches';

export interface PlayedMatch extends MatchTimes {
  playedOn: Day;
  /** Of the city where it was played. */
  timeZone: string;
}

export type DayWithMatches<Match> = HealthDay & {
  matches: (Match & { workoutIndex: number | null })[];
};

function findWorkouts<Match extends PlayedMatch>(
  matches: Match[],
  workouts: Workout[],
): Map<Match, Workout> {
  const found = new Map<Match, Workout>();
  const workoutsByDayIn = memoize((timeZone: string) =>
    groupBy(workouts, ({ startsAt }) => dayIn(timeZone, startsAt)),
  );
  const byDay = groupBy(matches, ({ playedOn, timeZone }) => `${playedOn} ${timeZone}`);
  for (const sameDay of Object.values(byDay)) {
    const [{ playedOn, timeZone }] = sameDay;
    const possible = difference(workoutsByDayIn(timeZone)[playedOn] ?? [], [...found.values()]);
    for (const [place, index] of workoutsOfMatches(sameDay, possible).entries())
      if (index !== null) found.set(sameDay[place], possible[index]);
  }
  return found;
}

/**
 * The days, latest first, each with its matches, which are given in the order logged. Totals are
 * kept on the home clock, so the workout of a match played abroad moves to that match's day.
 */
export function addMatches<Match extends PlayedMatch>(
  totals: HealthDay[],
  matches: Match[],
): DayWithMatches<Match>[] {
  const dayOf = new Map(totals.flatMap(({ day, workouts }) => workouts.map((one) => [one, day])));
  const workoutOf = findWorkouts(matches, [...dayOf.keys()]);
  for (const [{ playedOn }, workout] of workoutOf) dayOf.set(workout, playedOn);
  const workoutsOn = groupBy(sortBy([...dayOf.keys()], ['startsAt']), (one) => dayOf.get(one)!);

  const days = uniq([...totals.map(({ day }) => day), ...dayOf.values()]);
  return days
    .sort()
    .reverse()
    .map((day) => {
      const { steps = 0, sleepMinutes = 0 } = totals.find((ofDay) => ofDay.day === day) ?? {};
      const workouts = workoutsOn[day] ?? [];
      const played = matches
        .filter(({ playedOn }) => playedOn === day)
        .map((match) => {
          const workout = workoutOf.get(match);
          return { ...match, workoutIndex: workout ? workouts.indexOf(workout) : null };
        });
      return { day, steps, sleepMinutes, workouts, matches: played };
    });
}
