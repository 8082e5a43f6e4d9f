import type { Box } from '@core/api/contacts';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';
import CalendarAddressScreen from './CalendarAddressScreen';
import ContactsScreen from './ContactsScreen';
import InviteScreen from './InviteScreen';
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
    CalendarAddress: undefined;
    Schedule: undefined;
    Notices: undefined;
  }
}

export const invitesScreens = {
  Contacts: { path: 'contacts', title: 'Contacts', access: 'player', screen: ContactsScreen },
  NewInvite: { path: 'invite', title: 'Invite to play', access: 'player', screen: NewInviteScreen },
  Invite: { path: 'invites/:id', title: 'Match plan', access: 'active', screen: InviteScreen },
  ProposeTime: {
    path: 'invites/:id/time',
    title: 'Another time',
    access: 'player',
    screen: ProposeTimeScreen,
  },
  ProposeFixtureTime: {
    path: 'tournaments/:id/matches/:no/time',
    title: 'Propose a time',
    access: 'player',
    screen: ProposeFixtureTimeScreen,
  },
  PostOpenMatch: {
    path: 'open-matches/new',
    title: 'Post a match',
    access: 'player',
    screen: PostOpenMatchScreen,
  },
  Schedule: { path: 'schedule', title: 'Schedule', access: 'player', screen: ScheduleScreen },
  CalendarAddress: {
    path: 'schedule/calendar',
    title: 'Your calendar',
    access: 'adult',
    screen: CalendarAddressScreen,
  },
  Notices: { path: 'notices', title: 'Notices', access: 'active', screen: NoticesScreen },
} satisfies ScreenTable;
