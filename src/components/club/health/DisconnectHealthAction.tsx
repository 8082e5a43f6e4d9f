/** Withdraws consent and deletes the totals. It works after a membership has ended, too. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { disconnectHealth } from '@/services/health/sync';
import { toast } from '@/stores/prompts';
import { Action } from '../../common';

export default function DisconnectHealthAction(): ReactNode {
  const disconnect = useTask(disconnectHealth, {
    onDone: () => toast(t('Your health data is deleted from Letcord.')),
  });

  function confirm(): void {
    const question = {
      title: t('Disconnect health?'),
      message: t(
        'Letcord deletes every total that it holds. What’s on your phone and watch stays.',
      ),
      confirmLabel: t('Disconnect and delete'),
    };
    void disconnect.runIfSure(question);
  }

  return (
    <Action
      kind="danger"
      label={t('Disconnect health')}
      isBusy={disconnect.isBusy}
      onPress={confirm}
    />
  );
}
