/** Syncs from this device, first asking for consent if it hasn't been given here. */
import type { HealthLink } from '@core/api/club/health';
import type { ReactNode } from 'react';
import { useAccount, useTask } from '@/hooks';
import type { HealthStore } from '@/services/health/healthStore';
import { connectHealth, syncHealth } from '@/services/health/sync';
import { appParts } from '@/services/parts';
import { useHealthConsent } from '@/stores/healthConsent';
import { toast } from '@/stores/prompts';
import { Action } from '../../common';

interface Props {
  link: HealthLink | null;
}

export default function SyncHealthAction({ link }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const isLinkedHere = useHealthConsent(({ consentId }) => consentId === link?.consentId);
  const { run, isBusy } = useTask(
    (store: HealthStore) => (isLinkedHere ? syncHealth : connectHealth)(store, timeZone),
    { onDone: () => toast('Your health totals are up to date.') },
  );
  const { healthStore } = appParts();
  if (!healthStore) return null;
  return (
    <Action
      label={isLinkedHere ? 'Sync now' : `Connect ${healthStore.name}`}
      isBusy={isBusy}
      onPress={() => run(healthStore)}
    />
  );
}
