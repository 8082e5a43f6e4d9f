import type { ClubEvent } from '@core/api/club/events';
import { counted } from '@core/text';
import check from '@iconify-icons/mdi/check';
import type { ReactNode } from 'react';
import { Tag } from '../../common';

interface Props {
  event: ClubEvent;
}

export default function PlacesTag({ event: { isGoing, places, placesTaken } }: Props): ReactNode {
  if (isGoing) return <Tag tone="ball" icon={check} label="You’re going" />;
  if (placesTaken >= places) return <Tag label="Full" />;
  return <Tag tone="mint" label={`${counted(places - placesTaken, 'place')} left`} />;
}
