import { historyApi } from '@core/api/matchHistory';
import { logWin, playMatches, pointsOf } from '../support/matches';
import type { TestServer } from '../support/server';
import { playFirstMatch } from './firstMatch';
import { expect, openTab, press, shown, snap, test } from './fixtures';
import { keyIn, positionOf } from './scoring';

const acceptance = { tag: ['@first-match', '@acceptance'] };

/** Earns the points by wins and losses against newcomers. */
async function playerWith(server: TestServer, name: string, points: number) {
  const player = await server.addUser({ name });
  const newcomer = await server.addUser({ name: 'Nuno Pires' });
  await playMatches(Math.floor(points / 30), player, newcomer);
  await playMatches((points % 30) / 5, newcomer, player);
  expect(await pointsOf([player])).toEqual([points]);
  return player;
}

test(
  'two new people sign up, find each other, play, and keep their points over a restart',
  { tag: '@first-match' },
  ({ server, open }) => playFirstMatch(server, open),
);

test(
  'a confirmed win gives 30, or 40 over a higher class, and a loss 5',
  acceptance,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const page = await open(ana, '/ranking');
    for (const [opponent, gain, total] of [
      [await server.addUser({ name: 'Marta Reis' }), 30, 30],
      [await playerWith(server, 'Rui Neves', 120), 40, 70],
    ] as const) {
      await press(page, 'Log match');
      await press(page, 'Add opponent');
      await page.getByRole('dialog').getByRole('button', { name: opponent.name }).click();
      await keyIn(page, '6364');
      await expect(shown(page, `You gain ${gain} points.`)).toBeVisible();
      await press(page, /^Send to/);
      await expect(shown(page, /^Waiting for/)).toBeVisible();

      const theirs = await open(opponent);
      await press(theirs, /Confirm a result/);
      await press(theirs, 'Confirm');
      await expect(shown(theirs, '+5 points')).toBeVisible();
      await expect(shown(page, `+${gain} points`)).toBeVisible();
      await snap(page, 'match-confirmed');
      await press(page, 'See the ranking');
      await expect(positionOf(page)).toContainText(`${total} pts`);
    }
  },
);

test(
  'a match left for 7 days expires, and the ranks stay',
  acceptance,
  async ({ server, open }) => {
    const ana = await playerWith(server, 'Ana Silva', 30);
    const marta = await server.addUser({ name: 'Marta Reis' });
    const page = await open(ana, `/matches/${await logWin(marta, ana)}`);
    await expect(shown(page, 'Marta entered this result.')).toBeVisible();

    server.clock.advance({ days: 7 });
    await page.reload();
    await expect(shown(page, /^Expired$/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Confirm' })).toHaveCount(0);
    await press(page, 'Back');
    await openTab(page, 'Ranking');
    await expect(positionOf(page)).toContainText(/#1.*30 pts/);
    expect(await pointsOf([ana, marta])).toEqual([30, 0]);
  },
);

test(
  'a set of 6-5 is refused as it is typed, and on sending',
  acceptance,
  async ({ server, open }) => {
    const marta = await server.addUser({ name: 'Marta Reis' });
    const page = await open(await server.addUser(), `/log?opponents=${marta.id}`);
    await keyIn(page, '65');
    await expect(page.getByRole('alert')).toContainText('6-5 isn’t a valid set');
    await press(page, 'Send to Marta');
    await snap(page, 'log-refused');
    await expect(page.getByRole('alert')).toContainText('6-5 isn’t a valid set');

    await press(page, 'Erase');
    await keyIn(page, '4');
    await press(page, 'Send to Marta');
    await expect(shown(page, 'Waiting for Marta')).toBeVisible();
    const { items } = await marta.call(historyApi.list, { query: {} });
    expect(items.map(({ score }) => score.sets)).toEqual([[{ a: 4, b: 6 }]]);
  },
);

for (const [points, from, to] of [
  [395, 3, 2],
  [245, 4, 3],
]) {
  test(
    `a win from ${points} points moves Class ${from} to Class ${to}`,
    acceptance,
    async ({ server, open }) => {
      const ana = await playerWith(server, 'Ana Silva', points);
      await logWin(await server.addUser({ name: 'Marta Reis' }), ana, { score: '3-6 4-6' });
      const page = await open(ana, '/ranking');
      await expect(positionOf(page)).toContainText(`Class ${from}${points} pts`);
      await expect(positionOf(page)).toContainText(`5 points to Class ${to}: one more match`);

      await press(page, /Confirm a result/);
      await press(page, 'Confirm');
      await expect(shown(page, `You moved up to Class ${to}.`)).toBeVisible();
      await snap(page, 'match-new-class');
      await press(page, 'See the ranking');
      await expect(positionOf(page)).toContainText(`Class ${to}${points + 30} pts`);
    },
  );
}
