import { expect, test } from 'vitest';
import { cardsFor } from './cards';

test('a booked fixture’s card names its venue and opens it in its event', () => {
  const booked = {
    id: 'one',
    startsAt: '2031-03-04T18:00:00Z',
    city: { id: 1, name: 'Lisbon', timeZone: 'Europe/Lisbon' },
    court: null,
    others: [],
    fixture: { tournamentId: 'cup', no: 4, isBooked: true, venue: 'Riverside', court: 'Court 2' },
  };
  const [{ card }] = cardsFor([booked], new Date('2031-03-04T09:00:00Z'));
  expect(card).toMatchObject({
    company: 'Opponent to be decided',
    place: 'Riverside, Court 2',
    link: 'letcord://tournaments/cup/matches/4',
  });
});
