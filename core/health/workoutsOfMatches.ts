import { milliseconds } from 'date-fns/milliseconds';
import { maxBy, minBy, sortBy } from 'es-toolkit/array';
import { lengthOf, overlapOf } from './spans';
import type { Workout } from './summarise';

/** A match has only a day, so these are the clues to its time. In milliseconds since 1970. */
export interface MatchTimes {
  /** The start of an agreed invite between its players on that day. */
  agreedAt: number | undefined;
  loggedAt: number;
}

const USUAL_MATCH_MS = milliseconds({ hours: 2 });

/** For each of a day's matches, given in the order logged, the index of the workout that it was. */
export function workoutsOfMatches(matches: MatchTimes[], workouts: Workout[]): (number | null)[] {
  let free = workouts.map(({ startsAt, minutes, isRacketSport }, index) => {
    const start = Date.parse(startsAt);
    return { index, isRacketSport, start, end: start + milliseconds({ minutes }) };
  });
  function take(workout: { index: number } | undefined): number | null {
    free = free.filter((other) => other !== workout);
    return workout?.index ?? null;
  }

  const atAgreedTime = matches.map(({ agreedAt }) => {
    if (agreedAt === undefined) return null;
    const booked = { start: agreedAt, end: agreedAt + USUAL_MATCH_MS };
    const during = free.filter((workout) => overlapOf(workout, booked) > 0);
    return take(maxBy(during, (workout) => overlapOf(workout, booked)));
  });

  // The rest were the longest racket workouts begun before they were logged, in order of time.
  return matches.map(({ loggedAt }, place) => {
    if (atAgreedTime[place] !== null) return atAgreedTime[place];
    const stillUnlinked = atAgreedTime.slice(place).filter((index) => index === null).length;
    const possible = free.filter(({ isRacketSport, start }) => isRacketSport && start < loggedAt);
    const longest = sortBy(possible, [(workout) => -lengthOf(workout)]).slice(0, stillUnlinked);
    return take(minBy(longest, ({ start }) => start));
  });
}
