/** Asks every reading route about everything that exists, and collects what else reaches a user. */
import { privacyApi } from '@core/api/privacy';
import { calendarApi } from '@core/api/schedule';
import { AREAS } from '@server/areas';
import { sql } from 'drizzle-orm';
import { findKey } from 'es-toolkit';
import { vi } from 'vitest';
import { CITIES } from '../../support/database';
import type { TestServer, TestUser } from '../../support/server';

export const CONTRACTS = AREAS.flatMap(({ routes }) => routes.map(({ contract }) => contract));

async function column(server: TestServer, query: string) {
  const { rows } = await server.act(({ db }) => db.execute(sql.raw(query)));
  return rows.map((row) => Object.values(row)[0]);
}

/** A route whose path names none of these is asked about all of them. */
const PATHS_BY_TABLE = {
  users: /(players|children|with)\/:id/,
  courts: /(courts|\/c)\/:id/,
  tournaments: /tournaments\/:id/,
  matches: /\/matches\/:id/,
  invites: /invites\/:id/,
  threads: /(chats|threads|groups)\/:id/,
  americanos: /americanos\/:id/,
  trips: /trips\/:id/,
};

function idsFor(path: string, ids: Record<string, unknown[]>) {
  const table = findKey(PATHS_BY_TABLE, (pattern) => pattern.test(path));
  return table ? ids[table] : Object.values(ids).flat();
}

async function knownValues(server: TestServer, user: TestUser) {
  const ids: Record<string, unknown[]> = {};
  for (const table of Object.keys(PATHS_BY_TABLE))
    ids[table] = await column(server, `select id from ${table}`);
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

const isOptional = (field) => field.safeParse(undefined).success;
const choicesFor = (name: string, field, known) =>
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

/** Where a request is answered, each choice of each optional field is tried too. */
async function readRoute(user: TestUser, contract, known) {
  const options = Object.entries<any>(contract.query?.shape ?? {})
    .filter(([, field]) => isOptional(field))
    .flatMap(([name, field]) => choicesFor(name, field, known));
  let read = '';
  for (const params of fillings(contract.params, {
    ...known,
    id: idsFor(contract.path, known.ids),
  })) {
    for (const query of fillings(contract.query, known)) {
      const answer = await user.send(contract, { params, query });
      read += await answer.text();
      for (const option of answer.ok ? options : [])
        read += await (
          await user.send(contract, { params, query: { ...query, ...option } })
        ).text();
    }
  }
  // A calendar folds its long lines.
  return read.replaceAll('\r\n ', '').replaceAll('\r\n\t', '');
}

export async function sendWaitingMail(server: TestServer) {
  server.clock.advance({ minutes: 20 });
  await server.sweep();
  await vi.waitUntil(
    async () =>
      (
        await column(
          server,
          `select id from graphile_worker.jobs where task_identifier like '%mail%'`,
        )
      ).length === 0,
    { timeout: 60_000 },
  );
}

/** By route, with "mail" for the inbox. */
export async function readEverything(server: TestServer, user: TestUser) {
  await user.send(calendarApi.replaceAddress);
  const known = await knownValues(server, user);
  const read: Record<string, string> = {
    mail: JSON.stringify(server.inbox.messages.filter(({ to }) => to === user.email)),
    download: await (await user.send(privacyApi.exportData)).text(),
  };
  for (const contract of CONTRACTS.filter(
    ({ method, access }) => method === 'GET' && access !== 'operator',
  )) {
    read[contract.path] = await readRoute(user, contract, known);
  }
  return read;
}
