import { compact } from 'es-toolkit/array';
import type { Draw } from './draw';
import { DrawReader, hasLostPlace, isUnplayed, type Outcome } from './DrawReader';
import type { TableRow } from './groupTable';

export interface Standings {
  /** By fixture number. */
  outcomes: Outcome[];
  tables: TableRow[][];
  isOver: boolean;
  /** The final's winner or, where there is no knockout, the top of each group. So far. */
  leaders: string[];
  /** The leaders, once no match that is left can change them. */
  champions: string[];
}

/** Who is in each fixture and how it ended, and the groups' tables. */
export function settleDraw(draw: Draw): Standings {
  const reader = new DrawReader(draw);
  const outcomes = draw.fixtures.map((_, no) => reader.outcome(no));
  const tables = draw.groups.map((_, group) => reader.group(group).table);
  const final = draw.fixtures.at(-1)?.stage === 'knockout' ? outcomes.at(-1) : undefined;
  const leaders = final
    ? compact([final.winner]).filter(
        (id) => final.state === 'entered' || !draw.withdrawn.includes(id),
      )
    : tables.flatMap(([{ id, won }]) => (won > 0 && !hasLostPlace(draw, id) ? id : []));
  const isOver = !outcomes.some(isUnplayed);
  return { outcomes, tables, isOver, leaders, champions: final || isOver ? leaders : [] };
}
