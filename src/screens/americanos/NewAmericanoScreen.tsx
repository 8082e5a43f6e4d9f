/** Starts an Americano from who is In a game, or from typed names. */
import { americanosApi } from '@core/api/americanos';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import AmericanoSetup from '@/components/americanos/AmericanoSetup';
import { WaitingFrame } from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { isWithdrawn } from '@/services/api/isWithdrawn';

function FromGame({ gameId }: { gameId: string }): ReactNode {
  const source = useServerData(americanosApi.ofGame, { params: { id: gameId } });
  if (!source.data || isWithdrawn(source.error))
    return <WaitingFrame title={t('New Americano')} source={source} />;
  const people = source.data.players.map(({ person }) => person);
  return <AmericanoSetup gameId={gameId} people={people} sports={[source.data.sport]} />;
}

export default function NewAmericanoScreen({ route }: ScreenProps<'NewAmericano'>): ReactNode {
  const me = useAccount();
  const gameId = route.params?.gameId;
  if (gameId) return <FromGame gameId={gameId} />;
  return <AmericanoSetup gameId={null} people={[me]} sports={me.sports} />;
}
