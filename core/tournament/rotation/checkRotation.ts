export const ROTATION_LIMITS = { fewestPlayers: 4, mostPlayers: 64, mostRounds: 100 };

export function checkRotation(players: string[], courts: number, rounds: number): void {
  const { fewestPlayers, mostPlayers, mostRounds } = ROTATION_LIMITS;
  if (players.length < fewestPlayers || players.length > mostPlayers) {
    throw new RangeError(`A rotation needs ${fewestPlayers} to ${mostPlayers} players.`);
  }
  if (new Set(players).size < players.length) throw new RangeError('A player is listed twice.');
  if (!Number.isInteger(courts) || courts < 1) {
    throw new RangeError('A rotation needs a whole number of courts, from 1.');
  }
  if (!Number.isInteger(rounds) || rounds < 0 || rounds > mostRounds) {
    throw new RangeError(`A rotation has a whole number of rounds, from 0 to ${mostRounds}.`);
  }
}
