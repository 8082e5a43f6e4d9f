/** Signs out of this device, after a warning if that would lose something unsent. */
import { counted } from '@core/text';
import logout from '@iconify-icons/mdi/logout';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { signOut } from '@/services/accounts/session';
import { useOutbox } from '@/stores/outbox';
import { ask } from '@/stores/prompts';
import { Action } from '../common';

async function signOutIfSure(): Promise<void> {
  const unsent = useOutbox.getState().items.length;
  const isSure =
    unsent === 0 ||
    (await ask({
      title: `Sign out with ${counted(unsent, 'unsent item')}?`,
      message: 'Signing out deletes whatever hasn’t been sent from this device yet.',
      confirmLabel: 'Delete and sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    }));
  if (isSure) await signOut();
}

export default function SignOutAction(): ReactNode {
  const leave = useTask(signOutIfSure);
  return (
    <Action kind="quiet" icon={logout} label="Sign out" isBusy={leave.isBusy} onPress={leave.run} />
  );
}
