import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    NewAmericano: { gameId?: string } | undefined;
    Americano: { id: string };
    AmericanoPlayers: { id: string };
  }
}

export const americanosScreens = {
  NewAmericano: { path: 'americanos/new', title: () => t('New Americano'), access: 'player' },
  Americano: { path: 'americanos/:id', title: () => t('Americano'), access: 'active' },
  AmericanoPlayers: {
    path: 'americanos/:id/players',
    title: () => t('Players and courts'),
    access: 'active',
  },
} satisfies ScreenTable;
