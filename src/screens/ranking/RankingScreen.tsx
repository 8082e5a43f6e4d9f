import type { ReactNode } from 'react';

export default function RankingScreen(): ReactNode {
  return null;
}
