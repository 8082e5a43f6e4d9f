/** An entry in the list of entrants, with its answer buttons while it waits for me. */
import { t, translatedTable } from '@core/language';
import type { ReactNode } from 'react';
import { dotted } from '@/services/format';
import { formatAlsoIn } from '@/services/tournaments/categories';
import { nextRoundNote } from '@/services/tournaments/rounds';
import { ItemRow, Panel, Tag } from '../../common';
import EntryActions, { type EntryProps } from './EntryActions';

interface Props extends EntryProps {
  onOpen: () => void;
}

const STATE_NOTES = translatedTable(() => ({
  asked: t('Asked to join'),
  invited: t('Hasn’t agreed yet'),
  in: '',
  withdrawn: t('entry::Withdrew'),
}));

export default function EntryTile({ event, entry, onOpen }: Props): ReactNode {
  const { name, players, state, seed, awaitsMe } = entry;
  const hasMore = event.isOrganiser || players.some(({ id }) => id && !entry.isMine);
  return (
    <Panel tight={!awaitsMe}>
      <ItemRow
        person={players[0]}
        title={name}
        detail={dotted(
          players.every(({ isGuest }) => isGuest) && t('Guest'),
          STATE_NOTES[state],
          formatAlsoIn(event, entry.alsoIn?.flat()),
          nextRoundNote(event, entry),
        )}
        end={
          seed && event.seeding === 'hand' ? (
            <Tag tone="mint" label={t('Seed {seed}', { seed })} />
          ) : undefined
        }
        onPress={hasMore ? onOpen : undefined}
      />
      {awaitsMe && <EntryActions event={event} entry={entry} />}
    </Panel>
  );
}
