import { accountsApi } from '@core/api/accounts';
import { startChallenge } from '@server/accounts/challenges';
import { sendCodeJob } from '@server/accounts/sendCode';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from './serverForFile';

const server = await serverForFile();

function abandonCodeJob(address) {
  return server.act(async (ctx) => {
    const started = await startChallenge(ctx, { purpose: 'sign_in', address });
    await ctx.db.execute(sql`
      update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = now() - interval '10 minutes', attempts = 1
      where payload ->> 'challengeId' = ${started.challengeId}`);
    return started;
  });
}

test('a job that a killed process had taken is done by another', async () => {
  const { email } = await server.addUser();
  const { challengeId } = await abandonCodeJob(email);

  await server.sweep();

  const { account } = await server.nobody.call(accountsApi.signInWithCode, {
    params: { id: challengeId },
    body: { code: await server.takeCode(email) },
  });
  expect(account.email).toBe(email);
});

test('a code that a later try has sent isn’t sent again for the killed one', async () => {
  const { email } = await server.addUser();
  const started = await abandonCodeJob(email);
  await server.act((ctx) => sendCodeJob.run(ctx, started));

  await server.sweep();
  await server.jobsDone();

  expect(server.inbox.messages.filter(({ to }) => to === email)).toHaveLength(1);
});
