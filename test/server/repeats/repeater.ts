/** People who send each of their writes twice, as a device does when the first answer is lost. */
import type { Endpoint } from '@core/api/endpoint';
import { sendCodeJob } from '@server/accounts/sendCode';
import { offerUndoJob } from '@server/privacy/undoAddressChange';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { PersonDraft } from '../../../dev/demo/addPerson';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import type { TestServer } from '../../support/server';

type Client = TestServer['nobody'];
type Draft = Partial<PersonDraft>;

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;
export const at = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
export const REPORT = { reason: 'spam' };

type Write = (
  client: Client,
  route: Endpoint,
  input?: object,
  refusedWith?: number,
) => Promise<any>;

const queryOn = (server: TestServer) => async (text: string) =>
  (await server.act(({ db }) => db.execute(sql.raw(text)))).rows;

/** Jobs wait, so that none writes between two readings and a second mail shows as a row. */
export async function holdJobs(server: TestServer) {
  await queryOn(server)(`
    create function hold_job() returns trigger language plpgsql as $$ begin
      if new.task_id not in (select id from graphile_worker._private_tasks
        where identifier in ('${sendCodeJob.name}', '${offerUndoJob.name}'))
      then new.run_at = now() + interval '1 day'; end if;
      return new;
    end $$;
    create trigger hold_job before insert on graphile_worker._private_jobs
      for each row execute function hold_job()`);
}

/** People whose every write goes through `twice`. */
export async function writersOn(server: TestServer, twice: Write, onAdded?: (user) => unknown) {
  async function repeating<User extends Client>(user: User): Promise<User> {
    await onAdded?.(user);
    return {
      ...user,
      call: (route, input) =>
        route.method === 'GET' ? user.call(route, input) : twice(user, route, input),
    };
  }

  return {
    server,
    twice,
    operator: await repeating(await addOperator(server)),
    adult: async (draft?: Draft) => repeating(await server.addUser(draft)),
    member: async () => repeating(await addMember(server)),
    async youth() {
      const youth = await server.addYouth();
      return repeating({ ...youth, guardian: await repeating(youth.guardian) });
    },
  };
}

export async function startRepeater(server: TestServer) {
  const query = queryOn(server);
  await holdJobs(server);

  // Allowances count requests, repeats included.
  const tables = await query(`select tablename::text as name from pg_tables
    where schemaname = 'public' and tablename not in ('cities', 'city_names', 'throttles')
    union select 'graphile_worker._private_jobs'`);
  const digests = tables.map(
    ({ name }) =>
      `(select md5(string_agg(t::text, '' order by t::text)) from ${name} t) as "${name}"`,
  );

  async function readDatabase() {
    await server.jobsDone();
    return (await query(`select ${digests}`))[0];
  }

  const tried = new Set<string>();

  /** `refusedWith` is the status of a repeat whose code or sign-in the first has used up. */
  async function twice(client: Client, route: Endpoint, input?: object, refusedWith?: number) {
    const name = nameOf(route);
    const requestId = randomUUID();
    const first = await client.send(route, input, requestId);
    const answer = await first.text();
    expect(first.status, `${name} ${answer}`).toBe(200);
    const afterFirst = await readDatabase();

    const second = await client.send(route, input, requestId);
    expect(second.status, name).toBe(refusedWith ?? 200);
    if (!refusedWith) expect(await second.text(), name).toBe(answer);
    expect(await readDatabase(), name).toEqual(afterFirst);
    tried.add(name);
    return route.reply && JSON.parse(answer);
  }

  return { tried, ...(await writersOn(server, twice)) };
}

/** Uses the writing routes of an area, each with a request that succeeds. */
export type Writes = (writers: Awaited<ReturnType<typeof writersOn>>) => Promise<void>;
