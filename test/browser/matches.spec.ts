import { historyApi } from '@core/api/matchHistory';
import { profileApi } from '@core/api/profile';
import { deleteAccount } from '@server/privacy/deletion';
import { readFileSync } from 'node:fs';
import { addCourt } from '../server/courts/anyCourt';
import { CITIES } from '../support/database';
import { measureLevelsNow } from '../support/levels';
import { logWin, playMatch, playMatches, pointsOf } from '../support/matches';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { keyIn, positionOf } from './scoring';

const tag = { tag: '@matches' };

async function pick(page, seat: string | RegExp, name: string) {
  await press(page, seat);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('four players log, correct, confirm and rank a padel match', tag, async ({ server, open }) => {
  const [ana, rui, marta, joana] = await Promise.all(
    ['Ana Silva', 'Rui Neves', 'Marta Reis', 'Joana Pires'].map((name) =>
      server.addUser({ name, sports: ['padel'] }),
    ),
  );
  await addCourt(rui, { name: 'Jamor Courts', sports: ['padel'] });
  const page = await open(ana, '/log');
  await expect(page.getByRole('tab', { name: 'Doubles', selected: true })).toBeVisible();
  await snap(page, 'log-doubles-empty');
  await pick(page, 'Add partner', rui.name);
  await pick(page, 'Add opponent', marta.name);
  await pick(page, 'Add opponent', joana.name);
  await pick(page, 'Court', 'Jamor Courts');
  await keyIn(page, '6436108');
  await snap(page, 'log-doubles');
  await press(page, 'Send to Marta and Joana');
  await expect(shown(page, 'Waiting for Marta or Joana to confirm.')).toBeVisible();

  const hers = await open(joana);
  await press(hers, /Confirm a result.*Lost 4-6 6-3 8-10/);
  await press(hers, 'Dispute');
  await press(hers, 'The score is wrong');
  await expect(shown(page, 'You can correct it.')).toBeVisible();
  await snap(page, 'match-disputed');
  await press(page, 'Edit');
  await press(page, 'Set 3, Marta & Joana: 8');
  await keyIn(page, '7');
  await press(page, 'Send to Marta and Joana');
  await press(hers, 'Confirm');

  await press(page, 'See the ranking');
  await expect(page.getByRole('button', { name: 'Rui Neves 1 won · 0 lost 30' })).toBeVisible();
  const padel = { sport: 'padel', discipline: 'doubles' };
  expect(await pointsOf([ana, rui, marta, joana], padel)).toEqual([30, 30, 5, 5]);
  const { items } = await rui.call(historyApi.list, { query: {} });
  expect(items).toMatchObject([
    { court: { name: 'Jamor Courts' }, score: { sets: [{ b: 4 }, { b: 6 }, { a: 10, b: 7 }] } },
  ]);

  const anyone = await open(null, `/r/${CITIES.lisbon}/padel/doubles`);
  await expect(anyone.getByRole('row', { name: /Joana P\. 0 won · 1 lost 5 5/ })).toBeVisible();
  await snap(anyone, 'public-ranking');
});

test(
  'a prefilled log takes five taps, and the same match logged twice counts once',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const marta = await server.addUser({ name: 'Marta Reis' });
    await logWin(marta, ana, { score: '3/6, 4/6', playedOn: '2025-03-02' });

    const page = await open(ana, `/log?opponents=${marta.id}&sport=tennis&day=2025-03-02`);
    for (const tap of ['6', '3', '6', '4', 'Send to Marta']) await press(page, tap);
    await expect(shown(page, '+30 points')).toBeVisible();
    expect(await pointsOf([ana, marta])).toEqual([30, 5]);
    expect((await ana.call(historyApi.list, { query: {} })).items).toHaveLength(1);
  },
);

test(
  'history holds a guest match, notes, head-to-head, an export and a measured level',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva', level: 2.5 });
    const marta = await server.addUser({ name: 'Marta Reis', level: 4 });
    const page = await open(ana, '/history');
    await expect(shown(page, 'No matches yet – log your first')).toBeVisible();
    await press(page, 'Log a match');
    await press(page, 'Add opponent');
    await fill(page, 'Search by name', 'Uncle Zé');
    await press(page, /as a guest/);
    await page.keyboard.type('49');
    await page.keyboard.press('Backspace');
    await page.keyboard.type('2');
    await expect(page.getByRole('alert')).toContainText('4-2 isn’t a valid set');
    await press(page, 'Options');
    await page.getByRole('radio', { name: 'Sets to 4' }).click();
    await page.getByLabel('Type or paste the score').pressSequentially('4/2, 2x1 ret.');
    await snap(page, 'log-options');
    await press(page, 'Done');
    await expect(shown(page, 'earns no points')).toBeVisible();
    await press(page, 'Save match');
    await expect(shown(page, /^Saved$/)).toBeVisible();
    await press(page, 'Add a private note');
    await fill(page, 'Note', 'His knee again');
    await press(page, 'Save note');
    await expect(page.getByRole('button', { name: /private note: His knee again/ })).toBeVisible();
    await snap(page, 'match-guest');

    await playMatch(marta, ana);
    await playMatches(5, ana, marta);
    await moveTo(page, `/players/${marta.id}`);
    await press(page, /Head to head.*You lead 5–1/);
    await expect(shown(page, '83%')).toBeVisible();
    await page.getByRole('checkbox', { name: 'vs Marta' }).click();
    await expect(shown(page, 'W6')).toBeVisible();
    await expect(page.getByRole('img', { name: /Points went from 0 .* to 155/ })).toBeVisible();
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Export as CSV')]);
    expect(readFileSync(await file.path(), 'utf8')).toMatch(/Uncle Zé,Won,4–2 2–1 ret\..*His knee/);

    await playMatches(3, ana, await server.addUser({ level: 3 }));
    await measureLevelsNow(server);
    await page.goto('/profile');
    const levelOf = async () => (await ana.call(profileApi.get)).levels[0].level;
    await expect(shown(page, 'Your results put you above')).toBeVisible();
    expect(await levelOf()).toBe(2.5);
    await press(page, 'Set my level to 3.5');
    await expect.poll(levelOf).toBe(3.5);
  },
);

test('logs wait offline, and a refused one keeps what was typed', tag, async ({ server, open }) => {
  const [ana, marta, rui] = await Promise.all(
    ['Ana Silva', 'Marta Reis', 'Rui Neves'].map((name) => server.addUser({ name })),
  );
  for (const opponent of [marta, rui]) await playMatch(ana, opponent);
  const page = await open(ana, '/log');
  await pick(page, 'Add opponent', rui.name);
  await page.context().setOffline(true);
  await keyIn(page, '7562');
  await press(page, 'Send to Rui');
  await expect(shown(page, /^Waiting to send$/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Log match');
  await pick(page, 'Add opponent', marta.name);
  await page.keyboard.type('6060');
  await press(page, 'Send to Marta');
  await expect(shown(page, '6-0 6-0')).toBeVisible();
  await snap(page, 'history-waiting');

  await server.act((ctx) => deleteAccount(ctx, rui.id));
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /Marta Reis.*6-0 6-0.*Pending/ })).toBeVisible();
  await snap(page, 'history-refused');
  await press(page, 'Fix and send');
  await pick(page, /Rui Neves, change/, marta.name);
  await press(page, 'Send to Marta');
  await expect(shown(page, 'Waiting for Marta')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Marta Reis.*7-5 6-2.*Pending/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fix and send' })).toHaveCount(0);
});

test(
  'youths see U14, U16 and U18 rankings',
  { tag: ['@matches', '@youth'] },
  async ({ server, open }) => {
    const tiago = await server.addYouth({ name: 'Tiago Matos', age: 15 });
    await playMatch(tiago, await server.addYouth({ name: 'Rita Lopes', age: 13 }));
    await playMatch(await server.addUser(), await server.addUser());
    const page = await open(tiago, '/ranking');
    await expect(positionOf(page)).toContainText('Your position in U16 tennis singles#1');
    await expect(page.getByRole('button', { name: /^\d+ .* \d+$/ })).toHaveText([/You/]);
    await snap(page, 'ranking-youth');
    await openTab(page, 'U14');
    await expect(page.getByRole('button', { name: '1 Rita Lopes 0 won · 1 lost 5' })).toBeVisible();
    await openTab(page, 'U18');
    await expect(shown(page, 'Nobody in Lisbon is ranked here yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share this ranking' })).toHaveCount(0);
  },
);
