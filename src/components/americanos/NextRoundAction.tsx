/** What moves an Americano on: its next round, one more, or taking it up again. */
import type { Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { isScored, planNextRound, whyNoNextRound } from '@core/tournament/americano';
import type { ReactNode } from 'react';
import { sendChange } from '@/services/americanos/outboxes';
import { ask } from '@/stores/prompts';
import { Action, AppText } from '../common';

interface Props {
  americano: Americano;
}

const unscoredQuestion = () => ({
  title: t('Go on without every score?'),
  message: t('You can go back to this round and enter the rest.'),
  confirmLabel: t('Go on'),
});

export default function NextRoundAction({ americano }: Props): ReactNode {
  const { rounds, roundCount, isCutShort } = americano;
  if (isCutShort) {
    const resume = (): void => sendChange(americano, { kind: 'finish', isCutShort: false });
    return <Action kind="tonal" label={t('Take it up again')} onPress={resume} />;
  }
  const hasScores = rounds.at(-1)!.matches.every(isScored);
  const isPlanned = rounds.length < roundCount;
  const obstacle = whyNoNextRound(americano);

  async function startRound(): Promise<void> {
    if (!hasScores && !(await ask(unscoredQuestion()))) return;
    const matches = planNextRound(americano);
    sendChange(americano, { kind: 'round', round: rounds.length, matches });
  }

  return (
    <>
      {obstacle && (
        <AppText variant="bodySmall" tone="muted" centred>
          {obstacle}
        </AppText>
      )}
      <Action
        kind={hasScores && isPlanned ? 'ball' : 'tonal'}
        label={isPlanned ? t('Next round') : t('One more round')}
        disabled={obstacle !== null}
        onPress={startRound}
      />
    </>
  );
}
