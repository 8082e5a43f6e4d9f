/** Points at listed courts that this one may duplicate. It never stands in the way of saving. */
import { courtsApi } from '@core/api/courts';
import type { CourtPin } from '@core/api/courtShapes';
import { t } from '@core/language';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDebounced, useServerData } from '@/hooks';
import { Callout, Column, ItemRow } from '../../common';
import { metresBetween } from '@core/courts';
import { formatDistance } from '@/services/courts/units';

interface Props extends Omit<CourtPin, 'id'> {
  courtId?: string;
}

export default function LookalikeWarning({ name, pin, courtId }: Props): ReactNode {
  const navigation = useNavigation();
  const { data } = useServerData(
    courtsApi.lookalikes,
    { query: { name: useDebounced(name, 500), ...pin } },
    { keepPrevious: true },
  );
  const lookalikes = data?.items.filter(({ id }) => id !== courtId) ?? [];
  if (lookalikes.length === 0) return null;
  return (
    <Column>
      <Callout
        tone="caution"
        text={t(
          'This court may be listed already. If one of these is yours, open it and report it, and we’ll hand it over to you.',
        )}
      />
      {lookalikes.map((court) => (
        <ItemRow
          key={court.id}
          title={court.name}
          detail={t('{distance} from your pin', {
            distance: formatDistance(metresBetween(pin, court.pin)),
          })}
          onPress={() => navigation.dispatch(StackActions.push('Court', { id: court.id }))}
        />
      ))}
    </Column>
  );
}
