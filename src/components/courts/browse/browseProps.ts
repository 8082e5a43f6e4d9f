import type { CourtFilters } from '@core/api/courtShapes';
import type { ReactNode } from 'react';
import type { StatusMessageProps } from '../../common';

/** What the list and the map of a city's courts both take. */
export interface BrowseProps {
  query: CourtFilters;
  empty: StatusMessageProps;
  /** The list's order. */
  isNearestFirst: boolean;
  header: ReactNode;
}
