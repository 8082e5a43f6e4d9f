import { americanosApi } from '@core/api/americanos';
import { gameOf, GUESTS, readAs, scoreOf, send, startWith } from '../support/americanos';
import { enter, rowAt, sideOn } from './americano';
import { savedOnDevice } from './chatting';
import { choose, expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';

const tag = { tag: '@weekly' };

test(
  'a game’s players start one in two taps, score from their own phones and crown a winner',
  tag,
  async ({ server, open }) => {
    const [ana, rui, ...others] = await Promise.all(
      ['Ana Silva', 'Rui Neves', 'Marta Reis', 'Hugo Pinto'].map((name) =>
        server.addUser({ name }),
      ),
    );
    const game = await gameOf(ana, [rui, ...others]);
    const hers = await open(ana, `/invites/${game.id}`);
    const his = await open(rui, `/invites/${game.id}`);
    await press(hers, /^Start an Americano/);
    await snap(hers, 'americano-from-game');
    await press(hers, 'Start with 4 players');
    await expect(shown(his, 'Playing now')).toBeVisible();
    await snap(his, 'americano-on-game');
    await press(his, /Americano.*Playing now/);

    await enter(his, 1, 9, 1);
    await expect(sideOn(hers, 1)).toHaveAccessibleName(/: 15$/);
    await enter(hers, 1, 16);
    await expect(rowAt(his, 1)).toContainText('16');
    for (const round of [2, 3]) {
      await press(hers, 'Next round');
      await expect(shown(his, `Round ${round} of 3`)).toBeVisible();
      await enter(his, 1, round === 2 ? 20 : 12);
      await expect(sideOn(hers, 1)).toHaveAccessibleName(/: \d+$/);
    }
    await expect(rowAt(hers, 1).getByRole('img', { name: 'Winner' })).toBeVisible();
    await expect(rowAt(hers, 1)).toContainText('48');
    await snap(hers, 'americano-won');

    await press(hers, 'More');
    await hers.getByRole('switch', { name: 'Public link' }).click();
    await expect(shown(hers, 'Open page')).toBeVisible();
    await snap(hers, 'americano-menu');
    const [played] = (await rui.call(americanosApi.mine)).items;
    await hers.goto((await readAs(rui, played)).publicUrl!);
    await expect(rowAt(hers, 1)).toContainText(/Winner.*48/);
    await snap(hers, 'americano-public');

    await moveTo(his, '/history');
    await expect(shown(his, `${played.mine!.points} scored`)).toBeVisible();
    await snap(his, 'americano-history');
  },
);

test(
  'a Mexicano from a pasted list is played without a signal, through a reload and a change of players',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const page = await open(ana, '/log', { serviceWorkers: 'allow' });
    await press(page, 'Americano');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await snap(page, 'americano-blank');
    await server.restart(() => page.context().setOffline(true));

    await fill(
      page,
      'Who else plays?',
      'Padel Thursday 19:00\n1. Ana\n2. Bia ✅\n3. Caio\n4. Dora',
    );
    await openTab(page, 'Mexicano');
    await choose(page, '16');
    await snap(page, 'americano-typed');
    await press(page, 'Start with 4 players');
    await expect(page.getByRole('button', { name: 'Next round' })).toBeDisabled();
    await enter(page, 1, 10);
    await press(page, 'Next round');

    await press(page, 'Players and courts');
    await page.getByRole('switch', { name: 'Dora' }).click();
    await fill(page, 'Name', 'Edu');
    await press(page, 'Add player');
    await snap(page, 'americano-players');
    await press(page, 'Back');
    await snap(page, 'americano-redraw');
    await press(page, /^Draw this round again/);
    await press(page, 'Draw again');
    await enter(page, 1, 8);
    await expect.poll(() => savedOnDevice(page)).toContain('"score":8');
    await page.reload();
    await expect(page.getByRole('row', { name: /Edu/ })).toContainText('8.0');
    await expect(page.getByRole('row', { name: /Dora/ })).toContainText('Has left');
    await snap(page, 'americano-offline');
    await press(page, 'More');
    await press(page, /^Finish now/);
    expect((await ana.call(americanosApi.mine)).items).toEqual([]);

    await page.context().setOffline(false);
    await expect
      .poll(async () => (await ana.call(americanosApi.mine)).items, { timeout: 60_000 })
      .toMatchObject([{ format: 'mexicano', playerCount: 5, isOver: true }]);
    const { rounds } = await readAs(ana, (await ana.call(americanosApi.mine)).items[0]);
    expect(rounds.map(({ matches }) => matches[0].score)).toEqual([10, 8]);
  },
);

test(
  'of two scores for one match, the second player sees both and chooses',
  tag,
  async ({ server, open }) => {
    const [ana, rui] = [
      await server.addUser({ name: 'Ana Silva' }),
      await server.addUser({ name: 'Rui Neves' }),
    ];
    const gameId = (await gameOf(ana, [rui])).id;
    const started = await startWith(ana, [ana, rui, ...GUESTS], { gameId });
    const page = await open(ana, `/americanos/${started.id}`);
    await sideOn(page, 1).click();
    await snap(page, 'americano-pad');
    await send(rui, started, scoreOf(started, 0, 15));
    await press(page, '14');
    await expect(
      page.getByRole('alert').filter({ hasText: /^Someone else has entered 15–9/ }),
    ).toBeVisible();
    await snap(page, 'americano-two-scores');

    await press(page, 'Use mine');
    await expect.poll(async () => (await readAs(rui, started)).rounds[0].matches[0].score).toBe(14);
    await press(page, 'Next round');
    await press(page, 'Go on');
    await snap(page, 'americano-round');
    await press(page, 'Round 1 lacks a score');
    await enter(page, 2, 24);
    await expect(rowAt(page, 1)).toContainText('24');
  },
);

test(
  'two phones that each add the eighth player agree on the next round, on two courts',
  tag,
  async ({ server, open }) => {
    const [ana, rui] = [await server.addUser(), await server.addUser()];
    const gameId = (await gameOf(ana, [rui])).id;
    const started = await startWith(ana, [ana, rui, ...GUESTS.slice(0, 5)], { gameId, courts: 1 });
    await send(ana, started, scoreOf(started, 0, 15));
    const hers = await open(ana, `/americanos/${started.id}`);
    const his = await open(rui, `/americanos/${started.id}`);
    await press(his, 'Players and courts');
    await press(hers, 'Players and courts');
    await fill(hers, 'Name', 'João');
    await fill(his, 'Name', 'joao');
    await his.context().setOffline(true);

    for (const [court, page] of [his, hers].entries()) {
      await press(page, 'Add player');
      await expect(page.getByRole('switch')).toHaveCount(8);
      await press(page, 'Back');
      await press(page, 'Next round');
      await enter(page, court + 1, 10 + court);
    }
    await his.context().setOffline(false);
    await expect
      .poll(() => readAs(ana, started), { timeout: 60_000 })
      .toMatchObject({ rounds: [{}, { matches: [{ score: 10 }, { score: 11 }] }] });
    expect((await readAs(ana, started)).players).toHaveLength(8);
  },
);

test('a youth’s has no link, and their guardian reads its table', tag, async ({ server, open }) => {
  const youth = await server.addYouth();
  const started = await startWith(youth);
  await send(youth, started, scoreOf(started, 0, 15));
  const own = await open(youth, `/americanos/${started.id}`);
  await press(own, 'More');
  await expect(shown(own, 'Finish now')).toBeVisible();
  await expect(shown(own, 'Public link')).toBeHidden();

  const page = await open(youth.guardian, `/guardian/children/${youth.id}?view=matches`);
  await choose(page, 'Americanos');
  await expect(rowAt(page, 1)).toContainText('15');
  await snap(page, 'americano-guardian');
});
