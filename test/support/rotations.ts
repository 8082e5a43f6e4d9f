/** Plays rotations, and counts who met whom without the planner's own bookkeeping. */
import { planRotation, sittingOut, type PlayedRound } from '@core/tournament/rotation';
import { countBy, range } from 'es-toolkit';

export const playersNamed = (count: number) => range(count).map((at) => `p${at}`);

/** Each number of players from 4 to 24, with each number of courts that they can fill. */
export const everySize = () =>
  range(4, 25).flatMap((size) =>
    range(1, Math.floor(size / 4) + 1).map((courts) => [size, courts]),
  );

/** The rounds played, and then more that are planned together. */
export function playRounds(
  players: string[],
  courts: number,
  rounds: number,
  played: PlayedRound[] = [],
): PlayedRound[] {
  const planned = planRotation(players, courts, rounds, played);
  return [
    ...played,
    ...planned.map((matches) => ({ matches, sittingOut: sittingOut(players, matches) })),
  ];
}

/** The fewest and the most times that any two of the players were partners, and opponents. */
export function timesMet(players: string[], rounds: PlayedRound[]) {
  const matches = rounds.flatMap((round) => round.matches);
  const nameOf = (two: string[]) => [...two].sort().join();
  const fewestAndMost = (meetings: string[][]) => {
    const counts = countBy(meetings, nameOf);
    const times = players.flatMap((one, at) =>
      players.slice(0, at).map((other) => counts[nameOf([one, other])] ?? 0),
    );
    return { fewest: Math.min(...times), most: Math.max(...times) };
  };
  return {
    partners: fewestAndMost(matches.flatMap(({ a, b }) => [a, b])),
    opponents: fewestAndMost(
      matches.flatMap(({ a, b }) => a.flatMap((one) => b.map((other) => [one, other]))),
    ),
  };
}

/** The most by which two players' counts of sit-outs differed after any round. */
export function widestSitOutGap(players: string[], rounds: PlayedRound[]) {
  let counts = players.map(() => 0);
  const gaps = rounds.map((round) => {
    counts = counts.map((count, at) => count + Number(round.sittingOut.includes(players[at])));
    return Math.max(...counts) - Math.min(...counts);
  });
  return Math.max(...gaps);
}

export const outTwiceInARow = (rounds: PlayedRound[]) =>
  rounds
    .slice(1)
    .flatMap((round, at) => round.sittingOut.filter((id) => rounds[at].sittingOut.includes(id)));
