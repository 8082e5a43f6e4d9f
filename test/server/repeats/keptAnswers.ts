/** Asks a reading route again only after a change to a table that its queries name. */
import { requestFor, type Endpoint } from '@core/api/endpoint';
import { sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { Client } from 'pg';
import { afterAll, vi } from 'vitest';
import { column } from '../../support/everyRead';
import type { TestServer, TestUser } from '../../support/server';

async function noteChanges(server: TestServer) {
  const triggers = await column(
    server,
    `select format('create trigger note_change after insert or update or delete on %I
      for each row execute function note_change()', tablename)
    from pg_tables where schemaname = 'public'`,
  );
  await server.act(({ db }) =>
    db.execute(
      sql.raw(`create table changed_tables (name text);
      create function note_change() returns trigger language plpgsql as $$ begin
        insert into changed_tables values (tg_table_name);
        return null;
      end $$;
      ${triggers.join(';')}`),
    ),
  );
}

/** Calls of the returned function must not overlap, or a route would be given another's queries. */
export async function keepingAnswers(server: TestServer) {
  await noteChanges(server);
  const queries = vi.spyOn(Client.prototype, 'query');
  afterAll(() => queries.mockRestore());
  const routes = new Map();
  const keptFor = memoize(
    (_: Endpoint) => ({ words: new Set(['users', 'sessions']), answers: new Map() }),
    { cache: routes },
  );

  async function answerTo(user: TestUser, { read, input }) {
    const { words, answers } = keptFor(read);
    const key = user.id + requestFor(read, input).url;
    if (!answers.has(key)) {
      queries.mockClear();
      const response = await user.send(read, input);
      answers.set(key, { ok: response.ok, text: await response.text() });
      for (const [query] of queries.mock.calls)
        for (const word of (query.text ?? query).match(/\w+/g)) words.add(word);
    }
    return { read, input, ...answers.get(key) };
  }

  return async function answersTo(user: TestUser, requests: { read: Endpoint; input: object }[]) {
    const changed = await column(server, 'delete from changed_tables returning name');
    for (const { words, answers } of routes.values())
      if (changed.some((table) => words.has(table))) answers.clear();
    const answered = [];
    for (const request of requests) answered.push(await answerTo(user, request));
    return answered;
  };
}
