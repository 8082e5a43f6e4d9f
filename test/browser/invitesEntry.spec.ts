/** Every way into the invite form brings along what was being looked at. */
import { travelApi } from '@core/api/club/travel';
import { dayIn, daysAfter } from '@core/time';
import { range } from 'es-toolkit';
import { addCourt } from '../server/courts/anyCourt';
import { boxOf, connect } from '../support/contacts';
import { CITIES } from '../support/database';
import { playMatch } from '../support/matches';
import { addMember } from '../support/members';
import { expect, openTab, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { button } from './planning';
import { filterBy } from './tabs';

const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const suggestions = (page) => page.getByRole('radio', { name: /18:00$/ });

async function enterBy(page, path, ...presses) {
  await moveTo(page, path);
  for (const name of presses) await press(page, name);
  await expect(button(page, 'Send invite')).toBeVisible();
}

test('the sport, and singles or doubles, reach the form from each screen @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await Promise.all(
    ['Ana Silva', 'Marta Reis'].map((name) =>
      addMember(server, { name, sports: ['tennis', 'padel'] }),
    ),
  );
  const pia = await server.addUser({ name: 'Pia Paiva', sports: ['padel'] });
  await connect(ana, pia);
  await playMatch(marta, ana, { sport: 'padel' });
  const court = await addCourt(marta, { sports: ['tennis', 'padel'] });
  const page = await open(ana);

  const ranking = '/ranking?sport=padel&discipline=singles';
  for (const [discipline, ...way] of [
    ['Singles', ranking, /Marta Reis/, 'Invite to play'],
    ['Singles', ranking, /Marta Reis/, 'Chat', 'Propose a match'],
    ['Singles', '/club/career', 'Invite to a rematch'],
    ['Doubles', `/players/${marta.id}?sport=padel`, 'Invite to play'],
    ['Doubles', `/courts/${court.id}?sport=padel`, 'Invite to play here'],
    ['Doubles', '/contacts?tab=connections', 'Invite Pia Paiva'],
  ]) {
    await enterBy(page, ...way);
    await expect(choice(page, 'Padel'), String(way)).toBeChecked();
    await expect(page.getByRole('tab', { name: discipline, selected: true })).toBeVisible();
  }

  await moveTo(page, '/players?view=open');
  await filterBy(page, 'Padel');
  await press(page, 'Post a match');
  await expect(button(page, 'Post match')).toBeVisible();
  await expect(choice(page, 'Padel')).toBeChecked();

  await enterBy(page, `/courts/${(await addCourt(marta)).id}`, 'Invite to play here');
  await choice(page, 'Padel').click();
  await expect(shown(page, 'This court isn’t listed for padel.')).toBeVisible();
  await snap(page, 'invite-wrong-court');
});

test('on a trip, the form has that city, its clock, its days and its members @club', async ({
  server,
  open,
}) => {
  const availability = range(7).map((weekday) => ({ weekday, startHour: 18, endHour: 21 }));
  const ana = await addMember(server, { name: 'Ana Silva', availability });
  const [yuki] = await Promise.all(
    ['Yuki Sato', 'Ken Ito'].map((name) =>
      addMember(server, { name, availability, cityId: CITIES.tokyo }),
    ),
  );
  const firstDay = daysAfter(dayIn('Asia/Tokyo', new Date()), 60);
  const trip = await ana.call(travelApi.plan, {
    body: { cityId: CITIES.tokyo, firstDay, lastDay: daysAfter(firstDay, 1) },
  });
  const page = await open(ana);
  for (const way of [
    [`/club/travel/${trip.id}`, 'Invite Yuki Sato'],
    [`/chats/with/${yuki.id}`, 'Propose a match'],
    [`/players/${yuki.id}`, 'Invite to play'],
  ]) {
    await enterBy(page, ...way);
    await expect(shown(page, 'This is the time in Tokyo.'), String(way)).toBeVisible();
  }

  await suggestions(page).first().click();
  await openTab(page, 'Doubles');
  await press(page, 'Add your partner');
  await expect(shown(page, 'Members in Tokyo')).toBeVisible();
  await press(page, /Ken Ito/);
  await snap(page, 'invite-on-trip');
  await press(page, 'Send invite');
  await expect
    .poll(() => boxOf(yuki, 'received'))
    .toMatchObject([
      { invite: { startsAt: `${firstDay}T09:00:00.000Z`, city: { name: 'Tokyo' } } },
    ]);

  const hers = await open(yuki);
  await enterBy(hers, '/club/travel?view=visitors', 'Invite Ana Silva');
  await expect(suggestions(hers)).toHaveCount(2);
});
