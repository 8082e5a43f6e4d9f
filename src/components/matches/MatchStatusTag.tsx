/** The state of a match; yellow when it is the viewer's turn. */
import type { MatchSummary } from '@core/api/matchShapes';
import { t } from '@core/language';
import { MATCH_STATUS_NAMES, type MatchStatus } from '@core/matches';
import type { ReactNode } from 'react';
import { Tag, type Tone } from '../common';

interface Props {
  match: Pick<MatchSummary, 'status' | 'isMyTurn'>;
}

const TONES: Partial<Record<MatchStatus, Tone>> = {
  confirmed: 'mint',
  saved: 'mint',
  pending: 'caution',
  disputed: 'error',
};

export default function MatchStatusTag({ match: { status, isMyTurn } }: Props): ReactNode {
  if (isMyTurn && status === 'pending') return <Tag tone="ball" label={t('To confirm')} />;
  return <Tag tone={TONES[status]} label={MATCH_STATUS_NAMES[status]} />;
}
