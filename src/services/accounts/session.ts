import { accountsApi, type SignedIn } from '@core/api/accounts';
import { Refusal } from '@core/api/errors';
import { sessionRestored, useSession } from '@/stores/session';
import { persistOptions, queryClient } from '../api/cache';
import { call } from '../api/client';
import { writeToken } from '../storage/tokenVault';

const RESUME_WAIT_MS = 3000;

// However a sign-in ends, what it fetched goes with it.
useSession.subscribe(({ account, token }, before) => {
  if (!before.account || account?.id === before.account.id) return;
  queryClient.getQueryCache().clear();
  void persistOptions.persister.removeClient();
  // A token that the server refused. One that couldn't be read may still be good.
  if (!account && token) void writeToken(null);
});

export async function beginSession({ account, token }: SignedIn): Promise<void> {
  await writeToken(token);
  useSession.setState({ account, token, ownerId: account.id });
}

/** Takes up a sign-in that the device still holds a token or cookie for, but no longer remembers. */
export async function resumeSession(): Promise<void> {
  await sessionRestored;
  if (!useSession.getState().account) {
    const account = await call(accountsApi.me, {}, { timeout: RESUME_WAIT_MS }).catch(() => null);
    if (account) useSession.setState({ account, ownerId: account.id });
  }
  useSession.setState({ isRestored: true });
}

/** Leaves nothing of the account on this device. */
export async function forgetSession(): Promise<void> {
  useSession.setState({ account: null, token: null, ownerId: null });
  await writeToken(null);
}

/** Needs the server, since only it can end the sign-in and remove a browser's cookie. */
export async function signOut(): Promise<void> {
  await call(accountsApi.signOut, {}).catch((error) => {
    if (!(error instanceof Refusal && error.code === 'signed_out')) throw error;
  });
  await forgetSession();
}
