import { clubApi } from '@core/api/club/membership';
import { clubEventsApi } from '@core/api/club/events';
import { groupsApi } from '@core/api/club/groups';
import { healthApi } from '@core/api/club/health';
import { travelApi } from '@core/api/club/travel';
import { publishEvent } from '@server/club/events/publish';
import { deleteAccount, listDeletionWarnings } from '@server/privacy/deletion';
import { batchesOf } from '@server/privacy/treatment';
import { clubTreatments } from '@server/privacy/treatments/club';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { addMember, storeProof } from '../../support/members';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-06-01T09:00:00Z');
const day = '2027-06-01';

test('all that a member leaves in the Club is exported without its secrets, and then deleted', async () => {
  const [user, nextHost] = [await server.addUser(), await addMember(server)];
  const proof = storeProof(server);
  await user.call(clubApi.redeem, { body: { proof } });
  const { checkUrl } = await user.call(clubApi.card);
  const { consentId } = await user.call(healthApi.connect, {
    body: { storeName: 'Health Connect' },
  });
  await user.call(healthApi.sync, {
    body: { consentId, days: [{ day, steps: 9, sleepMinutes: 0, workouts: [] }] },
  });
  await user.call(travelApi.plan, { body: { cityId: CITIES.porto, firstDay: day, lastDay: day } });
  const eventId = await server.act((ctx) =>
    publishEvent(ctx, {
      title: 'Clinic',
      about: '',
      venue: 'Jamor',
      cityId: CITIES.lisbon,
      day,
      time: '20:00',
      places: 4,
    }),
  );
  await user.call(clubEventsApi.takePlace, { params: { id: eventId } });
  const group = await user.call(groupsApi.create, { body: { name: 'Sundays', about: '' } });
  await nextHost.call(groupsApi.join, { params: group });
  const theirs = await nextHost.call(groupsApi.create, { body: { name: 'Mondays', about: '' } });
  await user.call(groupsApi.join, { params: theirs });
  await nextHost.call(groupsApi.remove, { params: { ...theirs, userId: user.id } });

  const exportAll = () =>
    Promise.all(
      clubTreatments.tables.map(({ onExport }) =>
        server.act(async (ctx) => (await batchesOf(onExport(ctx, user)).next()).value ?? []),
      ),
    );
  const exported = await exportAll();
  expect(exported.map((rows) => rows.length)).toEqual(clubTreatments.tables.map(() => 1));
  for (const secret of [proof.slice(-40), checkUrl.slice(-40)])
    expect(JSON.stringify(exported)).not.toContain(secret);
  expect(await server.act((ctx) => listDeletionWarnings(ctx, user))).toContainEqual(
    expect.stringContaining('cancel the subscription'),
  );

  await server.act((ctx) => deleteAccount(ctx, user.id));
  expect((await exportAll()).flat()).toEqual([]);
  expect(await (await fetch(checkUrl)).text()).toContain('Not valid');
  expect(await nextHost.call(groupsApi.get, { params: group })).toMatchObject({
    isHost: true,
    size: 1,
  });
  // What was paid for can be restored on a new account.
  expect(await (await server.addUser()).call(clubApi.redeem, { body: { proof } })).toMatchObject({
    state: 'active',
  });
});
