import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useState } from 'react';
import { useAccount } from '../useAccount';

interface TownFilter {
  /** Undefined for the whole area, so that it can go into a query as it is. */
  onlyMyTown: true | undefined;
  onChange: (onlyMyTown: true | undefined) => void;
  /** What an empty list says while the filter is on. */
  empty?: { icon: typeof mapMarker; title: string; action: { label: string; onPress: () => void } };
}

export function useTownFilter(): TownFilter {
  const { town } = useAccount();
  const [onlyMyTown, onChange] = useState<true>();
  return {
    onlyMyTown,
    onChange,
    empty: onlyMyTown && {
      icon: mapMarker,
      title: t('Nothing to show in {town} itself', { town: town.name }),
      action: { label: t('Show the whole area'), onPress: () => onChange(undefined) },
    },
  };
}
