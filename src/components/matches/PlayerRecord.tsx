import type { ReactNode } from 'react';

interface Props {
  playerId: string;
}

export default function PlayerRecord(_: Props): ReactNode {
  return null;
}
