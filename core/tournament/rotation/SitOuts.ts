import { range } from 'es-toolkit/math';
import { toLineUp, type LineUp } from './lineUp';
import type { PlayedRound } from './types';

const NEEDLESS_WAIT = 10_000;
/** When half or more sit out, some must wait twice in a row, or the same players would always meet. */
const WAIT = 1;

/** Who sits out each round, played or planned, and whose turn it is. */
export class SitOuts {
  /** What exchanges have added in sit-outs that follow one another. */
  cost = 0;
  private readonly everyone: number[];
  /** By player, then round. Whoever wasn't there was out too. */
  private readonly isOut: boolean[][];
  /** By round, then player: the turns taken at sitting out before that round. */
  private readonly turns: number[][];
  private readonly firstPlanned: number;
  private readonly waitCost: number;
  private newcomers: number[] = [];

  constructor(players: string[], spots: number, played: PlayedRound[]) {
    this.everyone = range(players.length);
    this.isOut = players.map(() => []);
    this.turns = [players.map(() => 0)];
    this.firstPlanned = played.length;
    this.waitCost = players.length < 2 * spots ? NEEDLESS_WAIT : WAIT;
    for (const { matches, sittingOut } of played) {
      const lineUp = toLineUp(players, matches);
      this.newcomers = this.everyone.filter(
        (player) => !lineUp.includes(player) && !sittingOut.includes(players[player]),
      );
      this.addRound(lineUp, this.newcomers);
    }
  }

  addRound(lineUp: LineUp, absent: number[] = []): void {
    const before = this.turns[this.turns.length - 1];
    const after = before.map((turns, player) => {
      const isOut = !lineUp.includes(player);
      this.isOut[player].push(isOut);
      return isOut && !absent.includes(player) ? turns + 1 : turns;
    });
    // However long an absence, it counts as the turn that the others are taking, and no more.
    const turnOfAbsent = Math.max(...after, Math.min(...before) + 1);
    for (const player of absent) after[player] = turnOfAbsent;
    this.turns.push(after);
  }

  /** Each player's claim to play the next round. Nobody may play ahead of a stronger claim. */
  claims(): number[] {
    const round = this.turns.length - 1;
    return this.everyone.map((player) => this.claim(round, player));
  }

  allows(nextRound: LineUp): boolean {
    const claims = this.claims();
    const weakest = Math.min(...nextRound.map((player) => claims[player]));
    return claims.every((claim, player) => claim <= weakest || nextRound.includes(player));
  }

  /** How many rounds in a row a player has been out before this one, or after it. */
  wait(player: number, round = this.turns.length - 1, direction: 1 | -1 = -1): number {
    const isOut = this.isOut[player];
    let rounds = 0;
    for (let at = round + direction; at >= 0 && isOut[at]; at += direction) rounds++;
    return rounds;
  }

  /**
   * The rounds in which two players must exchange places for one to sit out in the other's turn:
   * this one, and the next in which only one of them plays. None if it isn't their turn.
   */
  roundsToExchange(round: number, one: number, other: number): number[] {
    const ofOne = this.isOut[one];
    const ofOther = this.isOut[other];
    if (ofOne[round] === ofOther[round]) return [];
    if (this.claim(round, one) !== this.claim(round, other)) return [];
    let next = round + 1;
    while (next < ofOne.length && ofOne[next] === ofOther[next]) next++;
    return next < ofOne.length ? [round, next] : [round];
  }

  /** In a round, one who played now sits out, and one who sat out now plays. */
  exchange(round: number, goesOut: number, comesIn: number): void {
    this.cost += this.costOfSittingOut(round, goesOut) - this.costOfSittingOut(round, comesIn);
    this.isOut[goesOut][round] = true;
    this.isOut[comesIn][round] = false;
    for (let later = round + 1; later < this.turns.length; later++) {
      this.turns[later][goesOut]++;
      this.turns[later][comesIn]--;
    }
  }

  private costOfSittingOut(round: number, player: number): number {
    return this.waitCost * (this.wait(player, round, -1) + 1) * (this.wait(player, round, 1) + 1);
  }

  private claim(round: number, player: number): number {
    if (round === this.firstPlanned && this.newcomers.includes(player)) return 2 * round + 2;
    const mustNotWait =
      this.waitCost === NEEDLESS_WAIT && round > 0 && this.isOut[player][round - 1];
    return 2 * this.turns[round][player] + (mustNotWait ? 1 : 0);
  }
}
