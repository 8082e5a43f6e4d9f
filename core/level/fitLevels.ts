/** The levels that best explain all shares of games at once. There is exactly one such set. */

/** The log-odds of a game that one level is worth: half a level wins about seven games in ten. */
const LEVEL_WORTH = 1.7;
const SMALLEST_STEP = 1e-7;
/** A step need only be roughly right, since the next one corrects it. */
const STEP_ERROR = 1e-3;

/** Flat lists, since a fit reads them hundreds of times. */
export interface Evidence {
  /** For each player: the level believed before any result, and one over that belief's variance. */
  guesses: Float64Array;
  trust: Float64Array;
  /** Four players for each match, side a's first. A singles player takes both of their seats. */
  seats: Int32Array;
  /** For each match: side a's share of the games, and how many independent games it is worth. */
  shares: Float64Array;
  weights: Float64Array;
}

export interface Fit {
  levels: Float64Array;
  /** For each match, one over the variance that it leaves in the gap between its sides. */
  information: Float64Array;
}

function leadIn(seats: Int32Array, match: number, levels: Float64Array): number {
  const at = 4 * match;
  return (
    (levels[seats[at]] + levels[seats[at + 1]] - levels[seats[at + 2]] - levels[seats[at + 3]]) / 2
  );
}

function shift(seats: Int32Array, match: number, totals: Float64Array, towardsA: number): void {
  const at = 4 * match;
  totals[seats[at]] += towardsA / 2;
  totals[seats[at + 1]] += towardsA / 2;
  totals[seats[at + 2]] -= towardsA / 2;
  totals[seats[at + 3]] -= towardsA / 2;
}

function dot(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

/** The move that would cancel every player's pull, by conjugate gradients. It uses `pull` up. */
function stepFor(
  { seats, trust }: Evidence,
  information: Float64Array,
  pull: Float64Array,
): Float64Array {
  const known = trust.slice();
  seats.forEach((player, seat) => (known[player] += information[seat >> 2] / 2));
  const step = new Float64Array(pull.length);
  const effect = step.slice();
  const alone = pull.map((amount, player) => amount / known[player]);
  const way = alone.slice();
  let error = dot(pull, alone);
  const smallEnough = error * STEP_ERROR;

  while (error > smallEnough) {
    for (let player = 0; player < way.length; player++)
      effect[player] = trust[player] * way[player];
    for (let match = 0; match < information.length; match++)
      shift(seats, match, effect, information[match] * leadIn(seats, match, way));
    const length = error / dot(way, effect);
    for (let player = 0; player < way.length; player++) {
      step[player] += length * way[player];
      pull[player] -= length * effect[player];
      alone[player] = pull[player] / known[player];
    }
    const kept = dot(pull, alone) / error;
    for (let player = 0; player < way.length; player++)
      way[player] = alone[player] + kept * way[player];
    error *= kept;
  }
  return step;
}

/** Newton's method on the log-odds of a game. */
export function fitLevels(evidence: Evidence): Fit {
  const { guesses, trust, seats, shares, weights } = evidence;
  const levels = guesses.slice();
  const information = new Float64Array(shares.length);
  for (;;) {
    const pull = levels.map((level, player) => trust[player] * (guesses[player] - level));
    for (let match = 0; match < shares.length; match++) {
      const expected = 1 / (1 + Math.exp(-LEVEL_WORTH * leadIn(seats, match, levels)));
      shift(seats, match, pull, LEVEL_WORTH * weights[match] * (shares[match] - expected));
      information[match] = LEVEL_WORTH ** 2 * weights[match] * expected * (1 - expected);
    }
    const step = stepFor(evidence, information, pull);
    const longest = step.reduce((most, move) => Math.max(most, Math.abs(move)), 0);
    if (!(longest > SMALLEST_STEP)) return { levels, information };
    // A long step overshoots. Shortened like this, it always ends nearer.
    const reach = 2 * LEVEL_WORTH * longest;
    const taken = Math.log1p(reach) / reach;
    step.forEach((move, player) => (levels[player] += taken * move));
  }
}
