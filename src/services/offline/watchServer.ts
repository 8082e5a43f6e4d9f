import { accountsApi } from '@core/api/accounts';
import { isOffline, useConnection } from '@/stores/connection';
import { queryClient } from '../api/cache';

const ASK_EVERY_MS = 5000;

/** The smallest request that tells an ended sign-in from a lost connection. */
export function askServer(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [accountsApi.me.path] }, { cancelRefetch: false });
}

/** While the server is slow or silent, keeps asking; once it answers, reloads what had failed. */
export function watchServer(): () => void {
  const asking = setInterval(async () => {
    const { hasNetwork, serverAnswers } = useConnection.getState();
    if (!hasNetwork || serverAnswers) return;
    await askServer();
    if (isOffline(useConnection.getState())) return;
    await queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }, ASK_EVERY_MS);
  return () => clearInterval(asking);
}
