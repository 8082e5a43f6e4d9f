/** Says who has to confirm the match being logged, and what it earns. */
import { matchesApi } from '@core/api/matches';
import { t } from '@core/language';
import { DAYS_TO_CONFIRM } from '@core/matches';
import { LOSS_POINTS, WIN_POINTS } from '@core/ranking';
import { judgeDraft } from '@core/scoring';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { confirmersOf, idsOf, whyDraftIsUnranked } from '@/services/matches/draftStakes';
import { playersOf, type MatchDraft } from '@/services/matches/matchDraft';
import { formatEither } from '@/services/matches/words';
import { AppText } from '../../common';

interface Props {
  draft: MatchDraft;
}

export default function StakesLine({ draft }: Props): ReactNode {
  const { partners, opponents } = playersOf(draft);
  const stakes = useServerData(
    matchesApi.stakes,
    { query: { sport: draft.sport, partnerId: idsOf(partners)[0], opponentIds: idsOf(opponents) } },
    { enabled: [...partners, ...opponents].every((player) => player?.id) },
  );

  function earnings(): string {
    const forWin = stakes.data?.pointsForWin ?? WIN_POINTS;
    const reading = judgeDraft(draft.score);
    if (!reading.ok)
      return t('A win earns {forWin} points, a loss {forLoss}.', { forWin, forLoss: LOSS_POINTS });
    return t('You gain {points} points.', {
      points: reading.score.winner === 'a' ? forWin : LOSS_POINTS,
    });
  }

  const confirmers = formatEither(confirmersOf(draft));
  return (
    <AppText tone="muted">
      {confirmers &&
        `${t('{names} has {days} days to confirm.', { names: confirmers, days: DAYS_TO_CONFIRM })} `}
      {whyDraftIsUnranked(draft) ?? earnings()}
    </AppText>
  );
}
