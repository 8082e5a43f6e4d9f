import { dayIn, daysAfter } from '@core/time';
import { confirm, dispute, historyOf, logWin, pointsOf } from '../support/matches';
import { openEvent } from '../support/tournaments';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { keyIn } from './scoring';

const tag = { tag: '@matches' };
const inDays = (days: number) => daysAfter(dayIn('Europe/Lisbon', new Date()), days);

test(
  'a match goes from a player’s log to the organiser’s result, and counts once',
  tag,
  async ({ server, open }) => {
    const [olga, ana, rui] = await Promise.all(
      ['Olga Dias', 'Ana Silva', 'Rui Neves'].map((name) => server.addUser({ name })),
    );
    const event = await openEvent(olga, {
      format: 'knockout',
      startDay: inDays(-3),
      endDay: inDays(3),
    });
    await event.admit(ana, rui);
    await event.draw();

    const hers = await open(ana, `/log?opponents=${rui.id}&sport=tennis&day=${inDays(-1)}`);
    await keyIn(hers, '6275');
    await press(hers, 'Send to Rui');
    await expect(shown(hers, /still to play in an event \(Final\)/)).toBeVisible();
    await snap(hers, 'log-asks-fixture');
    await press(hers, 'Yes, it’s that match');
    await expect(shown(hers, 'Waiting for Rui')).toBeVisible();

    const his = await open(rui, `/log?opponents=${ana.id}&sport=tennis`);
    await keyIn(his, '2657');
    await press(his, 'Send to Ana');
    await press(his, 'Yes, the same match');
    await expect(shown(his, '+5 points')).toBeVisible();

    const desk = await open(olga, `/tournaments/${event.id}`);
    await press(desk, /Logged by its players/);
    await expect(shown(desk, 'The players confirmed 6-2 7-5')).toBeVisible();
    await snap(desk, 'fixture-logged');
    await press(desk, 'Save result');
    await expect(shown(desk, 'Champion')).toBeVisible();
    expect(await historyOf(ana)).toMatchObject([
      { playedOn: inDays(-1), event: { name: 'River Open' } },
    ]);
    expect(await pointsOf([ana, rui])).toEqual([30, 5]);
  },
);

test(
  'a log that waited for a signal is asked about in History, and so is the organiser’s entry',
  tag,
  async ({ server, open }) => {
    const [olga, ana, rui] = await Promise.all(
      ['Olga Dias', 'Ana Silva', 'Rui Neves'].map((name) => server.addUser({ name })),
    );
    const event = await openEvent(olga, {
      format: 'knockout',
      startDay: inDays(-3),
      endDay: inDays(3),
    });
    await event.admit(ana, rui);
    await event.draw();
    await logWin(ana, rui, { score: '6-2 7-5', playedOn: inDays(-2) });

    const his = await open(rui, `/log?opponents=${ana.id}&sport=tennis`);
    await expect(his.getByRole('button', { name: 'Send to Ana' })).toBeVisible();
    await his.context().setOffline(true);
    await keyIn(his, '2657');
    await press(his, 'Send to Ana');
    await expect(shown(his, /^Waiting to send$/)).toBeVisible();
    await his.context().setOffline(false);
    await expect(his.getByRole('button', { name: 'No, another match' })).toBeVisible();
    await snap(his, 'history-asks');
    await press(his, 'Yes, the same match');
    await expect.poll(() => pointsOf([ana, rui])).toEqual([30, 5]);

    const desk = await open(olga, `/tournaments/${event.id}/matches/0`);
    await keyIn(desk, '6275');
    await press(desk, 'Save result');
    await press(desk, 'Yes, the same match');
    await expect
      .poll(() => historyOf(ana))
      .toMatchObject([{ points: 30, event: { name: 'River Open' } }]);
  },
);

test(
  'the loser flags a result that the winner confirmed, and the organiser reads why',
  tag,
  async ({ server, open }) => {
    const [olga, ana, rui] = await Promise.all(
      ['Olga Dias', 'Ana Silva', 'Rui Neves'].map((name) => server.addUser({ name })),
    );
    const event = await openEvent(olga, { format: 'knockout' });
    await event.admit(ana, rui);
    await event.draw();
    await event.enter(0, '6-2 7-5');
    await confirm(ana, (await historyOf(ana))[0].id);

    const his = await open(rui, `/matches/${(await historyOf(rui))[0].id}`);
    await press(his, 'Tell the organiser it’s wrong');
    await press(his, 'The score is wrong');
    await expect(shown(his, 'It counts unless they correct it')).toBeVisible();
    await snap(his, 'match-flagged');

    const desk = await open(olga, `/tournaments/${event.id}`);
    await desk
      .getByRole('button', { name: /Disputed/ })
      .first()
      .click();
    await expect(shown(desk, 'A player says: “The score is wrong”')).toBeVisible();
    await snap(desk, 'fixture-flagged');
  },
);

test(
  'a typed score is sent as typed or refused, and time can run out',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const zita = await server.addUser({ name: 'Zita Mota', sports: ['padel'] });
    await dispute(ana, await logWin(await server.addUser(), ana), 'unplayed');

    const page = await open(ana, '/log');
    await press(page, 'Add opponent');
    await fill(page, 'Search by name', 'zit');
    await press(page, zita.name);
    await press(page, 'Options');
    await page.getByLabel('Type or paste the score').pressSequentially('6-4 3-6 9-10');
    await snap(page, 'log-endings');
    await press(page, 'Done');
    await press(page, 'Send to Zita');
    await expect(page.getByRole('alert').first()).toContainText('9-10 isn’t a valid set');
    await snap(page, 'log-refused');
    await press(page, 'Time ran out');
    await snap(page, 'log-unfinished');
    await press(page, 'Send to Zita');
    await expect(shown(page, 'Waiting for Zita')).toBeVisible();
    await confirm(zita, (await historyOf(zita))[0].id);

    await moveTo(page, '/history');
    await expect(page.getByRole('button', { name: /Zita Mota.*9-10\sunfinished/ })).toBeVisible();
    await expect(page.getByRole('img', { name: 'No win or loss' })).toHaveCount(2);
    await snap(page, 'history-no-winner');
  },
);
