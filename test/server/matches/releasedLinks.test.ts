/** What the migration works out for matches of version 1.0.0, which stored none of it. */
import { migrateDatabase } from '@server/db/migrate';
import { expect, onTestFinished, test } from 'vitest';
import { RELEASES, restoreDatabase, rowsOf } from '../../released/releases';

/** SQL for a plan that a match's players agreed for its day. It has the match's id. */
const planOf = (matchId) =>
  `insert into invites (id, host_id, sport, discipline, starts_at, city_id, pool, created_at)
    select matches.id, reporter_id, sport, discipline, played_on::timestamp at time zone time_zone, city_id, pool, created_at
    from matches join cities on cities.id = city_id where matches.id = '${matchId}';
  insert into seats (invite_id, user_id, side, answer, starts_at, box, listed_at, is_seen)
    select id, user_id, side, 'accepted', starts_at, 'sent', starts_at, true
    from invites join match_players on match_id = id`;

test('a released match finds its plan, keeps its players’ own log, and shows a hidden note', async () => {
  const { url, drop } = await restoreDatabase(RELEASES[0]);
  onTestFinished(drop);
  const [planned, withdrawn] = await rowsOf(
    url,
    `select id from matches where status = 'confirmed' and discipline = 'singles' and fixture_id is null order by id`,
  );
  const [ofEvent] = await rowsOf(
    url,
    `select * from matches where fixture_id is not null order by id`,
  );
  const loggerId = ofEvent.line_up.a[0].userId;
  await rowsOf(
    url,
    `${planOf(planned.id)};
    insert into match_logs (user_id, log_id, match_id, has_joined)
      values ('${loggerId}', gen_random_uuid(), '${ofEvent.id}', false);
    update matches set status = 'withdrawn' where id = '${withdrawn.id}';
    update match_players set is_withdrawn = true, note = 'Windy' where match_id = '${withdrawn.id}'`,
  );

  await migrateDatabase(url, async () => {});
  const read = async ({ id }) => (await rowsOf(url, `select * from matches where id = '${id}'`))[0];
  expect((await read(planned)).invite_id).toBe(planned.id);
  expect(await read(ofEvent)).toMatchObject({
    organiser_id: expect.any(String),
    logged: { reporterId: loggerId, score: ofEvent.score },
  });
  expect(
    await rowsOf(
      url,
      `select is_withdrawn from match_players where match_id = '${withdrawn.id}' order by side`,
    ),
  ).toEqual([{ is_withdrawn: true }, { is_withdrawn: false }]);
});

test('an event’s result isn’t that of two partners’ own plan, and its dispute awaits no player', async () => {
  const { url, drop } = await restoreDatabase(RELEASES[0]);
  onTestFinished(drop);
  const [{ id }] = await rowsOf(
    url,
    `select id from matches where fixture_id is not null order by id`,
  );
  await rowsOf(
    url,
    `${planOf(id)};
    delete from match_logs where match_id = '${id}';
    update matches set status = 'disputed' where id = '${id}';
    update match_players set side = 'a', is_awaited = true where match_id = '${id}'`,
  );

  await migrateDatabase(url, async () => {});
  expect(
    await rowsOf(
      url,
      `select distinct invite_id, is_awaited from matches join match_players on match_id = id where id = '${id}'`,
    ),
  ).toEqual([{ invite_id: null, is_awaited: false }]);
});
