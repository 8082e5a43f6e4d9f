import type { Sport } from '@core/profile';
import type { ReactNode } from 'react';

/** What the search and the radar both take. The sport picked in one holds in the other. */
export interface PlayerListProps {
  views: ReactNode;
  picked: Sport | undefined;
  onPick: (sport: Sport) => void;
}
