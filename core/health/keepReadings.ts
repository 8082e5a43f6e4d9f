import type { HealthDay } from './summarise';

/**
 * The days of a sync, with each empty reading filled in from what is stored. A kind that the phone
 * may no longer read looks just like one with nothing in it, so emptiness replaces nothing.
 */
export function keepReadings(sent: HealthDay[], stored: HealthDay[]): HealthDay[] {
  // After a move to another time zone, a stored workout may arrive under the day next to it.
  const sentStarts = sent.flatMap(({ workouts }) => workouts.map(({ startsAt }) => startsAt));
  return sent.map(({ day, steps, sleepMinutes, workouts }) => {
    const before = stored.find((totals) => totals.day === day);
    const unmoved = before?.workouts.filter(({ startsAt }) => !sentStarts.includes(startsAt));
    const counted = workouts.map((workout) => {
      const same = before?.workouts.find(({ startsAt }) => startsAt === workout.startsAt);
      return { ...workout, steps: workout.steps || (same?.steps ?? 0) };
    });
    return {
      day,
      steps: steps || (before?.steps ?? 0),
      sleepMinutes: sleepMinutes || (before?.sleepMinutes ?? 0),
      workouts: workouts.length > 0 ? counted : (unmoved ?? []),
    };
  });
}
