import { compact } from 'es-toolkit/array';
import { otherSide, type Score, type Side } from '../scoring';
import type { Draw, Result, Source } from './draw';
import { groupTable, type TableRow } from './groupTable';

/** An entrant's id; null for nobody, as after a bye; undefined while it isn't known. */
export type Occupant = string | null | undefined;

/** `conceded` is the walkover that a withdrawal gives; like a bye, nobody entered it. */
export type FixtureState = 'waiting' | 'ready' | 'entered' | 'conceded' | 'bye';

export interface Outcome extends Record<Side | 'winner' | 'loser', Occupant> {
  state: FixtureState;
  score: Score | null;
}

export interface Standings {
  /** By fixture number. */
  outcomes: Outcome[];
  tables: TableRow[][];
  isOver: boolean;
  /** The final's winner or, where there is no knockout, the top of each group. So far. */
  leaders: string[];
}

export const isUnplayed = ({ state }: Pick<Outcome, 'state'>): boolean =>
  state === 'waiting' || state === 'ready';

function decided(state: FixtureState, sides: Record<Side, string>, score: Score | null): Outcome {
  const winner = score && sides[score.winner];
  const loser = score && sides[otherSide(score.winner)];
  return { state, a: sides.a, b: sides.b, score, winner, loser };
}

function outcomeOf(a: Occupant, b: Occupant, result: Result | null, withdrawn: string[]): Outcome {
  const open = (state: FixtureState, winner?: Occupant, loser?: Occupant): Outcome => ({
    state,
    a,
    b,
    score: null,
    winner,
    loser,
  });
  if (a === undefined || b === undefined) return open('waiting');
  if (a === null || b === null) return open('bye', a ?? b, null);
  if (result) return decided('entered', { a, b }, result.score);
  // The first to withdraw concedes, so that a later withdrawal takes back no walkover.
  const absent = withdrawn.find((id) => id === a || id === b);
  if (!absent) return open('ready');
  const winner = absent === a ? 'b' : 'a';
  return decided('conceded', { a, b }, { sets: [], ending: 'walkover', winner });
}

/** Who is in each fixture and how it ended, and the groups' tables. */
export function settleDraw({ groups, fixtures, results, withdrawn }: Draw): Standings {
  const outcomes: Outcome[] = [];
  const groupResults = groups.map((): Result[] => []);
  const unfinishedGroups = new Set<number>();
  const known: TableRow[][] = [];
  const tableOf = (group: number): TableRow[] =>
    (known[group] ??= groupTable(groups[group], groupResults[group]));

  function occupantFrom(source: Source): Occupant {
    switch (source.kind) {
      case 'entrant':
        return source.id;
      case 'bye':
        return null;
      case 'place':
        if (unfinishedGroups.has(source.group)) return undefined;
        return tableOf(source.group)[source.place].id;
      default:
        return outcomes[source.fixture][source.kind];
    }
  }

  fixtures.forEach(({ a, b, group }, no) => {
    const outcome = outcomeOf(occupantFrom(a), occupantFrom(b), results[no], withdrawn);
    outcomes.push(outcome);
    if (group === null) return;
    if (isUnplayed(outcome)) unfinishedGroups.add(group);
    else groupResults[group].push(outcome as Result);
  });

  const tables = groups.map((_, group) => tableOf(group));
  const leaders =
    fixtures.at(-1)?.stage === 'knockout'
      ? [outcomes[outcomes.length - 1].winner]
      : tables.map(([first]) => (first.won > 0 ? first.id : null));
  return { outcomes, tables, isOver: !outcomes.some(isUnplayed), leaders: compact(leaders) };
}
