/** The top of the Tournaments tab: my next fixtures, invitations, and the events that I run. */
import type { MyTournament } from '@core/api/tournaments';
import { t } from '@core/language';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow, Panel, Tag } from '../common';
import NextFixtures from './draw/NextFixtures';
import TournamentTile from './TournamentTile';
import { useTournament } from '@/hooks/tournaments/useTournament';

interface Props {
  /** Those that aren't finished. */
  events: MyTournament[];
}

function NextFixturesIn({ id }: { id: string }): ReactNode {
  const { data } = useTournament(id);
  return data && <NextFixtures event={data} opensEvent />;
}

export default function MyEventsSummary({ events }: Props): ReactNode {
  const navigation = useNavigation();
  const playing = events.flatMap(({ playingIn }) => playingIn);
  const running = events.filter(({ status, isOrganiser }) => status === 'running' && isOrganiser);
  return (
    <>
      {playing.map((id) => (
        <NextFixturesIn key={id} id={id} />
      ))}
      {events
        .filter(({ entryState }) => entryState === 'invited')
        .map((event) => (
          <TournamentTile key={event.id} tournament={event}>
            <Tag tone="ball" label={t('You’re invited')} />
          </TournamentTile>
        ))}
      {running.length > 0 && (
        <Panel tight>
          {running.map(({ id, name }) => (
            <ItemRow
              key={id}
              icon={scoreboard}
              title={name}
              detail={t('You are running this event')}
              onPress={() => navigation.navigate('Tournament', { id })}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
