import { t } from '@core/language';
import type { Sport } from '@core/profile';
import type { Format } from '@core/tournament';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    MyTournaments: undefined;
    NewTournament: { format?: Format; sport?: Sport } | undefined;
    Tournament: { id: string; view?: string };
    EditTournament: { id: string };
    NewCategory: { id: string };
    Entrants: { id: string };
    ImportEntrants: { id: string };
    Draw: { id: string };
    OrderOfPlay: { id: string };
    PlanOrder: { id: string };
    NextRound: { id: string };
    /** `enter` opens on the keypad a match that its players could still arrange. */
    Fixture: { id: string; no: string; enter?: string };
  }
}

export const tournamentsScreens = {
  MyTournaments: { path: 'tournaments/mine', title: () => t('My events'), access: 'active' },
  NewTournament: { path: 'tournaments/new', title: () => t('New event'), access: 'adult' },
  Tournament: { path: 'tournaments/:id', title: () => t('Event'), access: 'active' },
  EditTournament: { path: 'tournaments/:id/edit', title: () => t('Edit event'), access: 'adult' },
  NewCategory: {
    path: 'tournaments/:id/categories/new',
    title: () => t('New category'),
    access: 'adult',
  },
  Entrants: { path: 'tournaments/:id/entrants', title: () => t('Entrants'), access: 'active' },
  ImportEntrants: {
    path: 'tournaments/:id/import',
    title: () => t('Add from a list'),
    access: 'adult',
  },
  Draw: { path: 'tournaments/:id/draw', title: () => t('The draw'), access: 'adult' },
  NextRound: {
    path: 'tournaments/:id/next-round',
    title: () => t('The next round'),
    access: 'adult',
  },
  OrderOfPlay: {
    path: 'tournaments/:id/order-of-play',
    title: () => t('Order of play'),
    access: 'adult',
  },
  PlanOrder: {
    path: 'tournaments/:id/order-of-play/hours',
    title: () => t('Courts and hours'),
    access: 'adult',
  },
  Fixture: { path: 'tournaments/:id/matches/:no', title: () => t('Match'), access: 'active' },
} satisfies ScreenTable;
