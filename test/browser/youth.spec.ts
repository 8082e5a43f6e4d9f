import { connectionsApi } from '@core/api/contacts';
import { dayOf } from '@core/time';
import { sub } from 'date-fns/sub';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { addCourt } from '../server/courts/anyCourt';
import { say } from '../support/chat';
import { agree } from '../support/invites';
import { playMatch } from '../support/matches';
import { startServerProcess } from '../../bench/support/serverProcess';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { fillSignUp, finishSignUp } from './signUp';
import { storedOnDevice } from './storedOnDevice';

test('a 15-year-old waits for a guardian, then finds only youth @youth @acceptance', async ({
  server,
  open,
}) => {
  const adult = await server.addUser({ name: 'Marta Reis' });
  await server.addYouth({ name: 'Leo Pires' });

  const youth = await open(null);
  const birthDate = dayOf(sub(new Date(), { years: 15, days: 100 }));
  await fillSignUp(youth, { name: 'Tiago Matos', email: 'tiago@example.org', birthDate });
  await press(youth, 'Continue');
  await expect(shown(youth, 'you need a guardian’s e-mail')).toBeVisible();
  await fill(youth, 'Guardian’s e-mail', 'helna@example.org');
  await finishSignUp(youth, server, 'tiago@example.org');
  await expect(shown(youth, 'Waiting for your guardian')).toBeVisible();
  await youth.goto('/players');
  await fill(youth, 'Guardian’s e-mail', 'helena@example.org');
  await press(youth, 'Send again');
  await expect(shown(youth, 'written to helena@example.org')).toBeVisible();
  await snap(youth, 'waiting');

  const [link] = (await server.takeMail('helena@example.org')).text.match(/http\S+/);
  const guardian = await open(null, link);
  await expect(shown(guardian, 'Your child needs your approval')).toBeVisible();
  await snap(guardian, 'guardian-link');
  await fillSignUp(guardian, { name: 'Helena Matos', email: 'helena@example.org' });
  await finishSignUp(guardian, server, 'helena@example.org');
  await expect(shown(guardian, 'Tiago M.')).toBeVisible();
  await expect(shown(youth, 'Waiting for your guardian')).toBeVisible();
  await snap(guardian, 'approval');
  await press(guardian, 'Approve');

  await press(youth, 'Start playing');
  await expect(shown(youth, 'Leo Pires')).toBeVisible();
  await expect(shown(youth, 'Marta Reis')).toBeHidden();
  await openTab(youth, 'Ranking');
  await expect(youth.getByRole('tab', { name: 'U16' })).toHaveAttribute('aria-selected', 'true');
  for (const path of [`/players/${adult.id}`, `/chats/with/${adult.id}`]) {
    await youth.goto(path);
    await expect(shown(youth, 'We can’t find that player.')).toBeVisible();
  }
});

test('a guardian follows their children, and revoking clears an app on another server @youth', async ({
  server,
  open,
}) => {
  const tiago = await server.addYouth({ name: 'Tiago Matos' });
  const leo = await server.addYouth({ name: 'Leonor Pires' });
  await server.addUser({
    name: 'Maria da Conceição Albuquerque Matos',
    age: 17,
    guardian: tiago.guardian,
  });
  const court = await addCourt(await server.addUser(), { name: 'Jamor Courts' });
  await leo.call(connectionsApi.request, { params: { id: tiago.id } });
  await say(server, tiago, leo, 'Are you free on Saturday?');
  await say(server, leo, tiago, 'Yes! Bring new balls');
  await playMatch(tiago, leo);
  await agree(tiago, leo, { courtId: court.id });

  const second = await startServerProcess(server.databaseUrl, {
    WEB_ROOT: 'dev/dist',
    SMTP_URL: server.inbox.smtpUrl,
  });
  try {
    const youth = await open(tiago, `/courts/${court.id}`, { baseURL: second.url });
    await press(youth, 'Ask my guardian');
    await expect(shown(youth, 'Guardian asked')).toBeVisible();
    await moveTo(youth, `/chats/with/${leo.id}`);
    await fill(youth, 'Message', 'An unsent draft');
    await expect.poll(() => storedOnDevice(youth)).toContain('Bring new balls');

    const guardian = await open(tiago.guardian, '/profile', {
      colorScheme: 'dark',
      viewport: { width: 320, height: 690 },
    });
    await press(guardian, /Guardian dashboard/);
    await expect(shown(guardian, 'Tiago would like to play at this court.')).toBeVisible();
    await snap(guardian, 'dashboard');
    const ofChild = (name, button) =>
      guardian.getByRole('group', { name }).getByRole('button', { name: button }).click();
    await ofChild('Tiago Matos', 'Activity');
    await expect(shown(guardian, /with Leonor$/)).toBeVisible();
    await snap(guardian, 'child-Schedule');
    for (const [view, text] of [
      ['Matches', '6-3 6-4'],
      ['Contacts', 'Request received'],
      ['Chats', 'Leonor: Yes!'],
    ]) {
      await openTab(guardian, view);
      await expect(shown(guardian, text)).toBeVisible();
      await snap(guardian, `child-${view}`);
    }
    await press(guardian, /Leonor: Yes!/);
    await expect(shown(guardian, 'Are you free on Saturday?')).toBeVisible();
    await expect(guardian.getByRole('textbox')).toHaveCount(0);
    await say(server, leo, tiago, 'Ten o’clock?');
    await expect(shown(guardian, 'Ten o’clock?')).toBeVisible();
    await snap(guardian, 'child-chat');

    await moveTo(guardian, '/guardian');
    await ofChild('Tiago Matos', 'Revoke');
    await press(guardian, 'Revoke access');
    await expect(shown(youth, 'Create account')).toBeVisible();
    await expect
      .poll(() => storedOnDevice(youth))
      .not.toMatch(/Tiago|Leonor|new balls|unsent draft/);
    await press(youth, 'Sign in');
    await fill(youth, 'E-mail', tiago.email);
    await fill(youth, 'Password', DEMO_PASSWORD);
    await press(youth, 'Sign in');
    await expect(shown(youth, 'Your guardian has paused this account.')).toBeVisible();

    await ofChild('Tiago Matos', 'Restore');
    await expect(shown(guardian, 'Revoked')).toBeHidden();
    await press(youth, 'Sign in');
    await expect(shown(youth, 'Bring new balls')).toBeVisible();

    await ofChild(/^Maria/, 'Activity');
    await press(guardian, 'Delete this account');
    await fill(guardian, 'Your password', DEMO_PASSWORD);
    await press(guardian, 'Delete account');
    await press(guardian, 'Delete for good');
    await expect(shown(guardian, 'Asked of you')).toBeVisible();
    await expect(shown(guardian, 'Maria da')).toBeHidden();
    await snap(guardian, 'dashboard-after');
  } finally {
    await second.stop('SIGKILL');
  }
});
