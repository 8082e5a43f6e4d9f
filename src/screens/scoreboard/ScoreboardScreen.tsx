/** Keeps the score of a match while it is played. */
import { t } from '@core/language';
import { dayIn } from '@core/time';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import type { ReactNode } from 'react';
import { PageFrame, StatusMessage } from '@/components/common';
import LiveBoard from '@/components/scoreboard/LiveBoard';
import { useAccount } from '@/hooks';
import { blankDraft } from '@/services/matches/matchDraft';
import { scoredDraft } from '@/services/scoreboard/scoredMatch';
import { setUpBoard } from '@/services/scoreboard/setUpBoard';
import { useScoreboard } from '@/stores/scoreboard';

export default function ScoreboardScreen(): ReactNode {
  const { isPlayer, sports, city } = useAccount();
  const board = useScoreboard((state) => state.board);
  if (board) return <LiveBoard board={board} />;

  const start = (): Promise<void> =>
    setUpBoard(scoredDraft(blankDraft(sports[0], dayIn(city.timeZone, new Date()))));
  return (
    <PageFrame title={t('Scoreboard')}>
      <StatusMessage
        icon={scoreboard}
        title={t('No match on the scoreboard')}
        message={t('Open it from a match plan or an event’s match to have the players filled in.')}
        action={isPlayer ? { label: t('Keep score'), onPress: start } : undefined}
      />
    </PageFrame>
  );
}
