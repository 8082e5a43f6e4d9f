/** Invites someone to a free place of my match. */
import { invitesApi, type Invite } from '@core/api/invites';
import { stillIn } from '@core/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import GuestPicker from '../GuestPicker';

interface Props {
  invite: Invite;
  isOpen: boolean;
  onClose: () => void;
}

export default function ExtraPlayerPicker({ invite, ...sheet }: Props): ReactNode {
  const add = useAction(invitesApi.addPlayer);
  return (
    <GuestPicker
      {...sheet}
      title={invite.opening?.weekly ? t('Invite for this week') : t('Invite a player')}
      sport={invite.sport}
      city={invite.city}
      takenIds={stillIn(invite.others).map(({ id }) => id)}
      onPick={({ id: playerId }) =>
        playerId && add.run({ params: { id: invite.id }, body: { playerId } })
      }
    />
  );
}
