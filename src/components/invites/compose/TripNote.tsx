/** The days of my trip to the match's city, as a warning once the chosen day lies outside them. */
import type { MeetingCity } from '@core/api/invites';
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
  const stay = `You’re in ${name} from ${formatDay(trip.firstDay)} to ${formatDay(trip.lastDay)}.`;
  return (
    <Callout
      icon={airplane}
      tone={isOutside ? 'caution' : 'plain'}
      text={isOutside ? `This day is outside your trip. ${stay}` : stay}
    />
  );
}
