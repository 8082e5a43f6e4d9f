import { seededNoise } from '../seededNoise';
import type { LineUp } from './lineUp';
import type { Meetings } from './Meetings';
import type { SitOuts } from './SitOuts';

const SPOTS_SAMPLED = 4;
const EXCHANGES_TRIED = 3;
/** About how much worse a change may make the plan at first, to get out of a dead end. */
const SETBACK = 150;

/** A change to the plan. Made a second time, it undoes itself. */
type Change = () => void;

/**
 * Simulated annealing on the line-ups, in place. It counts work and not time, and uses only exact
 * arithmetic, so that every device makes the same plan.
 */
export class RoundImprover {
  /** Done so far, in calls of `costAt` or their like. */
  work = 0;
  private readonly noise = seededNoise();
  private sinceBest: Change[] = [];

  constructor(
    private readonly players: number,
    private readonly lineUps: LineUp[],
    private readonly meetings: Meetings,
    private readonly sitOuts: SitOuts,
  ) {}

  /** Improves the rounds from `first` on, until the work is spent or the meetings cost only `goal`. */
  improve(first: number, work: number, goal: number): void {
    const end = this.work + work;
    let least = this.cost();
    let isAtGoal = this.meetings.cost <= goal;
    while (this.work < end && !isAtGoal) {
      const { round, spot } = this.costlySpot(first);
      // Mostly small, now and then large, and falling to nothing as the work runs out.
      const setback = (SETBACK * (end - this.work)) / work / (this.noise() + 0.55);
      this.trySittingOut(round, spot, setback);
      this.tryBestSwap(this.lineUps[round], spot, setback);
      if (this.cost() <= least) {
        least = this.cost();
        isAtGoal = this.meetings.cost <= goal;
        this.sinceBest = [];
      }
    }
    while (this.sinceBest.length > 0) this.sinceBest.pop()!();
  }

  private cost(): number {
    return this.meetings.cost + this.sitOuts.cost;
  }

  private pick(count: number): number {
    return Math.floor((this.noise() + 0.5) * count);
  }

  private costlySpot(first: number): { round: number; spot: number } {
    let costliest = { round: first, spot: 0, cost: -1 };
    for (let sample = 0; sample < SPOTS_SAMPLED; sample++) {
      const round = first + this.pick(this.lineUps.length - first);
      const lineUp = this.lineUps[round];
      const spot = this.pick(lineUp.length);
      const cost = this.meetings.costAt(lineUp, spot, lineUp[spot]);
      if (cost > costliest.cost) costliest = { round, spot, cost };
      this.work += 2;
    }
    return costliest;
  }

  private trySittingOut(round: number, spot: number, setback: number): void {
    if (this.lineUps[round].length === this.players) return;
    const player = this.lineUps[round][spot];
    for (let tries = 0; tries < EXCHANGES_TRIED; tries++) {
      const other = this.pick(this.players);
      const rounds = this.sitOuts.roundsToExchange(round, player, other);
      this.work += 2;
      if (rounds.length === 0) continue;
      const exchange: Change = () => rounds.forEach((each) => this.exchange(each, player, other));
      const before = this.cost();
      exchange();
      if (this.cost() <= before + setback) {
        this.sinceBest.push(exchange);
        return;
      }
      exchange();
    }
  }

  private exchange(round: number, one: number, other: number): void {
    const lineUp = this.lineUps[round];
    const goesOut = lineUp.includes(one) ? one : other;
    const comesIn = goesOut === one ? other : one;
    this.meetings.put(lineUp, lineUp.indexOf(goesOut), comesIn);
    this.sitOuts.exchange(round, goesOut, comesIn);
    this.work += 7 + (this.lineUps.length - round) / 4;
  }

  private tryBestSwap(lineUp: LineUp, spot: number, setback: number): void {
    const { meetings } = this;
    const player = lineUp[spot];
    const costHere = meetings.costAt(lineUp, spot, player);
    // Swapping with an opponent changes the same meetings twice, so it is costed by trying it.
    let best = spot ^ (2 + this.pick(2));
    const before = meetings.cost;
    this.swap(lineUp, spot, best);
    let least = meetings.cost - before;
    this.swap(lineUp, spot, best);

    const start = this.pick(lineUp.length);
    for (let step = 0; step < lineUp.length; step++) {
      const there = (start + step) % lineUp.length;
      const isSameMatch = (there ^ spot) < 4;
      if (isSameMatch) continue;
      const other = lineUp[there];
      let change = meetings.costAt(lineUp, spot, other) - costHere;
      this.work += 1;
      if (change > setback) continue;
      change += meetings.costAt(lineUp, there, player) - meetings.costAt(lineUp, there, other);
      this.work += 2;
      if (change <= least) {
        least = change;
        best = there;
      }
    }
    if (least > setback) return;
    const swap: Change = () => this.swap(lineUp, spot, best);
    swap();
    this.sinceBest.push(swap);
  }

  private swap(lineUp: LineUp, one: number, other: number): void {
    const player = lineUp[one];
    this.meetings.put(lineUp, one, lineUp[other]);
    this.meetings.put(lineUp, other, player);
    this.work += 6;
  }
}
