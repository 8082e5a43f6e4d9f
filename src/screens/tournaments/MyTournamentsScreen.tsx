/** Every event that I organise, or that I or my children are entered in. */
import { tournamentsApi } from '@core/api/tournaments';
import { t, translatedTable } from '@core/language';
import { STATUS_NAMES } from '@core/tournament';
import tournament from '@iconify-icons/mdi/tournament';
import type { ReactNode } from 'react';
import { ListFrame, Tag } from '@/components/common';
import TournamentTile from '@/components/tournaments/TournamentTile';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';

const ENTRY_NAMES = translatedTable(() => ({
  asked: t('Asked to join'),
  invited: t('entry::Invited'),
  waiting: t('Waiting for your partner'),
  in: t('entry::Entered'),
  withdrawn: t('entry::Withdrew'),
}));

export default function MyTournamentsScreen({
  navigation,
}: ScreenProps<'MyTournaments'>): ReactNode {
  return (
    <ListFrame
      title={t('My events')}
      source={useServerList(tournamentsApi.mine, { query: {} })}
      keyOf={({ id }) => id}
      empty={{
        icon: tournament,
        title: t('No events yet'),
        message: t('Those that you enter or organise are kept here.'),
        action: {
          label: t('See open events'),
          onPress: () => navigation.popTo('Home', { screen: 'Tournaments' }),
        },
      }}
      renderItem={(event) => (
        <TournamentTile tournament={event}>
          <Tag
            tone={event.status === 'finished' ? 'mint' : 'ball'}
            label={dotted(
              STATUS_NAMES[event.status],
              event.isOrganiser && t('Organiser'),
              event.entryState
                ? ENTRY_NAMES[event.entryState]
                : !event.isOrganiser && t('Not in the draw'),
            )}
          />
        </TournamentTile>
      )}
    />
  );
}
