/** A made-up watch and phone, which both count the same steps. */
import type { HealthSamples, Span } from '@core/health';
import { daysAfter, instantAt, type Day } from '@core/time';

const MINUTE = 60_000;

/** Varies from day to day between 0 and `most`, the same way on every machine. */
const spread = (day: Day, most: number): number =>
  Math.round(most * Math.abs(Math.sin(Date.parse(day) + most)));

export function madeUpSamples(
  days: Day[],
  playsOn: (day: Day) => boolean,
  timeZone: string,
): HealthSamples {
  function span(day: Day, time: string, minutes: number): Span {
    const start = +instantAt(timeZone, day, time);
    return { start, end: start + minutes * MINUTE };
  }
  const onCourt = days.filter(playsOn).map((day) => span(day, '18:00', 65 + spread(day, 45)));
  const onWatch = [
    ...days.map((day) => ({ ...span(day, '08:00', 540), steps: 3500 + spread(day, 4000) })),
    ...onCourt.map((game) => ({ ...game, steps: (62 * (game.end - game.start)) / MINUTE })),
  ];
  const onPhone = onWatch.map((sample) => ({ ...sample, steps: Math.round(sample.steps * 0.8) }));
  return {
    steps: [...onWatch, ...onPhone],
    sleep: days.map((day) => span(daysAfter(day, -1), '23:15', 380 + spread(day, 100))),
    workouts: onCourt.map((game) => ({ ...game, isRacketSport: true })),
  };
}
