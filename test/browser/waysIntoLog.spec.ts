/** The log opens on the sport, and on singles or doubles, that the last screen was showing. */
import type { Page } from '@playwright/test';
import { agree } from '../support/invites';
import { playMatch } from '../support/matches';
import { addMember } from '../support/members';
import { openEvent } from '../support/tournaments';
import { choose, expect, openTab, press, test } from './fixtures';
import { moveTo } from './moveTo';
import { TUESDAY } from './planning';
import { filterBy } from './tabs';

const tag = { tag: '@matches' };
const sports = ['tennis', 'padel'];

async function expectLog(page: Page, button: string | RegExp, contest: string, opponent?: string) {
  const [, sport, discipline] = contest.match(/(.*) (\w+)/);
  await press(page, button);
  await expect(page.getByRole('heading', { name: 'Log match' })).toBeVisible();
  await expect(page.getByRole('button', { name: sport, exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: discipline, selected: true })).toBeVisible();
  if (opponent)
    await expect(page.getByRole('button', { name: `${opponent}, change` })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Log match' })).toBeHidden();
}

test('the ball follows each tab’s list', tag, async ({ server, open }) => {
  const page = await open(await server.addUser({ sports }));
  const expectBall = (contest) => expectLog(page, 'Log match', contest);
  await expectBall('Tennis singles');
  await filterBy(page, 'Padel');
  await expectBall('Padel doubles');
  await openTab(page, 'Radar');
  await expectBall('Padel doubles');
  await openTab(page, 'Open matches');
  await expectBall('Tennis singles');
  await filterBy(page, 'Padel');
  await expectBall('Padel doubles');

  await openTab(page, 'Courts');
  await filterBy(page, 'Beach tennis');
  await expectBall('Beach tennis doubles');
  await openTab(page, 'Tournaments');
  await filterBy(page, 'Padel');
  await expectBall('Padel doubles');

  await openTab(page, 'Ranking');
  for (const [sport, discipline] of [
    ['Tennis', 'Doubles'],
    ['Padel', 'Singles'],
  ]) {
    const contest = `${sport} ${discipline}`;
    await openTab(page, sport);
    await filterBy(page, discipline);
    await expectBall(contest);
    await expectLog(page, 'Log a match', contest);
  }
  await openTab(page, 'Profile');
  await expectBall('Tennis singles');
  await openTab(page, 'Courts');
  await expectBall('Beach tennis doubles');
});

test(
  'a profile logs what led to it, or a sport of that player’s',
  tag,
  async ({ server, open }) => {
    const ana = await addMember(server, { sports });
    const rui = await server.addUser({ name: 'Rui Neves', sports });
    const pia = await server.addUser({ name: 'Pia Lopes', sports: ['padel'] });
    const event = await openEvent(await server.addUser(), {
      sport: 'padel',
      discipline: 'singles',
    });
    await event.admit(rui);
    const page = await open(ana, `/players/${pia.id}`);
    await expectLog(page, 'Log a match', 'Padel doubles', pia.name);
    await moveTo(page, '/history');
    await expectLog(page, 'Log a match', 'Tennis singles');
    await moveTo(page, '/club/career');
    await choose(page, 'Padel doubles');
    await expectLog(page, 'Log a match', 'Padel doubles');

    const matchId = await playMatch(ana, rui, { sport: 'padel' });
    for (const [path, steps, contest] of [
      ['/players?view=radar', ['Padel'], 'Padel doubles'],
      ['/ranking?sport=padel', ['Singles'], 'Padel singles'],
      [`/matches/${matchId}`, [], 'Padel singles'],
      [`/tournaments/${event.id}/entrants`, [], 'Padel singles'],
    ]) {
      await moveTo(page, path);
      for (const step of steps) await filterBy(page, step);
      await press(page, /Rui Neves/);
      if (path.endsWith('entrants')) await press(page, /Open profile/);
      await expectLog(page, 'Log a match', contest, rui.name);
    }
  },
);

test('a plan that has been played logs its own match', tag, async ({ server, open }) => {
  server.clock.set(TUESDAY);
  const ana = await server.addUser({ sports });
  const rui = await server.addUser({ name: 'Rui Neves', sports });
  const plan = await agree(ana, rui, { sport: 'padel', startsAt: '2031-03-04T18:00:00Z' });
  server.clock.set('2031-03-05T09:00:00Z');
  const page = await open(ana);
  await expectLog(page, /^How did it go/, 'Padel singles', rui.name);
  await moveTo(page, `/invites/${plan.id}`);
  await expectLog(page, 'Add a score', 'Padel singles', rui.name);
});
