/** The mailer alone, against a real SMTP server. */
import { smtpMailer } from '@server/delivery/mail';
import { Undeliverable } from '@server/delivery/message';
import { expect, onTestFinished, test } from 'vitest';
import { openMailServer, reply } from '../../support/mailServer';

const FROM = 'Letcord <hello@letcord.test>';
const MAIL = { to: 'ana@example.org', subject: 'Olá', text: 'Até já' };

async function open(manner?, options?) {
  const smtp = await openMailServer(manner, options);
  onTestFinished(smtp.close);
  return smtp;
}

const failureOf = (url) =>
  smtpMailer(url, FROM)
    .send(MAIL)
    .then(
      () => expect.unreachable(),
      (error) => error,
    );

/** It offers STARTTLS with a certificate that nobody trusts, and takes a password only after that. */
async function openGuarded(password, query = '?tls.rejectUnauthorized=false') {
  const smtp = await open(
    {},
    {
      disabledCommands: [],
      logger: false,
      onAuth: (given, _, done) => done(null, { user: given.password === 'right' && 'letcord' }),
    },
  );
  return {
    ...smtp,
    url: smtp.url.replace('//', password ? `//letcord:${password}@` : '//') + query,
  };
}

test('mails share a connection, and each has a Message-ID of its own', async () => {
  const { url, seen } = await open();
  const mailer = smtpMailer(url, FROM);
  for (let sent = 0; sent < 3; sent++) await mailer.send(MAIL);
  expect(seen.connections).toBe(1);
  expect(new Set(seen.mails.map(({ messageId }) => messageId)).size).toBe(3);
  expect(seen.mails[0]).toMatchObject({
    subject: 'Olá',
    messageId: expect.stringMatching(/^<\w+@letcord\.test>$/),
  });
});

test.each([
  ['atRecipient', 550, true],
  ['afterText', 554, true],
  ['atRecipient', 450, false],
  ['atRecipient', 421, false],
  ['afterText', 451, false],
])('a refusal %s with %i is final: %s', async (step, code, isFinal) => {
  const { url } = await open({ [step]: () => reply(code, `<${MAIL.to}> refused`) });
  const failure = await failureOf(url);
  expect(failure instanceof Undeliverable).toBe(isFinal);
  expect(failure.message).toContain(`${code} [address] refused`);
});

test('STARTTLS comes before the password and the mail', async () => {
  const { url, seen } = await openGuarded('right');
  await smtpMailer(url, FROM).send(MAIL);
  expect(seen.mails).toMatchObject([{ to: MAIL.to, isSecure: true }]);
});

test.each([
  ['an untrusted certificate', ['right', ''], /certificate/],
  ['a wrong password', ['wrong'], /535/],
  ['no password', [''], /530/],
])('with %s the mail waits for the operator', async (_, settings, cause) => {
  const { url, seen } = await openGuarded(...settings);
  const failure = await failureOf(url);
  expect(failure.message).toMatch(cause);
  expect(failure).not.toBeInstanceOf(Undeliverable);
  expect(seen.mails).toEqual([]);
});
