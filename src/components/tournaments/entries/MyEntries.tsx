/** Where my entry stands, or each of my children's. */
import type { Tournament } from '@core/api/tournamentShapes';
import { ownEntryState, type OwnEntryState } from '@core/tournament';
import checkCircle from '@iconify-icons/mdi/check-circle';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ItemRow, Panel } from '../../common';
import EntryActions from './EntryActions';

interface Props {
  event: Tournament;
}

const TITLES: Record<OwnEntryState | 'left-out', string> = {
  invited: 'You’re invited to play',
  in: 'Entry confirmed',
  waiting: 'Waiting for your partner',
  asked: 'Waiting for the organiser',
  withdrawn: 'Withdrawn',
  'left-out': 'Not confirmed in time for the draw',
};

export default function MyEntries({ event }: Props): ReactNode {
  const { pool } = useAccount();
  return event.entries
    .filter(({ isMine }) => isMine)
    .map((entry) => (
      <Panel key={entry.id}>
        <ItemRow
          icon={entry.state === 'in' ? checkCircle : clockOutline}
          title={TITLES[ownEntryState(event, entry) ?? 'left-out']}
          detail={entry.name}
        />
        {pool === 'adult' && <EntryActions event={event} entry={entry} />}
      </Panel>
    ));
}
