/** Where my entry stands, or each of my children's. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t, translatedTable } from '@core/language';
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

const TITLES: Record<OwnEntryState | 'left-out', string> = translatedTable(() => ({
  invited: t('You’re invited to play'),
  in: t('Entry confirmed'),
  waiting: t('Waiting for your partner'),
  asked: t('Waiting for the organiser'),
  withdrawn: t('entry::Withdrawn'),
  'left-out': t('Not confirmed in time for the draw'),
}));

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
