import type { CourtFilters } from '@core/api/courtShapes';
import type { ReactNode } from 'react';
import type { PlacardProps } from '../../common';

/** What the list and the map of a city's courts both take. */
export interface BrowseProps {
  query: CourtFilters;
  empty: PlacardProps;
  header: ReactNode;
}
