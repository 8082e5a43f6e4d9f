import type { ClubEvent } from '@core/api/club/events';
import { counted } from '@core/text';
import check from '@iconify-icons/mdi/check';
import type { ReactNode } from 'react';
import { dotted } from '@/services/format';
import { Tag } from '../../common';

interface Props {
  event: ClubEvent;
}

export default function PlacesTag({
  event: { hasStarted, isGoing, places, placesTaken },
}: Props): ReactNode {
  if (hasStarted)
    return <Tag label={dotted('Sign-up has closed', counted(placesTaken, 'guest'))} />;
  if (isGoing) return <Tag tone="ball" icon={check} label="You’re going" />;
  if (placesTaken >= places) return <Tag label="Full" />;
  return <Tag tone="mint" label={`${counted(places - placesTaken, 'place')} left`} />;
}
