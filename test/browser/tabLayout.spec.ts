import type { Locator, Page } from '@playwright/test';
import { addPlayers, weeklyGame } from '../support/games';
import { agree, postOpen } from '../support/invites';
import { logWin, playMatch } from '../support/matches';
import { choose, expect, openTab, press, shown, snap, test } from './fixtures';
import { clippedText, shortenedText } from './inspect';
import { button, TUESDAY } from './planning';
import { openPending } from './tabs';

const tag = { tag: '@screens' };
const netOf = (page: Page) => page.getByRole('tablist', { name: 'Main' }).boundingBox();

async function expectAboveNet(page: Page, row: Locator) {
  const { y, height } = await row.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await netOf(page)).y);
}

/** Ana has a next match, a result to confirm, a score to add and a weekly game that asks. */
async function openAsBusyPlayer(server, open): Promise<Page> {
  server.clock.set(TUESDAY);
  const ana = await server.addUser({ sports: ['tennis', 'padel'] });
  const [marta, rui, ines] = await addPlayers(server, 5, { goals: ['casual', 'training'] });
  await agree(marta, ana, { startsAt: '2031-03-04T18:00:00Z' });
  await agree(rui, ana, { startsAt: '2031-03-06T18:00:00Z' });
  await weeklyGame(rui, [ana], { startsAt: '2031-03-07T19:00:00Z' });
  await postOpen(ines, { startsAt: '2031-03-08T10:00:00Z' });
  await logWin(ines, ana);
  server.clock.set('2031-03-05T09:00:00Z');
  return open(ana, '/', { viewport: { width: 390, height: 844 } });
}

test(
  'four players show, or three on a small phone, clear of the ball, however much is pending',
  tag,
  async ({ server, open }) => {
    const page = await openAsBusyPlayer(server, open);
    await expect(shown(page, 'Confirm a result')).toBeInViewport({ ratio: 1 });
    expect(await shortenedText(page)).not.toContain('Confirm a result');

    for (const step of ['Log match', 'Keep score', 'First to serve: You', 'Point: You', 'Back'])
      await press(page, step);
    await expect(button(page, 'Waiting for you · +3')).toBeVisible();
    await expect(button(page, /^Tomorrow 18:00/)).toBeVisible();
    const net = await netOf(page);
    expect((await button(page, 'Log match').boundingBox()).y).toBeGreaterThanOrEqual(net.y);
    for (const [view, tile] of [
      ['Search', /Level.*Casual/],
      ['Radar', /out of 100/],
    ]) {
      await openTab(page, view);
      await expectAboveNet(page, button(page, tile).nth(3));
      await snap(page, `busy-${view}`);
    }

    await page.setViewportSize({ width: 320, height: 640 });
    await openTab(page, 'Search');
    await expect(button(page, 'Waiting for you · +4')).toBeVisible();
    await expectAboveNet(page, button(page, /Level.*Casual/).nth(2));
    await snap(page, 'busy-small');
    await press(page, 'Filters');
    await expect(button(page, 'Show players')).toBeInViewport({ ratio: 0.99 });
    await press(page, 'Show players');

    await openPending(page);
    await expect(page.getByRole('dialog')).toContainText(
      /Back to the scoreboard.*Confirm a result.*Are you playing\?.*How did it go\?/,
    );
    await snap(page, 'busy-pending');
    await press(page, /^Confirm a result/);
    await expect(shown(page, 'Is it right?')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  },
);

test(
  'a small phone’s sheet stays open when an answer becomes the next match',
  tag,
  async ({ server, open }) => {
    server.clock.set(TUESDAY);
    const [ana, rui, marta] = await addPlayers(server, 3);
    await weeklyGame(rui, [ana], { startsAt: '2031-03-06T19:00:00Z' });
    // Two more, since the sheet goes once the header has room for all that is left.
    await logWin(rui, ana);
    await agree(marta, ana, { startsAt: '2031-03-04T18:00:00Z' });
    server.clock.set('2031-03-05T09:00:00Z');
    const page = await open(ana, '/', { viewport: { width: 320, height: 640 } });
    await press(page, 'Waiting for you · +2');
    await choose(page, 'I’m in');
    await expect(shown(page, 'Tomorrow 19:00 · Player B')).toBeVisible();
    await expect(page.getByRole('dialog')).toContainText('Confirm a result');
  },
);

test('a browser’s keyboard doesn’t move the search field', tag, async ({ server, open }) => {
  const page = await open(await server.addUser());
  const search = page.getByRole('searchbox');
  const { y } = await search.boundingBox();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  await search.fill('Rui');
  await expect(button(page, 'Clear search')).toBeVisible();
  expect((await search.boundingBox()).y).toBe(y);
});

test('no list has more than two rows of controls', tag, async ({ server, open }) => {
  const page = await open(await server.addUser());
  for (const tab of ['Search', 'Radar', 'Open matches', 'Courts', 'Tournaments']) {
    await openTab(page, tab);
    const filters = button(page, /^Filters/);
    await expect(page.getByRole('tab', { name: tab, exact: true, selected: true })).toBeVisible();
    await expect(filters).toHaveCount(1);
    // The list's first child is all that stands above its rows.
    const height = await filters.evaluate(
      (own) => own.parentElement.closest('[tabindex]').firstChild.firstChild.offsetHeight,
    );
    expect(height, tab).toBeGreaterThan(44);
    expect(height, tab).toBeLessThan(3 * 44);
  }
});

test('a title too large for its line moves the header’s buttons', tag, async ({ server, open }) => {
  // A browser enlarges text by zooming, here to 150%.
  const page = await open(await server.addUser(), '/tournaments', {
    viewport: { width: 260, height: 563 },
  });
  await expect(page.getByRole('heading', { name: 'Tournaments' })).toBeInViewport({ ratio: 1 });
  await snap(page, 'large-text');
  expect(
    await page
      .getByRole('heading', { name: 'Tournaments' })
      .evaluate((title) => title.scrollWidth - title.clientWidth),
  ).toBe(0);
  await expect(button(page, 'Chats')).toBeInViewport({ ratio: 1 });
});

test(
  'rows hold their own spacing, so that a long list knows where each will be',
  tag,
  async ({ server, open }) => {
    const [ana] = await addPlayers(server, 3);
    const tiles = button(await open(ana), /Level/);
    await expect(tiles).toHaveCount(2);
    const [first, second] = await tiles.evaluateAll((all) =>
      all.map((tile) => tile.parentElement.getBoundingClientRect().toJSON()),
    );
    expect(second.top).toBe(first.bottom);
  },
);

test(
  'a rival’s profile lists our results, and namesakes are told apart',
  tag,
  async ({ server, open }) => {
    const [ana, rui, ...brunos] = await Promise.all(
      ['Ana Silva', 'Rui Neves', 'Bruno Alves', 'Bruno Costa'].map((name) =>
        server.addUser({ name }),
      ),
    );
    await playMatch(ana, brunos, { partner: { userId: rui.id } });
    await playMatch(ana, rui);
    const page = await open(ana, `/players/${brunos[0].id}`);
    await expect(button(page, /6-3/)).toHaveText([/Bruno A\. & Bruno C\..*with Rui/]);
    await button(page, /6-3/).scrollIntoViewIfNeeded();
    await snap(page, 'rival');

    await press(page, 'Log a match');
    await openTab(page, 'Doubles');
    await press(page, 'Add opponent');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Bruno Costa/ })
      .click();
    await expect(button(page, 'Send to Bruno A. and Bruno C.')).toBeVisible();
  },
);

test(
  'a small phone shows every sport of the ranking, and three rows',
  tag,
  async ({ server, open }) => {
    const [ana, marta, rui] = await addPlayers(server, 3);
    await playMatch(ana, marta);
    await playMatch(ana, rui);
    await logWin(rui, ana, { score: '6-0 6-0', playedOn: '2025-03-02' });
    const page = await open(ana, '/ranking', { viewport: { width: 320, height: 640 } });
    await expect(shown(page, 'Confirm a result')).toBeVisible();
    await expectAboveNet(page, button(page, /won · \d lost/).nth(2));
    await snap(page, 'ranking-small');
    await expect(button(page, 'Share this ranking')).toBeInViewport({ ratio: 1 });
    for (const name of ['Tennis', 'Padel', 'Beach tennis'])
      await expect(page.getByRole('tab', { name, exact: true })).toBeInViewport({ ratio: 0.99 });
    expect(await clippedText(page)).toEqual([]);
  },
);

test(
  'a dead link says so and leads to Welcome, whose Sign in stands out in the dark',
  tag,
  async ({ open }) => {
    const page = await open(null, '/join/AAAAAAAAAAAAAAAA', { colorScheme: 'dark' });
    await expect(shown(page, 'This link no longer works')).toBeVisible();
    await expect(button(page, 'Try again')).toHaveCount(0);
    await snap(page, 'dead-link');
    await press(page, 'Back to Home');
    await expect(button(page, 'Sign in').locator('..')).toHaveCSS(
      'background-color',
      'rgb(207, 232, 216)',
    );
    await snap(page, 'welcome-dark');
  },
);
