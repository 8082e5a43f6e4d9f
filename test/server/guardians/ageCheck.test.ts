import { UNDISCLOSED } from '@core/age/storeRange';
import { accountsApi } from '@core/api/accounts';
import { appealsApi } from '@core/api/appeals';
import { guardianApi, youthApi } from '@core/api/guardians';
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { expect, test } from 'vitest';
import { addOperator } from '../../support/operators';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const TEEN = { lowerBound: 13, upperBound: 17 };
const ADULT = { lowerBound: 18, upperBound: null };

async function standingAfter(user, body) {
  await user.call(youthApi.answerAgeCheck, { body });
  return (await user.call(accountsApi.me)).standing;
}

test('declining is no mismatch, and the store is asked only once', async () => {
  const user = await server.addUser();
  expect(await user.call(youthApi.ageCheck)).toEqual({ isDue: true });
  expect(await standingAfter(user, UNDISCLOSED)).toBe('active');
  expect(await user.call(youthApi.ageCheck)).toEqual({ isDue: false });
  expect(await standingAfter(user, TEEN)).toBe('active');
});

test('neither a guardian nor another phone lifts a mismatch', async () => {
  const youth = await server.addYouth();
  expect(await standingAfter(youth, ADULT)).toBe('age_mismatch');
  await youth.guardian.call(guardianApi.approve, { params: { id: youth.id } });
  expect(await standingAfter(youth, TEEN)).toBe('age_mismatch');
});

test('an appeal reaches an operator, whose word on the birth date is final', async () => {
  const [user, operator] = [await server.addUser(), await addOperator(server)];
  await standingAfter(user, TEEN);
  for (const text of ['Help', 'This is my son’s old phone.'])
    await user.call(appealsApi.send, { body: { text } });
  const { items } = await operator.call(moderationApi.appeals);
  expect(items).toMatchObject([{ text: 'This is my son’s old phone.', sender: { id: user.id } }]);

  const params = { id: user.id };
  expect((await operator.call(accountModerationApi.account, { params })).disputedAge).toEqual(TEEN);
  const body = { birthDate: user.birthDate, note: 'You’re back in.' };
  await operator.call(accountModerationApi.correctBirthDate, { params, body });
  await operator.call(moderationApi.answerAppeal, { params: items[0], body });
  expect(await standingAfter(user, TEEN)).toBe('active');
  expect((await user.call(appealsApi.mine)).appeal.answer).toBe('You’re back in.');
  expect((await operator.call(moderationApi.workload)).appeals).toBe(0);
});
