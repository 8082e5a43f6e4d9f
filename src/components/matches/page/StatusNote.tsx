/** What a match is waiting for, or why it doesn't count. */
import type { MatchDetail } from '@core/api/matchShapes';
import { DAYS_TO_CONFIRM, DISPUTE_REASON_NAMES, isOpen } from '@core/matches';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { callName, formatWhen } from '@/services/format';
import { formatEither } from '@/services/matches/words';
import { Callout } from '../../common';

interface Props {
  match: MatchDetail;
}

function explain(match: MatchDetail): string | null {
  const { status, isMyTurn, confirmers, disputeReason, event } = match;
  const reporter = match.reporter ? callName(match.reporter) : 'The organiser';
  switch (status) {
    case 'pending':
      return isMyTurn
        ? `${reporter} entered this result. Is it right?`
        : `Waiting for ${formatEither(confirmers)} to confirm.`;
    case 'disputed':
      return `Disputed: “${disputeReason && DISPUTE_REASON_NAMES[disputeReason]}”. ${isMyTurn ? 'You' : reporter} can correct it${event ? ' in the tournament' : ''}.`;
    case 'expired':
      return `Nobody confirmed this match in ${DAYS_TO_CONFIRM} days, so it doesn’t count.`;
    case 'withdrawn':
      return 'This result was withdrawn, and doesn’t count.';
    case 'void':
      return 'Letcord struck this match out, with any points that it gave.';
    default:
      return null;
  }
}

export default function StatusNote({ match }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const text = explain(match);
  if (!isOpen(match.status)) return <Callout text={text} />;
  return (
    <Callout tone="caution" text={`${text}\nExpires: ${formatWhen(match.expiresAt, timeZone)}`} />
  );
}
