/** What each release stored, as `capture/main.ts` saved it. */
import type { BrowserContext } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { Client } from 'pg';
import { createEmptyDatabase } from '../support/database';
import { startTestServer } from '../support/server';

export interface Release {
  version: string;
  capturedAt: string;
  /** With the addresses that answered each of them. */
  users: Record<string, { id: string; token: string; reads: string[] }>;
  /** SQL that makes the whole database, its job queue included. */
  database: string;
  /** Ana's browser, and the screens that it had shown. */
  device: {
    screens: string[];
    storage: Awaited<ReturnType<BrowserContext['storageState']>>['origins'][number];
  };
}

export const RELEASES: Release[] = readdirSync('test/released')
  .filter((file) => file.endsWith('.json.gz'))
  .map((file) => JSON.parse(gunzipSync(readFileSync(`test/released/${file}`)).toString()));

export async function rowsOf(databaseUrl: string, statement: string) {
  const client = new Client({ connectionString: databaseUrl, options: '-c timezone=UTC' });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** The release's database, not migrated yet, with every job due. */
export async function restoreDatabase(release: Release) {
  const database = await createEmptyDatabase();
  await rowsOf(database.url, release.database);
  await rowsOf(
    database.url,
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  return database;
}

/** Today's server on that database, with its clock running on from the capture. */
export function upgradeServer({ capturedAt }: Release, databaseUrl: string) {
  const offset = +new Date(capturedAt) - Date.now();
  return startTestServer({ databaseUrl, parts: { clock: () => new Date(Date.now() + offset) } });
}

export async function statusOf(server: { url: string }, user: { token: string }, url: string) {
  const response = await fetch(server.url + url, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  await response.arrayBuffer();
  return response.status;
}
