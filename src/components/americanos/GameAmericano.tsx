/** A game's Americanos, and the way to start one. For a reader who is In it. */
import { americanosApi } from '@core/api/americanos';
import { t } from '@core/language';
import { PLAYERS_ON_COURT } from '@core/tournament/americano';
import crownOutline from '@iconify-icons/mdi/crown-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { startOutbox } from '@/services/americanos/outboxes';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import { ItemRow, Panel } from '../common';
import AmericanoTile from './AmericanoTile';
import UnsentAmericanos from './UnsentAmericanos';

interface Props {
  gameId: string;
}

export default function GameAmericano({ gameId }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: game, error } = useServerData(americanosApi.ofGame, { params: { id: gameId } });
  const hasUnsent = startOutbox.useItems().some(({ payload }) => payload.gameId === gameId);
  const running = game?.items.find(({ isOver }) => !isOver);
  // Loaded now, so that it still opens once the signal has gone.
  useServerData(americanosApi.get, { params: { id: running?.id ?? '' } }, { enabled: !!running });
  if (!game || isWithdrawn(error)) return null;
  return (
    <>
      <UnsentAmericanos gameId={gameId} />
      {game.items.map((americano) => (
        <AmericanoTile key={americano.id} americano={americano} />
      ))}
      {!running && !hasUnsent && game.players.length >= PLAYERS_ON_COURT && (
        <Panel tight>
          <ItemRow
            icon={crownOutline}
            title={t('Start an Americano')}
            detail={t('Or a Mexicano, with the {count} who are In', { count: game.players.length })}
            onPress={() => navigation.navigate('NewAmericano', { gameId })}
          />
        </Panel>
      )}
    </>
  );
}
