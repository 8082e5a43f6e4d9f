import { gamesWon, leaderOf, otherSide, SIDES, type Score, type SetScore } from '../scoring';
import type { Result } from './draw';

export interface WonAndLost {
  won: number;
  lost: number;
}

export interface Tally extends WonAndLost {
  id: string;
  /** Within the group, from 0. */
  seed: number;
  /** A conceded walkover isn't played. */
  played: number;
  sets: WonAndLost;
  games: WonAndLost;
}

/** A retirement or a walkover is two sets to none, without games. */
function countedFor({ sets, ending, winner }: Score): Record<'sets' | 'games', SetScore> {
  const setsWon = { a: 0, b: 0 };
  if (ending !== 'completed') return { sets: { ...setsWon, [winner]: 2 }, games: setsWon };
  for (const set of sets) setsWon[leaderOf(set)] += 1;
  return { sets: setsWon, games: gamesWon(sets) };
}

/** Each entrant's totals, in the order given. */
export function tallyGroup(ids: string[], results: Result[]): Tally[] {
  const tallies = new Map(
    ids.map((id, seed): [string, Tally] => [
      id,
      {
        id,
        seed,
        won: 0,
        lost: 0,
        played: 0,
        sets: { won: 0, lost: 0 },
        games: { won: 0, lost: 0 },
      },
    ]),
  );
  for (const result of results) {
    const { score } = result;
    if (!score) continue;
    const { sets, games } = countedFor(score);
    for (const side of SIDES) {
      const tally = tallies.get(result[side]);
      if (!tally) continue;
      const hasWon = score.winner === side;
      tally[hasWon ? 'won' : 'lost'] += 1;
      if (hasWon || score.ending !== 'walkover') tally.played += 1;
      tally.sets.won += sets[side];
      tally.sets.lost += sets[otherSide(side)];
      tally.games.won += games[side];
      tally.games.lost += games[otherSide(side)];
    }
  }
  return [...tallies.values()];
}
