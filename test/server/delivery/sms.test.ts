/** Text messages from the queue to a gateway that answers as docs/production.md says. */
import { accountsApi } from '@core/api/accounts';
import { startChallenge } from '@server/accounts/challenges';
import { users } from '@server/accounts/tables';
import { Undeliverable } from '@server/delivery/message';
import { gatewaySms } from '@server/delivery/sms';
import { eq } from 'drizzle-orm';
import fastify from 'fastify';
import { afterAll, expect, test, vi } from 'vitest';
import { serverForFile } from '../serverForFile';
import { countJobs } from './queued';

/** 160 of the ASCII characters in GSM 03.38's basic table. Any other would cut a segment to 70. */
const ONE_SEGMENT = /^[ -Z_a-z]{1,160}$/;

const posts = [];
const answer = vi.fn((reply) => reply.status(202).send());
const gateway = fastify().post('/', ({ body, headers }, reply) => {
  if (headers.authorization !== 'Bearer right') return reply.status(401).send();
  posts.push({ body, key: headers['idempotency-key'] });
  answer(reply);
});
const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => gateway.close());
const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent' },
  parts: { sms: gatewaySms(url, 'right') },
});

async function requestCode(phone) {
  const { id } = await server.addUser();
  await server.act(({ db }) => db.update(users).set({ phone }).where(eq(users.id, id)));
  return server.nobody.call(accountsApi.requestCode, { body: { address: phone } });
}

async function postsTo(phone) {
  await expect.poll(() => countJobs(server, 'send_code')).toBe(0);
  return posts.filter(({ body }) => body.to === phone);
}

test('each kind of text fits one segment, and has a key of its own', async () => {
  const to = '+351912345671';
  await requestCode(to);
  await server.act((ctx) => startChallenge(ctx, { purpose: 'sign_up', address: to }));
  const [first, second] = await postsTo(to);
  for (const { body } of [first, second])
    expect(body).toEqual({ to, text: expect.stringMatching(ONE_SEGMENT) });
  expect(first.key).not.toBe(second.key);
});

test('after a lost answer and a 503, the same code is posted under the same key', async () => {
  answer
    .mockImplementationOnce((reply) => reply.raw.destroy())
    .mockImplementationOnce((reply) => reply.status(503).send());
  const { challengeId } = await requestCode('+351912345672');
  const [first, ...again] = await postsTo('+351912345672');
  expect(again).toEqual([first, first]);
  const { account } = await server.nobody.call(accountsApi.signInWithCode, {
    params: { id: challengeId },
    body: { code: first.body.text.slice(0, 6) },
  });
  expect(account.phone).toBe('+351912345672');
});

test('a number that the gateway refuses is tried once', async () => {
  answer.mockImplementationOnce((reply) => reply.status(422).send());
  await requestCode('+351912345673');
  expect(await postsTo('+351912345673')).toHaveLength(1);
});

test('with a wrong token the text waits for the operator', async () => {
  const sent = gatewaySms(url, 'wrong').send({ to: '+351912345674', text: 'Hello' });
  await expect(sent).rejects.toThrow('401');
  await expect(sent).rejects.not.toBeInstanceOf(Undeliverable);
});
