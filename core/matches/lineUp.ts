import type { Sport } from '../profile';
import { scoreSeenBy, SIDES, writeScore, type MatchScore, type Side } from '../scoring';
import { foldForSearch } from '../text';
import type { Day } from '../time';

/** One place on court: an account holder, or a guest by name. */
export type Seat = { userId: string } | { guest: string };
export type LineUp = Record<Side, Seat[]>;

export function userIdsIn(seats: Seat[]): string[] {
  return seats.flatMap((seat) => ('userId' in seat ? [seat.userId] : []));
}

export function playerIdsOf({ a, b }: LineUp): string[] {
  return userIdsIn([...a, ...b]);
}

export function hasGuest({ a, b }: LineUp): boolean {
  return [...a, ...b].some((seat) => 'guest' in seat);
}

export function sideOf(lineUp: LineUp, userId: string): Side | undefined {
  return SIDES.find((side) => userIdsIn(lineUp[side]).includes(userId));
}

const keyOf = (seats: Seat[]): string =>
  seats
    .map((seat) => ('userId' in seat ? seat.userId : foldForSearch(seat.guest) || seat.guest))
    .sort()
    .join('+');

/** The same for every telling of one match, whichever player tells it. */
export function matchIdentity(match: {
  lineUp: LineUp;
  sport: Sport;
  playedOn: Day;
  score: MatchScore;
}): string {
  const [a, b] = SIDES.map((side) => keyOf(match.lineUp[side]));
  const score = scoreSeenBy(a < b ? 'a' : 'b', match.score);
  return [...[a, b].sort(), match.sport, match.playedOn, writeScore(score), score.winner].join('|');
}
