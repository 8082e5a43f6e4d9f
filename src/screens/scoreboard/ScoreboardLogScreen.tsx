/** The match log, filled in from the scoreboard, which is wiped once the log has taken its score. */
import { t } from '@core/language';
import { draftOfClaim } from '@core/scoring';
import { dayIn } from '@core/time';
import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import MatchComposer from '@/components/matches/log/MatchComposer';
import { useAccount } from '@/hooks';
import { useAfterLogging } from '@/hooks/matches/useAfterLogging';
import type { ScreenProps } from '@/navigation/types';
import { blankDraft } from '@/services/matches/matchDraft';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { clearScoreboard, useScoreboard } from '@/stores/scoreboard';
import ScoreboardScreen from './ScoreboardScreen';

export default function ScoreboardLogScreen({
  navigation,
}: ScreenProps<'ScoreboardLog'>): ReactNode {
  const { city } = useAccount();
  const afterLogging = useAfterLogging();
  const board = useScoreboard((state) => state.board);
  if (!board?.result || board.match.endsIn !== 'log') return <ScoreboardScreen />;
  const { isFixture } = board.match;

  /** Back from the log returns to the scoreboard, but Back from the logged match mustn't. */
  function closeScoreboard(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'Scoreboard');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    clearScoreboard();
  }

  return (
    <MatchComposer
      title={t('Log match')}
      initial={{
        ...blankDraft(board.match.sport, dayIn(city.timeZone, new Date())),
        ...board.match,
        score: draftOfClaim(board.result),
      }}
      // With the scoreboard's id, a log that is sent again after a crash is stored once.
      send={(match) => matchOutbox.submit(board.id, { isFixture, ...match })}
      onSent={(receipt, match) => {
        closeScoreboard();
        afterLogging(receipt, match);
      }}
    />
  );
}
