import { partition } from 'es-toolkit/array';
import { otherSide, type Score, type Side } from '../scoring';
import type { Draw, Result, Source } from './draw';
import { groupTable, type TableRow } from './groupTable';

/** An entrant's id; null for nobody, as after a bye; undefined while it isn't known. */
export type Occupant = string | null | undefined;

/** `conceded` is the walkover that a withdrawal gives; like a bye, nobody entered it. */
export type FixtureState = 'waiting' | 'ready' | 'entered' | 'conceded' | 'bye';

export interface Outcome extends Record<Side, Occupant> {
  state: FixtureState;
  score: Score | null;
  winner?: Occupant;
  loser?: Occupant;
}

export const isUnplayed = ({ state }: Pick<Outcome, 'state'>): boolean =>
  state === 'waiting' || state === 'ready';

/** They go to the foot of their table, and those below move up. */
export function hasLostPlace({ withdrawn, keptPlace }: Draw, id: string): boolean {
  return withdrawn.includes(id) && !keptPlace?.includes(id);
}

function decided(state: FixtureState, result: Result): Outcome {
  const { a, b, score } = result;
  const winner = score && result[score.winner];
  const loser = score && result[otherSide(score.winner)];
  return { state, a, b, score, winner, loser };
}

/** Works out only what it is asked for, so that one fixture costs the same in a draw of any size. */
export class DrawReader {
  private readonly groups = new Map<number, { table: TableRow[]; isOver: boolean }>();

  constructor(private readonly draw: Draw) {}

  outcome(no: number): Outcome {
    const { fixtures, results, withdrawn } = this.draw;
    const result = results[no];
    if (result) return decided('entered', result);

    const a = this.occupant(fixtures[no].a);
    const b = this.occupant(fixtures[no].b);
    if (a === undefined || b === undefined) return { state: 'waiting', a, b, score: null };
    if (a === null || b === null)
      return { state: 'bye', a, b, score: null, winner: a ?? b, loser: null };
    // The first to withdraw concedes, so that a later withdrawal takes back no walkover.
    const absent = withdrawn.find((id) => id === a || id === b);
    if (!absent) return { state: 'ready', a, b, score: null };
    const score: Score = { sets: [], ending: 'walkover', winner: absent === a ? 'b' : 'a' };
    return decided('conceded', { a, b, score });
  }

  occupant(source: Source): Occupant {
    switch (source.kind) {
      case 'entrant':
        return source.id;
      case 'bye':
        return null;
      case 'place': {
        const { table, isOver } = this.group(source.group);
        if (!isOver) return undefined;
        const { id } = table[source.place];
        return hasLostPlace(this.draw, id) ? null : id;
      }
      default:
        return this.outcome(source.fixture)[source.kind];
    }
  }

  group(group: number): { table: TableRow[]; isOver: boolean } {
    const known = this.groups.get(group);
    if (known) return known;
    const outcomes: Outcome[] = [];
    this.draw.fixtures.forEach((fixture, no) => {
      if (fixture.group === group) outcomes.push(this.outcome(no));
    });
    const settled = outcomes.filter((outcome) => !isUnplayed(outcome)) as Result[];
    const rows = groupTable(this.draw.groups[group], settled);
    const table = partition(rows, ({ id }) => !hasLostPlace(this.draw, id)).flat();
    const worked = { table, isOver: settled.length === outcomes.length };
    this.groups.set(group, worked);
    return worked;
  }
}
