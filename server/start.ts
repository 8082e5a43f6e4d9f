import { EVERYTHING } from '@core/api/topics';
import { AREAS } from './areas';
import { fillCities } from './cities/fill';
import { worldPlaces } from './cities/worldPlaces';
import { lacksTopics, type Runtime } from './context';
import { databaseOn, openPool, transactionsOn } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { createApp } from './http/app';
import { drain } from './http/drain';
import { addGate } from './http/gate';
import { mountRoute } from './http/route';
import { serveWebApp } from './http/webApp';
import { QUEUE_CONNECTIONS, startWorker } from './jobs/worker';
import { startTranslating } from './language/inLanguage';
import { openFanOut } from './live/fanOut';
import type { Parts } from './parts';
import type { Settings } from './settings';

export interface RunningServer {
  runtime: Runtime;
  /** Every route that it answers, as "METHOD /path". */
  routes: string[];
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop: () => Promise<void>;
}

export async function startServer(settings: Settings, parts: Parts): Promise<RunningServer> {
  startTranslating();
  await migrateDatabase(settings.DATABASE_URL, (db) => fillCities(db, worldPlaces()));

  const app = await createApp(settings);
  const onLost = (err: Error): void => app.log.warn({ err }, 'A database connection was lost');
  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, onLost);
  const queuePool = openPool(settings.DATABASE_URL, QUEUE_CONNECTIONS, onLost);
  const fanOut = await openFanOut(pool, app.log);
  const runtime: Runtime = {
    db: databaseOn(pool),
    transact: transactionsOn(pool),
    settings,
    parts,
    log: app.log,
    tell: (userIds, news) =>
      fanOut.publish(userIds, lacksTopics(news) ? { ...news, topics: EVERYTHING } : news),
  };

  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
  await addGate(app, runtime);
  for (const area of AREAS) {
    for (const route of area.routes) mountRoute(app, runtime, route);
    await area.extend?.(app, runtime, fanOut);
  }
  await serveWebApp(app, settings.WEB_ROOT);

  const worker = await startWorker(runtime, AREAS, queuePool);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  return {
    runtime,
    routes,
    async stop() {
      await Promise.all([drain(app), worker.stop()]);
      await fanOut.close();
      await Promise.all([pool.end(), queuePool.end()]);
    },
  };
}
