import { openSession } from '@server/accounts/sessions';
import { AREAS } from '@server/areas';
import { contextOf, inTransaction, type Context } from '@server/context';
import { runSweeps } from '@server/jobs/worker';
import type { Parts } from '@server/parts';
import { Semaphore } from 'async-mutex';
import { milliseconds } from 'date-fns/milliseconds';
import { sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import { addPerson, type PersonDraft } from '../../dev/demo/addPerson';
import { loadDemoCity } from '../../dev/demo/loadDemoCity';
import { openInbox } from '../../dev/server/inbox';
import { startLocalServer } from '../../dev/server/localServer';
import { clientFor } from './client';
import { createTestDatabase } from './database';
import { DEMO_TIME } from './demoTime';
import { mailboxOf } from './mailbox';
import { reservePort } from './reservePort';

interface Options {
  settings?: Record<string, string>;
  parts?: Partial<Parts>;
  /** Another server's database, to stand beside it as a second process would. */
  databaseUrl?: string;
}

/** A clock that runs with `Date`, and that a test can move. No two readings tie. */
function movableClock() {
  let [offset, last] = [0, 0];
  const read = () => (last = Math.max(last + 1, Date.now()));
  return {
    now: () => new Date(read() + offset),
    isMoved: () => offset !== 0,
    advance: (duration: Parameters<typeof milliseconds>[0]) =>
      void (offset += milliseconds(duration)),
    set: (instant: Date | string) => void (offset = +new Date(instant) - read()),
  };
}

/** The real server on a database, a port and an SMTP inbox of its own. */
export async function startTestServer({ settings, parts, databaseUrl }: Options = {}) {
  const database = databaseUrl ? { url: databaseUrl, drop: undefined } : await createTestDatabase();
  const inbox = await openInbox();
  const clock = movableClock();
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_CONNECTIONS: '5',
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    WEB_ROOT: 'dev/dist',
    LOG_LEVEL: 'error',
    ...settings,
  };
  // A sweep on the real minute would land in whichever test was running. Tests call `sweep`.
  const start = () =>
    startLocalServer(environment, inbox, { clock: clock.now, isSweepDue: () => false, ...parts });
  let running = await start();

  /** Runs operations directly, in one transaction. */
  const act = <Result>(work: (ctx: Context) => Promise<Result>) =>
    inTransaction(contextOf(running.runtime), work);

  // A test may add hundreds at once, which would outlast the server's wait for a transaction.
  const amongNewUsers = new Semaphore(4);

  /** A signed-in adult tennis player of Lisbon, unless the draft says otherwise. */
  const addUser = (draft: Partial<PersonDraft> = {}) =>
    amongNewUsers.runExclusive(() =>
      act(async (ctx) => {
        const viewer = await addPerson(ctx, { name: 'Alex Player', ...draft });
        const token = await openSession(ctx, viewer.id);
        return { ...viewer, token, ...clientFor(url, token) };
      }),
    );

  async function requireNoJobDue() {
    const { rows } = await running.runtime.db.execute(
      sql`select task_identifier as name from graphile_worker.jobs
        where run_at <= now() and (attempts < max_attempts or locked_at is not null)`,
    );
    if (rows.length > 0) throw new Error(`Jobs are still due: ${rows.map(({ name }) => name)}`);
  }

  return {
    url,
    databaseUrl: database.url,
    inbox,
    clock,
    act,
    addUser,
    ...mailboxOf(inbox),
    routes: running.routes,
    nobody: clientFor(url),
    /** An approved 15-year-old, with their guardian. */
    async addYouth(draft: Partial<PersonDraft> = {}) {
      const guardian = await addUser({ name: 'Gabi Guardian', sports: [] });
      return { ...(await addUser({ name: 'Yan Youth', age: 15, guardian, ...draft })), guardian };
    },
    loadDemoCity() {
      clock.set(DEMO_TIME);
      return loadDemoCity(running.runtime);
    },
    /** Runs what the server runs every minute. */
    sweep: () => runSweeps(running.runtime, AREAS),
    /** Waits until each job that is due has ended, or has been put off for another try. */
    jobsDone: () => retry(requireNoJobDue, { retries: 3000, delay: 20 }),
    async restart(whileDown?: () => Promise<unknown>) {
      await running.stop();
      await whileDown?.();
      running = await start();
    },
    async stop() {
      await running.stop();
      await inbox.close();
      await database.drop?.();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['addUser']>>;
