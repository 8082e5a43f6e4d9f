/** Finding a guest in a line-up, and putting an account in their place. */
import { otherSide, type Side } from '../scoring';
import { playerIdsOf, sideOf, type LineUp } from './lineUp';

export interface LineUpPlace {
  side: Side;
  index: number;
}

export function guestAt(lineUp: LineUp, { side, index }: LineUpPlace): string | null {
  const player = lineUp[side][index];
  return player && 'guest' in player ? player.guest : null;
}

export function withAccountAt(
  lineUp: LineUp,
  { side, index }: LineUpPlace,
  userId: string,
): LineUp {
  return {
    ...lineUp,
    [side]: lineUp[side].map((player, at) => (at === index ? { userId } : player)),
  };
}

/**
 * Where a guest of the draw stands in the same match as a player told it: perhaps from the other
 * side, in another order, or under a name that has been corrected since.
 */
export function samePlaceIn(told: LineUp, drawn: LineUp, place: LineUpPlace): LineUpPlace {
  const [someone] = playerIdsOf(told);
  const side =
    sideOf(told, someone) === sideOf(drawn, someone) ? place.side : otherSide(place.side);
  const names = told[side].map((_, index) => guestAt(told, { side, index }));
  const named = names.indexOf(guestAt(drawn, place));
  if (named >= 0) return { side, index: named };
  return { side, index: names[place.index] === null ? 1 - place.index : place.index };
}
