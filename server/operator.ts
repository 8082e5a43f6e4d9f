/** The commands that give or take the operator role, and import courts. They need only the database's address. */
import { SPORTS } from '@core/profile';
import { drizzle } from 'drizzle-orm/node-postgres';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import type { Context } from './context';
import { importCourts } from './courts/import/importCourts';
import { writeReport } from './courts/import/writeReport';
import { unwrapQueryError } from './db/errors';
import { startTranslating } from './language/inLanguage';
import { setOperator } from './moderation/operators';

const USAGE = `Usage: DATABASE_URL=postgres://… npm run operator -- grant|revoke E-MAIL|PHONE
       DATABASE_URL=postgres://… npm run operator -- import-courts FILE [--credit SOURCE] [--sport ${SPORTS.join('|')}]`;

/** Answers with what to print. */
type Command = (ctx: Pick<Context, 'db' | 'now'>) => Promise<string>;

function readCommand(): Command {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { credit: { type: 'string' }, sport: { type: 'string' } },
  });
  const [verb, subject] = positionals;
  const sport = SPORTS.find((known) => known === values.sport);
  if (positionals.length !== 2 || sport !== values.sport) throw new Error(USAGE);
  if (verb === 'import-courts') {
    return async (ctx) => {
      const file = { name: basename(subject), bytes: await readFile(subject) };
      return writeReport(await importCourts(ctx, { ...file, sport, credit: values.credit }));
    };
  }
  if (verb !== 'grant' && verb !== 'revoke') throw new Error(USAGE);
  return async (ctx) => {
    const name = await setOperator(ctx, subject, verb === 'grant');
    return `${JSON.stringify(name)} is ${verb === 'grant' ? 'an' : 'not an'} operator.`;
  };
}

async function main(url?: string): Promise<void> {
  if (!url) throw new Error(USAGE);
  const command = readCommand();
  startTranslating();
  const database = drizzle(url, { casing: 'snake_case' });
  console.log(
    await database
      .transaction((db) => command({ db, now: new Date() }))
      .finally(() => database.$client.end()),
  );
}

main(process.env.DATABASE_URL).catch((failure) => {
  const error = unwrapQueryError(failure) as Error;
  console.error(error.message || error);
  process.exitCode = 1;
});
