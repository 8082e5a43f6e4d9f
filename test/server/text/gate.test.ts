import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { groupsApi } from '@core/api/club/groups';
import { courtsApi } from '@core/api/courts';
import { endpoint } from '@core/api/endpoint';
import { moderationApi } from '@core/api/moderation';
import { profileApi } from '@core/api/profile';
import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import { mountRoute, route } from '@server/http/route';
import { deleteAccount } from '@server/privacy/deletion';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { seenBy, singles } from '../../support/invites';
import { addMember } from '../../support/members';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { eventForm, openEvent } from '../../support/tournaments';
import { addCourt, plainPicture, uploadPhoto } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const operator = await addOperator(server);

async function report(reporter, api, params) {
  await reporter.call(api.report, { params, body: { reason: 'abuse' } });
  const { items } = await operator.call(moderationApi.queue);
  const cases = await Promise.all(
    items.map(({ id }) => operator.call(moderationApi.report, { params: { id } })),
  );
  return cases.find(({ subjectId }) => subjectId === params.id)!;
}

test('a route whose reply has undeclared text can’t be mounted', () => {
  const reply = z.object({ items: z.array(z.object({ motto: z.string().nullable() })) });
  const contract = endpoint({
    method: 'GET',
    path: '/mottos',
    summary: '',
    access: 'active',
    topics: [],
    reply,
  });
  expect(() =>
    mountRoute(
      fastify(),
      {} as never,
      route(contract, async () => ({ items: [] })),
    ),
  ).toThrow('GET /mottos must say who may read .items.*.motto');
});

test('real addresses and dates are taken, and a youth reads the address whole', async () => {
  const written = {
    address: 'Rua de Cedofeita, 22 - 4050-174 Porto',
    about: 'Saison 01.04.2027 - 30.09.2027',
  };
  const { params } = await addCourt(await server.addUser(), written);
  const youth = await server.addYouth();
  expect(await youth.call(courtsApi.get, { params })).toMatchObject({ ...written, about: '' });
  expect(await youth.guardian.call(courtsApi.get, { params })).toMatchObject(written);
});

test('a child gets a court’s number and a guest’s initials, and their guardian and an operator the rest', async () => {
  const [organiser, youth] = [await server.addUser(), await server.addYouth()];
  const event = await openEvent(organiser, {
    ageBand: 'u16',
    format: 'knockout',
    name: 'DM @coach',
  });
  await event.admit(youth);
  await event.addGuests(['Text Me']);
  await event.draw();
  const court = 'Court 2, message me on 912 345 678';
  const start = { day: eventForm().startDay, time: '10:00' };
  await organiser.call(drawsApi.book, { params: { id: event.id, no: 0 }, body: { court, start } });

  expect(await event.get(youth)).toMatchObject({
    name: 'DM •••',
    entries: [{ name: 'Yan Youth' }, { name: 'T.M.' }],
    draw: { bookings: [{ court: 'Court 2' }] },
  });
  expect((await noticesOf(youth))[0]).toMatch(/^Your match in an event: \S+, Court 2\.$/);
  expect((await noticesOf(youth.guardian))[0]).toContain(court);
  const { excerpt, concernsYouth } = await report(youth.guardian, tournamentsApi, event.params);
  expect(excerpt.split('\n')).toEqual(expect.arrayContaining([court, 'Text Me']));
  expect(concernsYouth).toBe(true);
});

test('across a block, names stay as long as they don’t change', async () => {
  const [manager, player] = [await server.addUser({ name: 'Max Manager' }), await server.addUser()];
  const { params, body } = await addCourt(manager, { name: 'Jamor', about: 'Six courts' });
  await player.call(blocksApi.block, { params: manager });
  const seen = () => player.call(courtsApi.get, { params });
  expect(await seen()).toMatchObject({
    name: 'Jamor',
    address: body.address,
    about: '',
    contact: null,
  });

  await manager.call(courtsApi.update, { params, body: { ...body, name: 'Unblock me' } });
  await manager.call(profileApi.update, { body: { name: 'Unblock Me' } });
  expect(await seen()).toMatchObject({ name: 'A court', address: body.address });
  expect((await player.call(blocksApi.list)).items).toMatchObject([{ name: 'Max Manager' }]);
});

test('across a block, only the earlier photos of a player or court show', async () => {
  const [manager, player] = [await server.addUser(), await server.addUser()];
  const base64 = (await plainPicture().jpeg().toBuffer()).toString('base64');
  await manager.call(profileApi.setPhoto, { body: { base64 } });
  const earlier = await uploadPhoto(manager);
  const { params, body } = await addCourt(manager, { photoIds: [earlier] });
  await player.call(blocksApi.block, { params: manager });
  const portrait = async () => (await player.call(blocksApi.list)).items[0].photoId;
  expect(await portrait()).not.toBeNull();

  await manager.call(profileApi.setPhoto, { body: { base64 } });
  const photoIds = [await uploadPhoto(manager), earlier];
  await manager.call(courtsApi.update, { params, body: { ...body, photoIds } });
  expect(await portrait()).toBeNull();
  expect(await player.call(courtsApi.get, { params })).toMatchObject({
    coverId: null,
    photoIds: [earlier],
  });
});

test('a blocked organiser’s event isn’t listed, and calling it off doesn’t deliver its new name', async () => {
  const [organiser, player] = [await server.addUser(), await server.addUser()];
  const { id, params, admit } = await openEvent(organiser);
  await admit(player);
  const isListed = async () =>
    (await player.call(tournamentsApi.list, { query: { status: 'open' } })).items.some(
      (event) => event.id === id,
    );
  expect(await isListed()).toBe(true);
  await player.call(blocksApi.block, { params: organiser });
  expect(await isListed()).toBe(false);

  await organiser.call(tournamentsApi.update, { params, body: eventForm({ name: 'Unblock me' }) });
  await organiser.call(tournamentsApi.remove, { params });
  expect((await noticesOf(player))[0]).toBe('An event was called off.');
});

test('a group’s words stay its writer’s after it has a new host', async () => {
  const [host, heir, player] = await Promise.all([1, 2, 3].map(() => addMember(server)));
  const params = await host.call(groupsApi.create, { body: { name: 'Sundays', about: '' } });
  for (const member of [heir, player]) await member.call(groupsApi.join, { params });
  await player.call(blocksApi.block, { params: host });
  await host.call(groupsApi.edit, { params, body: { name: 'Unblock me', about: 'Or else' } });
  await host.call(groupsApi.leave, { params });
  const seen = () => player.call(groupsApi.get, { params });
  expect(await seen()).toMatchObject({ name: 'A group', about: '' });
  expect((await report(heir, groupsApi, params)).accused).toMatchObject({ id: host.id });
  await server.act((ctx) => deleteAccount(ctx, host.id));
  expect(await heir.call(groupsApi.get, { params })).toMatchObject({ about: '' });

  await heir.call(groupsApi.edit, { params, body: { name: 'Sundays', about: 'At nine' } });
  expect(await seen()).toMatchObject({ name: 'Sundays', about: 'At nine' });
});

test.each(['remove', 'leave'] as const)(
  'a blocked host’s “%s” alerts no blocker',
  async (action) => {
    const [host, player] = [await addMember(server), await addMember(server)];
    const group = await host.call(groupsApi.create, { body: { name: action, about: '' } });
    await player.call(groupsApi.join, { params: group });
    await player.call(blocksApi.block, { params: host });
    const before = await noticesOf(player);
    await host.call(groupsApi[action], { params: { ...group, userId: player.id } });
    expect(await noticesOf(player)).toEqual(before);
  },
);

test('removing a proposal takes its note and calls its match off', async () => {
  const [sender, child] = [await server.addYouth(), await server.addYouth()];
  const body = { ...singles(), opponentIds: [child.id], note: 'A threat' };
  const message = await sender.call(chatApi.propose, { params: child, body });
  const { id, excerpt } = await report(child, chatApi, message);
  expect(excerpt).toBe('A threat');
  await operator.call(moderationApi.removeContent, { params: { id }, body: { note: 'Abuse' } });
  expect(await seenBy(child, { id: message.inviteId })).toMatchObject({
    note: '',
    isCancelled: true,
  });
});

test('a report keeps a photo that was replaced, until it closes', async () => {
  const manager = await server.addUser();
  const photoId = await uploadPhoto(manager);
  const { params, body } = await addCourt(manager, { photoIds: [photoId] });
  const { id, photoIds } = await report(await server.addUser(), courtsApi, params);
  await manager.call(courtsApi.update, {
    params,
    body: { ...body, name: 'Innocent', photoIds: [] },
  });
  const statusOfCopy = async () =>
    (await operator.send(moderationApi.reportedPhoto, { params: { id, photoId } })).status;

  expect([photoIds, await statusOfCopy()]).toEqual([[photoId], 200]);
  expect((await operator.call(moderationApi.report, { params: { id } })).context).toMatchObject([
    { label: 'Now', text: expect.stringContaining('Innocent') },
  ]);
  await operator.call(moderationApi.closeReport, { params: { id }, body: { note: 'Mended' } });
  expect(await statusOfCopy()).toBe(404);
});
