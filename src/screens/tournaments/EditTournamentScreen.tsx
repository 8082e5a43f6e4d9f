/** Changes an event's settings. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { tournamentsApi } from '@core/api/tournaments';
import { tournamentSettings } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import EventBuilder from '@/components/tournaments/builder/EventBuilder';
import OrganiserFrame from '@/components/tournaments/OrganiserFrame';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function EditTournamentScreen({
  route: { params },
  navigation,
}: ScreenProps<'EditTournament'>): ReactNode {
  return (
    <OrganiserFrame title={t('Edit event')} id={params.id}>
      {(event) => (
        <EventBuilder
          title={t('Edit event')}
          existing={event}
          initial={{
            ...tournamentSettings.parse(event),
            contact: event.contact ?? NO_CONTACT,
            categoryName: event.categoryName,
            version: event.version,
          }}
          save={async (body) => {
            await call(tournamentsApi.update, { params, body });
            navigation.goBack();
          }}
        />
      )}
    </OrganiserFrame>
  );
}
