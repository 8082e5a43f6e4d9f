import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import { expect, test } from 'vitest';
import { orderDesk } from '../../support/orderOfPlay';
import { drawnEvent, eventForm, guestNames, openEvent, textAt } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';

// Lisbon's clocks show UTC in winter.
const server = await serverAt('2027-02-01T10:00:00Z');
const [day, sunday] = ['2027-02-06', '2027-02-07'];
const KNOCKOUT = { format: 'knockout', startDay: day, endDay: day } as const;

/** Ana plays Di and Bo plays Cy, and then the winners meet. */
async function knockoutOfFour() {
  const organiser = await server.addUser();
  const players = await Promise.all(
    ['Ana Simões', 'Bo', 'Cy', 'Di'].map((name) => server.addUser({ name })),
  );
  const event = await openEvent(organiser, KNOCKOUT);
  await event.admit(...players);
  await event.draw();
  const desk = orderDesk(organiser, event.id, [day]);
  const counts = () =>
    Promise.all(players.map(async (player) => (await server.noticesOf(player)).length));
  return {
    organiser,
    event,
    desk,
    slots: async () =>
      (await desk.fixtures()).map(
        ({ startsAt, court }) =>
          `${startsAt && new Date(startsAt).toISOString().slice(8, 16)} ${court}`,
      ),
    move: (no, time, more = {}) =>
      desk.change({ kind: 'move', categoryId: event.id, no, court: 'Court 2', day, time, ...more }),
    async toldBy(deed) {
      const before = await counts();
      await deed();
      return (await counts()).map((count, at) => count - before[at]);
    },
  };
}

test('one press books every match, and tells each player once', async () => {
  const { desk, slots, toldBy } = await knockoutOfFour();
  expect(await toldBy(desk.plan)).toEqual([1, 1, 1, 1]);
  expect(await slots()).toEqual(['06T09:00 Court 1', '06T09:00 Court 2', '06T10:30 Court 1']);
  expect(await toldBy(desk.plan)).toEqual([0, 0, 0, 0]);
});

test('a plan that doesn’t fit saves nothing, and says what would fit', async () => {
  const { desk } = await knockoutOfFour();
  const { shortfall } = await desk.plan({ days: [{ day, from: '09:00', to: '11:10' }] });
  expect(shortfall).toEqual({
    minutesOver: 20,
    matchesOver: 1,
    courts: null,
    matchMinutes: 50,
    restMinutes: 10,
  });
  expect((await desk.get()).settings).toBeNull();
});

test('a moved match stays put, and moves others only when asked to', async () => {
  const { desk, slots, move, toldBy } = await knockoutOfFour();
  await desk.plan();
  await expect(move(0, '09:30')).rejects.toThrow('isn’t free');
  await expect(move(2, '10:00')).rejects.toThrow('can’t be played then');
  expect(await move(0, '14:00')).toEqual({ isSaved: false, moved: 2 });
  expect(await toldBy(() => move(0, '14:00', { movesOthers: true }))).toEqual([1, 0, 0, 1]);
  await desk.plan({ restMinutes: 0 });
  expect(await slots()).toEqual([
    '06T14:00 Court 2',
    expect.stringMatching('T09:00'),
    expect.stringMatching('T15:00'),
  ]);
});

test('a closed court moves its matches, and only their players are told', async () => {
  const { desk, slots, toldBy } = await knockoutOfFour();
  await desk.plan();
  const close = (court) => desk.change({ kind: 'close', day, court, isClosed: true });
  expect(await toldBy(() => close('Court 1'))).toEqual([1, 0, 0, 1]);
  expect(await slots()).toEqual(['06T10:00 Court 2', '06T09:00 Court 2', '06T11:30 Court 2']);
  await expect(close('Court 2')).rejects.toThrow('3 matches would be left');
});

test('running late moves what hasn’t started, and not from a stale screen', async () => {
  const { desk, slots, toldBy } = await knockoutOfFour();
  await desk.plan();
  const late = (version?) => desk.change({ kind: 'late', day, minutes: 30 }, version);
  expect(await toldBy(() => late(1))).toEqual([1, 1, 1, 1]);
  await expect(late(1)).rejects.toMatchObject({ field: 'version' });
  server.clock.set(`${day}T09:45Z`);
  expect(await toldBy(late)).toEqual([0, 0, 0, 0]);
  expect(await slots()).toEqual(['06T09:30 Court 1', '06T09:30 Court 2', '06T11:30 Court 1']);
});

test('a screen from before a redraw can move no match', async () => {
  const { event, desk } = await knockoutOfFour();
  await desk.plan();
  const { version } = await desk.get();
  await event.draw();
  const slot = { court: 'Court 2', day, time: '18:00' };
  const move = (seen) => desk.change({ kind: 'move', categoryId: event.id, no: 0, ...slot }, seen);
  await expect(move(version)).rejects.toMatchObject({ code: 'conflict', field: 'version' });
  await expect(move((await desk.get()).version)).resolves.toHaveProperty('moved');
});

const overTwoDays = {
  days: [
    { day, from: '09:00', to: '11:00' },
    { day: sunday, from: '09:00', to: '11:00' },
  ],
};

test('a late start tomorrow moves none of today’s matches', async () => {
  const { desk, slots } = await knockoutOfFour();
  await desk.plan({ ...overTwoDays, courts: ['Court 1'] });
  const before = await slots();
  server.clock.set(`${day}T09:30Z`);
  await desk.change({ kind: 'late', day: sunday, minutes: 30 });
  expect(await slots()).toEqual(before.with(2, '07T09:30 Court 1'));
});

test('a match booked for a time alone keeps it, and gets a court', async () => {
  const { organiser, event, desk, slots } = await knockoutOfFour();
  const book = (no, time) =>
    organiser.call(drawsApi.book, {
      params: { id: event.id, no },
      body: { court: '', start: { day, time } },
    });
  await book(2, '17:00');
  await desk.plan();
  const planned = await slots();
  expect(planned[2]).toBe('06T17:00 Court 1');
  await book(1, '09:00');
  expect((await desk.get()).unplaced).toEqual([`${event.id}/1`]);
  await desk.change({ kind: 'fit' });
  expect(await slots()).toEqual(planned);
});

test('a match played early doesn’t take its slot back when its time comes', async () => {
  const { event, desk, slots } = await knockoutOfFour();
  await desk.plan();
  await event.enter(0, '6-1 6-1');
  await event.enter(1, '6-1 6-1');
  await desk.plan({ days: [{ day, from: '09:30', to: '21:00' }] });
  server.clock.set(`${day}T09:10Z`);
  expect(await slots()).toEqual(['null ', 'null ', '06T09:30 Court 1']);
  expect((await desk.get()).clashing).toEqual([]);
});

test('the event’s dates go on holding its planned matches', async () => {
  const { organiser, event, desk } = await knockoutOfFour();
  await desk.plan(overTwoDays);
  const holdOn = (only) =>
    organiser.call(tournamentsApi.update, {
      params: event.params,
      body: eventForm({ ...KNOCKOUT, startDay: only, endDay: only }),
    });
  await expect(holdOn(day)).rejects.toMatchObject({ field: 'endDay' });
  await holdOn(sunday);
  expect((await event.get()).endDay).toBe('2027-02-08');
});

test('a youth event’s courts must be told apart by their numbers', async () => {
  const organiser = await server.addUser();
  const event = await drawnEvent(organiser, guestNames(4), { ...KNOCKOUT, ageBand: 'u14' });
  const { plan } = orderDesk(organiser, event.id, [day]);
  for (const other of ['Centre', 'Hard 1']) {
    await expect(plan({ courts: ['Clay 1', other] })).rejects.toMatchObject({ field: 'courts' });
  }
  await plan({ courts: ['Clay 1', 'Hard 2'] });
  expect(await textAt(await event.share())).toContain('<th>Court 1</th><th>Court 2</th>');
});

test('after a day of rain, what has no result is planned for the next', async () => {
  const { event, desk, slots } = await knockoutOfFour();
  await desk.plan();
  server.clock.set(`${day}T22:00Z`);
  await event.enter(0, '6-1 6-1');
  await desk.plan({ days: [{ day: sunday, from: '10:00', to: '18:00' }], replansOverdue: true });
  expect(await slots()).toEqual(['06T09:00 Court 1', '07T10:00 Court 1', '07T11:30 Court 1']);
  expect((await event.get()).endDay).toBe(sunday);
});

test('a clash booked by hand is shown and can be planned around, also once the event has moved', async () => {
  const { organiser, event, desk, slots } = await knockoutOfFour();
  await desk.plan();
  const body = { court: '1', start: { day, time: '09:00' } };
  await organiser.call(drawsApi.book, { params: { id: event.id, no: 1 }, body });
  await organiser.call(tournamentsApi.update, {
    params: event.params,
    body: eventForm({ ...KNOCKOUT, startDay: sunday, endDay: sunday }),
  });
  expect((await desk.get()).clashing).toHaveLength(2);
  await desk.change({ kind: 'fit' });
  expect(await slots()).toEqual(['07T09:00 Court 2', '07T09:00 1', '07T10:30 Court 1']);
});

test('the public page follows the clock, finds a name and sets a super tie-break apart', async () => {
  const { event, desk } = await knockoutOfFour();
  await desk.plan();
  const url = await event.share();
  const words = async (query = '') =>
    (await textAt(url + query)).split('<main>')[1].replace(/(\s*<[^>]*>\s*)+/g, ' ');
  expect(await words()).toMatch(/^ Search Next on court Ana Simões Di Sat 6 Feb, 09:00 · Court 1/);
  server.clock.set(`${day}T09:50Z`);
  expect(await words()).toMatch(/^ Search Now on court Ana Simões .* Next on court .* 10:30/);
  server.clock.set(`${day}T10:35Z`);
  expect(await words()).toMatch(/^ Search Now on court Cy Bo .* 10:30 · Court 1 Final Order/);
  await event.enter(0, '3-6 6-4 12-10');
  const found = await words('?name=+SIMOES+ana');
  expect(found).toContain('Ana Simões 3 6 [12] Di 6 4 [10]');
  expect(found).not.toContain('Semi-final 2');
  expect(await words('?name=%22%3E%3Cb%3Ezz')).toContain('No match has that name');
  expect(await textAt(url)).toContain('http-equiv="refresh"');
  expect(await textAt(`${url}?refresh=off`)).not.toMatch(/http-equiv|<script/);
  for (const no of [1, 2]) await event.enter(no, '6-1 6-1');
  expect(await words()).toMatch(/^ Search Champion Ana Simões .* Order/);
});

test('the public page doesn’t make one name out of a pair’s two', async () => {
  const pairs = ['Rui Dias / Eva Berg', 'Rui Berg / Lia Costa', 'Gil / Ana', 'Ivo / Bea'];
  const event = await drawnEvent(await server.addUser(), pairs, {
    ...KNOCKOUT,
    discipline: 'doubles',
  });
  const url = await event.share();
  const found = await textAt(`${url}?name=rui+berg`);
  expect(found).toContain('Lia Costa');
  expect(found).not.toContain('Eva Berg');
  expect(await textAt(`${url}?name=dias+berg`)).toContain('Eva Berg');
});
