import { historyApi } from '@core/api/matchHistory';
import type { Page } from '@playwright/test';
import { agree } from '../support/invites';
import { drawnEvent, openEvent } from '../support/tournaments';
import { choose, expect, press, shown, snap, test } from './fixtures';
import { accessFaults, clippedText, shortenedText } from './inspect';
import { button, TUESDAY } from './planning';
import { storedOnDevice } from './storedOnDevice';

const tag = { tag: '@weekly' };

async function winPoints(page: Page, name: string, count: number) {
  await button(page, `Point: ${name}`).click({ clickCount: count });
}

const winGames = (page: Page, name: string, count: number) => winPoints(page, name, 4 * count);
const announced = (page: Page) => page.getByRole('status').filter({ hasText: /./ });

test(
  'a plan’s match is scored without a signal, and ends in its log',
  tag,
  async ({ server, open }) => {
    server.clock.set(TUESDAY);
    const [ana, rui] = [await server.addUser(), await server.addUser({ name: 'Rui Neves' })];
    const plan = await agree(ana, rui, { startsAt: '2031-03-04T18:00:00Z' });
    server.clock.set('2031-03-04T18:05:00Z');
    const page = await open(ana, `/invites/${plan.id}`);
    await snap(page, 'scoreboard-plan');
    await press(page, /Keep score/);
    await snap(page, 'scoreboard-start');
    await press(page, 'First to serve: Rui Neves');
    await winGames(page, 'You', 1);
    await expect(announced(page)).toHaveText('1-0. Change ends. Serving: You');
    await snap(page, 'scoreboard-change-ends');
    await winGames(page, 'You', 5);
    await winGames(page, 'Rui Neves', 6);

    await press(page, 'Rules');
    await expect(page.getByRole('radio', { name: 'Best of 5' })).toBeVisible();
    await expect(page.getByRole('radio', { name: /One set|Sets to 4/ })).toHaveCount(0);
    await choose(page, 'Super tie-break');
    await press(page, 'Done');
    await winPoints(page, 'Rui Neves', 4);
    await press(page, 'Back');
    await press(page, 'Back');
    await snap(page, 'scoreboard-home');
    await press(page, /Back to the scoreboard/);
    await expect(page).toHaveURL(/scoreboard$/);
    await expect.poll(() => storedOnDevice(page)).toMatch(/(\\"b\\",?){28}/);
    await page.reload();
    await expect(announced(page)).toHaveText(
      'You 0, Rui Neves 4. Super tie-break. Serving: Rui Neves',
    );

    await page.context().setOffline(true);
    await winPoints(page, 'You', 10);
    await expect(button(page, 'Winner: You')).toBeVisible();
    await snap(page, 'scoreboard-won');
    await press(page, 'Undo');
    await expect(announced(page)).toContainText('You 9, Rui Neves 4. Match point');
    await winPoints(page, 'Rui Neves', 1);
    await winPoints(page, 'You', 1);
    await press(page, 'Log match');
    await snap(page, 'scoreboard-log');
    await press(page, 'Send to Rui');
    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await press(page, 'Back');
    await expect(shown(page, '1 match waiting to send')).toBeVisible();
    await expect(button(page, /A score to save/)).toHaveCount(0);

    await page.context().setOffline(false);
    await expect
      .poll(async () => (await rui.call(historyApi.awaitingMe, {})).items[0]?.score.sets)
      .toEqual([
        { a: 0, b: 6 },
        { a: 6, b: 0 },
        { a: 5, b: 10 },
      ]);
  },
);

test(
  'from the ball, padel has the star point, and the next match has the rules of the last',
  tag,
  async ({ server, open }) => {
    const page = await open(await server.addUser({ sports: ['padel'] }), '/', {
      viewport: { width: 320, height: 568 },
      colorScheme: 'dark',
    });
    await page.evaluate(() => {
      window.holds = 0;
      navigator.wakeLock.request = async () => (window.holds++, { release: () => window.holds-- });
    });
    const keepsScreenOn = () => page.evaluate(() => window.holds > 0);
    await press(page, 'Log match');
    await snap(page, 'scoreboard-ball');
    await press(page, 'Keep score');
    await press(page, 'First to serve: You');
    for (let each = 0; each < 5; each++) {
      await winPoints(page, 'You', 1);
      await winPoints(page, 'Opponents', 1);
    }
    await expect(announced(page)).toHaveText('You 40, Opponents 40. Star point');
    await snap(page, 'scoreboard-small');
    expect(await keepsScreenOn()).toBe(true);
    await winPoints(page, 'Opponents', 1);
    for (const size of [
      { width: 568, height: 320 },
      { width: 320, height: 568 },
    ]) {
      await page.setViewportSize(size);
      await expect(button(page, 'Point: You')).toBeInViewport({ ratio: 0.99 });
      await expect
        .poll(async () => [...(await clippedText(page)), ...(await shortenedText(page))])
        .toEqual([]);
      await snap(page, `scoreboard-${size.width}`);
    }
    expect(await accessFaults(page)).toEqual([]);

    await press(page, 'Rules');
    await choose(page, 'Sets to 4');
    await snap(page, 'scoreboard-rules');
    await press(page, 'Done');
    await press(page, 'End match');
    await snap(page, 'scoreboard-end');
    await press(page, 'Time ran out');
    await expect(page.getByRole('heading', { name: 'Log match' })).toBeVisible();
    await expect(shown(page, /Time ran out/)).toBeVisible();
    await press(page, 'Back');
    await expect(page).toHaveURL(/scoreboard$/);
    await press(page, 'Back');
    await expect.poll(keepsScreenOn).toBe(false);

    await press(page, 'Log match');
    await press(page, 'Keep score');
    await press(page, 'Start a new one');
    await expect(shown(page, 'Best of 3 · Sets to 4 · Star point')).toBeVisible();
    await press(page, 'First to serve: You');
    await winPoints(page, 'You', 1);
    await press(page, 'Discard the score');
    await press(page, 'Discard');
    await expect(button(page, 'Log match')).toBeVisible();
    await expect(button(page, /Back to the scoreboard/)).toHaveCount(0);
  },
);

test(
  'a fixture is scored in its event’s sets, and a retirement reaches the draw',
  tag,
  async ({ server, open }) => {
    const organiser = await server.addUser();
    const event = await drawnEvent(organiser, ['Marta Reis', 'Pia Lopes'], {
      format: 'knockout',
      setFormat: 'short',
    });
    const page = await open(organiser, `/tournaments/${event.id}/matches/0`);
    await press(page, /Keep score/);
    await press(page, 'First to serve: Marta Reis');
    await winGames(page, 'Marta Reis', 4);
    await winGames(page, 'Pia Lopes', 2);
    await press(page, 'End match');
    await expect(button(page, /^Retired/)).toHaveCount(2);
    await expect(button(page, 'Time ran out')).toHaveCount(0);
    await press(page, 'Retired: Marta Reis');
    await expect(page).toHaveURL(/matches\/0/);
    await snap(page, 'scoreboard-fixture');

    await event.enter(0, '4-1 4-1');
    await expect.poll(() => storedOnDevice(page)).toMatch(/gaveUp\W+a\b/);
    await page.reload();
    await expect(shown(page, /4-1 4-1/)).toBeVisible();
    await press(page, 'Save result');
    await press(page, 'Save mine');
    await expect(page).toHaveURL(new RegExp(`${event.id}$`));
    expect((await event.view()).fixtures[0]).toMatchObject({
      a: { name: 'Marta Reis' },
      score: {
        sets: [
          { a: 4, b: 0 },
          { a: 0, b: 2 },
        ],
        ending: 'retired',
        winner: 'b',
      },
    });
    await press(page, 'Back');
    await expect(button(page, 'Log match')).toBeVisible();
    await expect(button(page, /A score to save/)).toHaveCount(0);
  },
);

test(
  'a player who may not enter a fixture’s result logs it from their own side',
  tag,
  async ({ server, open }) => {
    const [rui, ana] = [await server.addUser({ name: 'Rui Neves' }), await server.addUser()];
    const event = await openEvent(await server.addUser(), {
      format: 'knockout',
      setFormat: 'pro',
      playersEnterResults: false,
    });
    await event.admit(rui, ana);
    await event.draw();
    const page = await open(ana, `/tournaments/${event.id}/matches/0`);
    await press(page, /Keep score/);
    await press(page, 'First to serve: You');
    await winGames(page, 'You', 8);
    await press(page, 'Log match');
    await press(page, 'Send to Rui');
    await expect
      .poll(async () => (await rui.call(historyApi.awaitingMe, {})).items[0]?.score.sets)
      .toEqual([{ a: 0, b: 8 }]);
  },
);

test(
  'doubles names its server, whom each pair chooses for each set',
  tag,
  async ({ server, open }) => {
    const organiser = await server.addUser();
    const event = await drawnEvent(organiser, ['Marta / Pia', 'Hugo / Rui'], {
      format: 'knockout',
      discipline: 'doubles',
      setFormat: 'short',
    });
    const page = await open(organiser, `/tournaments/${event.id}/matches/0`, {
      viewport: { width: 320, height: 568 },
    });
    await press(page, /Keep score/);
    await press(page, 'First to serve: Marta & Pia');
    await press(page, 'Serving: Marta. Change to Pia');
    await expect(announced(page)).toHaveText('0-0. Serving: Pia');
    await snap(page, 'scoreboard-doubles');
    expect(await accessFaults(page)).toEqual([]);
    for (const next of ['Hugo', 'Marta', 'Rui', 'Pia']) {
      await winGames(page, 'Marta & Pia', 1);
      await expect(announced(page)).toContainText(`Serving: ${next}`);
    }

    await press(page, 'Undo');
    await expect(button(page, /^Serving/)).toHaveCount(0);
    await snap(page, 'scoreboard-doubles-later');
    await press(page, 'Rules');
    await choose(page, 'Hugo');
    await snap(page, 'scoreboard-doubles-rules');
    await press(page, 'Done');
    await expect(page.getByText('Hugo', { exact: true })).toHaveCount(1);
    await expect(page.getByText('Rui', { exact: true })).toHaveCount(0);
  },
);
