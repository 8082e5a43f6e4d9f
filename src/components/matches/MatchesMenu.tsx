import type { ReactNode } from 'react';

export default function MatchesMenu(): ReactNode {
  return null;
}
