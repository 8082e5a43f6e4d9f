/** What runs in the background for as long as someone is signed in. */
import { accountsApi } from '@core/api/accounts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountLanguage } from '@/hooks/useAccountLanguage';
import { useAgeCheck } from '@/hooks/useAgeCheck';
import { useClubSync } from '@/hooks/useClubSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useMirrorUploads } from '@/hooks/useMirrorUploads';
import { usePushNotices } from '@/hooks/usePushNotices';
import { useWidgetUpdates } from '@/hooks/useWidgetUpdates';
import { serverQuery } from '@/services/api/serverQuery';
import { askToKeepStorage } from '@/services/storage/deviceStorage';
import { useSession } from '@/stores/session';

/** Keeps the saved account in step with the server's. */
function useFreshAccount(): void {
  const {
    data: account,
    isFetchedAfterMount,
    isSuccess,
  } = useQuery(serverQuery(accountsApi.me, {}));
  useEffect(() => {
    if (isSuccess && isFetchedAfterMount) useSession.setState({ account, ownerId: account.id });
  }, [account, isFetchedAfterMount, isSuccess]);
}

export default function SignedInServices(): null {
  useFreshAccount();
  useAccountLanguage();
  useLiveUpdates();
  usePushNotices();
  useAgeCheck();
  useClubSync();
  useMirrorUploads();
  useWidgetUpdates();
  useEffect(() => askToKeepStorage(), []);
  return null;
}
