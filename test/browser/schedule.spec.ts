import { historyOf } from '../support/matches';
import { addCourt } from '../server/courts/anyCourt';
import { agree, anaAndMarta, answer, propose, scheduleOf, seenBy } from '../support/invites';
import { boxOf } from '../support/contacts';
import { leagueOf } from '../support/leagues';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { button, reopenAt, TUESDAY } from './planning';
import { keyIn } from './scoring';
import { openPending } from './tabs';

const FRIDAY = '2031-03-07T18:00:00.000Z';
test.beforeEach(({ server }) => server.clock.set(TUESDAY));

test('a league fixture is booked, rearranged by its players, and scored from Home @tournaments', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const league = await leagueOf(server, [ana, marta]);
  const page = await open(ana, `/tournaments/${league.id}/matches/${league.fixture.no}`);
  await expect(button(page, 'Propose a time')).toBeVisible();
  await expect(button(page, 'Chat with Marta')).toBeVisible();
  await snap(page, 'fixture-to-arrange');

  await league.book(FRIDAY);
  await moveTo(page, '/players');
  await expect(shown(page, 'Winter League · Riverside Club, Court 2')).toBeVisible();
  await snap(page, 'fixture-on-home');
  await press(page, /Winter League · Riverside/);
  await press(page, 'Propose another time');
  await fill(page, 'Day', '2031-03-05');
  await fill(page, 'Time', '19:00');
  await snap(page, 'fixture-propose');
  await press(page, 'Send proposal');
  await expect(shown(page, 'Waiting for an answer')).toBeVisible();
  await answer(marta, (await boxOf(marta, 'received'))[0].invite, 'accepted');
  await expect(shown(page, 'Agreed')).toBeVisible();
  await snap(page, 'fixture-agreed');

  const organisers = await open(
    league.organiser,
    `/tournaments/${league.id}/matches/${league.fixture.no}`,
  );
  await expect(button(organisers, /19:00.*Agreed by its players/)).toBeVisible();
  await snap(organisers, 'fixture-agreed-for-organiser');

  server.clock.set('2031-03-06T09:00:00Z');
  await moveTo(page, '/players');
  await reopenAt(page, '2031-03-06T09:00:00Z');
  await press(page, /^How did it go/);
  await keyIn(page, '6364');
  await press(page, /^Save/);
  await expect
    .poll(() => historyOf(marta))
    .toMatchObject([{ playedOn: '2031-03-05', event: { name: 'Winter League' } }]);
});

test('Home asks how a booked fixture went, and its keypad has that day @tournaments', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  await (await leagueOf(server, [ana, marta])).book(FRIDAY);
  server.clock.set('2031-03-08T09:00:00Z');
  const page = await open(ana);
  await expect(shown(page, 'How did it go?')).toBeVisible();
  await snap(page, 'how-did-the-fixture-go');
  await press(page, /^How did it go/);
  await keyIn(page, '6364');
  await press(page, /^Save/);
  await expect.poll(() => historyOf(marta)).toMatchObject([{ playedOn: '2031-03-07' }]);
  await moveTo(page, '/players');
  await expect(shown(page, 'How did it go?')).toBeHidden();
});

test('an open form follows the other player’s court, and a declined change leaves the match @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const court = await addCourt(marta, { name: 'Jamor Courts' });
  const match = await agree(ana, marta, { startsAt: FRIDAY });
  const page = await open(ana, `/invites/${match.id}`);
  await press(page, 'Propose another time or court');
  await fill(page, 'Time', '19:30');
  await propose(marta, match, { startsAt: FRIDAY, courtId: court.id });
  await expect(button(page, /Court \(optional\).*Jamor Courts/)).toBeVisible();
  await snap(page, 'proposal-stale');
  await press(page, 'Send proposal');
  await expect(shown(page, 'You would rather play Fri 7 Mar 19:30 · Jamor Courts.')).toBeVisible();

  await propose(marta, match, { startsAt: '2031-03-09T10:00:00Z' });
  await expect(button(page, 'Accept change')).toBeVisible();
  await snap(page, 'proposal-received');
  await press(page, 'Keep as planned');
  await expect(shown(page, 'would rather play')).toBeHidden();
  expect(await seenBy(marta, match)).toMatchObject({ status: 'accepted', startsAt: FRIDAY });
});

test('a plan takes “They didn’t come”, then shows it and offers no second score @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const match = await agree(ana, marta, { startsAt: FRIDAY });
  server.clock.set('2031-03-08T09:00:00Z');
  const page = await open(ana);
  await expect(shown(page, 'How did it go?')).toBeVisible();
  await snap(page, 'how-did-it-go');
  await openPending(page);
  await press(page, 'They didn’t come');
  await snap(page, 'no-show');
  await press(page, /^(Send to Marta|Save)/);
  await expect(shown(page, 'Waiting for Marta to confirm.')).toBeVisible();
  expect(await historyOf(ana)).toHaveLength(1);

  await moveTo(page, `/invites/${match.id}`);
  await expect(shown(page, 'Result is in')).toBeVisible();
  await expect(button(page, 'Add a score')).toBeHidden();
  await snap(page, 'plan-result');
});

test('a calendar address is made, copied and replaced @contacts', async ({ server, open }) => {
  const [ana, marta] = await anaAndMarta(server);
  await agree(ana, marta, { startsAt: FRIDAY });
  await (await leagueOf(server, [ana, marta])).book('2031-03-09T10:00:00Z');
  const page = await open(ana, '/schedule', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(shown(page, 'Booked')).toBeVisible();
  await snap(page, 'schedule-mixed');
  await press(page, 'Show in your calendar');
  await press(page, 'Make my address');
  await press(page, 'Copy address');
  await expect(shown(page, 'Address copied.')).toBeVisible();
  await snap(page, 'calendar-address');
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(url)).text()).toContain('DTSTART:20310307T180000Z');
  await press(page, /^Replace the address/);
  await press(page, 'Replace');
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});

test('a guardian sees what is worrying about a match, and calls it off @youth', async ({
  server,
  open,
}) => {
  const [tiago, lara] = await Promise.all(
    ['Tiago Matos', 'Lara Pinto'].map((name) => server.addYouth({ name })),
  );
  await agree(tiago, lara, { startsAt: '2031-03-07T21:30:00Z' });
  const page = await open(tiago.guardian, '/notices');
  await press(page, /Tiago Matos has agreed a match with Lara/);
  await expect(shown(page, 'No place set')).toBeVisible();
  await snap(page, 'guardian-match');
  await press(page, 'Call off this match');
  await press(page, 'Call it off');
  await expect(shown(page, 'Tiago hasn’t agreed to meet anyone')).toBeVisible();
  expect(await scheduleOf(lara)).toEqual([]);
});
