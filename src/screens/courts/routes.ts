import { t } from '@core/language';
import type { Sport } from '@core/profile';
import type { ScreenTable } from '@/navigation/types';
import CourtReviewsScreen from './CourtReviewsScreen';
import CourtScreen from './CourtScreen';
import EditCourtScreen from './EditCourtScreen';
import MyCourtsScreen from './MyCourtsScreen';
import NewCourtScreen from './NewCourtScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Court: { id: string; sport?: Sport };
    CourtReviews: { id: string };
    NewCourt: { as?: 'player' } | undefined;
    EditCourt: { id: string };
    MyCourts: undefined;
  }
}

export const courtsScreens = {
  Court: { path: 'courts/:id', title: () => t('Court'), access: 'active', screen: CourtScreen },
  CourtReviews: {
    path: 'courts/:id/reviews',
    title: () => t('Reviews'),
    access: 'adult',
    screen: CourtReviewsScreen,
  },
  NewCourt: {
    path: 'courts/new',
    title: () => t('List a court'),
    access: 'adult',
    screen: NewCourtScreen,
  },
  EditCourt: {
    path: 'courts/:id/edit',
    title: () => t('Edit court'),
    access: 'adult',
    screen: EditCourtScreen,
  },
  MyCourts: {
    path: 'my-courts',
    title: () => t('My courts'),
    access: 'adult',
    screen: MyCourtsScreen,
  },
} satisfies ScreenTable;
