import { t } from '@core/language';
import type { Sport } from '@core/profile';
import type { Format } from '@core/tournament';
import type { ScreenTable } from '@/navigation/types';
import DrawScreen from './DrawScreen';
import EditTournamentScreen from './EditTournamentScreen';
import EntrantsScreen from './EntrantsScreen';
import FixtureScreen from './FixtureScreen';
import ImportEntrantsScreen from './ImportEntrantsScreen';
import MyTournamentsScreen from './MyTournamentsScreen';
import NewCategoryScreen from './NewCategoryScreen';
import NewTournamentScreen from './NewTournamentScreen';
import NextRoundScreen from './NextRoundScreen';
import OrderOfPlayScreen from './OrderOfPlayScreen';
import PlanOrderScreen from './PlanOrderScreen';
import TournamentScreen from './TournamentScreen';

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
  MyTournaments: {
    path: 'tournaments/mine',
    title: () => t('My events'),
    access: 'active',
    screen: MyTournamentsScreen,
  },
  NewTournament: {
    path: 'tournaments/new',
    title: () => t('New event'),
    access: 'adult',
    screen: NewTournamentScreen,
  },
  Tournament: {
    path: 'tournaments/:id',
    title: () => t('Event'),
    access: 'active',
    screen: TournamentScreen,
  },
  EditTournament: {
    path: 'tournaments/:id/edit',
    title: () => t('Edit event'),
    access: 'adult',
    screen: EditTournamentScreen,
  },
  NewCategory: {
    path: 'tournaments/:id/categories/new',
    title: () => t('New category'),
    access: 'adult',
    screen: NewCategoryScreen,
  },
  Entrants: {
    path: 'tournaments/:id/entrants',
    title: () => t('Entrants'),
    access: 'active',
    screen: EntrantsScreen,
  },
  ImportEntrants: {
    path: 'tournaments/:id/import',
    title: () => t('Add from a list'),
    access: 'adult',
    screen: ImportEntrantsScreen,
  },
  Draw: {
    path: 'tournaments/:id/draw',
    title: () => t('The draw'),
    access: 'adult',
    screen: DrawScreen,
  },
  NextRound: {
    path: 'tournaments/:id/next-round',
    title: () => t('The next round'),
    access: 'adult',
    screen: NextRoundScreen,
  },
  OrderOfPlay: {
    path: 'tournaments/:id/order-of-play',
    title: () => t('Order of play'),
    access: 'adult',
    screen: OrderOfPlayScreen,
  },
  PlanOrder: {
    path: 'tournaments/:id/order-of-play/hours',
    title: () => t('Courts and hours'),
    access: 'adult',
    screen: PlanOrderScreen,
  },
  Fixture: {
    path: 'tournaments/:id/matches/:no',
    title: () => t('Match'),
    access: 'active',
    screen: FixtureScreen,
  },
} satisfies ScreenTable;
