import type { Box } from '@core/api/contacts';
import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';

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
  Contacts: { path: 'contacts', title: () => t('Contacts'), access: 'player' },
  NewInvite: { path: 'invite', title: () => t('Invite to play'), access: 'player' },
  Invite: { path: 'invites/:id', title: () => t('Match plan'), access: 'active' },
  ProposeTime: { path: 'invites/:id/time', title: () => t('Another time'), access: 'player' },
  ProposeFixtureTime: {
    path: 'tournaments/:id/matches/:no/time',
    title: () => t('Propose a time'),
    access: 'player',
  },
  PostOpenMatch: { path: 'open-matches/new', title: () => t('Post a match'), access: 'player' },
  ManageGame: {
    path: 'open-matches/:id/manage',
    title: () => t('Manage the game'),
    access: 'active',
  },
  EditGame: { path: 'open-matches/:id/edit', title: () => t('Change the game'), access: 'player' },
  Schedule: { path: 'schedule', title: () => t('Schedule'), access: 'player' },
  CalendarAddress: { path: 'schedule/calendar', title: () => t('Your calendar'), access: 'adult' },
  Notices: { path: 'notices', title: () => t('Notices'), access: 'active' },
} satisfies ScreenTable;
