import { t } from '@core/language';
import type { Sport } from '@core/profile';
import type { ScreenTable } from '@/navigation/types';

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
  Court: { path: 'courts/:id', title: () => t('Court'), access: 'active' },
  CourtReviews: { path: 'courts/:id/reviews', title: () => t('Reviews'), access: 'adult' },
  NewCourt: { path: 'courts/new', title: () => t('List a court'), access: 'adult' },
  EditCourt: { path: 'courts/:id/edit', title: () => t('Edit court'), access: 'adult' },
  MyCourts: { path: 'my-courts', title: () => t('My courts'), access: 'adult' },
} satisfies ScreenTable;
