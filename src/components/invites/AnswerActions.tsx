/** Accept and Decline, side by side. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { untilReloaded } from '@/services/api/refresh';
import { feelConfirmed } from '@/services/device/haptics';
import { Action, Row } from '../common';

interface Props {
  send: (answer: 'accepted' | 'declined') => Promise<unknown>;
  yes?: string;
  no?: string;
}

export default function AnswerActions({
  send,
  yes = t('Accept'),
  no = t('Decline'),
}: Props): ReactNode {
  // Busy until the new state is on screen, or the buttons would come back for a moment.
  const accept = useTask(() => send('accepted').then(feelConfirmed).then(untilReloaded));
  const decline = useTask(() => send('declined').then(untilReloaded));
  return (
    <Row>
      <Action
        grow
        kind="outline"
        label={no}
        onPress={decline.run}
        isBusy={decline.isBusy}
        disabled={accept.isBusy}
      />
      <Action
        grow
        label={yes}
        onPress={accept.run}
        isBusy={accept.isBusy}
        disabled={decline.isBusy}
      />
    </Row>
  );
}
