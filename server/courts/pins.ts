/** Courts for a map. Where there are too many to tell apart, one stands for each cell of a grid. */
import type { MapPin, PinSearch } from '@core/api/courtShapes';
import { count, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { inSquareAround } from './nearby';
import { BEST_FIRST, courtsMatching } from './search';
import { pinColumns } from './summary';
import { courts } from './tables';

const MOST_SINGLE_PINS = 200;
const CELLS_ACROSS = 12;
const SMALLEST_CELL_DEGREES = 0.00001;

const spanOf = (degrees: PgColumn): SQL<number> => sql`max(${degrees}) - min(${degrees})`;

/** Cells come in fixed sizes, so that pins stay where they are as the map is dragged. */
function cellAlong(degrees: PgColumn, span: number): SQL {
  const least = Math.max(span / CELLS_ACROSS, SMALLEST_CELL_DEGREES);
  return sql`floor(${degrees} / ${Math.SQRT2 ** Math.ceil(2 * Math.log2(least))})`;
}

export async function findPins(
  { db }: Context,
  viewer: Viewer,
  { lat = 0, lng = 0, metres, ...filters }: PinSearch,
): Promise<MapPin[]> {
  const square = metres ? inSquareAround({ lat, lng }, metres, courts) : undefined;
  const wanted = courtsMatching(viewer, filters, square);
  const [all] = await db
    .select({ count: count(), height: spanOf(courts.lat), width: spanOf(courts.lng) })
    .from(courts)
    .where(wanted);
  if (all.count <= MOST_SINGLE_PINS)
    return db
      .select(pinColumns)
      .from(courts)
      .where(wanted)
      .orderBy(...BEST_FIRST);

  const cells = db
    .select({
      courtId: sql`min(${courts.id}::text collate "C")::uuid`.as('court_id'),
      others: sql<number>`count(*)::int - 1`.as('others'),
    })
    .from(courts)
    .where(wanted)
    .groupBy(cellAlong(courts.lat, all.height), cellAlong(courts.lng, all.width))
    .as('cells');
  return db
    .select({ ...pinColumns, others: cells.others })
    .from(cells)
    .innerJoin(courts, eq(courts.id, cells.courtId))
    .orderBy(...BEST_FIRST);
}
