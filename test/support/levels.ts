import { measureStaleLevels } from '@server/matches/strengths';
import { staleLevels } from '@server/players/tables';
import type { TestServer } from './server';

/** Brings every measured level up to date, also while the server's own sweep is at it. */
export async function measureLevelsNow(server: TestServer, resultsPerCircle?: number) {
  while ((await server.act(({ db }) => db.$count(staleLevels))) > 0)
    await server.act((ctx) => measureStaleLevels(ctx, resultsPerCircle));
}
