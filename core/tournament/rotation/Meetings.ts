import { NOBODY, type LineUp } from './lineUp';

/** A partner is repeated only as a last resort, whatever that does to the opponents. */
const SAME_PARTNER = 1000;
const OPPONENT_BEYOND_SHARE = 100;
const SAME_OPPONENT = 8;
const SAME_COURT = 2;

/** Each repeat counts for more than the last, so that an even spread costs least. */
const repeats = (times: number): number => (times * (times - 1)) / 2;

/** The cost of two players' meetings, at `partnered * (rounds + 1) + opposed`. */
function costTable(rounds: number, meanOpposed: number): Int32Array {
  const most = Math.max(2, Math.ceil(meanOpposed));
  const costs = new Int32Array((rounds + 1) * (rounds + 1));
  for (let partnered = 0; partnered <= rounds; partnered++) {
    for (let opposed = 0; partnered + opposed <= rounds; opposed++) {
      costs[partnered * (rounds + 1) + opposed] =
        SAME_PARTNER * repeats(partnered) +
        SAME_OPPONENT * repeats(opposed) +
        SAME_COURT * repeats(partnered + opposed) +
        (opposed > most ? OPPONENT_BEYOND_SHARE * repeats(opposed - most + 1) : 0);
    }
  }
  return costs;
}

/** How often each two players have partnered and opposed each other, and how unfair that is. */
export class Meetings {
  cost = 0;
  /** For each two players, their index into `costs`. */
  private readonly counts: Int32Array[];
  private readonly costs: Int32Array;
  /** What partnering adds to a count. Opposing adds 1. */
  private readonly partnering: number;

  constructor(players: number, spots: number, rounds: number) {
    this.counts = Array.from({ length: players }, () => new Int32Array(players));
    this.costs = costTable(rounds + 1, (2 * spots * rounds) / (players * (players - 1)));
    this.partnering = rounds + 2;
  }

  addRound(lineUp: LineUp): void {
    const filled = lineUp.map(() => NOBODY);
    lineUp.forEach((player, spot) => this.put(filled, spot, player));
  }

  /** Puts a player at a spot, in place of whoever was there. */
  put(lineUp: LineUp, spot: number, player: number): void {
    this.count(lineUp, spot, -1);
    lineUp[spot] = player;
    this.count(lineUp, spot, 1);
  }

  /** What a player's meetings with the three others of a spot's match cost, or would cost. */
  costAt(lineUp: LineUp, spot: number, player: number): number {
    const { costs } = this;
    const counts = this.counts[player];
    const sign = lineUp[spot] === player ? -1 : 1;
    let cost = 0;
    for (let across = 1; across < 4; across++) {
      const other = lineUp[spot ^ across];
      if (other === NOBODY) continue;
      const count = counts[other];
      cost += costs[count + (across === 1 ? sign * this.partnering : sign)] - costs[count];
    }
    return sign * cost;
  }

  private count(lineUp: LineUp, spot: number, sign: 1 | -1): void {
    const { costs, counts } = this;
    const player = lineUp[spot];
    if (player === NOBODY) return;
    for (let across = 1; across < 4; across++) {
      const other = lineUp[spot ^ across];
      if (other === NOBODY) continue;
      const before = counts[player][other];
      const after = before + (across === 1 ? sign * this.partnering : sign);
      counts[player][other] = counts[other][player] = after;
      this.cost += costs[after] - costs[before];
    }
  }
}
