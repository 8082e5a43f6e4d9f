/** The levels that best explain all shares of games at once. There is exactly one such set. */

/** The log-odds of a game that one level is worth: half a level wins about seven games in ten. */
const LOG_ODDS_PER_LEVEL = 1.7;
const SMALLEST_STEP = 1e-7;
/** A step need only be roughly right, since the next one corrects it. */
const STEP_ERROR = 1e-3;

/** Flat lists, since a fit reads them hundreds of times. */
export interface FitInput {
  /** For each player: the level believed before any result, and one over that belief's variance. */
  priorLevels: Float64Array;
  priorPrecisions: Float64Array;
  /** Four players for each match, side a's first. A singles player is listed twice. */
  lineUps: Int32Array;
  /** For each match: side a's share of the games, and how many independent games it is worth. */
  shares: Float64Array;
  weights: Float64Array;
}

export interface Fit {
  levels: Float64Array;
  /** For each match, one over the variance that it leaves in the gap between its sides. */
  information: Float64Array;
}

function levelGap(lineUps: Int32Array, match: number, levels: Float64Array): number {
  const at = 4 * match;
  return (
    (levels[lineUps[at]] +
      levels[lineUps[at + 1]] -
      levels[lineUps[at + 2]] -
      levels[lineUps[at + 3]]) /
    2
  );
}

function addToSides(
  lineUps: Int32Array,
  match: number,
  totals: Float64Array,
  towardsA: number,
): void {
  const at = 4 * match;
  totals[lineUps[at]] += towardsA / 2;
  totals[lineUps[at + 1]] += towardsA / 2;
  totals[lineUps[at + 2]] -= towardsA / 2;
  totals[lineUps[at + 3]] -= towardsA / 2;
}

function dot(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

/** One Newton step, solved by conjugate gradients. It overwrites `gradient`. */
function newtonStep(
  { lineUps, priorPrecisions }: FitInput,
  information: Float64Array,
  gradient: Float64Array,
): Float64Array {
  const diagonal = priorPrecisions.slice();
  lineUps.forEach((player, index) => (diagonal[player] += information[index >> 2] / 2));
  const step = new Float64Array(gradient.length);
  const product = step.slice();
  const scaled = gradient.map((amount, player) => amount / diagonal[player]);
  const direction = scaled.slice();
  let error = dot(gradient, scaled);
  const smallEnough = error * STEP_ERROR;

  while (error > smallEnough) {
    for (let player = 0; player < direction.length; player++)
      product[player] = priorPrecisions[player] * direction[player];
    for (let match = 0; match < information.length; match++)
      addToSides(lineUps, match, product, information[match] * levelGap(lineUps, match, direction));
    const length = error / dot(direction, product);
    for (let player = 0; player < direction.length; player++) {
      step[player] += length * direction[player];
      gradient[player] -= length * product[player];
      scaled[player] = gradient[player] / diagonal[player];
    }
    const errorRatio = dot(gradient, scaled) / error;
    for (let player = 0; player < direction.length; player++)
      direction[player] = scaled[player] + errorRatio * direction[player];
    error *= errorRatio;
  }
  return step;
}

/** Newton's method on the log-odds of a game. */
export function fitLevels(input: FitInput): Fit {
  const { priorLevels, priorPrecisions, lineUps, shares, weights } = input;
  const levels = priorLevels.slice();
  const information = new Float64Array(shares.length);
  for (;;) {
    const gradient = levels.map(
      (level, player) => priorPrecisions[player] * (priorLevels[player] - level),
    );
    for (let match = 0; match < shares.length; match++) {
      const expected = 1 / (1 + Math.exp(-LOG_ODDS_PER_LEVEL * levelGap(lineUps, match, levels)));
      addToSides(
        lineUps,
        match,
        gradient,
        LOG_ODDS_PER_LEVEL * weights[match] * (shares[match] - expected),
      );
      information[match] = LOG_ODDS_PER_LEVEL ** 2 * weights[match] * expected * (1 - expected);
    }
    const step = newtonStep(input, information, gradient);
    const longest = step.reduce((most, move) => Math.max(most, Math.abs(move)), 0);
    if (!(longest > SMALLEST_STEP)) return { levels, information };
    // A long step overshoots. Shortened like this, it always ends nearer.
    const stepInLogOdds = 2 * LOG_ODDS_PER_LEVEL * longest;
    const damping = Math.log1p(stepInLogOdds) / stepInLogOdds;
    step.forEach((move, player) => (levels[player] += damping * move));
  }
}
