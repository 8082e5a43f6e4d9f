/** Where my entry stands, or each of my children's. */
import type { Entry, Tournament } from '@core/api/tournamentShapes';
import checkCircle from '@iconify-icons/mdi/check-circle';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ItemRow, Panel } from '../../common';
import EntryActions from './EntryActions';

interface Props {
  event: Tournament;
}

function standingOf({ draw }: Tournament, { state, awaitsMe }: Entry): string {
  if (state === 'in') return 'Entry confirmed';
  if (state === 'withdrawn') return 'Withdrawn';
  if (draw) return 'Not confirmed in time for the draw';
  if (awaitsMe) return 'You’re invited to play';
  return state === 'asked' ? 'Waiting for the organiser' : 'Waiting for your partner';
}

export default function MyEntries({ event }: Props): ReactNode {
  const { pool } = useAccount();
  return event.entries
    .filter(({ isMine }) => isMine)
    .map((entry) => (
      <Panel key={entry.id}>
        <ItemRow
          icon={entry.state === 'in' ? checkCircle : clockOutline}
          title={standingOf(event, entry)}
          detail={entry.name}
        />
        {pool === 'adult' && <EntryActions event={event} entry={entry} />}
      </Panel>
    ));
}
