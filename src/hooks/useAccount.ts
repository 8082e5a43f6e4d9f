import type { Account } from '@core/api/accounts';
import { createContext, use } from 'react';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, on any screen that isn't public. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs a screen that requires a sign-in');
  return account;
}
