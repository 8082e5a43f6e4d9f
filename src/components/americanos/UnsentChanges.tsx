/** What the server refused, to be sent again or dropped; and without a signal, how much waits. */
import type { Americano, ChangeForm } from '@core/api/americanos';
import { t } from '@core/language';
import { pairName } from '@core/tournament';
import { pointsOf } from '@core/tournament/americano';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import type { ReactNode } from 'react';
import { useUnsent } from '@/hooks/americanos/useAmericano';
import { namesOf } from '@/services/americanos/names';
import { changeOutbox } from '@/services/americanos/outboxes';
import { overStored } from '@/services/americanos/unsent';
import { isOffline, useConnection } from '@/stores/connection';
import { removeFromOutbox, sendAgain } from '@/stores/outbox';
import { Action, AppText, Callout, Panel, Row } from '../common';

interface Props {
  americano: Americano;
}

function describeScore(americano: Americano, change: ChangeForm): string | null {
  if (change.kind !== 'score' || change.score === null) return null;
  return t('You entered {a}–{b} for {first} v {second} in round {number}.', {
    ...pointsOf(americano, change.score),
    first: pairName(namesOf(americano, change.a)),
    second: pairName(namesOf(americano, change.b)),
    number: change.round + 1,
  });
}

export default function UnsentChanges({ americano }: Props): ReactNode {
  const { start, changes } = useUnsent(americano.id);
  const isWaiting = useConnection(isOffline) && (start || changes.some(({ refusal }) => !refusal));
  if (start?.refusal) {
    return (
      <Panel>
        <Callout tone="error" text={t('Not sent. {reason}', { reason: start.refusal })} />
        <Action label={t('Send again')} onPress={() => [start, ...changes].forEach(sendAgain)} />
      </Panel>
    );
  }
  return (
    <>
      {isWaiting && (
        <Callout
          tone="caution"
          icon={cloudUpload}
          text={t('Saved on this phone. It is sent when you have a signal.')}
        />
      )}
      {changes.map(({ id, refusal, payload }) => {
        if (!refusal) return null;
        const entered = describeScore(americano, payload.change);
        const change = overStored(americano, payload.change);
        return (
          <Panel key={id}>
            <Callout tone="error" text={refusal} />
            {entered && <AppText>{entered}</AppText>}
            <Row>
              <Action grow kind="tonal" label={t('Discard')} onPress={() => removeFromOutbox(id)} />
              {change && (
                <Action
                  grow
                  label={entered || change.kind === 'redraw' ? t('Use mine') : t('Send again')}
                  onPress={() => changeOutbox.add(id, { ...payload, change })}
                />
              )}
            </Row>
          </Panel>
        );
      })}
    </>
  );
}
