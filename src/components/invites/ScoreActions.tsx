/** The two ways that a planned match can have gone. */
import type { Invite } from '@core/api/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { logNoShow, logScoreOf } from '@/services/invites/logScore';
import { Action, Callout, Row } from '../common';
import { useHasUnsentResult } from '@/hooks/invites/useScoresDue';

interface Props {
  invite: Invite;
  label: string;
}

export default function ScoreActions({ invite, label }: Props): ReactNode {
  const hasUnsentResult = useHasUnsentResult();
  if (hasUnsentResult(invite))
    return <Callout text={t('Its score hasn’t been sent yet. You’ll find it in History.')} />;
  // The log can't name an event's guest, so their walkover is entered with the fixture's score.
  const hasGuest = invite.fixture?.isBooked && invite.others.some(({ id }) => !id);
  return (
    <Row wrap>
      {!hasGuest && (
        <Action
          grow
          kind="outline"
          label={t('They didn’t come')}
          onPress={() => logNoShow(invite)}
        />
      )}
      <Action grow kind="ball" label={label} onPress={() => logScoreOf(invite)} />
    </Row>
  );
}
