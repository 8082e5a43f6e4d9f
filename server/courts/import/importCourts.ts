/** Adds a file's venues as courts without a manager. It only adds, so nobody's work is overwritten. */
import { LONGEST_COURT_ADDRESS, LONGEST_COURT_NAME, type Place } from '@core/courts';
import { eq, not, sql } from 'drizzle-orm';
import { chunk, compact, partition, pick } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { nearestTowns, placeIn } from '../../cities/lookup';
import type { Context } from '../../context';
import { closestLandmark } from '../nearby';
import { courts, IS_UNLISTED } from '../tables';
import { searchWordsOf, UNMANAGED } from '../unmanaged';
import { nameVenue } from './nameVenue';
import { pinGrid } from './pinGrid';
import { readVenues, SAME_VENUE_METRES, type CourtFile, type Skipped } from './readVenues';

const OPEN_STREET_MAP = '© OpenStreetMap contributors (ODbL), openstreetmap.org/copyright';
const ROWS_PER_INSERT = 500;

type ImportContext = Pick<Context, 'db' | 'now'>;

export interface ImportResult {
  added: { name: string; town: string; pitches: number }[];
  skipped: Skipped[];
  credit: string;
}

/** With where each was first imported, so that one that was moved or taken down doesn't come back. */
async function knownPins({ db }: ImportContext): Promise<{ pin: Place }[]> {
  const known = await db
    .select({ lat: courts.lat, lng: courts.lng, importedPin: courts.importedPin })
    .from(courts)
    .where(not(IS_UNLISTED));
  return known.flatMap(({ importedPin, ...now }) =>
    compact([now, importedPin]).map((pin) => ({ pin })),
  );
}

/** Call it in a transaction. */
export async function importCourts(ctx: ImportContext, file: CourtFile): Promise<ImportResult> {
  const { venues, skipped, isOpenStreetMap } = readVenues(file);
  const credit = compact([file.credit, isOpenStreetMap && OPEN_STREET_MAP]).join('; ') || file.name;
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext('import-courts'))`);
  const known = pinGrid(await knownPins(ctx), SAME_VENUE_METRES);
  const [listed, unknown] = partition(venues, ({ pin, pitches }) =>
    [pin, ...pitches].some((place) => known.near(place).length > 0),
  );
  for (const { label } of listed) skipped.push({ label, reason: 'listed' });
  const towns = await nearestTowns(
    ctx,
    unknown.map(({ pin }) => pin),
  );

  const added: ImportResult['added'] = [];
  const rows: (typeof courts.$inferInsert)[] = [];
  for (const [index, venue] of unknown.entries()) {
    const { pin, pitches, label } = venue;
    const town = towns[index];
    if (!town) {
      skipped.push({ label, reason: 'noTown' });
      continue;
    }
    const name = truncate(
      venue.name || nameVenue(venue, town, (await closestLandmark(ctx, pin)) ?? town),
      { length: LONGEST_COURT_NAME },
    );
    const address = truncate(venue.address || town.name, { length: LONGEST_COURT_ADDRESS });
    added.push({ name, town: town.name, pitches: pitches.length });
    rows.push({
      ...UNMANAGED,
      ...pick(venue, ['sports', 'surfaces', 'isCovered', 'isLit']),
      ...pin,
      name,
      address,
      searchWords: searchWordsOf({ name, address }),
      ...placeIn(town),
      credit,
      importedPin: pin,
      createdAt: ctx.now,
    });
  }
  for (const some of chunk(rows, ROWS_PER_INSERT)) await ctx.db.insert(courts).values(some);
  // An earlier run had only the file's name to credit.
  if (file.credit) await ctx.db.update(courts).set({ credit }).where(eq(courts.credit, file.name));
  return { added, skipped, credit };
}
