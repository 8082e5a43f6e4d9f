/** What a match is waiting for, or why it doesn't count. */
import type { Person } from '@core/api/fields';
import type { MatchDetail } from '@core/api/matchShapes';
import { t } from '@core/language';
import { DAYS_TO_CONFIRM, DISPUTE_REASON_NAMES, isOpen } from '@core/matches';
import { callName } from '@core/text';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { formatWhen } from '@/services/format';
import { formatEither } from '@/services/matches/words';
import { Callout } from '../../common';

interface Props {
  match: MatchDetail;
}

const othersIn = ({ partner, opponents }: MatchDetail): Person[] =>
  compact([partner, ...opponents]);

function askToConfirm(match: MatchDetail): string {
  const { whyUnranked, event, reporter } = match;
  return compact([
    reporter
      ? t('{name} entered this result. Is it right?', { name: callName(reporter, othersIn(match)) })
      : t('The organiser entered this result. Is it right?'),
    !whyUnranked && t('It is ranked, so it earns points.'),
    !whyUnranked && !event && t('If you agreed on a friendly, dispute it.'),
  ]).join(' ');
}

function explain(match: MatchDetail): string | null {
  const { status, isMyTurn, confirmers, disputeReason, isHeldByEvent, reporter } = match;
  const reason = disputeReason ? DISPUTE_REASON_NAMES[disputeReason] : '';
  switch (status) {
    case 'pending':
      return isMyTurn
        ? askToConfirm(match)
        : t('Waiting for {names} to confirm.', { names: formatEither(confirmers) });
    case 'disputed':
      if (isHeldByEvent || !reporter) {
        return t('Disputed: “{reason}”. The organiser can correct it in the event.', { reason });
      }
      return isMyTurn
        ? t('Disputed: “{reason}”. You can correct it.', { reason })
        : t('Disputed: “{reason}”. {name} can correct it.', {
            reason,
            name: callName(reporter, othersIn(match)),
          });
    case 'confirmed':
      return (
        disputeReason &&
        t('The organiser was told: “{reason}”. It counts unless they correct it.', { reason })
      );
    case 'expired':
      return reason
        ? t('Disputed: “{reason}”. Nobody corrected it in time, so it doesn’t count.', { reason })
        : t('Nobody confirmed this match in {days} days, so it doesn’t count.', {
            days: DAYS_TO_CONFIRM,
          });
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
    <Callout
      tone="caution"
      text={`${text}\n${t('Expires: {when}', { when: formatWhen(match.expiresAt, timeZone) })}`}
    />
  );
}
