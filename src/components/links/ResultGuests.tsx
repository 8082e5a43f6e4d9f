/** A claim link for each guest in a result that I logged. */
import type { MatchDetail } from '@core/api/matchShapes';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import ShareRow from './ShareRow';

interface Props {
  match: MatchDetail;
}

export default function ResultGuests({ match }: Props): ReactNode {
  const { id, reporter, event, status, opponents, partner } = match;
  const isMine = reporter?.id === useAccount().id;
  if (!isMine || event || status === 'withdrawn' || status === 'void') return null;
  return [...opponents, partner].map(
    (player, position) =>
      player?.isGuest && (
        <ShareRow
          key={position}
          kind="result"
          id={id}
          position={position}
          title={t('Send {name} a link', { name: player.name })}
          detail={t('It puts their account in the guest’s place.')}
        />
      ),
  );
}
