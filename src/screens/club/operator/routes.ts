import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    OperatorPerks: undefined;
    NewPerk: undefined;
    EditPerk: { id: string };
    OperatorEvents: { when?: 'coming' | 'past' } | undefined;
    OperatorEvent: { id: string };
    NewClubEvent: undefined;
    EditClubEvent: { id: string };
    OperatorLeagueFee: undefined;
    OperatorGrants: undefined;
  }
}

const access = 'operator';

export const clubOperatorScreens = {
  OperatorPerks: { path: 'operator/perks', title: () => t('Brand perks'), access },
  NewPerk: { path: 'operator/perks/new', title: () => t('New perk'), access },
  EditPerk: { path: 'operator/perks/:id', title: () => t('Edit perk'), access },
  OperatorEvents: { path: 'operator/events', title: () => t('Members’ events'), access },
  OperatorEvent: { path: 'operator/events/:id', title: () => t('Members’ event'), access },
  NewClubEvent: { path: 'operator/events/new', title: () => t('New event'), access },
  EditClubEvent: { path: 'operator/events/:id/edit', title: () => t('Edit event'), access },
  OperatorLeagueFee: { path: 'operator/league-fee', title: () => t('League fee'), access },
  OperatorGrants: { path: 'operator/grants', title: () => t('Granted memberships'), access },
} satisfies ScreenTable;
