/** The city's courts as cards: the best rated first, or the nearest. */
import { courtsApi } from '@core/api/courts';
import type { ReactNode } from 'react';
import { useServerList } from '@/hooks';
import { useMyPlace } from '@/services/courts/myPlace';
import { ListFrame } from '../../common';
import VenueTile from '../VenueTile';
import type { BrowseProps } from './browseProps';

export default function CityCourtList({
  query,
  isNearestFirst,
  empty,
  header,
}: BrowseProps): ReactNode {
  const { place } = useMyPlace();
  const source = useServerList(
    courtsApi.list,
    { query: { ...query, ...(isNearestFirst && place) } },
    { keepPrevious: true },
  );
  return (
    <ListFrame
      source={source}
      keyOf={({ id }) => id}
      empty={empty}
      renderItem={(court) => <VenueTile court={court} from={place} sport={query.sport} />}
      header={header}
    />
  );
}
