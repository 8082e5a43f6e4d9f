/** Saves what this version of the server and of the web app store, for later versions to open. */
import { sql } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { version } from '../../../package.json';
import { CITIES } from '../../support/database';
import { READS, requestOf } from '../../support/demoTour';
import { startTestServer, type TestServer, type TestUser } from '../../support/server';
import { statusOf, type Release } from '../releases';
import { fillTown } from './fillTown';
import { fillDevice } from './fillDevice';

const HOLD_JOBS = sql`
  create function hold_job() returns trigger language plpgsql as
    'begin new.run_at = now() + interval ''1 day''; return new; end';
  create trigger hold_job before insert on graphile_worker._private_jobs
    for each row execute function hold_job()`;

const kept = Object.values(CITIES).join();
const TIDY_UP = sql.raw(`
  drop function hold_job cascade;
  delete from city_names where city_id not in (${kept});
  delete from cities where id not in (${kept})`);

async function answeredReads(server: TestServer, user: TestUser) {
  const urls = [];
  for (const contract of READS) {
    const url = await server.act((ctx) => requestOf(ctx, contract, user.id));
    if (url && (await statusOf(server, user, url)) === 200) urls.push(url);
  }
  return urls;
}

async function capture(server: TestServer): Promise<Release> {
  await server.act(({ db }) => db.execute(HOLD_JOBS));
  const town = await fillTown(server);
  const device = await fillDevice(server, town.ana, town.marta);
  const users = mapValues(town, (user) => ({ ...pick(user, ['id', 'token']), reads: [] }));
  for (const name in town) users[name].reads = await answeredReads(server, town[name]);
  await server.act(({ db }) => db.execute(TIDY_UP));
  const flags = ['--no-owner', '--no-privileges', '--rows-per-insert=100'];
  const database = execFileSync('pg_dump', [...flags, server.databaseUrl], { encoding: 'utf8' })
    // Comments, psql's own commands, and settings that not every PostgreSQL version has.
    .replace(/^(--|\\|SET \w+_timeout).*\n/gm, '');
  return { version, capturedAt: server.clock.now().toISOString(), users, database, device };
}

async function main() {
  const server = await startTestServer();
  const release = await capture(server).finally(server.stop);
  writeFileSync(`test/released/${version}.json.gz`, gzipSync(JSON.stringify(release)), {
    flag: 'wx',
  });
}

void main();
