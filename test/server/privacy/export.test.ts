import { accountsApi } from '@core/api/accounts';
import { blocksApi } from '@core/api/blocks';
import { privacyApi } from '@core/api/privacy';
import { profileApi } from '@core/api/profile';
import { photos } from '@server/photos/tables';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { connect } from '../../support/contacts';
import { ownDataOf } from '../../support/ownData';
import { openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile({ settings: { DATABASE_CONNECTIONS: '2' } });
const startDownload = ({ token }) =>
  new Promise((resolve) =>
    get(
      server.url + privacyApi.exportFile.path,
      { headers: { authorization: `Bearer ${token}` } },
      resolve,
    ),
  );

test('contacts and notices are named as the app names them', async () => {
  const [ana, rui] = [await server.addUser(), await server.addUser({ name: 'Rui Reis' })];
  await connect(ana, rui);
  await say(server, ana, rui, 'Hi');
  expect(await ownDataOf(ana)).toMatchObject({
    connections: [{ name: 'Rui Reis' }],
    thread_members: [{ name: 'Rui Reis' }],
    notices: [{ text: 'You and Rui Reis are now connected.' }],
  });

  await ana.call(blocksApi.block, { params: rui });
  await rui.call(profileApi.update, { body: { name: 'Unblock Me' } });
  expect(JSON.stringify(await ownDataOf(ana))).not.toMatch(/unblock me/i);
});

test('a youth’s download holds no adult’s contact', async () => {
  const youth = await server.addYouth();
  const event = await openEvent(await server.addUser(), {
    name: 'Cup 912 345 678',
    ageBand: 'u18',
  });
  await event.admit(youth);
  const tables = await ownDataOf(youth);
  expect(tables.entry_players[0].event).toMatch(/^Cup/);
  expect(JSON.stringify(tables)).not.toContain('912 345 678');
});

test('readers who stall hold no connection, and the rest is read only as they go on', async () => {
  const user = await server.addUser();
  const large = randomBytes(1_000_000);
  const photo = { ownerId: user.id, small: Buffer.of(), medium: Buffer.of(), large };
  await server.act(async ({ db, now }) => {
    await db.insert(photos).values({ ...photo, createdAt: now });
    await db.execute(sql`insert into photos (owner_id, small, medium, large, created_at)
      select owner_id, small, medium, large, created_at from photos, generate_series(2, 40)`);
  });

  const stalled = await Promise.all(range(3).map(() => startDownload(user)));
  expect((await user.send(accountsApi.me)).ok).toBe(true);
  await user.call(profileApi.update, { body: { about: 'Written after the download began' } });

  const [first, ...abandoned] = stalled;
  for (const download of abandoned) download.destroy();
  const { tables } = await json(first);
  const image = `data:image/webp;base64,${large.toString('base64')}`;
  expect(tables.photos.filter((exported) => exported.image === image)).toHaveLength(40);
  expect(tables.profiles[0].about).toBe('Written after the download began');
});

test('the sixth download of a day is refused, and the app can ask beforehand', async () => {
  const user = await server.addUser();
  for (let downloads = 0; downloads < 5; downloads++) {
    await user.call(privacyApi.mayExport);
    await ownDataOf(user);
  }
  for (const route of [privacyApi.mayExport, privacyApi.exportFile])
    await expect(user.call(route)).rejects.toMatchObject({ code: 'too_many' });
});
