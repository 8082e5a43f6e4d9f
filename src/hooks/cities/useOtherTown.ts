import type { Account } from '@core/api/accounts';
import type { TownRef } from '@core/api/cities';
import { useAccount } from '../useAccount';

/** A town's name for a row, unless it is the account's own. */
export function otherTown(account: Account, town: TownRef | null | undefined): string | undefined {
  return town?.id === account.town.id ? undefined : town?.name;
}

export function useOtherTown(town: TownRef | null | undefined): string | undefined {
  return otherTown(useAccount(), town);
}
