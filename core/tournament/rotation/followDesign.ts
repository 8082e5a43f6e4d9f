import { difference } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { findDesign } from './findDesign';
import { NOBODY, type LineUp } from './lineUp';

/**
 * The design's next rounds, as far as it goes. None if there is no design for this size, or if the
 * rounds played weren't its first ones. A newcomer takes over from a player who left.
 */
export function followDesign(
  players: number,
  spots: number,
  rounds: number,
  played: LineUp[],
): LineUp[] {
  const design = findDesign(players, spots);
  const opening = played[0] ?? [];
  if (!design || played.length >= design.rounds || opening.length > spots) return [];

  // The first round says which of the design's numbers each player has.
  const others = difference(range(players), opening);
  const inOrder = opening
    .map((player) => (player === NOBODY ? others.pop()! : player))
    .concat(others);
  const first = design.lineUp(0);
  const numbers = [...first, ...difference(range(players), first)];
  const playerOf = range(players).map((number) => inOrder[numbers.indexOf(number)]);
  const lineUpOf = (round: number): LineUp =>
    design.lineUp(round).map((number) => playerOf[number]);

  const wasFollowed = played.every((lineUp, round) => {
    const designed = lineUpOf(round);
    return lineUp.every((player, spot) => player === NOBODY || player === designed[spot]);
  });
  if (!wasFollowed) return [];
  return range(played.length, Math.min(played.length + rounds, design.rounds)).map(lineUpOf);
}
