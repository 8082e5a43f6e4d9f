/** What each tab's header says is pending. */
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import type { TabParams } from '@/navigation/types';
import { useGameQuestion, useNextMatch, useScoreQuestion, useVisitor } from './pendingPlans';
import { useBegunScoreboard, useResultsToAnswer, useUnsentResults } from './pendingResults';
import PendingStrips from './PendingStrips';

function PlayersStrips(): ReactNode {
  const pending = [
    useBegunScoreboard(),
    useUnsentResults(),
    useResultsToAnswer(),
    useGameQuestion(),
    useScoreQuestion(),
    useVisitor(),
  ];
  return <PendingStrips nextMatch={useNextMatch()} pending={pending.flat()} />;
}

function RankingStrips(): ReactNode {
  const pending = [useBegunScoreboard(), useUnsentResults(), useResultsToAnswer()];
  return <PendingStrips pending={pending.flat()} />;
}

function ScoreboardStrip(): ReactNode {
  return <PendingStrips pending={useBegunScoreboard()} />;
}

export default function HeaderStrips({ tab }: { tab: keyof TabParams }): ReactNode {
  const { isPlayer } = useAccount();
  if (isPlayer && tab === 'Players') return <PlayersStrips />;
  if (isPlayer && tab === 'Ranking') return <RankingStrips />;
  return <ScoreboardStrip />;
}
