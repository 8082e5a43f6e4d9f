/** The command that gives or takes the operator role. It needs only the database's address. */
import { drizzle } from 'drizzle-orm/node-postgres';
import { unwrapQueryError } from './db/errors';
import { setOperator } from './moderation/operators';

const USAGE = 'Usage: DATABASE_URL=postgres://… npm run operator -- grant|revoke E-MAIL|PHONE';

async function main([verb, address, ...rest]: string[], url?: string): Promise<void> {
  if (!url || !['grant', 'revoke'].includes(verb) || !address || rest.length > 0)
    throw new Error(USAGE);
  const isGranted = verb === 'grant';
  const database = drizzle(url, { casing: 'snake_case' });
  const name = await database
    .transaction((db) => setOperator({ db, now: new Date() }, address, isGranted))
    .finally(() => database.$client.end());
  console.log(`${JSON.stringify(name)} is ${isGranted ? 'an' : 'not an'} operator.`);
}

main(process.argv.slice(2), process.env.DATABASE_URL).catch((failure) => {
  const error = unwrapQueryError(failure) as Error;
  console.error(error.message || error);
  process.exitCode = 1;
});
