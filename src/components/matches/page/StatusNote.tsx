/** What a match is waiting for, or why it doesn't count. */
import type { MatchDetail } from '@core/api/matchShapes';
import { t } from '@core/language';
import { DAYS_TO_CONFIRM, DISPUTE_REASON_NAMES, isOpen } from '@core/matches';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { callName, formatWhen } from '@/services/format';
import { formatEither } from '@/services/matches/words';
import { Callout } from '../../common';

interface Props {
  match: MatchDetail;
}

function askToConfirm({ whyUnranked, event }: MatchDetail, reporter: string): string {
  const question = `${reporter} entered this result. Is it right?`;
  if (whyUnranked) return question;
  const ranked = `${question} It is ranked, so it earns points.`;
  return event ? ranked : `${ranked} If you agreed on a friendly, dispute it.`;
}

function explain(match: MatchDetail): string | null {
  const { status, isMyTurn, confirmers, disputeReason, isHeldByEvent } = match;
  const reporter = match.reporter ? callName(match.reporter) : t('The organiser');
  const reason = disputeReason && `“${DISPUTE_REASON_NAMES[disputeReason]}”`;
  switch (status) {
    case 'pending':
      return isMyTurn
        ? askToConfirm(match, reporter)
        : `Waiting for ${formatEither(confirmers)} to confirm.`;
    case 'disputed':
      if (isHeldByEvent) return `Disputed: ${reason}. The organiser can correct it in the event.`;
      return `Disputed: ${reason}. ${isMyTurn ? 'You' : reporter} can correct it.`;
    case 'confirmed':
      return reason && `The organiser was told: ${reason}. It counts unless they correct it.`;
    case 'expired':
      return reason
        ? `Disputed: ${reason}. Nobody corrected it in time, so it doesn’t count.`
        : `Nobody confirmed this match in ${DAYS_TO_CONFIRM} days, so it doesn’t count.`;
    case 'withdrawn':
      return t('This result was withdrawn, and doesn’t count.');
    case 'void':
      return t('Letcord struck this match out, with any points that it gave.');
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
