/** Mail from the queue to an SMTP server that misbehaves. */
import { accountsApi } from '@core/api/accounts';
import { profileApi } from '@core/api/profile';
import { MAIL_AFTER_MINUTES } from '@core/notices';
import { sendCodeJob } from '@server/accounts/sendCode';
import { smtpMailer } from '@server/delivery/mail';
import { notify } from '@server/notices/notify';
import { range } from 'es-toolkit';
import { EventEmitter, once } from 'node:events';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { openMailServer, reply } from '../../support/mailServer';
import { serverForFile } from '../serverForFile';
import { countJobs } from './queued';

const manner = { atRecipient: vi.fn(), afterText: vi.fn() };
const smtp = await openMailServer(manner);
afterAll(smtp.close);
const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent' },
  parts: { mailer: smtpMailer(smtp.url, 'hello@letcord.test') },
});
beforeEach(() => {
  for (const step of Object.values(manner)) step.mockReset();
  return server.jobsDone();
});

const requestCode = (address) => server.nobody.call(accountsApi.requestCode, { body: { address } });
const signIn = (id, { text }) =>
  server.nobody.call(accountsApi.signInWithCode, {
    params: { id },
    body: { code: text.slice(0, 6) },
  });
const leaveNotice = (users, isUrgent) =>
  server.act((ctx) =>
    notify(
      ctx,
      users.map(({ id }) => id),
      { kind: 'membershipEnded', link: '/', isUrgent },
    ),
  );

async function mailsTo(address, count = 1) {
  await expect.poll(() => smtp.mailsTo(address).length).toBeGreaterThanOrEqual(count);
  return smtp.mailsTo(address);
}

test('a code, an urgent notice and the sweep pass bulk mail that the mail server sits on', async () => {
  const [ana, bea, ...crowd] = await Promise.all(range(12).map(() => server.addUser()));
  const post = new EventEmitter();
  const resumed = once(post, 'resumed');
  manner.afterText.mockImplementation(({ to }) => [ana.email, bea.email].includes(to) || resumed);
  await leaveNotice(crowd, false);
  server.clock.advance({ minutes: MAIL_AFTER_MINUTES });
  await server.sweep();
  await expect.poll(() => smtp.seen.mails).toHaveLength(3);

  await requestCode(ana.email);
  await leaveNotice([bea], true);
  await server.act(({ db }) => db.execute(`select graphile_worker.add_job('sweep')`));

  await Promise.all([mailsTo(ana.email), mailsTo(bea.email)]);
  await expect.poll(() => countJobs(server, 'sweep')).toBe(0);
  expect(await countJobs(server, 'mail_notices')).toBe(crowd.length);
  post.emit('resumed');
  await Promise.all(crowd.map(({ email }) => mailsTo(email)));
});

test('a 550 ends the job at its first try', async () => {
  const { email } = await server.addUser();
  manner.atRecipient.mockImplementation(() => reply(550, 'No such user'));
  await requestCode(email);
  await expect.poll(() => countJobs(server, 'send_code')).toBe(0);
  expect(smtp.seen.recipients.filter((to) => to === email)).toHaveLength(1);
});

test('a code that is put off with a 451 is due again in seconds, and then works', async () => {
  const { id, email } = await server.addUser();
  manner.atRecipient.mockImplementationOnce(() => reply(451, 'Try later'));
  const { challengeId } = await requestCode(email);
  const [mail] = await mailsTo(email);
  expect((await signIn(challengeId, mail)).account.id).toBe(id);
});

test('until a code has left, its next try waits where any process can take it', async () => {
  const { email } = await server.addUser();
  const post = new EventEmitter();
  manner.afterText.mockReturnValue(once(post, 'resumed'));
  await requestCode(email);
  await mailsTo(email);

  const { rowCount } = await server.act(({ db }) =>
    db.execute(`select from graphile_worker.jobs where task_identifier = 'send_code'
      and locked_by is null and run_at < now() + interval '30 seconds'`),
  );
  post.emit('resumed');

  expect(rowCount).toBe(1);
  await expect.poll(() => countJobs(server, 'send_code')).toBe(0);
  expect(smtp.mailsTo(email)).toHaveLength(1);
});

test('a mail whose acceptance was lost comes again with the same Message-ID and text', async () => {
  const [ana, bea] = [await server.addUser(), await server.addUser()];
  manner.afterText.mockImplementation(({ to }) => smtp.mailsTo(to).length === 1 && smtp.hangUp());
  const { challengeId } = await requestCode(ana.email);
  await mailsTo(ana.email);
  await leaveNotice([bea], true);

  for (const { email } of [ana, bea]) {
    const [{ messageId, text }, second] = await mailsTo(email, 2);
    expect(second).toMatchObject({ messageId, text });
  }
  expect((await signIn(challengeId, smtp.mailsTo(ana.email)[0])).account.id).toBe(ana.id);
});

test.each([0, 1])('when another process sends a code again, mail %i works', async (index) => {
  const { id, email } = await server.addUser();
  const started = await requestCode(email);
  await mailsTo(email);
  // A second copy of the module has a key of its own.
  const elsewhere = await import('../../../server/accounts/sendCode.ts?elsewhere');
  await server.act((ctx) => elsewhere.sendCodeJob.run(ctx, started));
  const mails = await mailsTo(email, 2);
  expect((await signIn(started.challengeId, mails[index])).account.id).toBe(id);
});

test('a code that couldn’t leave in its lifetime is not sent late', async () => {
  const { email } = await server.addUser();
  const started = await requestCode(email);
  await mailsTo(email);
  server.clock.advance({ minutes: 11 });
  await server.act((ctx) => sendCodeJob.run(ctx, started));
  expect(smtp.mailsTo(email)).toHaveLength(1);
});

test.each([
  ['a multipart form', () => new FormData()],
  ['a plain form', () => new URLSearchParams()],
])('List-Unsubscribe stops notice mail by %s, and only with its signature', async (_, makeForm) => {
  const [ana, bea] = [await server.addUser(), await server.addUser()];
  await leaveNotice([ana], true);
  const [{ headerLines, headers }] = await mailsTo(ana.email);
  expect(headerLines.map(({ line }) => line)).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );
  const { url } = headers.get('list').unsubscribe;
  const body = makeForm();
  body.set('List-Unsubscribe', 'One-Click');
  const wantsMail = async (user) => (await user.call(profileApi.preferences)).wantsNoticeMail;

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect((await fetch(url.replace(ana.id, bea.id), { method: 'POST', body })).status).toBe(404);
  expect([await wantsMail(ana), await wantsMail(bea)]).toEqual([true, true]);

  expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  expect([await wantsMail(ana), await wantsMail(bea)]).toEqual([false, true]);
});
