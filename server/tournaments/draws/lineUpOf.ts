import { SIDES, type Side } from '@core/scoring';
import { settleDraw, type Standings } from '@core/tournament';
import { drawOf, stateOf, type StoredEntry, type StoredEvent } from '../stored';

export interface FixtureLineUp {
  state: Standings['outcomes'][number]['state'];
  /** Without a side that isn't decided yet, or has withdrawn. */
  sides: Partial<Record<Side, StoredEntry>>;
}

function lineUpsOf(event: StoredEvent): FixtureLineUp[] {
  const draw = drawOf(event);
  const playing = new Map(
    event.entries.filter((entry) => stateOf(entry) === 'in').map((entry) => [entry.id, entry]),
  );
  return (draw ? settleDraw(draw).outcomes : []).map((outcome) => {
    const sides = SIDES.map((side) => [side, playing.get(outcome[side] ?? '')]);
    return { state: outcome.state, sides: Object.fromEntries(sides.filter(([, entry]) => entry)) };
  });
}

// An event is never changed once read, so its draw is settled once.
const settled = new WeakMap<StoredEvent, FixtureLineUp[]>();

/** Who is in a fixture as the draw now stands; nothing if it has no such fixture. */
export function lineUpOf(event: StoredEvent, no: number): FixtureLineUp | undefined {
  if (!settled.has(event)) settled.set(event, lineUpsOf(event));
  return settled.get(event)?.[no];
}
