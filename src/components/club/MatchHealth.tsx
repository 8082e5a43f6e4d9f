import type { ReactNode } from 'react';

interface Props {
  matchId: string;
}

export default function MatchHealth(_props: Props): ReactNode {
  return null;
}
