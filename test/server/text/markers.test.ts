/** Follows marked text from every field that takes any to everything that a youth or a blocker can read. */
import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { groupsApi } from '@core/api/club/groups';
import { courtsApi } from '@core/api/courts';
import { matchesApi } from '@core/api/matches';
import { moderationApi } from '@core/api/moderation';
import { playersApi } from '@core/api/players';
import { reviewsApi } from '@core/api/reviews';
import { calendarApi } from '@core/api/schedule';
import { tournamentsApi } from '@core/api/tournaments';
import { LINK_KINDS } from '@core/links';
import { undeclaredTexts } from '@server/visibility/text/findTexts';
import { sql } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { listenAs } from '../../support/listener';
import { addMember } from '../../support/members';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { serverForFile } from '../serverForFile';
import { CONTACTS, markerPen, markersIn } from './markers';
import { CONTRACTS } from '../../support/everyRead';
import { readEverything, sendWaitingMail } from './readEverything';
import { shareEverything } from './shareEverything';
import { meetEveryone, writeEverywhere } from './writeEverywhere';

const server = await serverForFile();
const pen = markerPen();
const cast = await meetEveryone(server);
const { writer, blocker, bystander, youth } = cast;
const host = await addMember(server, { cityId: CITIES.porto });

await blocker.call(blocksApi.block, { params: writer });
const noticesAtBlock = await noticesOf(blocker);
const sockets = new Map();
for (const user of [youth, blocker, bystander]) sockets.set(user, await listenAs(server, user));
await writeEverywhere(server, pen, cast);
const sharedKinds = await shareEverything(server, writer);
await sendWaitingMail(server);

async function readAs(user) {
  const socket = JSON.stringify((await sockets.get(user)?.pushed()) ?? []);
  return Object.entries({ ...(await readEverything(server, user)), socket });
}

const allTextOf = async (...users) => (await Promise.all(users.map(readAs))).flat(2).join('\n');
const shared = await allTextOf(bystander, youth.guardian, host);

/** "where it was read: where it was written". */
const leaksIn = (read: [string, string][]) =>
  read.flatMap(([where, text]) =>
    uniq([...pen.fieldsIn(text), ...(text.match(CONTACTS) ?? [])]).map(
      (what) => `${where}: ${what}`,
    ),
  );

/** Secrets, an account's own address, files, and what is parsed or picked. None is shown as typed. */
const NOT_FREE_TEXT =
  /\.(password|newPassword|code|proof|token|base64|phoneCountry|score)$|(sign-ups|sessions|sign-in-codes|address-changes) \.address$/;

test('every field that takes free text has had some', () => {
  const fields = CONTRACTS.filter(({ access }) => access !== 'operator').flatMap(
    ({ method, path, body }) =>
      body ? undeclaredTexts(body).map((field) => `${method} ${path} ${field}`) : [],
  );
  // The name at sign-up is the profile's.
  const filled = [...pen.filled, 'POST /api/sign-ups .name'];
  expect(difference(fields, filled).filter((field) => !NOT_FREE_TEXT.test(field))).toEqual([]);
});

test('other adults and a guardian read all of it that isn’t private, by every way out', () => {
  const isPrivate =
    /(reports|claims) \.details|matches\S* \.note|appeal|storeName|contact\.phone|requests \./;
  const unread = difference([...pen.filled], pen.fieldsIn(shared));
  expect(unread.filter((field) => !isPrivate.test(field))).toEqual([]);
  expect(pen.fieldsIn(shared)).toContain('socket');
  const guardiansMail = server.inbox.messages.filter(({ to }) => to === youth.guardian.email);
  expect(pen.fieldsIn(JSON.stringify(guardiansMail))).toContainEqual(
    expect.stringMatching(/booking \.court/),
  );
});

test('every kind of link is one of the ways out, by its preview and its page', () => {
  expect(sharedKinds).toEqual(new Set(LINK_KINDS));
  expect(shared).toMatch(/"guestName":"Mk\d+q/);
  expect(shared).toMatch(/This link is for Mk\d+q/);
});

test('a calendar is one of the ways out', async () => {
  const feedOf = async (user) =>
    (await fetch((await user.call(calendarApi.replaceAddress)).url)).text();
  expect(pen.fieldsIn(await feedOf(bystander))).toContainEqual(
    expect.stringMatching(/booking \.court/),
  );
  expect(await feedOf(blocker)).toContain('LOCATION:A court');
});

test('a youth gets only the names and addresses of courts and events, masked, and none in a notice or mail', async () => {
  const leaks = leaksIn(await readAs(youth));
  const isFindingAid = (leak: string) =>
    /\/api\/(courts|public-courts|tournaments)(\/:id(\/categories)?)? \.(name|categoryName|firstCategoryName|address|venue)$/.test(
      leak,
    ) && !/^(mail|socket|\/api\/notices)/.test(leak);
  expect(leaks.filter((leak) => !isFindingAid(leak))).toEqual([]);
  expect(leaks).toContain('/api/courts/:id: PUT /api/courts/:id .address');
  expect(server.inbox.messages.map(({ to }) => to)).toContain(youth.email);
});

test('a blocker gets none of it, and hears only of their own results', async () => {
  expect(leaksIn(await readAs(blocker))).toEqual([]);
  const since = (await noticesOf(blocker)).slice(0, -noticesAtBlock.length);
  expect(since.filter((notice) => !/result/.test(notice))).toEqual([]);
});

test('nor does someone whom the writer blocked', async () => {
  await server.act(({ db }) =>
    db.execute(sql`update blocks set blocker_id = blocked_id, blocked_id = blocker_id`),
  );
  expect(leaksIn(await readAs(blocker))).toEqual([]);
});

test('each piece can be reported, shows to an operator, and once removed is nowhere', async () => {
  const operator = await addOperator(server);
  const reportable = [
    [playersApi.report, bystander, sql`users where id = ${writer.id}`],
    [chatApi.report, bystander, sql`messages where sender_id = ${writer.id} and text <> 'Hello'`],
    [reviewsApi.report, bystander, sql`reviews where author_id <> ${blocker.id}`],
    [reviewsApi.report, blocker, sql`reviews where author_id = ${blocker.id}`],
    [matchesApi.report, bystander, sql`matches where discipline = 'doubles'`],
    [groupsApi.report, bystander, sql`club_groups`],
    [tournamentsApi.report, youth.guardian, sql`tournaments where id = event_id`],
    [
      courtsApi.report,
      bystander,
      sql`courts where ${writer.id} in (manager_id, added_by_id) and status = 'published'`,
    ],
  ] as const;
  await server.act(({ db }) => db.execute(sql`delete from reports`));

  let shown = '';
  for (const [contract, reporter, which] of reportable) {
    const { rows } = await server.act(({ db }) => db.execute(sql`select id from ${which}`));
    for (const params of rows) await reporter.call(contract, { params, body: { reason: 'abuse' } });
    for (const params of (await operator.call(moderationApi.queue)).items) {
      shown += `\n${(await operator.call(moderationApi.report, { params })).excerpt}`;
      await operator.call(moderationApi.removeContent, { params, body: { note: 'Abuse' } });
    }
  }
  expect(pen.fieldsIn(difference(markersIn(shared), markersIn(shown)).join())).toEqual([]);

  await server.jobsDone();
  server.inbox.messages.length = 0;
  await sendWaitingMail(server);
  for (const user of [bystander, youth.guardian, host, youth])
    expect(leaksIn(await readAs(user))).toEqual([]);
});
