/** A level measured from games won, with openskill working directly on the 1.0 to 7.0 scale. */
import { rate } from 'openskill';
import type { SetScore, Side } from '../scoring';

/** A level, and the standard deviation of the doubt about it. */
export interface Strength {
  mu: number;
  sigma: number;
}

type Sides = Record<Side, Strength[]>;

const SELF_RATING_DOUBT = 0.7;
/** Makes half a level worth about seven games in ten. */
const LUCK_OF_A_GAME = 0.25;
/** How far a level may move between two matches. */
const DRIFT = 0.04;
/** The games of one day share its form, so this many tell as much as one game apart. */
const GAMES_PER_TRIAL = 3;

export function startingStrength(selfRated: number): Strength {
  return { mu: selfRated, sigma: SELF_RATING_DOUBT };
}

/** The library knows wins and losses; a share of the games lies that far between the two. */
function afterTrial(teams: Strength[][], shareOfA: number, tau: number): Strength[][] {
  // A pair's strength is its sum here, so its luck is scaled to match.
  const options = { beta: LUCK_OF_A_GAME * teams[0].length, tau };
  const won = rate(teams, { ...options, rank: [1, 2] });
  const lost = rate(teams, { ...options, rank: [2, 1] });
  return won.map((team, side) =>
    team.map(({ mu, sigma }, seat) => ({
      mu: shareOfA * mu + (1 - shareOfA) * lost[side][seat].mu,
      sigma,
    })),
  );
}

/** A close loss to someone stronger raises a level, and a close win over someone weaker lowers it. */
export function strengthsAfter(before: Sides, games: SetScore): Sides {
  const played = games.a + games.b;
  const trials = Math.ceil(played / GAMES_PER_TRIAL);
  let teams = [before.a, before.b];
  for (let trial = 0; trial < trials; trial++) {
    teams = afterTrial(teams, games.a / played, trial === 0 ? DRIFT : 0);
  }
  return { a: teams[0], b: teams[1] };
}
