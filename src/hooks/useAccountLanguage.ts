import { accountsApi } from '@core/api/accounts';
import { profileApi } from '@core/api/profile';
import { currentLanguage } from '@core/language';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '@/services/api/client';
import { serverQuery } from '@/services/api/serverQuery';
import { useSettings } from '@/stores/settings';

async function sendLanguage(): Promise<void> {
  const language = currentLanguage();
  await call(profileApi.updatePreferences, { body: { language } });
  if (language === currentLanguage()) useSettings.setState({ languageUnsentFor: null });
}

/**
 * Sends the language that the user chose while signed in, or the app's if the account has none.
 * After a failure it is sent again when the account next loads.
 */
export function useAccountLanguage(): void {
  const {
    data: account,
    dataUpdatedAt,
    isFetchedAfterMount,
    isSuccess,
  } = useQuery(serverQuery(accountsApi.me, {}));
  const unsentFor = useSettings((settings) => settings.languageUnsentFor);
  const isDue =
    isSuccess && (account.id === unsentFor || (isFetchedAfterMount && !account.language));
  // One scope, so that two quick choices arrive in order.
  const { mutate } = useMutation({ mutationFn: sendLanguage, scope: { id: 'language' } });
  useEffect(() => {
    if (isDue) mutate();
  }, [isDue, dataUpdatedAt, mutate]);
}
