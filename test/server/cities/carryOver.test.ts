/** What the first release stored under suburbs is found under their area. */
import { accountsApi } from '@core/api/accounts';
import { loadViewer } from '@server/accounts/viewer';
import { afterAll, expect, test } from 'vitest';
import { RELEASES, restoreDatabase, rowsOf, upgradeServer } from '../../released/releases';
import { say } from '../../support/chat';
import { clientFor } from '../../support/client';
import { CITIES, TOWNS } from '../../support/database';

const { lisbon } = CITIES;
const { amadora, odivelas } = TOWNS;
const release = RELEASES.find(({ version }) => version === '1.0.0');
const { ana } = release.users;
const database = await restoreDatabase(release);
const rows = (statement) => rowsOf(database.url, statement);
const uuid = (digit) => `'00000000-0000-4000-8000-00000000000${digit}'::uuid`;
const [CHANNEL, GROUP, EMPTY_CHANNEL, READ, UNREAD] = [1, 2, 3, 4, 5].map(uuid);
const LISBON_CHANNEL = `(select thread_id from city_channels where city_id = ${lisbon})`;

const POINTS = `select user_id, pool, sport, discipline, city_id, points from rank_entries order by 1, 2, 3, 4`;
const TALLIES = `select city_id, band, sport, discipline, points, sum(players) from rank_tallies
  where coalesce(to_jsonb(rank_tallies)->>'season', '0') = '0'
  group by 1, 2, 3, 4, 5 having sum(players) <> 0 order by 1, 2, 3, 4, 5`;
const SAID = `select text from messages where thread_id = ${LISBON_CHANNEL} order by number`;
const [points, tallies, said] = await Promise.all([POINTS, TALLIES, SAID].map(rows));

await rows(`
  insert into cities values
    (${amadora}, 'Amadora', 'Lisbon', 'PT', 'Portugal', 'Europe/Lisbon', 38.754, -9.231, 178858, ''),
    (${odivelas}, 'Odivelas', 'Lisbon', 'PT', 'Portugal', 'Europe/Lisbon', 38.793, -9.184, 54624, '');
  update users set city_id = ${amadora} where id = '${ana.id}';
  ${['courts', 'invites', 'matches', 'tournaments', 'club_events', 'trips']
    .map((table) => `update ${table} set city_id = ${odivelas};`)
    .join('')}
  insert into threads (id, pool, last_number) values (${CHANNEL}, 'adult', 2), (${GROUP}, 'adult', 0), (${EMPTY_CHANNEL}, 'adult', 0);
  insert into city_channels values (${amadora}, ${CHANNEL}), (${odivelas}, ${EMPTY_CHANNEL});
  insert into thread_members (thread_id, user_id, joined_at, read_number) values (${CHANNEL}, '${ana.id}', now(), 1);
  insert into messages (id, thread_id, number, sender_id, text, sent_at) values
    (${READ}, ${CHANNEL}, 1, '${ana.id}', 'First', '2001-01-01'),
    (${UNREAD}, ${CHANNEL}, 2, '${ana.id}', 'Last', '2999-01-01');
  insert into club_groups (id, city_id, host_id, name, search_name, about)
    select ${GROUP}, ${amadora}, '${ana.id}', name, search_name, '' from club_groups where city_id = ${lisbon} limit 1`);
const [group] = await rows(`select name from club_groups where id = ${GROUP}`);

const server = await upgradeServer(release, database.url);
afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('no table keeps a row under a suburb', async () => {
  const tables = await rows(`select table_name as name from information_schema.columns
    where column_name = 'city_id' and table_name <> 'city_names'`);
  expect(tables.length).toBeGreaterThan(10);
  for (const { name } of tables)
    expect(
      await rows(`select from ${name} where city_id in (${amadora}, ${odivelas})`),
      name,
    ).toEqual([]);
});

test('an account and a members’ event keep their town', async () => {
  expect(await clientFor(server.url, ana.token).call(accountsApi.me, {})).toMatchObject({
    city: { name: 'Lisbon' },
    town: { name: 'Amadora', timeZone: 'Europe/Lisbon' },
  });
  expect(await rows('select distinct town_id from club_events')).toEqual([{ town_id: odivelas }]);
});

test('points and positions are as if everyone had always lived in the hub', async () => {
  expect(points.map(({ user_id }) => user_id)).toContain(ana.id);
  expect(await rows(POINTS)).toEqual(points);
  expect(await rows(TALLIES)).toEqual(tallies);
});

test('the channels become one in order of time, and what was unread stays so', async () => {
  expect(await rows(SAID)).toEqual([{ text: 'First' }, ...said, { text: 'Last' }]);
  expect(
    await rows(`select text from messages join thread_members using (thread_id) join threads on threads.id = thread_id
      where thread_id = ${LISBON_CHANNEL} and user_id = '${ana.id}' and number between read_number + 1 and threads.last_number`),
  ).toEqual([{ text: 'Last' }]);
});

test('a message written for a suburb’s channel arrives in the area’s, from its members alone', async () => {
  const [to] = await rows(`select ${CHANNEL} as "threadId"`);
  const sender = await server.act((ctx) => loadViewer(ctx, ana.id));
  await say(server, sender, to, 'Written offline');
  await expect(say(server, await server.addUser(), to, 'Hello')).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await rows(SAID)).at(-1)).toEqual({ text: 'Written offline' });
});

test('a group whose name the hub has taken adds its town', async () => {
  const names = (await rows('select name from club_groups')).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining([group.name, `${group.name} (Amadora)`]));
});
