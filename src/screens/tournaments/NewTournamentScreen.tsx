/** Starts an event, as a draft. */
import { tournamentsApi } from '@core/api/tournaments';
import { t } from '@core/language';
import { SPORTS } from '@core/profile';
import { LARGEST_GROUP } from '@core/tournament';
import { blankEvent } from '@core/tournament/blankEvent';
import type { ReactNode } from 'react';
import EventBuilder from '@/components/tournaments/builder/EventBuilder';
import { useAccount } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

const LEAGUE = { format: 'league', groupSize: LARGEST_GROUP } as const;

export default function NewTournamentScreen({
  route,
  navigation,
}: ScreenProps<'NewTournament'>): ReactNode {
  const { sports } = useAccount();
  const sport = SPORTS.find((known) => known === route.params?.sport) ?? sports[0];
  return (
    <EventBuilder
      title={t('New event')}
      initial={{
        ...blankEvent(sport),
        ...(route.params?.format === 'league' && LEAGUE),
      }}
      save={async (body) =>
        navigation.replace('Tournament', await call(tournamentsApi.create, { body }))
      }
    />
  );
}
