import { privacyApi } from '@core/api/privacy';
import { deleteAccount, listDeletionWarnings } from '@server/privacy/deletion';
import { entryPlayers } from '@server/tournaments/tables';
import { expect, test } from 'vitest';
import { drawnEvent, guestNames, openEvent, textAt } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser();
const remove = (user) => server.act((ctx) => deleteAccount(ctx, user.id));

test('an entrant leaves open events, and concedes what is left of a running one', async () => {
  const leaver = await server.addUser({ name: 'Lea Leaver' });
  const [open, running] = [
    await openEvent(organiser),
    await openEvent(organiser, { format: 'league' }),
  ];
  await open.admit(leaver);
  await running.admit(leaver);
  await running.addGuests(guestNames(3));
  await running.draw();
  await running.enter(0, '6-0 6-0');
  expect(await (await leaver.send(privacyApi.exportData)).text()).toContain('River Open');

  await remove(leaver);
  expect(await open.get()).toMatchObject({ entries: [], entrantCount: 0 });
  expect((await running.view()).groups[0].rows).toContainEqual(
    expect.objectContaining({ name: 'Former user', won: 1, lost: 2 }),
  );
  expect(await textAt(await running.share())).not.toContain('Leaver');
});

test('the name that a guardian entered goes with the child’s account', async () => {
  const child = await server.addYouth({ name: 'Kai Leaver' });
  const event = await openEvent(organiser, { ageBand: 'u16' });
  await event.admit(child);
  await event.addGuests(['Guest']);
  await event.draw();
  await remove(child);
  expect((await event.get()).entries[0].name).toBe('Former user');
  const stored = await server.act(({ db }) => db.select().from(entryPlayers));
  expect(JSON.stringify(stored)).not.toContain('Kai');
});

test('an organiser’s unplayed events are called off, and played ones stay as a record', async () => {
  const leaver = await server.addUser();
  const [open, running] = [await openEvent(leaver), await drawnEvent(leaver, guestNames(4))];
  await running.enter(0, '6-0 6-0');
  const url = await running.share();
  expect(await server.act((ctx) => listDeletionWarnings(ctx, leaver))).toContainEqual(
    expect.stringContaining('2 unfinished events'),
  );

  await remove(leaver);
  await expect(open.get(organiser)).rejects.toMatchObject({ code: 'not_found' });
  const record = await running.get(organiser);
  expect(record).toMatchObject({
    status: 'finished',
    isCutShort: true,
    contact: null,
    organiser: null,
  });
  expect(record.draw.results[0].score.winner).toBe('a');
  expect((await fetch(url)).status).toBe(404);
});
