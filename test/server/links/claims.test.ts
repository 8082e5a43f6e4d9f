import { linksApi } from '@core/api/links';
import { historyApi } from '@core/api/matchHistory';
import { noticesApi } from '@core/api/notices';
import { entriesApi } from '@core/api/tournamentEntries';
import { PARTNER_POSITION } from '@core/links';
import { dayIn, daysAfter } from '@core/time';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { follow, linkTo, previewFor } from '../../support/links';
import { confirm, dispute, logWin, matchOf, pointsOf } from '../../support/matches';
import { addCategory, drawnEvent, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const people = (count: number) =>
  Promise.all(Array.from({ length: count }, () => server.addUser()));
const resultsOf = async (player) => (await player.call(historyApi.list, { query: {} })).items;
const againstGuest = { opponents: [{ guest: 'Rui Neves' }] };
const today = () => dayIn('Europe/Lisbon', new Date());
const league = () => ({ format: 'league' as const, startDay: today() });
const DEAD = 'This link no longer works';

test('a guest claims a result once, and it counts when they confirm it', async () => {
  const [ana, ...others] = await people(3);
  const id = await logWin(ana, [], againstGuest);
  const link = await linkTo(ana, 'result', { id });
  expect(link.preview.what).toBe('Tennis singles · 3-6 4-6');
  const tries = await Promise.allSettled(others.map((player) => follow(player, link)));
  const [rui, late] = tries[0].status === 'fulfilled' ? others : others.toReversed();
  await expect(matchOf(late, id)).rejects.toThrow();
  await expect(previewFor(late, link)).rejects.toThrow(DEAD);
  expect((await previewFor(rui, link)).opensId).toBe(id);

  expect(await matchOf(rui, id)).toMatchObject({ status: 'pending', isMyTurn: true });
  expect(await pointsOf([ana, rui])).toEqual([0, 0]);
  await confirm(rui, id, 2);
  expect(await pointsOf([ana, rui])).toEqual([30, 5]);
});

test.each([
  ['confirmed', confirm, 'pending'],
  ['disputed', dispute, 'disputed'],
])('a partner’s claim of a %s result gives no points by itself', async (_, answer, status) => {
  const [ana, rui, eva, gil] = await people(4);
  const id = await logWin(ana, [eva, gil], { partner: { guest: 'Rui' } });
  await answer(eva, id);
  await follow(rui, await linkTo(ana, 'result', { id }, PARTNER_POSITION));
  expect(await matchOf(rui, id)).toMatchObject({ status, steps: [], points: null });
});

test('a claim makes no second copy of a match', async () => {
  const [ana, rui] = await people(2);
  const link = await linkTo(ana, 'result', { id: await logWin(ana, [], againstGuest) });
  await logWin(rui, ana, { score: '3-6 4-6' });
  await expect(follow(rui, link)).rejects.toThrow('already in your history');
});

test('a claim asks about the same result of a day close by', async () => {
  const [ana, rui] = await people(2);
  const link = await linkTo(ana, 'result', { id: await logWin(ana, [], againstGuest) });
  await logWin(rui, ana, { score: '3-6 4-6', playedOn: '2024-05-02' });
  await expect(follow(rui, link)).rejects.toThrow(/3-6 4-6 .* Is this the same match/);
  await expect(follow(rui, link, { isSameMatch: true })).rejects.toThrow('already in your history');
  await follow(rui, link, { isSameMatch: false });
  expect(await resultsOf(rui)).toHaveLength(2);
});

test('one account that follows two guests’ links at once gets one place', async () => {
  const [ana, eva, rui] = await people(3);
  const opponents = [{ guest: 'Rui' }, { guest: 'Gil' }];
  const id = await logWin(ana, [], { partner: { userId: eva.id }, opponents });
  const both = await Promise.all([0, 1].map((at) => linkTo(ana, 'result', { id }, at)));
  await Promise.all(both.map((link) => follow(rui, link)));
  expect((await matchOf(ana, id)).opponents.filter(({ isGuest }) => isGuest)).toHaveLength(1);
});

test.each([
  [2, undefined, 1],
  [10, true, 1],
  [10, false, 2],
])(
  'a claim in a draw finds the players’ own log of %i days before (the same match: %s)',
  async (days, isSameMatch, count) => {
    const [organiser, ana, rui] = await people(3);
    const event = await openEvent(organiser, league());
    await event.admit(ana);
    await event.addGuests(['Rui Neves', 'Eva Lima']);
    await event.draw();
    const { entryId } = await event.entryOf(ana);
    const { no, a, b } = (await event.view()).fixtures.find((one) =>
      [one.a.id, one.b.id].includes(entryId),
    )!;
    await event.enter(no, a.id === entryId ? '6-3 6-4' : '3-6 4-6');
    await confirm(rui, await logWin(ana, rui, { playedOn: daysAfter(today(), -days) }));
    const link = await linkTo(organiser, 'draw', a.id === entryId ? b : a);
    if (isSameMatch !== undefined)
      await expect(follow(rui, link)).rejects.toMatchObject({ field: 'isSameMatch' });
    await follow(rui, link, { isSameMatch });
    expect(await resultsOf(rui)).toHaveLength(count);
    expect(await resultsOf(ana)).toHaveLength(count);
  },
);

test('a guest claims a place in a draw, with its results against accounts and guests', async () => {
  const [organiser, ana, rui] = await people(3);
  const event = await openEvent(organiser, league());
  await event.admit(ana);
  await event.addGuests(['Rui Neves', 'Eva Lima']);
  await event.draw();
  for (const { no } of (await event.view()).fixtures) await event.enter(no, '6-1 6-1');
  const guest = (await event.get()).entries.find(({ name }) => name === 'Rui Neves')!;
  const link = await linkTo(organiser, 'draw', guest);
  await expect(follow(ana, link)).rejects.toThrow('only be entered once');
  await follow(rui, link);

  expect((await event.entryOf(rui)).entryId).toBe(guest.id);
  const results = await resultsOf(rui);
  expect(results).toMatchObject(Array(2).fill({ status: 'pending', isMyTurn: true }));
  expect(await resultsOf(ana)).toHaveLength(2);
  await confirm(rui, results.find(({ opponents }) => opponents[0].id === ana.id).id, 2);
  expect((await pointsOf([ana, rui])).toSorted()).toEqual([30, 5]);
});

test.each([0, 1])(
  'a result that an event took over from side %i’s log is claimed in place',
  async (side) => {
    const [organiser, ana, rui] = await people(3);
    const event = await openEvent(organiser, { ...league(), isTwiceRound: true });
    await event.admit(ana);
    await event.addGuests(['Rui Neves', 'Eva Lima']);
    await event.draw();
    const { entryId } = await event.entryOf(ana);
    const { no, a, b } = (await event.view()).fixtures.find(
      (one) => [one.a, one.b][side].id === entryId,
    )!;
    const guest = (await event.get()).entries.find(({ id }) => id === [b, a][side].id)!;
    const id = await logWin(ana, [], { opponents: [{ guest: guest.name }], playedOn: today() });
    await event.enter(no, side ? '3-6 4-6' : '6-3 6-4');
    await follow(rui, await linkTo(organiser, 'draw', guest));
    const claimed = [{ id, opponents: [{ id: ana.id }], score: { winner: 'b' } }];
    expect(await resultsOf(rui)).toMatchObject(claimed);
    await event.enter(no, null);
    expect(await resultsOf(rui)).toMatchObject(claimed);
  },
);

test('one link claims a guest in all their categories', async () => {
  const [organiser, rui] = await people(2);
  const singles = await openEvent(organiser);
  await singles.addGuests(['Rui Neves']);
  const doubles = await addCategory(organiser, singles, {
    categoryName: 'Pairs',
    discipline: 'doubles',
  });
  await doubles.addGuests(['Eva Lima / Rui Neves']);
  await follow(rui, await linkTo(organiser, 'draw', (await singles.get()).entries[0]));
  expect((await doubles.get()).entries[0].players).toMatchObject([
    { isGuest: true },
    { id: rui.id },
  ]);
});

test.each(['blocked partner', 'request', 'own entry'])(
  'a claim leaves the guest in a category with a %s',
  async (obstacle) => {
    const [organiser, eva, rui] = await people(3);
    const singles = await openEvent(organiser);
    await singles.addGuests(['Rui Neves']);
    const doubles = await addCategory(organiser, singles, {
      categoryName: 'Pairs',
      discipline: 'doubles',
    });
    const ask = (player, name) =>
      player.call(entriesApi.join, { params: doubles.params, body: { partner: { name } } });
    await ask(eva, 'Rui Neves');
    const params = await doubles.entryOf(eva);
    if (obstacle !== 'request') await organiser.call(entriesApi.accept, { params });
    if (obstacle === 'blocked partner') await addBlock(server, rui, eva);
    if (obstacle === 'own entry') await ask(rui, 'Gil Sá');

    await follow(rui, await linkTo(organiser, 'draw', (await singles.get()).entries[0]));
    expect((await singles.get()).entries[0].players).toMatchObject([{ id: rui.id }]);
    const pair = (await doubles.get()).entries.find(({ id }) => id === params.entryId)!;
    expect(pair.players[1].isGuest).toBe(true);
  },
);

test('renaming a guest ends their link', async () => {
  const [organiser, rui] = await people(2);
  const event = await drawnEvent(organiser, ['Rui Neves', 'Eva Lima', 'Gil Sá'], league());
  const [guest] = (await event.get()).entries;
  const old = await linkTo(organiser, 'draw', guest);
  await organiser.call(entriesApi.renameGuest, {
    params: { id: event.id, entryId: guest.id },
    body: { seat: 0, name: 'Someone Else' },
  });
  await expect(follow(rui, old)).rejects.toThrow(DEAD);
  expect((await linkTo(organiser, 'draw', guest)).code).not.toBe(old.code);
});

test('an organiser matches a pasted name to an account, which invites it', async () => {
  const [organiser, other] = await people(2);
  const [ines, blocker] = await Promise.all(
    [1, 2].map(() => server.addUser({ name: 'Inês Brandão' })),
  );
  await server.addYouth({ name: 'Inês Brandão' });
  await addBlock(server, blocker, organiser);
  const event = await openEvent(organiser);
  await event.addGuests(['INES BRANDAO']);
  const guestOf = async () => (await organiser.call(linksApi.guests, event)).items[0];
  const { namesakes, entryId } = await guestOf();
  expect(namesakes.map(({ id }) => id)).toEqual([ines.id]);

  const send = async ({ id: playerId }) => {
    const params = await linkTo(organiser, 'draw', { id: entryId });
    await organiser.call(linksApi.send, { params, body: { playerId } });
    return linkTo(organiser, 'draw', { id: entryId });
  };
  await expect(send(blocker)).rejects.toThrow();
  const mistaken = await send(other);
  const link = await send(ines);
  await expect(follow(other, mistaken)).rejects.toThrow(DEAD);
  expect((await other.call(noticesApi.unseen)).items).toEqual([]);
  expect((await ines.call(noticesApi.unseen)).items).toMatchObject([
    { link: `/join/${link.code}` },
  ]);
  expect((await guestOf()).invited?.id).toBe(ines.id);

  await follow(ines, link);
  expect((await event.get(ines)).entries).toMatchObject([{ isMine: true, state: 'in' }]);
});
