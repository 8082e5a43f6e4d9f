import { minBy } from 'es-toolkit/array';
import { NOBODY, type LineUp } from './lineUp';
import type { Meetings } from './Meetings';
import type { SitOuts } from './SitOuts';

/** How many of those who have waited longest are weighed for a spot. */
const CANDIDATES = 8;

/** A first try at the next round: each spot goes to whoever may play and fits it best. */
export function fillRound(spots: number, meetings: Meetings, sitOuts: SitOuts): LineUp {
  const claims = sitOuts.claims();
  const waits = claims.map((_, player) => sitOuts.wait(player));
  const waiting = [...claims.keys()].sort(
    (one, other) => claims[other] - claims[one] || waits[other] - waits[one] || one - other,
  );
  const lineUp: LineUp = new Array(spots).fill(NOBODY);
  for (let spot = 0; spot < spots; spot++) {
    const weakestClaim = claims[waiting[spots - spot - 1]];
    const candidates = waiting
      .slice(0, CANDIDATES)
      .filter((player) => claims[player] >= weakestClaim);
    lineUp[spot] = minBy(candidates, (player) => meetings.costAt(lineUp, spot, player))!;
    waiting.splice(waiting.indexOf(lineUp[spot]), 1);
  }
  return lineUp;
}
