/** A trip's city and days. */
import type { Trip } from '@core/api/club/travel';
import airplane from '@iconify-icons/mdi/airplane';
import type { ReactNode } from 'react';
import { formatDays } from '@/services/format';
import { useColors } from '@/theme';
import { Column, CourtBanner, Glyph, Row, Words } from '../../common';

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
          <Words tone="onCourtMuted">{city.countryName}</Words>
          <Words variant="headlineMedium" tone="onCourt">
            {city.name}
          </Words>
          <Words variant="titleMedium" tone="onCourt">
            {formatDays(stay.firstDay, stay.lastDay)}
          </Words>
        </Column>
        <Glyph icon={airplane} size={32} color={ball} />
      </Row>
      <Words tone="onCourtMuted">{caption}</Words>
    </CourtBanner>
  );
}
