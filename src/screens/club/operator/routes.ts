import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import { EditClubEventScreen, NewClubEventScreen } from './EventEditorScreens';
import OperatorEventScreen from './OperatorEventScreen';
import OperatorEventsScreen from './OperatorEventsScreen';
import OperatorGrantsScreen from './OperatorGrantsScreen';
import OperatorLeagueFeeScreen from './OperatorLeagueFeeScreen';
import OperatorPerksScreen from './OperatorPerksScreen';
import { EditPerkScreen, NewPerkScreen } from './PerkEditorScreens';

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
  OperatorPerks: {
    path: 'operator/perks',
    title: () => t('Brand perks'),
    access,
    screen: OperatorPerksScreen,
  },
  NewPerk: {
    path: 'operator/perks/new',
    title: () => t('New perk'),
    access,
    screen: NewPerkScreen,
  },
  EditPerk: {
    path: 'operator/perks/:id',
    title: () => t('Edit perk'),
    access,
    screen: EditPerkScreen,
  },
  OperatorEvents: {
    path: 'operator/events',
    title: () => t('Members’ events'),
    access,
    screen: OperatorEventsScreen,
  },
  OperatorEvent: {
    path: 'operator/events/:id',
    title: () => t('Members’ event'),
    access,
    screen: OperatorEventScreen,
  },
  NewClubEvent: {
    path: 'operator/events/new',
    title: () => t('New event'),
    access,
    screen: NewClubEventScreen,
  },
  EditClubEvent: {
    path: 'operator/events/:id/edit',
    title: () => t('Edit event'),
    access,
    screen: EditClubEventScreen,
  },
  OperatorLeagueFee: {
    path: 'operator/league-fee',
    title: () => t('League fee'),
    access,
    screen: OperatorLeagueFeeScreen,
  },
  OperatorGrants: {
    path: 'operator/grants',
    title: () => t('Granted memberships'),
    access,
    screen: OperatorGrantsScreen,
  },
} satisfies ScreenTable;
