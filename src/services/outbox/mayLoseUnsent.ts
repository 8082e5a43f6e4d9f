import { t } from '@core/language';
import { unsentBy } from '@/stores/outbox';
import { ask } from '@/stores/prompts';
import { useSession } from '@/stores/session';

/** Signing out empties the user's outbox, so this asks first if something would be lost. */
export async function mayLoseUnsent(): Promise<boolean> {
  const unsent = unsentBy(useSession.getState().ownerId).length;
  if (unsent === 0) return true;
  return ask({
    title: t('Sign out with {count, plural, one {# unsent item} other {# unsent items}}?', {
      count: unsent,
    }),
    message: t(
      'Signing out deletes the messages, matches and sessions that this device hasn’t sent.',
    ),
    confirmLabel: t('Delete and sign out'),
    cancelLabel: t('Stay signed in'),
    isDestructive: true,
  });
}
