import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import AmericanoPlayersScreen from './AmericanoPlayersScreen';
import AmericanoScreen from './AmericanoScreen';
import NewAmericanoScreen from './NewAmericanoScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    NewAmericano: { gameId?: string } | undefined;
    Americano: { id: string };
    AmericanoPlayers: { id: string };
  }
}

export const americanosScreens = {
  NewAmericano: {
    path: 'americanos/new',
    title: () => t('New Americano'),
    access: 'player',
    screen: NewAmericanoScreen,
  },
  Americano: {
    path: 'americanos/:id',
    title: () => t('Americano'),
    access: 'active',
    screen: AmericanoScreen,
  },
  AmericanoPlayers: {
    path: 'americanos/:id/players',
    title: () => t('Players and courts'),
    access: 'active',
    screen: AmericanoPlayersScreen,
  },
} satisfies ScreenTable;
