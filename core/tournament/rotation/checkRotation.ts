import type { PlayedRound } from './types';

export const ROTATION_LIMITS = { fewestPlayers: 4, mostPlayers: 32, mostRounds: 100 };

const hasRepeat = (ids: string[]): boolean => new Set(ids).size < ids.length;

export function checkRotation(
  players: string[],
  courts: number,
  rounds: number,
  played: PlayedRound[],
): void {
  const { fewestPlayers, mostPlayers, mostRounds } = ROTATION_LIMITS;
  if (players.length < fewestPlayers || players.length > mostPlayers) {
    throw new RangeError(`A rotation needs ${fewestPlayers} to ${mostPlayers} players.`);
  }
  if (hasRepeat(players)) throw new RangeError('A player is listed twice.');
  if (!Number.isInteger(courts) || courts < 1) {
    throw new RangeError('A rotation needs a whole number of courts, from 1.');
  }
  if (!Number.isInteger(rounds) || rounds < 0 || played.length + rounds > mostRounds) {
    throw new RangeError(`A rotation has a whole number of rounds, up to ${mostRounds} in all.`);
  }
  played.forEach(({ matches, sittingOut }, round) => {
    const sides = matches.flatMap(({ a, b }) => [a, b]);
    if (sides.some((side) => side.length !== 2)) {
      throw new RangeError(`Round ${round + 1} has a side that isn't two players.`);
    }
    if (hasRepeat(sittingOut.concat(...sides))) {
      throw new RangeError(`Round ${round + 1} names a player twice.`);
    }
  });
}
