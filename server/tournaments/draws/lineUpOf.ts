import { SIDES, type Side } from '@core/scoring';
import { settleDraw, type Standings } from '@core/tournament';
import { drawOf, stateOf, type StoredEntry, type StoredEvent } from '../stored';

export interface FixtureLineUp {
  state: Standings['outcomes'][number]['state'];
  /** Without a side that isn't decided yet, or has withdrawn. */
  sides: Partial<Record<Side, StoredEntry>>;
}

// An event is never changed once read, so its draw is settled once.
const settled = new WeakMap<StoredEvent, Standings['outcomes']>();

/** Who is in a fixture as the draw now stands; nothing if it has no such fixture. */
export function lineUpOf(event: StoredEvent, no: number): FixtureLineUp | undefined {
  if (!settled.has(event)) {
    const draw = drawOf(event);
    settled.set(event, draw ? settleDraw(draw).outcomes : []);
  }
  const outcome = settled.get(event)?.[no];
  if (!outcome) return undefined;
  const sides = SIDES.flatMap((side) =>
    event.entries
      .filter((entry) => entry.id === outcome[side] && stateOf(entry) === 'in')
      .map((entry) => [side, entry]),
  );
  return { state: outcome.state, sides: Object.fromEntries(sides) };
}
