/** A trip's city and days. */
import type { Trip } from '@core/api/club/travel';
import airplane from '@iconify-icons/mdi/airplane';
import type { ReactNode } from 'react';
import { formatDays } from '@/services/format';
import { useColors } from '@/theme';
import { Column, CourtBanner, SvgIcon, Row, AppText } from '../../common';

interface Props {
  trip: Trip;
  caption: string;
}

export default function TripBanner({ trip: { city, ...stay }, caption }: Props): ReactNode {
  const { ball } = useColors();
  return (
    <CourtBanner>
      <Row>
        <Column grow>
          <AppText tone="onCourtMuted">{city.countryName}</AppText>
          <AppText variant="headlineMedium" tone="onCourt">
            {city.name}
          </AppText>
          <AppText variant="titleMedium" tone="onCourt">
            {formatDays(stay.firstDay, stay.lastDay)}
          </AppText>
        </Column>
        <SvgIcon icon={airplane} size={32} color={ball} />
      </Row>
      <AppText tone="onCourtMuted">{caption}</AppText>
    </CourtBanner>
  );
}
