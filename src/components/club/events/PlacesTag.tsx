import type { ClubEvent } from '@core/api/club/events';
import { t } from '@core/language';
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
    return (
      <Tag
        label={dotted(
          t('Sign-up has closed'),
          t('{count, plural, one {# guest} other {# guests}}', { count: placesTaken }),
        )}
      />
    );
  if (isGoing) return <Tag tone="ball" icon={check} label={t('You’re going')} />;
  if (placesTaken >= places) return <Tag label={t('event::Full')} />;
  return (
    <Tag
      tone="mint"
      label={t('{count, plural, one {# place} other {# places}} left', {
        count: places - placesTaken,
      })}
    />
  );
}
