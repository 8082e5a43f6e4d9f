/** Gives every town its area, once, and moves there whatever was stored under a town. */
import { foldForSearch } from '@core/text';
import { getTableColumns, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import type { Database } from '../db/connect';
import { findHubs } from './findHubs';
import { cities } from './tables';

async function storeHubs(db: Database): Promise<void> {
  const hubs = findHubs(
    await db
      .select(
        pick(getTableColumns(cities), ['id', 'country', 'timeZone', 'lat', 'lng', 'population']),
      )
      .from(cities),
  );
  await db.execute(sql`
    update ${cities} set hub_id = found.hub_id
    from unnest(${sql.param([...hubs.keys()])}::int[], ${sql.param([...hubs.values()])}::int[]) as found (id, hub_id)
    where found.id = cities.id`);
}

type Group = { id: string; name: string; town: string; hubId: number };

/** Of an area's groups with one name, the largest town's keeps it and the others add their town's. */
async function renameClashingGroups(db: Database): Promise<void> {
  const { rows: groups } = await db.execute<Group>(sql`
    select club_groups.id, club_groups.name, cities.name as town, hub_id as "hubId"
    from club_groups join cities on cities.id = city_id order by population desc, club_groups.id`);
  const keyOf = (hubId: number, name: string): string => `${hubId} ${foldForSearch(name)}`;
  const holders = new Map(
    groups.toReversed().map(({ id, hubId, name }) => [keyOf(hubId, name), id]),
  );
  for (const { id, name, town, hubId } of groups) {
    if (holders.get(keyOf(hubId, name)) === id) continue;
    let free = `${name} (${town})`;
    for (let count = 2; holders.has(keyOf(hubId, free)); count++)
      free = `${name} (${town} ${count})`;
    holders.set(keyOf(hubId, free), id);
    await db.execute(
      sql`update club_groups set name = ${free}, search_name = ${foldForSearch(free)} where id = ${id}`,
    );
  }
}

/** Returns whether there was anything to do. */
export async function formAreas(db: Database): Promise<boolean> {
  const [ungrouped] = await db.select().from(cities).where(isNull(cities.hubId)).limit(1);
  if (!ungrouped) return false;
  await db.transaction(async (transaction) => {
    await storeHubs(transaction);
    await renameClashingGroups(transaction);
    await transaction.execute(sql.raw(await readFile('server/db/moveToAreas.sql', 'utf8')));
  });
  return true;
}
