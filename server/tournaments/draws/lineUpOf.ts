import { oncePerObject } from '@core/oncePerObject';
import { SIDES, type Side } from '@core/scoring';
import { DrawReader, type FixtureState } from '@core/tournament';
import { memoize } from 'es-toolkit';
import { drawOf, stateOf, type StoredEntry, type StoredEvent } from '../stored';

export interface FixtureLineUp {
  state: FixtureState;
  /** Without a side that isn't decided yet, or has withdrawn. */
  sides: Partial<Record<Side, StoredEntry>>;
}

const lineUpsOf = oncePerObject((event: StoredEvent) => {
  const reader = new DrawReader(drawOf(event)!);
  const playing = new Map(
    event.entries.filter((entry) => stateOf(entry) === 'in').map((entry) => [entry.id, entry]),
  );
  return memoize((no: number): FixtureLineUp => {
    const outcome = reader.outcome(no);
    const sides = SIDES.map((side) => [side, playing.get(outcome[side] ?? '')]);
    return { state: outcome.state, sides: Object.fromEntries(sides.filter(([, entry]) => entry)) };
  });
});

/** Who is in a fixture as the draw now stands; nothing if it has no such fixture. */
export function lineUpOf(event: StoredEvent, no: number): FixtureLineUp | undefined {
  return event.plan?.fixtures[no] && lineUpsOf(event)(no);
}
