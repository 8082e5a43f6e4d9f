import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';
import { clubGroupScreens } from './groups/routes';
import { clubOperatorScreens } from './operator/routes';

declare module '@/navigation/types' {
  interface ScreenParams {
    Club: undefined;
    Membership: undefined;
    MemberCard: undefined;
    Perks: { view?: 'courts' | 'tournaments' | 'brands' } | undefined;
    ClubEvents: undefined;
    ClubEvent: { id: string };
    Travel: { view?: 'trips' | 'visitors' } | undefined;
    PlanTrip: undefined;
    Trip: { id: string };
    Health: undefined;
    Career: Partial<ContestKind> | undefined;
    Pulse: undefined;
  }
}

/** Anyone else who opens one of these gets the paywall. */
const access = 'member';

export const clubScreens = {
  Club: { path: 'club', title: () => t('Club'), access },
  Membership: { path: 'club/membership', title: () => t('Membership'), access },
  MemberCard: { path: 'club/card', title: () => t('Membership card'), access },
  Perks: { path: 'club/perks', title: () => t('Perks'), access },
  ClubEvents: { path: 'club/events', title: () => t('Members’ events'), access },
  ClubEvent: { path: 'club/events/:id', title: () => t('Members’ event'), access },
  Travel: { path: 'club/travel', title: () => t('Travel'), access },
  PlanTrip: { path: 'club/travel/new', title: () => t('Plan a trip'), access },
  Trip: { path: 'club/travel/:id', title: () => t('Trip'), access },
  Health: { path: 'club/health', title: () => t('Health'), access },
  Career: { path: 'club/career', title: () => t('Career'), access },
  Pulse: { path: 'club/pulse', title: () => t('City pulse'), access },
  ...clubGroupScreens,
  ...clubOperatorScreens,
} satisfies ScreenTable;
