import { accountsApi } from '@core/api/accounts';
import { DONE } from '@core/api/fields';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Area } from '../area';
import type { Context } from '../context';
import { route } from '../http/route';
import { CODES, startChallenge } from './challenges';
import { clearSessionCookie, grantSession, presentedToken } from './credentials';
import { askGuardianJob } from './guardianship';
import { readSignInAddress } from './readSignInAddress';
import { sendCodeJob } from './sendCode';
import { endSession } from './sessions';
import { PASSWORD_TRIES, proveCode, provePassword } from './signIn';
import { startSignUp } from './signUp';
import { challenges, sessions, throttles } from './tables';
import { toAccount } from './viewer';

async function forgetLapsed({ db, now, tell }: Context): Promise<void> {
  await db.delete(challenges).where(lt(challenges.createdAt, subDays(now, 1)));
  const ended = await db.delete(sessions).where(lt(sessions.expiresAt, now)).returning();
  tell(
    ended.map(({ userId }) => userId),
    { type: 'sessions-ended' },
  );
  await db.delete(throttles).where(lt(throttles.resetsAt, now));
}

export const accountsArea: Area = {
  jobs: [sendCodeJob, askGuardianJob],
  sweeps: [forgetLapsed],
  routes: [
    route(accountsApi.signUp, (ctx, { body }) => startSignUp(ctx, body), { transaction: false }),
    route(
      accountsApi.signIn,
      async (ctx, { body, ...exchange }) => {
        const address = await readSignInAddress(ctx, body, PASSWORD_TRIES);
        return grantSession(ctx, exchange, await provePassword(ctx, address, body.password));
      },
      { transaction: false },
    ),
    route(accountsApi.requestCode, async (ctx, { body }) =>
      startChallenge(ctx, {
        purpose: 'sign_in',
        address: await readSignInAddress(ctx, body, CODES),
      }),
    ),
    route(
      accountsApi.signInWithCode,
      async (ctx, { params, body, ...exchange }) =>
        grantSession(ctx, exchange, await proveCode(ctx, params.id, body.code, body.newPassword)),
      { transaction: false },
    ),
    route(accountsApi.signOut, async (ctx, { request, reply }) => {
      await endSession(ctx, presentedToken(request) ?? '');
      clearSessionCookie(reply);
      return DONE;
    }),
    route(accountsApi.me, async ({ now }, { viewer }) => toAccount(viewer, now)),
  ],
};
