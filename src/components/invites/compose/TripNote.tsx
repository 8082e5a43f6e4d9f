/** The days of my trip to the match's city, as a warning once the chosen day lies outside them. */
import type { MeetingCity } from '@core/api/invites';
import { t } from '@core/language';
import type { Day } from '@core/time';
import airplane from '@iconify-icons/mdi/airplane';
import type { ReactNode } from 'react';
import { formatDay } from '@/services/format';
import { Callout } from '../../common';

interface Props {
  city: MeetingCity;
  /** Empty until one is chosen. */
  day: Day;
}

export default function TripNote({ city: { name, trip }, day }: Props): ReactNode {
  if (!trip) return null;
  const isOutside = day !== '' && (day < trip.firstDay || day > trip.lastDay);
  const stay = { city: name, firstDay: formatDay(trip.firstDay), lastDay: formatDay(trip.lastDay) };
  return (
    <Callout
      icon={airplane}
      tone={isOutside ? 'caution' : 'plain'}
      text={
        isOutside
          ? t('This day is outside your trip. You’re in {city} from {firstDay} to {lastDay}.', stay)
          : t('You’re in {city} from {firstDay} to {lastDay}.', stay)
      }
    />
  );
}
