import { accountsApi } from '@core/api/accounts';
import { startChallenge } from '@server/accounts/challenges';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from './serverForFile';

const server = await serverForFile();

test('a job that a killed process had taken is done by another', async () => {
  const { email } = await server.addUser();
  const { challengeId } = await server.act(async (ctx) => {
    const started = await startChallenge(ctx, { purpose: 'sign_in', address: email });
    await ctx.db.execute(sql`
      update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = now() - interval '10 minutes', attempts = 1
      where payload ->> 'challengeId' = ${started.challengeId}`);
    return started;
  });

  await server.sweep();

  const { account } = await server.nobody.call(accountsApi.signInWithCode, {
    params: { id: challengeId },
    body: { code: await server.takeCode(email) },
  });
  expect(account.email).toBe(email);
});
