/** Home's question after a match whose score nobody has logged. */
import { scheduleApi } from '@core/api/schedule';
import { companyOf } from '@core/invites';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { logScoreOf } from '@/services/invites/logScore';
import { formatStartAndCompany } from '@/services/invites/words';
import { Action, ItemRow, Panel, Row } from '../common';
import { useScoresDue } from './useScoresDue';

export default function ScoreQuestion(): ReactNode {
  const { city } = useAccount();
  const [match] = useScoresDue(useNow());
  const skip = useAction(scheduleApi.skipScore);
  if (!match) return null;
  return (
    <Panel>
      <ItemRow
        person={companyOf(match)[0]}
        title="How did it go?"
        detail={formatStartAndCompany(match, city.timeZone)}
      />
      <Row>
        <Action
          kind="outline"
          label="Skip"
          isBusy={skip.isBusy}
          onPress={() => skip.run({ params: { id: match.id } })}
        />
        <Action grow kind="ball" label="Add the score" onPress={() => logScoreOf(match)} />
      </Row>
    </Panel>
  );
}
