/** One match: its score, what it waits for or what it earned, and the player's own note. */
import { matchesApi } from '@core/api/matches';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import MatchHealth from '@/components/club/MatchHealth';
import { Callout, DetailFrame } from '@/components/common';
import ReportAction from '@/components/common/ReportAction';
import ResultGuests from '@/components/links/ResultGuests';
import AwardPanel from '@/components/matches/page/AwardPanel';
import MatchSteps from '@/components/matches/page/MatchSteps';
import ScorePanel from '@/components/matches/page/ScorePanel';
import StatusNote from '@/components/matches/page/StatusNote';
import PrivateNote from '@/components/matches/PrivateNote';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function MatchScreen({ route }: ScreenProps<'Match'>): ReactNode {
  const params = { id: route.params.id };
  return (
    <DetailFrame
      title={t('Match')}
      source={useServerData(matchesApi.get, { params })}
      actions={({ status }) =>
        status !== 'saved' && (
          <ReportAction
            title={t('Report this match')}
            send={(body) => call(matchesApi.report, { params, body })}
          />
        )
      }
      footer={(match) => match.steps.length > 0 && <MatchSteps match={match} />}
    >
      {(match) => (
        <>
          <ScorePanel match={match} />
          <StatusNote match={match} />
          <Callout text={match.whyUnranked} />
          <ResultGuests match={match} />
          {match.award && <AwardPanel match={match} award={match.award} />}
          <PrivateNote
            note={match.note}
            save={(note) => call(matchesApi.setNote, { params, body: { note } })}
          />
          <MatchHealth matchId={match.id} />
        </>
      )}
    </DetailFrame>
  );
}
