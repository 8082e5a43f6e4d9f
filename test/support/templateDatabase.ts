import { createTestDatabase, nameIn } from './database';

/** A test run's global set-up: migrates one database, for every test's own to be copied from. */
export default async function makeTemplateDatabase() {
  const { url, drop } = await createTestDatabase();
  process.env.TEMPLATE_DATABASE = nameIn(url);
  return drop;
}
