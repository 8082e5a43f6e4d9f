/** Syncs from this device, first asking for consent if it hasn't been given here. */
import type { HealthLink } from '@core/api/club/health';
import { t, translatedTable } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount, useTask } from '@/hooks';
import type { HealthStore } from '@/services/health/healthStore';
import { connectHealth, syncHealth, type SyncOutcome } from '@/services/health/sync';
import { appParts } from '@/services/parts';
import { useSyncsHere } from '@/stores/healthConsent';
import { toast } from '@/stores/prompts';
import { Action, type ActionProps } from '../../common';

interface Props {
  link: HealthLink | null;
  kind?: ActionProps['kind'];
}

const OUTCOMES: Record<SyncOutcome, string> = translatedTable(() => ({
  synced: t('Your health totals are up to date.'),
  empty: t('There was nothing to read. Check that Letcord is allowed to.'),
  notConnected: t('Health is no longer connected on this phone.'),
}));

export default function SyncHealthAction({ link, kind }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const isLinkedHere = useSyncsHere(link);
  const { run, isBusy } = useTask(
    (store: HealthStore) => (isLinkedHere ? syncHealth : connectHealth)(store, timeZone),
    { onDone: (outcome) => toast(OUTCOMES[outcome]) },
  );
  const { healthStore } = appParts();
  if (!healthStore) return null;
  return (
    <Action
      kind={kind}
      label={isLinkedHere ? t('Sync now') : t('Connect {app}', { app: healthStore.name })}
      isBusy={isBusy}
      onPress={() => run(healthStore)}
    />
  );
}
