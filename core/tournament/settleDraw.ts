import type { Draw } from './draw';
import { DrawReader, isUnplayed } from './DrawReader';
import { addsRounds, formatOf } from './formats';
import type { Progress } from './formats/strategy';

export interface Standings extends Progress {
  /** Nothing is left to play, and no round can follow. */
  isOver: boolean;
  /** Who would win if the event ended now. */
  leaders: string[];
  /** The leaders, once no match that is left can change them. */
  champions: string[];
}

/** Who is in each fixture and how it ended, and the groups' tables. */
export function settleDraw(draw: Draw): Standings {
  const reader = new DrawReader(draw);
  const outcomes = draw.fixtures.map((_, no) => reader.outcome(no));
  const tables = draw.groups.map((_, group) => reader.group(group).table);
  const { leaders, isDecided } = formatOf(draw.rules).rank(draw, { outcomes, tables });
  const isOver = !addsRounds(draw.rules) && !outcomes.some(isUnplayed);
  return { outcomes, tables, isOver, leaders, champions: isDecided ? leaders : [] };
}
