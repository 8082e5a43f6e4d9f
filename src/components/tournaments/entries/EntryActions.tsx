/** The answers and ways out that an entry has now, for its organiser or its players. */
import { entriesApi } from '@core/api/tournamentEntries';
import type { Entry, Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { addsRounds, hasLostPlace, withdrawEntrant, type Draw } from '@core/tournament';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { feelConfirmed } from '@/services/device/haptics';
import { Action, Row } from '../../common';
import LeavingSwitch from './LeavingSwitch';

export interface EntryProps {
  event: Tournament;
  entry: Entry;
}

function wouldLosePlace(draw: Draw, entryId: string): boolean {
  const change = withdrawEntrant(draw, entryId);
  return draw.groups.length > 0 && change.ok && hasLostPlace(change.draw, entryId);
}

export default function EntryActions({ event, entry }: EntryProps): ReactNode {
  const params = { id: event.id, entryId: entry.id };
  const accept = useAction(entriesApi.accept, { onDone: feelConfirmed });
  const putBack = useAction(entriesApi.setWithdrawn);
  const remove = useAction(entriesApi.remove);
  const withdraw = useAction(entriesApi.setWithdrawn);

  if (entry.awaitsMe) {
    return (
      <Row>
        <Action
          grow
          kind="outline"
          label={t('Decline')}
          onPress={() =>
            remove.runIfSure(
              { title: t('Decline this entry?'), confirmLabel: t('Decline entry') },
              { params },
            )
          }
        />
        <Action
          grow
          label={t('Accept')}
          isBusy={accept.isBusy}
          onPress={() => accept.run({ params })}
        />
      </Row>
    );
  }
  if (!event.draw?.entrants.includes(entry.id)) {
    const question = {
      title: t('Take {name} off the list?', { name: entry.name }),
      message: entry.players.length > 1 ? t('A pair goes as a whole.') : undefined,
      confirmLabel: t('Take off'),
    };
    const leave = entry.state === 'asked' ? t('Take back my request') : t('Leave this event');
    return (
      <Action
        kind="danger"
        label={entry.isMine ? leave : t('Remove')}
        onPress={() => remove.runIfSure(question, { params })}
      />
    );
  }
  if (entry.state === 'withdrawn') {
    return (
      event.isOrganiser && (
        <Action
          kind="tonal"
          label={t('Put back in the draw')}
          isBusy={putBack.isBusy}
          onPress={() => putBack.run({ params, body: { isWithdrawn: false } })}
        />
      )
    );
  }
  const question = {
    title: t('Withdraw {name}?', { name: entry.name }),
    message: wouldLosePlace(event.draw, entry.id)
      ? t(
          'Results so far stay, and every remaining match becomes a walkover. The next in the table moves up.',
        )
      : t('Results so far stay, and every remaining match becomes a walkover.'),
    confirmLabel: t('entry::Withdraw'),
  };
  return (
    event.status === 'running' && (
      <>
        {addsRounds(event) && (
          <LeavingSwitch event={event} entry={entry} label={t('Leaves after this round')} />
        )}
        <Action
          kind="danger"
          label={t('Withdraw from the event')}
          onPress={() => withdraw.runIfSure(question, { params, body: { isWithdrawn: true } })}
        />
      </>
    )
  );
}
