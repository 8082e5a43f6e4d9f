import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import { daysAfter, wallTimeIn } from '@core/time';
import { expect, test } from 'vitest';
import { drawnEvent, eventForm, guestNames, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser();
const LEAGUE = { format: 'league' } as const;
const { startDay } = eventForm();
const day = (offset) => daysAfter(startDay, offset);
const edit = ({ params }, changes) =>
  organiser.call(tournamentsApi.update, { params, body: eventForm(changes) });
const book = ({ id }, no, start, version = undefined) =>
  organiser.call(drawsApi.book, { params: { id, no }, body: { court: '', start, version } });

test('a past event isn’t published, nor an open one moved into the past', async () => {
  const past = { startDay: day(-20), endDay: day(-19) };
  await expect(openEvent(organiser, past)).rejects.toThrow('last day has passed');
  await expect(edit(await openEvent(organiser), past)).rejects.toMatchObject({ field: 'endDay' });
});

test('a fixture keeps a date without a time, and its round keeps its own', async () => {
  const event = await drawnEvent(organiser, guestNames(4), LEAGUE);
  await book(event, 0, { day: day(2), time: '' });
  const { fixtures, rounds } = await event.view();
  expect([fixtures[0].day, fixtures[0].startsAt, rounds[0].day]).toEqual([day(2), null, day(0)]);
  await book(event, 0, null);
  expect((await event.view()).fixtures[0].day).toBe(day(0));
});

test('a postponed league takes its rounds and fixtures along, at the same hour', async () => {
  const event = await drawnEvent(organiser, guestNames(4), LEAGUE);
  await book(event, 0, { day: day(1), time: '18:30' });
  await book(event, 2, { day: day(8), time: '' });
  await edit(event, { ...LEAGUE, startDay: day(182), endDay: day(182) });
  const { draw, endDay, timeZone } = await event.get();
  const { fixtures } = await event.view();
  expect([...draw.roundDays, endDay]).toEqual([182, 189, 196, 196].map(day));
  expect(wallTimeIn(timeZone, fixtures[0].startsAt)).toEqual({ day: day(183), time: '18:30' });
  expect(fixtures[2].day).toBe(day(190));
});

test('a moved round takes only its own fixtures along', async () => {
  const event = await drawnEvent(organiser, guestNames(4), LEAGUE);
  for (const no of [0, 2]) await book(event, no, { day: day(3), time: '' });
  await organiser.call(drawsApi.setRoundDay, {
    params: { id: event.id, round: 1 },
    body: { day: day(9) },
  });
  const { fixtures } = await event.view();
  expect([fixtures[0].day, fixtures[2].day]).toEqual([day(3), day(5)]);
});

test('a league’s dates can’t leave out one of its rounds', async () => {
  const event = await drawnEvent(organiser, guestNames(3), LEAGUE);
  await expect(edit(event, { ...LEAGUE, endDay: day(8) })).rejects.toThrow('Move that round');
  await event.enter(0, '6-0 6-0');
  const later = { ...LEAGUE, startDay: day(3), endDay: day(30) };
  await expect(edit(event, later)).rejects.toThrow('A round was played');
});

test('settings or a booking saved from a stale screen don’t undo newer ones', async () => {
  const event = await drawnEvent(organiser, guestNames(4));
  const { version } = await event.get();
  await event.enter(1, '6-0 6-0');
  await edit(event, { venue: 'North Courts', version });
  await expect(edit(event, { name: 'Late', version })).rejects.toMatchObject({ code: 'conflict' });

  const { bookingVersion } = (await event.view()).fixtures[0];
  await book(event, 0, { day: day(0), time: '10:00' }, bookingVersion);
  await expect(book(event, 0, null, bookingVersion)).rejects.toMatchObject({ code: 'conflict' });
});
