/** Says who has to confirm the match being logged, and what it earns. */
import { matchesApi } from '@core/api/matches';
import { DAYS_TO_CONFIRM } from '@core/matches';
import { LOSS_POINTS, WIN_POINTS } from '@core/ranking';
import { judgeDraft } from '@core/scoring';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { confirmersOf, idsOf, whyDraftIsUnranked } from '@/services/matches/draftStakes';
import { seatsOf, type MatchDraft } from '@/services/matches/matchDraft';
import { formatEither } from '@/services/matches/words';
import { AppText } from '../../common';

interface Props {
  draft: MatchDraft;
}

export default function StakesLine({ draft }: Props): ReactNode {
  const { partners, opponents } = seatsOf(draft);
  const stakes = useServerData(
    matchesApi.stakes,
    { query: { sport: draft.sport, partnerId: idsOf(partners)[0], opponentIds: idsOf(opponents) } },
    { enabled: [...partners, ...opponents].every((seat) => seat?.id) },
  );

  function earnings(): string {
    const forWin = stakes.data?.pointsForWin ?? WIN_POINTS;
    const reading = judgeDraft(draft.score);
    if (!reading.ok) return `A win earns ${forWin} points, a loss ${LOSS_POINTS}.`;
    return `You gain ${reading.score.winner === 'a' ? forWin : LOSS_POINTS} points.`;
  }

  const confirmers = formatEither(confirmersOf(draft));
  return (
    <AppText tone="muted">
      {confirmers && `${confirmers} has ${DAYS_TO_CONFIRM} days to confirm. `}
      {whyDraftIsUnranked(draft) ?? earnings()}
    </AppText>
  );
}
