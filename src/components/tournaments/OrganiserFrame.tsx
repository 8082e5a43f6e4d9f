/** Opens a screen on a fresh copy of an event, for its organiser alone. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EditFrame, PageFrame, StatusMessage } from '../common';
import { useTournament } from '@/hooks/tournaments/useTournament';

interface Props {
  title: string;
  id: string;
  children: (event: Tournament) => ReactNode;
}

export default function OrganiserFrame({ title, id, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <EditFrame title={title} source={useTournament(id)}>
      {(event) =>
        event.isOrganiser ? (
          children(event)
        ) : (
          <PageFrame title={title}>
            <StatusMessage
              icon={lockOutline}
              title={t('Only the organiser can do this')}
              action={{
                label: t('See the event'),
                onPress: () => navigation.navigate('Tournament', { id }),
              }}
            />
          </PageFrame>
        )
      }
    </EditFrame>
  );
}
