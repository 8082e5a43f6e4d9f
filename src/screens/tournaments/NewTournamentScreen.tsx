/** Starts an event, as a draft. */
import { tournamentsApi } from '@core/api/tournaments';
import { t } from '@core/language';
import { SPORTS } from '@core/profile';
import { FORMATS, usualRulesOf } from '@core/tournament';
import { blankEvent } from '@core/tournament/blankEvent';
import type { ReactNode } from 'react';
import EventBuilder from '@/components/tournaments/builder/EventBuilder';
import { useAccount } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function NewTournamentScreen({
  route,
  navigation,
}: ScreenProps<'NewTournament'>): ReactNode {
  const { sports } = useAccount();
  const sport = SPORTS.find((known) => known === route.params?.sport) ?? sports[0];
  const format = FORMATS.find((known) => known === route.params?.format);
  return (
    <EventBuilder
      title={t('New event')}
      initial={{
        ...blankEvent(sport),
        ...(format && usualRulesOf(format)),
      }}
      save={async (body) =>
        navigation.replace('Tournament', await call(tournamentsApi.create, { body }))
      }
    />
  );
}
