/** A parent and their child use every area, sign all that they write, and leave. */
import { accountsApi } from '@core/api/accounts';
import { guardianApi, youthApi } from '@core/api/guardians';
import { historyApi } from '@core/api/matchHistory';
import { moderationApi } from '@core/api/moderation';
import { privacyApi } from '@core/api/privacy';
import { smtpMailer } from '@server/delivery/mail';
import { updateProfile } from '@server/players/profile';
import { TREATMENTS } from '@server/privacy/treatments';
import { getTableName, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { openMailServer, reply } from '../../support/mailServer';
import { pointsOf } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';
import { enjoyTheClub, manageAndOrganise, playAndTalk } from './useEveryArea';

// Every mail is put off, so its job stays queued with the refusal.
const smtp = await openMailServer({ atRecipient: (to) => reply(450, `<${to}>: no such user`) });
afterAll(smtp.close);
const mailer = smtpMailer(smtp.url, 'hello@letcord.test');
const server = await serverForFile({ parts: { mailer }, settings: { LOG_LEVEL: 'silent' } });
const town = { server, operator: await addOperator(server), organiser: await server.addUser() };

const parent = await server.addUser({ name: 'Zuleika Quarterstaff', email: 'zq@leaving.example' });
const child = {
  ...(await server.addUser({
    name: 'Ximeno Vandersloot',
    email: 'xv@going.example',
    age: 15,
    guardian: parent,
  })),
  guardian: parent,
};
await server.addUser({ age: 13, guardianEmail: 'zq+second@leaving.example' });
const [friend, youngFriend] = [await addMember(server), await server.addYouth()];

const adultEvent = await playAndTalk(town, parent, friend);
await manageAndOrganise(town, parent, friend);
await enjoyTheClub(town, parent, friend);
const youthEvent = await playAndTalk(town, child, youngFriend);
await child.call(youthApi.askGuardian, {
  body: { subject: 'tournament', subjectId: youthEvent.id },
});

/** Every table of every schema, the job queue's included, in which a row matches. */
function tablesHolding(pattern: string) {
  return server.act(async ({ db }) => {
    const { rows } =
      await db.execute(sql`select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`);
    const holding = [];
    for (const { name } of rows) {
      const found = await db.execute(
        sql`select from ${sql.raw(name)} as stored where stored::text ~* ${pattern} limit 1`,
      );
      if (found.rowCount) holding.push(name);
    }
    return holding;
  });
}

test('the two downloads hold every table that exports, and no secret or placeholder', async () => {
  const downloads = await Promise.all([parent, child].map(ownDataOf));
  const exporting = TREATMENTS.flatMap(({ tables }) => tables)
    .filter(({ onExport }) => typeof onExport === 'function')
    .map(({ table }) => getTableName(table));
  const used = downloads.flatMap(Object.keys);
  expect(difference(exporting, used), 'Use these tables in useEveryArea.ts').toEqual([]);
  expect(JSON.stringify(downloads)).not.toMatch(
    new RegExp(['argon2', '\\{\\w+\\}', friend.email, youngFriend.email].join('|')),
  );
});

test.each([
  ['the child', child, youngFriend, youthEvent, guardianApi.deleteChild],
  ['the parent', parent, friend, adultEvent, privacyApi.deleteAccount],
])(
  'no table holds the name or address of %s afterwards',
  async (_, user, opponent, event, route) => {
    const traces = [...user.name.split(' '), user.email.split('@')[1]].join('|');
    await server.jobsDone();
    expect(await tablesHolding('no such user')).toEqual(['graphile_worker._private_jobs']);
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining(['public.messages', 'public.reports', 'public.users']),
    );

    await parent.call(route, { params: { id: user.id }, body: { password: DEMO_PASSWORD } });
    expect(await tablesHolding(traces)).toEqual([]);

    await expect(user.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
    expect(await pointsOf([opponent])).toEqual([35]);
    const confirmed = (await opponent.call(historyApi.list)).items.filter(
      ({ status }) => status === 'confirmed',
    );
    expect(confirmed).toMatchObject(
      Array(2).fill({ opponents: [{ id: null, name: 'Former user' }] }),
    );
    expect((await event.get()).entries.map(({ name }) => name)).toContain('Former user');
    expect((await server.addUser({ email: user.email })).id).not.toBe(user.id);
  },
);

test('what a request under way writes after the deletion is cleared too', async () => {
  const queue = () => town.operator.call(moderationApi.queue);
  const reported = await queue();
  await server.act((ctx) => updateProfile(ctx, parent, { name: parent.name }));
  expect(await tablesHolding('Zuleika')).toEqual(['public.users']);

  await server.act(({ db }) =>
    db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
    ),
  );
  await expect.poll(() => tablesHolding('Zuleika'), { interval: 500 }).toEqual([]);
  expect(await queue()).toEqual(reported);
});
