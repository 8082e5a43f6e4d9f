import type { PlayerProfile } from '@core/api/players';
import type { ReactNode } from 'react';

interface Props {
  player: PlayerProfile;
}

export default function ContactActions(_: Props): ReactNode {
  return null;
}
