import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** A database's address on the server that `DATABASE_URL` names, or else on the local one. */
function databaseUrl(name: string): string {
  const localUser = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${localUser}@127.0.0.1:5432`);
  url.pathname = name;
  return url.href;
}

export async function administer(statement: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client(databaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} didn’t let us in (${error.message}).\n` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/letcord_dev, with a user who may create databases.',
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await administer(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
