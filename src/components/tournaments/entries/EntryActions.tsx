/** The answers and ways out that an entry has now, for its organiser or its players. */
import { entriesApi } from '@core/api/tournamentEntries';
import type { Entry, Tournament } from '@core/api/tournamentShapes';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { feelConfirmed } from '@/services/device/haptics';
import { Action, Row } from '../../common';

export interface EntryProps {
  event: Tournament;
  entry: Entry;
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
          label="Decline"
          onPress={() =>
            remove.runIfSure(
              { title: 'Decline this entry?', confirmLabel: 'Decline entry' },
              { params },
            )
          }
        />
        <Action grow label="Accept" isBusy={accept.isBusy} onPress={() => accept.run({ params })} />
      </Row>
    );
  }
  if (!event.draw?.entrants.includes(entry.id)) {
    const question = { title: `Take ${entry.name} off the list?`, confirmLabel: 'Take off' };
    return (
      <Action
        kind="danger"
        label={entry.isMine ? 'Leave this event' : 'Remove'}
        onPress={() => remove.runIfSure(question, { params })}
      />
    );
  }
  if (entry.state === 'withdrawn') {
    return (
      event.isOrganiser && (
        <Action
          kind="tonal"
          label="Put back in the draw"
          isBusy={putBack.isBusy}
          onPress={() => putBack.run({ params, body: { isWithdrawn: false } })}
        />
      )
    );
  }
  const question = {
    title: `Withdraw ${entry.name}?`,
    message: 'Every remaining match becomes a walkover. Results so far stay.',
    confirmLabel: 'Withdraw',
  };
  return (
    event.status === 'running' && (
      <Action
        kind="danger"
        label="Withdraw from the event"
        onPress={() => withdraw.runIfSure(question, { params, body: { isWithdrawn: true } })}
      />
    )
  );
}
