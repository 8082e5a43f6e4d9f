/** The requests that ask a reading route about everything that exists. */
import { AREAS } from '@server/areas';
import { sql } from 'drizzle-orm';
import { findKey } from 'es-toolkit';
import { CITIES } from './database';
import type { TestServer, TestUser } from './server';

export const CONTRACTS = AREAS.flatMap(({ routes }) => routes.map(({ contract }) => contract));

export async function column(server: TestServer, query: string) {
  const { rows } = await server.act(({ db }) => db.execute(sql.raw(query)));
  return rows.map((row) => Object.values(row)[0]);
}

/** A route whose path names none of these is asked about all of them. */
const PATHS_BY_TABLE = {
  users: /(players|children|with|accounts)\/:id/,
  courts: /(courts|\/c)\/:id/,
  tournaments: /tournaments\/:id/,
  matches: /\/matches\/:id/,
  invites: /(invites|open-matches)\/:id/,
  threads: /(chats|threads|groups)\/:id/,
  americanos: /americanos\/:id/,
  trips: /trips\/:id/,
  club_events: /events\/:id/,
  brand_perks: /perks\/:id/,
  mirror_sessions: /sessions\/:id/,
  reports: /reports\/:id/,
  photos: /(portraits|court-photos)\/:id/,
};

const TABLE_BY_LINK_KIND = {
  profile: 'users',
  match: 'invites',
  event: 'tournaments',
  result: 'matches',
  draw: 'tournaments',
};

function idsFor(path: string, ids: Record<string, unknown[]>) {
  const table = findKey(PATHS_BY_TABLE, (pattern) => pattern.test(path));
  return table ? ids[table] : Object.values(ids).flat();
}

export async function everyId(server: TestServer) {
  const lists = Object.keys(PATHS_BY_TABLE).map(
    (name) => `array(select id from ${name}) as ${name}`,
  );
  const { rows } = await server.act(({ db }) => db.execute(sql.raw(`select ${lists}`)));
  return rows[0] as Record<string, unknown[]>;
}

export async function knownValues(server: TestServer, user: TestUser, ids) {
  return {
    ids,
    threadId: ids.threads,
    courtId: ids.courts,
    slug: await column(
      server,
      `select public_slug from tournaments where public_slug is not null
      union select public_slug from americanos where public_slug is not null`,
    ),
    secret: await column(
      server,
      `select secret from calendar_addresses where user_id = '${user.id}'`,
    ),
    code: await column(server, 'select code from links'),
    cityId: [CITIES.lisbon],
    lat: [38.72],
    lng: [-9.14],
    no: [0, 1],
    sport: ['tennis'],
  };
}

export const isOptional = (field) => field.safeParse(undefined).success;
export const choicesFor = (name: string, field, known) =>
  (known[name] ?? (field.def.innerType ?? field).options ?? []).map((value) => ({ [name]: value }));

/** Every way to fill in the required fields from the known values and each field's own choices. */
function fillings(schema, known): object[] {
  return Object.entries<any>(schema?.shape ?? {})
    .filter(([, field]) => !isOptional(field))
    .reduce(
      (partial, [name, field]) =>
        partial.flatMap((filling) =>
          choicesFor(name, field, known).map((choice) => ({ ...filling, ...choice })),
        ),
      [{}],
    );
}

export function inputsFor(contract, known) {
  return fillings(contract.params, { ...known, id: idsFor(contract.path, known.ids) })
    .filter(({ kind, id }) => known.ids[TABLE_BY_LINK_KIND[kind]]?.includes(id) ?? true)
    .flatMap((params) => fillings(contract.query, known).map((query) => ({ params, query })));
}
