import type { ReactNode } from 'react';

export default function TournamentsMenu(): ReactNode {
  return null;
}
