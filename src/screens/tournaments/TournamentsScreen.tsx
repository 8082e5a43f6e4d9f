import type { ReactNode } from 'react';

export default function TournamentsScreen(): ReactNode {
  return null;
}
