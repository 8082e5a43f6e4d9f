import { americanosApi } from '@core/api/americanos';
import { addRegular, comingDatesOf, sayIn } from '../support/games';
import { enter, rowAt } from './americano';
import { choose, expect, fill, press, shown, snap, test } from './fixtures';
import { accessFaults } from './inspect';
import { reopenAt, TUESDAY } from './planning';
import { addPadelPlayers, faces, turn, WEDNESDAY } from './weekly';
import { openPending } from './tabs';

test('ten regulars fill eight places, a late gap and an Americano, and are asked again @weekly', async ({
  server,
  open,
}) => {
  test.slow();
  server.clock.set(TUESDAY);
  const [ana, marta, rui, ines, hugo, ...others] = await addPadelPlayers(server, 10);
  const anas = await open(ana, '/open-matches/new');

  const game = await test.step('the host posts it and names the regulars', async () => {
    await choose(anas, 'A group');
    await fill(anas, 'Day', '2031-03-05');
    await fill(anas, 'Time', '19:00');
    await turn(anas, 'Every week');
    await snap(anas, 'weekly-form');
    await press(anas, 'Post match');
    await expect(shown(anas, '1 of 8 in')).toBeVisible();
    await expect(shown(anas, 'Every Wednesday at 19:00')).toBeVisible();
    await snap(anas, 'weekly-posted');
    await press(anas, /^Add regulars/);
    for (const name of ['Marta', 'Rui']) {
      await anas.getByRole('dialog').getByRole('button', { name }).click();
      await expect(shown(anas, `We’ll ask ${name} every week.`)).toBeVisible();
    }
    await press(anas, 'Close');
    const [date] = await comingDatesOf(ana);
    for (const regular of [ines, ...others]) await addRegular(ana, date, regular);
    for (const regular of others) await sayIn(regular, date);
    await expect(shown(anas, '6 of 8 in')).toBeVisible();
    return date;
  });

  const martas = await open(marta);
  await test.step('one answers on Home', async () => {
    await expect(shown(martas, 'Tomorrow 19:00 · Padel doubles · 2 places left')).toBeVisible();
    await snap(martas, 'weekly-home');
    await openPending(martas);
    await choose(martas, 'I’m in');
    await expect(faces(anas, 'In')).toContainText('Marta Reis');
  });

  await test.step('one answers from the mail, without signing in', async () => {
    server.clock.advance({ minutes: 16 });
    await server.sweep();
    const [link] = (await server.takeMail(rui.email!)).text.match(/\S+\/answer\/\S+/)!;
    const page = await open(null, link);
    await snap(page, 'weekly-mail');
    await press(page, 'I’m in');
    await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible();
    await expect(shown(anas, '8 of 8 in')).toBeVisible();
  });

  const iness = await open(ines, `/invites/${game.id}`);
  await test.step('the last two wait, one of them by the group’s link', async () => {
    await expect(shown(iness, 'It’s full, so you would join the waiting list.')).toBeVisible();
    await snap(iness, 'weekly-full');
    await choose(iness, 'I’m in');
    await expect(shown(iness, 'You’re next on the waiting list')).toBeVisible();

    await press(anas, /^Invite your group/);
    const hugos = await open(hugo, await shown(anas, /\/j\//).innerText());
    await snap(anas, 'weekly-link');
    await press(anas, 'Back');
    await hugos.getByRole('link', { name: 'Join the match' }).click();
    await press(hugos, 'Join the match');
    await expect(shown(hugos, 'You’re number 2 on the waiting list')).toBeVisible();
    await expect(faces(iness, 'Waiting list')).toContainText(/You.*Hugo Pinto/);
    expect(await accessFaults(iness)).toEqual([]);
    await snap(iness, 'weekly-waiting');
  });

  await test.step('one drops out an hour before, and the next is in and told at once', async () => {
    server.clock.set('2031-03-05T18:00:00Z');
    await reopenAt(martas, '2031-03-05T18:00:00Z');
    await iness.close();
    await press(martas, /Today 19:00 · Ana, Clara and 5 more/);
    await choose(martas, 'I’m out');
    await snap(martas, 'weekly-give-up');
    await press(martas, 'Give it up');
    await expect(faces(anas, 'In')).toContainText('Inês Costa');
    await expect(faces(anas, 'Out')).toContainText('Marta Reis');
    await expect(faces(anas, 'Waiting list')).toHaveText(/^HPHugo PintoNo\. 1$/);
    await expect
      .poll(() =>
        server.inbox.messages.flatMap(({ to, text }) => (to === ines.email ? text : [])).join(),
      )
      .toContain('A place came free');
    await snap(martas, 'weekly-out');
  });

  server.clock.set(WEDNESDAY);
  await server.sweep();
  await reopenAt(anas, WEDNESDAY);
  await test.step('those who are In play an Americano', async () => {
    await snap(anas, 'weekly-on-court');
    await press(anas, /^Start an Americano/);
    await press(anas, 'Start with 8 players');
    await enter(anas, 1, 15);
    await enter(anas, 2, 12);
    await press(anas, 'Next round');
    await expect(shown(anas, /Round 2 of/)).toBeVisible();
    await enter(anas, 1, 12);
    await enter(anas, 2, 12);
    await press(anas, 'More');
    await press(anas, /^Finish now/);
    await expect(rowAt(anas, 1).getByRole('img', { name: 'Winner' })).toBeVisible();
    await expect(rowAt(anas, 1)).toContainText('27');
    await expect(anas.getByRole('row', { name: /Inês/ })).toBeVisible();
    await expect(anas.getByRole('row', { name: /Marta|Hugo/ })).toHaveCount(0);
    await expect
      .poll(async () => (await ines.call(americanosApi.mine)).items)
      .toMatchObject([{ playerCount: 8, isOver: true }]);
  });

  await test.step('next week’s game is already asking', async () => {
    await reopenAt(martas, WEDNESDAY);
    await snap(martas, 'weekly-started');
    await press(martas, /Next game.*Wed 12 Mar 19:00 · 7 places left/);
    await expect(shown(martas, 'No answer yet · 9')).toBeVisible();
    await snap(martas, 'weekly-next');
    await choose(martas, 'I’m in');
    await expect(shown(martas, '2 of 8 in')).toBeVisible();
  });
});
