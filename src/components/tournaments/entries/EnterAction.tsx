/** The way into an open event: for me, for me and a partner, or for my child. */
import { entriesApi } from '@core/api/tournamentEntries';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { feelConfirmed } from '@/services/device/haptics';
import { toEntryPlayer } from '@/services/tournaments/entries';
import { Action, Sheet } from '../../common';
import PlayerPicker from '../../players/PlayerPicker';
import ChildEntryForm from './ChildEntryForm';

interface Props {
  event: Tournament;
}

export default function EnterAction({ event }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const join = useAction(entriesApi.join, { onDone: feelConfirmed });
  const params = { id: event.id };

  if (event.children.length > 0) {
    return (
      <>
        <Action label={t('Enter my child')} onPress={() => setOpen(true)} />
        <Sheet title={t('Enter your child')} isOpen={isOpen} onClose={close}>
          <ChildEntryForm event={event} onDone={close} />
        </Sheet>
      </>
    );
  }
  return (
    <>
      <Action
        label={t('Ask to join')}
        isBusy={join.isBusy}
        onPress={() =>
          event.discipline === 'doubles' ? setOpen(true) : join.run({ params, body: {} })
        }
      />
      <PlayerPicker
        allowsGuest
        title={t('Who is your partner?')}
        isOpen={isOpen}
        onClose={close}
        sport={event.sport}
        takenIds={event.entries.flatMap(({ players }) => players.map(({ id }) => id))}
        onPick={(partner) => join.run({ params, body: { partner: toEntryPlayer(partner) } })}
      />
    </>
  );
}
