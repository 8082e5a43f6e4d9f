import { invitesApi } from '@core/api/invites';
import { range } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { boxOf, unseenNotices } from '../../support/contacts';
import {
  agree,
  anaAndMarta,
  answer,
  inHours,
  invite,
  propose,
  scheduleOf,
  seenBy,
  withdraw,
} from '../../support/invites';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const conflict = { code: 'conflict' };
afterEach(() => server.clock.set(new Date()));

test('an accepted invite is on both schedules until two hours after its start', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await invite(ana, marta);
  expect(await unseenNotices(marta)).toEqual(['Ana Silva invited you to play on ….']);
  expect(await scheduleOf(ana)).toEqual([]);
  await expect(answer(ana, sent, 'accepted')).rejects.toMatchObject(conflict);

  await answer(marta, sent, 'accepted');
  await answer(marta, sent, 'accepted');
  expect(await unseenNotices(ana)).toEqual(['Marta Reis accepted the match on ….']);
  server.clock.set(sent.startsAt);
  server.clock.advance({ minutes: 119 });
  expect([await scheduleOf(ana), await scheduleOf(marta)]).toEqual([[sent.id], [sent.id]]);
  await expect(withdraw(ana, sent)).rejects.toMatchObject(conflict);
  server.clock.advance({ minutes: 2 });
  expect(await scheduleOf(ana)).toEqual([]);
});

test('an unanswered invite expires at its start, with no job', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await invite(ana, marta);
  server.clock.set(sent.startsAt);
  expect((await seenBy(ana, sent)).status).toBe('expired');
  await expect(answer(marta, sent, 'accepted')).rejects.toMatchObject(conflict);
});

test('a declined invite is closed for both', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await invite(ana, marta);
  await answer(marta, sent, 'declined');
  expect((await seenBy(ana, sent)).status).toBe('declined');
  await expect(answer(marta, sent, 'accepted')).rejects.toMatchObject(conflict);
  await expect(propose(ana, sent, { startsAt: inHours(60) })).rejects.toMatchObject(conflict);
});

test('either side may cancel an agreed match', async () => {
  const [ana, marta] = await anaAndMarta(server);
  for (const [player, other] of [
    [ana, marta],
    [marta, ana],
  ]) {
    const sent = await agree(ana, marta);
    await withdraw(player, sent);
    expect((await seenBy(other, sent)).status).toBe('cancelled');
    expect(await scheduleOf(other)).toEqual([]);
    expect((await unseenNotices(other))[0]).toBe(`${player.name} cancelled the match on ….`);
  }
});

test('another time turns an unanswered invite round, and only the time seen can be accepted', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await invite(ana, marta);
  await expect(propose(marta, sent, { startsAt: sent.startsAt })).rejects.toMatchObject({
    field: 'startsAt',
  });
  const startsAt = inHours(55);
  await propose(marta, sent, { startsAt });
  expect(await scheduleOf(ana)).toEqual([]);
  expect(await boxOf(marta, 'sent')).toMatchObject([{ id: sent.id }]);
  const [{ invite: moved }] = await boxOf(ana, 'received');
  expect(moved).toMatchObject({ id: sent.id, startsAt, me: { answer: 'waiting' } });

  await expect(answer(ana, sent, 'accepted')).rejects.toMatchObject(conflict);
  await answer(ana, moved, 'accepted');
  expect(await scheduleOf(marta)).toEqual([sent.id]);
});

test('a yes that races a new time never agrees to the new one', async () => {
  const [ana, marta] = await anaAndMarta(server);
  for (const round of range(6)) {
    const sent = await invite(ana, marta);
    const moves = [
      () => answer(marta, sent, 'accepted'),
      () => propose(ana, sent, { startsAt: inHours(80) }),
    ];
    await Promise.allSettled((round % 2 ? moves : moves.toReversed()).map((move) => move()));
    const { version, startsAt, status } = await seenBy(marta, sent);
    expect([version, status]).toEqual([2, startsAt === sent.startsAt ? 'accepted' : 'sent']);
  }
});

test('doubles goes on without someone who declines, and the host fills their place', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const [rui, ines, hugo] = await Promise.all(
    ['Rui', 'Inês', 'Hugo'].map((name) => server.addUser({ name })),
  );
  const sent = await agree(ana, marta, {
    discipline: 'doubles',
    opponentIds: [marta.id, rui.id],
    partnerId: ines.id,
  });
  const add = (host, { id }) =>
    host.call(invitesApi.addPlayer, { params: sent, body: { playerId: id } });
  expect([await scheduleOf(marta), await scheduleOf(rui)]).toEqual([[sent.id], []]);
  await expect(add(ana, hugo)).rejects.toMatchObject(conflict);

  await answer(ines, sent, 'declined');
  await expect(add(marta, hugo)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(add(ana, marta)).rejects.toMatchObject(conflict);
  await add(ana, hugo);
  await answer(hugo, sent, 'accepted');
  await withdraw(marta, sent);
  expect(await seenBy(ana, sent)).toMatchObject({
    status: 'accepted',
    others: [
      { name: 'Hugo', side: 'a', answer: 'accepted' },
      { name: 'Inês', answer: 'declined' },
      { name: 'Marta Reis', answer: 'declined' },
      { name: 'Rui', side: 'b', answer: 'waiting' },
    ],
  });

  await propose(ana, sent, { startsAt: inHours(90) });
  expect((await seenBy(ines, sent)).proposal).toBeNull();
  await answer(hugo, await seenBy(hugo, sent), 'accepted');
  await expect(seenBy(ines, sent)).rejects.toMatchObject({ code: 'not_found' });
});
