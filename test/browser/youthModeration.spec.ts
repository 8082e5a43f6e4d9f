import { chatApi } from '@core/api/chat';
import { courtsApi } from '@core/api/courts';
import { addCourt } from '../server/courts/anyCourt';
import { say } from '../support/chat';
import { playMatch, pointsOf } from '../support/matches';
import { addOperator } from '../support/operators';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { fillSignUp, finishSignUp } from './signUp';

async function decide(page, button, note, field = 'Reason') {
  await press(page, button);
  await fill(page, field, note);
  await snap(page, `decide-${note.split(' ')[0]}`);
  await press(page, 'Confirm');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a store’s age that contradicts the birth date blocks the account until an appeal is upheld @youth', async ({
  server,
  open,
}) => {
  const page = await open(null);
  await page.evaluate(() => localStorage.setItem('storeAge', '15'));
  await fillSignUp(page, { name: 'Ana Silva', email: 'ana@example.org' });
  await finishSignUp(page, server, 'ana@example.org');
  await expect(shown(page, 'doesn’t match the age on your store account')).toBeVisible();
  await fill(page, 'Your message', 'This is my son’s old phone.');
  await press(page, 'Send message');
  await expect(shown(page, 'We have your message')).toBeVisible();
  await snap(page, 'age-mismatch');

  const operator = await open(await addOperator(server), '/operator/appeals');
  await expect(shown(operator, 'my son’s old phone')).toBeVisible();
  await snap(operator, 'appeals');
  await press(operator, /Ana Silva/);
  await expect(shown(operator, 'The app store gave the age as 15')).toBeVisible();
  await snap(operator, 'account-case');
  await decide(operator, 'Answer', 'We believe you.', 'Your answer');
  await expect(shown(page, 'Our answer: We believe you.')).toBeVisible();
  await decide(operator, 'Settle birth date', 'Saw her ID');
  await expect(shown(page, 'How do you play?')).toBeVisible();
});

test('an operator works through the reports, youth first, and all of it is logged @youth', async ({
  server,
  open,
}) => {
  const [faker, rui] = [
    await server.addUser({ name: 'Fábio Faria' }),
    await server.addUser({ name: 'Rui Neves' }),
  ];
  const { params } = await addCourt(faker, { name: 'Jamor Courts' });
  await rui.call(courtsApi.report, { params, body: { reason: 'untrue', details: 'I manage it.' } });
  await playMatch(faker, rui);
  const [bully, tiago] = [
    await server.addYouth({ name: 'Bruno Lopes' }),
    await server.addYouth({ name: 'Tiago Matos' }),
  ];
  await say(server, tiago, bully, 'Good game!');
  const { id } = await say(server, bully, tiago, 'You cheat. Don’t come back.');
  await tiago.call(chatApi.report, { params: { id }, body: { reason: 'abuse' } });

  const page = await open(await addOperator(server), '/profile');
  await press(page, /^Operator/);
  await expect(shown(page, 'Open reports')).toBeVisible();
  await snap(page, 'operator');
  await press(page, 'Reports');
  await expect(page.getByRole('button', { name: /Abuse|False/ })).toHaveText([/Youth/, /Jamor/]);
  await snap(page, 'queue');
  await press(page, /Abuse or harassment/);
  await expect(shown(page, 'Good game!')).toBeVisible();
  await snap(page, 'report');
  await decide(page, 'Remove message', 'Bullying');
  await expect(shown(page, 'Closed')).toBeVisible();
  await press(page, /Bruno Lopes/);
  await decide(page, 'Suspend account', 'Insulting other players');
  await decide(page, 'Restore account', 'He apologised');

  await moveTo(page, '/operator/reports');
  await press(page, /False or misleading/);
  await press(page, /Rui Neves/);
  await press(page, 'Hand them a court');
  await fill(page, 'Court’s name or street', 'jamor');
  await decide(page, 'Hand over', 'Confirmed by phone');
  await expect(shown(page, 'Managed by Rui Neves')).toBeVisible();

  await moveTo(page, '/operator');
  await fill(page, 'E-mail or phone', faker.email);
  await press(page, 'Open account');
  await press(page, 'Their matches');
  await decide(page, /6-3 6-4/, 'Never played');
  expect(await pointsOf([faker, rui])).toEqual([0, 0]);

  await moveTo(page, '/operator/log');
  for (const action of ['Removed a message', 'Suspended', 'Restored', 'Handed a court', 'Voided'])
    await expect(shown(page, action)).toBeVisible();
  await snap(page, 'log');
});
