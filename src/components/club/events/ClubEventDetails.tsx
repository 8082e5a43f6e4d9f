/** An event as a member and an operator both see it. */
import type { EventWithGuests } from '@core/api/club/events';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatWhen } from '@/services/format';
import { Column, CourtBanner, ItemRow, Meter, Panel, Row, AppText } from '../../common';
import PlacesTag from './PlacesTag';

interface Props {
  event: EventWithGuests;
}

export default function ClubEventDetails({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const { title, about, venue, city, startsAt, places, placesTaken, guests } = event;
  return (
    <>
      <CourtBanner>
        <AppText variant="headlineSmall" tone="onCourt">
          {title}
        </AppText>
        <Column>
          <AppText variant="titleMedium" tone="onCourt">
            {formatWhen(startsAt, city.timeZone)}
          </AppText>
          <AppText tone="onCourtMuted">{`${venue}, ${city.name}`}</AppText>
        </Column>
        <Row>
          <PlacesTag event={event} />
        </Row>
      </CourtBanner>
      {about ? (
        <Panel>
          <AppText>{about}</AppText>
        </Panel>
      ) : null}
      <Panel title={t('{placesTaken} of {places} going', { placesTaken, places })}>
        <Meter label={t('Places taken')} share={placesTaken / places} />
        {guests.length > 0 && (
          <Column>
            {guests.map(({ id, ...guest }, index) => (
              <ItemRow
                key={id ?? index}
                person={guest}
                title={guest.name}
                onPress={id ? () => navigation.navigate('Player', { id }) : undefined}
              />
            ))}
          </Column>
        )}
      </Panel>
    </>
  );
}
