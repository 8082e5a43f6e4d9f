import { compact } from 'es-toolkit/array';
import type { Draw } from './draw';
import { DrawReader, isUnplayed, type Outcome } from './DrawReader';
import type { TableRow } from './groupTable';

export interface Standings {
  /** By fixture number. */
  outcomes: Outcome[];
  tables: TableRow[][];
  isOver: boolean;
  /** The final's winner or, where there is no knockout, the top of each group. So far. */
  leaders: string[];
}

/** Who is in each fixture and how it ended, and the groups' tables. */
export function settleDraw(draw: Draw): Standings {
  const reader = new DrawReader(draw);
  const outcomes = draw.fixtures.map((_, no) => reader.outcome(no));
  const tables = draw.groups.map((_, group) => reader.group(group).table);
  const leaders =
    draw.fixtures.at(-1)?.stage === 'knockout'
      ? [outcomes[outcomes.length - 1].winner]
      : tables.map(([first]) => (first.won > 0 ? first.id : null));
  return { outcomes, tables, isOver: !outcomes.some(isUnplayed), leaders: compact(leaders) };
}
