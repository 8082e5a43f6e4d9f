import type { PlayerProfile } from '@core/api/players';
import type { ReactNode } from 'react';

interface Props {
  player: PlayerProfile;
}

export default function PlayerSafetyMenu(_: Props): ReactNode {
  return null;
}
