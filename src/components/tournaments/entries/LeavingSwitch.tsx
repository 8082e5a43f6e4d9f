/** Whether an entrant leaves after the current round. */
import { drawsApi } from '@core/api/tournamentDraws';
import type { Entry, Tournament } from '@core/api/tournamentShapes';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { SwitchRow } from '../../common';

interface Props {
  event: Tournament;
  entry: Entry;
  label: string;
}

export default function LeavingSwitch({ event, entry, label }: Props): ReactNode {
  const save = useAction(drawsApi.setLeaving);
  const params = { id: event.id, entryId: entry.id };
  return (
    <SwitchRow
      label={label}
      value={entry.isLeaving}
      onChange={(isLeaving) => save.run({ params, body: { isLeaving } })}
    />
  );
}
