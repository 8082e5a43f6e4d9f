import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';
import CareerScreen from './CareerScreen';
import ClubEventScreen from './ClubEventScreen';
import ClubEventsScreen from './ClubEventsScreen';
import ClubScreen from './ClubScreen';
import { clubGroupScreens } from './groups/routes';
import HealthScreen from './HealthScreen';
import MemberCardScreen from './MemberCardScreen';
import MembershipScreen from './MembershipScreen';
import { clubOperatorScreens } from './operator/routes';
import PerksScreen from './PerksScreen';
import PlanTripScreen from './PlanTripScreen';
import PulseScreen from './PulseScreen';
import TravelScreen from './TravelScreen';
import TripScreen from './TripScreen';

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
  Club: { path: 'club', title: () => t('Club'), access, screen: ClubScreen },
  Membership: {
    path: 'club/membership',
    title: () => t('Membership'),
    access,
    screen: MembershipScreen,
  },
  MemberCard: {
    path: 'club/card',
    title: () => t('Membership card'),
    access,
    screen: MemberCardScreen,
  },
  Perks: { path: 'club/perks', title: () => t('Perks'), access, screen: PerksScreen },
  ClubEvents: {
    path: 'club/events',
    title: () => t('Members’ events'),
    access,
    screen: ClubEventsScreen,
  },
  ClubEvent: {
    path: 'club/events/:id',
    title: () => t('Members’ event'),
    access,
    screen: ClubEventScreen,
  },
  Travel: { path: 'club/travel', title: () => t('Travel'), access, screen: TravelScreen },
  PlanTrip: {
    path: 'club/travel/new',
    title: () => t('Plan a trip'),
    access,
    screen: PlanTripScreen,
  },
  Trip: { path: 'club/travel/:id', title: () => t('Trip'), access, screen: TripScreen },
  Health: { path: 'club/health', title: () => t('Health'), access, screen: HealthScreen },
  Career: { path: 'club/career', title: () => t('Career'), access, screen: CareerScreen },
  Pulse: { path: 'club/pulse', title: () => t('City pulse'), access, screen: PulseScreen },
  ...clubGroupScreens,
  ...clubOperatorScreens,
} satisfies ScreenTable;
