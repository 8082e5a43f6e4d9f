/** Home's question after a match whose score nobody has logged. */
import { scheduleApi } from '@core/api/schedule';
import { otherPlayersOf } from '@core/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { formatStartAndCompany } from '@/services/invites/words';
import { Action, ItemRow, Panel } from '../common';
import ScoreActions from './ScoreActions';
import { useScoresDue } from '@/hooks/invites/useScoresDue';

export default function ScoreQuestion(): ReactNode {
  const { city } = useAccount();
  const [match] = useScoresDue(useNow());
  const skip = useAction(scheduleApi.skipScore);
  if (!match) return null;
  return (
    <Panel>
      <ItemRow
        person={otherPlayersOf(match)[0]}
        title={t('How did it go?')}
        detail={formatStartAndCompany(match, city.timeZone)}
        end={
          <Action
            kind="quiet"
            label={t('Skip')}
            isBusy={skip.isBusy}
            onPress={() => skip.run({ params: { id: match.id } })}
          />
        }
      />
      <ScoreActions invite={match} label={t('Add the score')} />
    </Panel>
  );
}
