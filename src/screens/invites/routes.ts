import type { Box } from '@core/api/contacts';
import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';
import CalendarAddressScreen from './CalendarAddressScreen';
import ContactsScreen from './ContactsScreen';
import EditGameScreen from './EditGameScreen';
import InviteScreen from './InviteScreen';
import ManageGameScreen from './ManageGameScreen';
import NewInviteScreen from './NewInviteScreen';
import NoticesScreen from './NoticesScreen';
import PostOpenMatchScreen from './PostOpenMatchScreen';
import ProposeFixtureTimeScreen from './ProposeFixtureTimeScreen';
import ProposeTimeScreen from './ProposeTimeScreen';
import ScheduleScreen from './ScheduleScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Contacts: { tab?: Box | 'connections' } | undefined;
    NewInvite:
      ({ playerId?: string; courtId?: string; cityId?: string } & Partial<ContestKind>) | undefined;
    Invite: { id: string };
    ProposeTime: { id: string };
    ProposeFixtureTime: { id: string; no: string };
    PostOpenMatch: Partial<Pick<ContestKind, 'sport'>> | undefined;
    ManageGame: { id: string };
    EditGame: { id: string };
    CalendarAddress: undefined;
    Schedule: undefined;
    Notices: undefined;
  }
}

export const invitesScreens = {
  Contacts: {
    path: 'contacts',
    title: () => t('Contacts'),
    access: 'player',
    screen: ContactsScreen,
  },
  NewInvite: {
    path: 'invite',
    title: () => t('Invite to play'),
    access: 'player',
    screen: NewInviteScreen,
  },
  Invite: {
    path: 'invites/:id',
    title: () => t('Match plan'),
    access: 'active',
    screen: InviteScreen,
  },
  ProposeTime: {
    path: 'invites/:id/time',
    title: () => t('Another time'),
    access: 'player',
    screen: ProposeTimeScreen,
  },
  ProposeFixtureTime: {
    path: 'tournaments/:id/matches/:no/time',
    title: () => t('Propose a time'),
    access: 'player',
    screen: ProposeFixtureTimeScreen,
  },
  PostOpenMatch: {
    path: 'open-matches/new',
    title: () => t('Post a match'),
    access: 'player',
    screen: PostOpenMatchScreen,
  },
  ManageGame: {
    path: 'open-matches/:id/manage',
    title: () => t('Manage the game'),
    access: 'active',
    screen: ManageGameScreen,
  },
  EditGame: {
    path: 'open-matches/:id/edit',
    title: () => t('Change the game'),
    access: 'player',
    screen: EditGameScreen,
  },
  Schedule: {
    path: 'schedule',
    title: () => t('Schedule'),
    access: 'player',
    screen: ScheduleScreen,
  },
  CalendarAddress: {
    path: 'schedule/calendar',
    title: () => t('Your calendar'),
    access: 'adult',
    screen: CalendarAddressScreen,
  },
  Notices: { path: 'notices', title: () => t('Notices'), access: 'active', screen: NoticesScreen },
} satisfies ScreenTable;
