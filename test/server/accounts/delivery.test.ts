import { accountsApi } from '@core/api/accounts';
import { smtpMailer } from '@server/delivery/mail';
import { gatewaySms } from '@server/delivery/sms';
import { sql } from 'drizzle-orm';
import fastify from 'fastify';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { openInbox } from '../../../dev/server/inbox';
import { serverForFile } from '../serverForFile';

const smtpPort = await getPort({ host: '127.0.0.1' });
const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent' },
  parts: {
    sms: undefined,
    mailer: smtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'hello@letcord.test'),
  },
});
const requestCode = (address) => server.nobody.call(accountsApi.requestCode, { body: { address } });

test('mail that meets an outage is sent once the mail server is back', async () => {
  const { email, id } = await server.addUser();
  const { challengeId } = await requestCode(email);
  const failedJobs = () =>
    server.act(
      async ({ db }) =>
        (await db.execute(sql`select from graphile_worker.jobs where last_error is not null`))
          .rowCount,
    );
  await expect.poll(failedJobs, { timeout: 20_000 }).toBe(1);

  const inbox = await openInbox(undefined, smtpPort);
  onTestFinished(inbox.close);
  await expect.poll(() => inbox.messages, { timeout: 40_000 }).toHaveLength(1);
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

test('a text message is posted to the gateway, and its refusal is a failure', async () => {
  const posted = [];
  const gateway = fastify().post('/', async ({ body, headers }, reply) => {
    posted.push(body);
    return reply.status(headers.authorization === 'Bearer right' ? 202 : 401).send();
  });
  const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => gateway.close());

  const sms = { to: '+351912345678', text: 'Olá' };
  await gatewaySms(url, 'right').send(sms);
  expect(posted).toEqual([sms]);
  await expect(gatewaySms(url, 'wrong').send(sms)).rejects.toThrow('401');
});
