import { difference } from 'es-toolkit/array';
import type { TableRow } from '../groupTable';

/**
 * The next round's seed order, from each box's table. Those who go up pass those who come down, and
 * newcomers are last. Cut into boxes again, the order closes the gaps that leavers left.
 */
export function promoteAndRelegate(
  tables: Pick<TableRow, 'id' | 'won'>[][],
  playing: string[],
  promoted: number,
): string[] {
  const plays = new Set(playing);
  // At most half a box, so that nobody is due both up and down.
  const halfOf = (box: number): number => Math.floor((tables[box]?.length ?? 0) / 2);
  const exchangedBelow = (box: number): number => Math.min(promoted, halfOf(box), halfOf(box + 1));
  const playingOf = (rows: (typeof tables)[number]): string[] =>
    rows.map(({ id }) => id).filter((id) => plays.has(id));

  const boxes = tables.map((table, box) => {
    const safe = table.slice(0, table.length - exchangedBelow(box));
    const up = playingOf(safe.filter(({ won }) => won > 0)).slice(0, exchangedBelow(box - 1));
    return { up, stay: difference(playingOf(safe), up), down: playingOf(table.slice(safe.length)) };
  });
  const order = boxes.flatMap(({ stay, down }, box) => [
    ...stay,
    ...(boxes[box + 1]?.up ?? []),
    ...down,
  ]);
  return [...order, ...difference(playing, order)];
}
