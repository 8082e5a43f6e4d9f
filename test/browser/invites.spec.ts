import { forecastDays } from '@core/forecast';
import { readFile } from 'node:fs/promises';
import { addCourt } from '../server/courts/anyCourt';
import { agree, anaAndMarta, join } from '../support/invites';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { button, TUESDAY } from './planning';

const EVENINGS = [3, 4].map((weekday) => ({ weekday, startHour: 18, endHour: 21 }));
const choose = (page, name) => page.getByRole('radio', { name }).click();

const showers = { sky: 'showers', high: 17, low: 12, rainPercent: 75, rainMm: 6, windKmh: 20 };

test.use({
  serverOptions: {
    parts: {
      forecasts: async () => forecastDays('2031-03-04').map((day) => ({ day, ...showers })),
    },
  },
});
test.beforeEach(({ server }) => server.clock.set(TUESDAY));

test('an invite is sent, moved, agreed, put in a calendar and cancelled @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server, {
    availability: EVENINGS,
    sports: ['tennis', 'padel'],
  });
  const rui = await server.addUser({ name: 'Rui Neves' });
  await addCourt(rui, { name: 'Jamor Courts' });
  await agree(rui, marta, { startsAt: '2031-03-05T19:00:00Z' });
  const anas = await open(ana, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const martas = await open(marta);

  await press(anas, /Marta Reis/);
  await press(anas, 'Invite to play');
  await press(anas, 'Send invite');
  await expect(shown(anas, 'Choose a time.')).toBeVisible();
  await snap(anas, 'invite-errors');
  await choose(anas, 'Tomorrow 18:00');
  await press(anas, /Court \(optional\)/);
  await press(anas, /Jamor Courts/);
  await expect(shown(anas, /Rain 75/)).toBeVisible();
  await fill(anas, 'Note (optional)', 'I’ll bring new balls.');
  await snap(anas, 'invite-form');
  await press(anas, 'Send invite');
  await expect(shown(anas, 'Waiting for an answer')).toBeVisible();

  await press(martas, 'Contacts, 1 new');
  await expect(
    shown(martas, 'This clashes with your match with Rui Neves: Tomorrow 19:00.'),
  ).toBeVisible();
  await snap(martas, 'invite-received');
  await press(martas, 'Propose another time');
  await choose(martas, 'Thu 6 Mar 18:00');
  await snap(martas, 'invite-propose');
  await press(martas, 'Send proposal');
  await expect(shown(martas, 'Proposal sent.')).toBeVisible();

  await expect(shown(anas, 'Thu 6 Mar 18:00')).toBeVisible();
  await snap(anas, 'invite-to-answer');
  await press(anas, 'Accept');
  const download = anas.waitForEvent('download');
  await press(anas, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20310306T180000Z',
  );
  await snap(anas, 'invite-agreed');
  await press(anas, /Share the plan/);
  await expect
    .poll(() => anas.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      'Tennis singles with Marta Reis\nThu 6 Mar at 18:00\nJamor Courts, Rua do Ouro 1, Lisbon',
    );

  await martas.goto('/schedule');
  await expect(button(martas, /Rui Neves/)).toBeVisible();
  await snap(martas, 'schedule');
  await press(martas, /Ana Silva/);
  await press(martas, 'Cancel match');
  await press(martas, 'Cancel it');
  await expect(shown(anas, 'Cancelled')).toBeVisible();
});

test('a doubles invite starts from a court, and what is wrong shows at its field @contacts', async ({
  server,
  open,
}) => {
  const [ana] = await anaAndMarta(server, { sports: ['tennis', 'padel'] });
  const court = await addCourt(ana, { name: 'Padel do Tejo', sports: ['padel'] });
  const page = await open(ana, `/invite?courtId=${court.id}`);
  await fill(page, 'Day', '2031-03-04');
  await fill(page, 'Time', '08:00');
  await press(page, 'Send invite');
  await expect(shown(page, 'Choose who to invite.')).toBeVisible();
  await press(page, 'Add your partner');
  await press(page, /Marta Reis/);
  await press(page, 'Send invite');
  await expect(shown(page, 'This time has passed. Choose a later one.')).toBeVisible();
  await snap(page, 'invite-doubles');
  await fill(page, 'Time', '20:00');
  await press(page, 'Send invite');
  await expect(shown(page, 'Your partner · No answer yet')).toBeVisible();
  await expect(shown(page, 'Padel do Tejo · Lisbon')).toBeVisible();
});

test('an open match that needs a fourth is joined, left and filled @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server, { availability: EVENINGS });
  const anas = await open(ana, '/players?view=open');
  await expect(shown(anas, 'No open matches at your level')).toBeVisible();
  await snap(anas, 'open-empty');

  await press(anas, 'Post a match');
  await openTab(anas, 'Doubles');
  await choose(anas, 'A fourth');
  await choose(anas, 'Tomorrow 18:00');
  await snap(anas, 'open-form');
  await press(anas, 'Post match');
  await expect(shown(anas, 'Needs a fourth')).toBeVisible();

  const martas = await open(marta, '/players?view=open');
  await expect(shown(martas, 'Needs a fourth')).toBeVisible();
  await snap(martas, 'open-list');
  await press(martas, 'Join');
  await expect(shown(anas, 'Marta Reis')).toBeVisible();
  await press(martas, 'Back');
  await press(martas, /Tomorrow 18:00 · Ana Silva/);
  await press(martas, 'Leave match');
  await press(martas, 'Leave');
  await expect(shown(anas, 'Needs a fourth')).toBeVisible();

  const rui = await server.addUser({ name: 'Rui Neves' });
  await martas.route('**/api/open-matches/*/players', async (route) => {
    await join(rui, { id: anas.url().split('/').at(-1), version: 1 });
    await route.continue();
  });
  await press(martas, 'Join');
  await expect(shown(martas, 'This match is full: the last place has been taken.')).toBeVisible();
});
