/** Signs out of this device. */
import { t } from '@core/language';
import logout from '@iconify-icons/mdi/logout';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { signOut } from '@/services/accounts/session';
import { mayLoseUnsent } from '@/services/outbox/mayLoseUnsent';
import { Action } from '../common';

export default function SignOutAction(): ReactNode {
  const leave = useTask(async () => {
    if (await mayLoseUnsent()) await signOut();
  });
  return (
    <Action
      kind="quiet"
      icon={logout}
      label={t('Sign out')}
      isBusy={leave.isBusy}
      onPress={leave.run}
    />
  );
}
