import { bandOn } from '@core/age';
import type { Account } from '@core/api/accounts';
import type { City } from '@core/api/cities';
import { notFound } from '@core/api/errors';
import { readName } from '@core/api/texts';
import { dayIn } from '@core/time';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { cityColumns } from '../cities/lookup';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { type Database } from '../db/connect';
import { preparedQuery, type Given } from '../db/prepared';
import { users } from './tables';

/** The account on whose behalf an operation runs. */
export type Viewer = Omit<Account, 'ageBand'>;

/** A town has the country and time zone of its area. */
type OwnTown = Omit<City, 'country' | 'countryName' | 'timeZone'>;

export const viewerColumns = {
  ...pick(getTableColumns(users), [
    'id',
    'name',
    'photoId',
    'email',
    'phone',
    'birthDate',
    'sports',
    'pool',
    'standing',
    'guardianEmail',
    'isOperator',
    'language',
    'needsFirstRun',
    'memberUntil',
  ]),
  city: cityColumns,
  town: sql<OwnTown>`(select json_build_object('id', town.id, 'name', town.name, 'region', town.region,
    'lat', town.lat, 'lng', town.lng) from cities town where town.id = users.town_id)`,
};

type ViewerRow = Omit<Viewer, 'isPlayer' | 'isMember' | 'town'> & {
  memberUntil: Date;
  town: OwnTown;
};

export function toViewer({ memberUntil, ...row }: ViewerRow, now: Date): Viewer {
  return {
    ...row,
    town: { ...row.city, ...row.town },
    isPlayer: row.sports.length > 0,
    isMember: memberUntil > now,
  };
}

const selectViewers = (db: Database, which: SQL | undefined) =>
  db.select(viewerColumns).from(users).innerJoin(cities, eq(cities.id, users.cityId)).where(which);

/** The accounts that pass a condition on `users`. */
export async function loadViewers({ db, now }: Context, which: SQL | undefined): Promise<Viewer[]> {
  return (await selectViewers(db, which)).map((row) => toViewer(row, now));
}

const findViewer = preparedQuery((db, { userId }: Given<{ userId: string }>) =>
  selectViewers(db, eq(users.id, userId)),
);

export async function loadViewer({ db, now }: Context, userId: string): Promise<Viewer> {
  const [row] = await findViewer(db, { userId });
  if (!row) throw notFound('account');
  return toViewer(row, now);
}

export function isActiveAdult({ pool, standing }: Pick<Viewer, 'pool' | 'standing'>): boolean {
  return pool === 'adult' && standing === 'active';
}

export function toAccount(stored: Viewer, now: Date): Account {
  const viewer = { ...stored, name: readName('player', stored.name) };
  if (viewer.pool === 'adult') return { ...viewer, ageBand: 'adult' };
  const band = bandOn(dayIn(viewer.city.timeZone, now), viewer.birthDate);
  // An account is youth until the change at 18 has been carried out.
  return { ...viewer, ageBand: band === 'adult' ? 'u18' : band };
}
