import { fixturePlansApi } from '@core/api/schedule';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { dayIn, wallTimeIn } from '@core/time';
import type { TestServer, TestUser } from './server';
import { openEvent } from './tournaments';

/** A drawn league of these players or pairs, and guests, and the fixture between its first two entrants. */
export async function leagueOf(
  server: TestServer,
  players: (TestUser | TestUser[])[],
  changes = {},
  guests = ['Gil Guest'],
) {
  const organiser = await server.addUser({ name: 'Olga Organiser' });
  const { timeZone } = organiser.city;
  const today = dayIn(timeZone, server.clock.now());
  const event = await openEvent(organiser, {
    name: 'Winter League',
    format: 'league',
    startDay: today,
    endDay: today,
    playersEnterResults: true,
    ...changes,
  });
  for (const entrant of players) {
    if (Array.isArray(entrant)) {
      const entrants = [{ players: entrant.map(({ id }) => ({ id })) }];
      await organiser.call(entriesApi.add, { params: event.params, body: { entrants } });
      for (const player of entrant)
        await player.call(entriesApi.accept, { params: await event.entryOf(player) });
    } else await event.admit(entrant);
  }
  await event.addGuests(guests);
  await event.draw();
  const firstTwo = (await event.get()).entries.slice(0, 2).map(({ id }) => id);
  const { no } = (await event.view()).fixtures.find(({ a, b }) =>
    [a.id, b.id].every((id) => firstTwo.includes(id!)),
  )!;
  const fixture = { id: event.id, no };
  return {
    ...event,
    organiser,
    fixture,
    book: (startsAt: string | null, court = 'Court 2') =>
      organiser.call(drawsApi.book, {
        params: fixture,
        body: { court, start: startsAt ? wallTimeIn(timeZone, startsAt) : null },
      }),
    propose: (player: TestUser, startsAt: string) =>
      player.call(fixturePlansApi.propose, { params: fixture, body: { startsAt } }),
  };
}
