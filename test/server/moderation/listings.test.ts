/** What others see of an adult's courts and events while that account is barred. */
import { courtsApi } from '@core/api/courts';
import { youthApi } from '@core/api/guardians';
import { accountModerationApi as api } from '@core/api/moderationAccounts';
import { perksApi } from '@core/api/club/perks';
import { tournamentsApi } from '@core/api/tournaments';
import { expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { drawnEvent, guestNames, openEvent, textAt } from '../../support/tournaments';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const [operator, reader] = [await addOperator(server), await addMember(server)];

const act = (route, { id, birthDate }, subjectId?) =>
  operator.call(route, { params: { id, subjectId }, body: { note: 'Checked', birthDate } });
const lists = async (route, { id }) =>
  (await reader.call(route, { query: {} })).items.some((item) => item.id === id);

test.each([
  ['a suspension', (user) => act(api.suspend, user), api.restore],
  [
    'an age that the store disputes',
    (user) => user.call(youthApi.answerAgeCheck, { body: { lowerBound: 13, upperBound: 17 } }),
    api.correctBirthDate,
  ],
])('%s takes courts and open events out of sight until it is lifted', async (_, bar, lift) => {
  const owner = await server.addUser();
  const [court, draft] = [await addCourt(owner), await addCourt(owner, { isPublished: false })];
  const event = await openEvent(owner, { isPartner: true, fee: { amount: 900, currency: 'EUR' } });
  const link = await event.share();
  const sightings = async () => [
    await lists(courtsApi.list, court),
    await lists(courtsApi.pins, court),
    (await reader.send(courtsApi.get, { params: court.params })).ok,
    (await server.nobody.send(courtsApi.publicPage, { params: court.params })).ok,
    await lists(tournamentsApi.list, event),
    await lists(perksApi.tournaments, event),
    (await fetch(link)).ok,
  ];

  await bar(owner);
  expect(await sightings()).not.toContain(true);
  await act(lift, owner);
  expect(await sightings()).not.toContain(false);
  expect(await lists(courtsApi.list, draft)).toBe(false);
});

test('a suspended organiser’s draw stays, without their contact or notes', async () => {
  const organiser = await server.addUser();
  const event = await drawnEvent(organiser, guestNames(4), { about: 'Pay me at 912 345 678' });
  const link = await event.share();
  await act(api.suspend, organiser);
  for (const shown of [JSON.stringify(await event.get(reader)), await textAt(link)]) {
    expect(shown).toContain('Guest 1');
    expect(shown).not.toMatch(/912 345|river\.test/);
  }
});

test('a suspended manager’s court is handed on hidden, for its new manager to publish', async () => {
  const [manager, newManager] = [await server.addUser(), await server.addUser()];
  const court = await addCourt(manager);
  await act(api.suspend, manager);
  await act(api.handCourt, newManager, court.id);
  expect((await newManager.call(courtsApi.mine)).items).toMatchObject([{ status: 'hidden' }]);
});
