import { isEqual } from 'es-toolkit/predicate/isEqual';
import { otherSide, scoreSeenBy, SIDES, type MatchScore, type Side } from '../scoring';
import { foldForSearch } from '../text';

/** One place on court: an account holder, or a guest by name. */
export type LineUpPlayer = { userId: string } | { guest: string };
export type LineUp = Record<Side, LineUpPlayer[]>;

export function userIdsIn(players: LineUpPlayer[]): string[] {
  return players.flatMap((player) => ('userId' in player ? [player.userId] : []));
}

export function playerIdsOf({ a, b }: LineUp): string[] {
  return userIdsIn([...a, ...b]);
}

export function hasGuest({ a, b }: LineUp): boolean {
  return [...a, ...b].some((player) => 'guest' in player);
}

export function sideOf(lineUp: LineUp, userId: string): Side | undefined {
  return SIDES.find((side) => userIdsIn(lineUp[side]).includes(userId));
}

const keyOf = (players: LineUpPlayer[]): string =>
  players
    .map((player) =>
      'userId' in player ? player.userId : foldForSearch(player.guest) || player.guest,
    )
    .sort()
    .join('+');

/** Which side of the other line-up is side a of the first. Undefined unless their sides are the same. */
export function matchingSide(one: LineUp, other: LineUp): Side | undefined {
  return SIDES.find(
    (side) => keyOf(one.a) === keyOf(other[side]) && keyOf(one.b) === keyOf(other[otherSide(side)]),
  );
}

export function haveSameSides(one: LineUp, other: LineUp): boolean {
  return matchingSide(one, other) !== undefined;
}

interface Result {
  lineUp: LineUp;
  score: MatchScore;
}

/** The same players and score, whichever side tells it. */
export function isSameResult(one: Result, other: Result): boolean {
  const side = matchingSide(one.lineUp, other.lineUp);
  return side !== undefined && isEqual(one.score, scoreSeenBy(side, other.score));
}

/** The reporter's opponents. Where there are none with an account, any other player. */
export function confirmerIds({
  lineUp,
  reporterId,
}: {
  lineUp: LineUp;
  reporterId: string;
}): string[] {
  const side = sideOf(lineUp, reporterId);
  const opponents = side ? userIdsIn(lineUp[otherSide(side)]) : [];
  return opponents.length > 0 ? opponents : playerIdsOf(lineUp).filter((id) => id !== reporterId);
}
