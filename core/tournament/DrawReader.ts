import { partition } from 'es-toolkit/array';
import { oncePerObject } from '../oncePerObject';
import { otherSide, type Score, type Side } from '../scoring';
import { fixtureFedBy, type Draw, type Result, type Source } from './draw';
import { groupTable, type TableRow } from './groupTable';

/** An entrant's id; null for nobody, as after a bye; undefined while it isn't known. */
export type Occupant = string | null | undefined;

/**
 * `conceded` is the walkover that a withdrawal gives; like a bye, nobody entered it.
 * `lapsed` had no result when its round closed.
 */
export type FixtureState = 'waiting' | 'ready' | 'entered' | 'conceded' | 'bye' | 'lapsed';

export interface Outcome extends Record<Side, Occupant> {
  state: FixtureState;
  score: Score | null;
  winner?: Occupant;
  loser?: Occupant;
}

export const isUnplayed = ({ state }: Pick<Outcome, 'state'>): boolean =>
  state === 'waiting' || state === 'ready';

const withdrawnIn = (draw: Draw, round = Infinity): string[] =>
  (draw.closedRounds?.[round] ?? draw).withdrawn;

/** They go to the foot of their table, and those below move up. */
export function hasLostPlace(draw: Draw, id: string, round?: number): boolean {
  return withdrawnIn(draw, round).includes(id) && !draw.keptPlace?.includes(id);
}

function decided(state: FixtureState, result: Result): Outcome {
  const { a, b, score } = result;
  const winner = score && result[score.winner];
  const loser = score && result[otherSide(score.winner)];
  return { state, a, b, score, winner, loser };
}

const numbersByGroup = oncePerObject((fixtures: Draw['fixtures']) => {
  const numbers: number[][] = [];
  fixtures.forEach(({ group }, no) => group !== null && (numbers[group] ??= []).push(no));
  return numbers;
});

/** Works out only what it is asked for, so that one fixture costs the same in a draw of any size. */
export class DrawReader {
  private readonly groups = new Map<number, { table: TableRow[]; isOver: boolean }>();

  constructor(private readonly draw: Draw) {}

  outcome(no: number): Outcome {
    const { fixtures, results, closedRounds } = this.draw;
    const result = results[no];
    if (result) return decided('entered', result);

    const a = this.occupant(fixtures[no].a);
    const b = this.occupant(fixtures[no].b);
    if (a === undefined || b === undefined) return { state: 'waiting', a, b, score: null };
    if (a === null || b === null)
      return { state: 'bye', a, b, score: null, winner: a ?? b, loser: null };
    const { round } = fixtures[no];
    // The first to withdraw concedes, so that a later withdrawal takes back no walkover.
    const absent = withdrawnIn(this.draw, round).find((id) => id === a || id === b);
    if (!absent) return { state: closedRounds?.[round] ? 'lapsed' : 'ready', a, b, score: null };
    const score: Score = { sets: [], ending: 'walkover', winner: absent === a ? 'b' : 'a' };
    return decided('conceded', { a, b, score });
  }

  /** The numbers of those that an entrant is known to be in. */
  fixturesOf(id: string): number[] {
    return this.draw.fixtures.flatMap(({ a, b }, no) =>
      this.occupant(a) === id || this.occupant(b) === id ? no : [],
    );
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
      case 'first-loser':
        return this.firstMatchFrom(source.fixture).loser;
      default:
        return this.outcome(source.fixture)[source.kind];
    }
  }

  /**
   * Follows whoever passes this fixture by a bye or a walkover to the first match that they play.
   * Its `loser` is null if they win that match, or never turn up.
   */
  firstMatchFrom(no: number, followed?: string): { no: number; loser: Occupant } {
    const outcome = this.outcome(no);
    const { score, winner, loser } = outcome;
    const isFollowed = (id: Occupant): id is string => Boolean(id) && id === (followed ?? id);
    if (isUnplayed(outcome)) return { no, loser: undefined };
    if (score && score.ending !== 'walkover')
      return { no, loser: isFollowed(loser) ? loser : null };
    const next = fixtureFedBy(this.draw, 'winner', no);
    return isFollowed(winner) && next ? this.firstMatchFrom(next, winner) : { no, loser: null };
  }

  group(group: number): { table: TableRow[]; isOver: boolean } {
    const known = this.groups.get(group);
    if (known) return known;
    const outcomes = (numbersByGroup(this.draw.fixtures)[group] ?? []).map((no) =>
      this.outcome(no),
    );
    const settled = outcomes.filter((outcome) => !isUnplayed(outcome)) as Result[];
    const rows = groupTable(this.draw.groups[group], settled);
    const round = this.draw.closedRounds?.filter(({ groupCount }) => groupCount <= group).length;
    const table = partition(rows, ({ id }) => !hasLostPlace(this.draw, id, round)).flat();
    const worked = { table, isOver: settled.length === outcomes.length };
    this.groups.set(group, worked);
    return worked;
  }
}
