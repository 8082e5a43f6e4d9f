import { accountsApi } from '@core/api/accounts';
import { smtpMailer } from '@server/delivery/mail';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openInbox } from '../../../dev/server/inbox';
import { reservePort } from '../../support/reservePort';
import { serverForFile } from '../serverForFile';

const smtpPort = await reservePort();
const mailer = smtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'hello@letcord.test');
const send = vi.spyOn(mailer, 'send');
const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent' },
  parts: {
    sms: undefined,
    mailer,
  },
});
const requestCode = (address) => server.nobody.call(accountsApi.requestCode, { body: { address } });

test('mail that meets an outage is sent once the mail server is back', async () => {
  const { email, id } = await server.addUser();
  const { challengeId } = await requestCode(email);
  await expect.poll(() => send.mock.settledResults[0]?.type).toBe('rejected');

  const inbox = await openInbox(undefined, smtpPort);
  onTestFinished(inbox.close);
  await expect.poll(() => inbox.messages).toHaveLength(1);
  const code = inbox.messages[0].text.slice(0, 6);
  const { account } = await server.nobody.call(accountsApi.signInWithCode, {
    params: { id: challengeId },
    body: { code },
  });
  expect(account.id).toBe(id);
});

test('without a gateway a phone number is refused', async () => {
  await expect(requestCode('+351912345678')).rejects.toMatchObject({ field: 'address' });
});
